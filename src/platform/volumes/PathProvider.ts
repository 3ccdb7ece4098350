import { moveFile, touch } from '@dr.pogodin/react-native-fs';
import { Directory } from 'expo-file-system';
import { FileSystem } from 'react-native-file-access';

import type { FileItem } from '@/lib/files/FileItem';
import { getBaseName, getParentPath } from '@/lib/files/paths';
import type { CallOptions, WriteResult } from '@/lib/volumes/VolumeProvider';

import { createAtUnusedPath } from './createAtUnusedPath';
import { LocalProvider } from './LocalProvider';
import { createFileUri } from './uris';

/** A volume that the app reaches by file path. */
export class PathProvider extends LocalProvider {
  async rename(item: FileItem, newPath: string, options?: CallOptions): Promise<WriteResult> {
    options?.signal?.throwIfAborted();
    await createAtUnusedPath(this, newPath, async () => {
      try {
        await moveFile(this.getAbsolutePath(item.path), this.getAbsolutePath(newPath));
      } catch (error) {
        await this.deletePartialCopy(item, newPath);
        await this.throwTranslatedError(error, [item.path, getParentPath(newPath)]);
      }
    });
    return {};
  }

  /** Has no effect where the file system refuses, as on Android 7's shared storage. */
  async setModifiedAt(path: string, modifiedAt: number): Promise<void> {
    await this.callNative([path], () => touch(this.getAbsolutePath(path), new Date(modifiedAt)));
  }

  getLocalUri(path: string): string {
    return createFileUri(this.getAbsolutePath(path));
  }

  protected getNativePath(path: string): string {
    return this.getAbsolutePath(path);
  }

  protected async createEmptyItem(path: string, type: 'file' | 'directory'): Promise<void> {
    // Expo's createFile would block the JS thread while Android adds each file to its media database.
    if (type === 'file') return FileSystem.appendFile(this.getAbsolutePath(path), '');

    const directory = new Directory(this.getLocalUri(getParentPath(path))).createDirectory(getBaseName(path));
    // createDirectory ignores the result of mkdir.
    if (!directory.exists) throw new Error(`mkdir failed for path=${path}`);
  }

  /**
   * When rename(2) fails, `moveFile` copies over the destination instead, and that copy can fail halfway.
   * For the same reason, this provider has no `replace`.
   */
  private async deletePartialCopy(source: FileItem, newPath: string): Promise<void> {
    if (source.isDir || !(await this.stat(source))) return;
    const partialCopy = await this.stat({ path: newPath });
    if (partialCopy) await this.delete(partialCopy);
  }
}
