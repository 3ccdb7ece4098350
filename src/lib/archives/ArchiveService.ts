import type { FileItem } from '@/lib/files/FileItem';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

export interface OpenVolumeOptions {
  /** The id of the new volume. */
  volumeId: string;
  /** The volume that holds `archive`. */
  provider: VolumeProvider;
  archive: FileItem;
  password?: string;
  /** Aborts the opening only. */
  signal?: AbortSignal;
}

/** An archive as a read-only volume. Unsafe entries and symbolic links are left out. */
export interface ArchiveVolume extends VolumeProvider {
  /** Releases the engine and its spool files. Later reads reject with `volumeUnavailable`. */
  close(): Promise<void>;
}

export interface ArchiveService {
  /** Rejects with `passwordRequired` or `wrongPassword` when an entry cannot be read without a password. */
  openVolume(options: OpenVolumeOptions): Promise<ArchiveVolume>;
}
