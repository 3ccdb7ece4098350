import type { PaneId } from '@/stores/PaneState';

import { useIsWideLayout } from './useIsWideLayout';

const WIDE_LAYOUT_NAMES = { A: 'Left pane', B: 'Right pane' };
const STACKED_LAYOUT_NAMES = { A: 'Top pane', B: 'Bottom pane' };

export function usePaneNames(): Record<PaneId, string> {
  return useIsWideLayout() ? WIDE_LAYOUT_NAMES : STACKED_LAYOUT_NAMES;
}
