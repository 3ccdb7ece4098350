import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

/** The rounded surface that holds a screen's list and fills the remaining height. */
export function Card({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.card, { backgroundColor: useColors().surface }]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { flex: 1, overflow: 'hidden', marginHorizontal: 8, marginBottom: 8, borderRadius: RADII.card },
});
