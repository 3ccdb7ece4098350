import type { FileItem } from '@/lib/files/FileItem';

import { createByteContent } from '../chunks';
import { VolumeError } from '../VolumeError';
import type { ByteRange, CallOptions, ReadOptions, VolumeProvider } from '../VolumeProvider';
import { formatRange, splitRange } from './byteRanges';
import { type HttpResponse, isSuccess, type RequestOptions, type ResponseHead } from './HttpMessage';
import { mapPipelined } from './mapPipelined';
import { SpoolFile } from './SpoolFile';

export const RANGE_BYTE_COUNT = 2 * 1024 * 1024;

const UNCOMPRESSED_HEADERS = { 'accept-encoding': 'identity' };

export interface RemoteFile {
  item: FileItem;
  /** Sends a GET for the file. Rejects unless the status is 2xx. */
  sendGet(options: RequestOptions): Promise<HttpResponse>;
}

/** Null represents a response that does not hold the stored bytes of the requested range. */
type RangeResult = { bytes: Uint8Array; revision: string } | null;

/**
 * Implements `VolumeProvider.read` with bounded range requests, because Android's fetch has no backpressure.
 * When fetch would decode the file, or the server ignores Range, the file is downloaded natively instead.
 */
export async function* readRemoteFile(
  file: RemoteFile,
  cacheVolume: VolumeProvider,
  { range: requestedRange, ...options }: ReadOptions = {},
): AsyncGenerator<Uint8Array> {
  const { item } = file;
  const range = {
    start: requestedRange?.start ?? 0,
    end: Math.min(requestedRange?.end ?? item.size, item.size),
  };
  if (requestedRange && range.start >= range.end) return;

  let firstRevision: string | undefined;
  for await (const result of await fetchRanges(file, range, options)) {
    firstRevision ??= result?.revision;
    if (firstRevision === undefined) break;
    if (result?.revision !== firstRevision) throw createChangedError(item);
    yield result.bytes;
  }
  if (firstRevision === undefined) yield* readThroughSpoolFile(file, cacheVolume, { ...options, range });
}

async function fetchRanges(
  file: RemoteFile,
  range: ByteRange,
  options: CallOptions,
): Promise<Iterable<RangeResult> | AsyncIterable<RangeResult>> {
  if (range.end - range.start <= RANGE_BYTE_COUNT) return [await fetchRange(file, range, options)];
  return mapPipelined(
    splitRange(range, RANGE_BYTE_COUNT),
    (subrange, _index, signal) => fetchRange(file, subrange, { ...options, signal }),
    { byteCountPerCall: RANGE_BYTE_COUNT, signal: options.signal },
  );
}

async function fetchRange(
  { item, sendGet }: RemoteFile,
  range: ByteRange,
  options: CallOptions,
): Promise<RangeResult> {
  const byteCount = range.end - range.start;
  const isWholeFile = byteCount === item.size;

  // Android's fetch removes Content-Encoding and Content-Length from a response that it decodes. Some servers
  // answer a range with status 200, so Content-Range decides.
  function hasStoredBytes({ headers }: ResponseHead): boolean {
    const isRequestedRange =
      isWholeFile || headers['content-range'] === `bytes ${formatRange(range)}/${item.size}`;
    return (
      isRequestedRange && !headers['content-encoding'] && headers['content-length'] === String(byteCount)
    );
  }

  const response = await sendGet({
    ...options,
    headers: isWholeFile
      ? UNCOMPRESSED_HEADERS
      : { ...UNCOMPRESSED_HEADERS, range: `bytes=${formatRange(range)}` },
    shouldReadBody: (head) => !isSuccess(head) || hasStoredBytes(head),
  });
  if (hasStoredBytes(response) && response.body.length === byteCount) {
    return { bytes: response.body, revision: getRevision(response) };
  }
  if ((getFileSize(response) ?? item.size) !== item.size) throw createChangedError(item);
  return null;
}

async function* readThroughSpoolFile(
  { item, sendGet }: RemoteFile,
  cacheVolume: VolumeProvider,
  { range, ...options }: ReadOptions,
): AsyncGenerator<Uint8Array> {
  const spoolFile = new SpoolFile(cacheVolume);
  try {
    await spoolFile.write(createByteContent(new Uint8Array()), options.signal);
    await sendGet({ ...options, headers: UNCOMPRESSED_HEADERS, file: { uri: spoolFile.getUri() } });
    const spooledItem = await spoolFile.getItem();
    if (spooledItem.size !== item.size) throw createChangedError(item);
    yield* cacheVolume.read(spooledItem, { ...options, range });
  } finally {
    await spoolFile.delete();
  }
}

/** Compared here and not by If-Match, which fails on the weak ETag that Apache reports just after a write. */
function getRevision({ headers }: ResponseHead): string {
  return headers.etag?.replace(/^W\//, '') ?? headers['last-modified'] ?? '';
}

/** Null when the headers do not tell the size of the whole stored file. */
function getFileSize({ headers }: ResponseHead): number | null {
  const size = Number(headers['content-range']?.split('/')[1] ?? headers['content-length']);
  return Number.isNaN(size) || headers['content-encoding'] ? null : size;
}

function createChangedError({ path, size }: FileItem): VolumeError {
  return new VolumeError(
    'sourceChanged',
    `The file at path=${path} is no longer the revision with size=${size}`,
  );
}
