import type { ReactElement } from 'react';

import type { FileItem } from '@/lib/files/FileItem';
import { getFileCategory } from '@/lib/files/fileTypes';

import { DirectoryIcon } from './DirectoryIcon';
import { FileTypeIcon } from './FileTypeIcon';
import { Thumbnail } from './Thumbnail';

interface ItemIconProps {
  item: FileItem;
  size?: number;
  /** Makes a thumbnail fill its parent, as in a grid tile. */
  fillsParent?: boolean;
}

/** A thumbnail for a local image or video, else the icon of the item's type. */
export function ItemIcon({ item, size = 40, fillsParent = false }: ItemIconProps): ReactElement {
  if (item.isDir) return <DirectoryIcon path={item.path} size={size} />;

  const category = getFileCategory(item.name);
  const typeIcon = <FileTypeIcon category={category} size={size} />;
  if (category !== 'image' && category !== 'video') return typeIcon;
  return <Thumbnail item={item} size={fillsParent ? '100%' : size} fallback={typeIcon} />;
}
