import type { ErrorCode } from '@/lib/errors/describeError';
import type { FileItem } from '@/lib/files/FileItem';

import type { ConflictPolicy, JobRequest } from './JobRequest';

export type JobState = 'queued' | 'running' | 'paused' | 'done' | 'failed' | 'cancelled' | 'undone';

/** `offline` and `unreachable` resume by themselves. `interrupted` means that the app's process ended. */
export type PauseReason = 'user' | 'offline' | 'unreachable' | 'interrupted';

/** One item that the job did not simply process as asked. `path` is a source path or an archive entry's name. */
export type ItemOutcome = { path: string; remoteId?: string } & (
  | { kind: 'failed'; error: ErrorCode }
  | { kind: 'skipped'; reason: 'nameTaken' | 'alreadyInDestination' | 'unsafe' | 'link' }
  | { kind: 'renamed'; reason: 'nameTaken' | 'illegalName'; newName: string }
  /** Left in place by a move or by undo. */
  | { kind: 'kept'; reason: 'changed' | 'sourceMissing' | 'notEmpty' }
);

/** An immutable snapshot. Times are epoch milliseconds. */
export interface TransferJob {
  id: string;
  op: JobRequest['op'];
  request: JobRequest;
  /** For a restore, the items as they were at their original paths. */
  sources: FileItem[];
  /** For a delete, a restore or a rename, the volume and directory of the first source. */
  destVolumeId: string;
  destPath: string;
  conflictPolicy: ConflictPolicy;
  state: JobState;
  pauseReason: PauseReason | null;
  /** True while the totals are still being counted. */
  isScanning: boolean;
  /** True from `undoJob` until the state becomes `undone`. */
  isUndoing: boolean;
  bytesTotal: number;
  bytesDone: number;
  filesTotal: number;
  /** Counts no skipped, failed or aborted file. */
  filesDone: number;
  currentFileName: string | null;
  /** A recent average, or null before there is one. */
  bytesPerSecond: number | null;
  /** Only what did not exist before, under the names really used. Complete once the job has finished. */
  createdPaths: string[];
  outcomes: ItemOutcome[];
  skippedUnsafe: number;
  createdAt: number;
  finishedAt: number | null;
  /** Why the job, or its first failed item, failed. */
  error: ErrorCode | null;
}
