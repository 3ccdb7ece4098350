import { forEachConcurrently } from '@/lib/async/forEachConcurrently';
import { groupBy } from '@/lib/files/groupItems';

import { MAX_REQUESTS_PER_HOST } from '../http/hostQueue';
import { VolumeError } from '../VolumeError';
import type { CallOptions } from '../VolumeProvider';
import type { ObjectLister } from './ObjectLister';
import type { ObjectEntry } from './parseListingPage';
import type { S3Client } from './S3Client';

/** Deletes the versions and delete markers below a prefix, since any one of them keeps the directory listed. */
export class DirectoryDeleter {
  constructor(
    private readonly client: S3Client,
    private readonly lister: ObjectLister,
  ) {}

  deleteAll(prefix: string, options?: CallOptions): Promise<void> {
    return this.deleteEntries(prefix, () => true, options);
  }

  /** The older versions of a deleted key are not shown, but they count as content. */
  deleteIfEmpty(prefix: string, options?: CallOptions): Promise<void> {
    const isMarker = ({ key, size, isDeleteMarker }: ObjectEntry) =>
      isDeleteMarker || (key === prefix && size === 0);
    return this.deleteEntries(prefix, isMarker, options);
  }

  /** Lists in full first, and deletes nothing unless every entry may be deleted. */
  private async deleteEntries(
    prefix: string,
    canDelete: (entry: ObjectEntry) => boolean,
    options?: CallOptions,
  ): Promise<void> {
    const pages: ObjectEntry[][] = [];
    for await (const { entries } of this.lister.listPages({ prefix, isRecursive: true }, options)) {
      const keptEntry = entries.find((entry) => !canDelete(entry));
      if (keptEntry) throw new VolumeError('notEmpty', `prefix=${prefix} holds key=${keptEntry.key}`);
      pages.push(entries);
    }
    const histories = [...groupBy(pages.flat().reverse(), ({ key }) => key).values()];
    await forEachConcurrently(histories, MAX_REQUESTS_PER_HOST, async (oldestFirst) => {
      // In sequence, so that an interrupted delete never makes an older version current.
      for (const { key, versionId } of oldestFirst) {
        await this.client.deleteIfPresent(key, { versionId }, options);
      }
    });
  }
}
