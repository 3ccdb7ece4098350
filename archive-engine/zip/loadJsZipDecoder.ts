import type { Entry } from '@zip.js/zip.js';
import { buf as updateCrc32 } from 'crc-32';
import JSZip from 'jszip';

import { DamagedEntryError } from '@/lib/archives/ArchiveError';
import { collectBytes } from '@/lib/volumes/chunks';

import { type ByteSource, readChunks } from '../io/ByteSource';
import { iterateJsZipStream, JSZIP_MAX_BYTE_COUNT } from './jsZipStreams';
import { translateZipError } from './translateZipError';

export type ZipEntryDecoder = (zipEntry: Entry) => AsyncIterable<Uint8Array>;

/** JSZip documents this method, but its types omit it. */
interface StreamableZipObject extends JSZip.JSZipObject {
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
}

/** Returns null for an archive that JSZip would not decode faithfully and within the memory limit. */
export async function loadJsZipDecoder(
  source: ByteSource,
  zipEntries: Entry[],
): Promise<ZipEntryDecoder | null> {
  if (source.size > JSZIP_MAX_BYTE_COUNT || zipEntries.some((zipEntry) => zipEntry.encrypted)) return null;

  // JSZip rejects what it does not implement, such as Deflate64. zip.js then reads it or reports the damage.
  const [result] = await Promise.allSettled([JSZip.loadAsync(await collectBytes(readChunks(source)))]);
  if (result.status === 'rejected') return null;

  // JSZip keys entries by a normalized name, so `../a.txt` or a second `a.txt` replaces `a.txt`.
  const { files } = result.value;
  const hasEveryEntry =
    Object.keys(files).length === zipEntries.length &&
    zipEntries.every(
      ({ filename, directory }) => directory || files[filename]?.unsafeOriginalName === filename,
    );
  if (!hasEveryEntry) return null;
  return (zipEntry) => decodeEntry(files[zipEntry.filename] as StreamableZipObject, zipEntry);
}

/** JSZip's own `checkCRC32` would inflate every entry a second time, with no limit on its size. */
async function* decodeEntry(zipObject: StreamableZipObject, zipEntry: Entry): AsyncGenerator<Uint8Array> {
  if (zipEntry.directory) return;
  let checksum = 0;
  let byteCount = 0;
  try {
    for await (const chunk of iterateJsZipStream(zipObject.internalStream('uint8array'))) {
      checksum = updateCrc32(chunk, checksum);
      byteCount += chunk.length;
      if (byteCount > zipEntry.uncompressedSize) break;
      yield chunk;
    }
  } catch (error) {
    throw translateZipError(error, zipEntry);
  }
  if (byteCount !== zipEntry.uncompressedSize || checksum >>> 0 !== zipEntry.crc32) {
    throw new DamagedEntryError(`Entry name=${zipEntry.filename} differs from its declared size or CRC-32`);
  }
}
