/**
 * Runs `action` on each value with at most `concurrency` in flight, and allocates nothing for a value before
 * its turn. After a failure it starts no more, and rejects once the running actions have ended.
 */
export async function forEachConcurrently<Value>(
  values: Value[],
  concurrency: number,
  action: (value: Value) => Promise<unknown>,
): Promise<void> {
  const sharedIterator = values.values();
  const errors: unknown[] = [];
  async function runWorker(): Promise<void> {
    for (const value of sharedIterator) {
      if (errors.length > 0) return;
      await action(value).catch((error: unknown) => errors.push(error));
    }
  }
  await Promise.all(Array.from({ length: concurrency }, runWorker));
  if (errors.length > 0) throw errors[0];
}
