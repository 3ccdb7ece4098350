import { type FileItem, getItemKey } from '@/lib/files/FileItem';
import { groupBy } from '@/lib/files/groupItems';

import type { OperationContext } from '../OperationContext';
import { ignoreItemError, runItem } from '../runItem';
import type { DestinationDirectory } from '../write/DestinationDirectory';
import { openSubdirectory } from '../write/openDirectories';
import { removeEmptyDirectories } from '../write/removeEmptyDirectories';
import { assertTransfersFit } from './assertTransfersFit';
import { FileCopier } from './FileCopier';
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
  const copier = new FileCopier(context, sourceProvider, options);
  const sources = transfers.map(({ source }) => source);
  const tree = await scanSources(context, sources, (item) => !isExcluded(context, item, options));
  await assertTransfersFit(context, transfers, tree, options);
  const copiedDirectories: { source: FileItem; directory: DestinationDirectory }[] = [];

  async function copyDirectory(transfer: Transfer): Promise<void> {
    const { source, conflictPolicy } = transfer;
    const children = tree.get(source.path);
    const directory = children && (await runItem(context, source, () => openSubdirectory(context, transfer)));
    if (!directory) return;
    copiedDirectories.push({ source, directory });
    await copyLevel(children.map((child) => createTransfer(child, directory, conflictPolicy)));
  }

  async function copyLevel(levelTransfers: Transfer[]): Promise<void> {
    const fileTransfers = levelTransfers.filter(({ isDir }) => !isDir);
    for (const versions of groupBy(fileTransfers, ({ source }) => source.path).values()) {
      await copier.startCopying(versions);
    }
    for (const transfer of levelTransfers) {
      if (transfer.isDir) await copyDirectory(transfer);
    }
  }

  await copyLevel(transfers);
  await context.tasks.drain();
  // Last, because each write into a directory changes its date.
  for (const { source, directory } of copiedDirectories) await keepDirectoryDate(context, source, directory);
  if (options.deletesSources) {
    const sourcePaths = copiedDirectories.map(({ source }) => source.path);
    await removeEmptyDirectories(context, sourceProvider, sourcePaths);
  }
}

function isExcluded({ journal }: OperationContext, item: FileItem, options: CopyOptions): boolean {
  if (!options.excludesOlderVersions || item.isDir) return false;
  // Once an earlier run has moved the latest version, an older one looks like the latest.
  const movedVersion = options.deletesSources && journal.findLastCommittedWrite(item.path);
  return movedVersion ? movedVersion.key !== getItemKey(item) : item.versionTag === 'older';
}

async function keepDirectoryDate(
  { journal }: OperationContext,
  source: FileItem,
  { provider, path }: DestinationDirectory,
): Promise<void> {
  if (source.modifiedAt === null || !journal.findRecord('directory', getItemKey(source))?.isNew) return;
  await provider.setModifiedAt?.(path, source.modifiedAt).catch(ignoreItemError);
}
