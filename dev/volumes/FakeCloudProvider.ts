import type { FileItem, ItemReference } from '@/lib/files/FileItem';
import { getBaseName, getParentPath, isSameOrDescendantPath, ROOT_PATH } from '@/lib/files/paths';
import { collectBytes } from '@/lib/volumes/chunks';
import { VolumeError } from '@/lib/volumes/VolumeError';
import type {
  CallOptions,
  FileContent,
  ReadOptions,
  VolumeProvider,
  VolumeTraits,
  WriteOptions,
  WriteResult,
} from '@/lib/volumes/VolumeProvider';

import { receiveChunks, sliceIntoChunks } from './memoryContent';

interface ObjectVersion {
  remoteId: string;
  uploadedAt: number;
  bytes: Uint8Array;
}

export interface FakeCloudOptions {
  /** When false, a write replaces the object and `remoteId` is an etag. */
  isVersioned?: boolean;
  /** Items per page of `listRecursively`. */
  pageSize?: number;
}

/** An S3 bucket held in memory. A directory exists while it has a marker or a key below it. */
export class FakeCloudProvider implements VolumeProvider {
  readonly volumeId: string;
  readonly traits: VolumeTraits = {
    isCaseSensitive: true,
    hasFatRestrictions: false,
    hasAtomicWrite: true,
    requiresNetwork: true,
    maxConcurrency: 5,
  };
  private readonly isVersioned: boolean;
  private readonly pageSize: number;
  /** Newest first, and never empty. */
  private readonly versionsByPath = new Map<string, ObjectVersion[]>();
  private readonly markerPaths = new Set<string>([ROOT_PATH]);
  private uploadCount = 0;

  constructor(volumeId: string, { isVersioned = true, pageSize = 1000 }: FakeCloudOptions = {}) {
    this.volumeId = volumeId;
    this.isVersioned = isVersioned;
    this.pageSize = pageSize;
  }

  async test(options?: CallOptions): Promise<void> {
    options?.signal?.throwIfAborted();
  }

  async list(path: string, options?: CallOptions): Promise<FileItem[]> {
    options?.signal?.throwIfAborted();
    return this.listDescendants(path).filter((item) => getParentPath(item.path) === path);
  }

  async *listRecursively(path: string, options?: CallOptions): AsyncGenerator<FileItem[]> {
    options?.signal?.throwIfAborted();
    const items = this.listDescendants(path);
    for (let startIndex = 0; startIndex < items.length; startIndex += this.pageSize) {
      yield items.slice(startIndex, startIndex + this.pageSize);
      options?.signal?.throwIfAborted();
    }
  }

  async stat({ path, remoteId }: ItemReference, options?: CallOptions): Promise<FileItem | null> {
    options?.signal?.throwIfAborted();
    const items = this.createFileItems(path);
    if (remoteId !== undefined) return items.find((item) => item.remoteId === remoteId) ?? null;
    return items[0] ?? (this.isDirectory(path) ? this.createDirectoryItem(path) : null);
  }

  async *read(item: FileItem, options: ReadOptions = {}): AsyncGenerator<Uint8Array> {
    yield* sliceIntoChunks(this.getBytes(item), options);
  }

  async write(path: string, content: FileContent, options: WriteOptions = {}): Promise<WriteResult> {
    const bytes = await collectBytes(receiveChunks(path, content, options));
    if (options.isExclusive) this.assertUnused(path);
    return this.putObject(path, bytes);
  }

  async copy(item: FileItem, newPath: string, options?: WriteOptions): Promise<WriteResult> {
    options?.signal?.throwIfAborted();
    if (options?.isExclusive) this.assertUnused(newPath);
    return this.putObject(newPath, this.getBytes(item));
  }

  async delete(item: FileItem, options?: CallOptions): Promise<void> {
    options?.signal?.throwIfAborted();
    if (!item.isDir) {
      this.deleteVersion(item);
      return;
    }
    if (this.hasKeysBelow(item.path)) throw new VolumeError('notEmpty', `Keys exist below path=${item.path}`);
    this.markerPaths.delete(item.path);
  }

