import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { getVolumeIcon } from '@/components/files/getVolumeIcon';
import { Icon } from '@/components/ui/Icon';
import { TONE_COLORS } from '@/components/ui/tones';
import { MIN_TOUCH_TARGET, RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { usePaneLocation } from '@/hooks/usePane';
import { usePaneMetrics } from '@/hooks/usePaneMetrics';
import { usePaneNames } from '@/hooks/usePaneNames';
import { useServices } from '@/hooks/useServices';
import { useVolume } from '@/hooks/useVolume';
import type { PaneId } from '@/stores/PaneState';

import { Breadcrumb } from './Breadcrumb';
import { PaneMenu } from './PaneMenu';

/** The locations button, the menu button and the padding around the breadcrumb. */
const CONTROLS_WIDTH = 128;

export function PaneHeader({ paneId, isActive }: { paneId: PaneId; isActive: boolean }): ReactElement {
  const { overlays } = useServices();
  const colors = useColors();
  const { paneWidth } = usePaneMetrics();
  const paneName = usePaneNames()[paneId];
  const volume = useVolume(usePaneLocation(paneId).volumeId);
  const { background, foreground } = TONE_COLORS[isActive ? 'primary' : 'neutral'];

  return (
    <View style={[styles.header, { borderColor: colors.outlineVariant }]}>
      <Pressable
        role="button"
        aria-label={`Locations, ${paneName.toLowerCase()}`}
        aria-selected={isActive}
        onPress={() => overlays.openOverlay({ kind: 'locations', paneId })}
        style={({ pressed }) => [styles.locationsButton, pressed && styles.pressed]}
      >
        <View style={[styles.pill, { backgroundColor: colors[background] }]}>
          <Icon name={getVolumeIcon(volume?.kind)} size={20} color={foreground} />
          <Icon name="menu-down" size={20} color={foreground} />
        </View>
      </Pressable>
      <Breadcrumb paneId={paneId} width={paneWidth - CONTROLS_WIDTH} />
      <PaneMenu paneId={paneId} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  locationsButton: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingLeft: 8, paddingRight: 6 },
  pill: {
    height: 34,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 10,
    paddingRight: 2,
    borderRadius: RADII.pill,
  },
  pressed: { opacity: 0.7 },
});
