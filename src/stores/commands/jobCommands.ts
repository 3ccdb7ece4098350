import { isPasswordErrorCode } from '@/lib/errors/isPasswordErrorCode';
import type { FileItem } from '@/lib/files/FileItem';
import { getParentLocation } from '@/lib/files/locations';
import { listPathsFromRoot } from '@/lib/files/paths';
import type { JobRequest, JobSecrets } from '@/lib/jobs/JobRequest';
import { findFirstOutput, getJobDestination } from '@/lib/jobs/jobStates';
import type { TransferJob } from '@/lib/jobs/TransferJob';
import { describeJobTitle } from '@/lib/text/jobText';

import type { AppServices } from '../AppServices';
import type { ItemSelection } from '../ItemSelection';

/** Confirms the open dialog: starts its job, and leaves selection mode. */
export function startSelectionJob(
  { jobQueue, overlays, panes }: AppServices,
  request: JobRequest,
  secrets?: JobSecrets,
): void {
  overlays.confirmOverlay(() => {
    jobQueue.enqueueJob(request, secrets);
    panes.clearActiveSelection();
  });
}

/** A permanent delete always asks. A move to the trash asks unless the user has turned that off. */
export function requestDelete(services: AppServices, selection: ItemSelection): void {
  const isPermanent = !services.volumes.findVolume(selection.items[0].volumeId)?.hasTrash;
  if (isPermanent || services.settings.getState().confirmDelete) {
    services.overlays.openOverlay({ kind: 'delete', selection, isPermanent });
  } else {
    services.jobQueue.enqueueJob({ op: 'delete', sources: selection.items, isPermanent });
    services.overlays.closeOverlay();
    services.panes.clearActiveSelection();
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
  if (request.op === 'extract' && isPasswordErrorCode(error)) {
    overlays.openOverlay({
      kind: 'password',
      archive: request.archive,
      wasRejected: error === 'wrongPassword',
      onSubmit: (password) => jobQueue.retryJob(id, { password }),
    });
    return;
  }
  overlays.closeOverlay();
  jobQueue.retryJob(id);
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

  jobQueue.undoJob(jobId).then(reportResult, messages.showError);
}

export function requestRename({ overlays }: AppServices, selection: ItemSelection): void {
  overlays.openOverlay({ kind: selection.items.length === 1 ? 'rename' : 'batchRename', selection });
}

/** Makes an older version the latest one. The present latest version stays, as an older one. */
export function restoreVersion({ jobQueue, panes }: AppServices, item: FileItem): void {
  jobQueue.enqueueJob({
    op: 'copy',
    sources: [item],
    destination: getParentLocation(item),
    conflictPolicy: 'overwrite',
  });
  panes.clearActiveSelection();
}

export function revealJobOutput({ overlays, panes }: AppServices, job: TransferJob): void {
  const { activePaneId } = panes.getState();
  const output = findFirstOutput(job);
  overlays.closeOverlay();
  if (output) panes.revealItem(activePaneId, output);
  else panes.openDirectory(activePaneId, getJobDestination(job));
}
