import type { StoreApi } from 'zustand';

import { waitForDuration } from '@/lib/async/waitForDuration';
import type { SecretReader } from '@/lib/connections/Connection';
import { VolumeError } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import type { DeviceState } from './DeviceState';
import { guardProvider } from './guardProvider';

interface SampleServerOptions {
  state: StoreApi<DeviceState>;
  readSecret: SecretReader;
  expectedSecret: string | undefined;
}

/** Gives an in-memory volume the latency and the failures of a server. */
export function connectSampleServer(
  volume: VolumeProvider,
  { state, readSecret, expectedSecret }: SampleServerOptions,
): VolumeProvider {
  return guardProvider(volume, async (methodName) => {
    const { isOnline, areServersUp, remoteLatencyMs } = state.getState();
    const message = `${methodName} failed on volumeId=${volume.volumeId}`;
    if (!isOnline) throw new VolumeError('offline', message);
    if (!areServersUp) throw new VolumeError('unreachable', message);

    const secret = await readSecret();
    if (secret !== expectedSecret)
      throw new VolumeError(secret === null ? 'secretMissing' : 'accessDenied', message);
    if (remoteLatencyMs > 0) await waitForDuration(remoteLatencyMs);
  });
}
