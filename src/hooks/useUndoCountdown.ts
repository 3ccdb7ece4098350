import type { TransferJob } from '@/lib/jobs/TransferJob';
import { getRemainingUndoMs } from '@/lib/jobs/undoWindow';

import { useCurrentTime } from './useCurrentTime';

const TICK_INTERVAL_MS = 250;

/** The whole seconds left in the job's undo window; 0 when it cannot be undone. */
export function useUndoCountdown(job: TransferJob): number {
  const finishedAt = job.finishedAt ?? 0;
  const now = useCurrentTime(TICK_INTERVAL_MS, finishedAt + getRemainingUndoMs(job, finishedAt));
  // Until its first tick, `now` can predate the job's end.
  return Math.ceil(getRemainingUndoMs(job, Math.max(now, finishedAt)) / 1000);
}
