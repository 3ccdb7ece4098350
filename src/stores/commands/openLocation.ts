import type { DirectoryLocation } from '@/lib/files/FileItem';

import type { AppServices } from '../AppServices';
import type { PaneId } from '../PaneState';

/** Opens what the user chose in the locations drawer, and closes the drawer. */
export function openLocation(
  { overlays, panes }: AppServices,
  paneId: PaneId,
  location: DirectoryLocation,
): void {
  overlays.closeOverlay();
  panes.openDirectory(paneId, location);
}
