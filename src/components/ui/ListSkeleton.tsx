import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS, RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

const NAME_WIDTHS = ['48%', '66%', '38%', '58%', '44%'] as const;
/** A listing that loads sooner shows no flash of placeholder rows. */
const APPEAR_DELAY_MS = 150;

export function ListSkeleton(): ReactElement {
  const fill = { backgroundColor: useColors().surfaceVariant };
  const opacity = useSharedValue(0);

  useEffect(() => {
    opacity.set(withDelay(APPEAR_DELAY_MS, withTiming(1, { duration: MOTION_DURATION_MS })));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.skeleton, { opacity }]}>
      {NAME_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={[styles.icon, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, fill, { width }]} />
            <View style={[styles.line, styles.detailLine, fill]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden' },
  row: { height: 56, flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 12 },
  icon: { width: 36, height: 36, margin: 2, borderRadius: RADII.tag },
  lines: { flex: 1, gap: 8 },
  line: { height: 12, borderRadius: RADII.pill },
  detailLine: { width: '26%', height: 8 },
});
