import type { FileItem } from '@/lib/files/FileItem';
import type { NonEmptyArray } from '@/lib/files/groupItems';
import type { RenameRequest } from '@/lib/jobs/JobRequest';

/** Items of one directory that an action applies to. */
export interface ItemSelection {
  items: NonEmptyArray<FileItem>;
  /** Unselected older versions, one of which becomes current if `items` are removed. */
  exposedVersions: FileItem[];
}

export function getAffectedItems(
  { items, exposedVersions }: ItemSelection,
  includesAllVersions: boolean,
): FileItem[] {
  return includesAllVersions ? [...items, ...exposedVersions] : items;
}

/** Gives each exposed version the new name of its latest version. */
export function addVersionRenames(request: RenameRequest, { exposedVersions }: ItemSelection): RenameRequest {
  const versionRenames = request.renames
    .filter(({ item }) => item.versionTag === 'latest')
    .flatMap(({ item: { path }, newName }) =>
      exposedVersions.filter((item) => item.path === path).map((item) => ({ item, newName })),
    );
  return { op: 'rename', renames: [...request.renames, ...versionRenames] };
}
