import { getItem, readFileBytes } from '../../../../dev/volumes/fileTrees';
import {
  ARCHIVE_FORMATS,
  create7z,
  createRandomBytes,
  createZip,
  FIXTURE_DATE,
} from '../../../../test/fakes/archives/archiveFixtures';
import { runExtractJob } from '../../../../test/fakes/archives/archiveJobs';
import { createVolume, VOLUME_VARIANTS } from '../../../../test/support/volumeVariants';

const ENTRIES = [
  { name: 'docs/' },
  { name: 'docs/a.txt', content: 'first' },
  { name: 'empty/' },
  { name: 'x/y/b.txt' },
];
const EXPECTED_TREE = { '/out/docs/a.txt': 'first', '/out/empty': null, '/out/x/y/b.txt': '' };

describe.each(ARCHIVE_FORMATS)('extracting %s', (archiveName, createArchive) => {
  async function extractEntries(entries) {
    return runExtractJob(archiveName, await createArchive(entries));
  }

  it('writes files, empty directories and implied parents', async () => {
    const { job, tree } = await extractEntries(ENTRIES);

    expect(tree).toEqual(EXPECTED_TREE);
    expect(job).toMatchObject({ state: 'done', outcomes: [] });
  });

  it.each(['/out/docs/a.txt', '/out/docs'])('keeps the date of %s', async (path) => {
    const { destination } = await extractEntries(ENTRIES);

    expect((await getItem(destination, path)).modifiedAt).toBe(FIXTURE_DATE.getTime());
  });

  it('streams a file that spans several batches', async () => {
    const content = createRandomBytes(2_200_000);

    const { destination } = await extractEntries([{ name: 'large.bin', content }]);

    expect(Buffer.compare(await readFileBytes(destination, '/out/large.bin'), content)).toBe(0);
  });

  it('ends with complete progress, which leaves out skipped entries', async () => {
    const { job } = await extractEntries([...ENTRIES, { name: '../evil.txt', content: 'evil' }]);

    expect(job).toMatchObject({ filesTotal: 2, filesDone: 2, bytesDone: job.bytesTotal });
  });

  it.each([
    ['one name', 'a.txt', '/out/a (2).txt'],
    ['names that differ only in case', 'A.txt', '/out/A (2).txt'],
    ['a file and a directory of one name', 'a.txt/b', '/out/a.txt (2)/b'],
  ])('keeps both of two entries with %s', async (_description, secondName, expectedPath) => {
    const { tree } = await extractEntries([
      { name: 'a.txt', content: 'first' },
      { name: secondName, content: 'second' },
    ]);

    expect(tree).toEqual({ '/out/a.txt': 'first', [expectedPath]: 'second' });
  });
});

describe('an extract job', () => {
  it.each(VOLUME_VARIANTS)('writes to a %s', async (variant) => {
    const destination = await createVolume(variant);

    const { tree } = await runExtractJob('a.zip', await createZip(ENTRIES), { destination });

    expect(tree).toEqual(EXPECTED_TREE);
  });

  it('never merges into an existing directory', async () => {
    const destination = await createVolume('localVolume', { '/out/a.txt': 'old' });
    const archive = await createZip([{ name: 'a.txt', content: 'new' }]);

    const { tree } = await runExtractJob('a.zip', archive, { destination });

    expect(tree).toEqual({ '/out/a.txt': 'old', '/out (2)/a.txt': 'new' });
  });

  it('reports the legal name that replaces one the volume rejects', async () => {
    const { job } = await runExtractJob('a.zip', await createZip([{ name: 'docs/why?.txt' }]));

    expect(job.outcomes).toEqual([
      { path: 'docs/why?.txt', kind: 'renamed', reason: 'illegalName', newName: 'why_.txt' },
    ]);
  });

  it('creates an empty directory for an empty archive', async () => {
    const { tree } = await runExtractJob('a.zip', await createZip([]));

    expect(tree).toEqual({ '/out': null });
  });

  it('ends with complete progress after 7-Zip has reported its decoding', async () => {
    const archive = await create7z([{ name: 'zeros.bin', content: new Uint8Array(3_000_001) }], ['-mx1']);

    const { job } = await runExtractJob('a.7z', archive);

    expect(job).toMatchObject({ bytesTotal: 3_000_001, bytesDone: 3_000_001 });
  });

  it('unmounts the engine page when it ends', async () => {
    const { host } = await runExtractJob('a.zip', await createZip(ENTRIES));

    expect(host.isPageMounted()).toBe(false);
  });
});
