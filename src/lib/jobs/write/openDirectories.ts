import type { DirectoryLocation, FileItem } from '@/lib/files/FileItem';
import { isHiddenName } from '@/lib/files/names';
import { getBaseName, joinPath, splitPath } from '@/lib/files/paths';
import { VolumeError } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import type { DirectoryRecord } from '../journal/journalRecords';
import type { OperationContext } from '../OperationContext';
import { getReference, isItemError } from '../runItem';
import { DestinationDirectory } from './DestinationDirectory';
import { reserveAfterCollision, reserveTarget, type Target, type TargetRequest } from './reserveTarget';

export function openDestination(
  context: OperationContext,
  { volumeId, path }: DirectoryLocation,
): Promise<DestinationDirectory> {
  return DestinationDirectory.openExisting(context, context.getProvider(volumeId), path);
}

/** Creates a directory, or opens the one to merge into or that an earlier run chose. Null when skipped. */
export async function openSubdirectory(
  context: OperationContext,
  request: TargetRequest,
): Promise<DestinationDirectory | null> {
  const earlierRecord = context.journal.findRecord('directory', request.key);
  if (earlierRecord && earlierRecord.state !== 'discarded') {
    const { path, state } = earlierRecord;
    if ((await request.directory.provider.stat({ path }))?.isDir) {
      if (state !== 'committed') await context.journal.saveRecord(earlierRecord, { state: 'committed' });
      return DestinationDirectory.openExisting(context, request.directory.provider, path);
    }
  }
  const directoryRequest = { ...request, isDir: true };
  return openTarget(context, directoryRequest, reserveTarget(context, directoryRequest));
}

/** Opens `relativePath` below `baseDirectory`, creating the missing levels. Calls must not overlap. */
export async function openDirectoryPath(
  context: OperationContext,
  baseDirectory: DestinationDirectory,
  relativePath: string,
): Promise<DestinationDirectory> {
  let directory = baseDirectory;
  for (const name of splitPath(relativePath)) {
    const path = joinPath(directory.path, name);
    const nameKey = directory.getNameKey(name);
    const key = `parent:${joinPath(directory.path, nameKey)}`;
    const subdirectory =
      directory.openedSubdirectories.get(nameKey) ??
      (await openSubdirectory(context, { key, source: { path }, directory, name, conflictPolicy: 'merge' }));
    if (!subdirectory) throw new VolumeError('alreadyExists', `Cannot open a directory at path=${path}`);
    directory.openedSubdirectories.set(nameKey, subdirectory);
    directory = subdirectory;
  }
  return directory;
}

async function openTarget(
  context: OperationContext,
  request: TargetRequest,
  target: Target | null,
): Promise<DestinationDirectory | null> {
  if (!target) return null;
  const { path, existingItem, renameReason } = target;
  const { provider } = request.directory;
  // Some servers omit dot files from a listing.
  const mayBeUnlisted = !existingItem && provider.traits.requiresNetwork && isHiddenName(getBaseName(path));
  const unlistedItem = mayBeUnlisted && (await provider.stat({ path }));
  if (unlistedItem) {
    return openTarget(context, request, reserveAfterCollision(context, request, path, unlistedItem));
  }

  const record: DirectoryRecord = {
    type: 'directory',
    key: request.key,
    source: getReference(request.source),
    path,
    isNew: !existingItem,
    renameReason,
    state: existingItem ? 'committed' : 'started',
  };
  await context.journal.saveRecord(record);
  if (existingItem) return DestinationDirectory.openExisting(context, provider, path);

  const emptyDirectory = new DestinationDirectory(context, provider, path);
  const occupant = await createUnlessOccupied(provider, path);
  await context.journal.saveRecord(record, { state: occupant ? 'discarded' : 'committed' });
  if (!occupant) return emptyDirectory;
  return openTarget(context, request, reserveAfterCollision(context, request, path, occupant));
}

/** Resolves to null once the directory is created, or to the item that has its name. */
async function createUnlessOccupied(provider: VolumeProvider, path: string): Promise<FileItem | null> {
  try {
    await provider.createDirectory(path);
    return null;
  } catch (error) {
    const occupant = isItemError(error) ? await provider.stat({ path }) : null;
    if (!occupant) throw error;
    // An empty directory that was not there before is this call's own: its response was lost.
    return occupant.isDir && (await provider.list(path)).length === 0 ? null : occupant;
  }
}
