import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_RAIL_WIDTH } from '@/constants/layout';

import { useIsWideLayout } from './useIsWideLayout';

/** The width of a tab's screen: the window less the safe-area insets and the tab rail. */
export function useContentWidth(): number {
  const insets = useSafeAreaInsets();
  const railWidth = useIsWideLayout() ? TAB_RAIL_WIDTH : 0;
  return useWindowDimensions().width - insets.left - insets.right - railWidth;
}
