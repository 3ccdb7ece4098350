import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { PillButton } from '@/components/ui/PillButton';
import { useServices } from '@/hooks/useServices';
import type { OverlayProps } from '@/stores/overlayStore';

export function LicenseSheet({ name, text }: OverlayProps['license']): ReactElement {
  const { overlays } = useServices();
  return (
    <BottomSheet
      label={name}
      footer={<PillButton variant="tonal" label="Close" onPress={overlays.closeOverlay} />}
    >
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
