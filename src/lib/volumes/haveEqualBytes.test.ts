import { encodeContent } from '../../../dev/volumes/fileTrees';
import { haveEqualBytes } from './haveEqualBytes';

async function* generateChunks(chunks: (string | Uint8Array)[]) {
  yield* chunks.map(encodeContent);
}

async function skipYield() {}

describe('haveEqualBytes', () => {
  it.each([
    [[], [''], true],
    [['abcde', 'fg'], ['a', '', 'bcdefg'], true],
    [['abcde'], ['abcdX'], false],
    [['abc'], ['abc', '\0'], false],
  ])('compares the chunks %j and %j as %s', async (firstChunks, secondChunks, expectedResult) => {
    const isEqual = await haveEqualBytes(
      generateChunks(firstChunks),
      generateChunks(secondChunks),
      skipYield,
    );

    expect(isEqual).toBe(expectedResult);
  });

  it('finds a difference in the last byte of a large chunk', async () => {
    const zeros = new Uint8Array(1_000_001);

    expect(
      await haveEqualBytes(generateChunks([zeros]), generateChunks([zeros.with(-1, 1)]), skipYield),
    ).toBe(false);
  });

  it('closes both streams at the first difference', async () => {
    const streams = [generateChunks(['a', 'unread']), generateChunks(['b', 'unread'])];

    await haveEqualBytes(streams[0], streams[1], skipYield);

    expect(await Promise.all(streams.map((stream) => stream.next()))).toMatchObject([
      { done: true },
      { done: true },
    ]);
  });
});
