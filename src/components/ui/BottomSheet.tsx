import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Modal } from 'react-native-paper';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { CONTENT_MAX_WIDTH, MOTION_DURATION_MS, RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { useOverlayVisibility } from '@/hooks/useOverlayVisibility';
import { useServices } from '@/hooks/useServices';

import { AppText } from './AppText';
import { PillButton } from './PillButton';

const SLIDE_DISTANCE = 160;
const DISMISS_DISTANCE = 64;
const TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface BottomSheetProps {
  label: string;
  /** Replaces `label` as the title. Dragging it down closes the sheet. */
  header?: ReactNode;
  /** Scrollable content, which shrinks to the remaining height. */
  children: ReactNode;
  /** The buttons after the dismiss button. */
  footer?: ReactNode;
  /** Adds a row of buttons that stays visible below the content. */
  dismissLabel?: 'Cancel' | 'Close';
  /** For a sheet whose typed text an accidental tap or swipe must not discard. */
  ignoresOutsideTap?: boolean;
  /** Fills the window's height, for content that is a virtualized list. */
  isFullHeight?: boolean;
}

/** The frame of the current overlay when it is a sheet. */
export function BottomSheet({
  label,
  header,
  children,
  footer,
  dismissLabel,
  ignoresOutsideTap = false,
  isFullHeight = false,
}: BottomSheetProps): ReactElement {
  const { closeOverlay } = useServices().overlays;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isVisible = useOverlayVisibility();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(isVisible ? 0 : Math.max(offset.get(), SLIDE_DISTANCE), TIMING));
  }, [isVisible, offset]);

  const dismissGesture = usePanGesture({
    enabled: !ignoresOutsideTap,
    onUpdate: (event) => offset.set(Math.max(0, event.translationY)),
    onDeactivate: (event) => {
      if (!event.canceled && event.translationY > DISMISS_DISTANCE) scheduleOnRN(closeOverlay);
      else offset.set(withTiming(0, TIMING));
    },
  });

  return (
    <Modal
      visible={isVisible}
      dismissable={!ignoresOutsideTap}
      dismissableBackButton
      onDismiss={closeOverlay}
      overlayAccessibilityLabel="Close sheet"
      style={[styles.modal, { marginLeft: insets.left, marginRight: insets.right }]}
      contentContainerStyle={[styles.container, isFullHeight && styles.fullHeight]}
    >
      <Animated.View
        role="dialog"
        aria-label={label}
        style={[
          styles.sheet,
          isFullHeight && styles.fullHeight,
          { backgroundColor: colors.elevatedSurface, paddingBottom: insets.bottom + 16 },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dismissGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={[styles.grabber, { backgroundColor: colors.outline }]} />
            {header ?? (
              <AppText role="heading" variant="dialogTitle">
                {label}
              </AppText>
            )}
          </View>
        </GestureDetector>
        {children}
        {dismissLabel && (
          <View style={styles.footer}>
            <PillButton
              variant="text"
              label={dismissLabel}
              onPress={closeOverlay}
              style={styles.dismissButton}
            />
            {footer}
          </View>
        )}
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: 8 },
  container: {
    flexShrink: 1,
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    elevation: 0,
    shadowOpacity: 0,
  },
  fullHeight: { flex: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  header: { paddingHorizontal: 20, paddingBottom: 12 },
  grabber: {
    width: 32,
    height: 4,
    alignSelf: 'center',
    marginTop: 14,
    marginBottom: 16,
    borderRadius: RADII.pill,
  },
  dismissButton: { marginRight: 'auto' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    paddingHorizontal: 16,
    paddingTop: 12,
  },
});
