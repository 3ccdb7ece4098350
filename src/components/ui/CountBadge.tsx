import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADII } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 999;

/** Absolutely positioned; `style` gives its offsets. */
export function CountBadge({ count, style }: { count: number; style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: useColors().primary }, style]}>
      <AppText variant="toolbar" color="onPrimary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    minWidth: 16,
    minHeight: 16,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADII.pill,
  },
});
