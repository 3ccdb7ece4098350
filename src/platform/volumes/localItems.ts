import { type FileStat, FileSystem } from 'react-native-file-access';

import type { FileItem } from '@/lib/files/FileItem';
import { getBaseName } from '@/lib/files/paths';

import { hasNativeErrorCode } from '../nativeErrors';

export function createLocalItem(volumeId: string, path: string, fileStat: FileStat): FileItem {
  const isDir = fileStat.type === 'directory';
  // react-native-fs lists dates through fractional seconds. The same rounding keeps `stat` equal to `list`.
  const modifiedAt = Math.trunc((fileStat.lastModified / 1000) * 1000) || null;
  return { volumeId, path, name: getBaseName(path), isDir, size: isDir ? 0 : fileStat.size, modifiedAt };
}

/** Null when nothing is visible at `nativePath`, which is an absolute path or a document URI. */
export async function statNativePath(nativePath: string): Promise<FileStat | null> {
  try {
    return await FileSystem.stat(nativePath);
  } catch (error) {
    if (hasNativeErrorCode(error, 'ENOENT')) return null;
    throw error;
  }
}
