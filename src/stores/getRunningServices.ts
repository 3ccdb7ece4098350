import type { DevicePlatform } from '@/DevicePlatform';

import { type AppServices, loadAppServices } from './AppServices';
import { refreshVolumesAndPanes } from './commands/refreshPanes';
import { closeUnusedArchives } from './reactions/closeUnusedArchives';
import { followRenamedDirectories } from './reactions/followRenamedDirectories';
import { keepPanesLoaded } from './reactions/keepPanesLoaded';
import { presentJobResults } from './reactions/presentJobResults';
import { synchronizeBackgroundService } from './reactions/synchronizeBackgroundService';

const servicesByPlatform = new WeakMap<DevicePlatform, Promise<AppServices>>();

/**
 * Starts the services once per process. Android can destroy and recreate the activity, and with it the React
 * tree, while a job is running. A second job queue would take that job's journal for an interrupted one.
 */
export function getRunningServices(platform: DevicePlatform): Promise<AppServices> {
  const services = servicesByPlatform.get(platform) ?? startServices(platform);
  servicesByPlatform.set(platform, services);
  services.catch(() => servicesByPlatform.delete(platform));
  return services;
}

async function startServices(platform: DevicePlatform): Promise<AppServices> {
  const services = await loadAppServices(platform);
  closeUnusedArchives(services);
  followRenamedDirectories(services);
  keepPanesLoaded(services);
  synchronizeBackgroundService(services);
  presentJobResults(services);
  platform.subscribeToForeground(() => refreshVolumesAndPanes(services));
  recoverJobsAndPurgeTrash(services).catch(services.messages.showError);
  return services;
}

async function recoverJobsAndPurgeTrash({
  jobQueue,
  localVolumes,
  settings,
  trash,
}: AppServices): Promise<void> {
  await trash.loadIndex();
  await jobQueue.recoverInterruptedJobs();
  for (const { id } of localVolumes.getState().localVolumes) await trash.synchronizeIndex(id);
  await trash.purgeExpired(settings.getState().trashRetentionDays);
}
