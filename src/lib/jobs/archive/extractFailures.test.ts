import { sumSizes } from '@/lib/files/sumSizes';

import { listAllItems } from '../../../../dev/volumes/fileTrees';
import {
  ARCHIVE_FORMATS,
  corruptByte,
  corruptText,
  createRandomBytes,
  createTarGz,
  createZip,
  ENCRYPTED_FORMATS,
  FIXTURE_PASSWORD,
} from '../../../../test/fakes/archives/archiveFixtures';
import { runExtractJob } from '../../../../test/fakes/archives/archiveJobs';
import { failEveryCall } from '../../../../test/support/providerFaults';
import { createMemoryVolume, readTextTree } from '../../../../test/support/volumes';

const SECRET_ENTRIES = [{ name: 'docs/' }, { name: 'docs/a.txt', content: 'secret text' }];

/** The first entry is written before the engine reaches the end of the archive. */
const LONG_ENTRIES = [
  { name: 'a.txt', content: 'first' },
  { name: 'b.bin', content: createRandomBytes(1_500_000) },
];

async function createLimitedVolume(totalBytes: number) {
  const volume = await createMemoryVolume();
  volume.getUsage = async () => ({
    totalBytes,
    freeBytes: totalBytes - sumSizes(await listAllItems(volume)),
  });
  return volume;
}

describe.each(ENCRYPTED_FORMATS)('extracting %s', (archiveName, createArchive) => {
  let archive: Uint8Array;

  beforeAll(async () => {
    archive = await createArchive(SECRET_ENTRIES);
  });

  it.each([
    ['wrong', 'wrongPassword'],
    ['', 'passwordRequired'],
    [undefined, 'passwordRequired'],
  ])('with the password %j fails with %s and leaves nothing', async (password, error) => {
    const { job, tree } = await runExtractJob(archiveName, archive, { password });

    expect(job).toMatchObject({ state: 'failed', error });
    expect(tree).toEqual({});
  });

  it('succeeds when it is retried with the right password', async () => {
    const { harness, job, destination } = await runExtractJob(archiveName, archive);

    await harness.retryJob(job.id, { password: FIXTURE_PASSWORD });

    expect(await readTextTree(destination)).toEqual({ '/out/docs/a.txt': 'secret text' });
  });
});

describe('a password', () => {
  it('that fits only the first entry leaves nothing', async () => {
    const entries = LONG_ENTRIES.map((entry) => ({ ...entry, zipOptions: { password: 'first' } }));
    const archive = await createZip([
      ...entries,
      { name: 'c.txt', content: 'the last', zipOptions: { password: 'other' } },
    ]);

    const { job, tree } = await runExtractJob('a.zip', archive, { password: 'first' });

    expect(job).toMatchObject({ state: 'failed', error: 'wrongPassword' });
    expect(tree).toEqual({});
  });
});

describe('a damaged archive', () => {
  it.each(ARCHIVE_FORMATS)('leaves nothing when %s is truncated', async (archiveName, createArchive) => {
    const archive = (await createArchive(LONG_ENTRIES)).slice(0, 1_400_000);

    const { job, tree } = await runExtractJob(archiveName, archive);

    expect(job).toMatchObject({ state: 'failed', error: 'damagedArchive' });
    expect(tree).toEqual({});
  });

  it('leaves nothing when the checksum at the end of a tar.gz is wrong', async () => {
    const { job, tree } = await runExtractJob('a.tar.gz', corruptByte(await createTarGz(LONG_ENTRIES), -8));

    expect(job).toMatchObject({ state: 'failed', error: 'damagedArchive' });
    expect(tree).toEqual({});
  });

  it.each([
    ['small', 'corrupt'],
    ['large', 'corrupt'.repeat(200_000)],
  ])('keeps the other entries of a zip in which a %s one has a bad checksum', async (_size, content) => {
    const entries = [
      { name: 'a.txt', content },
      { name: 'b.txt', content: 'intact' },
    ];
    const archive = corruptText(await createZip(entries, { level: 0 }), 'corrupt');

    const { job, tree } = await runExtractJob('a.zip', archive);

    expect(job).toMatchObject({ state: 'failed', error: 'damagedArchive', outcomes: [{ path: 'a.txt' }] });
    expect(tree).toEqual({ '/out/b.txt': 'intact' });
  });

  it.each([
    ['JSZip', 'bomb.bin'],
    ['zip.js', 'a/../bomb.bin'],
  ])('fails an entry that %s expands past its declared size', async (_decoder, name) => {
    const archive = Buffer.from(await createZip([{ name, content: new Uint8Array(8_000_000) }]));
    const uncompressedSizeOffset = archive.lastIndexOf('PK\x01\x02') + 24;
    archive.writeUInt32LE(500_000, uncompressedSizeOffset);

    const { job, tree } = await runExtractJob('a.zip', archive);

    expect(job).toMatchObject({ state: 'failed', error: 'damagedArchive' });
    expect(tree).toEqual({ '/out': null });
  });
});

describe('free space', () => {
  it.each(ARCHIVE_FORMATS)(
    'is checked before an entry of %s is written',
    async (archiveName, createArchive) => {
      const archive = await createArchive([{ name: 'zeros.bin', content: new Uint8Array(2000) }]);

      const { job, tree } = await runExtractJob(archiveName, archive, {
        destination: await createLimitedVolume(1000),
      });

      expect(job).toMatchObject({ state: 'failed', error: 'diskFull' });
      expect(tree).toEqual({});
    },
  );

  it('is checked again as the entries of a tar.gz add up', async () => {
    const archive = await createTarGz(['a', 'b', 'c'].map((name) => ({ name, content: '1234' })));

    const { job, tree } = await runExtractJob('a.tar.gz', archive, {
      destination: await createLimitedVolume(10),
    });

    expect(job).toMatchObject({ state: 'failed', error: 'diskFull' });
    expect(tree).toEqual({ '/out/a': '1234', '/out/b': '1234' });
  });

  it('that the volume does not report fails the job when a write finds the disk full', async () => {
    const destination = failEveryCall(await createMemoryVolume(), 'write', 'diskFull');

    const { job, tree } = await runExtractJob('a.zip', await createZip(LONG_ENTRIES), { destination });

    expect(job).toMatchObject({ state: 'failed', error: 'diskFull' });
    expect(tree).toEqual({ '/out': null });
  });
});
