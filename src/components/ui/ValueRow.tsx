import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface ValueRowProps {
  label: string;
  value?: string;
  /** A control beside the value, or instead of it. */
  children?: ReactNode;
}

/** A label and a value that can be selected and copied. */
export function ValueRow({ label, value, children }: ValueRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="row">{label}</AppText>
      <AppText selectable variant="secondary" style={styles.value}>
        {value}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 16, paddingHorizontal: 16 },
  value: { flex: 1, minWidth: 0, paddingVertical: 8, textAlign: 'right' },
});
