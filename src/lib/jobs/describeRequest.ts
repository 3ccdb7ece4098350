import type { DirectoryLocation, FileItem } from '@/lib/files/FileItem';
import { getParentLocation } from '@/lib/files/locations';
import { getBaseName } from '@/lib/files/paths';
import type { TrashEntry } from '@/lib/trash/TrashEntry';

import type { JobRequest } from './JobRequest';

/** For a restore, the items as they were at their original paths. */
export function getSources(request: JobRequest): FileItem[] {
  if (request.op === 'restore') return request.entries.map(getOriginalItem);
  if (request.op === 'rename') return request.renames.map(({ item }) => item);
  return request.op === 'extract' ? [request.archive] : request.sources;
}

/** Its volume is the only one that the job writes to. */
export function getDestination(request: JobRequest): DirectoryLocation {
  if ('destination' in request) return request.destination;
  const [firstSource] = getSources(request);
  if (!firstSource) throw new RangeError(`A request with op=${request.op} needs at least one item`);
  return getParentLocation(firstSource);
}

export function getVolumeIds(request: JobRequest): string[] {
  return [getDestination(request), ...getSources(request).slice(0, 1)].map(({ volumeId }) => volumeId);
}

/** False for a job that only renames and deletes, and therefore never waits for another. */
export function isLongTransfer(request: JobRequest): boolean {
  if (request.op === 'move') return request.sources[0]?.volumeId !== request.destination.volumeId;
  return 'destination' in request;
}

function getOriginalItem({ volumeId, originalPath, isDir, size }: TrashEntry): FileItem {
  return { volumeId, path: originalPath, name: getBaseName(originalPath), isDir, size, modifiedAt: null };
}
