import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemIcon } from '@/components/files/ItemIcon';
import { VersionTag } from '@/components/files/VersionTag';
import { AppText } from '@/components/ui/AppText';
import { CheckIndicator } from '@/components/ui/CheckIndicator';
import { Icon } from '@/components/ui/Icon';
import { useIsItemSelected } from '@/hooks/usePane';
import { formatItemDate, formatItemSize } from '@/lib/text/itemText';
import { joinDetails } from '@/lib/text/quantities';

import { columnStyles } from './columnStyles';
import { ItemPressable, type PaneItemProps } from './ItemPressable';

export const ItemRow = memo(function ItemRow({
  hasColumns,
  ...itemProps
}: PaneItemProps & { hasColumns: boolean }): ReactElement {
  const { paneId, item, isSelecting } = itemProps;
  const isSelected = useIsItemSelected(paneId, item);
  const [sizeText, dateText] = useMemo(() => [formatItemSize(item), formatItemDate(item)], [item]);
  const details = joinDetails(sizeText, dateText);

  return (
    <ItemPressable
      {...itemProps}
      isSelected={isSelected}
      details={details}
      style={[columnStyles.row, hasColumns ? styles.oneLine : styles.twoLines]}
    >
      <ItemIcon item={item} />
      <View style={columnStyles.name}>
        <View style={styles.nameLine}>
          <AppText variant="row" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
            {item.name}
          </AppText>
          <VersionTag item={item} />
        </View>
        {!hasColumns && details !== '' && (
          <AppText variant="detail" numberOfLines={1}>
            {details}
          </AppText>
        )}
      </View>
      {hasColumns && (
        <>
          <AppText variant="detail" style={columnStyles.size}>
            {sizeText}
          </AppText>
          <AppText variant="detail" style={columnStyles.date}>
            {dateText}
          </AppText>
        </>
      )}
      <View style={columnStyles.accessory}>
        {isSelecting && <CheckIndicator isChecked={isSelected} />}
        {!isSelecting && item.isDir && <Icon name="chevron-right" size={20} color="outline" />}
      </View>
    </ItemPressable>
  );
});

const styles = StyleSheet.create({
  oneLine: { minHeight: 48, paddingVertical: 4 },
  twoLines: { minHeight: 56, paddingVertical: 8 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flexShrink: 1 },
});
