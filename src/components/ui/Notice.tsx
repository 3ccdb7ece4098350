import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type Tone, TONE_COLORS } from './tones';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

export function Notice({ tone, icon, title, message }: NoticeProps): ReactElement {
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: useColors()[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.text}>
        <AppText variant="label" color={foreground}>
          {title}
        </AppText>
        <AppText variant="note" color={foreground}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.group,
  },
  text: { flex: 1 },
});
