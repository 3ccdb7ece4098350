import type { PillButtonProps } from '@/components/ui/PillButton';
import { hasTrashFailed, isJobActive } from '@/lib/jobs/jobStates';
import type { TransferJob } from '@/lib/jobs/TransferJob';
import type { AppServices } from '@/stores/AppServices';
import { requestPermanentDelete, retryJob } from '@/stores/commands/jobCommands';

interface JobButtons {
  /** Cancel keeps its position, so that a double tap on Pause or Resume cannot reach it. */
  allButtons: PillButtonProps[];
  /** The one that the strip has space for. */
  primaryButton: PillButtonProps | null;
}

/** What the user can do with a job in its current state, apart from Undo. */
export function getJobButtons(services: AppServices, job: TransferJob): JobButtons {
  if (isJobActive(job)) return getActiveJobButtons(services, job);
  const canRetry = job.state === 'failed' && job.error !== 'changedSinceRequest';
  if (!canRetry) return { allButtons: [], primaryButton: null };

  const retryButton = { label: 'Try again', onPress: () => retryJob(services, job) };
  if (!hasTrashFailed(job)) return { allButtons: [retryButton], primaryButton: retryButton };

  const deleteButton: PillButtonProps = {
    label: 'Delete forever',
    variant: 'destructiveText',
    onPress: () => requestPermanentDelete(services, job),
  };
  return { allButtons: [retryButton, deleteButton], primaryButton: deleteButton };
}

function getActiveJobButtons(
  { jobQueue }: AppServices,
  { id, isUndoing, pauseReason }: TransferJob,
): JobButtons {
  const cancelButton = { label: 'Cancel', onPress: () => jobQueue.cancelJob(id) };
  const pauseButton = { label: 'Pause', onPress: () => jobQueue.pauseJob(id) };
  const resumeButton = { label: 'Resume', onPress: () => jobQueue.resumeJob(id) };

  if (isUndoing || pauseReason === 'offline')
    return { allButtons: [cancelButton], primaryButton: cancelButton };
  if (pauseReason) return { allButtons: [resumeButton, cancelButton], primaryButton: resumeButton };
  return { allButtons: [pauseButton, cancelButton], primaryButton: cancelButton };
}
