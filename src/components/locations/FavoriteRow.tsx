import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectoryIcon } from '@/components/files/DirectoryIcon';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useServices } from '@/hooks/useServices';
import { describeErrorCode } from '@/lib/errors/describeError';
import type { DirectoryLocation } from '@/lib/files/FileItem';
import { getParentLocation } from '@/lib/files/locations';
import { formatLocationName, formatLocationPath } from '@/lib/text/locationText';
import { openLocation } from '@/stores/commands/openLocation';
import type { PaneId } from '@/stores/PaneState';

import { drawerStyles } from './drawerStyles';

export function FavoriteRow({
  paneId,
  favorite,
}: {
  paneId: PaneId;
  favorite: DirectoryLocation;
}): ReactElement {
  const services = useServices();
  const { getLabel, getProvider } = services.volumes;
  const name = formatLocationName(favorite, getLabel);
  const { value: item, errorCode } = useAsyncResult(
    useCallback(
      async (signal) => getProvider(favorite.volumeId).stat(favorite, { signal }),
      [favorite, getProvider],
    ),
  );
  const isMissing = item !== undefined && !item?.isDir;

  return (
    <View style={styles.row}>
      {isMissing ? (
        <ListRow
          accessible
          title={name}
          isTitleTruncated
          subtitle="Moved or deleted"
          leading={<IconCircle icon="folder-alert-outline" tone="neutral" />}
          style={drawerStyles.row}
        />
      ) : (
        <ListRow
          title={name}
          isTitleTruncated
          subtitle={
            errorCode
              ? describeErrorCode(errorCode).title
              : formatLocationPath(getParentLocation(favorite), getLabel)
          }
          leading={<DirectoryIcon path={favorite.path} />}
          onPress={() => openLocation(services, paneId, favorite)}
          style={drawerStyles.row}
        />
      )}
      <IconButton
        icon="star"
        color="primary"
        label={`Remove ${name} from favorites`}
        onPress={() => services.favorites.toggleFavorite(favorite)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
