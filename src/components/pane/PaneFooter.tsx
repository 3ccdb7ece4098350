import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useColors } from '@/hooks/useColors';
import { usePaneListing, usePaneLocation, useVisibleItems } from '@/hooks/usePane';
import { useVolumeUsage } from '@/hooks/useVolume';
import { formatByteSize, formatCount } from '@/lib/text/quantities';
import type { PaneId } from '@/stores/PaneState';

export const PANE_FOOTER_HEIGHT = 36;

export function PaneFooter({ paneId }: { paneId: PaneId }): ReactElement {
  const isLoaded = usePaneListing(paneId).status === 'loaded';
  const itemCount = useVisibleItems(paneId).length;
  const usage = useVolumeUsage(usePaneLocation(paneId).volumeId);

  return (
    <View style={[styles.footer, { borderColor: useColors().outlineVariant }]}>
      {isLoaded && <AppText variant="caption">{formatCount(itemCount, 'item')}</AppText>}
      {isLoaded && usage && <AppText variant="caption">{formatByteSize(usage.freeBytes)} free</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    height: PANE_FOOTER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 16,
    borderTopWidth: 1,
  },
});
