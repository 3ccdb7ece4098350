import { listPathsFromRoot } from '@/lib/files/paths';
import type { JobRequest, JobSecrets } from '@/lib/jobs/JobRequest';
import type { TransferJob } from '@/lib/jobs/TransferJob';
import { describeJobTitle } from '@/lib/text/jobText';

import type { AppServices } from '../AppServices';
import type { ItemSelection } from '../ItemSelection';

/** Starts a job on the active pane's selection, then closes its dialog and leaves selection mode. */
export function startSelectionJob(
  { jobQueue, overlays, panes }: AppServices,
  request: JobRequest,
  secrets?: JobSecrets,
): void {
  jobQueue.enqueue(request, secrets);
  overlays.closeOverlay();
  panes.clearActiveSelection();
}

/** A permanent delete always asks. A move to the trash asks unless the user has turned that off. */
export function requestDelete(services: AppServices, selection: ItemSelection): void {
  const isPermanent = !services.volumes.findVolume(selection.items[0].volumeId)?.hasTrash;
  if (isPermanent || services.settings.getState().confirmDelete) {
    services.overlays.openOverlay({ kind: 'delete', selection, isPermanent });
  } else {
    startSelectionJob(services, { op: 'delete', sources: selection.items, isPermanent });
  }
}

/** Offers a permanent delete of the items that a job could not move to the trash. */
export function requestPermanentDelete({ overlays }: AppServices, job: TransferJob): void {
  const failedPaths = new Set(
    job.outcomes.filter(({ kind }) => kind === 'failed').flatMap(({ path }) => listPathsFromRoot(path)),
  );
  const failedItems = job.sources.filter((source) => failedPaths.has(source.path));
  const [firstItem, ...otherItems] = failedItems.length > 0 ? failedItems : job.sources;
  if (!firstItem) return;

  const selection: ItemSelection = { items: [firstItem, ...otherItems], exposedVersions: [] };
  overlays.openOverlay({ kind: 'delete', selection, isPermanent: true });
}

/** Asks for the password first when that is what the job lacked. */
export function retryJob({ jobQueue, overlays }: AppServices, { id, request, error }: TransferJob): void {
  if (request.op === 'extract' && (error === 'wrongPassword' || error === 'passwordRequired')) {
    overlays.openOverlay({
      kind: 'password',
      archive: request.archive,
      wasRejected: error === 'wrongPassword',
      onSubmit: (password) => jobQueue.retry(id, { password }),
    });
    return;
  }
  overlays.closeOverlay();
  jobQueue.retry(id);
}

/** Opens the job's details when undo had to leave something, so that the user sees what and why. */
export function undoJob({ jobQueue, messages, overlays }: AppServices, jobId: string): void {
  function reportResult(): void {
    const job = jobQueue.getJobs().find(({ id }) => id === jobId);
    if (job?.error || job?.outcomes.some(({ kind }) => kind === 'kept' || kind === 'failed')) {
      overlays.openOverlay({ kind: 'jobDetails', jobId });
    } else if (job?.state === 'undone') {
      messages.showMessage(describeJobTitle(job));
    }
  }

  jobQueue.undo(jobId).then(reportResult, messages.showError);
}

export function requestRename({ overlays }: AppServices, selection: ItemSelection): void {
  overlays.openOverlay({ kind: selection.items.length === 1 ? 'rename' : 'batchRename', selection });
}
