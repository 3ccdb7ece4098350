import { forEachConcurrently } from '@/lib/async/forEachConcurrently';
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
    runItem(context, record, () => removeFile(context, provider, record, hasSource)),
  );
  const directoryPaths = createdRecords.filter(({ type }) => type === 'directory').map(({ path }) => path);
  await removeEmptyDirectories(context, provider, directoryPaths);
  for (const record of createdRecords) {
    // Not awaited: a later run checks each committed item on the volume anyway.
    void journal.saveRecord(record, { state: 'discarded' });
    await context.control.waitUntilRunnable();
  }
}

async function removeFile(
  { progress, mediaScans }: OperationContext,
  provider: VolumeProvider,
  record: WriteRecord,
  hasSource: (record: WriteRecord) => Promise<boolean>,
): Promise<void> {
  const { path, committedRevision } = record;
  const isSourcePresent = await hasSource(record);
  const item = await provider.stat({ path, remoteId: committedRevision?.remoteId });
  if (!item && !(committedRevision?.remoteId && (await provider.stat({ path })))) return;

  if (!item || !committedRevision || !isSameRevision(item, committedRevision)) {
    progress.addOutcome({ path, kind: 'kept', reason: 'changed' });
  } else if (!isSourcePresent) {
    progress.addOutcome({ path, kind: 'kept', reason: 'sourceMissing' });
  } else {
    await provider.delete(item);
    mediaScans.addPath(provider, path);
  }
}
