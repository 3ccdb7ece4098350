import { concatenateChunks } from '@/lib/volumes/chunks';

/** Returns a single chunk without copying it, so the caller must not modify or transfer the result. */
export function joinChunks(chunks: Uint8Array[]): Uint8Array {
  const [firstChunk] = chunks;
  return firstChunk && chunks.length === 1 ? firstChunk : concatenateChunks(chunks);
}
