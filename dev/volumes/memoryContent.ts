import { verifyChunks } from '@/lib/volumes/chunks';
import type { FileContent, ReadOptions, WriteOptions } from '@/lib/volumes/VolumeProvider';

const CHUNK_BYTE_COUNT = 1024 * 1024;

/** Yields copies, so a consumer cannot modify the stored bytes. */
export function* sliceIntoChunks(bytes: Uint8Array, { range, signal }: ReadOptions): Generator<Uint8Array> {
  signal?.throwIfAborted();
  const rangeBytes = bytes.subarray(range?.start, range?.end);
  for (let byteOffset = 0; byteOffset < rangeBytes.length; byteOffset += CHUNK_BYTE_COUNT) {
    yield rangeBytes.slice(byteOffset, byteOffset + CHUNK_BYTE_COUNT);
    signal?.throwIfAborted();
  }
}

/** Yields the chunks of `content` with the progress reports, abort checks and size check that `write` needs. */
export async function* receiveChunks(
  path: string,
  content: FileContent,
  { signal, onProgress }: WriteOptions,
): AsyncGenerator<Uint8Array> {
  let byteCount = 0;
  for await (const chunk of verifyChunks(path, content, signal)) {
    yield chunk;
    byteCount += chunk.length;
    onProgress?.(byteCount);
  }
}
