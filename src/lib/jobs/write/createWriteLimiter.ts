import pLimit from 'p-limit';

export type WriteLimiter = <Result>(size: number | null, write: () => Promise<Result>) => Promise<Result>;

const LARGE_FILE_BYTE_COUNT = 4 * 1024 * 1024;
/** These writes do their local work, such as the journal append, while the others use every connection. */
const EXTRA_WRITE_COUNT = 2;

export function isLargeFile(size: number | null): boolean {
  return size === null || size > LARGE_FILE_BYTE_COUNT;
}

/** Runs small files concurrently. Large ones run one at a time, since each buffers several chunks or parts. */
export function createWriteLimiter(maxConcurrency: number): WriteLimiter {
  const limitAllFiles = pLimit(maxConcurrency > 1 ? maxConcurrency + EXTRA_WRITE_COUNT : 1);
  const limitLargeFiles = pLimit(1);
  return (size, write) =>
    isLargeFile(size) ? limitLargeFiles(() => limitAllFiles(write)) : limitAllFiles(write);
}
