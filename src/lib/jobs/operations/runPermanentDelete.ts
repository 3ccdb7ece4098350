import { type FileItem, getItemKey } from '@/lib/files/FileItem';
import { isSameRevision } from '@/lib/files/Revision';
import { deleteTree } from '@/lib/volumes/deleteTree';
import { walkTree } from '@/lib/volumes/walkTree';

import { JobError } from '../JobError';
import type { DeleteRequest } from '../JobRequest';
import { isModifiedSinceRequest, isRequestStale } from '../journal/requestAge';
import type { OperationContext } from '../OperationContext';
import { runItem } from '../runItem';

export async function runPermanentDelete(
  context: OperationContext,
  { sources }: DeleteRequest,
): Promise<void> {
  context.progress.addTotals(sources.length, 0);
  for (const source of sources) {
    await context.tasks.startTask(() =>
      runItem(context, source, async () => {
        await deleteItem(context, source);
        context.progress.addDone(1, 0);
      }),
    );
  }
}

async function deleteItem(context: OperationContext, source: FileItem): Promise<void> {
  const { control, journal } = context;
  const key = getItemKey(source);
  if (journal.findRecord('deletion', key)) return;

  const provider = context.getProvider(source.volumeId);
  context.progress.setCurrentFile(source.name);
  await control.restartAfterPause(async (pauseSignal) => {
    if (isRequestStale(journal.header) && (await hasChangedSinceRequest(context, source))) {
      throw new JobError('changedSinceRequest', `path=${source.path} changed after its delete was confirmed`);
    }
    if (source.isDir && !(await provider.stat(source))?.isDir) return;
    await deleteTree(provider, source, { signal: pauseSignal });
  });
  await journal.saveRecord({ type: 'deletion', key });
  context.mediaScans.addPath(provider, source.path);
}

/** Directory dates count too, because they are the only evidence of an old file that was moved in. */
async function hasChangedSinceRequest(
  { getProvider, journal }: OperationContext,
  source: FileItem,
): Promise<boolean> {
  const provider = getProvider(source.volumeId);
  const isModified = (item: FileItem) => isModifiedSinceRequest(item, journal.header);
  const currentItem = await provider.stat(source);
  if (!currentItem) return false;
  if (!currentItem.isDir) return !isSameRevision(currentItem, source);
  if (isModified(currentItem)) return true;

  for await (const step of walkTree(provider, source.path)) {
    if (step.kind === 'unreadable') throw step.error;
    if (step.items.some(isModified)) return true;
  }
  return false;
}
