import { forEachConcurrently } from '@/lib/async/forEachConcurrently';
import type { TrashStore } from '@/lib/trash/Trash';
import { deleteContainer } from '@/lib/trash/trashFiles';
import { isConnectivityError } from '@/lib/volumes/VolumeError';
import type { ProviderResolver } from '@/lib/volumes/VolumeProvider';

import { getDestination } from '../describeRequest';
import type { Journal } from '../journal/Journal';
import type { TrashRecord } from '../journal/journalRecords';
import { isRenameResolved, recoverRename } from './recoverRename';
import { isWriteResolved, recoverWrite } from './recoverWrite';

/**
 * Commits or rolls back every step that a job left unfinished, while no operation uses the journal. It recovers
 * as many as it can, then rejects with the first failure. Touches no volume when nothing is unfinished.
 */
export async function recoverJournal(
  journal: Journal,
  { getProvider, trash }: { getProvider: ProviderResolver; trash: TrashStore },
): Promise<void> {
  const writeRecords = journal.getRecords('write').filter((record) => !isWriteResolved(record));
  const renameRecords = journal.getRecords('rename').filter((record) => !isRenameResolved(record));
  const trashRecords = journal.getRecords('trash').filter(({ state }) => state !== 'reconciled');
  if (writeRecords.length + renameRecords.length + trashRecords.length === 0) return;

  const provider = getProvider(getDestination(journal.header.request).volumeId);
  const errors: unknown[] = [];

  function recoverEach<PendingRecord>(
    records: PendingRecord[],
    recoverRecord: (record: PendingRecord) => Promise<void>,
  ): Promise<void> {
    return forEachConcurrently(records, provider.traits.maxConcurrency, (record) =>
      recoverRecord(record).catch((error: unknown) => {
        if (isConnectivityError(error)) throw error;
        errors.push(error);
      }),
    );
  }

  async function recoverTrashRecord(record: TrashRecord): Promise<void> {
    // If the original has been deleted since, the partial copy is all that is left of it.
    if (record.state === 'copying' && (await provider.stat({ path: record.entry.originalPath }))) {
      await deleteContainer(provider, record.entry);
    }
    await trash.reconcileEntry(provider, record.entry);
    await journal.saveRecord(record, { state: 'reconciled' });
  }

  await recoverEach(writeRecords, (record) => recoverWrite(provider, journal, record));
  await recoverEach(renameRecords, (record) => recoverRename(provider, journal, record));
  await recoverEach(trashRecords, recoverTrashRecord).finally(() => trash.saveIndex());
  if (errors.length > 0) throw errors[0];
}
