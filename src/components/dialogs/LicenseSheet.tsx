import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import type { OverlayProps } from '@/stores/overlayStore';

export function LicenseSheet({ name, text }: OverlayProps['license']): ReactElement {
  return (
    <BottomSheet label={name} dismissLabel="Close">
      <ScrollView contentContainerStyle={styles.content}>
        <AppText selectable variant="note">
          {text}
        </AppText>
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 20 },
});
