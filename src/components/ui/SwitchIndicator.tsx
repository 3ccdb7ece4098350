import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

const TIMING = { duration: 150 };
const THUMB_TRAVEL = 20;
const OFF_THUMB_SCALE = 2 / 3;

/** A Material 3 switch, which Paper lacks. The row around it is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) },
      { scale: withTiming(isOn ? 1 : OFF_THUMB_SCALE, TIMING) },
    ],
  }));
  const trackColors = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };

  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: isOn ? colors.onPrimary : colors.outline }, thumbStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, padding: 2, borderWidth: 2, borderRadius: RADII.pill },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill },
});
