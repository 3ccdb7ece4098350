import type { PillButtonProps } from '@/components/ui/PillButton';
import type { TransferJob } from '@/lib/jobs/TransferJob';
import type { AppServices } from '@/stores/AppServices';
import { requestPermanentDelete, retryJob } from '@/stores/commands/jobCommands';

/** What the user can do with a job in its current state, apart from Undo. The most likely step comes last. */
export function getJobButtons(services: AppServices, job: TransferJob): PillButtonProps[] {
  const { jobQueue } = services;
  const cancelButton = { label: 'Cancel', onPress: () => jobQueue.cancel(job.id) };
  const retryButton = { label: 'Try again', onPress: () => retryJob(services, job) };

  switch (job.state) {
    case 'queued':
    case 'running':
      return [{ label: 'Pause', onPress: () => jobQueue.pause(job.id) }, cancelButton];
    case 'paused':
      if (job.pauseReason === 'offline') return [cancelButton];
      return [cancelButton, { label: 'Resume', onPress: () => jobQueue.resume(job.id) }];
    case 'failed':
      if (job.request.op !== 'delete' || job.request.isPermanent) return [retryButton];
      return [
        retryButton,
        {
          label: 'Delete forever',
          variant: 'destructiveText',
          onPress: () => requestPermanentDelete(services, job),
        },
      ];
    default:
      return [];
  }
}
