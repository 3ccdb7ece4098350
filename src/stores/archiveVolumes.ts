import type { ArchiveService, ArchiveVolume, OpenVolumeOptions } from '@/lib/archives/ArchiveService';
import type { FileItem } from '@/lib/files/FileItem';
import { getLocationKey } from '@/lib/files/locations';
import { createId } from '@/lib/storage/createId';

import type { VolumeStore } from './volumeStore';

const ARCHIVE_VOLUME_ID_PREFIX = 'archive-';

/** The archives that are open as read-only volumes. */
export interface ArchiveVolumes {
  /** Resolves to the new volume's id. */
  mountArchive(archive: FileItem, options: Pick<OpenVolumeOptions, 'password' | 'signal'>): Promise<string>;
  unmountArchive(volumeId: string): Promise<void>;
  listVolumeIds(): string[];
  hasOpenNestedArchive(volumeId: string): boolean;
}

/** Such a volume lasts only as long as the process. */
export function isArchiveVolumeId(volumeId: string): boolean {
  return volumeId.startsWith(ARCHIVE_VOLUME_ID_PREFIX);
}

export function createArchiveVolumes(archives: ArchiveService, volumes: VolumeStore): ArchiveVolumes {
  const mountById = new Map<string, { archive: FileItem; provider: ArchiveVolume }>();

  return {
    async mountArchive(archive, options) {
      const volumeId = ARCHIVE_VOLUME_ID_PREFIX + createId();
      const provider = await archives.openVolume({
        ...options,
        volumeId,
        archive,
        provider: volumes.getProvider(archive.volumeId),
      });
      mountById.set(volumeId, { archive, provider });
      volumes.mountVolume({
        id: volumeId,
        kind: 'archive',
        label: archive.name,
        rootUri: getLocationKey(archive),
        writable: false,
        hasTrash: false,
        provider,
      });
      return volumeId;
    },
    async unmountArchive(volumeId) {
      const provider = mountById.get(volumeId)?.provider;
      mountById.delete(volumeId);
      volumes.unmountVolume(volumeId);
      await provider?.close();
    },
    listVolumeIds: () => [...mountById.keys()],
    hasOpenNestedArchive: (volumeId) =>
      [...mountById.values()].some(({ archive }) => archive.volumeId === volumeId),
  };
}
