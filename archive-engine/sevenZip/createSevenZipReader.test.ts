import { buf as computeCrc32 } from 'crc-32';

import { MAX_SEVEN_ZIP_ARCHIVE_BYTE_COUNT, MEBIBYTE } from '@/lib/archives/archiveLimits';
import { collectBytes } from '@/lib/volumes/chunks';

import { compressWithSevenZip, corruptText, create7z } from '../../test/fakes/archives/archiveFixtures';
import { createArchiveHarness, readArchive } from '../../test/fakes/archives/archiveHarness';

afterEach(() => jest.restoreAllMocks());

/** A RAR 4 archive with one stored file. No library here can write the format. */
function createRar(name: string, text: string, fileFlags = 0) {
  function createBlock(type: number, flags: number, body: Buffer) {
    const block = Buffer.concat([Buffer.alloc(7), body]);
    block.writeUInt8(type, 2);
    block.writeUInt16LE(flags, 3);
    block.writeUInt16LE(block.length, 5);
    block.writeUInt16LE(computeCrc32(block.subarray(2)) & 0xffff, 0);
    return block;
  }
  const fileFields = Buffer.alloc(25);
  fileFields.writeUInt32LE(text.length, 0);
  fileFields.writeUInt32LE(text.length, 4);
  fileFields.writeInt32LE(computeCrc32(Buffer.from(text)), 9);
  fileFields.set([20, 0x30, name.length], 17);
  return Buffer.concat([
    Buffer.from('Rar!\x1a\x07\x00'),
    createBlock(0x73, 0, Buffer.alloc(6)),
    createBlock(0x74, 0x8000 | fileFlags, Buffer.concat([fileFields, Buffer.from(name)])),
    Buffer.from(text),
  ]);
}

describe('the 7-Zip reader', () => {
  it('reads a RAR archive', async () => {
    expect(await readArchive('a.rar', createRar('a.txt', 'text'))).toMatchObject([
      { name: 'a.txt', text: 'text' },
    ]);
  });

  it('names one volume of a split RAR archive as such', async () => {
    const splitAfterFlag = 0x02;

    const reading = readArchive('a.part1.rar', createRar('a.txt', 'text', splitAfterFlag));

    await expect(reading).rejects.toMatchObject({ code: 'splitArchive' });
  });

  it.each(['ERROR: Wrong password', '- a', 'Size = 1', ' a ', 'a\n\nPath = b', '*', 'Icon\r', 'a\tb'])(
    'keeps the contents apart around an entry named %j',
    async (name) => {
      const archive = await create7z([
        { name, content: 'first' },
        { name: 'b', content: 'second' },
      ]);

      expect(await readArchive('a.7z', archive)).toMatchObject([
        { text: 'first' },
        { name: 'b', text: 'second' },
      ]);
    },
  );

  it('reads an entry that precedes a damaged one', async () => {
    const entries = [
      { name: 'a', content: 'intact' },
      { name: 'b', content: 'corrupt' },
    ];
    const bytes = corruptText(await create7z(entries, ['-mx0']), 'corrupt');
    const archive = await (await createArchiveHarness('a.7z', bytes)).openArchive();

    const results = await Promise.allSettled([0, 1].map((index) => collectBytes(archive.readEntry(index))));

    expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'damagedArchive' } }]);
  });

  it('decodes a solid archive a few times, not once for each entry that is read', async () => {
    const entries = Array.from({ length: 40 }, (_, index) => ({
      name: `${index}`,
      content: Buffer.alloc(MEBIBYTE / 2, index),
    }));
    const archive = await (
      await createArchiveHarness('a.7z', await create7z(entries, ['-mx1']))
    ).openArchive();
    const instantiateSpy = jest.spyOn(WebAssembly, 'instantiate');

    for (const [index, { content }] of entries.entries()) {
      expect(content.compare(await collectBytes(archive.readEntry(index)))).toBe(0);
    }

    expect(instantiateSpy.mock.calls.length).toBe(3);
  });

  it('refuses an archive past the size limit without reading it', async () => {
    const { service, provider, archive } = await createArchiveHarness(
      'a.7z',
      await create7z([{ name: 'a', content: 'a'.repeat(600) }], ['-mx0']),
    );

    const opening = service.openArchive({
      archive: { ...archive, size: MAX_SEVEN_ZIP_ARCHIVE_BYTE_COUNT + 1 },
      readRange: (range) => provider.read(archive, { range }),
    });

    await expect(opening).rejects.toMatchObject({ code: 'archiveTooLarge' });
  });

  it('refuses a dictionary past the limit', async () => {
    const archive = Buffer.from(await compressWithSevenZip('text', 'xz'));
    const blockHeader = archive.subarray(12, 24);
    const oneGibibyteProperty = 36;
    blockHeader.writeUInt8(oneGibibyteProperty, 4);
    blockHeader.writeInt32LE(computeCrc32(blockHeader.subarray(0, 8)), 8);

    await expect(readArchive('a.xz', archive)).rejects.toMatchObject({ code: 'dictionaryTooLarge' });
  });

  it.each([
    ['a.7z', (content) => create7z([{ name: 'zeros', content }])],
    ['a.bz2', (content) => compressWithSevenZip(content, 'bzip2')],
  ])('stops before the content of %s fills the disk of the spool', async (archiveName, compressContent) => {
    const archive = await compressContent(new Uint8Array(2 * MEBIBYTE));

    const reading = readArchive(archiveName, archive, { freeSpoolBytes: 33 * MEBIBYTE });

    await expect(reading).rejects.toMatchObject({ code: 'spoolFull' });
  });
});
