import type { FileItem } from '@/lib/files/FileItem';
import { getComparisonKey } from '@/lib/files/names';
import { isItemVisible } from '@/lib/files/visibility';
import { type WalkStep, walkTree } from '@/lib/volumes/walkTree';

import { type ComparisonRequest, getOtherSide, mapSides, type Side, SIDES } from './Comparison';

interface SideStep {
  side: Side;
  /** Null when the walk of `side` has ended. */
  step: WalkStep | null;
}

/** Walks both roots concurrently and yields the steps as they arrive. Rejects when a root is unreadable. */
export async function* walkBothTrees(
  request: ComparisonRequest,
  signal: AbortSignal | undefined,
): AsyncGenerator<SideStep> {
  const { roots } = request;
  const walks = mapSides((side) =>
    walkTree(roots[side].provider, roots[side].path, {
      signal,
      shouldInclude: createItemFilter(request, side),
    }),
  );
  async function readStep(side: Side): Promise<SideStep> {
    const result = await walks[side].next();
    return { side, step: result.done ? null : result.value };
  }

  const pendingSteps = new Map(SIDES.map((side) => [side, readStep(side)]));
  while (pendingSteps.size > 0) {
    const { side, step } = await Promise.race(pendingSteps.values());
    if (step?.kind === 'unreadable' && step.directoryPath === roots[side].path) throw step.error;
    yield { side, step };
    // Deleting first moves `side` to the end of the map, so the sides alternate when both are ready.
    pendingSteps.delete(side);
    if (step) pendingSteps.set(side, readStep(side));
  }
}

/** Leaves out invisible items, older versions, and the other root where it lies inside this one. */
function createItemFilter({ roots, showHidden }: ComparisonRequest, side: Side): (item: FileItem) => boolean {
  const { provider, path } = roots[getOtherSide(side)];
  const otherRootKey = getComparisonKey(path, provider.traits);
  const isOtherRoot = (item: FileItem) =>
    item.volumeId === provider.volumeId && getComparisonKey(item.path, provider.traits) === otherRootKey;

  return (item) =>
    isItemVisible(item, showHidden) && (item.isDir ? !isOtherRoot(item) : item.versionTag !== 'older');
}
