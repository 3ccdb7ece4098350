import { type DirectoryLocation, type FileItem, getItemKey, isSameLocation } from '@/lib/files/FileItem';
import { ROOT_PATH } from '@/lib/files/paths';

import type { AppServices } from '../AppServices';
import { PANE_IDS, type PaneId } from '../PaneState';
import type { PaneStore } from '../paneStore';

/** Reloads a directory. A pane on a directory that no longer exists moves to its parent. */
export async function refreshLocation(
  { connections, listings, panes, volumes }: AppServices,
  location: DirectoryLocation,
): Promise<void> {
  const listing = await listings.loadListing(location);
  const paneIds = PANE_IDS.filter((paneId) => isSameLocation(panes.getPane(paneId), location));

  if (listing?.status === 'failed' && listing.errorCode === 'notFound' && location.path !== ROOT_PATH) {
    for (const paneId of paneIds) panes.fallBackToParent(paneId);
  }
  if (listing?.status === 'loaded') {
    for (const paneId of paneIds) deselectMissingItems(panes, paneId, listing.items);
    connections.recordSuccess(location.volumeId);
    await volumes.refreshUsage(location.volumeId);
  }
}

/** Reloads, in the background, each distinct directory of the panes for which `shouldRefresh` holds. */
export function refreshPanes(
  services: AppServices,
  shouldRefresh: (location: DirectoryLocation) => boolean = () => true,
): void {
  const { A: firstPane, B: secondPane } = services.panes.getState().panes;
  const locations = isSameLocation(firstPane, secondPane) ? [firstPane] : [firstPane, secondPane];
  for (const location of locations.filter(shouldRefresh)) {
    refreshLocation(services, location).catch(services.messages.showError);
  }
}

export function refreshRemotePanes(services: AppServices): void {
  refreshPanes(services, ({ volumeId }) => services.connections.findConnection(volumeId) !== undefined);
}

/** Also finds changed permissions and cards. Remounting the local volumes reloads the panes that are on them. */
export function refreshVolumesAndPanes(services: AppServices): void {
  services.localVolumes.refreshVolumes().catch(services.messages.showError);
  refreshRemotePanes(services);
}

function deselectMissingItems(panes: PaneStore, paneId: PaneId, items: FileItem[]): void {
  const { selection } = panes.getPane(paneId);
  if (selection.length === 0) return;

  const itemKeys = new Set(items.map(getItemKey));
  const remainingKeys = selection.filter((itemKey) => itemKeys.has(itemKey));
  if (remainingKeys.length < selection.length) panes.updatePane(paneId, { selection: remainingKeys });
}
