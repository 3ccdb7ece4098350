import type { Connection } from '@/lib/connections/Connection';
import type { ConnectionFields } from '@/lib/connections/connectionForm';
import { getVolumeIds } from '@/lib/jobs/describeRequest';
import { isJobActive } from '@/lib/jobs/jobStates';

import type { AppServices } from '../AppServices';
import type { SaveOptions } from '../connectionStore';

/** When the edit made a new connection, removes the one that it replaces. */
export async function saveConnectionForm(
  services: AppServices,
  fields: ConnectionFields,
  options: SaveOptions,
): Promise<Connection> {
  const editedConnection = services.connections.findConnection(options.connectionId);
  const connection = await services.connections.saveConnection(fields, options);
  if (editedConnection && editedConnection.id !== connection.id)
    await removeConnection(services, editedConnection);
  return connection;
}

export function requestConnectionRemoval(services: AppServices, connection: Connection): void {
  const { messages, overlays } = services;
  overlays.openOverlay({
    kind: 'confirmation',
    title: `Remove ${connection.name}?`,
    message:
      'Bifold forgets its address and sign-in, and cancels its jobs. The files on the server stay as they are.',
    confirmLabel: 'Remove',
    onConfirm: () =>
      removeConnection(services, connection).then(
        () => messages.showMessage(`Removed ${connection.name}`),
        messages.showError,
      ),
  });
}

async function removeConnection(
  { clipboard, connections, favorites, jobQueue, panes }: AppServices,
  connection: Connection,
): Promise<void> {
  // A cancelled job needs the connection to delete its temporary files.
  const jobs = jobQueue
    .getJobs()
    .filter((job) => isJobActive(job) && getVolumeIds(job.request).includes(connection.id));
  for (const job of jobs) jobQueue.cancelJob(job.id);
  await Promise.all(jobs.map((job) => jobQueue.waitUntilFinished(job.id)));

  panes.leaveVolume(connection.id);
  await connections.deleteConnection(connection);
  favorites.removeVolumeFavorites(connection.id);
  if (clipboard.getState().content?.selection.items[0].volumeId === connection.id) clipboard.clearContent();
}
