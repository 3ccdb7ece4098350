import type { FileItem } from '@/lib/files/FileItem';
import { getRevision } from '@/lib/files/Revision';
import { isConnectivityError, VolumeError } from '@/lib/volumes/VolumeError';

import type { WriteRecord } from '../journal/journalRecords';
import type { OperationContext } from '../OperationContext';
import { isWriteResolved, recoverWrite } from '../recovery/recoverWrite';
import { ignoreItemError } from '../runItem';
import type { FileWrite } from './FileWrite';
import { isCommitIntact } from './isCommitIntact';
import { renameToFinalPath } from './renameToFinalPath';
import { reserveAfterCollision, reserveTarget, type Target } from './reserveTarget';
import { PathOccupiedError, sendContent, WritePausedError } from './sendContent';
import { createTemporaryPath, createWriteRecord } from './writeRecords';

/**
 * The one write path: writes under a temporary name, verifies the size, renames to the final path and journals the
 * result. Resolves to the committed record, also when an earlier run wrote the file, or to null when the
 * conflict policy skips it.
 */
export async function writeFile(context: OperationContext, file: FileWrite): Promise<WriteRecord | null> {
  const earlierRecord = context.journal.findRecord('write', file.key);
  if (earlierRecord?.state !== 'committed') return writeWithRetries(context, file);
  if (await isCommitIntact(file, earlierRecord)) return earlierRecord;
  // The source or the earlier copy has changed since, so that copy may be the only one of its content.
  return writeWithRetries(context, { ...file, conflictPolicy: 'keepBoth' });
}

async function writeWithRetries(context: OperationContext, file: FileWrite): Promise<WriteRecord | null> {
  let target = file.previousVersion
    ? { path: file.previousVersion.path, existingItem: null, renameReason: null }
    : reserveTarget(context, file);
  while (target) {
    const record = createRecord(file, target);
    try {
      return await attemptWrite(context, file, target, record);
    } catch (error) {
      await recoverWrite(file.directory.provider, context.journal, record).catch(ignoreItemError);
      if (await isCommitIntact(file, record)) return record;

      // An unresolved record must stay in the journal for the cleanup, so no new attempt may replace it.
      if (!isWriteResolved(record)) throw error;
      if (error instanceof PathOccupiedError) {
        // `recoverWrite` takes an occupant of the expected size for this write's own.
        await context.journal.saveRecord(record, { state: 'discarded' });
        target = reserveAfterCollision(context, file, record.path, error.occupant);
      } else if (!file.isRepeatable || !isInterruption(error)) {
        throw error;
      }
    }
  }
  return null;
}

function isInterruption(error: unknown): boolean {
  return isConnectivityError(error) || error instanceof WritePausedError;
}

function createRecord(file: FileWrite, target: Target): WriteRecord {
  const { directory, previousVersion } = file;
  const isAtomic = directory.provider.traits.hasAtomicWrite;
  return createWriteRecord(file, target, {
    method: isAtomic ? 'atomic' : 'staged',
    stagedPath: isAtomic ? target.path : createTemporaryPath(directory.path),
    expectedSize: file.size,
    sourceRevision: file.sourceItem && getRevision(file.sourceItem),
    ...(previousVersion && {
      isNew: previousVersion.isNew,
      replacedRevision: previousVersion.committedRevision ?? null,
    }),
  });
}

async function attemptWrite(
  context: OperationContext,
  file: FileWrite,
  target: Target,
  record: WriteRecord,
): Promise<WriteRecord | null> {
  const { provider, path } = file.directory;
  if (record.method === 'staged') context.reservations.lockDirectory(provider, path);
  const writtenItem = await writeAndVerify(context, file, record);
  if (record.method === 'staged') return renameToFinalPath(context, file, target, record, writtenItem);

  await context.journal.saveRecord(record, {
    state: 'committed',
    committedRevision: getRevision(writtenItem),
  });
  return record;
}

async function writeAndVerify(
  context: OperationContext,
  file: FileWrite,
  record: WriteRecord,
): Promise<FileItem> {
  const { provider, verifier } = file.directory;
  const writtenItem = await verifier.writeAndStat(record.stagedPath, file.size ?? Infinity, () =>
    context.limitWrite(file.size, () => sendContent(context, file, record)),
  );
  if (writtenItem?.size === record.expectedSize) return writtenItem;

  if (writtenItem) await provider.delete(writtenItem);
  throw new VolumeError(
    'sizeMismatch',
    `Size mismatch for path=${record.path}: expected ${record.expectedSize} bytes, found ${writtenItem?.size}`,
  );
}
