import type { ByteRange } from '@/lib/volumes/VolumeProvider';

export const BLOCK_BYTE_COUNT = 512 * 1024;

export interface ByteSource {
  readonly size: number;
  /** `range` is not empty and lies within the source. The caller does not modify the result. */
  readRange(range: ByteRange): Promise<Uint8Array>;
}

/** Yields `range`, clamped to the source, in chunks that end at block boundaries. */
export async function* readChunks(
  source: ByteSource,
  range: ByteRange = { start: 0, end: source.size },
): AsyncGenerator<Uint8Array> {
  const end = Math.min(range.end, source.size);
  for (let start = range.start; start < end;) {
    const chunkEnd = Math.min(end, start - (start % BLOCK_BYTE_COUNT) + BLOCK_BYTE_COUNT);
    yield await source.readRange({ start, end: chunkEnd });
    start = chunkEnd;
  }
}

export function sliceSource(source: ByteSource, slice: ByteRange): ByteSource {
  return {
    size: slice.end - slice.start,
    readRange: ({ start, end }) => source.readRange({ start: slice.start + start, end: slice.start + end }),
  };
}
