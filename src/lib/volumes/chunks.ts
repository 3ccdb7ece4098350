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
