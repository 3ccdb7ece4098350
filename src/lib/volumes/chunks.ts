import { VolumeError } from './VolumeError';
import type { FileContent } from './VolumeProvider';

export function concatenateChunks(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let byteOffset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, byteOffset);
    byteOffset += chunk.length;
  }
  return bytes;
}

/** Holds the whole content in memory, so the caller must know that it is small. */
export async function collectBytes(chunks: AsyncIterable<Uint8Array>): Promise<Uint8Array<ArrayBuffer>> {
  const collectedChunks: Uint8Array[] = [];
  for await (const chunk of chunks) collectedChunks.push(chunk);
  return concatenateChunks(collectedChunks);
}

export function createByteContent(bytes: Uint8Array): FileContent {
  async function* yieldBytes(): AsyncGenerator<Uint8Array> {
    yield bytes;
  }
  return { chunks: yieldBytes(), size: bytes.length };
}

/** Yields the chunks of `content` with the abort checks and the size check that `write` promises. */
export async function* verifyChunks(
  path: string,
  content: FileContent,
  signal: AbortSignal | undefined,
): AsyncGenerator<Uint8Array> {
  signal?.throwIfAborted();
  let byteCount = 0;
  for await (const chunk of content.chunks) {
    signal?.throwIfAborted();
    byteCount += chunk.length;
    yield chunk;
  }
  if (content.size !== null) assertSizeMatches(path, content.size, byteCount);
}

export function assertSizeMatches(path: string, expectedByteCount: number, byteCount: number): void {
  if (byteCount === expectedByteCount) return;
  const message = `Size mismatch for path=${path}: expected ${expectedByteCount} bytes, received ${byteCount}`;
  throw new VolumeError('sizeMismatch', message);
}

/** Copies the bytes into buffers from `getBuffer`, and yields each one when it is full, then any remainder. */
export async function* fillBuffers(
  chunks: AsyncIterable<Uint8Array>,
  getBuffer: () => Uint8Array,
): AsyncGenerator<Uint8Array, undefined> {
  let buffer: Uint8Array | null = null;
  let bufferedByteCount = 0;
  for await (const chunk of chunks) {
    for (let byteOffset = 0; byteOffset < chunk.length;) {
      buffer ??= getBuffer();
      const slice = chunk.subarray(byteOffset, byteOffset + buffer.length - bufferedByteCount);
      buffer.set(slice, bufferedByteCount);
      byteOffset += slice.length;
      bufferedByteCount += slice.length;
      if (bufferedByteCount < buffer.length) continue;
      yield buffer;
      buffer = null;
      bufferedByteCount = 0;
    }
  }
  if (buffer) yield buffer.subarray(0, bufferedByteCount);
}
