import type { JobRequest, JobSecrets } from './JobRequest';
import type { TransferJob } from './TransferJob';

/** A command that does not apply to the job's current state does nothing. */
export interface JobQueue {
  /** Oldest first. A job's object changes identity only when that job changes. */
  getJobs(): TransferJob[];
  /** State changes are reported at once, progress a few times a second. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /** Reads the journals at startup: repairs interrupted overwrites and lists their jobs as paused. */
  recoverInterruptedJobs(): Promise<void>;
  /** Returns the job's id. Throws `destinationInsideSource` for a directory sent into itself. */
  enqueueJob(request: JobRequest, secrets?: JobSecrets): string;
  /** Resolves when the job is done, failed or cancelled. */
  waitUntilFinished(jobId: string): Promise<TransferJob>;
  pauseJob(jobId: string): void;
  resumeJob(jobId: string): void;
  cancelJob(jobId: string): void;
  /** Runs the failed items again in a job that replaces the failed one, and returns that job's id. */
  retryJob(jobId: string, secrets?: JobSecrets): string;
  /**
   * Reverts a copy, a move to the trash or a rename while its undo window is open. Never rejects: what it kept
   * or could not revert is added to the job's `outcomes`, and a failure sets its `error`.
   */
  undoJob(jobId: string): Promise<void>;
  clearFinished(): void;
}
