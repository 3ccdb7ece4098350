import { getComparisonKey, sanitizeName } from '@/lib/files/names';
import { getRelativePath } from '@/lib/files/paths';
import type { ConflictPolicy, TransferRequest } from '@/lib/jobs/JobRequest';

import {
  type BySide,
  type Comparison,
  type ComparisonEntry,
  getOtherSide,
  mapSides,
  type Side,
} from './Comparison';

export interface CopySelection {
  entries: ComparisonEntry[];
  sourceSide: Side;
  /** The user's answer for the files that exist on both sides. */
  conflictPolicy: ConflictPolicy;
}

/** True for an item that is missing on the other side, and for a file that differs from the file there. */
export function canCopyEntry(entry: ComparisonEntry, sourceSide: Side): boolean {
  return (
    entry.status === `onlyIn${sourceSide}` || (entry.status === 'different' && entry.difference !== 'type')
  );
}

/**
 * The jobs that copy each entry to its own relative path on the other side, leaving out what `canCopyEntry`
 * rejects. Entries share a request unless they need another conflict policy or destination.
 */
export function createCopyRequests({ roots }: Comparison, selection: CopySelection): TransferRequest[] {
  const { sourceSide } = selection;
  const destinationSide = getOtherSide(sourceSide);
  const requestsByKey = new Map<string, TransferRequest>();
  for (const entry of selection.entries) {
    const source = entry.items[sourceSide];
    if (!source || !canCopyEntry(entry, sourceSide)) continue;
    const conflictPolicy = chooseConflictPolicy(entry, selection, roots);
    if (conflictPolicy === 'skip') continue;

    const basePaths = chooseBasePaths(entry, roots);
    const requestKey = conflictPolicy + basePaths[sourceSide];
    const request = requestsByKey.get(requestKey) ?? {
      op: 'copy',
      sources: [],
      sourceRootPath: basePaths[sourceSide],
      destination: { volumeId: roots[destinationSide].volumeId, path: basePaths[destinationSide] },
      conflictPolicy,
      excludesOlderVersions: true,
    };
    request.sources.push(source);
    requestsByKey.set(requestKey, request);
  }
  return [...requestsByKey.values()];
}

/** Overwrites only the very file that the entry shows. Whatever else has the copy's name is kept. */
function chooseConflictPolicy(
  { items }: ComparisonEntry,
  { sourceSide, conflictPolicy }: CopySelection,
  roots: Comparison['roots'],
): ConflictPolicy {
  const destinationSide = getOtherSide(sourceSide);
  const source = items[sourceSide];
  const counterpart = items[destinationSide];
  if (!source || !counterpart) return 'keepBoth';
  if (conflictPolicy !== 'overwrite') return conflictPolicy;

  const { nameRules } = roots[destinationSide];
  const copyKey = getComparisonKey(sanitizeName(source.name, false, nameRules), nameRules);
  return copyKey === getComparisonKey(counterpart.name, nameRules) ? 'overwrite' : 'keepBoth';
}

/** The roots, unless the entry's parents are spelled differently, as `Trip` and `trip` are. */
function chooseBasePaths({ parentPaths }: ComparisonEntry, roots: Comparison['roots']): BySide<string> {
  const relativePaths = mapSides((side) => getRelativePath(roots[side].path, parentPaths[side]));
  return relativePaths.A === relativePaths.B ? mapSides((side) => roots[side].path) : parentPaths;
}
