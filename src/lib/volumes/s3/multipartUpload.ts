import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import type { HttpHeaders, HttpResponse } from '../http/HttpMessage';
import { mapPipelined } from '../http/mapPipelined';
import { sendResumable } from '../http/sendResumable';
import { escapeXmlText, findElements, getText } from '../http/xml';
import { hasVolumeErrorCode, VolumeError } from '../VolumeError';
import type { CallOptions, WriteOptions } from '../VolumeProvider';
import { type ObjectRevision, unquoteEtag } from './remoteIds';
import { parseResult, type S3Client, type S3RequestOptions } from './S3Client';
import { sendCreatingRequest } from './sendCreatingRequest';

/** The object that an upload or a copy creates. */
export interface WriteTarget {
  client: S3Client;
  key: string;
  options: WriteOptions;
}

export interface StoredPart {
  etag: string;
  byteCount: number;
}

export interface PartSource<Part> {
  parts: Iterable<Part> | AsyncIterable<Part>;
  /** How much of the app's memory one part holds. */
  bufferedByteCount: number;
  /** The headers to store with the object. */
  headers: HttpHeaders;
  sendPart(part: Part, options: S3RequestOptions): Promise<StoredPart>;
}

export const MAX_PART_COUNT = 10_000;

/** A cancelled job must end promptly. What this leaves behind is removed by `abortUploadsOfKey`. */
const ABORT_TIMEOUT_MS = 2000;

/** Publishes the object only when every part is stored. After a failure, the parts are discarded. */
export async function runMultipartUpload<Part>(
  target: WriteTarget,
  source: PartSource<Part>,
): Promise<ObjectRevision> {
  const { client, key, options } = target;
  const response = await sendResumable(options, () =>
    client.send('POST', key, { query: { uploads: '' }, headers: source.headers, signal: options.signal }),
  );
  const uploadId = getText(parseResult(response, 'InitiateMultipartUploadResult'), 'UploadId');
  // Without an id, the requests below would write and delete the object itself.
  if (uploadId === '') throw new VolumeError('invalidResponse', `No UploadId for key=${key}`);
  try {
    const parts = await sendParts(target, uploadId, source);
    return await sendResumable(options, () => completeUpload(target, uploadId, parts));
  } catch (error) {
    const abortOptions = { signal: AbortSignal.timeout(ABORT_TIMEOUT_MS), isInteractive: true };
    await Promise.allSettled([client.deleteIfPresent(key, { uploadId }, abortOptions)]);
    throw error;
  }
}

export async function abortUploadsOfKey(client: S3Client, key: string, options?: CallOptions): Promise<void> {
  const response = await client.send('GET', '', { ...options, query: { uploads: '', prefix: key } });
  for (const upload of findElements(parseResult(response, 'ListMultipartUploadsResult'), 'Upload')) {
    const uploadId = getText(upload, 'UploadId');
    if (getText(upload, 'Key') === key && uploadId !== '') {
      await client.deleteIfPresent(key, { uploadId }, options);
    }
  }
}

/** `resultName` is the root element of a response that holds the etag in its body. */
export function readRevision(response: HttpResponse, resultName?: string): ObjectRevision & { etag: string } {
  const etag = resultName ? getText(parseResult(response, resultName), 'ETag') : response.headers.etag;
  // A captive portal answers any request with status 200.
  if (!etag) throw new VolumeError('invalidResponse', `No ETag for target=${response.request.target}`);
  return { etag, versionId: response.headers['x-amz-version-id'] };
}

async function sendParts<Part>(
  { key, options }: WriteTarget,
  uploadId: string,
  source: PartSource<Part>,
): Promise<StoredPart[]> {
  async function sendPart(part: Part, index: number, signal: AbortSignal): Promise<StoredPart> {
    if (index === MAX_PART_COUNT) {
      throw new VolumeError('fileTooLarge', `key=${key} exceeds ${MAX_PART_COUNT} parts`);
    }
    const query = { uploadId, partNumber: String(index + 1) };
    return sendResumable(options, () => source.sendPart(part, { query, signal }));
  }

  const storedParts: StoredPart[] = [];
  let storedByteCount = 0;
  const pipelineOptions = { byteCountPerCall: source.bufferedByteCount, signal: options.signal };
  for await (const storedPart of mapPipelined(source.parts, sendPart, pipelineOptions)) {
    storedParts.push(storedPart);
    storedByteCount += storedPart.byteCount;
    options.onProgress?.(storedByteCount);
  }
  return storedParts;
}

async function completeUpload(
  target: WriteTarget,
  uploadId: string,
  parts: StoredPart[],
): Promise<ObjectRevision> {
  const { client, key, options } = target;
  const { signal } = options;
  const partElements = parts.map(
    ({ etag }, index) =>
      `<Part><PartNumber>${index + 1}</PartNumber><ETag>${escapeXmlText(etag)}</ETag></Part>`,
  );
  try {
    return await sendCreatingRequest(target, async (conditionHeaders) => {
      const response = await client.send('POST', key, {
        query: { uploadId },
        headers: { 'content-type': 'application/xml', ...conditionHeaders },
        body: `<CompleteMultipartUpload>${partElements.join('')}</CompleteMultipartUpload>`,
        serverCopyByteCount: parts.reduce((byteCount, part) => byteCount + part.byteCount, 0),
        signal,
      });
      return readRevision(response, 'CompleteMultipartUploadResult');
    });
  } catch (error) {
    if (!hasVolumeErrorCode(error, 'notFound', 'alreadyExists')) throw error;
    // Either is also the answer when an earlier attempt succeeded and its response was lost.
    const revision = readRevision(await client.send('HEAD', key, { signal }));
    if (unquoteEtag(revision.etag) !== computeMultipartEtag(parts)) throw error;
    return revision;
  }
}

/** The MD5 of the parts' MD5s, then the part count. Null when the server's part etags are not MD5s. */
function computeMultipartEtag(parts: StoredPart[]): string | null {
  const partHashes = parts.map(({ etag }) => unquoteEtag(etag));
  if (!partHashes.every((hash) => /^[\da-f]{32}$/.test(hash))) return null;
  return `${bytesToHex(md5(hexToBytes(partHashes.join(''))))}-${parts.length}`;
}
