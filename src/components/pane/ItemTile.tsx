import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemIcon } from '@/components/files/ItemIcon';
import { VersionTag } from '@/components/files/VersionTag';
import { AppText } from '@/components/ui/AppText';
import { CheckIndicator } from '@/components/ui/CheckIndicator';
import { ARTWORK_COLORS } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { useIsItemSelected } from '@/hooks/usePane';
import { formatItemDate, formatItemSize } from '@/lib/text/itemText';
import { joinDetails } from '@/lib/text/quantities';

import { ItemPressable, type PaneItemProps } from './ItemPressable';

export const ItemTile = memo(function ItemTile(itemProps: PaneItemProps): ReactElement {
  const { paneId, item, isSelecting } = itemProps;
  const colors = useColors();
  const isSelected = useIsItemSelected(paneId, item);

  return (
    <ItemPressable
      {...itemProps}
      isSelected={isSelected}
      details={joinDetails(formatItemSize(item), formatItemDate(item))}
      style={styles.tile}
    >
      <View style={[styles.picture, { backgroundColor: colors.background }]}>
        <ItemIcon item={item} size={64} fillsParent />
        <View style={styles.tag}>
          <VersionTag item={item} />
        </View>
        {isSelecting && (
          <View style={[styles.check, { backgroundColor: ARTWORK_COLORS.scrim }]}>
            <CheckIndicator isChecked={isSelected} isOverPicture />
          </View>
        )}
      </View>
      <AppText variant="note" color="onSurface" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
        {item.name}
      </AppText>
    </ItemPressable>
  );
});

const styles = StyleSheet.create({
  tile: { gap: 4, padding: 4, borderRadius: RADII.field },
  picture: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.tag },
  tag: { position: 'absolute', left: 4, bottom: 4 },
  check: { position: 'absolute', top: 6, right: 6, borderRadius: 6 },
  name: { textAlign: 'center' },
});
