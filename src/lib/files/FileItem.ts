/** Identifies one item of a volume. A bucket can hold several items with one path. */
export interface ItemReference {
  /** Absolute within the volume, with no trailing slash. The root is `/`. */
  path: string;
  /** A version id or etag that distinguishes items with the same path. */
  remoteId?: string;
}

export interface FileItem extends ItemReference {
  volumeId: string;
  name: string;
  isDir: boolean;
  /** In bytes; 0 for a directory. */
  size: number;
  /** Epoch milliseconds, or null when the volume reports no date. */
  modifiedAt: number | null;
  /** Set only when the volume holds more than one version of `path`. */
  versionTag?: 'latest' | 'older';
}

/** A directory on a volume. */
export interface DirectoryLocation {
  volumeId: string;
  path: string;
}

/** The identity of an item within its volume. NUL cannot occur in a path, so keys never collide. */
export function getItemKey({ path, remoteId }: ItemReference): string {
  return remoteId === undefined ? path : `${path}\0${remoteId}`;
}

export function isSameLocation(first: DirectoryLocation, second: DirectoryLocation): boolean {
  return first.volumeId === second.volumeId && first.path === second.path;
}
