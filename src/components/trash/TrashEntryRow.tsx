import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemIcon } from '@/components/files/ItemIcon';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { getBaseName } from '@/lib/files/paths';
import type { TrashEntry } from '@/lib/trash/TrashEntry';

interface TrashEntryRowProps {
  entry: TrashEntry;
  deletionText: string;
  /** True while the entry is being restored or deleted. */
  isBusy: boolean;
  onRestore(): void;
  onDelete(): void;
}

export function TrashEntryRow({
  entry,
  deletionText,
  isBusy,
  onRestore,
  onDelete,
}: TrashEntryRowProps): ReactElement {
  const { volumeId, originalPath, trashPath, isDir, size, deletedAt } = entry;
  const name = getBaseName(originalPath);

  return (
    <View style={styles.row}>
      <ListRow
        accessible
        title={name}
        isTitleTruncated
        leading={<ItemIcon item={{ volumeId, path: trashPath, name, isDir, size, modifiedAt: deletedAt }} />}
        style={styles.description}
      >
        <AppText variant="note" numberOfLines={1} ellipsizeMode="middle">
          {originalPath}
        </AppText>
        <AppText variant="note">{deletionText}</AppText>
      </ListRow>
      <IconButton
        icon="restore"
        color="onSurfaceVariant"
        label={`Restore ${name}`}
        isDisabled={isBusy}
        onPress={onRestore}
      />
      <IconButton
        icon="delete-forever-outline"
        color="onSurfaceVariant"
        label={`Delete forever ${name}`}
        isDisabled={isBusy}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  description: { flex: 1, paddingLeft: 12, paddingRight: 0 },
});
