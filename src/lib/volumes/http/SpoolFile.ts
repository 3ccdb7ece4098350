import type { FileItem } from '@/lib/files/FileItem';
import { joinPath } from '@/lib/files/paths';
import { createId } from '@/lib/storage/createId';

import { hasVolumeErrorCode, VolumeError } from '../VolumeError';
import type { FileContent, VolumeProvider } from '../VolumeProvider';

const SPOOL_DIRECTORY_PATH = '/spool';

/** Distinguishes the files in use from those that an earlier process left behind. */
const PROCESS_PREFIX = `${createId()}-`;

/** A file in the app's cache, for the native transfer tasks, which accept only whole files. */
export class SpoolFile {
  private readonly path = joinPath(SPOOL_DIRECTORY_PATH, PROCESS_PREFIX + createId());

  constructor(private readonly cacheVolume: VolumeProvider) {}

  /** The caller must call `delete` afterward, also when this rejects. */
  async write(content: FileContent, signal: AbortSignal | undefined): Promise<void> {
    await this.prepareDirectory();
    await this.cacheVolume.write(this.path, content, { signal });
  }

  getUri(): string {
    const { cacheVolume } = this;
    if (!cacheVolume.getLocalUri) throw new TypeError(`volumeId=${cacheVolume.volumeId} has no getLocalUri`);
    return cacheVolume.getLocalUri(this.path);
  }

  async getItem(): Promise<FileItem> {
    const item = await this.cacheVolume.stat({ path: this.path });
    if (!item) throw new VolumeError('io', `The system removed the spool file at path=${this.path}`);
    return item;
  }

  async delete(): Promise<void> {
    const item = await this.cacheVolume.stat({ path: this.path });
    if (item) await this.cacheVolume.delete(item);
  }

  /** Runs for every file, because Android clears the cache whenever storage is low. */
  private async prepareDirectory(): Promise<void> {
    try {
      await this.cacheVolume.createDirectory(SPOOL_DIRECTORY_PATH);
    } catch (error) {
      if (!hasVolumeErrorCode(error, 'alreadyExists')) throw error;
    }
    for (const item of await this.cacheVolume.list(SPOOL_DIRECTORY_PATH)) {
      if (!item.name.startsWith(PROCESS_PREFIX)) await this.cacheVolume.delete(item);
    }
  }
}
