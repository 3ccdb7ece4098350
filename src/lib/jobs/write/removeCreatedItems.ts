import { forEachConcurrently } from '@/lib/async/forEachConcurrently';
import type { FileItem } from '@/lib/files/FileItem';
import { isSameRevision } from '@/lib/files/Revision';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import { getDestination } from '../describeRequest';
import type { WriteRecord } from '../journal/journalRecords';
import type { OperationContext } from '../OperationContext';
import { runItem } from '../runItem';
import { removeEmptyDirectories } from './removeEmptyDirectories';

/**
 * Removes what the job created and reports what it keeps: a file that has changed since or for which
 * `hasSource` is false, and a directory that is not empty.
 */
export async function removeCreatedItems(
  context: OperationContext,
  hasSource: (record: WriteRecord) => Promise<boolean> = async () => true,
): Promise<void> {
  const { journal } = context;
  await context.tasks.drain();
  const provider = context.getProvider(getDestination(journal.header.request).volumeId);
  const createdRecords = journal.getCommittedRecords().filter(({ isNew }) => isNew);

  const fileRecords = createdRecords.filter((record) => record.type === 'write');
  await forEachConcurrently(fileRecords, provider.traits.maxConcurrency, (record) =>
    runItem(context, record, () =>
      context.control.restartAfterPause(async (pauseSignal) => {
        const item = await findRemovableFile(context, provider, record, await hasSource(record));
        if (!item) return;
        await provider.delete(item, { signal: pauseSignal });
        context.mediaScans.addPath(provider, item.path);
      }),
    ),
  );
  const directoryPaths = createdRecords.filter(({ type }) => type === 'directory').map(({ path }) => path);
  await removeEmptyDirectories(context, provider, directoryPaths);
  for (const record of createdRecords) {
    // Not awaited: a later run checks each committed item on the volume anyway.
    void journal.saveRecord(record, { state: 'discarded' });
    await context.control.waitUntilRunnable();
  }
}

/** Null for a file that is missing, and for one that must be kept, which it reports. */
async function findRemovableFile(
  { progress }: OperationContext,
  provider: VolumeProvider,
  { path, committedRevision }: WriteRecord,
  isSourcePresent: boolean,
): Promise<FileItem | null> {
  const item = await provider.stat({ path, remoteId: committedRevision?.remoteId });
  const replacementItem = !item && committedRevision?.remoteId ? await provider.stat({ path }) : null;
  if (!item && !replacementItem) return null;

  const isUnchanged = item && committedRevision && isSameRevision(item, committedRevision);
  if (isUnchanged && isSourcePresent) return item;
  progress.addOutcome({ path, kind: 'kept', reason: isUnchanged ? 'sourceMissing' : 'changed' });
  return null;
}
