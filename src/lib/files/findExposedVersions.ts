import { type FileItem, getItemKey } from './FileItem';

/**
 * The older versions that stay behind when `items` are removed from their directory, for each path whose
 * latest version is among `items`. One of them would become the current version.
 */
export function findExposedVersions(items: FileItem[], directoryItems: FileItem[]): FileItem[] {
  const latestPaths = new Set(items.filter((item) => item.versionTag === 'latest').map((item) => item.path));
  if (latestPaths.size === 0) return [];

  const itemKeys = new Set(items.map(getItemKey));
  return directoryItems.filter(
    (item) => latestPaths.has(item.path) && !item.isDir && !itemKeys.has(getItemKey(item)),
  );
}
