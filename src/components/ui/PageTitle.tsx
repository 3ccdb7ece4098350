import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

export function PageTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="pageTitle" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 20, paddingTop: 20, paddingBottom: 4 },
});
