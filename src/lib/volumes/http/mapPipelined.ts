import { deferRejection } from '@/lib/async/mapAhead';

const MAX_PIPELINE_DEPTH = 3;

/** Limits the look-ahead of all transfers together. Each transfer may always run one request. */
const MAX_BUFFERED_BYTE_COUNT = 24 * 1024 * 1024;

let bufferedByteCount = 0;

export interface PipelineOptions {
  /** How much memory one call of `mapInput` holds until its result is consumed. */
  byteCountPerCall: number;
  signal: AbortSignal | undefined;
}

/**
 * Overlaps calls of `mapInput` to hide the network's latency, and yields their results in input order. The calls
 * that are still running are aborted when the consumer stops or a call fails.
 */
export async function* mapPipelined<Input, Result>(
  inputs: Iterable<Input> | AsyncIterable<Input>,
  mapInput: (input: Input, index: number, signal: AbortSignal) => Promise<Result>,
  { byteCountPerCall, signal }: PipelineOptions,
): AsyncGenerator<Result> {
  const controller = new AbortController();
  const callSignal = signal ? AbortSignal.any([signal, controller.signal]) : controller.signal;
  const pendingResults: Promise<Result>[] = [];

  function isFull(): boolean {
    return (
      pendingResults.length >= MAX_PIPELINE_DEPTH ||
      bufferedByteCount + byteCountPerCall > MAX_BUFFERED_BYTE_COUNT
    );
  }

  async function* drainWhile(shouldDrain: () => boolean): AsyncGenerator<Result> {
    while (pendingResults[0] && shouldDrain()) {
      const result = await pendingResults[0];
      void pendingResults.shift();
      bufferedByteCount -= byteCountPerCall;
      signal?.throwIfAborted();
      yield result;
    }
  }

  try {
    let index = 0;
    for await (const input of inputs) {
      pendingResults.push(deferRejection(mapInput(input, index, callSignal)));
      bufferedByteCount += byteCountPerCall;
      index += 1;
      yield* drainWhile(isFull);
    }
    yield* drainWhile(() => true);
  } finally {
    bufferedByteCount -= pendingResults.length * byteCountPerCall;
    controller.abort();
  }
}
