import type { StoreApi } from 'zustand';

import type { GrantStatus, LocalStorageAccess, LocalVolume } from '@/lib/device/LocalStorageAccess';
import { VolumeError } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import type { DeviceState } from './DeviceState';
import { guardProvider } from './guardProvider';

const TREE_URI = 'content://com.android.externalstorage.documents/tree/1A2B-3C4D%3A';
const ALLOCATING_METHOD_NAMES = ['write', 'createDirectory'];
const MUTATING_METHOD_NAMES = [...ALLOCATING_METHOD_NAMES, 'delete', 'rename'];

export function createFakeLocalStorage(
  state: StoreApi<DeviceState>,
  { internal, sdCard }: Record<'internal' | 'sdCard', VolumeProvider>,
): LocalStorageAccess {
  function getGrantStatus(hasTree: boolean): GrantStatus {
    const cardState = state.getState().sdCard;
    if (cardState === 'writable' || cardState === 'full') return 'granted';
    if (!hasTree) return 'missing';
    return cardState === 'revoked' ? 'revoked' : 'granted';
  }

  function assertCardAllows(methodName: string, hasTree: boolean): void {
    const cardState = state.getState().sdCard;
    const grantStatus = getGrantStatus(hasTree);
    const message = `${methodName} failed with sdCard=${cardState} and grantStatus=${grantStatus}`;
    if (cardState === 'removed') throw new VolumeError('volumeUnavailable', message);
    if (grantStatus === 'revoked') throw new VolumeError('grantRevoked', message);
    if (grantStatus === 'missing' && MUTATING_METHOD_NAMES.includes(methodName))
      throw new VolumeError('readOnly', message);
    if (cardState === 'full' && ALLOCATING_METHOD_NAMES.includes(methodName))
      throw new VolumeError('diskFull', message);
  }

  function createCardVolume(hasTree: boolean): LocalVolume {
    return {
      id: sdCard.volumeId,
      kind: 'sd',
      label: 'SD card',
      rootUri: 'file:///storage/1A2B-3C4D',
      grantStatus: getGrantStatus(hasTree),
      provider: guardProvider(sdCard, (methodName) => assertCardAllows(methodName, hasTree)),
    };
  }

  const internalVolume: LocalVolume = {
    id: internal.volumeId,
    kind: 'internal',
    label: 'Internal storage',
    rootUri: 'file:///storage/emulated/0',
    grantStatus: 'granted',
    provider: internal,
  };

  return {
    hasPermission: async () => state.getState().hasPermission,
    async requestPermission() {
      state.setState({ hasPermission: state.getState().grantsPermission });
      return state.getState().hasPermission;
    },
    async listVolumes(treeUriByVolumeId) {
      if (state.getState().sdCard === 'removed') return [internalVolume];
      return [internalVolume, createCardVolume(sdCard.volumeId in treeUriByVolumeId)];
    },
    async pickSdCardTree() {
      const outcome = state.getState().pickerOutcome;
      if (outcome !== 'granted') return { outcome };
      state.setState({ sdCard: 'needsGrant' });
      return { outcome, treeUri: TREE_URI };
    },
  };
}
