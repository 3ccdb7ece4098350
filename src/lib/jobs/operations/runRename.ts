import { forEachConcurrently } from '@/lib/async/forEachConcurrently';
import type { FileItem } from '@/lib/files/FileItem';
import { getParentLocation } from '@/lib/files/locations';
import { findNameViolation } from '@/lib/files/names';
import { getBaseName } from '@/lib/files/paths';
import { hasVolumeErrorCode, VolumeError } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import { getDestination } from '../describeRequest';
import type { RenameRequest } from '../JobRequest';
import type { RenameRecord, RenameStep } from '../journal/journalRecords';
import type { OperationContext } from '../OperationContext';
import { getReference, reportItemError } from '../runItem';
import { copyItems } from '../transfer/copyItems';
import { createTransfer } from '../transfer/Transfer';
import { openDestination } from '../write/openDirectories';
import { planRenames } from './planRenames';

export async function runRename(context: OperationContext, request: RenameRequest): Promise<void> {
  const provider = context.getProvider(getDestination(request).volumeId);
  const renames: RenameRequest['renames'] = [];
  for (const { item, newName } of request.renames) {
    await context.control.waitUntilRunnable();
    if (newName === item.name) continue;
    if (findNameViolation(newName, provider.traits) === null) renames.push({ item, newName });
    else context.progress.addOutcome({ ...getReference(item), kind: 'failed', error: 'invalidName' });
  }

  const records = planRenames(renames, provider.traits).map(
    (record) => context.journal.findRecord('rename', record.key) ?? record,
  );
  for (const { steps, doneCount } of records) context.progress.addTotals(steps.length - doneCount, 0);
  // A directory may fall back to a copy, which is concurrent itself.
  const concurrency = renames.some(({ item }) => item.isDir) ? 1 : provider.traits.maxConcurrency;
  await forEachConcurrently(records, concurrency, (record) => runSequence(context, provider, record));
}

/** Stops at the first failure, since each step needs the one before. Settling the journal reverts a cycle. */
async function runSequence(
  context: OperationContext,
  provider: VolumeProvider,
  record: RenameRecord,
): Promise<void> {
  try {
    for (const step of record.steps.slice(record.doneCount)) {
      context.progress.setCurrentFile(getBaseName(step.source.path));
      if (!(await runStep(context, provider, record, step))) return;
      await context.journal.saveRecord(record, { doneCount: record.doneCount + 1, isStepUncertain: false });
      context.mediaScans.addPath(provider, step.from.path);
      context.mediaScans.addPath(provider, step.toPath);
      context.progress.addDone(1, 0);
    }
  } catch (error) {
    const failedSteps = record.steps.slice(record.isCycle ? 1 : record.doneCount);
    for (const { source } of failedSteps) reportItemError(context, source, error);
  }
}

/** Resolves to false when some files of a directory failed to move, which are then reported. */
async function runStep(
  context: OperationContext,
  provider: VolumeProvider,
  record: RenameRecord,
  { from, toPath }: RenameStep,
): Promise<boolean> {
  const item = await provider.stat(from);
  if (record.copiedStepIndex === record.doneCount) return !item || moveByCopy(context, item, toPath);
  if (!item) throw new VolumeError('notFound', `No item at path=${from.path}`);

  await context.journal.saveRecord(record, { isStepUncertain: true });
  try {
    await provider.rename(item, toPath);
    return true;
  } catch (error) {
    if (!hasVolumeErrorCode(error, 'unsupported')) throw error;
  }

  if (await provider.stat({ path: toPath }))
    throw new VolumeError('alreadyExists', `An item exists at path=${toPath}`);
  await context.journal.saveRecord(record, { isStepUncertain: false, copiedStepIndex: record.doneCount });
  return moveByCopy(context, item, toPath);
}

async function moveByCopy(context: OperationContext, item: FileItem, toPath: string): Promise<boolean> {
  const { failureCount } = context.progress;
  const directory = await openDestination(context, getParentLocation(item));
  const transfer = createTransfer(item, directory, 'keepBoth', getBaseName(toPath));
  await copyItems(context, [transfer], { deletesSources: true });
  return context.progress.failureCount === failureCount;
}
