import type { FileItem } from '@/lib/files/FileItem';
import { isSameRevision } from '@/lib/files/Revision';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import type { OperationContext } from '../OperationContext';
import { getReference } from '../runItem';

/**
 * Deletes a moved file unless it has changed since it was read. A pause can last hours, so the checks are
 * repeated when one comes between them and the delete.
 */
export async function deleteSource(
  context: OperationContext,
  item: FileItem,
  assertCopyIntact: () => Promise<void>,
): Promise<void> {
  const provider = context.getProvider(item.volumeId);
  const { nextPauseSignal } = context.control;
  await assertCopyIntact();
  const currentItem = await statCurrentItem(provider, item);
  if (!currentItem) return;
  if (!isSameRevision(currentItem, item)) {
    context.progress.addOutcome({ ...getReference(item), kind: 'kept', reason: 'changed' });
    return;
  }

  try {
    await provider.delete(item, { signal: nextPauseSignal });
    context.mediaScans.addPath(provider, item.path);
  } catch (error) {
    if (error !== nextPauseSignal.reason) throw error;
    await deleteSource(context, item, assertCopyIntact);
  }
}

async function statCurrentItem(provider: VolumeProvider, item: FileItem): Promise<FileItem | null> {
  const sameItem = await provider.stat(item);
  if (sameItem || item.versionTag) return sameItem;
  // Where `remoteId` is an etag, a changed file is found only by its path.
  return provider.stat({ path: item.path });
}
