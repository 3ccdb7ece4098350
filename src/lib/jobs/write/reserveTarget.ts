import type { FileItem, ItemReference } from '@/lib/files/FileItem';
import { createUniqueName, isHiddenName, sanitizeName } from '@/lib/files/names';
import { getBaseName, joinPath } from '@/lib/files/paths';
import { isSameRevision } from '@/lib/files/Revision';
import { isTrashDirectoryPath } from '@/lib/trash/trashLayout';

import { JobError } from '../JobError';
import type { ConflictPolicy } from '../JobRequest';
import type { DestinationRecord } from '../journal/journalRecords';
import { isModifiedSinceRequest, isRequestStale } from '../journal/requestAge';
import type { OperationContext } from '../OperationContext';
import { getReference } from '../runItem';
import type { DestinationDirectory } from './DestinationDirectory';

/** An item that is to appear in `directory`, under `name` if possible. */
export interface TargetRequest {
  /** Identifies the item in the journal. It is unique within the job and the same in each of its runs. */
  key: string;
  /** Names the item in outcomes. */
  source: ItemReference;
  directory: DestinationDirectory;
  name: string;
  isDir?: boolean;
  /** `merge` reuses an existing directory, and otherwise keeps both. */
  conflictPolicy: ConflictPolicy | 'merge';
}

export interface Target {
  path: string;
  /** The file to replace or the directory to merge into. */
  existingItem: FileItem | null;
  renameReason: DestinationRecord['renameReason'];
}

/**
 * Applies the name rules and the conflict policy, and reserves the resulting path. It sends no request, so
 * items get their names in the order of the calls. Returns null for a skipped item, which it reports.
 */
export function reserveTarget(context: OperationContext, request: TargetRequest): Target | null {
  const target = chooseTarget(context, request);
  if (target) context.reservations.reservePath(request.directory.provider, target.path, request.key);
  else context.progress.addOutcome({ ...getReference(request.source), kind: 'skipped', reason: 'nameTaken' });
  return target;
}

/** Chooses again after `occupant`, which the listing did not show, was found at `path`. */
export function reserveAfterCollision(
  context: OperationContext,
  request: TargetRequest,
  path: string,
  occupant: FileItem,
): Target | null {
  const name = getBaseName(path);
  // Some servers omit dot files. Any other file is new, or is this job's own under a name in another case.
  const appliesPolicy = occupant.isDir || (isHiddenName(name) && !request.directory.findChild(name));
  request.directory.addChild(name, occupant);
  return reserveTarget(context, appliesPolicy ? request : { ...request, conflictPolicy: 'keepBoth' });
}

/** Resolves to `target` itself unless the file that it replaces was changed or deleted during a pause. */
export async function refreshTarget(
  context: OperationContext,
  request: TargetRequest,
  target: Target,
): Promise<Target | null> {
  if (!target.existingItem || !request.directory.isListingStale) return target;
  const occupant = await request.directory.provider.stat({ path: target.path });
  if (!occupant) return { ...target, existingItem: null };
  if (isSameRevision(occupant, target.existingItem)) return target;
  return reserveAfterCollision(context, request, target.path, occupant);
}

function chooseTarget({ journal, reservations }: OperationContext, request: TargetRequest): Target | null {
  const { key, directory, isDir = false, conflictPolicy } = request;
  const { provider } = directory;
  const legalName = sanitizeName(request.name, isDir, provider.traits);
  const illegalNameReason = legalName === request.name ? null : 'illegalName';

  function isReserved(name: string): boolean {
    const path = joinPath(directory.path, name);
    const canShareWithOtherJob = isDir && conflictPolicy !== 'keepBoth' && name === legalName;
    if (isTrashDirectoryPath(path, provider.traits)) return true;
    if (reservations.isReservedForOtherItem(provider, path, key)) return true;
    return !canShareWithOtherJob && reservations.isReservedByOtherJob(provider, path);
  }

  function chooseUnusedName(): Target {
    const isTaken = (name: string) => directory.findChild(name) !== undefined || isReserved(name);
    const name = createUniqueName(legalName, isDir, isTaken);
    const renameReason = illegalNameReason ?? (name === legalName ? null : 'nameTaken');
    return { path: joinPath(directory.path, name), existingItem: null, renameReason };
  }

  const existingItem = directory.findChild(legalName);
  if (!existingItem || conflictPolicy === 'keepBoth') return chooseUnusedName();

  const path = joinPath(directory.path, existingItem.name);
  if (isTrashDirectoryPath(path, provider.traits)) return chooseUnusedName();
  const existingTarget: Target = { path, existingItem, renameReason: illegalNameReason };
  if (conflictPolicy === 'merge') return existingItem.isDir ? existingTarget : chooseUnusedName();
  if (illegalNameReason || reservations.isReservedForOtherItem(provider, path, key)) {
    return chooseUnusedName();
  }
  if (isDir && existingItem.isDir) return existingTarget;
  if (conflictPolicy === 'skip') return null;
  if (isDir || existingItem.isDir) {
    throw new JobError('typeConflict', `A file and a directory cannot replace each other at path=${path}`);
  }
  // The user agreed to replace what existed then, not what has been written since.
  const isNewerThanRequest =
    isRequestStale(journal.header) && isModifiedSinceRequest(existingItem, journal.header);
  return isNewerThanRequest || isReserved(legalName) ? chooseUnusedName() : existingTarget;
}
