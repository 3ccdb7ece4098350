import type { ReactElement } from 'react';

import { DirectoryIcon } from '@/components/files/DirectoryIcon';
import { ItemIcon } from '@/components/files/ItemIcon';
import { VersionTag } from '@/components/files/VersionTag';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/useServices';
import type { DirectoryLocation, FileItem } from '@/lib/files/FileItem';
import { getParentLocation } from '@/lib/files/locations';
import { ROOT_PATH } from '@/lib/files/paths';
import { formatTotalSize, summarizeNames } from '@/lib/text/itemText';
import { formatLocationName, formatLocationPath } from '@/lib/text/locationText';
import { joinDetails } from '@/lib/text/quantities';

interface TransferRouteProps {
  items: FileItem[];
  destination: DirectoryLocation;
}

/** What is transferred, and where to. */
export function TransferRoute({ items, destination }: TransferRouteProps): ReactElement {
  const { getLabel } = useServices().volumes;
  const [firstItem] = items;
  return (
    <Group>
      {firstItem && (
        <ListRow
          accessible
          leading={<ItemIcon item={firstItem} />}
          trailing={items.length === 1 && <VersionTag item={firstItem} />}
          title={summarizeNames(items)}
          isTitleTruncated
          subtitle={joinDetails(
            formatTotalSize(items),
            formatLocationPath(getParentLocation(firstItem), getLabel),
          )}
        />
      )}
      <ListRow
        accessible
        leading={<DirectoryIcon path={destination.path} />}
        title={`To ${formatLocationName(destination, getLabel)}`}
        isTitleTruncated
        subtitle={
          destination.path === ROOT_PATH
            ? 'Top level'
            : formatLocationPath(getParentLocation(destination), getLabel)
        }
      />
    </Group>
  );
}
