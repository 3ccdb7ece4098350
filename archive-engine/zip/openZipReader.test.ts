import JSZip from 'jszip';

import { MAX_ENTRY_COUNT } from '@/lib/archives/archiveLimits';

import { createZip } from '../../test/fakes/archives/archiveFixtures';
import { readArchive } from '../../test/fakes/archives/archiveHarness';

const ENTRIES = [{ name: 'a.txt', content: 'text' }];

afterEach(() => jest.restoreAllMocks());

describe('the zip reader', () => {
  it.each([
    ['ja-JP', 'c3a9', 'é'],
    ['en-US', '82', 'é'],
    ['en-US', '49636f6e0d', 'Icon\r'],
    ['ja-JP', '955c', '表'],
    ['zh-CN', 'd6d0', '中'],
    ['zh-Hant-TW', 'a4a4', '中'],
    ['ko-KR', 'c7d1', '한'],
    ['ru-RU', '9f', 'Я'],
  ])('in %s decodes the unflagged name 0x%s as %j', async (languageTag, hexName, expectedName) => {
    const archive = await createZip([
      { name: '', rawName: new Uint8Array(Buffer.from(hexName, 'hex')), content: 'text' },
    ]);

    expect(await readArchive('a.zip', archive, { languageTag })).toMatchObject([
      { name: expectedName, text: 'text' },
    ]);
  });

  it.each([
    ['a self-extractor before it', (archive) => [Buffer.alloc(1000, 'MZ'), archive]],
    ['other data after it', (archive) => [archive, Buffer.from('signature')]],
  ])('reads an archive with %s', async (_description, getParts) => {
    const archive = Buffer.concat(getParts(await createZip(ENTRIES)));

    expect(await readArchive('a.zip', archive)).toMatchObject([{ name: 'a.txt', text: 'text' }]);
  });

  it('reads an empty entry whose name ends with a backslash as a directory', async () => {
    expect(await readArchive('a.zip', await createZip([{ name: 'docs\\' }]))).toMatchObject([
      { type: 'directory' },
    ]);
  });

  it('decodes a small, plain archive with JSZip', async () => {
    const zipObjectPrototype = Object.getPrototypeOf(new JSZip().file('a', '').file('a'));
    const streamSpy = jest.spyOn(zipObjectPrototype, 'internalStream');

    await readArchive('a.zip', await createZip(ENTRIES));

    expect(streamSpy).toHaveBeenCalledTimes(1);
  });

  it('rejects every wrong ZipCrypto password, although 1 in 256 passes the check byte', async () => {
    const archive = await createZip(ENTRIES, { password: 'secret', zipCrypto: true });

    const errorCodes = new Set();
    for (let attempt = 0; attempt < 600; attempt += 1) {
      errorCodes.add(
        await readArchive('a.zip', archive, { password: `wrong${attempt}` }).catch(({ code }) => code),
      );
    }

    expect([...errorCodes]).toEqual(['wrongPassword']);
  });

  it('refuses an archive as soon as it declares too many entries', async () => {
    const archive = Buffer.from(await createZip(ENTRIES, { zip64: true }));
    const zip64RecordOffset = archive.lastIndexOf('PK\x06\x06');
    archive.writeUInt32LE(MAX_ENTRY_COUNT + 1, zip64RecordOffset + 24);
    archive.writeUInt32LE(MAX_ENTRY_COUNT + 1, zip64RecordOffset + 32);

    await expect(readArchive('a.zip', archive)).rejects.toMatchObject({ code: 'tooManyEntries' });
  });
});
