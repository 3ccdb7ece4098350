import type { DirectoryLocation } from './FileItem';
import { getParentPath } from './paths';

/** A volume id holds no slash and a path starts with one, so the key splits unambiguously. */
export function getLocationKey({ volumeId, path }: DirectoryLocation): string {
  return volumeId + path;
}

export function parseLocationKey(locationKey: string): DirectoryLocation {
  const pathIndex = locationKey.indexOf('/');
  return { volumeId: locationKey.slice(0, pathIndex), path: locationKey.slice(pathIndex) };
}

/** Drops every other field of a pane or an item. */
export function pickLocation({ volumeId, path }: DirectoryLocation): DirectoryLocation {
  return { volumeId, path };
}

export function getParentLocation({ volumeId, path }: DirectoryLocation): DirectoryLocation {
  return { volumeId, path: getParentPath(path) };
}
