import type { ErrorCode } from '@/lib/errors/describeError';
import type { DirectoryLocation } from '@/lib/files/FileItem';
import { getParentLocation } from '@/lib/files/locations';
import { getParentPath } from '@/lib/files/paths';

import type { JobQueue } from './JobQueue';
import type { TransferJob } from './TransferJob';

/** Failures of the item or the volume itself, which a permanent delete would also cause. */
const NON_TRASH_ERROR_CODES: (ErrorCode | null)[] = [
  'notFound',
  'readOnly',
  'grantRevoked',
  'volumeUnavailable',
  'directoryInUse',
];

/** True while the job, or its undo, is queued, running or paused. */
export function isJobActive(job: TransferJob): boolean {
  return job.finishedAt === null || job.isUndoing;
}

export function hasTrashFailed({ state, request, error }: TransferJob): boolean {
  const isMoveToTrash = request.op === 'delete' && !request.isPermanent;
  return state === 'failed' && isMoveToTrash && !NON_TRASH_ERROR_CODES.includes(error);
}

/** The directory of the first source, or null for a job that has no separate destination. */
export function findJobOrigin({ request, sources: [firstSource] }: TransferJob): DirectoryLocation | null {
  return firstSource && 'destination' in request ? getParentLocation(firstSource) : null;
}

/** The first item that the job created directly in its destination. */
export function findFirstOutput({
  createdPaths,
  destPath,
  destVolumeId,
}: TransferJob): DirectoryLocation | null {
  const path = createdPaths.find((createdPath) => getParentPath(createdPath) === destPath);
  return path === undefined ? null : { volumeId: destVolumeId, path };
}

export function getJobDestination(job: TransferJob): DirectoryLocation {
  return { volumeId: job.destVolumeId, path: job.destPath };
}

/** From 0 to 1, or null while the totals are unknown. */
export function getJobProgress(job: TransferJob): number | null {
  if (job.isScanning || job.isUndoing) return null;
  if (job.bytesTotal > 0) return job.bytesDone / job.bytesTotal;
  return job.filesTotal > 0 ? job.filesDone / job.filesTotal : null;
}

/** Calls `listener` each time that a job or an undo ends. Returns the function that unsubscribes. */
export function subscribeToEndedJobs(jobQueue: JobQueue, listener: (job: TransferJob) => void): () => void {
  const getActiveJobIds = () =>
    new Set(
      jobQueue
        .getJobs()
        .filter(isJobActive)
        .map(({ id }) => id),
    );
  let activeJobIds = getActiveJobIds();

  return jobQueue.subscribe(() => {
    const endedJobs = jobQueue.getJobs().filter((job) => activeJobIds.has(job.id) && !isJobActive(job));
    activeJobIds = getActiveJobIds();
    endedJobs.forEach(listener);
  });
}
