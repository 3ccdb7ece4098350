import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { ColorRole } from '@/constants/colors';
import { MIN_TOUCH_TARGET, RADII } from '@/constants/layout';

import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: ColorRole;
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  color = 'onSurface',
  isDisabled = false,
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} color={isDisabled ? 'onSurfaceDisabled' : color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
