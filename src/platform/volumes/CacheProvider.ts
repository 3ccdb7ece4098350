import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Paths } from 'expo-file-system';

import type { VolumeUsage } from '@/lib/volumes/VolumeProvider';

import { SHARED_STORAGE_TRAITS } from './LocalProvider';
import { PathProvider } from './PathProvider';

/** The app's private cache directory. Libraries also write to its root, so callers use subdirectories. */
export class CacheProvider extends PathProvider {
  override readonly traits = { ...SHARED_STORAGE_TRAITS, isCaseSensitive: true, hasFatRestrictions: false };

  constructor() {
    super('cache', CachesDirectoryPath);
  }

  async getUsage(): Promise<VolumeUsage> {
    return { freeBytes: Paths.availableDiskSpace, totalBytes: Paths.totalDiskSpace };
  }
}
