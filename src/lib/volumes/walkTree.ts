import { splitIntoBatches } from '@/lib/async/splitIntoBatches';
import type { FileItem } from '@/lib/files/FileItem';
import { getParentPath } from '@/lib/files/paths';

import { hasVolumeErrorCode, isConnectivityError, VolumeError } from './VolumeError';
import type { VolumeProvider } from './VolumeProvider';

export interface ItemsStep {
  kind: 'items';
  /** At most `MAX_BATCH_SIZE`, so a consumer can yield the thread between steps. */
  items: FileItem[];
  /**
   * The directory whose last children are in this step. A recursive listing never sets it: there, every
   * directory is complete only when the walk ends.
   */
  completedDirectoryPath?: string;
}

export type WalkStep = ItemsStep | { kind: 'unreadable'; directoryPath: string; error: VolumeError };

export interface WalkOptions {
  signal?: AbortSignal;
  /** An item for which this returns false is left out, with everything below it. */
  shouldInclude?: (item: FileItem) => boolean;
  /** False yields only the children of `rootPath`. Defaults to true. */
  isRecursive?: boolean;
}

type Listing = { directoryPath: string } & ({ items: FileItem[] } | { error: unknown });

/**
 * The one tree traversal: yields everything below `rootPath`, each directory before its children. It is
 * breadth-first unless the provider lists recursively. A directory that cannot be listed is a step; a failure
 * of the whole volume rejects.
 */
export function walkTree(
  provider: VolumeProvider,
  rootPath: string,
  options: WalkOptions = {},
): AsyncGenerator<WalkStep> {
  const { signal, isRecursive = true } = options;
  return isRecursive && provider.listRecursively
    ? walkPages(provider.listRecursively(rootPath, { signal }), rootPath, options)
    : walkBreadthFirst(provider, rootPath, options);
}

/** True for a failure that concerns one file or directory, while the rest of its volume stays usable. */
export function isUnreadableItemError(error: unknown): error is VolumeError {
  const affectsWholeVolume =
    isConnectivityError(error) || hasVolumeErrorCode(error, 'volumeUnavailable', 'grantRevoked');
  return error instanceof VolumeError && !affectsWholeVolume;
}

async function* walkBreadthFirst(
  provider: VolumeProvider,
  rootPath: string,
  { signal, shouldInclude, isRecursive = true }: WalkOptions,
): AsyncGenerator<WalkStep> {
  const queue = createListingQueue(provider, signal);
  queue.enqueue(rootPath);
  for (let listing = await queue.dequeue(); listing; listing = await queue.dequeue()) {
    if ('error' in listing) {
      yield createUnreadableStep(listing.directoryPath, listing.error);
      continue;
    }

    const batches = listing.items.length > 0 ? splitIntoBatches(listing.items) : [[]];
    for (const batch of batches) {
      const items = shouldInclude ? batch.filter(shouldInclude) : batch;
      for (const item of items) {
        if (item.isDir && isRecursive) queue.enqueue(item.path);
      }
      const isLastBatch = batch === batches.at(-1);
      yield { kind: 'items', items, completedDirectoryPath: isLastBatch ? listing.directoryPath : undefined };
      signal?.throwIfAborted();
    }
  }
}

/** A FIFO queue of directories that lists up to `maxConcurrency` of them ahead of its consumer. */
function createListingQueue(provider: VolumeProvider, signal: AbortSignal | undefined) {
  const directoryPaths: string[] = [];
  const pendingListings: Promise<Listing>[] = [];
  let nextPathIndex = 0;

  function startListings(): void {
    signal?.throwIfAborted();
    while (pendingListings.length < provider.traits.maxConcurrency) {
      const directoryPath = directoryPaths[nextPathIndex];
      if (directoryPath === undefined) return;
      nextPathIndex += 1;
      pendingListings.push(
        provider.list(directoryPath, { signal }).then(
          (items) => ({ directoryPath, items }),
          (error: unknown) => ({ directoryPath, error }),
        ),
      );
    }
  }

  return {
    enqueue: (directoryPath: string) => directoryPaths.push(directoryPath),
    /** Resolves to undefined when the queue is empty. */
    async dequeue(): Promise<Listing | undefined> {
      startListings();
      const listing = await pendingListings.shift();
      startListings();
      return listing;
    },
  };
}

async function* walkPages(
  pages: AsyncIterable<FileItem[]>,
  rootPath: string,
  { signal, shouldInclude = () => true }: WalkOptions,
): AsyncGenerator<WalkStep> {
  const excludedDirectoryPaths = new Set<string>();
  function isIncluded(item: FileItem): boolean {
    if (shouldInclude(item) && !excludedDirectoryPaths.has(getParentPath(item.path))) return true;
    if (item.isDir) excludedDirectoryPaths.add(item.path);
    return false;
  }

  try {
    for await (const page of pages) {
      for (const batch of splitIntoBatches(page)) {
        signal?.throwIfAborted();
        yield { kind: 'items', items: batch.filter(isIncluded) };
      }
    }
  } catch (error) {
    signal?.throwIfAborted();
    yield createUnreadableStep(rootPath, error);
  }
}

function createUnreadableStep(directoryPath: string, error: unknown): WalkStep {
  if (!isUnreadableItemError(error)) throw error;
  return { kind: 'unreadable', directoryPath, error };
}
