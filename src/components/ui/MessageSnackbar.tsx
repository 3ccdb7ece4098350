import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { CONTENT_MAX_WIDTH, RADII } from '@/constants/layout';
import { useServices } from '@/hooks/useServices';

/** The current message. Each screen positions one, and only the focused screen's shows. */
export function MessageSnackbar(): ReactElement | null {
  const { messages } = useServices();
  const message = useStore(messages, (state) => state.message);
  const isFocused = useIsFocused();
  if (!message || !isFocused) return null;

  return (
    <Snackbar
      key={message.id}
      visible
      duration={Infinity}
      onDismiss={messages.dismissMessage}
      onIconPress={messages.dismissMessage}
      iconAccessibilityLabel="Dismiss message"
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {message.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: {
    position: 'relative',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    paddingBottom: 0,
    paddingHorizontal: 0,
  },
  snackbar: { borderRadius: RADII.group },
});
