import path from 'node:path';

import { deleteDocument, isContentUri, renameDocument, resolveDocument } from './documentFile';
import { getDiskSpace } from './expoFileSystemModule';
import { createNativeError } from './fakeErrors';
import * as javaFile from './javaFile';

/** The native module of react-native-file-access. `location` is a path or a document URI. */
export const fileAccessModule = {
  getConstants: () => ({}),

  appendFile: async (devicePath: string, text: string) => javaFile.writeFile(devicePath, text, 'a'),

  exists: async (location: string) => resolveLocation(location) !== null,

  async stat(location: string) {
    const devicePath = resolveLocation(location);
    if (!devicePath) throw createNativeError('ENOENT', `'${location}' does not exist.`);
    return createFileStat(devicePath);
  },

  /** Every failure gives an empty listing. */
  async statDir(location: string) {
    const devicePath = resolveLocation(location);
    const names = (devicePath && javaFile.listNames(devicePath)) ?? [];
    return names.map((name) => createFileStat(`${devicePath}/${name}`));
  },

  async mv(uri: string, newName: string) {
    if (!renameDocument(uri, newName)) throw createNativeError('ERR', `Failed to rename '${uri}'.`);
  },

  async unlink(location: string) {
    const isDeleted = isContentUri(location)
      ? deleteDocument(location)
      : javaFile.deleteRecursively(location);
    if (!isDeleted) throw createNativeError('ERR', `Failed to unlink '${location}'.`);
  },

  async df() {
    const { freeBytes, totalBytes } = getDiskSpace();
    return {
      internal_free: freeBytes,
      internal_total: totalBytes,
      external_free: freeBytes,
      external_total: totalBytes,
    };
  },
};

function resolveLocation(location: string) {
  if (isContentUri(location)) return resolveDocument(location);
  return javaFile.statFile(location) ? location : null;
}

function createFileStat(devicePath: string) {
  const { isDirectory, size, lastModified } = javaFile.statFile(devicePath);
  return {
    filename: path.basename(devicePath),
    lastModified,
    size,
    type: isDirectory ? 'directory' : 'file',
  };
}
