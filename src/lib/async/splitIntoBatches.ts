/** Small enough that processing one batch takes a few milliseconds without a JIT. */
export const MAX_BATCH_SIZE = 500;

/** Gives a long loop the points at which it can yield the thread. An empty array has no batches. */
export function splitIntoBatches<Value>(values: Value[]): Value[][] {
  const batches: Value[][] = [];
  for (let startIndex = 0; startIndex < values.length; startIndex += MAX_BATCH_SIZE) {
    batches.push(values.slice(startIndex, startIndex + MAX_BATCH_SIZE));
  }
  return batches;
}
