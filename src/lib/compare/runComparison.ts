import { forEachConcurrently } from '@/lib/async/forEachConcurrently';
import { sortInSlices } from '@/lib/async/sortInSlices';
import { createNaturalSortKey } from '@/lib/files/sortItems';
import { runScan, type ScanOptions, type ScanProgress } from '@/lib/volumes/runScan';

import { compareContents, type SameSizeEntry } from './compareContents';
import { type Comparison, type ComparisonEntry, type ComparisonRequest, mapSides } from './Comparison';
import { TreeMatcher } from './TreeMatcher';
import { walkBothTrees } from './walkBothTrees';

/** Each comparison holds a chunk of both files in memory. */
const CONTENT_CONCURRENCY = 3;

const SORTED_STATUSES = ['onlyInA', 'onlyInB', 'different', 'unreadable'] as const;

/** Compares two directory trees, and changes neither. An unreadable root is the comparison's `error`. */
export function runComparison(
  request: ComparisonRequest,
  options: ScanOptions<Comparison> = {},
): Promise<Comparison> {
  const { signal } = options;
  const providers = mapSides((side) => request.roots[side].provider);
  const roots = mapSides((side) => {
    const { provider, path } = request.roots[side];
    return { volumeId: provider.volumeId, path, nameRules: provider.traits };
  });
  const entries: Comparison['entries'] = {
    onlyInA: [],
    onlyInB: [],
    different: [],
    same: [],
    unreadable: [],
  };
  const pendingEntries = new Set<SameSizeEntry>();

  function needsContentComparison(entry: ComparisonEntry): entry is SameSizeEntry {
    return request.basis === 'contents' && entry.status === 'same' && entry.item.size > 0;
  }

  async function matchTrees({ reportStep }: ScanProgress): Promise<void> {
    const matcher = new TreeMatcher(roots, (entry) => {
      if (needsContentComparison(entry)) pendingEntries.add(entry);
      else entries[entry.status].push(entry);
    });
    for await (const { side, step } of walkBothTrees(request, signal)) {
      const work = matcher.matchStep(side, step);
      do await reportStep();
      while (!work.next().done);
      if (matcher.isFinished()) return;
    }
  }

  async function comparePendingContents({ reportStep }: ScanProgress): Promise<void> {
    await forEachConcurrently([...pendingEntries], CONTENT_CONCURRENCY, async (pendingEntry) => {
      const entry = await compareContents(pendingEntry, { providers, signal, yieldWhenDue: reportStep });
      pendingEntries.delete(pendingEntry);
      entries[entry.status].push(entry);
      await reportStep();
    });
  }

  async function compareTrees(progress: ScanProgress): Promise<void> {
    await matchTrees(progress);
    await comparePendingContents(progress);
    for (const status of SORTED_STATUSES) {
      entries[status] = await sortInSlices(entries[status], getSortKey, progress.reportStep);
    }
  }

  function createResults() {
    return {
      roots,
      basis: request.basis,
      entries: copyEntries(entries),
      pendingFileCount: pendingEntries.size,
    };
  }

  return runScan(compareTrees, createResults, options);
}

function getSortKey(entry: ComparisonEntry): string {
  return createNaturalSortKey(entry.relativePath);
}

function copyEntries({
  onlyInA,
  onlyInB,
  different,
  same,
  unreadable,
}: Comparison['entries']): Comparison['entries'] {
  return {
    onlyInA: [...onlyInA],
    onlyInB: [...onlyInB],
    different: [...different],
    same: [...same],
    unreadable: [...unreadable],
  };
}
