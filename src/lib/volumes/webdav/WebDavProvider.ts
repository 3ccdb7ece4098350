import type { FileItem, ItemReference } from '@/lib/files/FileItem';
import { isHiddenName } from '@/lib/files/names';
import { getBaseName, getParentPath, joinPath, ROOT_PATH } from '@/lib/files/paths';
import { TEMPORARY_NAME_SUFFIX } from '@/lib/files/visibility';
import { createId } from '@/lib/storage/createId';

import { createByteContent } from '../chunks';
import type { RequestOptions } from '../http/HttpMessage';
import { readRemoteFile } from '../http/readRemoteFile';
import { REMOTE_TRAITS, type RemoteAccount, type RemoteEnvironment } from '../http/RemoteEnvironment';
import { sendResumable } from '../http/sendResumable';
import { hasVolumeErrorCode, isConnectivityError, VolumeError } from '../VolumeError';
import type {
  CallOptions,
  FileContent,
  ReadOptions,
  VolumeProvider,
  VolumeTraits,
  WriteOptions,
  WriteResult,
} from '../VolumeProvider';
import { isChildOf, type WebDavResource } from './parseMultistatus';
import { uploadFile } from './uploadFile';
import { createWebDavError, isCompleteSuccess, WebDavClient } from './WebDavClient';

/** A WebDAV share. It has no `replace`, because a MOVE that overwrites deletes the target first. */
export class WebDavProvider implements VolumeProvider {
  readonly volumeId: string;
  readonly traits: VolumeTraits = { ...REMOTE_TRAITS, hasAtomicWrite: false };
  private readonly client: WebDavClient;
  /** Null until a listing or a probe has shown it. */
  private listsDotFiles: boolean | null = null;

  constructor(
    account: RemoteAccount,
    private readonly environment: RemoteEnvironment,
  ) {
    this.volumeId = account.volumeId;
    this.client = new WebDavClient(account, environment);
  }

  async test(options?: CallOptions): Promise<void> {
    const message = `No WebDAV directory at the root of volumeId=${this.volumeId}`;
    try {
      const root = await this.stat({ path: ROOT_PATH }, options);
      if (!root?.isDir) throw new VolumeError('containerNotFound', message);
    } catch (error) {
      if (!hasVolumeErrorCode(error, 'invalidResponse')) throw error;
      throw new VolumeError('notWebDav', message, { cause: error });
    }
  }

  async list(path: string, options?: CallOptions): Promise<FileItem[]> {
    const result = await this.client.findProperties({ path, isDir: true }, 1, options);
    if (!result?.resource.isDir) throw new VolumeError('notFound', `No directory at path=${path}`);

    const items = result.children
      .filter((child) => isChildOf(child, result.resource.segments))
      .map((child) => this.createItem(joinPath(path, getSafeName(child)), child));
    if (items.some((item) => isHiddenName(item.name))) this.listsDotFiles = true;
    return items;
  }

  async stat({ path }: ItemReference, options?: CallOptions): Promise<FileItem | null> {
    const result = await this.client.findProperties({ path, isDir: path === ROOT_PATH }, 0, options);
    return result && this.createItem(path, result.resource);
  }

  read(item: FileItem, options?: ReadOptions): AsyncIterable<Uint8Array> {
    const sendGet = (requestOptions: RequestOptions) => this.client.sendOrThrow('GET', item, requestOptions);
    return readRemoteFile({ item, sendGet }, this.environment.cacheVolume, options);
  }

  async write(path: string, content: FileContent, options: WriteOptions = {}): Promise<WriteResult> {
    await uploadFile({ client: this.client, path, options }, content, this.environment.cacheVolume);
    return {};
  }

  /** DELETE is recursive, so the resource is inspected first. */
  async delete(item: FileItem, options?: CallOptions): Promise<void> {
    const result = await this.client.findProperties(item, item.isDir ? 1 : 0, options);
    if (!result) return;
    if (result.resource.isDir !== item.isDir) {
      throw new VolumeError(
        'sourceChanged',
        `The item at path=${item.path} no longer has isDir=${item.isDir}`,
      );
    }
    // Some servers omit dot files from their listings.
    if (item.isDir && (result.children.length > 0 || this.listsDotFiles === false)) {
      throw new VolumeError('notEmpty', `The directory at path=${item.path} is not known to be empty`);
    }
    if (item.isDir && this.listsDotFiles === null) {
      this.listsDotFiles = await this.probeDotFileListing(item, options);
      return this.delete(item, options);
    }
    await this.deleteRecursively(item, options);
  }

