import { forEachConcurrently } from '@/lib/async/forEachConcurrently';
import { groupByDepth } from '@/lib/files/groupItems';
import { getParentPath } from '@/lib/files/paths';
import { hasVolumeErrorCode } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import type { OperationContext } from '../OperationContext';
import { reportItemError } from '../runItem';

/** Deepest first. A directory that remains is reported, unless an outcome below it already says why. */
export async function removeEmptyDirectories(
  context: OperationContext,
  provider: VolumeProvider,
  paths: string[],
  onRemoved?: (path: string) => void,
): Promise<void> {
  if (paths.length === 0) return;
  const nonEmptyPaths = new Set(
    context.progress.outcomes
      .filter((outcome) => outcome.kind !== 'failed' || outcome.error !== 'notFound')
      .map(({ path }) => getParentPath(path)),
  );

  async function tryRemove(path: string): Promise<boolean> {
    try {
      const item = await provider.stat({ path });
      if (item?.isDir) await provider.delete(item);
      onRemoved?.(path);
      return true;
    } catch (error) {
      if (hasVolumeErrorCode(error, 'notEmpty')) {
        context.progress.addOutcome({ path, kind: 'kept', reason: 'notEmpty' });
      } else {
        reportItemError(context, { path }, error);
      }
      return false;
    }
  }

  for (const level of groupByDepth(paths, (path) => path).reverse()) {
    await forEachConcurrently(level, provider.traits.maxConcurrency, async (path) => {
      if (nonEmptyPaths.has(path) || !(await tryRemove(path))) nonEmptyPaths.add(getParentPath(path));
    });
  }
}
