import { readDir, type ReadDirResItemT } from '@dr.pogodin/react-native-fs';
import { FileSystem } from 'react-native-file-access';

import { createTimeSlicer } from '@/lib/async/createTimeSlicer';
import { splitIntoBatches } from '@/lib/async/splitIntoBatches';
import type { DirectoryLocation, FileItem } from '@/lib/files/FileItem';
import { getBaseName, joinPath } from '@/lib/files/paths';

import { hasNativeErrorCode } from '../nativeErrors';

/** Uses react-native-fs because the other libraries report an unreadable directory as empty. */
export async function listLocalItems(
  directory: DirectoryLocation,
  absolutePath: string,
): Promise<FileItem[]> {
  const entries = await readDir(absolutePath);
  const yieldWhenDue = createTimeSlicer();
  const items: FileItem[] = [];
  for (const batch of splitIntoBatches(entries)) {
    items.push(...batch.map((entry) => createListedItem(directory, entry)));
    await yieldWhenDue();
  }
  return items;
}

function createListedItem(directory: DirectoryLocation, entry: ReadDirResItemT): FileItem {
  return {
    volumeId: directory.volumeId,
    path: joinPath(directory.path, entry.name),
    name: entry.name,
    isDir: entry.isDirectory(),
    size: entry.isDirectory() ? 0 : entry.size,
    modifiedAt: entry.mtime?.getTime() ?? null,
  };
}

/** Null when nothing is visible at `nativePath`, which is an absolute path or a document URI. */
export async function statLocalItem(
  { volumeId, path }: Pick<FileItem, 'volumeId' | 'path'>,
  nativePath: string,
): Promise<FileItem | null> {
  try {
    const { type, size, lastModified } = await FileSystem.stat(nativePath);
    const isDir = type === 'directory';
    // `readDir` passes dates through fractional seconds. The same rounding keeps both results equal.
    const modifiedAt = Math.trunc((lastModified / 1000) * 1000) || null;
    return { volumeId, path, name: getBaseName(path), isDir, size: isDir ? 0 : size, modifiedAt };
  } catch (error) {
    if (hasNativeErrorCode(error, 'ENOENT')) return null;
    throw error;
  }
}