  async rename(item: FileItem, newPath: string, options?: CallOptions): Promise<WriteResult> {
    options?.signal?.throwIfAborted();
    if (item.isDir) throw new VolumeError('unsupported', `Cannot rename the key prefix path=${item.path}`);
    this.assertUnused(newPath);
    const result = this.putObject(newPath, this.getBytes(item));
    this.deleteVersion(item);
    return result;
  }

  async createDirectory(path: string, options?: CallOptions): Promise<void> {
    options?.signal?.throwIfAborted();
    this.markerPaths.add(path);
  }

  async isVersioningEnabled(): Promise<boolean> {
    return this.isVersioned;
  }

  /** Stores an object as another client would: at any time, and with no marker for its parents. */
  putObject(path: string, bytes: Uint8Array, uploadedAt = Date.now()): WriteResult {
    this.uploadCount += 1;
    const remoteId = `${this.isVersioned ? 'version' : 'etag'}-${this.uploadCount}`;
    const olderVersions = this.isVersioned ? this.getVersions(path) : [];
    this.versionsByPath.set(path, [{ remoteId, uploadedAt, bytes }, ...olderVersions]);
    return { remoteId };
  }

  private getVersions(path: string): ObjectVersion[] {
    return this.versionsByPath.get(path) ?? [];
  }

  private findVersion({ path, remoteId }: ItemReference): ObjectVersion | undefined {
    return this.getVersions(path).find((version) => remoteId === undefined || version.remoteId === remoteId);
  }

  private getBytes({ path, remoteId }: ItemReference): Uint8Array {
    const version = this.findVersion({ path, remoteId });
    if (version) return version.bytes;
    const code = !this.isVersioned && this.versionsByPath.has(path) ? 'sourceChanged' : 'notFound';
    throw new VolumeError(code, `No object at path=${path} with remoteId=${remoteId}`);
  }

  private deleteVersion(reference: ItemReference): void {
    const deletedVersion = this.findVersion(reference);
    const remainingVersions = this.getVersions(reference.path).filter(
      (version) => version !== deletedVersion,
    );
    if (remainingVersions.length > 0) this.versionsByPath.set(reference.path, remainingVersions);
    else this.versionsByPath.delete(reference.path);
  }

  private assertUnused(path: string): void {
    if (this.versionsByPath.has(path) || this.isDirectory(path)) {
      throw new VolumeError('alreadyExists', `An item exists at path=${path}`);
    }
  }

  private isDirectory(path: string): boolean {
    return this.markerPaths.has(path) || this.hasKeysBelow(path);
  }

  private hasKeysBelow(directoryPath: string): boolean {
    return this.listKeysBelow(directoryPath).length > 0;
  }

  private listKeysBelow(directoryPath: string): string[] {
    const paths = new Set([...this.markerPaths, ...this.versionsByPath.keys()]);
    return [...paths].filter((path) => path !== directoryPath && isSameOrDescendantPath(path, directoryPath));
  }

  /** In key order, as S3 lists: depth-first, not nearest first. */
  private listDescendants(rootPath: string): FileItem[] {
    if (!this.isDirectory(rootPath)) throw new VolumeError('notFound', `No directory at path=${rootPath}`);

    const listedDirectoryPaths = new Set([rootPath]);
    return this.listKeysBelow(rootPath)
      .sort()
      .flatMap((path) => {
        const items = this.createFileItems(path);
        let directoryPath = this.markerPaths.has(path) ? path : getParentPath(path);
        while (!listedDirectoryPaths.has(directoryPath)) {
          listedDirectoryPaths.add(directoryPath);
          items.unshift(this.createDirectoryItem(directoryPath));
          directoryPath = getParentPath(directoryPath);
        }
        return items;
      });
  }

  private createDirectoryItem(path: string): FileItem {
    return { volumeId: this.volumeId, path, name: getBaseName(path), isDir: true, size: 0, modifiedAt: null };
  }

  private createFileItems(path: string): FileItem[] {
    return this.getVersions(path).map(({ remoteId, uploadedAt, bytes }, index, versions) => ({
      volumeId: this.volumeId,
      path,
      name: getBaseName(path),
      isDir: false,
      size: bytes.length,
      modifiedAt: uploadedAt,
      remoteId,
      ...(versions.length > 1 && { versionTag: index === 0 ? 'latest' : 'older' }),
    }));
  }
}
