import { isArchiveName } from '@/lib/archives/archiveNames';
import type { ExternalFile } from '@/lib/device/ExternalApps';
import type { FileItem } from '@/lib/files/FileItem';
import { getMimeType } from '@/lib/files/fileTypes';
import { downloadToCache } from '@/lib/opening/downloadToCache';
import { VolumeError } from '@/lib/volumes/VolumeError';

import type { AppServices } from '../AppServices';
import { runWithProgressDialog } from './runWithProgressDialog';

/** Lets every app offer itself for a file of unknown type. */
const ANY_MIME_TYPE = '*/*';

export async function openFile(services: AppServices, item: FileItem): Promise<void> {
  const { messages, overlays, platform, volumes } = services;
  const file = await prepareExternalFile(services, item, 'Opening');
  if (!file) return;

  const volume = volumes.findVolume(item.volumeId);
  const isWritable = volume?.provider.getLocalUri !== undefined && volume.writable;
  if ((await platform.externalApps.openFile(file, { isWritable })) === 'opened') return;

  if (isArchiveName(item.name)) overlays.openOverlay({ kind: 'extract', archive: item });
  else messages.showMessage('No app on this phone can open this kind of file.');
}

export async function shareFile(services: AppServices, item: FileItem): Promise<void> {
  const file = await prepareExternalFile(services, item, 'Preparing to share');
  if (file) await services.platform.externalApps.shareFile(file);
}

/** Downloads a file that is not on the device. Null when the user cancelled. */
async function prepareExternalFile(
  { overlays, platform: { cacheVolume }, volumes }: AppServices,
  item: FileItem,
  progressTitle: string,
): Promise<ExternalFile | null> {
  const provider = volumes.getProvider(item.volumeId);
  const description = { name: item.name, mimeType: getMimeType(item.name) ?? ANY_MIME_TYPE };
  if (provider.getLocalUri) return { ...description, uri: provider.getLocalUri(item.path) };

  const cachedPath = await runWithProgressDialog(
    overlays,
    { title: progressTitle, item },
    async (context) => {
      // The row can be older than the file, and a stale size or date would select a stale cache entry.
      const currentItem = await provider.stat(item, { signal: context.signal, isInteractive: true });
      if (!currentItem) throw new VolumeError('notFound', `No file at path=${item.path}`);
      return downloadToCache(currentItem, { provider, cacheVolume, ...context });
    },
  );
  const uri = cachedPath && cacheVolume.getLocalUri?.(cachedPath);
  return uri ? { ...description, uri } : null;
}
