import { type FileItem, getItemKey } from '@/lib/files/FileItem';
import { deleteTree } from '@/lib/volumes/deleteTree';

import type { DeleteRequest } from '../JobRequest';
import type { OperationContext } from '../OperationContext';
import { runItem } from '../runItem';

export async function runPermanentDelete(
  context: OperationContext,
  { sources }: DeleteRequest,
): Promise<void> {
  context.progress.addTotals(sources.length, 0);
  for (const source of sources) {
    await context.tasks.startTask(async () => {
      await runItem(context, source, () => deleteSource(context, source));
      context.progress.addDone(1, 0);
    });
  }
}

async function deleteSource(context: OperationContext, source: FileItem): Promise<void> {
  const key = getItemKey(source);
  // An item at a path that an earlier run has deleted is a new one, which the user never selected.
  if (context.journal.findRecord('deletion', key)) return;

  const provider = context.getProvider(source.volumeId);
  context.progress.setCurrentFile(source.name);
  if (!source.isDir || (await provider.stat(source))?.isDir) await deleteTree(provider, source);
  await context.journal.saveRecord({ type: 'deletion', key });
  context.mediaScans.addPath(provider, source.path);
}
