/** A location on a removable volume. `uuid` is its file system's id, such as `1A2B-3C4D`. */
interface CardLocation {
  uuid: string;
  path: string;
}

/** Captures the last document id, `<uuid>:<relative path>`. Expo appends a slash to a directory's URI. */
const EXTERNAL_STORAGE_URI =
  /^content:\/\/com\.android\.externalstorage\.documents\/tree\/(?:[^/]+\/document\/)?([^/]+?)%3A([^/]*)\/?$/;

export function getCardMountPath(uuid: string): string {
  return `/storage/${uuid}`;
}

/** Expo's own path joining leaves `[`, `]` and `|` unencoded, and its native code then throws. */
export function createFileUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

export function createDocumentUri(treeUri: string, { uuid, path }: CardLocation): string {
  return `${treeUri.replace(/\/$/, '')}/document/${encodeURIComponent(`${uuid}:${path.slice(1)}`)}`;
}

/** Null unless `uri` is a tree or document URI of Android's external storage provider. */
export function parseDocumentUri(uri: string): CardLocation | null {
  const [, uuid, encodedPath] = EXTERNAL_STORAGE_URI.exec(uri) ?? [];
  if (uuid === undefined || encodedPath === undefined) return null;
  return { uuid, path: `/${decodeURIComponent(encodedPath)}` };
}
