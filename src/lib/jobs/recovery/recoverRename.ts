import { VolumeError } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import type { Journal } from '../journal/Journal';
import type { RenameRecord } from '../journal/journalRecords';

export function isRenameResolved(record: RenameRecord): boolean {
  return !record.isStepUncertain && !needsRollback(record);
}

/** Determines whether an interrupted step ran, and reverts an unfinished cycle to the original names. */
export async function recoverRename(
  provider: VolumeProvider,
  journal: Journal,
  record: RenameRecord,
): Promise<void> {
  const uncertainStep = record.isStepUncertain && record.steps[record.doneCount];
  if (uncertainStep) {
    const hasRun =
      !(await provider.stat(uncertainStep.from)) && (await provider.stat({ path: uncertainStep.toPath }));
    await journal.saveRecord(record, {
      isStepUncertain: false,
      doneCount: record.doneCount + (hasRun ? 1 : 0),
    });
  }
  if (!needsRollback(record)) return;

  for (const { from, toPath } of record.steps.slice(0, record.doneCount).reverse()) {
    const item = await provider.stat({ path: toPath });
    if (!item) throw new VolumeError('notFound', `No item to rename back at path=${toPath}`);
    await journal.saveRecord(record, { isStepUncertain: true, doneCount: record.doneCount - 1 });
    await provider.rename(item, from.path);
  }
  await journal.saveRecord(record, { isStepUncertain: false });
}

/** A cycle in a bucket is never reverted: renaming back would give its objects new ids, or take very long. */
function needsRollback({ isCycle, doneCount, steps, copiedStepIndex }: RenameRecord): boolean {
  const isUnfinishedCycle = isCycle && doneCount > 0 && doneCount < steps.length;
  return (
    isUnfinishedCycle && copiedStepIndex === null && steps.every(({ from }) => from.remoteId === undefined)
  );
}
