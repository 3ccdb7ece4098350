import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';

import type { LocalStorageAccess, LocalVolume, TreePickResult } from '@/lib/device/LocalStorageAccess';

import type { Persistence } from './createPersistence';
import { SD_GRANTS_FORMAT, type SdGrants } from './storedFormats';
import type { VolumeStore } from './volumeStore';

interface LocalVolumesState {
  hasPermission: boolean;
  wasPermissionRefused: boolean;
  localVolumes: LocalVolume[];
  sdGrants: SdGrants;
}

/** Internal storage and SD cards, and the permissions that they need. */
export interface LocalVolumeStore extends StoreApi<LocalVolumesState> {
  /** Android sends no event for a changed permission or card, so this runs whenever the app returns. */
  refreshVolumes(): Promise<void>;
  requestPermission(): Promise<void>;
  requestSdGrant(volumeId: string): Promise<TreePickResult['outcome']>;
  /** Also discards a revoked tree, so that the card opens read-only. */
  refuseSdGrant(volumeId: string): Promise<void>;
}

export async function loadLocalVolumeStore(
  localStorage: LocalStorageAccess,
  persistence: Persistence,
  volumes: VolumeStore,
): Promise<LocalVolumeStore> {
  const storedGrants = await persistence.loadValue(SD_GRANTS_FORMAT);
  const store = createStore<LocalVolumesState>(() => ({
    hasPermission: false,
    wasPermissionRefused: false,
    localVolumes: [],
    sdGrants: storedGrants ?? { treeUriByVolumeId: {}, refusedVolumeIds: [] },
  }));
  const runSerially = pLimit(1);

  async function readVolumes(): Promise<void> {
    const { sdGrants, localVolumes: previousVolumes } = store.getState();
    const hasPermission = await localStorage.hasPermission();
    const localVolumes = hasPermission ? await localStorage.listVolumes(sdGrants.treeUriByVolumeId) : [];

    for (const { grantStatus, ...volume } of localVolumes) {
      const isGranted = grantStatus === 'granted';
      volumes.mountVolume({ ...volume, writable: isGranted, hasTrash: isGranted });
    }
    for (const { id } of previousVolumes) {
      if (!localVolumes.some((volume) => volume.id === id)) volumes.unmountVolume(id);
    }
    store.setState({ hasPermission, localVolumes });
  }

  function refreshVolumes(): Promise<void> {
    return runSerially(readVolumes);
  }

  function updateGrants(changes: Partial<SdGrants>): void {
    store.setState(({ sdGrants }) => ({ sdGrants: { ...sdGrants, ...changes } }));
    persistence.saveValue(SD_GRANTS_FORMAT, store.getState().sdGrants);
  }

  await refreshVolumes();

  return {
    ...store,
    refreshVolumes,
    async requestPermission() {
      const isGranted = await localStorage.requestPermission();
      store.setState({ wasPermissionRefused: !isGranted });
      await refreshVolumes();
    },
    async requestSdGrant(volumeId) {
      const result = await localStorage.pickSdCardTree(volumeId);
      if (result.outcome === 'granted') {
        const { treeUriByVolumeId } = store.getState().sdGrants;
        updateGrants({ treeUriByVolumeId: { ...treeUriByVolumeId, [volumeId]: result.treeUri } });
        await refreshVolumes();
      }
      return result.outcome;
    },
    async refuseSdGrant(volumeId) {
      const { refusedVolumeIds, treeUriByVolumeId } = store.getState().sdGrants;
      updateGrants({
        refusedVolumeIds: [...new Set([...refusedVolumeIds, volumeId])],
        treeUriByVolumeId: Object.fromEntries(
          Object.entries(treeUriByVolumeId).filter(([id]) => id !== volumeId),
        ),
      });
      await refreshVolumes();
    },
  };
}
