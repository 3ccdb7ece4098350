/** From this window width in dp, the panes sit side by side and the tabs form a rail. */
export const WIDE_LAYOUT_MIN_WIDTH = 600;
/** From this pane width in dp, size and date are columns. */
export const COLUMNS_MIN_PANE_WIDTH = 480;
export const GRID_COLUMN_WIDTH = 120;
export const PANE_GAP = 8;
export const TAB_RAIL_WIDTH = 80;
/** Forms, sheets and single-column pages stop growing at this width. */
export const CONTENT_MAX_WIDTH = 640;
export const MIN_TOUCH_TARGET = 48;

export const RADII = { tag: 8, field: 12, group: 16, card: 20, sheet: 28, pill: 999 };

export const MOTION_DURATION_MS = 220;
export const LONG_PRESS_DURATION_MS = 400;

export const FLOATING_SHADOW = '0 4px 16px rgba(30, 14, 4, 0.22)';

/** By default FlashList anchors the first visible row, which would hide items that are inserted above it. */
export const NO_SCROLL_ANCHOR = { disabled: true };
