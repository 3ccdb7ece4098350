import { Buffer } from 'node:buffer';

import { collectBytes } from '@/lib/volumes/chunks';

import {
  ALL_FORMATS,
  corruptByte,
  createRandomBytes,
  FIXTURE_DATE,
  FIXTURE_PASSWORD,
} from '../test/fakes/archives/archiveFixtures';
import { createArchiveHarness, readArchive } from '../test/fakes/archives/archiveHarness';

/** Spans several source blocks and batches. */
const LARGE_CONTENT = createRandomBytes(1_200_000);

const ENTRIES = [
  { name: 'docs/' },
  { name: 'empty.txt', content: '' },
  { name: 'docs/Résumé 日本.txt', content: 'first' },
  { name: 'large.bin', content: LARGE_CONTENT },
  { name: 'last.txt', content: '0123456789' },
];

describe.each(ALL_FORMATS)('the reader of %s', (archiveName, createArchive) => {
  let archiveBytes: Uint8Array;

  beforeAll(async () => {
    archiveBytes = await createArchive(ENTRIES);
  });

  async function openArchive() {
    return (
      await createArchiveHarness(archiveName, archiveBytes, { password: FIXTURE_PASSWORD })
    ).openArchive();
  }

  it('lists the name, type, size and date of each entry', async () => {
    const entries = [];
    for await (const { entry } of (await openArchive()).listEntries()) entries.push(entry);

    const modifiedAt = FIXTURE_DATE.getTime();
    expect(entries).toEqual([
      { index: 0, name: expect.stringMatching(/^docs\/?$/), type: 'directory', size: 0, modifiedAt },
      { index: 1, name: 'empty.txt', type: 'file', size: 0, modifiedAt },
      { index: 2, name: 'docs/Résumé 日本.txt', type: 'file', size: 5, modifiedAt },
      { index: 3, name: 'large.bin', type: 'file', size: LARGE_CONTENT.length, modifiedAt },
      { index: 4, name: 'last.txt', type: 'file', size: 10, modifiedAt },
    ]);
  });

  it('reads the content of every entry in one pass', async () => {
    const entries = await readArchive(archiveName, archiveBytes, { password: FIXTURE_PASSWORD });

    const differences = ENTRIES.map(({ content = '' }, index) =>
      Buffer.from(content).compare(entries[index].content),
    );
    expect(differences).toEqual([0, 0, 0, 0, 0]);
  });

  it('reads single entries in any order', async () => {
    const archive = await openArchive();

    const texts = await Promise.all([4, 2, 1, 4].map((index) => collectText(archive.readEntry(index))));

    expect(texts).toEqual(['0123456789', 'first', '', '0123456789']);
  });

  it.each([
    [{ start: 2, end: 5 }, '234'],
    [{ start: 8, end: 99 }, '89'],
  ])('reads the range %j of an entry', async (range, expectedText) => {
    const archive = await openArchive();

    expect(await collectText(archive.readEntry(4, { range }))).toBe(expectedText);
  });

  it('reports a truncated archive as damaged', async () => {
    const reading = readArchive(archiveName, archiveBytes.slice(0, 600_000), { password: FIXTURE_PASSWORD });

    await expect(reading).rejects.toMatchObject({ code: 'damagedArchive' });
  });
});

describe.each(ALL_FORMATS.filter(([archiveName]) => !/^a\.tar$|crypt/.test(archiveName)))(
  'the checksum of %s',
  (archiveName, createArchive) => {
    it('detects one wrong bit in the content', async () => {
      const archiveBytes = await createArchive([{ name: 'a.bin', content: createRandomBytes(100_000) }]);

      const reading = readArchive(archiveName, corruptByte(archiveBytes, 50_000), {
        password: FIXTURE_PASSWORD,
      });

      await expect(reading).rejects.toMatchObject({ code: 'damagedArchive' });
    });
  },
);

async function collectText(chunks: AsyncIterable<Uint8Array>) {
  return new TextDecoder().decode(await collectBytes(chunks));
}
