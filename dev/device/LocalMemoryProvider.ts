import { hasVolumeErrorCode } from '@/lib/volumes/VolumeError';

import { MemoryProvider } from '../volumes/MemoryProvider';

export interface LocalFile {
  provider: MemoryProvider;
  path: string;
}

/** Gives a file a URI: a blob URL in the preview, so that pictures show, and any unique text in Jest. */
export type UriFactory = (file: LocalFile) => string;

/** An in-memory volume that, like the phone's own storage, has a URI for each file. */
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
      // A row can outlive its file, and on the phone building its URI does not fail.
      if (hasVolumeErrorCode(error, 'notFound')) return 'data:,';
      throw error;
    }
  }
}
