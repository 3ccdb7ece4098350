import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { type Tone, TONE_COLORS } from './tones';

export function Tag({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.tag, { backgroundColor: useColors()[background] }]}>
      <AppText variant="toolbar" color={foreground} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: RADII.tag },
});
