import type { JobQueue } from './JobQueue';
import type { TransferJob } from './TransferJob';

/** True while the job, or its undo, is queued, running or paused. */
export function isJobActive(job: TransferJob): boolean {
  return job.finishedAt === null || job.isUndoing;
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
