import type { ReactElement } from 'react';

import { Tag } from '@/components/ui/Tag';
import type { FileItem } from '@/lib/files/FileItem';
import { VERSION_TAG_LABELS } from '@/lib/text/itemText';

export function VersionTag({ item: { versionTag } }: { item: FileItem }): ReactElement | null {
  if (!versionTag) return null;
  return (
    <Tag label={VERSION_TAG_LABELS[versionTag]} tone={versionTag === 'latest' ? 'primary' : 'neutral'} />
  );
}
