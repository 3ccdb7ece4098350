import type { DirectoryLocation } from '@/lib/files/FileItem';
import { getParentPath, getRelativePath, isSameOrDescendantPath, joinPath } from '@/lib/files/paths';
import { subscribeToEndedJobs } from '@/lib/jobs/jobStates';
import type { TransferJob } from '@/lib/jobs/TransferJob';

import type { AppServices } from '../AppServices';

/** Keeps favorites and panes on a directory that Bifold renames, and again when that rename is undone. */
export function followRenamedDirectories({ favorites, jobQueue, panes }: AppServices): void {
  subscribeToEndedJobs(jobQueue, (job) => {
    const pathChanges = listDirectoryPathChanges(job);
    if (pathChanges.length === 0) return;

    function mapLocation({ volumeId, path }: DirectoryLocation): DirectoryLocation {
      const change = pathChanges.find(({ oldPath }) => isSameOrDescendantPath(path, oldPath));
      if (!change || volumeId !== job.destVolumeId) return { volumeId, path };
      return { volumeId, path: joinPath(change.newPath, getRelativePath(change.oldPath, path)) };
    }

    favorites.mapLocations(mapLocation);
    panes.mapLocations(mapLocation);
  });
}

function listDirectoryPathChanges({
  request,
  state,
  outcomes,
}: TransferJob): { oldPath: string; newPath: string }[] {
  const isComplete = (state === 'done' || state === 'undone') && outcomes.length === 0;
  if (request.op !== 'rename' || !isComplete) return [];

  return request.renames
    .filter(({ item }) => item.isDir)
    .map(({ item, newName }) => {
      const renamedPath = joinPath(getParentPath(item.path), newName);
      return state === 'done'
        ? { oldPath: item.path, newPath: renamedPath }
        : { oldPath: renamedPath, newPath: item.path };
    });
}
