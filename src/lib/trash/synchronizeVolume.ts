import { forEachConcurrently } from '@/lib/async/forEachConcurrently';
import { sumSizes } from '@/lib/files/sumSizes';
import { TRASH_DIRECTORY_PATH } from '@/lib/files/visibility';
import { VolumeError } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';
import { walkTree } from '@/lib/volumes/walkTree';

import type { TrashEntry } from './TrashEntry';
import { deleteEntryFiles, readRecord } from './trashFiles';
import type { TrashIndex } from './TrashIndex';
import { getRecordPath } from './trashLayout';

/** A rejection handler for maintenance, which the next startup or visit to the trash repeats. */
export function ignoreVolumeError(error: unknown): void {
  if (!(error instanceof VolumeError)) throw error;
}

/** Indexes the entry when its item exists, and otherwise removes its index entry, container and record. */
export async function reconcileEntry(
  provider: VolumeProvider,
  index: TrashIndex,
  entry: TrashEntry,
): Promise<void> {
  const wasIndexed = index.hasEntry(entry.id);
  if (await provider.stat({ path: entry.trashPath })) {
    if (!wasIndexed) index.setEntry(entry);
    return;
  }
  index.removeEntry(entry.id);
  await deleteEntryFiles(provider, entry);
}

/** `pendingIds` are the entries whose items a running job is still moving. */
export async function synchronizeVolume(
  provider: VolumeProvider,
  index: TrashIndex,
  pendingIds: ReadonlySet<string>,
): Promise<void> {
  // Every path of an absent card looks missing.
  await provider.test();
  const indexedEntries = getVolumeEntries(provider, index);
  const indexedRecordPaths = new Set(indexedEntries.map(({ id }) => getRecordPath(id)));
  const trashDirectory = await provider.stat({ path: TRASH_DIRECTORY_PATH });
  const children = trashDirectory?.isDir ? await provider.list(TRASH_DIRECTORY_PATH) : [];

  async function reconcileUnlessPending(entry: TrashEntry | null): Promise<void> {
    if (entry && !pendingIds.has(entry.id)) await reconcileEntry(provider, index, entry);
  }

  await forEachOnVolume(provider, indexedEntries, reconcileUnlessPending);
  await forEachOnVolume(provider, children, async (child) => {
    if (!indexedRecordPaths.has(child.path)) await reconcileUnlessPending(await readRecord(provider, child));
  });
  await index.saveEntries();
}

export async function countDirectorySizes(provider: VolumeProvider, index: TrashIndex): Promise<void> {
  const uncountedEntries = getVolumeEntries(provider, index).filter(({ isDir, size }) => isDir && size === 0);
  await forEachOnVolume(provider, uncountedEntries, async (entry) => {
    let size = 0;
    for await (const step of walkTree(provider, entry.trashPath)) {
      if (step.kind === 'items') size += sumSizes(step.items);
    }
    if (size > 0 && index.hasEntry(entry.id)) index.setEntry({ ...entry, size });
  });
  await index.saveEntries();
}

function getVolumeEntries(provider: VolumeProvider, index: TrashIndex): TrashEntry[] {
  return index.sortedEntries.filter(({ volumeId }) => volumeId === provider.volumeId);
}

function forEachOnVolume<Value>(
  provider: VolumeProvider,
  values: Value[],
  action: (value: Value) => Promise<void>,
): Promise<void> {
  return forEachConcurrently(values, provider.traits.maxConcurrency, (value) =>
    action(value).catch(ignoreVolumeError),
  );
}
