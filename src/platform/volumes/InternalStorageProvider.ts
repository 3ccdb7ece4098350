import { ExternalStorageDirectoryPath } from '@dr.pogodin/react-native-fs';
import { FileSystem } from 'react-native-file-access';

import { INTERNAL_VOLUME_ID } from '@/lib/volumes/StorageVolume';
import type { VolumeUsage } from '@/lib/volumes/VolumeProvider';

import { PathProvider } from './PathProvider';

/** What users call internal storage and Android calls primary external storage. */
export class InternalStorageProvider extends PathProvider {
  constructor() {
    super(INTERNAL_VOLUME_ID, ExternalStorageDirectoryPath);
  }

  async getUsage(): Promise<VolumeUsage> {
    const usage = await this.callNative([], () => FileSystem.df());
    return {
      freeBytes: usage.external_free ?? usage.internal_free,
      totalBytes: usage.external_total ?? usage.internal_total,
    };
  }
}
