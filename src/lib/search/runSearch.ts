import type { FileItem } from '@/lib/files/FileItem';
import { getParentPath, getRelativePath } from '@/lib/files/paths';
import { isItemVisible } from '@/lib/files/visibility';
import { createId } from '@/lib/storage/createId';
import { runScan, type ScanOptions, type ScanProgress } from '@/lib/volumes/runScan';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';
import { type ItemsStep, walkTree } from '@/lib/volumes/walkTree';

import { createNameMatcher, type NameMatcher } from './createNameMatcher';
import { NearestHitList } from './NearestHitList';
import type { MatchRange, SearchHit, SearchRequest, SearchRun } from './SearchRun';

/** Searches by name. The first hits are published at once. An unreadable `rootPath` is the run's `error`. */
export function runSearch(
  provider: VolumeProvider,
  request: SearchRequest,
  options: ScanOptions<SearchRun> = {},
): Promise<SearchRun> {
  const { rootPath, recursive, showHidden } = request;
  const id = createId();
  const isBreadthFirst = !(recursive && provider.listRecursively);
  const hitList = new NearestHitList();
  const counts = { searchedDirectoryCount: isBreadthFirst ? 0 : 1, unreadableDirectoryCount: 0 };

  function searchItems({ items, completedDirectoryPath }: ItemsStep, matchName: NameMatcher): void {
    for (const item of items) {
      const matchRange = matchName(item.name);
      if (matchRange) hitList.addHit(createHit(item, matchRange, rootPath));
    }
    // A recursive listing does not tell when a directory is complete, so each counts when it appears.
    if (!isBreadthFirst) counts.searchedDirectoryCount += items.filter((item) => item.isDir).length;
    else if (completedDirectoryPath) counts.searchedDirectoryCount += 1;
  }

  async function searchTree(progress: ScanProgress): Promise<void> {
    const matchName = createNameMatcher(request.query, request.caseSensitive);
    if (!matchName) return;

    const shouldInclude = (item: FileItem) => isItemVisible(item, showHidden);
    const steps = walkTree(provider, rootPath, {
      signal: options.signal,
      isRecursive: recursive,
      shouldInclude,
    });
    for await (const step of steps) {
      const hadHits = hitList.hitCount > 0;
      if (step.kind === 'items') searchItems(step, matchName);
      else if (step.directoryPath === rootPath) throw step.error;
      else counts.unreadableDirectoryCount += 1;

      const canFindNearerHits = !isBreadthFirst && hitList.hasHitsInSubdirectories();
      if (hitList.hasOverflowed && !canFindNearerHits) return;
      if (!hadHits && hitList.hitCount > 0) progress.publishSnapshot();
      await progress.reportStep();
    }
  }

  function createResults() {
    const results = hitList.getHits();
    return {
      ...request,
      ...counts,
      id,
      volumeId: provider.volumeId,
      results,
      isCapReached: hitList.hasOverflowed,
    };
  }

  return runScan(searchTree, createResults, options);
}

function createHit(item: FileItem, matchRange: MatchRange, rootPath: string): SearchHit {
  const relativeFolder = getRelativePath(rootPath, getParentPath(item.path));
  return { name: item.name, path: item.path, relativeFolder, isDir: item.isDir, item, matchRange };
}
