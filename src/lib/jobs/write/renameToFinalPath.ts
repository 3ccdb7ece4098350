import type { FileItem } from '@/lib/files/FileItem';
import { getBaseName } from '@/lib/files/paths';
import { getRevision } from '@/lib/files/Revision';
import { hasVolumeErrorCode } from '@/lib/volumes/VolumeError';
import type { VolumeProvider, WriteResult } from '@/lib/volumes/VolumeProvider';

import type { WriteRecord } from '../journal/journalRecords';
import type { OperationContext } from '../OperationContext';
import { recoverWrite } from '../recovery/recoverWrite';
import { refreshTarget, reserveAfterCollision, type Target, type TargetRequest } from './reserveTarget';
import { createTemporaryPath, getTargetFields } from './writeRecords';

/**
 * Gives the complete `stagedItem` its final name and commits `record`. Resolves to null when the name turns out
 * to be taken and the policy skips the item. After a rejection, the caller recovers the record.
 */
export async function renameToFinalPath(
  context: OperationContext,
  request: TargetRequest,
  target: Target,
  record: WriteRecord,
  stagedItem: FileItem,
): Promise<WriteRecord | null> {
  const { journal } = context;
  const { provider, path: directoryPath } = request.directory;

  async function changeTarget(nextTarget: Target | null): Promise<WriteRecord | null> {
    if (!nextTarget) {
      await recoverWrite(provider, journal, record);
      return null;
    }
    await journal.saveRecord(record, getTargetFields(nextTarget));
    return renameToFinalPath(context, request, nextTarget, record, stagedItem);
  }

  const currentTarget = await refreshTarget(context, request, target);
  if (currentTarget !== target) return changeTarget(currentTarget);

  const backupPath = target.existingItem && !provider.replace ? createTemporaryPath(directoryPath) : null;
  await journal.saveRecord(record, { state: 'verified', backupPath });
  if (backupPath) journal.file.assertDurable();

  try {
    const { remoteId } = await renameOver(context, provider, stagedItem, target, backupPath);
    const committedRevision = getRevision({ ...stagedItem, remoteId });
    await journal.saveRecord(record, { state: 'committed', committedRevision });
    context.mediaScans.addPath(provider, record.path);
    return record;
  } catch (error) {
    const isCollision = !target.existingItem && hasVolumeErrorCode(error, 'alreadyExists');
    const occupant = isCollision ? await provider.stat({ path: target.path }) : null;
    if (!occupant) throw error;
    return changeTarget(reserveAfterCollision(context, request, target.path, occupant));
  }
}

async function renameOver(
  { control }: OperationContext,
  provider: VolumeProvider,
  stagedItem: FileItem,
  { path, existingItem }: Target,
  backupPath: string | null,
): Promise<WriteResult> {
  if (existingItem && provider.replace) return provider.replace(stagedItem, path);
  if (!existingItem || !backupPath) return provider.rename(stagedItem, path);

  return control.runCriticalSection(async () => {
    const { remoteId } = await provider.rename(existingItem, backupPath);
    const result = await provider.rename(stagedItem, path);
    await provider.delete({ ...existingItem, path: backupPath, name: getBaseName(backupPath), remoteId });
    return result;
  });
}
