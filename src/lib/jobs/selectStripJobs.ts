import { isJobActive } from './jobStates';
import type { TransferJob } from './TransferJob';
import { getRemainingUndoMs } from './undoWindow';

const PLAIN_RESULT_DURATION_MS = 5000;
/** A failure, or a result with skipped or renamed items, stays longer. */
const NOTABLE_RESULT_DURATION_MS = 20_000;

/**
 * The rows of the jobs strip: the latest result until its deadline, then the active jobs, running ones first.
 * When there is only one row, an active job soon replaces the result.
 */
export function selectStripJobs(jobs: TransferJob[], now: number, maxRowCount: number): TransferJob[] {
  const activeJobs = jobs
    .filter(isJobActive)
    .sort((first, second) => Number(second.state === 'running') - Number(first.state === 'running'));
  const resultJob = findLatestResult(jobs);
  if (!resultJob || now >= getResultDeadline(jobs)) return activeJobs.slice(0, maxRowCount);

  const hidesActiveJob = maxRowCount === 1 && activeJobs.length > 0;
  const hasBeenSeen = now - (resultJob.finishedAt ?? 0) >= PLAIN_RESULT_DURATION_MS;
  return (hidesActiveJob && hasBeenSeen ? activeJobs : [resultJob, ...activeJobs]).slice(0, maxRowCount);
}

/** When the latest result leaves the strip, in epoch milliseconds. */
export function getResultDeadline(jobs: TransferJob[]): number {
  const job = findLatestResult(jobs);
  if (!job?.finishedAt || job.state === 'undone') return 0;
  const isNotable = job.state === 'failed' || job.outcomes.length > 0;
  const durationMs = isNotable ? NOTABLE_RESULT_DURATION_MS : PLAIN_RESULT_DURATION_MS;
  return job.finishedAt + Math.max(durationMs, getRemainingUndoMs(job, job.finishedAt));
}

function findLatestResult(jobs: TransferJob[]): TransferJob | undefined {
  const finishedJobs = jobs.filter((job) => !isJobActive(job));
  const latestFinishedAt = Math.max(...finishedJobs.map((job) => job.finishedAt ?? 0));
  return finishedJobs.findLast((job) => job.finishedAt === latestFinishedAt);
}
