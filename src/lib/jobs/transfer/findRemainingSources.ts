import { forEachConcurrently } from '@/lib/async/forEachConcurrently';
import { type FileItem, getItemKey } from '@/lib/files/FileItem';
import { groupBy, type NonEmptyArray } from '@/lib/files/groupItems';
import { getParentPath } from '@/lib/files/paths';
import { VolumeError } from '@/lib/volumes/VolumeError';

import type { OperationContext } from '../OperationContext';
import { ignoreItemError, runItem } from '../runItem';

/** From this many sources in one directory, one listing is cheaper than a `stat` of each. */
const MIN_LISTED_SOURCE_COUNT = 16;

/**
 * Describes `sources`, which are all on one volume, as they are now. Leaves out those that an earlier run has
 * moved, and reports any other missing one as failed.
 */
export async function findRemainingSources(
  context: OperationContext,
  sources: FileItem[],
): Promise<FileItem[]> {
  const [firstSource] = sources;
  if (!firstSource) return [];
  const provider = context.getProvider(firstSource.volumeId);
  const { maxConcurrency } = provider.traits;
  const listedItems = new Map<string, FileItem>();
  const currentItems = new Map<FileItem, FileItem>();
  const unreadablePaths = new Set<string>();

  async function listParent(siblings: NonEmptyArray<FileItem>): Promise<void> {
    if (siblings.length < MIN_LISTED_SOURCE_COUNT) return;
    const items = await provider.list(getParentPath(siblings[0].path)).catch(ignoreItemError);
    for (const item of items ?? []) listedItems.set(getItemKey(item), item);
  }

  function statSource(source: FileItem): Promise<FileItem | null> {
    return provider.stat(source).catch((error: unknown) => {
      unreadablePaths.add(source.path);
      throw error;
    });
  }

  async function findCurrentItem(source: FileItem): Promise<void> {
    await context.control.waitUntilRunnable();
    const key = getItemKey(source);
    const record = context.journal.findRecord('write', key);
    if (record?.state === 'committed' && record.method === 'rename') return;
    if (context.journal.findRecord('deletion', key)) return;

    const item = listedItems.get(key) ?? (await statSource(source));
    if (item?.isDir === source.isDir) {
      currentItems.set(source, { ...source, ...item, path: source.path, name: source.name });
    } else if (record?.state !== 'committed' && !context.journal.findRecord('directory', key)) {
      throw new VolumeError('notFound', `No source at path=${source.path}`);
    }
  }

  const siblingGroups = [...groupBy(sources, ({ path }) => getParentPath(path)).values()];
  await forEachConcurrently(siblingGroups, maxConcurrency, listParent);
  await forEachConcurrently(sources, maxConcurrency, (source) =>
    runItem(context, source, () => findCurrentItem(source)),
  );
  // The versions of one path wait for each other, so that a retry copies them in order.
  return sources
    .filter(({ path }) => !unreadablePaths.has(path))
    .flatMap((source) => currentItems.get(source) ?? []);
}
