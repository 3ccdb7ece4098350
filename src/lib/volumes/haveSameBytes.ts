import { createTimeSlicer } from '@/lib/async/createTimeSlicer';

const STEP_BYTE_COUNT = 128 * 1024;

/** Compares two streams whose chunks need not line up, and stops at the first difference. */
export async function haveSameBytes(
  firstChunks: AsyncIterable<Uint8Array>,
  secondChunks: AsyncIterable<Uint8Array>,
): Promise<boolean> {
  const secondIterator = secondChunks[Symbol.asyncIterator]();
  let secondChunk: Uint8Array = new Uint8Array();

  async function hasSecondBytes(): Promise<boolean> {
    while (secondChunk.length === 0) {
      const result = await secondIterator.next();
      if (result.done) return false;
      secondChunk = result.value;
    }
    return true;
  }

  try {
    const yieldWhenDue = createTimeSlicer();
    for await (let firstChunk of firstChunks) {
      while (firstChunk.length > 0) {
        if (!(await hasSecondBytes())) return false;
        const byteCount = Math.min(firstChunk.length, secondChunk.length, STEP_BYTE_COUNT);
        for (let index = 0; index < byteCount; index += 1) {
          if (firstChunk[index] !== secondChunk[index]) return false;
        }
        firstChunk = firstChunk.subarray(byteCount);
        secondChunk = secondChunk.subarray(byteCount);
        await yieldWhenDue();
      }
    }
    return !(await hasSecondBytes());
  } finally {
    await secondIterator.return?.();
  }
}
