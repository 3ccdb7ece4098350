import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

/**
 * `granted`: writable, by path or through a saved tree. `missing`: readable by path only; writes reject with
 * `readOnly`. `revoked`: the saved tree no longer works; every call rejects with `grantRevoked`.
 */
export type GrantStatus = 'granted' | 'missing' | 'revoked';

export interface LocalVolume {
  /** Stable across restarts and across reinserting a card. */
  id: string;
  kind: 'internal' | 'sd';
  label: string;
  rootUri: string;
  grantStatus: GrantStatus;
  provider: VolumeProvider;
}

export type TreePickResult =
  { outcome: 'granted'; treeUri: string } | { outcome: 'cancelled' } | { outcome: 'wrongDirectory' };

export interface LocalStorageAccess {
  /** Whether the app has All files access (the storage permissions, on Android 10 and below). */
  hasPermission(): Promise<boolean>;
  /** Opens the system's prompt and resolves, once the user is back, to whether access was granted. */
  requestPermission(): Promise<boolean>;
  /** Internal storage first, then each mounted card. */
  listVolumes(treeUriByVolumeId: Record<string, string>): Promise<LocalVolume[]>;
  /** Opens the system's directory picker and checks that the user chose the root of this card. */
  pickSdCardTree(volumeId: string): Promise<TreePickResult>;
}
