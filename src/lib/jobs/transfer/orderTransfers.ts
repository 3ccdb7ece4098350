import type { NonEmptyArray } from '@/lib/files/groupItems';
import { findNameViolation } from '@/lib/files/names';

import type { OperationContext } from '../OperationContext';
import type { Transfer } from './Transfer';

/** One directory, or the versions of one file. */
type TransferGroup = NonEmptyArray<Transfer>;

/** Files come before directories. Illegal names come last, so that no replacement takes a sibling's own name. */
export async function orderTransfers(
  context: OperationContext,
  transfers: Transfer[],
): Promise<TransferGroup[]> {
  const versionsByPath = new Map<string, TransferGroup>();
  const files: TransferGroup[] = [];
  const directories: TransferGroup[] = [];
  const illegallyNamed: TransferGroup[] = [];
  for (const transfer of transfers) {
    await context.control.waitUntilRunnable();
    const { source, name, directory } = transfer;
    const versions = source.isDir ? undefined : versionsByPath.get(source.path);
    if (versions) {
      versions.push(transfer);
      continue;
    }

    const group: TransferGroup = [transfer];
    if (source.remoteId !== undefined) versionsByPath.set(source.path, group);
    if (findNameViolation(name, directory.provider.traits)) illegallyNamed.push(group);
    else if (source.isDir) directories.push(group);
    else files.push(group);
  }
  return files.concat(directories, illegallyNamed);
}
