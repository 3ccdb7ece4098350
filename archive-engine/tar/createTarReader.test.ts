import {
  compressWithSevenZip,
  corruptText,
  createTar,
  createTarGz,
  gzipBytes,
} from '../../test/fakes/archives/archiveFixtures';
import { readArchive } from '../../test/fakes/archives/archiveHarness';

const ENTRIES = [
  { name: 'a.txt', content: 'first' },
  { name: 'b.txt', content: 'second' },
];
const EXPECTED_ENTRIES = [
  { name: 'a.txt', text: 'first' },
  { name: 'b.txt', text: 'second' },
];

/** Changes the type of the first header and recomputes its checksum. */
function setTypeFlag(tar: Uint8Array, typeFlag: string) {
  const bytes = Buffer.from(tar).fill(' ', 148, 156).fill(typeFlag, 156, 157);
  const checksum = bytes.subarray(0, 512).reduce((sum, byte) => sum + byte);
  bytes.write(checksum.toString(8).padStart(6, '0'), 148);
  return bytes;
}

describe('the tar reader', () => {
  it.each([
    ['pax', 'é'.repeat(120)],
    ['ustar', `${'d'.repeat(120)}/${'f'.repeat(90)}`],
  ])('reads a %s long name', async (_variant, name) => {
    expect(await readArchive('a.tar', await createTar([{ name }]))).toMatchObject([{ name }]);
  });

  it('reads a GNU long name', async () => {
    const name = 'n'.repeat(200);
    const tar = setTypeFlag(await createTar([{ name: '././@LongLink', content: name }, ENTRIES[0]]), 'L');

    expect(await readArchive('a.tar', tar)).toMatchObject([{ name, text: 'first' }]);
  });

  it.each(['A.TGZ', 'a.tar', 'a.zip', 'download'])('detects gzip content named %s', async (archiveName) => {
    expect(await readArchive(archiveName, await createTarGz(ENTRIES))).toMatchObject(EXPECTED_ENTRIES);
  });

  it('reads a tar.gz that a browser has already decompressed', async () => {
    expect(await readArchive('a.tar.gz', await createTar(ENTRIES))).toMatchObject(EXPECTED_ENTRIES);
  });

  it('reads a tar that is split over several gzip members', async () => {
    const tar = await createTar(ENTRIES);
    const archive = Buffer.concat([gzipBytes(tar.subarray(0, 300)), gzipBytes(tar.subarray(300))]);

    expect(await readArchive('a.tar.gz', archive)).toMatchObject(EXPECTED_ENTRIES);
  });

  it('reads a tar.bz2 with the zero padding that bsdtar writes to a pipe', async () => {
    const archive = await compressWithSevenZip(await createTar(ENTRIES), 'bzip2');

    const entries = await readArchive('a.tar.bz2', Buffer.concat([archive, Buffer.alloc(1000)]));

    expect(entries).toMatchObject(EXPECTED_ENTRIES);
  });

  it('omits a GNU volume label', async () => {
    const tar = setTypeFlag(await createTar([{ name: 'label' }, ...ENTRIES]), 'V');

    expect(await readArchive('a.tar', tar)).toMatchObject(EXPECTED_ENTRIES);
  });

  it('refuses a volume that starts with the remainder of a file', async () => {
    const tar = setTypeFlag(await createTar(ENTRIES), 'M');

    await expect(readArchive('a.tar', tar)).rejects.toMatchObject({ code: 'splitArchive' });
  });

  it('reports a FIFO as a special entry', async () => {
    const tar = setTypeFlag(await createTar([{ name: 'pipe' }]), '6');

    expect(await readArchive('a.tar', tar)).toMatchObject([{ type: 'special' }]);
  });

  it.each([
    ['ends between two entries', (tar) => tar.subarray(0, 1024)],
    ['has a bad header checksum', (tar) => corruptText(tar, 'b.txt')],
    ['is empty', () => new Uint8Array()],
  ])('reports a file that %s as damaged', async (_description, damageTar) => {
    const reading = readArchive('a.tar', damageTar(await createTar(ENTRIES)));

    await expect(reading).rejects.toMatchObject({ code: 'damagedArchive' });
  });

  it.each([
    ['GNU', 'S', 'data'],
    ['pax', 'x', '22 GNU.sparse.major=1\n'],
  ])('refuses a %s sparse entry, whose holes it cannot restore', async (_variant, typeFlag, content) => {
    const tar = setTypeFlag(await createTar([{ name: 'sparse', content }, ...ENTRIES]), typeFlag);

    await expect(readArchive('a.tar', tar)).rejects.toMatchObject({ code: 'unsupportedArchive' });
  });
});

describe('a compressed file that is not a tar', () => {
  it.each([
    ['dump.sql.gz', gzipBytes],
    ['dump.sql.xz', (text) => compressWithSevenZip(text, 'xz')],
    ['dump.sql.bz2', (text) => compressWithSevenZip(text, 'bzip2')],
  ])('such as %s is one entry', async (archiveName, compressText) => {
    const entries = await readArchive(archiveName, await compressText('select 1'));

    expect(entries).toMatchObject([{ name: 'dump.sql', text: 'select 1' }]);
  });

  it('is damaged when its second bzip2 stream has no signature', async () => {
    const stream = await compressWithSevenZip('text', 'bzip2');

    const reading = readArchive('a.bz2', Buffer.concat([stream, corruptText(stream, 'BZh')]));

    await expect(reading).rejects.toMatchObject({ code: 'damagedArchive' });
  });
});

describe('a file that is not an archive', () => {
  it.each([
    ['a.zip', 'damagedArchive'],
    ['a.tar.gz', 'damagedArchive'],
    ['a.7z', 'damagedArchive'],
    ['a.pdf', 'unsupportedArchive'],
  ])('named %s rejects with %s', async (archiveName, code) => {
    await expect(readArchive(archiveName, Buffer.from('<html>Not found'))).rejects.toMatchObject({ code });
  });
});
