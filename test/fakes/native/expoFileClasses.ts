/** The native classes that expo-file-system's `File` and `Directory` extend. */
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { hasViewer, startActivity } from './activities';
import { createDocument, deleteDocument, isContentUri, openDocument, resolveDocument } from './documentFile';
import { createNativeError } from './fakeErrors';
import { FakeFileHandle } from './FakeFileHandle';
import * as javaFile from './javaFile';
import { APPLICATION_ID, CACHE_PATH, FILES_PATH, getHostPath, normalizePath } from './nativeState';

/** `w` does not truncate. */
const OPEN_FLAGS_BY_MODE = { r: 'r', rw: 'r+', w: 'r+', wa: 'a', wt: 'w' };

/** What `java.net.URI` accepts in a path. */
const VALID_FILE_URI = /^file:\/\/(\/([\w\-.!~*'():@&=+$,;]|%[0-9a-f]{2})*)+$/i;

export function parseFileUri(uri: string) {
  if (!VALID_FILE_URI.test(uri)) throw createNativeError('ERR_UNEXPECTED', `URISyntaxException: ${uri}`);
  return normalizePath(decodeURIComponent(uri.slice('file://'.length)));
}

class FileSystemPath {
  uri: string;

  constructor(uri: string) {
    this.uri = uri;
  }

  validatePath() {}

  delete() {
    this.validatePermission('WRITE');
    const isDeleted = isContentUri(this.uri)
      ? deleteDocument(this.uri)
      : javaFile.deleteRecursively(this.getDevicePath());
    if (!isDeleted) throw createNativeError('ERR_UNABLE_TO_DELETE', `failed to delete '${this.uri}'`);
  }

  rename(newName: string) {
    if (isContentUri(this.uri)) {
      throw createNativeError('ERR_UNEXPECTED', `This method cannot be used with content URIs: ${this.uri}`);
    }
    this.validatePermission('WRITE');
    const newUri = `${path.dirname(this.uri)}/${encodeURIComponent(newName)}`;
    if (
      javaFile.statFile(parseFileUri(newUri)) ||
      !javaFile.renameFile(this.getDevicePath(), parseFileUri(newUri))
    ) {
      throw createNativeError('ERR_UNEXPECTED', `java.nio.file.FileSystemException: ${newUri}`);
    }
    this.uri = newUri;
  }

  /** Outside the app's own directories, the check is on the path itself, so it fails for a new path. */
  validatePermission(permission: 'READ' | 'WRITE') {
    if (isContentUri(this.uri)) return;
    const devicePath = this.getDevicePath();
    if (devicePath.startsWith(FILES_PATH) || devicePath.startsWith(CACHE_PATH)) return;
    if (permission === 'READ' ? javaFile.statFile(devicePath) : javaFile.canWrite(devicePath)) return;
    throw createNativeError(
      'ERR_INVALID_PERMISSION',
      `Missing '${permission}' permission for accessing the file.`,
    );
  }

  protected getDevicePath() {
    return isContentUri(this.uri) ? resolveDocument(this.uri) : parseFileUri(this.uri);
  }

  protected getStats() {
    const devicePath = this.getDevicePath();
    return devicePath ? javaFile.statFile(devicePath) : null;
  }
}

export class FileSystemFile extends FileSystemPath {
  get exists() {
    return this.getStats()?.isDirectory === false;
  }

  get size() {
    return this.getStats()?.size ?? 0;
  }

  get contentUri() {
    this.validatePermission('READ');
    return this.uri.replace('file://', `content://${APPLICATION_ID}.FileSystemFileProvider`);
  }

  create({ intermediates = false } = {}) {
    this.validatePermission('WRITE');
    if (this.exists) throw createNativeError('ERR_UNABLE_TO_CREATE', 'it already exists');
    if (intermediates) fs.mkdirSync(getHostPath(path.dirname(this.getDevicePath())), { recursive: true });
    javaFile.writeFile(this.getDevicePath(), '', 'a');
  }

  open(mode: string) {
    return new FakeFileHandle(this.openDescriptor(mode), this.getDevicePath());
  }

  async write(content: string | Uint8Array, { append = false } = {}) {
    this.validatePermission('WRITE');
    javaFile.writeFile(this.getDevicePath(), content, append ? 'a' : 'w');
  }

  async text() {
    return Buffer.concat(await this.createReadStream().toArray()).toString();
  }

  async digest(algorithm: string) {
    const hash = createHash(algorithm);
    for await (const chunk of this.createReadStream()) hash.update(chunk);
    return hash.digest('hex');
  }

  async canPreview({ mimeType }) {
    return this.exists && hasViewer(mimeType);
  }

  async preview({ mimeType }) {
    startActivity({ action: 'android.intent.action.VIEW', data: this.contentUri, type: mimeType, flags: 1 });
  }

  private createReadStream() {
    return fs.createReadStream('', { fd: this.openDescriptor('r') });
  }

  private openDescriptor(mode: string) {
    this.validatePermission(mode === 'r' ? 'READ' : 'WRITE');
    if (!isContentUri(this.uri)) return javaFile.openFile(this.getDevicePath(), OPEN_FLAGS_BY_MODE[mode]);
    if (mode !== 'rw') return openDocument(this.uri, OPEN_FLAGS_BY_MODE[mode]);
    throw createNativeError('ERR_UNSUPPORTED_CONTENT_URI_READ_WRITE', 'READ_WRITE mode is not supported');
  }
}

export class FileSystemDirectory extends FileSystemPath {
  constructor(uri: string) {
    super(uri.endsWith('/') ? uri : `${uri}/`);
  }

  get exists() {
    return this.getStats()?.isDirectory === true;
  }

  /** By path, succeeds on a taken name and leaves that file intact. */
  createFile(name: string, mimeType: string | null) {
    return this.createChild(name, mimeType ?? 'text/plain', (devicePath) =>
      javaFile.writeFile(devicePath, '', 'a'),
    );
  }

  /** By path, succeeds even when mkdir fails. */
  createDirectory(name: string) {
    return this.createChild(name, 'vnd.android.document/directory', javaFile.makeDirectory);
  }

  /** An unreadable directory lists as empty. */
  listAsRecords() {
    this.validatePermission('READ');
    const directoryPath = parseFileUri(this.uri);
    return (javaFile.listNames(directoryPath) ?? []).map((name) => ({
      uri: this.uri + encodeURIComponent(name),
      isDirectory: javaFile.statFile(`${directoryPath}/${name}`).isDirectory,
    }));
  }

  private createChild(name: string, mimeType: string, createByPath: (devicePath: string) => void) {
    this.validatePermission('WRITE');
    if (/^\.{0,2}$|[/\\]/.test(name)) {
      throw createNativeError('ERR_UNABLE_TO_CREATE', 'child name must be a single path segment');
    }
    if (!isContentUri(this.uri)) {
      createByPath(`${this.getDevicePath()}/${name}`);
      return { uri: this.uri + encodeURIComponent(name) };
    }
    const uri = createDocument(this.uri, name, mimeType);
    if (!uri) throw createNativeError('ERR_UNABLE_TO_CREATE', 'file could not be created');
    return { uri };
  }
}
