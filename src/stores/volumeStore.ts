import { createStore, type StoreApi } from 'zustand';

import type { VolumeLabelResolver } from '@/lib/text/locationText';
import type { StorageVolume } from '@/lib/volumes/StorageVolume';
import { VolumeError } from '@/lib/volumes/VolumeError';
import type { ProviderResolver, VolumeProvider, VolumeUsage } from '@/lib/volumes/VolumeProvider';

export interface MountedVolume extends StorageVolume {
  provider: VolumeProvider;
}

interface VolumesState {
  volumeById: Partial<Record<string, MountedVolume>>;
  /** Absent for a volume that reports no usage. */
  usageById: Partial<Record<string, VolumeUsage>>;
}

/** Every volume that can be used now, whatever its kind. */
export interface VolumeStore extends StoreApi<VolumesState> {
  /** Replaces a mounted volume of the same id. */
  mountVolume(volume: MountedVolume): void;
  unmountVolume(volumeId: string): void;
  findVolume(volumeId: string): MountedVolume | undefined;
  refreshUsage(volumeId: string): Promise<void>;
  getProvider: ProviderResolver;
  /** Also knows volumes that have been unmounted since startup, which finished jobs still name. */
  getLabel: VolumeLabelResolver;
}

export function createVolumeStore(): VolumeStore {
  const store = createStore<VolumesState>(() => ({ volumeById: {}, usageById: {} }));
  const labelById = new Map<string, string>();

  function setVolume(volumeId: string, volume: MountedVolume | undefined): void {
    store.setState(({ volumeById }) => ({ volumeById: { ...volumeById, [volumeId]: volume } }));
  }

  function findVolume(volumeId: string): MountedVolume | undefined {
    return store.getState().volumeById[volumeId];
  }

  return {
    ...store,
    mountVolume(volume) {
      labelById.set(volume.id, volume.label);
      setVolume(volume.id, volume);
    },
    unmountVolume: (volumeId) => setVolume(volumeId, undefined),
    findVolume,
    async refreshUsage(volumeId) {
      const usage = await findVolume(volumeId)?.provider.getUsage?.();
      if (usage) store.setState(({ usageById }) => ({ usageById: { ...usageById, [volumeId]: usage } }));
    },
    getProvider(volumeId) {
      const volume = findVolume(volumeId);
      if (!volume) throw new VolumeError('volumeUnavailable', `No mounted volume has volumeId=${volumeId}`);
      return volume.provider;
    },
    getLabel: (volumeId) => labelById.get(volumeId) ?? 'Removed storage',
  };
}
