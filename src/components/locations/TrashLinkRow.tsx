import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/useServices';
import { useTrashEntries } from '@/hooks/useTrashEntries';
import type { LocalVolume } from '@/lib/device/LocalStorageAccess';
import { sumSizes } from '@/lib/files/sumSizes';
import { formatByteSize, formatCount, joinDetails } from '@/lib/text/quantities';

import { drawerStyles } from './drawerStyles';

export function TrashLinkRow({ volume }: { volume: LocalVolume }): ReactElement {
  const { overlays } = useServices();
  const navigation = useNavigation();
  const entries = useTrashEntries(volume.id);
  // A directory's size is counted when the trash screen opens.
  const isSizeKnown = entries.every((entry) => !entry.isDir || entry.size > 0);
  const summary =
    entries.length === 0
      ? 'Empty'
      : joinDetails(formatCount(entries.length, 'item'), isSizeKnown && formatByteSize(sumSizes(entries)));

  function openTrash(): void {
    overlays.closeOverlay();
    navigation.navigate('Trash', { volumeId: volume.id });
  }

  return (
    <ListRow
      aria-label={`Trash of ${volume.label}, ${summary}`}
      title={volume.label}
      subtitle={summary}
      leading={<IconCircle icon="trash-can-outline" />}
      onPress={openTrash}
      style={drawerStyles.row}
    />
  );
}
