import { createSharedTimeSlicer } from './createSharedTimeSlicer';

/**
 * Runs `action` on each value, in time slices and with at most `concurrency` in flight. Unlike `pLimit().map`,
 * it starts no more after a failure, and rejects only once the running actions have ended.
 */
export async function forEachConcurrently<Value>(
  values: Value[],
  concurrency: number,
  action: (value: Value) => Promise<unknown>,
): Promise<void> {
  const sharedIterator = values.values();
  const yieldWhenDue = createSharedTimeSlicer();
  const errors: unknown[] = [];
  async function runWorker(): Promise<void> {
    for (const value of sharedIterator) {
      if (errors.length > 0) return;
      await action(value).catch((error: unknown) => errors.push(error));
      await yieldWhenDue();
    }
  }
  await Promise.all(Array.from({ length: Math.min(concurrency, values.length) }, runWorker));
  if (errors.length > 0) throw errors[0];
}
