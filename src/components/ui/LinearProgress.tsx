import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import type { ColorRole } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

interface LinearProgressProps {
  label: string;
  /** From 0 to 1, or null when unknown. */
  progress: number | null;
  color?: ColorRole;
  height?: number;
}

export function LinearProgress({
  label,
  progress,
  color = 'primary',
  height = 6,
}: LinearProgressProps): ReactElement {
  const colors = useColors();
  return (
    <View style={{ height }}>
      <ProgressBar
        aria-label={label}
        indeterminate={progress === null}
        progress={progress ?? 0}
        color={colors[color]}
        style={[styles.track, { height, backgroundColor: colors.surfaceDisabled }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.pill },
});
