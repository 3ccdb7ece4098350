import { MAX_BATCH_SIZE, splitIntoBatches } from './splitIntoBatches';

interface KeyedValue<Value> {
  key: string;
  value: Value;
}

/** A stable merge sort by `getKey` that awaits `yieldWhenDue` after each batch of work. */
export async function sortInSlices<Value>(
  values: Value[],
  getKey: (value: Value) => string,
  yieldWhenDue: () => Promise<void>,
): Promise<Value[]> {
  async function sortBatches(batches: Value[][]): Promise<KeyedValue<Value>[]> {
    await yieldWhenDue();
    if (batches.length <= 1) {
      return batches
        .flat()
        .map((value) => ({ key: getKey(value), value }))
        .sort(compareKeys);
    }
    const middleIndex = Math.floor(batches.length / 2);
    const leftRun = await sortBatches(batches.slice(0, middleIndex));
    const rightRun = await sortBatches(batches.slice(middleIndex));
    return mergeRuns(leftRun, rightRun, yieldWhenDue);
  }

  return (await sortBatches(splitIntoBatches(values))).map(({ value }) => value);
}

function compareKeys<Value>(first: KeyedValue<Value>, second: KeyedValue<Value>): number {
  if (first.key === second.key) return 0;
  return first.key < second.key ? -1 : 1;
}

async function mergeRuns<Value>(
  leftRun: KeyedValue<Value>[],
  rightRun: KeyedValue<Value>[],
  yieldWhenDue: () => Promise<void>,
): Promise<KeyedValue<Value>[]> {
  const mergedRun: KeyedValue<Value>[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  while (true) {
    const left = leftRun[leftIndex];
    const right = rightRun[rightIndex];
    if (!left || !right) return mergedRun.concat(leftRun.slice(leftIndex), rightRun.slice(rightIndex));

    if (left.key <= right.key) {
      mergedRun.push(left);
      leftIndex += 1;
    } else {
      mergedRun.push(right);
      rightIndex += 1;
    }
    if (mergedRun.length % MAX_BATCH_SIZE === 0) await yieldWhenDue();
  }
}
