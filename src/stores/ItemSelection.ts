import type { FileItem } from '@/lib/files/FileItem';

/** Items of one directory that an action applies to. */
export interface ItemSelection {
  items: [FileItem, ...FileItem[]];
  /** Unselected older versions, one of which becomes current if `items` are removed. */
  exposedVersions: FileItem[];
}
