import type { NetworkMonitor } from '@/lib/device/NetworkMonitor';

import type { VolumeProvider, VolumeTraits } from '../VolumeProvider';
import { MAX_REQUESTS_PER_HOST } from './hostQueue';
import type { HttpTransport } from './HttpTransport';

/** What a remote provider needs from the device. */
export interface RemoteEnvironment {
  transport: HttpTransport;
  network: Pick<NetworkMonitor, 'isOnline'>;
  /** Holds the spool files of native transfers, below `/spool`. Must have `getLocalUri`. */
  cacheVolume: VolumeProvider;
}

/** Where a remote volume is, and who accesses it. */
export interface RemoteAccount {
  volumeId: string;
  endpoint: string;
  container: string;
  rootPath: string;
  username: string;
  getSecret(): Promise<string>;
}

export const REMOTE_TRAITS: Omit<VolumeTraits, 'hasAtomicWrite'> = {
  isCaseSensitive: true,
  hasFatRestrictions: false,
  requiresNetwork: true,
  maxConcurrency: MAX_REQUESTS_PER_HOST,
};
