import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideLayout } from './useIsWideLayout';

/** The safe-area insets as padding, except on the edge that the tab bar already covers. */
export function useScreenPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;
  const isWide = useIsWideLayout();
  return {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: isTabScreen && !isWide ? 0 : insets.bottom,
    paddingLeft: isTabScreen && isWide ? 0 : insets.left,
  };
}
