import { Directory } from 'expo-file-system';
import { FileSystem } from 'react-native-file-access';

import type { FileItem } from '@/lib/files/FileItem';
import { getBaseName, getParentPath, ROOT_PATH } from '@/lib/files/paths';
import { VolumeError } from '@/lib/volumes/VolumeError';
import type { CallOptions, WriteResult } from '@/lib/volumes/VolumeProvider';

import { createAtUnusedPath } from './createAtUnusedPath';
import { LocalProvider } from './LocalProvider';
import { createDocumentUri, getCardMountPath, parseDocumentUri } from './uris';

/** With any other MIME type, Android appends that type's extension to the name. */
const NEW_FILE_MIME_TYPE = 'application/octet-stream';

/** An SD card that is writable only through the Storage Access Framework (SAF), with a grant for its root. */
export class SafProvider extends LocalProvider {
  private readonly treeUri: string;

  /** The card's `uuid` is also its volume id. */
  constructor(uuid: string, treeUri: string) {
    super(uuid, getCardMountPath(uuid));
    this.treeUri = treeUri;
  }

  hasGrant(): Promise<boolean> {
    return FileSystem.exists(this.getLocalUri(ROOT_PATH));
  }

  /** Lists by path: SAF needs four queries per child, and reports every failure as an empty directory. */
  override async list(path: string, options?: CallOptions): Promise<FileItem[]> {
    await this.assertAvailable();
    return super.list(path, options);
  }

  async rename({ path }: FileItem, newPath: string, options?: CallOptions): Promise<WriteResult> {
    options?.signal?.throwIfAborted();
    await createAtUnusedPath(this, newPath, async () => {
      if (getParentPath(newPath) !== getParentPath(path)) {
        throw new VolumeError('unsupported', `SAF cannot rename path=${path} to newPath=${newPath}`);
      }
      try {
        await FileSystem.mv(this.getLocalUri(path), getBaseName(newPath));
      } catch (error) {
        // Android's provider can throw after the rename, while it updates the media database.
        const isRenamed = !(await this.stat({ path })) && (await this.stat({ path: newPath }));
        if (!isRenamed) await this.throwTranslatedError(error, [path]);
      }
    });
    return {};
  }

  getLocalUri(path: string): string {
    return createDocumentUri(this.treeUri, { uuid: this.volumeId, path });
  }

  protected getNativePath(path: string): string {
    return this.getLocalUri(path);
  }

  protected async createEmptyItem(path: string, type: 'file' | 'directory'): Promise<void> {
    const parent = new Directory(this.getLocalUri(getParentPath(path)));
    const name = getBaseName(path);
    const child =
      type === 'file' ? parent.createFile(name, NEW_FILE_MIME_TYPE) : parent.createDirectory(name);
    if (parseDocumentUri(child.uri)?.path.endsWith(`/${name}`)) return;

    // Another app took the name first, so Android created `name (1)` instead.
    child.delete();
    throw new VolumeError('alreadyExists', `An item exists at path=${path}`);
  }

  protected override async assertAvailable(): Promise<void> {
    if (await this.hasGrant()) return;
    await super.assertAvailable();
    throw new VolumeError('grantRevoked', `No grant for treeUri=${this.treeUri}`);
  }
}
