import { isLongTransfer } from './describeRequest';
import type { Job } from './Job';

/**
 * The scheduler. One local and one network transfer run at a time, oldest first, since a second one would only
 * share the same disk or link. Every other job runs at once, and a paused job holds nothing.
 */
export function admitJobs(jobs: Job[]): void {
  const activeJobs = jobs.filter((job) => job.isActive);
  for (const job of activeJobs) {
    const { isAdmitted, pauseReason, signal } = job.control;
    if (isAdmitted || pauseReason !== null || signal.aborted) continue;
    const isBlocked = activeJobs.some(
      (otherJob) => otherJob.control.isAdmitted && areCompeting(job, otherJob),
    );
    if (!isBlocked) job.control.admitJob();
  }
}

function areCompeting(first: Job, second: Job): boolean {
  if (!isTransferring(first) || !isTransferring(second)) return false;
  return first.requiresNetwork === second.requiresNetwork && isArchiveJob(first) === isArchiveJob(second);
}

/** An archive job makes no progress while the app is in the background, so no copy may wait behind one. */
function isArchiveJob({ snapshot }: Job): boolean {
  return snapshot.op === 'zip' || snapshot.op === 'extract';
}

function isTransferring({ snapshot }: Job): boolean {
  return !snapshot.isUndoing && isLongTransfer(snapshot.request);
}
