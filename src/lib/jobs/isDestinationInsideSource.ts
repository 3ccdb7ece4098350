import type { DirectoryLocation, FileItem } from '@/lib/files/FileItem';
import { getComparisonKey, type NameRules } from '@/lib/files/names';
import { isSameOrDescendantPath } from '@/lib/files/paths';

/** True when `destination` is one of the source directories or lies below one. */
export function isDestinationInsideSource(
  sources: FileItem[],
  destination: DirectoryLocation,
  rules: NameRules,
): boolean {
  const destinationKey = getComparisonKey(destination.path, rules);
  return sources.some(
    (source) =>
      source.isDir &&
      source.volumeId === destination.volumeId &&
      isSameOrDescendantPath(destinationKey, getComparisonKey(source.path, rules)),
  );
}
