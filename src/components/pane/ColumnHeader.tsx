import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useSortOrder } from '@/hooks/usePane';
import { useServices } from '@/hooks/useServices';
import type { PaneId } from '@/stores/PaneState';

import { columnStyles } from './columnStyles';

const COLUMNS = [
  { columnKey: 'name', label: 'Name' },
  { columnKey: 'size', label: 'Size' },
  { columnKey: 'date', label: 'Modified' },
] as const;

export function ColumnHeader({ paneId }: { paneId: PaneId }): ReactElement {
  const { panes } = useServices();
  const { sortKey, sortDir } = useSortOrder(paneId);

  return (
    <View style={columnStyles.row}>
      <View style={columnStyles.icon} />
      {COLUMNS.map(({ columnKey, label }) => {
        const isSorted = columnKey === sortKey;
        const isAscending = isSorted && sortDir === 'asc';
        return (
          <Pressable
            key={columnKey}
            role="button"
            aria-label={`Sort by ${label.toLowerCase()}`}
            aria-selected={isSorted}
            accessibilityHint={isAscending ? 'Sorts descending' : 'Sorts ascending'}
            hitSlop={6}
            onPress={() =>
              panes.setSortOrder(paneId, { sortKey: columnKey, sortDir: isAscending ? 'desc' : 'asc' })
            }
            style={({ pressed }) => [
              columnStyles[columnKey],
              styles.cell,
              columnKey !== 'name' && styles.numericCell,
              pressed && styles.pressed,
            ]}
          >
            <AppText variant="caption" color={isSorted ? 'primary' : undefined}>
              {label}
            </AppText>
            {isSorted && <Icon name={isAscending ? 'arrow-up' : 'arrow-down'} size={14} color="primary" />}
          </Pressable>
        );
      })}
      <View style={columnStyles.accessory} />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: 4 },
  numericCell: { justifyContent: 'flex-end' },
  pressed: { opacity: 0.6 },
});
