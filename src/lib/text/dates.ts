import dayjs from 'dayjs';

/** `Today, 9:12`, `Yesterday`, `Jan 4`, or `Dec 28, 2026` in another year. */
export function formatShortDate(timestamp: number, now = Date.now()): string {
  const date = dayjs(timestamp);
  const today = dayjs(now);
  if (date.isSame(today, 'day')) return date.format('[Today], H:mm');
  if (date.isSame(today.subtract(1, 'day'), 'day')) return 'Yesterday';
  return date.format(date.year() === today.year() ? 'MMM D' : 'MMM D, YYYY');
}

export function formatFullDate(timestamp: number): string {
  return dayjs(timestamp).format('MMM D, YYYY, H:mm');
}

/** `just now`, `5 min ago`, or the short date after an hour. */
export function formatElapsedTime(timestamp: number, now: number): string {
  const minuteCount = dayjs(now).diff(timestamp, 'minute');
  if (minuteCount < 1) return 'just now';
  return minuteCount < 60 ? `${minuteCount} min ago` : formatShortDate(timestamp, now);
}
