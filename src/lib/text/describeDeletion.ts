import dayjs from 'dayjs';

import { formatShortDate } from './dates';
import { formatCount, joinDetails, preventLineBreaks } from './quantities';

/** `Deleted today, 8:40 · 30 days left`. */
export function describeDeletion(deletedAt: number, retentionDays: number, now: number): string {
  const dateText = formatShortDate(deletedAt, now).replace(/^(Today|Yesterday)/, (word) =>
    word.toLowerCase(),
  );
  const remainingDayCount = retentionDays - Math.max(0, dayjs(now).diff(deletedAt, 'day'));
  const remainingText = remainingDayCount > 0 ? `${formatCount(remainingDayCount, 'day')} left` : 'expired';
  return joinDetails(`Deleted ${dateText}`, preventLineBreaks(remainingText));
}
