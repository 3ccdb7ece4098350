import fs from 'node:fs';

import { grantTree } from './documentFile';
import { FileSystemDirectory, FileSystemFile } from './expoFileClasses';
import { FileSystemDownloadTask, FileSystemUploadTask } from './expoTransferTasks';
import { createNativeError } from './fakeErrors';
import { CACHE_PATH, nativeState, FILES_PATH, getHostPath } from './nativeState';

export function getDiskSpace() {
  const { bavail, blocks, bsize } = fs.statfsSync(getHostPath(FILES_PATH));
  return { freeBytes: bavail * bsize, totalBytes: blocks * bsize };
}

/** The native module of expo-file-system. */
export const expoFileSystemModule = {
  FileSystemFile,
  FileSystemDirectory,
  FileSystemUploadTask,
  FileSystemDownloadTask,
  documentDirectory: `file://${FILES_PATH}/`,
  cacheDirectory: `file://${CACHE_PATH}/`,

  get availableDiskSpace() {
    return getDiskSpace().freeBytes;
  },

  get totalDiskSpace() {
    return getDiskSpace().totalBytes;
  },

  async pickDirectoryAsync() {
    if (nativeState.pickedTreeId !== null) return { uri: grantTree(nativeState.pickedTreeId) };
    throw createNativeError('ERR_PICKER_CANCELLED', 'The file picker was cancelled by the user');
  },
};
