import { type FileItem, getItemKey } from '@/lib/files/FileItem';
import type { VolumeProvider, WriteResult } from '@/lib/volumes/VolumeProvider';

import type { OperationContext } from '../OperationContext';

const MIN_BATCH_FILE_COUNT = 64;
const MAX_BATCH_FILE_COUNT = 1000;
/** Bounds what is sent again after process death. */
const MAX_BATCH_BYTE_COUNT = 32 * 1024 * 1024;
/** One `stat` request costs about as much as this many rows of a listing. */
const ROWS_PER_STAT = 10;
/** Between its limits, a full batch has one file for this many rows of the directory's listing. */
const ROWS_PER_BATCH_FILE = 3;

type Listing = Map<string, FileItem>;

/**
 * Looks up the files just written to one directory. On a server, one listing serves a batch of them. A batch
 * grows with the directory, and a listing is used only while it is cheaper than a `stat` of each file, so the
 * total cost stays linear.
 */
export class BatchVerifier {
  /** How many rows a listing of the directory would have. */
  rowCount = 0;
  private activeWriteCount = 0;
  private batchByteCount = 0;
  private readonly batchResolvers: ((listing: Promise<Listing>) => void)[] = [];

  constructor(
    private readonly context: OperationContext,
    private readonly provider: VolumeProvider,
    private readonly directoryPath: string,
  ) {}

  /** Runs `write`, then resolves to what the volume reports at `path`. */
  async writeAndStat(
    path: string,
    size: number,
    write: () => Promise<WriteResult>,
  ): Promise<FileItem | null> {
    this.activeWriteCount += 1;
    let remoteId: string | undefined;
    let listing: Promise<Listing> | undefined;
    try {
      ({ remoteId } = await write());
      if (this.provider.traits.requiresNetwork) listing = this.joinBatch(size);
    } finally {
      this.activeWriteCount -= 1;
      if (this.isBatchDue()) void this.resolveBatch();
    }
    return (await listing)?.get(getItemKey({ path, remoteId })) ?? this.provider.stat({ path, remoteId });
  }

  private joinBatch(size: number): Promise<Listing> {
    this.rowCount += 1;
    this.batchByteCount += size;
    return this.context.tasks.waitWhileIdle(new Promise((resolve) => this.batchResolvers.push(resolve)));
  }

  private isBatchDue(): boolean {
    const fileCount = this.batchResolvers.length;
    const scaledFileCount = Math.max(MIN_BATCH_FILE_COUNT, this.rowCount / ROWS_PER_BATCH_FILE);
    const fullFileCount = Math.min(scaledFileCount, MAX_BATCH_FILE_COUNT);
    const isFull = fileCount >= fullFileCount || this.batchByteCount >= MAX_BATCH_BYTE_COUNT;
    return isFull || (fileCount > 0 && this.activeWriteCount === 0);
  }

  private async resolveBatch(): Promise<void> {
    const resolvers = this.batchResolvers.splice(0);
    this.batchByteCount = 0;
    const listing = this.listIfCheaper(resolvers.length);
    for (const resolve of resolvers) {
      // One at a time, so that a large batch resumes over several time slices. Each waiter gets the rejection.
      await listing
        .then(() => this.context.control.waitUntilRunnable())
        .then(
          () => resolve(listing),
          (error: unknown) => resolve(Promise.reject(error)),
        );
    }
  }

  private async listIfCheaper(fileCount: number): Promise<Listing> {
    if (fileCount === 1 || this.rowCount > fileCount * ROWS_PER_STAT) return new Map();
    const items = await this.provider.list(this.directoryPath);
    return new Map(items.map((item) => [getItemKey(item), item]));
  }
}
