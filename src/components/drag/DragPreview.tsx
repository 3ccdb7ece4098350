import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { clamp, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { ItemIcon } from '@/components/files/ItemIcon';
import { AppText } from '@/components/ui/AppText';
import { CountBadge } from '@/components/ui/CountBadge';
import { FLOATING_SHADOW, RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import type { Point } from '@/stores/dragStore';
import type { ItemSelection } from '@/stores/ItemSelection';

const PREVIEW_WIDTH = 224;
const WINDOW_MARGIN = 16;
/** Keeps the preview from covering the pointer and the drop target. */
const OFFSET_ABOVE_POINTER = 80;

interface DragPreviewProps {
  selection: ItemSelection;
  pointer: SharedValue<Point>;
}

export function DragPreview({ selection: { items }, pointer }: DragPreviewProps): ReactElement {
  const maxLeft = useWindowDimensions().width - PREVIEW_WIDTH - WINDOW_MARGIN;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clamp(pointer.get().x - PREVIEW_WIDTH / 2, WINDOW_MARGIN, maxLeft) },
      { translateY: pointer.get().y - OFFSET_ABOVE_POINTER },
    ],
  }));

  return (
    <Animated.View
      testID="drag-preview"
      style={[styles.preview, { backgroundColor: useColors().floatingSurface }, positionStyle]}
    >
      <ItemIcon item={items[0]} size={36} />
      <AppText variant="control" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
        {items[0].name}
      </AppText>
      <CountBadge count={items.length} style={styles.badge} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  preview: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: PREVIEW_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 8,
    borderRadius: RADII.group,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  name: { flex: 1 },
  badge: { top: -8, right: -6, minWidth: 22, minHeight: 22 },
});
