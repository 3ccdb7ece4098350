import { MIN_TOUCH_TARGET } from '@/constants/layout';

const FULL_TITLE_WIDTH = 200;
const COMPACT_TITLE_WIDTH = 112;
const LABELED_ACTIONS_WIDTH = 640;
const ACTION_COUNT = 10;
const ICON_ACTIONS_WIDTH = ACTION_COUNT * MIN_TOUCH_TARGET;

export interface WideToolbarFit {
  hasFullTitle: boolean;
  hasLabels: boolean;
  hasPaneActions: boolean;
}

/** As the bar narrows, the title is omitted first, then the labels, then the last three actions. */
export function fitWideToolbar(barWidth: number): WideToolbarFit {
  const availableWidth = barWidth - MIN_TOUCH_TARGET;
  return {
    hasFullTitle: availableWidth >= FULL_TITLE_WIDTH + LABELED_ACTIONS_WIDTH,
    hasLabels: availableWidth >= COMPACT_TITLE_WIDTH + LABELED_ACTIONS_WIDTH,
    hasPaneActions: availableWidth >= COMPACT_TITLE_WIDTH + ICON_ACTIONS_WIDTH,
  };
}
