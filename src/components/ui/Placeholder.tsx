import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

/** Below this free height in dp, the icon is omitted, so that the text and the buttons fit. */
const MIN_HEIGHT_FOR_ICON = 216;

interface PlaceholderProps {
  icon: IconName;
  title: string;
  message: string;
  /** The height covered by something that floats over the bottom edge. */
  bottomInset?: number;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** The centered content of an empty, failed or offline page or pane. */
export function Placeholder({
  icon,
  title,
  message,
  bottomInset = 0,
  children,
}: PlaceholderProps): ReactElement {
  const [height, setHeight] = useState(Infinity);
  const { fontScale } = useWindowDimensions();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + 4 }]}
    >
      {height - bottomInset >= MIN_HEIGHT_FOR_ICON * fontScale && (
        <View style={styles.icon}>
          <IconCircle icon={icon} size={64} />
        </View>
      )}
      <AppText role="heading" accessibilityLiveRegion="polite" variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="note" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.buttons}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 16,
    paddingTop: 4,
  },
  icon: { marginBottom: 8 },
  text: { maxWidth: 340, textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 8, marginTop: 8 },
});
