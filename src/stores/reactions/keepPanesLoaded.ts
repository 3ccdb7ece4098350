import { type DirectoryLocation, isSameLocation } from '@/lib/files/FileItem';
import { getVolumeIds } from '@/lib/jobs/describeRequest';
import type { JobRequest } from '@/lib/jobs/JobRequest';
import { getJobDestination, subscribeToEndedJobs } from '@/lib/jobs/jobStates';

import type { AppServices } from '../AppServices';
import { refreshPanes, refreshRemotePanes } from '../commands/refreshPanes';

/** Loads each pane's listing now, and again whenever it can have changed. */
export function keepPanesLoaded(services: AppServices): void {
  const { jobQueue, listings, panes, platform, volumes } = services;
  refreshPanes(services);

  panes.subscribe((state, previousState) => {
    const locations = Object.values(state.panes);
    const previousLocations = Object.values(previousState.panes);
    const isNewLocation = (location: DirectoryLocation) =>
      !previousLocations.some((previousLocation) => isSameLocation(previousLocation, location));
    if (!locations.some(isNewLocation)) return;
    listings.retainListings(locations);
    refreshPanes(services, isNewLocation);
  });
  volumes.subscribe((state, previousState) => {
    refreshPanes(
      services,
      ({ volumeId }) => state.volumeById[volumeId] !== previousState.volumeById[volumeId],
    );
  });
  platform.network.subscribe(() => refreshRemotePanes(services));
  subscribeToEndedJobs(jobQueue, (job) => {
    refreshPanes(services, ({ volumeId }) => getVolumeIds(job.request).includes(volumeId));
  });
  refreshAfterFirstFile(services);
}

/** Shows the directory that a long job is filling, without reloading the pane on each progress update. */
function refreshAfterFirstFile(services: AppServices): void {
  const refreshedRequests = new WeakSet<JobRequest>();
  services.jobQueue.subscribe(() => {
    for (const job of services.jobQueue.getJobs()) {
      if (job.state !== 'running' || job.filesDone === 0 || refreshedRequests.has(job.request)) continue;
      refreshedRequests.add(job.request);
      refreshPanes(services, (location) => isSameLocation(location, getJobDestination(job)));
    }
  });
}
