import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import { TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

interface AppTextProps extends TextProps {
  variant: TextVariant;
  color?: ColorRole;
}

const MUTED_VARIANTS: TextVariant[] = ['body', 'secondary', 'detail', 'note', 'caption'];

export function AppText({ variant, color, style, ...textProps }: AppTextProps): ReactElement {
  const colors = useColors();
  const defaultColor = MUTED_VARIANTS.includes(variant) ? 'onSurfaceVariant' : 'onSurface';
  return (
    <Text {...textProps} style={[TEXT_STYLES[variant], { color: colors[color ?? defaultColor] }, style]} />
  );
}
