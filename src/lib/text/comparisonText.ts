import type { BySide, Comparison, ComparisonEntry } from '@/lib/compare/Comparison';
import { describeErrorCode } from '@/lib/errors/describeError';

import { formatItemDate, formatItemSize } from './itemText';
import { formatCount, joinDetails } from './quantities';

export const BASIS_TEXT = {
  size: '“Same” means the same name and size. Dates don’t count.',
  contents: '“Same” means the same name and identical contents.',
};

export function describeEntry(
  { item, items, difference, failure }: ComparisonEntry,
  sideNames: BySide<string>,
): string {
  if (failure) return `${describeErrorCode(failure.error).title} in ${sideNames[failure.side]}`;
  if (difference === 'type') return 'A file on one side, a folder on the other';
  if (difference === 'contents') return 'Same size, different contents';
  if (difference === 'size' && items.A && items.B) {
    return joinDetails(
      `${formatItemSize(items.A)} in ${sideNames.A}`,
      `${formatItemSize(items.B)} in ${sideNames.B}`,
    );
  }
  return joinDetails(formatItemSize(item), formatItemDate(item));
}

/** Null once the comparison is complete. */
export function describeComparisonStatus({ state, error, entries }: Comparison): string | null {
  const countText = formatCount(
    Object.values(entries).reduce((count, group) => count + group.length, 0),
    'item',
  );
  if (error) return `${describeErrorCode(error).title}. Stopped after ${countText}.`;
  if (state === 'running') return `Comparing… ${countText} so far`;
  return state === 'stopped' ? `Stopped after ${countText}` : null;
}
