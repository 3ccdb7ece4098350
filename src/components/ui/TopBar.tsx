import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The bar of a pushed screen. `children` are its actions. */
export function TopBar({ title, children }: { title?: string; children?: ReactNode }): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
      {title && (
        <AppText role="heading" variant="barTitle" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 4 },
  title: { flex: 1 },
});
