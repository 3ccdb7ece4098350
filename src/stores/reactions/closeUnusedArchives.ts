import { parseLocationKey } from '@/lib/files/locations';
import { getVolumeIds } from '@/lib/jobs/describeRequest';
import { isJobActive } from '@/lib/jobs/jobStates';
import type { TransferJob } from '@/lib/jobs/TransferJob';
import { getRemainingUndoMs, UNDO_WINDOW_SECONDS } from '@/lib/jobs/undoWindow';

import type { AppServices } from '../AppServices';
import { isArchiveVolumeId } from '../archiveVolumes';
import { popLocation } from '../PaneState';

/** One second longer than the undo window, whose end emits no event. */
const RECHECK_DELAY_MS = (UNDO_WINDOW_SECONDS + 1) * 1000;

/** Closes a browsed archive once no pane shows it or would go back to it, and no clipboard or job needs it. */
export function closeUnusedArchives({
  archiveVolumes,
  clipboard,
  jobQueue,
  messages,
  panes,
}: AppServices): void {
  let recheckTimer: ReturnType<typeof setTimeout> | undefined;

  function isInUse(volumeId: string): boolean {
    return (
      Object.values(panes.getState().panes).some(
        (pane) => pane.volumeId === volumeId || popLocation(pane)?.volumeId === volumeId,
      ) ||
      clipboard.getState().content?.selection.items[0].volumeId === volumeId ||
      archiveVolumes.hasOpenNestedArchive(volumeId) ||
      jobQueue.getJobs().some((job) => canStillRun(job) && getVolumeIds(job.request).includes(volumeId))
    );
  }

  function closeArchives(): void {
    const unusedVolumeId = archiveVolumes.listVolumeIds().find((volumeId) => !isInUse(volumeId));
    if (unusedVolumeId === undefined) return;
    archiveVolumes.unmountArchive(unusedVolumeId).catch(messages.showError);
    // This notifies the pane subscription below, which closes the next unused archive.
    panes.leaveVolume(unusedVolumeId);
  }

  // The stored panes can still refer to the archives of the previous process.
  const storedLocations = Object.values(panes.getState().panes).flatMap((pane) => [
    pane,
    ...pane.history.map(parseLocationKey),
  ]);
  storedLocations
    .map(({ volumeId }) => volumeId)
    .filter(isArchiveVolumeId)
    .forEach(panes.leaveVolume);

  panes.subscribe(closeArchives);
  clipboard.subscribe(closeArchives);
  jobQueue.subscribe(() => {
    clearTimeout(recheckTimer);
    if (archiveVolumes.listVolumeIds().length === 0) return;
    recheckTimer = setTimeout(closeArchives, RECHECK_DELAY_MS);
  });
}

/** Try again reads the source once more, and undo checks that the source still exists. */
function canStillRun(job: TransferJob): boolean {
  return isJobActive(job) || job.state === 'failed' || getRemainingUndoMs(job, Date.now()) > 0;
}
