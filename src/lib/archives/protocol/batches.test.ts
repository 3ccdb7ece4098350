import { createByteContent } from '@/lib/volumes/chunks';

import { MEBIBYTE } from '../archiveLimits';
import { packBatches, takeNextBatch, unpackBatches } from './batches';
import { decodeEntries, encodeChunks, encodeEntries } from './streamItems';

async function* createEntries(entryCount: number, byteCount: number) {
  for (let index = 0; index < entryCount; index += 1) {
    yield { entry: { index, name: `${index}` }, chunks: createByteContent(new Uint8Array(byteCount)).chunks };
  }
}

function transferItems(items) {
  const batches = packBatches(items);
  return unpackBatches(() => takeNextBatch(batches));
}

async function collectValues(values) {
  const collectedValues = [];
  for await (const value of values) collectedValues.push(value);
  return collectedValues;
}

describe('a batched stream', () => {
  it('carries many small entries in one message', async () => {
    const batches = await collectValues(packBatches(encodeEntries(createEntries(200, 100))));

    expect(batches).toHaveLength(1);
  });

  it('splits a large chunk over several messages', async () => {
    const items = encodeChunks(createByteContent(new Uint8Array(3 * MEBIBYTE)).chunks);

    expect((await collectValues(packBatches(items))).length).toBeGreaterThanOrEqual(3);
  });

  it('stops the producer a few batches ahead of a waiting consumer', async () => {
    let producedCount = 0;
    async function* produceChunks() {
      for (; producedCount < 50; producedCount += 1) yield new Uint8Array(MEBIBYTE);
    }

    await transferItems(encodeChunks(produceChunks())).next();
    await new Promise(setImmediate);

    expect(producedCount).toBeLessThan(5);
  });

  it('skips the content that the consumer leaves unread', async () => {
    const entries = await collectValues(
      decodeEntries(transferItems(encodeEntries(createEntries(3, MEBIBYTE)))),
    );

    expect(entries.map(({ entry }) => entry.index)).toEqual([0, 1, 2]);
  });

  it('fails the sequence of entries after a failure inside an entry that the consumer has caught', async () => {
    const injectedError = new Error('Injected fault');
    async function* produceItems() {
      yield* encodeEntries(createEntries(1, MEBIBYTE));
      throw injectedError;
    }
    const entries = decodeEntries(transferItems(produceItems()));
    await expect(collectValues((await entries.next()).value.chunks)).rejects.toBe(injectedError);

    await expect(entries.next()).rejects.toBe(injectedError);
  });
});
