import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { useStore } from 'zustand';

import { RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { useServices } from '@/hooks/useServices';

import { LocationList } from './LocationList';

const MAX_DRAWER_WIDTH = 340;
const MIN_BACKDROP_WIDTH = 48;

/** The one drawer, which lists the locations for the pane whose button opened it. */
export function LocationsDrawer({ children }: { children: ReactNode }): ReactElement {
  const { overlays } = useServices();
  const colors = useColors();
  const width = Math.min(MAX_DRAWER_WIDTH, useWindowDimensions().width - MIN_BACKDROP_WIDTH);
  const paneId = useStore(overlays, ({ overlay }) => (overlay?.kind === 'locations' ? overlay.paneId : null));
  const isOpen = useStore(overlays, (state) => state.isOpen && state.overlay?.kind === 'locations');

  /** The drawer also reports closing when another overlay has replaced it. */
  function handleClose(): void {
    if (overlays.getState().overlay?.kind === 'locations') overlays.closeOverlay();
  }

  return (
    <Drawer
      open={isOpen}
      onOpen={() => undefined}
      onClose={handleClose}
      drawerType="front"
      // A swipe from the edge is Android's Back gesture, so swiping only closes.
      swipeEnabled={isOpen}
      overlayAccessibilityLabel="Close locations"
      overlayStyle={{ backgroundColor: colors.backdrop }}
      drawerStyle={[styles.drawer, { width, backgroundColor: colors.elevatedSurface }]}
      renderDrawerContent={() => paneId && <LocationList paneId={paneId} />}
    >
      {children}
    </Drawer>
  );
}

const styles = StyleSheet.create({
  drawer: { overflow: 'hidden', borderTopRightRadius: RADII.sheet, borderBottomRightRadius: RADII.sheet },
});
