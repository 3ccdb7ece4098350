import fs from 'node:fs';

import { createNativeError } from './fakeErrors';
import * as javaFile from './javaFile';
import {
  APPLICATION_ID,
  CACHE_PATH,
  nativeState,
  getHostPath,
  INTERNAL_STORAGE_PATH,
  listCardPaths,
} from './nativeState';

/** The native module of @dr.pogodin/react-native-fs. */
export const reactNativeFsModule = {
  getConstants: () => ({
    CachesDirectoryPath: CACHE_PATH,
    ExternalStorageDirectoryPath: INTERNAL_STORAGE_PATH,
    FileTypeRegular: '0',
    FileTypeDirectory: '1',
  }),

  exists: async (devicePath: string) => javaFile.statFile(devicePath) !== null,

  touch: async (devicePath: string, { mtime }) => javaFile.setLastModified(devicePath, mtime),

  async scanFile(devicePath: string) {
    nativeState.scannedPaths.push(devicePath);
  },

  async getAllExternalFilesDirs() {
    if (nativeState.hasUnmountedVolume) throw new Error('java.lang.NullPointerException');
    return [INTERNAL_STORAGE_PATH, ...listCardPaths()].map(
      (mountPath) => `${mountPath}/Android/data/${APPLICATION_ID}/files`,
    );
  },

  async readDir(directoryPath: string) {
    if (!javaFile.statFile(directoryPath)) throw createNativeError('RNFS', 'Folder does not exist');
    const names = javaFile.listNames(directoryPath);
    if (!names) throw createNativeError('RNFS', 'Attempt to get length of null array');
    return names.map((name) => {
      const devicePath = `${directoryPath}/${name}`;
      const { isDirectory, size, lastModified } = javaFile.statFile(devicePath);
      return { name, path: devicePath, size, mtime: lastModified / 1000, type: isDirectory ? '1' : '0' };
    });
  },

  /** Replaces an existing file. When the rename fails, copies over the destination and deletes the source. */
  async moveFile(sourcePath: string, destinationPath: string) {
    if (javaFile.renameFile(sourcePath, destinationPath)) return;
    const stats = javaFile.statFile(sourcePath);
    if (!stats) throw createNativeError('ENOENT', `ENOENT: open failed, open '${sourcePath}'`);
    if (stats.isDirectory) throw createNativeError('EISDIR', 'EISDIR: illegal operation on a directory');
    javaFile.writeFile(destinationPath, fs.readFileSync(getHostPath(sourcePath)), 'w');
    javaFile.deleteRecursively(sourcePath);
  },
};
