import { useWindowDimensions } from 'react-native';

import { COLUMNS_MIN_PANE_WIDTH, GRID_COLUMN_WIDTH, PANE_GAP } from '@/constants/layout';

import { useContentWidth } from './useContentWidth';
import { useIsWideLayout } from './useIsWideLayout';

/** Above this font scale, size and date no longer fit their columns. */
const MAX_COLUMNS_FONT_SCALE = 1.1;
const MIN_GRID_COLUMN_COUNT = 2;

interface PaneMetrics {
  paneWidth: number;
  hasColumns: boolean;
  gridColumnCount: number;
}

/** Derived from the window, so that the first frame already has the final layout. */
export function usePaneMetrics(): PaneMetrics {
  const { fontScale } = useWindowDimensions();
  const paneCountPerRow = useIsWideLayout() ? 2 : 1;
  const paneWidth = (useContentWidth() - 2 * PANE_GAP) / paneCountPerRow;
  return {
    paneWidth,
    hasColumns: paneWidth >= COLUMNS_MIN_PANE_WIDTH && fontScale <= MAX_COLUMNS_FONT_SCALE,
    gridColumnCount: Math.max(MIN_GRID_COLUMN_COUNT, Math.round(paneWidth / GRID_COLUMN_WIDTH)),
  };
}
