import { getRemainingUndoMs } from './undoWindow';

const FINISHED_COPY = { state: 'done', isUndoing: false, finishedAt: 0, request: { op: 'copy' } };

describe('getRemainingUndoMs', () => {
  it.each([
    [0, 30_000],
    [29_999, 1],
    [30_000, 0],
    [31_000, 0],
  ])('%i ms after a copy is %i', (elapsedMs, expectedMs) => {
    expect(getRemainingUndoMs(FINISHED_COPY, elapsedMs)).toBe(expectedMs);
  });

  it.each([
    { state: 'failed' },
    { state: 'cancelled' },
    { state: 'undone' },
    { isUndoing: true },
    { request: { op: 'move' } },
    { request: { op: 'delete', isPermanent: true } },
  ])('is 0 for a job with %j', (fields) => {
    expect(getRemainingUndoMs({ ...FINISHED_COPY, ...fields }, 0)).toBe(0);
  });
});
