/** AndroidX's `DocumentFile` over the external storage provider. It reports each failure as false, null or empty. */
import fs from 'node:fs';
import path from 'node:path';

import { createNativeError } from './fakeErrors';
import { FAT_RESERVED_CHARACTERS, listNames, statFile } from './javaFile';
import { CARD_UUID, nativeState, getHostPath } from './nativeState';
import { clearNameIndexes } from './resolveIgnoringCase';

const TREE_URI_PREFIX = 'content://com.android.externalstorage.documents/tree/';

/** Persists a grant, and returns its tree URI as Expo's picker spells it. */
export function grantTree(treeId = `${CARD_UUID}:`) {
  nativeState.grantedTreeIds.add(treeId);
  return `${TREE_URI_PREFIX}${encodeURIComponent(treeId)}/`;
}

export function isContentUri(uri: string) {
  return uri.startsWith('content://');
}

/** The device path of an existing document in a granted tree, else null. Without a document id, the tree's root. */
export function resolveDocument(uri: string) {
  const [treeId, keyword, lastId] = uri.slice(TREE_URI_PREFIX.length).split('/').map(decodeURIComponent);
  const documentId = keyword === 'document' ? lastId : treeId;
  if (!nativeState.grantedTreeIds.has(treeId) || !documentId.startsWith(treeId)) return null;
  const devicePath = path.posix.resolve('/storage', documentId.replace(':', '/'));
  return statFile(devicePath) ? devicePath : null;
}

export function openDocument(uri: string, flags: string) {
  const devicePath = resolveDocument(uri);
  if (!devicePath) throw createNativeError('ERR_UNEXPECTED', `java.io.FileNotFoundException: ${uri}`);
  return fs.openSync(getHostPath(devicePath), flags);
}

/** Returns the new document's URI. */
export function createDocument(parentUri: string, name: string, mimeType: string) {
  const parentPath = resolveDocument(parentUri);
  if (!parentPath || !listNames(parentPath) || nativeState.errnoByOperation.create) return null;

  const needsExtension = mimeType === 'text/plain' && !name.endsWith('.txt');
  const devicePath = createUniquePath(parentPath, needsExtension ? `${name}.txt` : name);
  if (mimeType === 'vnd.android.document/directory') fs.mkdirSync(getHostPath(devicePath));
  else fs.writeFileSync(getHostPath(devicePath), '');

  const [encodedTreeId] = parentUri.slice(TREE_URI_PREFIX.length).split('/');
  const documentId = devicePath.replace(/^\/storage\/([^/]+)\//, '$1:');
  return `${TREE_URI_PREFIX}${encodedTreeId}/document/${encodeURIComponent(documentId)}`;
}

export function renameDocument(uri: string, newName: string) {
  const devicePath = resolveDocument(uri);
  if (!devicePath || nativeState.errnoByOperation.rename) return false;
  fs.renameSync(getHostPath(devicePath), getHostPath(createUniquePath(path.dirname(devicePath), newName)));
  clearNameIndexes();
  return true;
}

/** Always recursive. */
export function deleteDocument(uri: string) {
  const devicePath = resolveDocument(uri);
  if (!devicePath || nativeState.deniedDirectoryPaths.has(devicePath)) return false;
  fs.rmSync(getHostPath(devicePath), { recursive: true });
  return true;
}

/** The provider replaces reserved characters, and numbers a taken name instead of failing. */
function createUniquePath(parentPath: string, requestedName: string) {
  const { name, ext } = path.parse(requestedName.replace(FAT_RESERVED_CHARACTERS, '_').replaceAll('/', '_'));
  let devicePath = `${parentPath}/${name}${ext}`;
  for (let copyNumber = 1; statFile(devicePath); copyNumber += 1) {
    devicePath = `${parentPath}/${name} (${copyNumber})${ext}`;
  }
  return devicePath;
}
