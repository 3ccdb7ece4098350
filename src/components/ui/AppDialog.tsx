import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { useOverlayVisibility } from '@/hooks/useOverlayVisibility';
import { useServices } from '@/hooks/useServices';

import { AppText } from './AppText';
import { PillButton } from './PillButton';

interface AppDialogProps {
  title: string;
  /** The buttons after Cancel. */
  buttons?: ReactNode;
  /** For a dialog whose typed text or running work an accidental tap must not discard. */
  ignoresOutsideTap?: boolean;
  children: ReactNode;
}

/** The frame of the current overlay when it is a dialog. */
export function AppDialog({
  title,
  buttons,
  ignoresOutsideTap = false,
  children,
}: AppDialogProps): ReactElement {
  const { closeOverlay } = useServices().overlays;
  return (
    <Dialog
      visible={useOverlayVisibility()}
      dismissable={!ignoresOutsideTap}
      dismissableBackButton
      onDismiss={closeOverlay}
      style={[styles.dialog, { backgroundColor: useColors().elevatedSurface }]}
    >
      <ScrollView
        role="dialog"
        aria-label={title}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        <AppText role="heading" variant="dialogTitle" numberOfLines={3}>
          {title}
        </AppText>
        {children}
        <View style={styles.buttons}>
          <PillButton variant="text" label="Cancel" onPress={closeOverlay} />
          {buttons}
        </View>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '89%',
    maxWidth: 440,
    maxHeight: '96%',
    alignSelf: 'center',
    overflow: 'hidden',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: RADII.sheet,
  },
  // Paper gives a dialog's first child a top margin.
  scroll: { flexGrow: 0, marginTop: 0 },
  content: { gap: 16, padding: 24, paddingBottom: 20 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8, marginTop: 4 },
});
