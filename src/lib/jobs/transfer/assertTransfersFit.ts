import type { FileItem } from '@/lib/files/FileItem';

import type { OperationContext } from '../OperationContext';
import { assertFreeSpace } from '../write/assertFreeSpace';
import type { SourceTree } from './scanSources';
import type { CopyOptions, Transfer } from './Transfer';

/**
 * Rejects with `diskFull` before anything is written when the transfers certainly do not fit. It counts
 * nothing that may be skipped, replace a file, or be there from an earlier run.
 */
export async function assertTransfersFit(
  { journal }: OperationContext,
  transfers: Transfer[],
  tree: SourceTree,
  { deletesSources }: CopyOptions,
): Promise<void> {
  const [firstTransfer] = transfers;
  const provider = firstTransfer?.directory.provider;
  // A move within one volume frees each file as it goes.
  if (!provider?.getUsage || (deletesSources && firstTransfer?.source.volumeId === provider.volumeId)) return;

  function isEntirelyNew({ key, directory, name, conflictPolicy }: Transfer): boolean {
    if (journal.findRecord('directory', key) || journal.findRecord('write', key)?.state === 'committed')
      return false;
    return conflictPolicy === 'keepBoth' || !directory.findChild(name);
  }

  function sumTreeSizes(items: FileItem[] = []): number {
    return items.reduce((sum, item) => sum + (item.isDir ? sumTreeSizes(tree.get(item.path)) : item.size), 0);
  }

  await assertFreeSpace(provider, sumTreeSizes(transfers.filter(isEntirelyNew).map(({ source }) => source)));
}
