/** Comparing this many bytes takes about a millisecond without a JIT. */
const WINDOW_BYTE_COUNT = 128 * 1024;

/** Compares two streams whose chunk boundaries may differ, and stops reading at the first difference. */
export async function haveEqualBytes(
  firstChunks: AsyncIterable<Uint8Array>,
  secondChunks: AsyncIterable<Uint8Array>,
  yieldWhenDue: () => Promise<void>,
): Promise<boolean> {
  const first = new ByteReader(firstChunks);
  const second = new ByteReader(secondChunks);
  try {
    while (true) {
      const [firstByteCount, secondByteCount] = await Promise.all([first.fillBuffer(), second.fillBuffer()]);
      const byteCount = Math.min(firstByteCount, secondByteCount, WINDOW_BYTE_COUNT);
      if (byteCount === 0) return firstByteCount === secondByteCount;
      if (!haveEqualWords(first.takeWords(byteCount), second.takeWords(byteCount))) return false;
      await yieldWhenDue();
    }
  } finally {
    await Promise.all([first.close(), second.close()]);
  }
}

function haveEqualWords(first: Int32Array, second: Int32Array): boolean {
  for (let index = first.length - 1; index >= 0; index -= 1) {
    if (first[index] !== second[index]) return false;
  }
  return true;
}

class ByteReader {
  private readonly iterator: AsyncIterator<Uint8Array>;
  private buffer: Uint8Array = new Uint8Array();

  constructor(chunks: AsyncIterable<Uint8Array>) {
    this.iterator = chunks[Symbol.asyncIterator]();
  }

  /** Resolves to the number of buffered bytes, which is 0 only at the end of the stream. */
  async fillBuffer(): Promise<number> {
    while (this.buffer.length === 0) {
      const result = await this.iterator.next();
      if (result.done) break;
      this.buffer = result.value;
    }
    return this.buffer.length;
  }

  /** Consumes `byteCount` buffered bytes as zero-padded words, which take a quarter of the loop iterations. */
  takeWords(byteCount: number): Int32Array {
    const words = new Int32Array(Math.ceil(byteCount / Int32Array.BYTES_PER_ELEMENT));
    new Uint8Array(words.buffer).set(this.buffer.subarray(0, byteCount));
    this.buffer = this.buffer.subarray(byteCount);
    return words;
  }

  async close(): Promise<void> {
    await this.iterator.return?.();
  }
}
