import dayjs from 'dayjs';

import type { JobRequest } from './JobRequest';
import type { TransferJob } from './TransferJob';

export const UNDO_WINDOW_SECONDS = 30;

/** Milliseconds for which `job` can still be undone at the time `now`; 0 when it cannot. */
export function getRemainingUndoMs(job: TransferJob, now: number): number {
  if (job.state !== 'done' || job.isUndoing || job.finishedAt === null || !isReversible(job.request)) {
    return 0;
  }
  return Math.max(0, dayjs(job.finishedAt).add(UNDO_WINDOW_SECONDS, 'second').diff(now));
}

function isReversible(request: JobRequest): boolean {
  if (request.op === 'delete') return !request.isPermanent;
  return request.op === 'copy' || request.op === 'rename';
}
