import type { DirectoryLocation } from '@/lib/files/FileItem';
import { getBaseName, splitPath } from '@/lib/files/paths';

export type VolumeLabelResolver = (volumeId: string) => string;

/** The directory's name, or the volume's label at its root. */
export function formatLocationName(location: DirectoryLocation, getVolumeLabel: VolumeLabelResolver): string {
  return getBaseName(location.path) || getVolumeLabel(location.volumeId);
}

/** `Internal storage › DCIM › Camera`. */
export function formatLocationPath(location: DirectoryLocation, getVolumeLabel: VolumeLabelResolver): string {
  return [getVolumeLabel(location.volumeId), ...splitPath(location.path)].join(' › ');
}
