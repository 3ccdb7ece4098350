import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from './AppText';

export interface ListRowProps extends AccessibilityProps {
  title: ReactNode;
  /** Shortens the title in the middle, as for a file name. Otherwise it wraps. */
  isTitleTruncated?: boolean;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
  onLongPress?(): void;
  onAccessibilityAction?(): void;
}

/** An icon, up to two lines of text and an accessory. With `onPress`, the whole row is one control. */
export function ListRow({
  title,
  isTitleTruncated = false,
  subtitle,
  leading,
  trailing,
  children,
  style,
  onPress,
  onLongPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="row" numberOfLines={isTitleTruncated ? 1 : undefined} ellipsizeMode="middle">
          {title}
        </AppText>
        {subtitle ? <AppText variant="note">{subtitle}</AppText> : null}
        {children}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View {...accessibilityProps} collapsable={false} style={[styles.row, style]}>
        {content}
      </View>
    );
  }
  return (
    <TouchableRipple
      borderless
      role="button"
      {...accessibilityProps}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.row, style]}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
