import type { FileItem, ItemReference } from '@/lib/files/FileItem';
import { ROOT_PATH } from '@/lib/files/paths';

import { assertSizeMatches } from '../chunks';
import type { RequestOptions } from '../http/HttpMessage';
import { readRemoteFile } from '../http/readRemoteFile';
import { REMOTE_TRAITS, type RemoteAccount, type RemoteEnvironment } from '../http/RemoteEnvironment';
import { sendResumable } from '../http/sendResumable';
import { getText } from '../http/xml';
import { hasVolumeErrorCode, VolumeError } from '../VolumeError';
import type {
  CallOptions,
  FileContent,
  ReadOptions,
  VolumeProvider,
  VolumeTraits,
  WriteOptions,
  WriteResult,
} from '../VolumeProvider';
import { BucketTree } from './BucketTree';
import { copyObject } from './copyObject';
import { DirectoryDeleter } from './DirectoryDeleter';
import { KeyMapper } from './KeyMapper';
import { abortUploadsOfKey, type WriteTarget } from './multipartUpload';
import { ObjectLister } from './ObjectLister';
import { formatRemoteId, NULL_VERSION_ID, type ObjectRevision, parseRemoteId } from './remoteIds';
import { parseResult, S3Client } from './S3Client';
import { uploadObject } from './uploadObject';

/** An S3-compatible bucket. A directory is a key prefix, and an empty one has a marker object. */
export class S3Provider implements VolumeProvider {
  readonly volumeId: string;
  readonly traits: VolumeTraits = { ...REMOTE_TRAITS, hasAtomicWrite: true };
  private readonly client: S3Client;
  private readonly keys: KeyMapper;
  private readonly lister: ObjectLister;
  private readonly tree: BucketTree;
  private readonly directoryDeleter: DirectoryDeleter;

  constructor(
    account: RemoteAccount,
    private readonly environment: RemoteEnvironment,
  ) {
    this.volumeId = account.volumeId;
    this.client = new S3Client(account, environment);
    this.keys = new KeyMapper(account.rootPath);
    this.lister = new ObjectLister(this.client);
    this.tree = new BucketTree(account.volumeId, this.lister, this.keys);
    this.directoryDeleter = new DirectoryDeleter(this.client, this.lister);
  }

  async test(options?: CallOptions): Promise<void> {
    try {
      await this.stat({ path: ROOT_PATH }, options);
    } catch (error) {
      // An S3 server answers a listing with NoSuchBucket, never with a plain 404.
      if (!hasVolumeErrorCode(error, 'invalidResponse', 'notFound', 'unsupported')) throw error;
      throw new VolumeError('notS3', `No bucket listing for volumeId=${this.volumeId}`, { cause: error });
    }
  }

  async list(path: string, options?: CallOptions): Promise<FileItem[]> {
    const pages: FileItem[][] = [];
    for await (const page of this.tree.listItems(path, false, options)) pages.push(page);
    return pages.flat();
  }

  listRecursively(path: string, options?: CallOptions): AsyncIterable<FileItem[]> {
    return this.tree.listItems(path, true, options);
  }

  stat(reference: ItemReference, options?: CallOptions): Promise<FileItem | null> {
    return this.tree.findItem(reference, options);
  }

  read(item: FileItem, options?: ReadOptions): AsyncIterable<Uint8Array> {
    const { versionId, etag } = parseRemoteId(item.remoteId);
    const sendGet = ({ headers, ...requestOptions }: RequestOptions) =>
      this.client.send('GET', this.keys.getKey(item.path), {
        ...requestOptions,
        query: { versionId },
        headers: etag === undefined ? headers : { ...headers, 'if-match': etag },
      });
    return readRemoteFile({ item, sendGet }, this.environment.cacheVolume, options);
  }

  write(path: string, content: FileContent, options: WriteOptions = {}): Promise<WriteResult> {
    return this.createObject(path, options, (target) => uploadObject(target, content));
  }

  copy(item: FileItem, newPath: string, options: WriteOptions = {}): Promise<WriteResult> {
    const source = { ...parseRemoteId(item.remoteId), key: this.keys.getKey(item.path), size: item.size };
    return this.createObject(newPath, options, (target) => copyObject(target, source));
  }

  async rename(item: FileItem, newPath: string, options?: CallOptions): Promise<WriteResult> {
    if (item.isDir) {
      throw new VolumeError('unsupported', `S3 cannot rename the directory at path=${item.path}`);
    }
    if (await this.stat({ path: newPath }, options)) {
      throw new VolumeError('alreadyExists', `An item exists at newPath=${newPath}`);
    }
    const { remoteId } = await this.copy(item, newPath, options);
    const copiedItem = await this.stat({ path: newPath, remoteId }, options);
    if (!copiedItem) throw new VolumeError('sizeMismatch', `The copy at newPath=${newPath} is not listed`);
    assertSizeMatches(newPath, item.size, copiedItem.size);
    await this.delete(item, options);
    return { remoteId };
  }

  async createDirectory(path: string, options?: CallOptions): Promise<void> {
    await this.client.send('PUT', this.keys.getPrefix(path), options);
  }

  async delete(item: FileItem, options?: CallOptions): Promise<void> {
    if (item.isDir) return this.directoryDeleter.deleteIfEmpty(this.keys.getPrefix(item.path), options);

    const { versionId, etag } = parseRemoteId(item.remoteId);
    // Without a unique version id, DELETE would remove whatever has replaced the item. Few servers check If-Match.
    if (etag !== undefined && !(await this.stat(item, options))) return;
    await this.client.deleteIfPresent(this.keys.getKey(item.path), { versionId }, options);
  }

  deleteRecursively({ path }: FileItem, options?: CallOptions): Promise<void> {
    return this.directoryDeleter.deleteAll(this.keys.getPrefix(path), options);
  }

  async isVersioningEnabled(options?: CallOptions): Promise<boolean> {
    // An older version that cannot be listed is lost to the user.
    if (!(await this.lister.canListVersions(this.keys.getPrefix(ROOT_PATH), options))) return false;
    try {
      const response = await this.client.send('GET', '', { ...options, query: { versioning: '' } });
      return getText(parseResult(response, 'VersioningConfiguration'), 'Status') === 'Enabled';
    } catch (error) {
      if (hasVolumeErrorCode(error, 'accessDenied', 'unsupported', 'invalidResponse')) return false;
      throw error;
    }
  }

  abortIncompleteWrites(path: string, options?: CallOptions): Promise<void> {
    return abortUploadsOfKey(this.client, this.keys.getKey(path), options);
  }

  private async createObject(
    path: string,
    options: WriteOptions,
    writeObject: (target: WriteTarget) => Promise<ObjectRevision>,
  ): Promise<WriteResult> {
    const key = this.keys.getWritableKey(path);
    const hasVersionIds = await sendResumable(options, () => this.lister.canListVersions(key, options));
    const { etag, versionId = NULL_VERSION_ID } = await writeObject({ client: this.client, key, options });
    return { remoteId: formatRemoteId(hasVersionIds ? { etag, versionId } : { etag }) };
  }
}
