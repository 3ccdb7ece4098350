import dayjs from 'dayjs';

/** Moves Jest's fake clock without running any timer. */
export function advanceDays(dayCount: number) {
  jest.setSystemTime(dayjs().add(dayCount, 'day').valueOf());
}
