import dayjs from 'dayjs';

import { createTimeSlicer } from '@/lib/async/createTimeSlicer';
import type { KeyValueStore } from '@/lib/storage/KeyValueStore';
import type { ProviderResolver } from '@/lib/volumes/VolumeProvider';

import {
  countDirectorySizes,
  ignoreVolumeError,
  reconcileEntry,
  synchronizeVolume,
} from './synchronizeVolume';
import type { TrashStore } from './Trash';
import type { TrashEntry } from './TrashEntry';
import { createEntryFiles, deleteContainer } from './trashFiles';
import { TrashIndex } from './TrashIndex';

export interface TrashDependencies {
  getProvider: ProviderResolver;
  keyValueStore: KeyValueStore;
}

export function createTrash({ getProvider, keyValueStore }: TrashDependencies): TrashStore {
  const index = new TrashIndex(keyValueStore);
  const pendingIds = new Set<string>();

  async function synchronize(volumeId: string): Promise<void> {
    await index.load();
    const provider = getProvider(volumeId);
    await synchronizeVolume(provider, index, pendingIds);
    await countDirectorySizes(provider, index);
  }

  async function deleteForever(entries: TrashEntry[]): Promise<void> {
    await index.load();
    const yieldWhenDue = createTimeSlicer();
    const availableVolumeIds = new Set<string>();
    const errors: unknown[] = [];

    async function deleteEntry(entry: TrashEntry): Promise<void> {
      const provider = getProvider(entry.volumeId);
      if (!availableVolumeIds.has(entry.volumeId)) await provider.test();
      availableVolumeIds.add(entry.volumeId);
      await deleteContainer(provider, entry);
      await reconcileEntry(provider, index, entry);
    }

    for (const entry of entries) {
      await deleteEntry(entry).catch((error: unknown) => errors.push(error));
      await yieldWhenDue();
    }
    await index.save();
    if (errors.length > 0) throw errors[0];
  }

  return {
    getEntries: () => index.sortedEntries,
    subscribe: (listener) => index.changes.subscribe(listener),
    load: () => index.load(),
    synchronize: (volumeId) => synchronize(volumeId).catch(ignoreVolumeError),
    deleteForever,

    async purgeExpired(retentionDays) {
      await index.load();
      const cutoffTime = dayjs().subtract(retentionDays, 'day').valueOf();
      const expiredEntries = index.sortedEntries.filter(({ deletedAt }) => deletedAt < cutoffTime);
      await deleteForever(expiredEntries).catch(ignoreVolumeError);
    },

    async prepareEntry(provider, entry) {
      pendingIds.add(entry.id);
      await createEntryFiles(provider, entry);
    },

    async settleEntry(provider, entry) {
      await index.load();
      pendingIds.delete(entry.id);
      await reconcileEntry(provider, index, entry);
    },

    saveIndex: () => index.save(),
  };
}
