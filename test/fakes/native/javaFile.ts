/** `java.io.File` on the fake device, with Android's access rules. Most calls report a failure as false or null. */
import fs from 'node:fs';
import path from 'node:path';

import { createIoException } from './fakeErrors';
import { nativeState, getHostPath, INTERNAL_STORAGE_PATH, isSharedStorage } from './nativeState';
import { clearNameIndexes, clearResolvedDirectories } from './resolveIgnoringCase';

export const FAT_RESERVED_CHARACTERS = /["*:<>?\\|]/g;

export function statFile(devicePath: string) {
  if (isInDeniedDirectory(devicePath)) return null;
  const hostPath = getHostPath(devicePath);
  if (!fs.existsSync(hostPath)) return null;
  const stats = fs.statSync(hostPath);
  return { isDirectory: stats.isDirectory(), size: stats.size, lastModified: Math.round(stats.mtimeMs) };
}

export function canWrite(devicePath: string) {
  return statFile(devicePath) !== null && !isOnReadOnlyCard(devicePath);
}

export function listNames(devicePath: string) {
  if (!statFile(devicePath)?.isDirectory || nativeState.deniedDirectoryPaths.has(devicePath)) return null;
  return fs.readdirSync(getHostPath(devicePath));
}

/** Returns a file descriptor. */
export function openFile(devicePath: string, flags: 'r' | 'r+' | 'w' | 'a') {
  const errno = flags === 'r' ? null : findWriteErrno(devicePath);
  if (errno) throw createIoException(errno);
  if (statFile(devicePath)?.isDirectory) throw createIoException('EISDIR');
  try {
    return fs.openSync(getHostPath(devicePath), flags);
  } catch (error) {
    throw createIoException(error.code);
  }
}

export function writeFile(devicePath: string, content: string | Uint8Array, flags: 'w' | 'a') {
  const descriptor = openFile(devicePath, flags);
  try {
    const errno = nativeState.errnoByOperation.write;
    if (errno && content.length > 0) throw createIoException(errno);
    fs.writeFileSync(descriptor, content);
  } finally {
    fs.closeSync(descriptor);
  }
}

export function makeDirectory(devicePath: string) {
  const hasParent = statFile(path.dirname(devicePath))?.isDirectory;
  if (!hasParent || findWriteErrno(devicePath) || statFile(devicePath)) return;
  fs.mkdirSync(getHostPath(devicePath));
  clearResolvedDirectories();
}

/** Replaces an existing file or empty directory, as rename(2) does. */
export function renameFile(sourcePath: string, destinationPath: string) {
  if (nativeState.errnoByOperation.rename || [sourcePath, destinationPath].some(findWriteErrno)) return false;
  try {
    fs.renameSync(getHostPath(sourcePath), getHostPath(destinationPath));
  } catch (error) {
    if (error.syscall === 'rename') return false;
    throw error;
  }
  if (statFile(destinationPath).isDirectory) clearNameIndexes(getHostPath(destinationPath));
  return true;
}

export function deleteRecursively(devicePath: string) {
  if (!statFile(devicePath) || findWriteErrno(devicePath)) return false;
  fs.rmSync(getHostPath(devicePath), { recursive: true });
  return true;
}

export function setLastModified(devicePath: string, lastModified: number) {
  if (!statFile(devicePath) || findWriteErrno(devicePath)) return false;
  fs.utimesSync(getHostPath(devicePath), new Date(), new Date(lastModified));
  return true;
}

function isInDeniedDirectory(devicePath: string) {
  return nativeState.deniedDirectoryPaths.has(devicePath.slice(0, devicePath.lastIndexOf('/')));
}

function isOnReadOnlyCard(devicePath: string) {
  return (
    nativeState.apiLevel < 30 && isSharedStorage(devicePath) && !devicePath.startsWith(INTERNAL_STORAGE_PATH)
  );
}

function findWriteErrno(devicePath: string) {
  const isDenied = nativeState.deniedDirectoryPaths.has(devicePath) || isInDeniedDirectory(devicePath);
  if (isDenied || isOnReadOnlyCard(devicePath)) return 'EACCES';
  const hasIllegalName = path.basename(devicePath).search(FAT_RESERVED_CHARACTERS) !== -1;
  if (isSharedStorage(devicePath) && (!nativeState.hasStoragePermission || hasIllegalName)) return 'EPERM';
  const { create: createErrno } = nativeState.errnoByOperation;
  return createErrno && !statFile(devicePath) ? createErrno : null;
}
