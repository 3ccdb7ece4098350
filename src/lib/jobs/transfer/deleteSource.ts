import { type FileItem, getItemKey } from '@/lib/files/FileItem';
import { isSameRevision } from '@/lib/files/Revision';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import type { OperationContext } from '../OperationContext';
import { getReference } from '../runItem';
import { removeEmptyDirectories } from '../write/removeEmptyDirectories';

/** Deletes a moved file unless it has changed since it was read. */
export function deleteSource(
  context: OperationContext,
  item: FileItem,
  assertCopyIntact: () => Promise<void>,
): Promise<void> {
  const provider = context.getProvider(item.volumeId);
  return context.control.restartAfterPause(async (pauseSignal) => {
    await assertCopyIntact();
    const currentItem = await statCurrentItem(provider, item);
    if (currentItem && !isSameRevision(currentItem, item)) {
      context.progress.addOutcome({ ...getReference(item), kind: 'kept', reason: 'changed' });
      return;
    }

    if (currentItem) await provider.delete(item, { signal: pauseSignal });
    void context.journal.saveRecord({ type: 'deletion', key: getItemKey(item) });
    context.mediaScans.addPath(provider, item.path);
  });
}

/** Deletes the directories that a move has emptied. */
export async function deleteSourceDirectories(
  context: OperationContext,
  provider: VolumeProvider,
  paths: string[],
): Promise<void> {
  await removeEmptyDirectories(context, provider, paths, (path) => {
    void context.journal.saveRecord({ type: 'deletion', key: getItemKey({ path }) });
  });
}

async function statCurrentItem(provider: VolumeProvider, item: FileItem): Promise<FileItem | null> {
  const sameItem = await provider.stat(item);
  if (sameItem || item.versionTag) return sameItem;
  // Where `remoteId` is an etag, a changed file is found only by its path.
  return provider.stat({ path: item.path });
}
