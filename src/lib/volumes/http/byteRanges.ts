import type { ByteRange } from '../VolumeProvider';

export function* splitRange({ start, end }: ByteRange, maxByteCount: number): Generator<ByteRange> {
  for (let byteOffset = start; byteOffset < end; byteOffset += maxByteCount) {
    yield { start: byteOffset, end: Math.min(byteOffset + maxByteCount, end) };
  }
}

/** The `first-last` form of HTTP range headers, whose last position is inclusive. */
export function formatRange({ start, end }: ByteRange): string {
  return `${start}-${end - 1}`;
}
