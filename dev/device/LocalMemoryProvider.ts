import { hasVolumeErrorCode } from '@/lib/volumes/VolumeError';

import { MemoryProvider } from '../volumes/MemoryProvider';

export interface LocalFile {
  provider: MemoryProvider;
  path: string;
}

/** Gives a file a URI: a blob URL in the preview, so that images render, and any unique text in Jest. */
export type UriFactory = (file: LocalFile) => string;

/** An in-memory volume that, like Android's shared storage, has a URI for each file. */
export class LocalMemoryProvider extends MemoryProvider {
  private readonly createUri: UriFactory;

  constructor(volumeId: string, createUri: UriFactory) {
    super(volumeId);
    this.createUri = createUri;
  }

  getLocalUri(path: string): string {
    try {
      return this.createUri({ provider: this, path });
    } catch (error) {
      // A row can outlive its file, and on Android building its URI does not fail.
      if (hasVolumeErrorCode(error, 'notFound')) return 'data:,';
      throw error;
    }
  }
}
