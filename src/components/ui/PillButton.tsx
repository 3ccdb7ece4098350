import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';

import type { ColorRole } from '@/constants/colors';
import { MIN_TOUCH_TARGET, RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type ButtonVariant = 'filled' | 'tonal' | 'outlined' | 'text' | 'destructive' | 'destructiveText';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorRole; background?: ColorRole }> = {
  filled: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  outlined: { foreground: 'primary' },
  text: { foreground: 'primary' },
  destructive: { foreground: 'onError', background: 'error' },
  destructiveText: { foreground: 'error' },
};

export interface PillButtonProps {
  label: string;
  /** For a label that is ambiguous out of its row's context. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isLarge?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** Unlike Paper's `Button`, it wraps its label at a large font scale. */
export function PillButton({
  label,
  accessibilityLabel = label,
  variant = 'filled',
  icon,
  isLarge = false,
  isDisabled = false,
  isLoading = false,
  style,
  onPress,
}: PillButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[variant];
  const color = isDisabled ? 'onSurfaceDisabled' : foreground;

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isLarge && styles.large,
        background && [
          styles.filled,
          { backgroundColor: colors[isDisabled ? 'surfaceDisabled' : background] },
        ],
        variant === 'outlined' && [styles.outlined, { borderColor: colors.outline }],
        style,
      ]}
    >
      <>
        {isLoading && <ActivityIndicator size={18} color={colors[color]} />}
        {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
        <AppText variant={isLarge ? 'heading' : 'label'} color={color} style={styles.label}>
          {label}
        </AppText>
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADII.sheet,
  },
  large: { minHeight: 52 },
  filled: { paddingHorizontal: 20 },
  outlined: { borderWidth: 1, paddingHorizontal: 20 },
  label: { flexShrink: 1, textAlign: 'center' },
});
