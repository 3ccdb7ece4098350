import { type FileItem, getItemKey } from '@/lib/files/FileItem';
import { getBaseName } from '@/lib/files/paths';
import { TRASH_DIRECTORY_PATH } from '@/lib/files/visibility';
import { createTrashEntry, getContainerPath } from '@/lib/trash/trashLayout';
import { hasVolumeErrorCode } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import { getDestination } from '../describeRequest';
import type { DeleteRequest } from '../JobRequest';
import type { OperationContext } from '../OperationContext';
import { runItem } from '../runItem';
import { copyItems } from '../transfer/copyItems';
import { findRemainingSources } from '../transfer/findRemainingSources';
import { moveItems } from '../transfer/moveItems';
import { createTransfer, type Transfer } from '../transfer/Transfer';
import { DestinationDirectory } from '../write/DestinationDirectory';

/** Bounds the empty containers that a cancel has to remove. */
const BATCH_ITEM_COUNT = 50;

/** The entries reach the trash's index when the journal is settled. */
export async function runMoveToTrash(context: OperationContext, request: DeleteRequest): Promise<void> {
  const provider = context.getProvider(getDestination(request).volumeId);
  const sources = await findRemainingSources(context, request.sources);
  await ensureTrashDirectory(provider);
  context.progress.addTotals(sources.length, 0);

  for (let startIndex = 0; startIndex < sources.length; startIndex += BATCH_ITEM_COUNT) {
    const transfers: Transfer[] = [];
    for (const source of sources.slice(startIndex, startIndex + BATCH_ITEM_COUNT)) {
      await context.tasks.startTask(() =>
        runItem(context, source, async () =>
          transfers.push(await prepareTransfer(context, provider, source)),
        ),
      );
    }
    await context.tasks.drain();
    // `moveItems` counts these again.
    context.progress.addTotals(-transfers.length, 0);
    await moveItems(context, transfers, async (rest) => {
      for (const transfer of rest) await moveAllOrNothing(context, transfer);
    });
  }
}

async function ensureTrashDirectory(provider: VolumeProvider): Promise<void> {
  if (await provider.stat({ path: TRASH_DIRECTORY_PATH })) return;
  await provider.createDirectory(TRASH_DIRECTORY_PATH).catch((error: unknown) => {
    if (!hasVolumeErrorCode(error, 'alreadyExists')) throw error;
  });
}

async function prepareTransfer(
  context: OperationContext,
  provider: VolumeProvider,
  source: FileItem,
): Promise<Transfer> {
  const key = getItemKey(source);
  const earlierEntry = context.journal.findRecord('trash', key)?.entry;
  const entry = earlierEntry ?? createTrashEntry(source, provider.traits);
  const isPartlyMoved = earlierEntry && (await provider.stat({ path: entry.trashPath }));
  // The retention period starts when the item enters the trash, also in a job that is resumed weeks later.
  if (!isPartlyMoved) entry.deletedAt = Date.now();
  await context.journal.saveRecord({ type: 'trash', key, entry, state: 'moving' });
  if (!isPartlyMoved) await context.trash.prepareEntry(provider, entry);

  const containerPath = getContainerPath(entry.id);
  const container = isPartlyMoved
    ? await DestinationDirectory.openExisting(context, provider, containerPath)
    : new DestinationDirectory(context, provider, containerPath);
  return createTransfer(source, container, 'skip', getBaseName(entry.trashPath));
}

/** Copies the whole item before it deletes any of it, so that a card that fills up loses nothing. */
async function moveAllOrNothing(context: OperationContext, transfer: Transfer): Promise<void> {
  const { journal, progress } = context;
  const record = journal.findRecord('trash', transfer.key);
  if (record && transfer.isDir && !transfer.directory.findChild(transfer.name)) {
    const { failureCount } = progress;
    const counters = { ...progress.counters };
    await journal.saveRecord(record, { state: 'copying' });
    await copyItems(context, [transfer], { deletesSources: false });
    if (progress.failureCount > failureCount) return;

    await journal.saveRecord(record, { state: 'moving' });
    journal.file.assertDurable();
    // The second pass counts the same files. It finds each one committed, and only deletes its source.
    progress.counters = counters;
  }
  await copyItems(context, [transfer], { deletesSources: true });
}
