import type { FileItem } from '@/lib/files/FileItem';
import { sumSizes } from '@/lib/files/sumSizes';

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
    if (journal.findRecord('directory', key) || journal.findRecord('write', key)?.state === 'committed') {
      return false;
    }
    return conflictPolicy === 'keepBoth' || !directory.findChild(name);
  }

  const newSources = transfers.filter(isEntirelyNew).map(({ source }) => source);
  await assertFreeSpace(provider, sumTreeSizes(newSources, tree));
}

/** Goes level by level, because Hermes has a small stack. */
function sumTreeSizes(sources: FileItem[], tree: SourceTree): number {
  let byteCount = 0;
  let items = sources;
  while (items.length > 0) {
    byteCount += sumSizes(items);
    items = items.filter(({ isDir }) => isDir).flatMap(({ path }) => tree.get(path) ?? []);
  }
  return byteCount;
}
