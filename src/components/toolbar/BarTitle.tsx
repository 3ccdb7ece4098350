import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useActivePaneId, useSelectedItems } from '@/hooks/usePane';
import { useServices } from '@/hooks/useServices';
import { formatTotalSize } from '@/lib/text/itemText';
import { formatInteger } from '@/lib/text/quantities';

/** The app's name, or the selection's count and size. When compact, only the logo or the count. */
export function BarTitle({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const { panes } = useServices();
  const selectedItems = useSelectedItems(useActivePaneId());

  if (selectedItems.length === 0) {
    return (
      <View style={[styles.title, styles.brand]}>
        <Logo size={28} />
        {!isCompact && (
          <AppText role="heading" variant="barTitle" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            Bifold
          </AppText>
        )}
      </View>
    );
  }

  const countText = formatInteger(selectedItems.length);
  const sizeText = formatTotalSize(selectedItems);
  return (
    <View style={styles.title}>
      <IconButton icon="close" label="Clear selection" onPress={panes.clearActiveSelection} />
      <View style={styles.summary}>
        <AppText
          role="heading"
          accessibilityLiveRegion="polite"
          aria-label={`${countText} selected`}
          variant="barTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {isCompact ? countText : `${countText} selected`}
        </AppText>
        {sizeText && !isCompact && (
          <AppText variant="detail" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {sizeText}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  brand: { gap: 10, paddingLeft: 12 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 10,
    paddingLeft: 4,
  },
});
