import { joinChunks } from '@/lib/archives/joinChunks';

import { BLOCK_BYTE_COUNT, type ByteSource } from './ByteSource';

const READ_AHEAD_BLOCK_COUNT = 4;
const MAX_CACHED_BLOCK_COUNT = 24;

/** Turns a decoder's many small reads into few requests, and reads ahead once access is sequential. */
export function createCachedSource(source: ByteSource): ByteSource {
  const blockCount = Math.ceil(source.size / BLOCK_BYTE_COUNT);
  const blocks = new Map<number, Promise<Uint8Array>>();

  function getBlock(blockIndex: number): Promise<Uint8Array> {
    const cachedBlock = blocks.get(blockIndex);
    if (cachedBlock) return cachedBlock;

    const start = blockIndex * BLOCK_BYTE_COUNT;
    const block = source.readRange({ start, end: Math.min(source.size, start + BLOCK_BYTE_COUNT) });
    // A failure is not cached: the volume of a browsed archive can come back online.
    block.catch(() => blocks.delete(blockIndex));
    blocks.set(blockIndex, block);
    const [oldestIndex = blockIndex] = blocks.keys();
    if (blocks.size > MAX_CACHED_BLOCK_COUNT) blocks.delete(oldestIndex);
    return block;
  }

  function readAhead(blockIndex: number): void {
    const endIndex = Math.min(blockCount, blockIndex + 1 + READ_AHEAD_BLOCK_COUNT);
    for (let nextIndex = blockIndex + 1; nextIndex < endIndex; nextIndex += 1) void getBlock(nextIndex);
  }

  return {
    size: source.size,
    async readRange({ start, end }) {
      const chunks: Uint8Array[] = [];
      for (let index = Math.floor(start / BLOCK_BYTE_COUNT); index * BLOCK_BYTE_COUNT < end; index += 1) {
        const block = getBlock(index);
        if (blocks.has(index - 1)) readAhead(index);
        const blockStart = index * BLOCK_BYTE_COUNT;
        chunks.push((await block).subarray(Math.max(0, start - blockStart), end - blockStart));
      }
      return joinChunks(chunks);
    },
  };
}
