import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PillButton } from '@/components/ui/PillButton';
import { useColors } from '@/hooks/useColors';
import { usePaneListing, usePaneLocation } from '@/hooks/usePane';
import { useServices } from '@/hooks/useServices';
import { useVolume } from '@/hooks/useVolume';
import type { PaneId } from '@/stores/PaneState';

/** Explains the dimmed actions on a browsed archive or a card without a grant, and offers the way out. */
export function ReadOnlyBanner({ paneId }: { paneId: PaneId }): ReactElement | null {
  const { panes } = useServices();
  const navigation = useNavigation();
  const colors = useColors();
  const { volumeId } = usePaneLocation(paneId);
  const volume = useVolume(volumeId);
  const hasFailed = usePaneListing(paneId).status === 'failed';
  if (!volume || volume.writable || hasFailed) return null;

  const button =
    volume.kind === 'archive'
      ? { label: 'Close archive', onPress: () => panes.leaveVolume(volumeId) }
      : { label: 'Allow changes', onPress: () => navigation.navigate('SdGrant', { paneId, volumeId }) };

  return (
    <View
      style={[styles.banner, { backgroundColor: colors.elevatedSurface, borderColor: colors.outlineVariant }]}
    >
      <Icon name="lock-outline" size={18} />
      <AppText variant="note" style={styles.text}>
        Read-only
      </AppText>
      <PillButton variant="text" style={styles.button} {...button} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 20,
    paddingRight: 4,
    borderBottomWidth: 1,
  },
  text: { flex: 1 },
  button: { marginVertical: -6 },
});
