import { getErrorCode } from '@/lib/errors/describeError';
import { isPasswordErrorCode } from '@/lib/errors/isPasswordErrorCode';
import type { FileItem } from '@/lib/files/FileItem';
import { ROOT_PATH } from '@/lib/files/paths';

import type { AppServices } from '../AppServices';
import { runWithProgressDialog } from './runWithProgressDialog';

/** Opens an archive in the active pane as a read-only volume, and asks for its password when it needs one. */
export function browseArchive(services: AppServices, archive: FileItem, password?: string): void {
  openArchiveInPane(services, archive, password).catch((error: unknown) => {
    const errorCode = getErrorCode(error);
    if (!isPasswordErrorCode(errorCode)) {
      services.messages.showErrorCode(errorCode);
      return;
    }
    services.overlays.openOverlay({
      kind: 'password',
      archive,
      wasRejected: errorCode === 'wrongPassword',
      onSubmit: (typedPassword) => browseArchive(services, archive, typedPassword),
    });
  });
}

async function openArchiveInPane(
  { archiveVolumes, overlays, panes }: AppServices,
  archive: FileItem,
  password?: string,
): Promise<void> {
  const volumeId = await runWithProgressDialog(overlays, { title: 'Opening', item: archive }, ({ signal }) =>
    archiveVolumes.mountArchive(archive, { password, signal }),
  );
  if (volumeId) panes.openDirectory(panes.getState().activePaneId, { volumeId, path: ROOT_PATH });
}
