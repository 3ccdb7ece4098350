import { ZipWriter } from '@zip.js/zip.js';
import JSZip from 'jszip';

import type { ArchiveEntry, EntryContent } from '@/lib/archives/ArchiveEntry';
import type { ZipSummary } from '@/lib/archives/protocol/sessionFunctions';
import { collectBytes } from '@/lib/volumes/chunks';

import { createStream, iterateStream } from '../io/streams';
import { isCompressedName } from './isCompressedName';
import { iterateJsZipStream, JSZIP_MAX_BYTE_COUNT } from './jsZipStreams';

/** JSZip does not write zip64, which an entry count of 65,535 already signals. */
const JSZIP_MAX_ENTRY_COUNT = 65_534;

const DEFLATE_METHOD = 8;
const DEFAULT_LEVEL = 6;
/** Level 0 frames the bytes in deflate's stored blocks. JSZip starts at level 1. */
const CHEAPEST_LEVELS = { zipJs: 0, jsZip: 1 };

const MIN_DOS_TIME = Date.UTC(1980, 0, 1);
const MAX_DOS_TIME = Date.UTC(2107, 11, 31);
const MS_PER_MINUTE = 60_000;

export function writeZip(
  entries: AsyncIterable<EntryContent>,
  summary: ZipSummary,
): AsyncIterable<Uint8Array> {
  const fitsJsZip = summary.byteCount <= JSZIP_MAX_BYTE_COUNT && summary.entryCount <= JSZIP_MAX_ENTRY_COUNT;
  return fitsJsZip ? writeWithJsZip(entries) : writeWithZipJs(entries);
}

async function* writeWithJsZip(entries: AsyncIterable<EntryContent>): AsyncGenerator<Uint8Array> {
  const zip = new JSZip();
  for await (const { entry, chunks } of entries) {
    zip.file(entry.name, await collectBytes(chunks), {
      dir: entry.type === 'directory',
      date: toDosDate(getEntryDate(entry)),
      createFolders: false,
      compression: 'DEFLATE',
      compressionOptions: { level: isCompressedName(entry.name) ? CHEAPEST_LEVELS.jsZip : DEFAULT_LEVEL },
    });
  }
  yield* iterateJsZipStream(zip.generateInternalStream({ type: 'uint8array', platform: 'UNIX' }));
}

function writeWithZipJs(entries: AsyncIterable<EntryContent>): AsyncIterable<Uint8Array> {
  let outputController: TransformStreamDefaultController<Uint8Array> | undefined;
  const output = new TransformStream<Uint8Array, Uint8Array>({
    start: (controller) => void (outputController = controller),
  });
  addEntries(entries, output.writable).catch((error: unknown) => outputController?.error(error));
  return iterateStream(output.readable);
}

async function addEntries(entries: AsyncIterable<EntryContent>, output: WritableStream): Promise<void> {
  const zipWriter = new ZipWriter(output, { useWebWorkers: false });
  for await (const { entry, chunks } of entries) {
    const lastModDate = getEntryDate(entry);
    if (entry.type === 'directory') {
      await zipWriter.add(entry.name, undefined, { directory: true, lastModDate });
      continue;
    }
    // With the size known, zip.js uses zip64 only where it is needed.
    const content = { readable: createStream(chunks), size: entry.size };
    const level = isCompressedName(entry.name) ? CHEAPEST_LEVELS.zipJs : DEFAULT_LEVEL;
    await zipWriter.add(entry.name, content, { lastModDate, level, compressionMethod: DEFLATE_METHOD });
  }
  await zipWriter.close();
}

function getEntryDate({ modifiedAt }: ArchiveEntry): Date {
  return new Date(modifiedAt ?? Date.now());
}

/** A DOS date holds local time within a fixed range. JSZip writes the UTC fields, and checks no range. */
function toDosDate(date: Date): Date {
  const localTime = date.getTime() - date.getTimezoneOffset() * MS_PER_MINUTE;
  return new Date(Math.min(MAX_DOS_TIME, Math.max(MIN_DOS_TIME, localTime)));
}
