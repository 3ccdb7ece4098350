import type { FileItem } from '@/lib/files/FileItem';
import { isSameRevision } from '@/lib/files/Revision';
import { hasVolumeErrorCode } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import type { WriteRecord } from '../journal/journalRecords';
import type { OperationContext } from '../OperationContext';
import { getReference, reportItemError } from '../runItem';
import { writeFile } from '../write/writeFile';
import type { CopyOptions, Transfer } from './Transfer';

const MAX_RESTART_COUNT = 2;

/** Copies one file and, for a move, then deletes its source. Resolves to false after reporting a failure. */
export async function copyFile(
  context: OperationContext,
  transfer: Transfer,
  { deletesSources }: CopyOptions,
  previousVersion?: WriteRecord,
): Promise<boolean> {
  const provider = context.getProvider(transfer.source.volumeId);
  const progress = context.progress.trackFile(transfer.source.name, transfer.source.size);

  async function copyRevision(item: FileItem, restartCount: number): Promise<void> {
    let record: WriteRecord | null;
    try {
      record = await writeFile(context, {
        ...transfer,
        size: item.size,
        modifiedAt: item.modifiedAt,
        readChunks: () => provider.read(item),
        isRepeatable: true,
        sourceItem: item,
        localUri: provider.getLocalUri?.(item.path),
        previousVersion,
        progress,
      });
    } catch (error) {
      const changedItem =
        restartCount < MAX_RESTART_COUNT && (await findChangedSource(provider, item, error));
      if (!changedItem) throw error;
      return copyRevision(changedItem, restartCount + 1);
    }
    if (record && deletesSources) await deleteIfUnchanged(context, provider, item);
  }

  try {
    await copyRevision(transfer.source, 0);
    progress.finish();
    return true;
  } catch (error) {
    reportItemError(context, transfer.source, error);
    progress.finish();
    return false;
  }
}

/** The source's new revision, if a change to it explains `error`. */
async function findChangedSource(
  provider: VolumeProvider,
  item: FileItem,
  error: unknown,
): Promise<FileItem | null> {
  if (item.versionTag === 'older' || !hasVolumeErrorCode(error, 'sourceChanged', 'sizeMismatch')) return null;
  const currentItem = await provider.stat({ path: item.path });
  return currentItem && !currentItem.isDir && !isSameRevision(currentItem, item) ? currentItem : null;
}

async function deleteIfUnchanged(
  context: OperationContext,
  provider: VolumeProvider,
  item: FileItem,
): Promise<void> {
  // Where `remoteId` is an etag, a changed file is found only by its path.
  const currentItem = (await provider.stat(item)) ?? (await provider.stat({ path: item.path }));
  if (!currentItem) return;
  if (!isSameRevision(currentItem, item)) {
    context.progress.addOutcome({ ...getReference(item), kind: 'kept', reason: 'changed' });
    return;
  }
  await provider.delete(item);
  context.mediaScans.addPath(provider, item.path);
}
