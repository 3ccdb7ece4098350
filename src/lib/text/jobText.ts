import { describeErrorCode } from '@/lib/errors/describeError';
import { getBaseName } from '@/lib/files/paths';
import type { JobRequest } from '@/lib/jobs/JobRequest';
import { findJobOrigin, getJobDestination, getJobProgress, isJobActive } from '@/lib/jobs/jobStates';
import type { PauseReason, TransferJob } from '@/lib/jobs/TransferJob';

import { describeItems } from './itemText';
import { formatLocationName, formatLocationPath, type VolumeLabelResolver } from './locationText';
import { summarizeOutcomes } from './outcomeText';
import {
  formatByteProgress,
  formatByteSize,
  formatCount,
  formatDuration,
  formatInteger,
  joinDetails,
} from './quantities';

const VERBS: Record<JobRequest['op'], { infinitive: string; progressive: string; past: string }> = {
  copy: { infinitive: 'Copy', progressive: 'Copying', past: 'Copied' },
  move: { infinitive: 'Move', progressive: 'Moving', past: 'Moved' },
  delete: { infinitive: 'Delete', progressive: 'Deleting', past: 'Deleted' },
  restore: { infinitive: 'Restore', progressive: 'Restoring', past: 'Restored' },
  rename: { infinitive: 'Rename', progressive: 'Renaming', past: 'Renamed' },
  zip: { infinitive: 'Create', progressive: 'Creating', past: 'Created' },
  extract: { infinitive: 'Extract', progressive: 'Extracting', past: 'Extracted' },
};

const PAUSE_TEXT: Record<PauseReason, string> = {
  user: 'Paused',
  offline: 'Paused · waiting for the network',
  unreachable: 'Paused · waiting for the server',
  interrupted: 'Paused · Bifold was closed',
};

/** `Copying 48 items`, `Couldn’t extract scans.7z`. */
export function describeJobTitle(job: TransferJob): string {
  const { infinitive, progressive, past } = VERBS[job.op];
  const subject = job.request.op === 'zip' ? job.request.archiveName : describeItems(job.sources);
  switch (job.state) {
    case 'done':
      return wasEverythingSkipped(job) ? `Nothing to ${infinitive.toLowerCase()}` : `${past} ${subject}`;
    case 'failed':
      return `Couldn’t ${infinitive.toLowerCase()} ${describeFailedItems(job) ?? subject}`;
    case 'cancelled':
      return `Stopped ${progressive.toLowerCase()} ${subject}`;
    case 'undone':
      return job.error ? `Couldn’t undo ${progressive.toLowerCase()} ${subject}` : `${infinitive} undone`;
    default:
      return `${progressive} ${subject}`;
  }
}

/** The title, followed by the destination's name for a copy or a move. */
export function describeJobHeadline(job: TransferJob, getVolumeLabel: VolumeLabelResolver): string {
  const title = describeJobTitle(job);
  const hasDestination =
    (job.op === 'copy' || job.op === 'move') && job.state !== 'undone' && !wasEverythingSkipped(job);
  return hasDestination ? `${title} to ${formatLocationName(getJobDestination(job), getVolumeLabel)}` : title;
}

/** `Camera → Home NAS › Photos`, or the one directory of a job that has no separate destination. */
export function describeJobRoute(job: TransferJob, getVolumeLabel: VolumeLabelResolver): string {
  const destinationText = formatLocationPath(getJobDestination(job), getVolumeLabel);
  const origin = findJobOrigin(job);
  return origin ? `${formatLocationName(origin, getVolumeLabel)} → ${destinationText}` : destinationText;
}

/** Why an unfinished job is not transferring now, or null when it is. */
export function describeIdleReason(job: TransferJob): string | null {
  if (job.isUndoing) return job.pauseReason ? 'Undo continues when connected' : 'Undoing…';
  if (job.pauseReason) return PAUSE_TEXT[job.pauseReason];
  if (job.state === 'queued') return 'Waiting to start';
  return job.isScanning ? 'Getting ready…' : null;
}

/** `1.3 of 2.1 GB`, or `3 of 48` for a job that moves no bytes. Null while the totals are unknown. */
export function describeJobAmount(job: TransferJob): string | null {
  if (getJobProgress(job) === null) return null;
  if (job.bytesTotal > 0) return formatByteProgress(job.bytesDone, job.bytesTotal);
  return `${formatInteger(job.filesDone)} of ${formatInteger(job.filesTotal)}`;
}

export function describeJobSpeed({ bytesPerSecond }: TransferJob): string | null {
  return bytesPerSecond ? `${formatByteSize(bytesPerSecond)}/s` : null;
}

export function describeRemainingTime({ bytesPerSecond, bytesDone, bytesTotal }: TransferJob): string | null {
  return bytesPerSecond ? `${formatDuration((bytesTotal - bytesDone) / bytesPerSecond)} left` : null;
}

/** The line below a job's title: its progress while it is active, and its result afterward. */
export function describeJobStatus(job: TransferJob, { includesSpeed = true } = {}): string {
  if (!isJobActive(job)) return describeJobResult(job);
  return (
    describeIdleReason(job) ??
    joinDetails(describeJobAmount(job), includesSpeed && describeJobSpeed(job), describeRemainingTime(job))
  );
}

/** `14 files · 1 skipped as unsafe`, or the cause of a failure. */
function describeJobResult(job: TransferJob): string {
  if (job.error) return describeErrorCode(job.error).title;

  const outcomeSummary = summarizeOutcomes(job);
  if (job.state === 'undone') return joinDetails(describeItems(job.sources), outcomeSummary);
  if (job.state === 'cancelled') return joinDetails('Cancelled', describeJobAmount(job));
  if (job.request.op === 'delete') return job.request.isPermanent ? 'Deleted forever' : 'Moved to the trash';
  if (job.filesDone === 0) return outcomeSummary || 'No files';

  const fileCountText = formatCount(job.filesDone, job.bytesDone > 0 ? 'file' : 'item');
  return joinDetails(fileCountText, outcomeSummary || (job.bytesDone > 0 && formatByteSize(job.bytesDone)));
}

export function getUndoLabel(job: TransferJob): string {
  return job.op === 'copy' && job.conflictPolicy === 'overwrite'
    ? 'Undo (won’t restore replaced files)'
    : 'Undo';
}

function wasEverythingSkipped({ filesDone, outcomes }: TransferJob): boolean {
  return filesDone === 0 && outcomes.some(({ kind }) => kind === 'skipped');
}

/** Null when the job failed as a whole. */
function describeFailedItems({ op, outcomes }: TransferJob): string | null {
  const failedOutcomes = outcomes.filter(({ kind }) => kind === 'failed');
  if (op === 'zip' || failedOutcomes.length === 0) return null;
  return describeItems(failedOutcomes.map(({ path }) => ({ name: getBaseName(path) })));
}
