import { getJobProgress, isJobActive } from '@/lib/jobs/jobStates';
import type { TransferJob } from '@/lib/jobs/TransferJob';
import { describeJobHeadline, describeJobStatus } from '@/lib/text/jobText';
import { formatCount, joinDetails } from '@/lib/text/quantities';

import type { AppServices } from '../AppServices';

/** Runs the foreground service while a job can progress without the user. */
export function synchronizeBackgroundService({ jobQueue, platform, volumes }: AppServices): void {
  jobQueue.subscribe(() => {
    const jobs = jobQueue.getJobs().filter(canProgressUnattended);
    const shownJob = jobs.find((job) => job.state === 'running') ?? jobs[0];
    if (!shownJob) {
      platform.backgroundService.stop();
      return;
    }
    platform.backgroundService.showProgress({
      title: describeJobHeadline(shownJob, volumes.getLabel),
      description: joinDetails(
        describeJobStatus(shownJob),
        jobs.length > 1 && formatCount(jobs.length - 1, 'more job'),
      ),
      progress: getJobProgress(shownJob),
    });
  });
}

function canProgressUnattended(job: TransferJob): boolean {
  return isJobActive(job) && job.pauseReason !== 'user' && job.pauseReason !== 'interrupted';
}
