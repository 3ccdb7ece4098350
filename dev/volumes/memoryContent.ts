import { VolumeError } from '@/lib/volumes/VolumeError';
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
  signal?.throwIfAborted();
  let byteCount = 0;
  for await (const chunk of content.chunks) {
    signal?.throwIfAborted();
    yield chunk;
    byteCount += chunk.length;
    onProgress?.(byteCount);
  }
  if (content.size !== null && byteCount !== content.size) {
    const message = `Size mismatch for path=${path}: expected ${content.size} bytes, received ${byteCount}`;
    throw new VolumeError('sizeMismatch', message);
  }
}
