const AVERAGE_CHARACTER_WIDTH = 7.2;
/** A chevron and the padding on both sides of it. */
const SEPARATOR_WIDTH = 24;
const MENU_BUTTON_WIDTH = 56;

/**
 * How many leading breadcrumb segments to hide so that the rest fit `width`. The last one always shows. Text
 * widths are estimated; a segment that turns out wider shortens in the middle.
 */
export function countCollapsedSegments(labels: string[], width: number, fontScale: number): number {
  function estimateWidth(collapsedCount: number): number {
    const visibleLabels = labels.slice(collapsedCount);
    const textWidth = visibleLabels.join('').length * AVERAGE_CHARACTER_WIDTH * fontScale;
    const menuWidth = collapsedCount > 0 ? MENU_BUTTON_WIDTH : 0;
    return menuWidth + textWidth + (visibleLabels.length - 1) * SEPARATOR_WIDTH;
  }

  let collapsedCount = 0;
  while (collapsedCount < labels.length - 1 && estimateWidth(collapsedCount) > width) collapsedCount += 1;
  return collapsedCount;
}
