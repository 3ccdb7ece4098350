import { getParentPath } from '@/lib/files/paths';
import { VolumeError } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import { FakeCloudProvider } from '../../dev/volumes/FakeCloudProvider';
import { type FileTree, writeFileTree } from '../../dev/volumes/fileTrees';
import { MemoryProvider } from '../../dev/volumes/MemoryProvider';

/** Like the Storage Access Framework, renames only within one directory. */
class SafLikeProvider extends MemoryProvider {
  override async rename(item, newPath, options) {
    if (getParentPath(item.path) === getParentPath(newPath)) return super.rename(item, newPath, options);
    throw new VolumeError('unsupported', `Cannot rename path=${item.path} to another parent`);
  }
}

/** Like a WebDAV share, has `replace` and `copy` and keeps no dates. */
class ShareLikeProvider extends MemoryProvider {
  override setModifiedAt = undefined;

  constructor(volumeId: string) {
    super(volumeId, {
      isCaseSensitive: true,
      hasFatRestrictions: false,
      requiresNetwork: true,
      maxConcurrency: 5,
    });
  }

  async replace(item, targetPath) {
    this.getBytes(item.path);
    // Both calls do their work synchronously, so nothing can observe the state between them.
    await Promise.all([this.delete({ ...item, path: targetPath }), this.rename(item, targetPath)]);
    return {};
  }

  copy(item, newPath, options) {
    return this.write(newPath, { chunks: this.read(item), size: item.size }, options);
  }
}

const PROVIDER_FACTORIES = {
  localVolume: (volumeId) => new MemoryProvider(volumeId),
  safCard: (volumeId) => new SafLikeProvider(volumeId),
  share: (volumeId) => new ShareLikeProvider(volumeId),
  bucket: (volumeId) => new FakeCloudProvider(volumeId, { isVersioned: false, pageSize: 2 }),
  versionedBucket: (volumeId) => new FakeCloudProvider(volumeId, { pageSize: 2 }),
};

export type VolumeVariant = keyof typeof PROVIDER_FACTORIES;

export const VOLUME_VARIANTS = Object.keys(PROVIDER_FACTORIES) as VolumeVariant[];

let volumeCount = 0;

/** Writes `trees` in order, so in a versioned bucket a later one adds newer versions. */
export async function createVolume(variant: VolumeVariant, ...trees: FileTree[]): Promise<VolumeProvider> {
  volumeCount += 1;
  const provider = PROVIDER_FACTORIES[variant](`${variant}-${volumeCount}`);
  for (const tree of trees) await writeFileTree(provider, tree);
  return provider;
}
