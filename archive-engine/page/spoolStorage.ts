import type { SpoolFile } from '../EngineEnvironment';

/** Chromium lets a terminated worker finish its synchronous work for up to 2 seconds, with its files locked. */
const UNLOCK_TIMEOUT_MS = 10_000;
const UNLOCK_POLL_INTERVAL_MS = 20;

/** Each session has one directory in the origin-private file system. Runs in a worker only. */
export async function createSpoolFile(sessionId: string): Promise<SpoolFile> {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(sessionId, { create: true });
  const file = await directory.getFileHandle(crypto.randomUUID(), { create: true });
  return file.createSyncAccessHandle();
}

export async function deleteSessionSpools(sessionId: string): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const deadline = performance.now() + UNLOCK_TIMEOUT_MS;
  while (!(await deleteUnlessLocked(root, sessionId)) && performance.now() < deadline) {
    await new Promise((resolve) => setTimeout(resolve, UNLOCK_POLL_INTERVAL_MS));
  }
}

/** Deletes what a crashed page or a killed app left behind. */
export async function deleteAbandonedSpools(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const sessionIds: string[] = [];
  for await (const sessionId of root.keys()) sessionIds.push(sessionId);
  await Promise.all(sessionIds.map((sessionId) => deleteUnlessLocked(root, sessionId)));
}

/** Returns false when a worker still has one of the session's files open. */
async function deleteUnlessLocked(root: FileSystemDirectoryHandle, sessionId: string): Promise<boolean> {
  try {
    await root.removeEntry(sessionId, { recursive: true });
    return true;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return true;
    if (error instanceof DOMException && error.name === 'NoModificationAllowedError') return false;
    throw error;
  }
}
