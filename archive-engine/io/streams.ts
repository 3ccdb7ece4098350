import { deferRejection } from '@/lib/async/mapAhead';

/** `ReadableStream` is async-iterable only from WebView 124. */
export async function* iterateStream<Value>(stream: ReadableStream<Value>): AsyncGenerator<Value> {
  const reader = stream.getReader();
  try {
    for (let result = await reader.read(); !result.done; result = await reader.read()) yield result.value;
  } finally {
    void deferRejection(reader.cancel());
  }
}

/** Reads `chunks` only on demand. */
export function createStream(chunks: AsyncIterable<Uint8Array>): ReadableStream<Uint8Array> {
  const iterator = chunks[Symbol.asyncIterator]();
  const source: UnderlyingDefaultSource<Uint8Array> = {
    async pull(controller) {
      const result = await iterator.next();
      if (result.done) controller.close();
      else controller.enqueue(result.value);
    },
  };
  return new ReadableStream(source, { highWaterMark: 0 });
}
