import { type FileItem, getItemKey } from '@/lib/files/FileItem';
import { getBaseName } from '@/lib/files/paths';
import { isSameRevision } from '@/lib/files/Revision';
import { TRASH_DIRECTORY_PATH } from '@/lib/files/visibility';
import type { TrashEntry } from '@/lib/trash/TrashEntry';
import { createTrashEntry, getContainerPath, isTrashDirectoryPath } from '@/lib/trash/trashLayout';
import { hasVolumeErrorCode } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import { getDestination } from '../describeRequest';
import { JobError } from '../JobError';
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

/** The entries reach the trash's index when the journal is recovered. */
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
    await moveItems(context, transfers, async (transfersToCopy) => {
      for (const transfer of transfersToCopy) await moveAllOrNothing(context, transfer);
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
  if (isTrashDirectoryPath(source.path, provider.traits)) {
    throw new JobError('destinationInsideSource', `path=${source.path} is the trash directory`);
  }
  const earlierEntry = await findPartlyMovedEntry(context, provider, source);
  const entry = earlierEntry ?? createTrashEntry(source, provider.traits);
  await context.journal.saveRecord({ type: 'trash', key: getItemKey(source), entry, state: 'moving' });
  if (!earlierEntry) await context.trash.prepareEntry(provider, entry);

  const containerPath = getContainerPath(entry.id);
  const container = earlierEntry
    ? await DestinationDirectory.openExisting(context, provider, containerPath)
    : new DestinationDirectory(context, provider, containerPath);
  return createTransfer(source, container, 'skip', getBaseName(entry.trashPath));
}

/** The entry into which an earlier run has copied `source`. An entry holds one item, so a changed file has none. */
async function findPartlyMovedEntry(
  { journal }: OperationContext,
  provider: VolumeProvider,
  source: FileItem,
): Promise<TrashEntry | null> {
  const key = getItemKey(source);
  const entry = journal.findRecord('trash', key)?.entry;
  const copy = entry && (await provider.stat({ path: entry.trashPath }));
  if (!copy) return null;
  if (source.isDir) return entry;

  const { sourceRevision, committedRevision } = journal.findRecord('write', key) ?? {};
  if (!sourceRevision || !committedRevision) return null;
  return isSameRevision(source, sourceRevision) && isSameRevision(copy, committedRevision) ? entry : null;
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
