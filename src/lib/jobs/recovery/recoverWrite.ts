import type { FileItem } from '@/lib/files/FileItem';
import { createTakenNameCheck, createUniqueName } from '@/lib/files/names';
import { getBaseName, getParentPath, joinPath } from '@/lib/files/paths';
import { getRevision, isSameRevision } from '@/lib/files/Revision';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import type { Journal } from '../journal/Journal';
import type { WriteRecord } from '../journal/journalRecords';
import { ignoreItemError } from '../runItem';
import { isLargeFile } from '../write/createWriteLimiter';

export function isWriteResolved({ state }: WriteRecord): boolean {
  return state === 'committed' || state === 'discarded';
}

/**
 * Determines the state of an interrupted write, and then either commits it or rolls it back. Both leave no
 * temporary file. It can itself be interrupted and repeated.
 */
export async function recoverWrite(
  provider: VolumeProvider,
  journal: Journal,
  record: WriteRecord,
): Promise<void> {
  if (isWriteResolved(record)) return;
  if (record.method === 'atomic' && isLargeFile(record.expectedSize)) {
    await provider.abortIncompleteWrites?.(record.path).catch(ignoreItemError);
  }

  const backup = record.backupPath ? await provider.stat({ path: record.backupPath }) : null;
  const writtenItem = await findWrittenItem(provider, record);
  if (writtenItem) {
    if (backup) await provider.delete(backup);
    const committedRevision = getRevision(writtenItem);
    await journal.saveRecord(record, { state: 'committed', committedRevision, isInferred: true });
    return;
  }

  if (backup) await restoreBackup(provider, backup, record.path);
  // In the state `verified`, a missing temporary file would mean that it has been renamed.
  if (record.state === 'verified') await journal.saveRecord(record, { state: 'started' });
  const temporaryFile = record.method === 'staged' ? await provider.stat({ path: record.stagedPath }) : null;
  if (temporaryFile) await provider.delete(temporaryFile);
  await journal.saveRecord(record, { state: 'discarded' });
}

/** The item at the final path, if this write put it there. */
async function findWrittenItem(provider: VolumeProvider, record: WriteRecord): Promise<FileItem | null> {
  const { method, state, stagedPath, path, replacedRevision } = record;
  if (method !== 'atomic' && (state !== 'verified' || (await provider.stat({ path: stagedPath })))) {
    return null;
  }

  const item = await provider.stat({ path });
  if (item?.size !== record.expectedSize) return null;
  return method === 'atomic' && replacedRevision && isSameRevision(item, replacedRevision) ? null : item;
}

/** Keeps both when another app has taken the name in the meantime. */
async function restoreBackup(provider: VolumeProvider, backup: FileItem, path: string): Promise<void> {
  const directoryPath = getParentPath(path);
  const occupant = await provider.stat({ path });
  const siblings = occupant ? [occupant, ...(await provider.list(directoryPath))] : [];
  const isTaken = createTakenNameCheck(siblings, provider.traits);
  await provider.rename(backup, joinPath(directoryPath, createUniqueName(getBaseName(path), false, isTaken)));
}
