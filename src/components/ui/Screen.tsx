import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { CONTENT_MAX_WIDTH } from '@/constants/layout';
import { useScreenPadding } from '@/hooks/useScreenPadding';

import { MessageSnackbar } from './MessageSnackbar';

interface ScreenProps {
  avoidsKeyboard?: boolean;
  /** Below the content, and never covered by the snackbar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A single-column page: inset from the system bars, centered on a wide window, with the snackbar at its bottom. */
export function Screen({ avoidsKeyboard = false, footer, children }: ScreenProps): ReactElement {
  return (
    <KeyboardAvoidingView enabled={avoidsKeyboard} behavior="padding" style={styles.fill}>
      <View style={[styles.screen, useScreenPadding()]}>
        <View style={styles.column}>
          <View style={styles.fill}>
            {children}
            <View style={styles.snackbar}>
              <MessageSnackbar />
            </View>
          </View>
          {footer}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: CONTENT_MAX_WIDTH },
  snackbar: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});
