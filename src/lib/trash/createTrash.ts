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

const MAX_PLAUSIBLE_OVERDUE_DAYS = 365;

export interface TrashDependencies {
  getProvider: ProviderResolver;
  keyValueStore: KeyValueStore;
}

export function createTrash({ getProvider, keyValueStore }: TrashDependencies): TrashStore {
  const index = new TrashIndex(keyValueStore);
  const pendingIds = new Set<string>();
  const purgeExemptIds = new Set<string>();

  async function synchronizeIndex(volumeId: string): Promise<void> {
    await index.loadEntries();
    const provider = getProvider(volumeId);
    await synchronizeVolume(provider, index, pendingIds);
    await countDirectorySizes(provider, index);
  }

  async function deleteForever(entries: TrashEntry[]): Promise<void> {
    await index.loadEntries();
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
    await index.saveEntries();
    if (errors.length > 0) throw errors[0];
  }

  async function purgeExpired(retentionDays: number): Promise<void> {
    await index.loadEntries();
    const now = dayjs();
    const expiryTime = now.subtract(retentionDays, 'day').valueOf();
    const maxPlausibleAgeMs = now.diff(dayjs(expiryTime).subtract(MAX_PLAUSIBLE_OVERDUE_DAYS, 'day'));
    const expiredEntries: TrashEntry[] = [];
    for (const entry of index.sortedEntries) {
      const startTime = entry.retentionStartedAt ?? entry.deletedAt;
      if (Math.abs(now.valueOf() - startTime) > maxPlausibleAgeMs) {
        index.setEntry({ ...entry, retentionStartedAt: now.valueOf() });
      } else if (startTime < expiryTime && !purgeExemptIds.has(entry.id)) {
        expiredEntries.push(entry);
      }
    }
    await deleteForever(expiredEntries).catch(ignoreVolumeError);
  }

  return {
    getEntries: () => index.sortedEntries,
    subscribe: (listener) => index.changes.subscribe(listener),
    loadIndex: () => index.loadEntries(),
    synchronizeIndex: (volumeId) => synchronizeIndex(volumeId).catch(ignoreVolumeError),
    deleteForever,
    purgeExpired,
    hasEntry: (entryId) => index.loadEntries().then(() => index.hasEntry(entryId)),

    exemptFromPurge(entries) {
      for (const { id } of entries) purgeExemptIds.add(id);
    },

    async prepareEntry(provider, entry) {
      pendingIds.add(entry.id);
      await createEntryFiles(provider, entry);
    },

    async reconcileEntry(provider, entry) {
      await index.loadEntries();
      pendingIds.delete(entry.id);
      await reconcileEntry(provider, index, entry);
    },

    saveIndex: () => index.saveEntries(),
  };
}
