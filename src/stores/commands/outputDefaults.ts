import type { DirectoryLocation } from '@/lib/files/FileItem';
import { createTakenNameCheck, createUniqueName, sanitizeName } from '@/lib/files/names';

import type { AppServices } from '../AppServices';
import { getOtherPaneId, type PaneId } from '../PaneState';

/** The pane that receives a new zip or extracted directory: the active one, unless it is read-only. */
export function getDefaultOutputPaneId({ panes, volumes }: AppServices): PaneId {
  const { paneId, volumeId } = panes.getActivePane();
  return volumes.findVolume(volumeId)?.writable ? paneId : getOtherPaneId(paneId);
}

/** `name`, made legal and unused in `directory`, so that a dialog's default can be confirmed as it is. */
export function suggestOutputName(
  { listings, volumes }: AppServices,
  directory: DirectoryLocation,
  { name, isDir }: { name: string; isDir: boolean },
): string {
  const rules = volumes.findVolume(directory.volumeId)?.provider.traits;
  if (!rules) return name;
  const isTaken = createTakenNameCheck(listings.getItems(directory), rules);
  return createUniqueName(sanitizeName(name, isDir, rules), isDir, isTaken);
}
