import { rejectOnAbort } from '@/lib/async/rejectOnAbort';
import { waitWithTimeout } from '@/lib/async/waitWithTimeout';
import { type ErrorCode, getErrorCode } from '@/lib/errors/describeError';

import type { JobDependencies } from '../JobDependencies';
import { CLEANUP_TIMEOUT_MS, type CleanupQueue } from '../recovery/CleanupQueue';
import { executeOperation, type JobParts, type Operation } from './executeOperation';

export interface RunResult {
  state: 'done' | 'failed' | 'cancelled';
  error: ErrorCode | null;
}

export interface RunServices extends JobDependencies {
  cleanupQueue: CleanupQueue;
}

/** Runs `operation` once `journalReady` resolves, then cleans up after it. Never rejects. */
export async function runAndCleanUp(
  operation: Operation,
  jobParts: JobParts,
  services: RunServices,
  journalReady: Promise<void>,
): Promise<RunResult> {
  const { control, journal, progress, reservations } = jobParts;
  const { cleanupQueue } = services;

  async function executeWhenReady(): Promise<void> {
    await journalReady;
    await control.waitUntilRunnable().finally(() => cleanupQueue.removeJournal(journal));
    await executeOperation(operation, jobParts, services);
  }

  function getCompletionResult(): RunResult {
    const failure = progress.outcomes.find((outcome) => outcome.kind === 'failed');
    return failure ? { state: 'failed', error: failure.error } : { state: 'done', error: null };
  }

  function getFailureResult(cause: unknown): RunResult {
    if (control.signal.aborted) return { state: 'cancelled', error: null };
    const error = getErrorCode(cause);
    if (error === 'unknown') console.warn(`Unexpected failure of jobId=${journal.header.jobId}`, cause);
    return { state: 'failed', error };
  }

  const execution = executeWhenReady();
  const result = await rejectOnAbort(execution, control.signal).then(getCompletionResult, getFailureResult);
  await journal.saveHeader({ hasEnded: true });

  // A cancelled operation may still be waiting for a request, and the cleanup must come after it.
  const cleanup = Promise.allSettled([execution]).then(() => cleanupQueue.cleanUp(journal));
  if (control.pauseReason !== 'unreachable') await waitWithTimeout(cleanup, CLEANUP_TIMEOUT_MS);
  reservations.unlockDirectories();
  return result;
}
