import { groupByDepth } from '@/lib/files/groupItems';
import { getBaseName, getParentPath, ROOT_PATH } from '@/lib/files/paths';
import type { TrashEntry } from '@/lib/trash/TrashEntry';

import { getDestination } from '../describeRequest';
import { JobError } from '../JobError';
import type { RestoreRequest } from '../JobRequest';
import type { OperationContext } from '../OperationContext';
import { runItem } from '../runItem';
import { moveItems } from '../transfer/moveItems';
import { createTransfer, type Transfer } from '../transfer/Transfer';
import type { DestinationDirectory } from '../write/DestinationDirectory';
import { openDestination, openDirectoryPath } from '../write/openDirectories';

/** The entries leave the trash's index when the journal is recovered. */
export async function runRestore(context: OperationContext, request: RestoreRequest): Promise<void> {
  const { volumeId } = getDestination(request);
  // Shallowest first, so that a directory is restored before an item that was deleted from it.
  for (const entries of groupByDepth(request.entries, ({ originalPath }) => originalPath)) {
    const root = await openDestination(context, { volumeId, path: ROOT_PATH });
    const transfers: Transfer[] = [];
    for (const entry of entries) {
      const source = { path: entry.originalPath };
      const transfer = await runItem(context, source, () => prepareTransfer(context, root, entry));
      if (transfer) transfers.push(transfer);
    }
    await moveItems(context, transfers);
  }
}

/** Null when an earlier run has restored the item, or another app has removed it. */
async function prepareTransfer(
  context: OperationContext,
  root: DestinationDirectory,
  entry: TrashEntry,
): Promise<Transfer | null> {
  const item = await root.provider.stat({ path: entry.trashPath });
  const isUnexpectedlyMissing = !item && !context.journal.findRecord('trash', entry.id);
  if (isUnexpectedlyMissing && !(await context.trash.hasEntry(entry.id))) {
    throw new JobError('notInTrash', `entryId=${entry.id} was restored or deleted before this job ran`);
  }
  // The journal is ordered, and the move awaits a later line of it.
  void context.journal.saveRecord({ type: 'trash', key: entry.id, entry, state: 'moving' });
  if (!item) return null;
  const directory = await openDirectoryPath(context, root, getParentPath(entry.originalPath));
  return createTransfer(item, directory, 'keepBoth', getBaseName(entry.originalPath));
}
