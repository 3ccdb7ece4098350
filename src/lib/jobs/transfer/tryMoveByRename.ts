import { hasVolumeErrorCode } from '@/lib/volumes/VolumeError';

import type { OperationContext } from '../OperationContext';
import { recoverWrite } from '../recovery/recoverWrite';
import { renameToFinalPath } from '../write/renameToFinalPath';
import type { Target } from '../write/reserveTarget';
import { createWriteRecord } from '../write/writeRecords';
import type { Transfer } from './Transfer';

/** The source serves as the verified temporary file. `unsupported` means that nothing has changed. */
export async function tryMoveByRename(
  context: OperationContext,
  transfer: Transfer,
  target: Target,
): Promise<'done' | 'unsupported'> {
  const { source, directory } = transfer;
  context.reservations.assertUnlocked(directory.provider, source.path);
  const record = createWriteRecord(transfer, target, {
    method: 'rename',
    stagedPath: source.path,
    expectedSize: source.size,
  });
  // One rename cannot merge into a directory that appears in the meantime.
  const request: Transfer = source.isDir ? { ...transfer, conflictPolicy: 'keepBoth' } : transfer;
  context.progress.setCurrentFile(source.name);
  try {
    await renameToFinalPath(context, request, target, record, source);
  } catch (error) {
    await recoverWrite(directory.provider, context.journal, record);
    if (hasVolumeErrorCode(error, 'unsupported')) return 'unsupported';
    if (record.state !== 'committed') throw error;
  }
  context.mediaScans.addPath(directory.provider, source.path);
  context.progress.addDone(1, 0);
  return 'done';
}
