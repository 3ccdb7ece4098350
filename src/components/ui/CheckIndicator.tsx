import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';

import { Icon } from './Icon';

/** The square of a check box. The row around it is the control. */
export function CheckIndicator({ isChecked }: { isChecked: boolean }): ReactElement {
  const colors = useColors();
  if (!isChecked) return <View style={[styles.box, styles.unchecked, { borderColor: colors.outline }]} />;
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
