/**
 * Yields `startTask(input)` for each input in order, with up to `maxPendingCount` tasks started ahead of the
 * consumer. A failure is thrown at its own position, and is dropped if the consumer stops before it.
 */
export async function* mapAhead<Input, Output>(
  inputs: Iterable<Input>,
  maxPendingCount: number,
  startTask: (input: Input) => Promise<Output>,
): AsyncGenerator<Output> {
  const pendingTasks: Promise<Output>[] = [];
  for (const input of inputs) {
    pendingTasks.push(deferRejection(startTask(input)));
    const oldestTask = pendingTasks.length >= maxPendingCount && pendingTasks.shift();
    if (oldestTask) yield await oldestTask;
  }
  for (const task of pendingTasks) yield await task;
}

/** Keeps a promise that is awaited later, or never, from being reported as an unhandled rejection. */
export function deferRejection<Value>(promise: Promise<Value>): Promise<Value> {
  void Promise.allSettled([promise]);
  return promise;
}