  async deleteRecursively(item: FileItem, options?: CallOptions): Promise<void> {
    const response = await this.client.send('DELETE', item, options);
    if (response.status !== 404 && !isCompleteSuccess(response)) throw createWebDavError(response);
  }

  async rename(item: FileItem, newPath: string, options?: CallOptions): Promise<WriteResult> {
    await this.copyOrMove('MOVE', item, newPath, options);
    return {};
  }

  async copy(item: FileItem, newPath: string, options: WriteOptions = {}): Promise<WriteResult> {
    let isRepeated = false;
    await sendResumable(options, async () => {
      // The attempt that lost its connection can have left a file, which `Overwrite: F` would refuse.
      if (isRepeated) await this.delete({ ...item, path: newPath }, { signal: options.signal });
      isRepeated = true;
      await this.copyOrMove('COPY', item, newPath, { signal: options.signal });
    });
    options.onProgress?.(item.size);
    return {};
  }

  async createDirectory(path: string, options?: CallOptions): Promise<void> {
    const response = await this.client.send('MKCOL', { path, isDir: true }, options);
    if (isCompleteSuccess(response)) return;

    // 405 means either a taken name or a read-only server, and Apache returns 404 for the name of a file.
    const existingItem = [404, 405].includes(response.status) ? await this.stat({ path }, options) : null;
    if (!existingItem) throw createWebDavError(response);
    const isOwnDirectory = existingItem.isDir && response.wasRetried;
    if (!isOwnDirectory) throw new VolumeError('alreadyExists', `An item exists at path=${path}`);
  }

  private async copyOrMove(
    method: 'COPY' | 'MOVE',
    item: FileItem,
    newPath: string,
    options?: CallOptions,
  ): Promise<void> {
    // nginx and rclone empty a file that is copied onto itself.
    if (newPath === item.path) throw new VolumeError('alreadyExists', `newPath equals path=${item.path}`);
    const serverCopyByteCount = method === 'COPY' ? item.size : 0;
    const response = await this.client.sendToDestination(method, item, newPath, {
      ...options,
      serverCopyByteCount,
    });
    if (isCompleteSuccess(response)) return;

    const error = createWebDavError(response);
    const isConclusive = response.status === 401 || (response.status === 412 && !response.wasRetried);
    if (isConclusive || isConnectivityError(error)) throw error;

    // Servers report a missing source, a missing parent and a taken name with any of 400, 403, 409 and 500.
    const [source, target, parent] = await Promise.all(
      [item.path, newPath, getParentPath(newPath)].map((path) => this.stat({ path }, options)),
    );
    const hasMatchingTarget = target?.isDir === item.isDir && target.size === item.size;
    if (response.wasRetried && hasMatchingTarget && (method === 'COPY' || !source)) return;
    if (!source || !parent) throw new VolumeError('notFound', error.message);
    throw target && error.code !== 'diskFull' ? new VolumeError('alreadyExists', error.message) : error;
  }

  private async probeDotFileListing(directory: FileItem, options?: CallOptions): Promise<boolean> {
    const path = joinPath(directory.path, `.${createId()}${TEMPORARY_NAME_SUFFIX}`);
    try {
      await this.write(path, createByteContent(new Uint8Array()), options);
    } catch (error) {
      // A server that refuses dot files can hold some that were put there in another way.
      if (hasVolumeErrorCode(error, 'accessDenied', 'notFound')) return false;
      throw error;
    }
    try {
      return (await this.list(directory.path, options)).some((item) => item.path === path);
    } finally {
      await this.client.sendOrThrow('DELETE', { path, isDir: false });
    }
  }

  private createItem(path: string, { isDir, size, modifiedAt }: WebDavResource): FileItem {
    return { volumeId: this.volumeId, path, name: getBaseName(path), isDir, size, modifiedAt };
  }
}

/** A slash or a dot segment would address another resource, so it stays percent-encoded. */
function getSafeName({ segments }: WebDavResource): string {
  const name = segments.at(-1) ?? '';
  if (name === '.' || name === '..') return name.replace('.', '%2E');
  return name.replaceAll('/', '%2F');
}
