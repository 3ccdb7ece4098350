import { VolumeError } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import { ignoreItemError } from '../runItem';

/** Rejects with `diskFull` only when the volume reports its free space. */
export async function assertFreeSpace(provider: VolumeProvider, byteCount: number): Promise<void> {
  const usage = await provider.getUsage?.().catch(ignoreItemError);
  if (usage && byteCount > usage.freeBytes) {
    const message = `volumeId=${provider.volumeId} has freeBytes=${usage.freeBytes}, needs ${byteCount}`;
    throw new VolumeError('diskFull', message);
  }
}
