import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionTitle({ title, action, style }: SectionTitleProps): ReactElement {
  return (
    <View style={[styles.row, !action && styles.withoutAction, style]}>
      <AppText role="heading" variant="label" color="onSurfaceVariant" style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 4, paddingTop: 4 },
  withoutAction: { paddingTop: 18, paddingBottom: 8 },
  title: { flex: 1 },
});
