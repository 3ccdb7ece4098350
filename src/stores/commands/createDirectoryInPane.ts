import { isSameLocation } from '@/lib/files/FileItem';
import { joinPath } from '@/lib/files/paths';
import { VolumeError } from '@/lib/volumes/VolumeError';

import type { AppServices } from '../AppServices';
import type { PaneId } from '../PaneState';
import { highlightNewName } from './highlightNewName';
import { refreshPanes } from './refreshPanes';

/** Creates a directory in the pane's current directory, and highlights it. */
export async function createDirectoryInPane(
  services: AppServices,
  paneId: PaneId,
  name: string,
): Promise<void> {
  const parent = services.panes.getPane(paneId);
  const provider = services.volumes.getProvider(parent.volumeId);
  const path = joinPath(parent.path, name);
  const options = { isInteractive: true };

  if (await provider.stat({ path }, options))
    throw new VolumeError('alreadyExists', `An item exists at path=${path}`);
  await provider.createDirectory(path, options);
  highlightNewName(services, paneId, name);
  refreshPanes(services, (location) => isSameLocation(location, parent));
}
