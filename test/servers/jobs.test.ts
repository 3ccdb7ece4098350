import { createCopyRequests } from '@/lib/compare/createCopyRequests';
import { runSearch } from '@/lib/search/runSearch';

import { getItem, writeFileTree } from '../../dev/volumes/fileTrees';
import { createRandomBytes, MIB } from '../contract/contractFixtures';
import { compareVolumes, getPathsByStatus } from '../support/comparisons';
import { createJobHarness, runCopyJob, runMoveJob } from '../support/jobs';
import { createMemoryVolume, readTextFile, readTextTree } from '../support/volumes';
import { expectFiles } from './support/expectFiles';
import { SERVER_KINDS } from './support/serverKinds';
import { connectToVolume, createServerVolume, setUpServer } from './support/serverVolumes';
import { startApache } from './support/startApache';
import { startMinio } from './support/startMinio';
import { startNginx } from './support/startNginx';

const SMALL_FILES = {
  '/docs/a b+#%20.txt': 'a',
  '/docs/été/empty.txt': '',
  '/docs/été/report.txt': 'report',
};
const MIXED_FILES = { ...SMALL_FILES, '/docs/large.bin': createRandomBytes(11 * MIB) };

const share = setUpServer(startApache);
const bucket = setUpServer(() => startMinio({ isVersioned: true }));

describe.each(SERVER_KINDS)('$name', ({ startServer }) => {
  const server = setUpServer(startServer);

  describe.each([
    ['a local volume', createMemoryVolume],
    ['a share', (tree) => createServerVolume(share, tree)],
    ['a bucket', (tree) => createServerVolume(bucket, tree)],
  ])('and %s', (_otherName, createOtherVolume) => {
    it('copies a tree to the server', async () => {
      const destination = await createServerVolume(server);

      const { job } = await runCopyJob({ source: await createOtherVolume(MIXED_FILES), destination });

      expect(job).toMatchObject({ state: 'done', outcomes: [] });
      await expectFiles(destination, MIXED_FILES);
    });

    it('moves a tree off the server', async () => {
      const source = await createServerVolume(server, MIXED_FILES);
      const destination = await createOtherVolume({});

      await runMoveJob({ source, destination });

      await expectFiles(destination, MIXED_FILES);
      await expectFiles(source, {});
    });
  });

  it.each([
    ['overwrite', { '/a.txt': '000' }],
    ['keepBoth', { '/a.txt': '12345', '/a (2).txt': '000' }],
    ['skip', { '/a.txt': '12345' }],
  ])('resolves a conflict with %s', async (conflictPolicy, expectedTree) => {
    const destination = await createServerVolume(server, { '/a.txt': '12345' });

    await runCopyJob({ source: await createMemoryVolume({ '/a.txt': '000' }), destination, conflictPolicy });

    expect(await readTextTree(destination)).toEqual(expectedTree);
  });

  it.each([
    ['copy', { '/docs/a.txt': 'a', '/backup/docs/a.txt': 'a' }],
    ['move', { '/backup/docs/a.txt': 'a' }],
  ])('runs a %s within the server', async (op, expectedTree) => {
    const volume = await createServerVolume(server, { '/docs/a.txt': 'a', '/backup': null });

    await runCopyJob({
      op,
      source: volume,
      destination: volume,
      paths: ['/docs'],
      destinationPath: '/backup',
    });

    expect(await readTextTree(volume)).toEqual(expectedTree);
  });

  it('keeps a file that is moved onto itself through a second connection', async () => {
    const source = await createServerVolume(server, { '/a.txt': 'a' });

    await runMoveJob({ source, destination: connectToVolume(server, source), conflictPolicy: 'overwrite' });

    expect(await readTextTree(source)).toEqual({ '/a.txt': 'a' });
  });

  it('undoes a copy', async () => {
    const destination = await createServerVolume(server, { '/kept.txt': 'kept' });
    const { harness, job } = await runCopyJob({ source: await createMemoryVolume(MIXED_FILES), destination });

    await harness.queue.undoJob(job.id);

    await expectFiles(destination, { '/kept.txt': 'kept' });
  });

  it('renames a directory', async () => {
    const volume = await createServerVolume(server, { '/docs/a.txt': 'a' });
    const renames = [{ item: await getItem(volume, '/docs'), newName: 'papers' }];

    await createJobHarness([volume]).runJob({ op: 'rename', renames });

    expect(await readTextTree(volume)).toEqual({ '/papers/a.txt': 'a' });
  });

  it('deletes a directory', async () => {
    const volume = await createServerVolume(server, SMALL_FILES);

    await createJobHarness([volume]).runJob({
      op: 'delete',
      sources: await volume.list('/'),
      isPermanent: true,
    });

    expect(await volume.list('/')).toEqual([]);
  });

  it('searches subdirectories', async () => {
    const volume = await createServerVolume(server, SMALL_FILES);

    const { results } = await runSearch(volume, { rootPath: '/', query: 'REPORT', recursive: true });

    expect(results).toMatchObject([{ path: '/docs/été/report.txt' }]);
  });

  it('backs up what a comparison finds missing', async () => {
    const localVolume = await createMemoryVolume(SMALL_FILES);
    const backup = await createServerVolume(server, { '/docs/été/report.txt': 'report' });
    const comparison = await compareVolumes(localVolume, backup);
    const selection = { entries: comparison.entries.onlyInA, sourceSide: 'A', conflictPolicy: 'skip' };

    for (const request of createCopyRequests(comparison, selection))
      await createJobHarness([localVolume, backup]).runJob(request);

    expect(
      Object.keys(getPathsByStatus(await compareVolumes(localVolume, backup, { basis: 'contents' }))),
    ).toEqual(['same']);
  });
});

describe('a move of a directory with content that a plain listing omits', () => {
  const nginx = setUpServer(startNginx);

  it('keeps the dot files on nginx', async () => {
    const source = await createServerVolume(nginx, { '/docs/a.txt': 'a', '/docs/.env': 'unlisted' });

    await runMoveJob({ source, destination: await createMemoryVolume() });

    expect(await readTextFile(source, '/docs/.env')).toBe('unlisted');
  });

  it('copies every version from MinIO, and the newest keeps the name', async () => {
    const source = await createServerVolume(bucket, { '/docs/a.txt': 'first' });
    await writeFileTree(source, { '/docs/a.txt': 'second' });
    const destination = await createMemoryVolume();

    await runMoveJob({ source, destination });

    expect(await readTextTree(destination)).toEqual({ '/docs/a.txt': 'second', '/docs/a (2).txt': 'first' });
    expect(await source.list('/')).toEqual([]);
  });
});
