import type { FileItem, ItemReference } from '@/lib/files/FileItem';
import { groupBy } from '@/lib/files/groupItems';
import { getBaseName, getParentPath, ROOT_PATH } from '@/lib/files/paths';

import { VolumeError } from '../VolumeError';
import type { CallOptions } from '../VolumeProvider';
import { isFileKey, type KeyMapper } from './KeyMapper';
import type { ObjectLister } from './ObjectLister';
import { getListedKeys, type ObjectEntry } from './parseListingPage';
import { formatRemoteId } from './remoteIds';

/** A key comes first among the keys that it prefixes, so a short page usually holds all of its versions. */
const STAT_PAGE_SIZE = 10;

/** Presents a bucket's flat keys as a tree of `FileItem`s, with one item for each version of a live key. */
export class BucketTree {
  constructor(
    private readonly volumeId: string,
    private readonly lister: ObjectLister,
    private readonly keys: KeyMapper,
  ) {}

  /** Yields pages of the items below `path`. A directory comes once, before its children. */
  async *listItems(path: string, isRecursive: boolean, options?: CallOptions): AsyncGenerator<FileItem[]> {
    const prefix = this.keys.getPrefix(path);
    const directoryPaths = new Set([path]);
    let exists = path === ROOT_PATH;
    // The versions of a page's last key can continue on the next page.
    let deferredEntries: ObjectEntry[] = [];

    for await (const page of this.lister.listPages({ prefix, isRecursive }, options)) {
      const listedKeys = getListedKeys(page);
      exists ||= listedKeys.length > 0;
      const directoryPrefixes = new Set(listedKeys.map(getDirectoryPrefix));
      const histories = [...groupBy([...deferredEntries, ...page.entries], ({ key }) => key).values()];
      deferredEntries = page.isLast ? [] : (histories.pop() ?? []);
      yield [
        ...[...directoryPrefixes].flatMap((directoryPrefix) =>
          this.createNewDirectories(this.keys.getPath(directoryPrefix), directoryPaths),
        ),
        ...histories.flatMap((history) => this.createVersionItems(history)),
      ];
    }
    if (!exists) throw new VolumeError('notFound', `No key has prefix=${prefix}`);
  }

  /** Uses listings, not HEAD, so that ids and dates equal those of `listItems` and failures have a body. */
  async findItem({ path, remoteId }: ItemReference, options?: CallOptions): Promise<FileItem | null> {
    const versions = this.createVersionItems(await this.fetchHistory(this.keys.getKey(path), options));
    if (remoteId !== undefined) return versions.find((version) => version.remoteId === remoteId) ?? null;
    return versions[0] ?? ((await this.hasDirectory(path, options)) ? this.createDirectoryItem(path) : null);
  }

  private async fetchHistory(key: string, options?: CallOptions): Promise<ObjectEntry[]> {
    if (!isFileKey(key) || key === this.keys.getKey(ROOT_PATH)) return [];
    const history: ObjectEntry[] = [];
    const request = { prefix: key, isRecursive: false, pageSize: STAT_PAGE_SIZE };
    for await (const page of this.lister.listPages(request, options)) {
      history.push(...page.entries.filter((entry) => entry.key === key));
      if (getListedKeys(page).some((listedKey) => listedKey !== key)) break;
    }
    return history;
  }

  private async hasDirectory(path: string, options?: CallOptions): Promise<boolean> {
    const prefix = this.keys.getPrefix(path);
    for await (const page of this.lister.listPages({ prefix, isRecursive: false, pageSize: 1 }, options)) {
      if (getListedKeys(page).length > 0) return true;
    }
    return path === ROOT_PATH;
  }

  /** The directory at `path` and its ancestors, outermost first, without those in `knownPaths`, which it extends. */
  private createNewDirectories(path: string, knownPaths: Set<string>): FileItem[] {
    if (knownPaths.has(path)) return [];
    knownPaths.add(path);
    return [...this.createNewDirectories(getParentPath(path), knownPaths), this.createDirectoryItem(path)];
  }

  private createDirectoryItem(path: string): FileItem {
    return { volumeId: this.volumeId, path, name: getBaseName(path), isDir: true, size: 0, modifiedAt: null };
  }

  /** Newest first. Empty for a directory marker, and for a key whose newest entry is a delete marker. */
  private createVersionItems(history: ObjectEntry[]): FileItem[] {
    // SeaweedFS can flag two entries as the latest, and some servers list delete markers after all versions.
    const latest = history.find((entry) => entry.isLatest) ?? history[0];
    if (!latest || latest.isDeleteMarker || !isFileKey(latest.key)) return [];

    const path = this.keys.getPath(latest.key);
    const file = { volumeId: this.volumeId, path, name: getBaseName(path), isDir: false };
    const versions = [latest, ...history.filter((entry) => entry !== latest && !entry.isDeleteMarker)];
    return versions.map((entry) => {
      const item: FileItem = {
        ...file,
        size: entry.size,
        modifiedAt: entry.modifiedAt,
        remoteId: formatRemoteId(entry),
      };
      if (versions.length > 1) item.versionTag = entry === latest ? 'latest' : 'older';
      return item;
    });
  }
}

/** The prefix of the directory that `key` is the marker of, or lies in. */
function getDirectoryPrefix(key: string): string {
  return key.slice(0, key.lastIndexOf('/') + 1);
}
