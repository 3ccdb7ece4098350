import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

interface SetupPageProps {
  children: ReactNode;
  /** Stays at the bottom while the explanation scrolls. */
  footer: ReactNode;
}

/** The body of a page that explains a permission and asks for it. */
export function SetupPage({ children, footer }: SetupPageProps): ReactElement {
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      <View style={styles.footer}>{footer}</View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 16, paddingHorizontal: 24, paddingVertical: 8 },
  footer: { gap: 8, paddingHorizontal: 20, paddingTop: 8, paddingBottom: 16 },
});
