import { collectBytes, concatenateChunks } from '@/lib/volumes/chunks';

import { getItem, writeFileTree } from '../../dev/volumes/fileTrees';
import type { ContractContext } from './ContractContext';
import {
  collectValues,
  computeDigest,
  createRandomBytes,
  expectVolumeError,
  LARGE_FILE_BYTE_COUNT,
  MAX_CHUNK_BYTE_COUNT,
  MIB,
  readItemText,
} from './contractFixtures';

export function describeRead({ createVolume }: ContractContext) {
  async function createFile(content: string | Uint8Array) {
    const provider = await createVolume({ '/a.bin': content });
    return { provider, item: await getItem(provider, '/a.bin') };
  }

  describe('read', () => {
    it.each(['', 'hello'])('yields the content %j', async (text) => {
      const { provider, item } = await createFile(text);

      expect(await readItemText(provider, item)).toBe(text);
    });

    it('yields a large file in bounded chunks that the consumer may keep', async () => {
      const bytes = createRandomBytes(LARGE_FILE_BYTE_COUNT);
      const { provider, item } = await createFile(bytes);

      const chunks = await collectValues(provider.read(item));

      expect(Math.max(...chunks.map((chunk) => chunk.length))).toBeLessThanOrEqual(MAX_CHUNK_BYTE_COUNT);
      expect(computeDigest(concatenateChunks(chunks))).toBe(computeDigest(bytes));
    });

    it.each([
      { start: 0, end: 1, expectedText: '0' },
      { start: 2, end: 5, expectedText: '234' },
      { start: 9, end: 10, expectedText: '9' },
      { start: 0, end: 10, expectedText: '0123456789' },
      { start: 7, end: 99, expectedText: '789' },
      { start: 4, end: 4, expectedText: '' },
      { start: 10, end: 20, expectedText: '' },
    ])('yields the range [$start, $end) of 10 bytes', async ({ start, end, expectedText }) => {
      const { provider, item } = await createFile('0123456789');

      expect(await readItemText(provider, item, { range: { start, end } })).toBe(expectedText);
    });

    it('yields a range that spans several chunks', async () => {
      const bytes = createRandomBytes(LARGE_FILE_BYTE_COUNT);
      const { provider, item } = await createFile(bytes);
      const range = { start: MIB - 3, end: bytes.length - 5 };

      const rangeBytes = await collectBytes(provider.read(item, { range }));

      expect(computeDigest(rangeBytes)).toBe(computeDigest(bytes.subarray(range.start, range.end)));
    });

    it('rejects with notFound for a deleted file', async () => {
      const { provider, item } = await createFile('hello');
      await provider.delete(item);

      await expectVolumeError(readItemText(provider, item), 'notFound');
    });

    it('yields one revision or rejects with sourceChanged when the file is replaced midway', async () => {
      const bytes = createRandomBytes(LARGE_FILE_BYTE_COUNT);
      const { provider, item } = await createFile(bytes);
      async function readWhileReplacing() {
        const chunks = [];
        for await (const chunk of provider.read(item)) {
          chunks.push(chunk);
          if (chunks.length > 1) continue;
          await writeFileTree(provider, { [item.path]: createRandomBytes(bytes.length + 1) });
        }
        return concatenateChunks(chunks);
      }

      const outcome = await readWhileReplacing().then(computeDigest, (error) => error.code);

      expect([computeDigest(bytes), 'sourceChanged']).toContain(outcome);
    });
  });
}
