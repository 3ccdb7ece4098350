import { useStore } from 'zustand';

import type { VolumeUsage } from '@/lib/volumes/VolumeProvider';
import type { MountedVolume } from '@/stores/volumeStore';

import { useServices } from './useServices';

/** Undefined for a removed card or connection. */
export function useVolume(volumeId: string): MountedVolume | undefined {
  return useStore(useServices().volumes, (state) => state.volumeById[volumeId]);
}

export function useVolumeUsage(volumeId: string): VolumeUsage | undefined {
  return useStore(useServices().volumes, (state) => state.usageById[volumeId]);
}
