import { sortInSlices } from './sortInSlices';
import { MAX_BATCH_SIZE } from './splitIntoBatches';

const getKey = (value: number) => String((value * 7) % 10);

describe('sortInSlices', () => {
  it.each([0, 1, MAX_BATCH_SIZE, MAX_BATCH_SIZE * 4 + 1])('sorts %i values stably', async (valueCount) => {
    const values = Array.from({ length: valueCount }, (_, index) => index);

    const sortedValues = await sortInSlices(values, getKey, async () => {});

    expect(sortedValues).toEqual(
      values.toSorted((first, second) => getKey(first).localeCompare(getKey(second))),
    );
  });
});
