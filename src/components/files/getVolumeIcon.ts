import type { IconName } from '@/components/ui/Icon';
import type { VolumeKind } from '@/lib/volumes/StorageVolume';

const VOLUME_ICONS: Record<VolumeKind, IconName> = {
  internal: 'cellphone',
  sd: 'micro-sd',
  share: 'nas',
  cloud: 'cloud-outline',
  archive: 'folder-zip-outline',
};

/** `kind` is undefined for a removed volume. */
export function getVolumeIcon(kind: VolumeKind | undefined): IconName {
  return kind ? VOLUME_ICONS[kind] : 'folder-alert-outline';
}
