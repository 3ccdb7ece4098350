import { forEachConcurrently } from '@/lib/async/forEachConcurrently';
import type { FileItem } from '@/lib/files/FileItem';
import { findNameViolation } from '@/lib/files/names';
import { getBaseName, getParentPath } from '@/lib/files/paths';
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
import { countItems, countRenamedItems, planRenames } from './planRenames';

export async function runRename(context: OperationContext, request: RenameRequest): Promise<void> {
  const provider = context.getProvider(getDestination(request).volumeId);
  const renames: RenameRequest['renames'] = [];
  for (const { item, newName } of request.renames) {
    await context.control.waitUntilRunnable();
    if (newName === item.name) continue;
    if (findNameViolation(newName, provider.traits) === null) renames.push({ item, newName });
    else context.progress.addOutcome({ ...getReference(item), kind: 'failed', error: 'invalidName' });
  }

  const plannedRecords = await planRenames(renames, provider.traits, () =>
    context.control.waitUntilRunnable(),
  );
  const records = plannedRecords.map((record) => context.journal.findRecord('rename', record.key) ?? record);
  for (const record of records) {
    context.progress.addTotals(countItems(record), 0);
    context.progress.addDone(countRenamedItems(record), 0);
  }
  // The fallback is concurrent itself.
  const mayFallBackToCopy = renames.some(({ item }) => item.isDir || item.versionTag);
  const concurrency = mayFallBackToCopy ? 1 : provider.traits.maxConcurrency;
  await forEachConcurrently(records, concurrency, (record) => runSequence(context, provider, record));
}

/** Stops at the first failure, since each step needs the one before. Recovering the journal reverts a cycle. */
async function runSequence(
  context: OperationContext,
  provider: VolumeProvider,
  record: RenameRecord,
): Promise<void> {
  try {
    for (const step of record.steps.slice(record.doneCount)) {
      context.progress.setCurrentFile(getBaseName(step.source.path));
      if (!(await runStep(context, provider, record, step))) return;
      const previousCount = countRenamedItems(record);
      await context.journal.saveRecord(record, { doneCount: record.doneCount + 1, isStepUncertain: false });
      context.mediaScans.addPath(provider, step.from.path);
      context.mediaScans.addPath(provider, step.toPath);
      context.progress.addDone(countRenamedItems(record) - previousCount, 0);
    }
  } catch (error) {
    const failedSteps = record.steps.slice(record.isCycle ? 1 : record.doneCount);
    for (const { source } of failedSteps) reportItemError(context, source, error);
  }
}

/** Resolves to false when the fallback failed to move some files, which it has reported. */
async function runStep(
  context: OperationContext,
  provider: VolumeProvider,
  record: RenameRecord,
  step: RenameStep,
): Promise<boolean> {
  const { from, toPath } = step;
  context.reservations.assertUnlocked(provider, from.path);
  const items = await findStepItems(provider, step);
  if (record.copiedStepIndex === record.doneCount) return moveByCopy(context, provider, items, toPath);

  const [item] = items;
  if (!item) throw new VolumeError('notFound', `No item at path=${from.path}`);
  if (items.length === 1) {
    await context.journal.saveRecord(record, { isStepUncertain: true });
    if (await tryRename(provider, item, toPath)) return true;
  }

  const occupant = await provider.stat({ path: toPath });
  if (occupant) throw new VolumeError('alreadyExists', `An item exists at path=${toPath}`);
  await context.journal.saveRecord(record, { isStepUncertain: false, copiedStepIndex: record.doneCount });
  return moveByCopy(context, provider, items, toPath);
}

async function findStepItems(provider: VolumeProvider, { from, remoteIds }: RenameStep): Promise<FileItem[]> {
  if (!remoteIds) {
    const item = await provider.stat(from);
    return item ? [item] : [];
  }
  const versions = (await provider.list(getParentPath(from.path))).filter(({ path }) => path === from.path);
  return remoteIds.length === 0
    ? versions
    : versions.filter(({ remoteId = '' }) => remoteIds.includes(remoteId));
}

async function tryRename(provider: VolumeProvider, item: FileItem, toPath: string): Promise<boolean> {
  try {
    await provider.rename(item, toPath);
    return true;
  } catch (error) {
    if (hasVolumeErrorCode(error, 'unsupported')) return false;
    throw error;
  }
}

async function moveByCopy(
  context: OperationContext,
  { volumeId }: VolumeProvider,
  items: FileItem[],
  toPath: string,
): Promise<boolean> {
  const { failureCount } = context.progress;
  const directory = await openDestination(context, { volumeId, path: getParentPath(toPath) });
  const transfers = items.map((item) => createTransfer(item, directory, 'keepBoth', getBaseName(toPath)));
  await copyItems(context, transfers, { deletesSources: true });
  return context.progress.failureCount === failureCount;
}
