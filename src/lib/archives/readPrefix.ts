import { concatenateChunks } from '@/lib/volumes/chunks';

/** Reads at least `byteCount` bytes, or everything when there are fewer, then stops `chunks`. */
export async function readPrefix(chunks: AsyncIterable<Uint8Array>, byteCount: number): Promise<Uint8Array> {
  const prefixChunks: Uint8Array[] = [];
  let remainingByteCount = byteCount;
  for await (const chunk of chunks) {
    prefixChunks.push(chunk);
    remainingByteCount -= chunk.length;
    if (remainingByteCount <= 0) break;
  }
  return concatenateChunks(prefixChunks);
}
