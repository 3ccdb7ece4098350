import type { Connection } from '@/lib/connections/Connection';
import { getVolumeIds } from '@/lib/jobs/describeRequest';
import { isJobActive } from '@/lib/jobs/jobStates';

import type { AppServices } from '../AppServices';

export function requestConnectionRemoval(services: AppServices, connection: Connection): void {
  services.overlays.openOverlay({
    kind: 'confirmation',
    title: `Remove ${connection.name}?`,
    message:
      'Bifold forgets its address and sign-in, and cancels its jobs. The files on the server stay as they are.',
    confirmLabel: 'Remove',
    onConfirm: () => removeConnection(services, connection).catch(services.messages.showError),
  });
}

async function removeConnection(
  { clipboard, connections, favorites, jobQueue, messages, panes }: AppServices,
  connection: Connection,
): Promise<void> {
  // A cancelled job needs the connection to delete its temporary files.
  const jobs = jobQueue
    .getJobs()
    .filter((job) => isJobActive(job) && getVolumeIds(job.request).includes(connection.id));
  for (const job of jobs) jobQueue.cancel(job.id);
  await Promise.all(jobs.map((job) => jobQueue.waitUntilFinished(job.id)));

  panes.leaveVolume(connection.id);
  await connections.deleteConnection(connection);
  favorites.removeVolumeFavorites(connection.id);
  if (clipboard.getState().content?.selection.items[0].volumeId === connection.id) clipboard.clearContent();
  messages.showMessage(`Removed ${connection.name}`);
}
