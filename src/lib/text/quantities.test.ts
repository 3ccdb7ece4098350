import { formatByteProgress, formatByteSize, formatCount, formatDuration } from './quantities';

describe('quantities', () => {
  it.each([
    [0, '0 B'],
    [999, '999 B'],
    [1000, '1 KB'],
    [86_300, '86 KB'],
    [999_999, '1 MB'],
    [4_230_000, '4.2 MB'],
    [41.6e9, '41.6 GB'],
  ])('formats %d bytes as %s', (byteCount, expectedText) => {
    expect(formatByteSize(byteCount)).toBe(expectedText);
  });

  it.each([
    [1.3e9, '1.3 of 2.1 GB'],
    [3e8, '300 MB of 2.1 GB'],
  ])('formats %d of 2.1e9 bytes as %s', (byteCount, expectedText) => {
    expect(formatByteProgress(byteCount, 2.1e9)).toBe(expectedText);
  });

  it.each([
    [0, '0 items'],
    [1, '1 item'],
    [1204, '1,204 items'],
  ])('formats the count %d as %s', (count, expectedText) => {
    expect(formatCount(count, 'item')).toBe(expectedText);
  });

  it.each([
    [0.2, '1 s'],
    [59.5, '1 min'],
    [3900, '1 h 5 min'],
  ])('formats %d seconds as %s', (secondCount, expectedText) => {
    expect(formatDuration(secondCount)).toBe(expectedText);
  });
});
