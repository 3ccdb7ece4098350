import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { type Tone, TONE_COLORS } from './tones';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'accent', size = 40 }: IconCircleProps): ReactElement {
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: useColors()[background] }]}>
      <Icon name={icon} size={Math.max(22, size / 2)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
