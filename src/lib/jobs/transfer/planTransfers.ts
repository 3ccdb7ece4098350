import type { FileItem } from '@/lib/files/FileItem';
import { getComparisonKey } from '@/lib/files/names';
import { getParentPath, getRelativePath, joinPath, listPathsFromRoot } from '@/lib/files/paths';

import type { TransferRequest } from '../JobRequest';
import type { OperationContext } from '../OperationContext';
import { getReference, runItem } from '../runItem';
import { openDestination, openDirectoryPath } from '../write/openDirectories';
import { findRemainingSources } from './findRemainingSources';
import { createTransfer, type Transfer } from './Transfer';

/** Pairs each source that is still to be copied or moved with its destination directory. */
export async function planTransfers(
  context: OperationContext,
  request: TransferRequest,
): Promise<Transfer[]> {
  context.progress.setScanning(true);
  const sources = await findRemainingSources(context, await dropNestedSources(context, request.sources));
  const destination = await openDestination(context, request.destination);
  const transfers: Transfer[] = [];
  for (const source of sources) {
    await context.control.waitUntilRunnable();
    const parentPath = getParentPath(source.path);
    const relativePath = getRelativePath(request.sourceRootPath ?? parentPath, parentPath);
    const directory = await runItem(context, source, () =>
      openDirectoryPath(context, destination, relativePath),
    );
    if (!directory) continue;

    const transfer = createTransfer(source, directory, request.conflictPolicy);
    if (isOwnDestination(transfer) && (request.op === 'move' || request.conflictPolicy === 'skip')) {
      context.progress.addOutcome({
        ...getReference(source),
        kind: 'skipped',
        reason: 'alreadyInDestination',
      });
    } else {
      if (!(await isVersionRestore(transfer))) protectSource(context, transfer);
      transfers.push(transfer);
    }
  }
  context.progress.setScanning(false);
  return transfers;
}

/** A source inside another source directory is transferred with that directory. */
async function dropNestedSources({ control }: OperationContext, sources: FileItem[]): Promise<FileItem[]> {
  const directoryPaths = new Set(sources.filter(({ isDir }) => isDir).map(({ path }) => path));
  if (directoryPaths.size === 0) return sources;

  const outerSources: FileItem[] = [];
  for (const source of sources) {
    await control.waitUntilRunnable();
    const ancestorPaths = listPathsFromRoot(getParentPath(source.path));
    if (!ancestorPaths.some((path) => directoryPaths.has(path))) outerSources.push(source);
  }
  return outerSources;
}

function isOwnDestination({ source, directory }: Transfer): boolean {
  const { volumeId, traits } = directory.provider;
  const targetKey = getComparisonKey(joinPath(directory.path, source.name), traits);
  return source.volumeId === volumeId && targetKey === getComparisonKey(source.path, traits);
}

/** An older version may overwrite its own key where the replaced content stays as a version. */
async function isVersionRestore(transfer: Transfer): Promise<boolean> {
  const { source, conflictPolicy, directory } = transfer;
  if (source.versionTag !== 'older' || conflictPolicy !== 'overwrite') return false;
  return isOwnDestination(transfer) && (await directory.provider.isVersioningEnabled?.()) === true;
}

/** Makes the job keep both where it would otherwise overwrite, or merge into, its own source. */
function protectSource({ reservations }: OperationContext, { source, directory }: Transfer): void {
  if (source.volumeId !== directory.provider.volumeId) return;
  for (const path of listPathsFromRoot(source.path)) {
    reservations.protectPath(directory.provider, path);
  }
}
