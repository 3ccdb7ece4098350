import type { FileItem } from '@/lib/files/FileItem';
import { getParentPath } from '@/lib/files/paths';

import { hasVolumeErrorCode, isConnectivityError, VolumeError } from './VolumeError';
import type { VolumeProvider } from './VolumeProvider';

export type WalkStep =
  { kind: 'items'; items: FileItem[] } | { kind: 'unreadable'; directoryPath: string; error: VolumeError };

export interface WalkOptions {
  signal?: AbortSignal;
  /** An item for which this returns false is left out, with everything below it. */
  shouldInclude?: (item: FileItem) => boolean;
}

type ListingResult = { items: FileItem[] } | { directoryPath: string; error: unknown };

/**
 * The one tree traversal: yields everything below `rootPath`, each directory before its children. It is
 * breadth-first unless the provider lists recursively. A directory that cannot be listed is a step; a failure
 * of the whole volume rejects.
 */
export async function* walkTree(
  provider: VolumeProvider,
  rootPath: string,
  { signal, shouldInclude = () => true }: WalkOptions = {},
): AsyncGenerator<WalkStep> {
  if (provider.listRecursively) {
    yield* filterPages(provider.listRecursively(rootPath, { signal }), shouldInclude);
    return;
  }

  let directoryPaths = [rootPath];
  while (directoryPaths.length > 0) {
    const childDirectoryPaths: string[] = [];
    for await (const result of listDirectories(provider, directoryPaths, signal)) {
      signal?.throwIfAborted();
      if ('error' in result) {
        if (!isDirectoryError(result.error)) throw result.error;
        yield { kind: 'unreadable', directoryPath: result.directoryPath, error: result.error };
        continue;
      }
      const items = result.items.filter(shouldInclude);
      for (const item of items) {
        if (item.isDir) childDirectoryPaths.push(item.path);
      }
      yield { kind: 'items', items };
    }
    directoryPaths = childDirectoryPaths;
  }
}

/** Yields in the order of `directoryPaths`, with up to `maxConcurrency` listings in flight. */
async function* listDirectories(
  provider: VolumeProvider,
  directoryPaths: string[],
  signal: AbortSignal | undefined,
): AsyncGenerator<ListingResult> {
  const pendingResults: Promise<ListingResult>[] = [];
  for (const directoryPath of directoryPaths) {
    signal?.throwIfAborted();
    pendingResults.push(
      provider.list(directoryPath, { signal }).then(
        (items) => ({ items }),
        (error: unknown) => ({ directoryPath, error }),
      ),
    );
    const oldestResult = pendingResults.length >= provider.traits.maxConcurrency && pendingResults.shift();
    if (oldestResult) yield await oldestResult;
  }
  for (const pendingResult of pendingResults) yield await pendingResult;
}

async function* filterPages(
  pages: AsyncIterable<FileItem[]>,
  shouldInclude: (item: FileItem) => boolean,
): AsyncGenerator<WalkStep> {
  const excludedDirectoryPaths = new Set<string>();
  for await (const page of pages) {
    const items: FileItem[] = [];
    for (const item of page) {
      if (shouldInclude(item) && !excludedDirectoryPaths.has(getParentPath(item.path))) items.push(item);
      else if (item.isDir) excludedDirectoryPaths.add(item.path);
    }
    yield { kind: 'items', items };
  }
}

function isDirectoryError(error: unknown): error is VolumeError {
  const affectsWholeVolume =
    isConnectivityError(error) || hasVolumeErrorCode(error, 'volumeUnavailable', 'grantRevoked');
  return error instanceof VolumeError && !affectsWholeVolume;
}
