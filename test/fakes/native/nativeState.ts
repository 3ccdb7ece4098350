import fs from 'node:fs';
import path from 'node:path';

import { clearNameIndexes, resolveIgnoringCase } from './resolveIgnoringCase';

export const APPLICATION_ID = 'app.bifold.files';
export const INTERNAL_STORAGE_PATH = '/storage/emulated/0';
export const FILES_PATH = `/data/user/0/${APPLICATION_ID}/files`;
export const CACHE_PATH = `/data/user/0/${APPLICATION_ID}/cache`;
export const CARD_UUID = '1A2B-3C4D';
export const CARD_PATH = `/storage/${CARD_UUID}`;

function createInitialState(rootDirectory: string) {
  return {
    /** The real directory that represents the device's `/`. */
    rootDirectory,
    apiLevel: 36,
    hasStoragePermission: true,
    /** Makes `getExternalFilesDirs` contain null. */
    hasUnmountedVolume: false,
    /** Document ids of the trees that have a persisted grant. */
    grantedTreeIds: new Set<string>(),
    /** The document id that the user chooses in the picker, or null to cancel. */
    pickedTreeId: null as string | null,
    /** Directories that are visible but cannot be listed or changed, like `Android/data`. */
    deniedDirectoryPaths: new Set<string>(),
    /** Makes every call of a kind fail with this errno. */
    errnoByOperation: {} as Partial<Record<'create' | 'read' | 'write' | 'rename', string>>,
    scannedPaths: [] as string[],
    openHandleCount: 0,
  };
}

/** The storage state behind every native double. Tests read and assign its fields. */
export const nativeState = createInitialState('');

/** Starts an empty Android 16 device with All files access in `rootDirectory`, which the caller removes. */
export function resetNativeState(rootDirectory: string) {
  Object.assign(nativeState, createInitialState(rootDirectory));
  clearNameIndexes();
  for (const devicePath of [INTERNAL_STORAGE_PATH, FILES_PATH, CACHE_PATH, '/proc/self']) {
    fs.mkdirSync(getHostPath(devicePath), { recursive: true });
  }
  writeMountTable();
}

/** Skips `resolve` when it would change nothing: in a benchmark, the doubles share the app's thread. */
export function normalizePath(devicePath: string) {
  return /^(?!\/)|\/\.{0,2}(\/|$)/.test(devicePath) ? path.posix.resolve('/', devicePath) : devicePath;
}

/** The real path of a path on the device. Shared storage ignores case. */
export function getHostPath(devicePath: string) {
  if (!nativeState.rootDirectory) throw new Error('Call resetNativeState(rootDirectory) first');
  const normalizedPath = normalizePath(devicePath);
  return isSharedStorage(normalizedPath)
    ? resolveIgnoringCase(nativeState.rootDirectory, normalizedPath)
    : nativeState.rootDirectory + normalizedPath;
}

export function isSharedStorage(devicePath: string) {
  return devicePath.startsWith('/storage/');
}

export function insertCard(uuid = CARD_UUID) {
  const ejectedPath = getHostPath(`/ejected/${uuid}`);
  fs.mkdirSync(ejectedPath, { recursive: true });
  fs.renameSync(ejectedPath, getHostPath(`/storage/${uuid}`));
  writeMountTable();
}

export function removeCard(uuid = CARD_UUID) {
  fs.renameSync(getHostPath(`/storage/${uuid}`), getHostPath(`/ejected/${uuid}`));
  writeMountTable();
}

export function listCardPaths() {
  const names = fs.readdirSync(getHostPath('/storage'));
  return names.filter((name) => name !== 'emulated').map((name) => `/storage/${name}`);
}

function writeMountTable() {
  const mountPaths = ['/storage/emulated', ...listCardPaths()];
  const lines = mountPaths.map((mountPath) => `/dev/fuse ${mountPath} fuse rw,nosuid,nodev 0 0\n`);
  fs.writeFileSync(getHostPath('/proc/self/mounts'), `tmpfs /storage tmpfs rw 0 0\n${lines.join('')}`);
}
