import { isAppInternalItem } from '@/lib/files/visibility';

import type { OperationContext } from '../OperationContext';
import { runItem } from '../runItem';
import { openSubdirectory } from '../write/openDirectories';
import { reserveTarget } from '../write/reserveTarget';
import { copyItems } from './copyItems';
import { deleteSourceDirectories } from './deleteSource';
import { createTransfer, type Transfer } from './Transfer';
import { tryMoveByRename } from './tryMoveByRename';

/** Moves each item by one rename where the volume can, and passes the others to `moveByCopy`. */
export async function moveItems(
  context: OperationContext,
  transfers: Transfer[],
  moveByCopy = (remainingTransfers: Transfer[]): Promise<void> =>
    copyItems(context, remainingTransfers, { deletesSources: true }),
): Promise<void> {
  const transfersToCopy = new Set<Transfer>();
  const mergedDirectoryPaths: string[] = [];

  async function startMoving(transfer: Transfer): Promise<void> {
    if (!mayRename(context, transfer)) {
      transfersToCopy.add(transfer);
      return;
    }
    const target = reserveTarget(context, transfer);
    if (!target || target.existingItem?.isDir) context.progress.addTotals(-1, 0);
    if (!target) return;
    if (target.existingItem?.isDir) return mergeDirectory(transfer);

    // Added first and removed later, so that the set keeps the order of `transfers`.
    transfersToCopy.add(transfer);
    await context.tasks.startTask(async () => {
      const result = await runItem(context, transfer.source, () =>
        tryMoveByRename(context, transfer, target),
      );
      if (result !== 'unsupported') transfersToCopy.delete(transfer);
    });
  }

  async function mergeDirectory(transfer: Transfer): Promise<void> {
    const children = await transfer.directory.provider.list(transfer.source.path);
    const directory = await openSubdirectory(context, transfer);
    if (!directory) return;
    mergedDirectoryPaths.push(transfer.source.path);
    const userItems = children.filter((child) => !isAppInternalItem(child));
    await moveLevel(userItems.map((child) => createTransfer(child, directory, transfer.conflictPolicy)));
  }

  async function moveLevel(levelTransfers: Transfer[]): Promise<void> {
    context.progress.addTotals(levelTransfers.length, 0);
    for (const transfer of levelTransfers) {
      await context.control.waitUntilRunnable();
      await runItem(context, transfer.source, () => startMoving(transfer));
    }
  }

  await moveLevel(transfers);
  await context.tasks.drain();
  // The scan counts these again, file by file.
  context.progress.addTotals(-transfersToCopy.size, 0);
  await moveByCopy([...transfersToCopy]);
  if (transfers[0]) {
    await deleteSourceDirectories(context, transfers[0].directory.provider, mergedDirectoryPaths);
  }
}

function mayRename({ journal }: OperationContext, { key, source, directory }: Transfer): boolean {
  const { provider } = directory;
  // A bucket renames by copying. Through the write path, that copy is journaled and versions keep their order.
  if (source.volumeId !== provider.volumeId || (provider.traits.hasAtomicWrite && provider.copy)) {
    return false;
  }
  const hasCopyStarted =
    journal.findRecord('directory', key)?.isNew || journal.findRecord('write', key)?.state === 'committed';
  return !hasCopyStarted;
}
