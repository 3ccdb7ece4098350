import { formatShortDate } from './dates';

describe('formatShortDate', () => {
  it.each([
    ['2027-01-09T09:12', 'Today, 9:12'],
    ['2027-01-08T23:59', 'Yesterday'],
    ['2027-01-04T12:00', 'Jan 4'],
    ['2026-12-28T12:00', 'Dec 28, 2026'],
  ])('formats %s as %s', (localTime, expectedText) => {
    expect(formatShortDate(Date.parse(localTime), Date.parse('2027-01-09T10:00'))).toBe(expectedText);
  });
});
