import type { FileItem } from '@/lib/files/FileItem';
import { isSameRevision } from '@/lib/files/Revision';
import { hasVolumeErrorCode } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import { JobError } from '../JobError';
import type { WriteRecord } from '../journal/journalRecords';
import type { OperationContext } from '../OperationContext';
import { reportItemError } from '../runItem';
import { writeFile } from '../write/writeFile';
import { deleteSource } from './deleteSource';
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
  const { nextPauseSignal } = context.control;
  const progress = context.progress.trackFile(transfer.source.name, transfer.source.size);

  /** Resolves to null when the conflict policy skips the file. */
  async function copyRevision(item: FileItem, restartCount: number): Promise<WriteRecord | null> {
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
    if (!record || !deletesSources) return record;
    await deleteSource(context, item, async () => {
      if (nextPauseSignal.aborted) await assertCopyIntact(transfer, record);
    });
    return record;
  }

  try {
    if (await copyRevision(transfer.source, 0)) {
      progress.finish();
    } else {
      progress.setByteCount(0);
      context.progress.addTotals(-1, -transfer.source.size);
    }
    return true;
  } catch (error) {
    progress.setByteCount(0);
    reportItemError(context, transfer.source, error);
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

async function assertCopyIntact(
  { directory }: Transfer,
  { path, committedRevision }: WriteRecord,
): Promise<void> {
  const copy = await directory.provider.stat({ path, remoteId: committedRevision?.remoteId });
  if (copy && committedRevision && isSameRevision(copy, committedRevision)) return;
  throw new JobError(
    'copyChanged',
    `The copy at path=${path} was changed or removed while the job was paused`,
  );
}
