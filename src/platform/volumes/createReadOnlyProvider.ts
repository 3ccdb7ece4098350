import { VolumeError } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import type { LocalProvider } from './LocalProvider';

export function createReadOnlyProvider(provider: LocalProvider): VolumeProvider {
  async function rejectWrite(): Promise<never> {
    throw new VolumeError('readOnly', `No write grant for volumeId=${provider.volumeId}`);
  }

  return {
    volumeId: provider.volumeId,
    traits: provider.traits,
    test: (options) => provider.test(options),
    list: (path, options) => provider.list(path, options),
    stat: (reference, options) => provider.stat(reference, options),
    read: (item, options) => provider.read(item, options),
    getLocalUri: (path) => provider.getLocalUri(path),
    computeSha256: (item, options) => provider.computeSha256(item, options),
    write: rejectWrite,
    delete: rejectWrite,
    rename: rejectWrite,
    createDirectory: rejectWrite,
  };
}
