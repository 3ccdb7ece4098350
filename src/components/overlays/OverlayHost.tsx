import { type ComponentType, createElement, type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { ComparisonCopySheet } from '@/components/compare/ComparisonCopySheet';
import { DetailsSheet } from '@/components/details/DetailsSheet';
import { ConfirmationDialog } from '@/components/dialogs/ConfirmationDialog';
import { DeleteDialog } from '@/components/dialogs/DeleteDialog';
import { ExtractDialog } from '@/components/dialogs/ExtractDialog';
import { LicenseSheet } from '@/components/dialogs/LicenseSheet';
import { NewDirectoryDialog } from '@/components/dialogs/NewDirectoryDialog';
import { PasswordDialog } from '@/components/dialogs/PasswordDialog';
import { ProgressDialog } from '@/components/dialogs/ProgressDialog';
import { RenameDialog } from '@/components/dialogs/RenameDialog';
import { RetentionDialog } from '@/components/dialogs/RetentionDialog';
import { ThemeDialog } from '@/components/dialogs/ThemeDialog';
import { TransferSheet } from '@/components/dialogs/TransferSheet';
import { ZipDialog } from '@/components/dialogs/ZipDialog';
import { JobDetailsSheet } from '@/components/jobs/JobDetailsSheet';
import { ConnectionSheet } from '@/components/locations/ConnectionSheet';
import { LocationsDrawer } from '@/components/locations/LocationsDrawer';
import { BatchRenameSheet } from '@/components/rename/BatchRenameSheet';
import { MOTION_DURATION_MS } from '@/constants/layout';
import { useBackButton } from '@/hooks/useBackButton';
import { useServices } from '@/hooks/useServices';
import type { OverlayProps } from '@/stores/overlayStore';

/** The drawer is absent: it wraps the screens instead of covering them. */
const OVERLAY_COMPONENTS: { [Kind in keyof OverlayProps]?: ComponentType<OverlayProps[Kind]> } = {
  batchRename: BatchRenameSheet,
  compareCopy: ComparisonCopySheet,
  confirmation: ConfirmationDialog,
  connection: ConnectionSheet,
  delete: DeleteDialog,
  details: DetailsSheet,
  extract: ExtractDialog,
  jobDetails: JobDetailsSheet,
  license: LicenseSheet,
  newDirectory: NewDirectoryDialog,
  password: PasswordDialog,
  progress: ProgressDialog,
  rename: RenameDialog,
  retention: RetentionDialog,
  theme: ThemeDialog,
  transfer: TransferSheet,
  zip: ZipDialog,
};

/** Shows the current dialog, sheet or drawer above `children`, and hides them from the screen reader meanwhile. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const { overlays } = useServices();
  const { overlay, isOpen, overlayKey } = useStore(overlays);
  useBackButton(isOpen, overlays.closeOverlay);

  useEffect(() => {
    if (isOpen || !overlay) return;
    const timer = setTimeout(overlays.discardClosedOverlay, MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, overlay, overlays]);

  return (
    <>
      <LocationsDrawer>
        <View aria-hidden={isOpen} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </LocationsDrawer>
      {overlay && overlay.kind !== 'locations' && (
        <View
          aria-hidden={!isOpen}
          collapsable={false}
          style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
        >
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <View key={overlayKey} style={styles.fill}>
              {renderOverlay(overlay.kind, overlay)}
            </View>
          </KeyboardAvoidingView>
        </View>
      )}
    </>
  );
}

function renderOverlay<Kind extends keyof OverlayProps>(kind: Kind, props: OverlayProps[Kind]): ReactNode {
  const Component: ComponentType<OverlayProps[Kind]> | undefined = OVERLAY_COMPONENTS[kind];
  return Component && createElement(Component, props);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Absorbs the second press of a double tap, which would otherwise reach the screen below.
  closing: { pointerEvents: 'box-only' },
});
