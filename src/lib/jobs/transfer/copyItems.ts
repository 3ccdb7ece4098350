import { type FileItem, getItemKey } from '@/lib/files/FileItem';

import type { OperationContext } from '../OperationContext';
import { ignoreItemError, runItem } from '../runItem';
import type { DestinationDirectory } from '../write/DestinationDirectory';
import { openSubdirectory } from '../write/openDirectories';
import { AliasGuard } from './AliasGuard';
import { assertTransfersFit } from './assertTransfersFit';
import { deleteSourceDirectories } from './deleteSource';
import { FileCopier } from './FileCopier';
import { orderTransfers } from './orderTransfers';
import { scanSources } from './scanSources';
import { type CopyOptions, createTransfer, type Transfer } from './Transfer';

/** Scans the sources, which are all on one volume, then copies them file by file. */
export async function copyItems(
  context: OperationContext,
  transfers: Transfer[],
  options: CopyOptions,
): Promise<void> {
  const [firstTransfer] = transfers;
  if (!firstTransfer) return;
  const sourceProvider = context.getProvider(firstTransfer.source.volumeId);
  const aliasGuard = options.deletesSources ? new AliasGuard(context, sourceProvider) : null;
  const copier = new FileCopier(context, options, aliasGuard);
  const sources = transfers.map(({ source }) => source);
  const tree = await scanSources(context, sources, (item) => !isExcluded(context, item, options));
  await assertTransfersFit(context, transfers, tree, options);
  const copiedDirectories: { source: FileItem; directory: DestinationDirectory }[] = [];

  async function copyDirectory(transfer: Transfer): Promise<void> {
    const { source, conflictPolicy } = transfer;
    const children = tree.get(source.path);
    const directory = children && (await openSubdirectory(context, transfer));
    if (!directory) return;
    if (children.length === 0 && (await aliasGuard?.skipOwnDirectory(transfer, directory))) return;
    copiedDirectories.push({ source, directory });
    await copyLevel(children.map((child) => createTransfer(child, directory, conflictPolicy)));
  }

  async function copyLevel(levelTransfers: Transfer[]): Promise<void> {
    for (const versions of await orderTransfers(context, levelTransfers)) {
      const [transfer] = versions;
      await runItem(context, transfer.source, () =>
        transfer.isDir ? copyDirectory(transfer) : copier.startCopying(versions),
      );
    }
  }

  await copyLevel(transfers);
  await context.tasks.drain();
  // Last, because each write into a directory changes its date.
  for (const { source, directory } of copiedDirectories) await copyDirectoryDate(context, source, directory);
  if (options.deletesSources) {
    const sourcePaths = copiedDirectories.map(({ source }) => source.path);
    await deleteSourceDirectories(context, sourceProvider, sourcePaths);
  }
}

function isExcluded({ journal }: OperationContext, item: FileItem, options: CopyOptions): boolean {
  if (!options.excludesOlderVersions || item.isDir) return false;
  // Once an earlier run has moved the latest version, an older one looks like the latest.
  const movedVersion = options.deletesSources && journal.findLastCommittedWrite(item.path);
  return movedVersion ? movedVersion.key !== getItemKey(item) : item.versionTag === 'older';
}

async function copyDirectoryDate(
  { journal }: OperationContext,
  source: FileItem,
  { provider, path }: DestinationDirectory,
): Promise<void> {
  if (source.modifiedAt === null || !journal.findRecord('directory', getItemKey(source))?.isNew) return;
  await provider.setModifiedAt?.(path, source.modifiedAt).catch(ignoreItemError);
}
