import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ARTWORK_COLORS } from '@/constants/colors';
import { useColors } from '@/hooks/useColors';

import { Icon } from './Icon';

/** The square of a check box. The row around it is the control. */
export function CheckIndicator({
  isChecked,
  isOverPicture = false,
}: {
  isChecked: boolean;
  isOverPicture?: boolean;
}): ReactElement {
  const colors = useColors();
  const borderColor = isOverPicture ? ARTWORK_COLORS.foreground : colors.outline;
  if (!isChecked) return <View style={[styles.box, styles.unchecked, { borderColor }]} />;
  return (
    <View style={[styles.box, { backgroundColor: colors.primary }]}>
      <Icon name="check" size={18} color="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center', borderRadius: 6 },
  unchecked: { borderWidth: 2 },
});
