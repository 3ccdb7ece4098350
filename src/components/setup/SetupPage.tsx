import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';

interface SetupPageProps {
  /** Left out in a short window. */
  artwork: ReactNode;
  children: ReactNode;
  /** Stays in view while the explanation scrolls: below it or, in a short window, beside it. */
  footer: ReactNode;
}

/** The body of a page that explains a permission and asks for it. */
export function SetupPage({ artwork, children, footer }: SetupPageProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.page, isShortWindow && styles.shortPage]}>
      <ScrollView style={styles.page} contentContainerStyle={styles.content}>
        {!isShortWindow && artwork}
        {children}
      </ScrollView>
      <View style={[styles.footer, isShortWindow && styles.sideFooter]}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  shortPage: { flexDirection: 'row' },
  content: { flexGrow: 1, gap: 16, paddingHorizontal: 24, paddingVertical: 8 },
  footer: { gap: 8, paddingHorizontal: 20, paddingTop: 8, paddingBottom: 16 },
  sideFooter: { width: '42%', justifyContent: 'center', paddingLeft: 0 },
});
