import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { ARTWORK_COLORS } from '@/constants/colors';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={13} fill={ARTWORK_COLORS.logoBackground} />
      <Path
        d="M12 12h6.2a3 3 0 0 1 2.1.9l2.7 2.6V36H12a3 3 0 0 1-3-3V15a3 3 0 0 1 3-3z"
        fill={ARTWORK_COLORS.foreground}
      />
      <Path d="M25 16.5h11a3 3 0 0 1 3 3V33a3 3 0 0 1-3 3H25z" fill={ARTWORK_COLORS.directoryFront} />
    </Svg>
  );
}
