import type { ReactElement } from 'react';
import { CircularProgress } from 'react-native-circular-progress';

import type { ColorRole } from '@/constants/colors';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  icon: IconName;
  color?: ColorRole;
}

export function ProgressRing({ progress, icon, color = 'primary' }: ProgressRingProps): ReactElement {
  const colors = useColors();
  return (
    <CircularProgress
      size={40}
      width={3.5}
      rotation={0}
      lineCap="round"
      fill={progress * 100}
      tintColor={colors[color]}
      backgroundColor={colors.surfaceDisabled}
    >
      {() => <Icon name={icon} size={18} color={color} />}
    </CircularProgress>
  );
}
