import { createArchiveService } from '@/lib/archives/createArchiveService';

import { readFileBytes } from '../../../../dev/volumes/fileTrees';
import { readArchive } from '../../../../test/fakes/archives/archiveHarness';
import { createInProcessEngineHost } from '../../../../test/fakes/archives/createInProcessEngineHost';
import { interceptCall } from '../../../../test/support/interceptCalls';
import { createJobHarness } from '../../../../test/support/jobs';
import { blockCall, failCall } from '../../../../test/support/providerFaults';
import { readTextTree } from '../../../../test/support/volumes';
import { createVolume, VOLUME_VARIANTS } from '../../../../test/support/volumeVariants';

const SOURCE_TREE = { '/a.txt': 'first', '/docs/.hidden': 'second', '/docs/empty': null };
const EXPECTED_ENTRIES = { 'a.txt': 'first', 'docs/': '', 'docs/.hidden': 'second', 'docs/empty/': '' };

/** Zips everything in the root of `source` to `/new.zip`. */
async function startZipJob(source, destination?) {
  destination ??= await createVolume('localVolume');
  const host = createInProcessEngineHost();
  const archives = createArchiveService({ host, languageTag: 'en-US' });
  const harness = createJobHarness([source, destination], { archives });
  const jobId = harness.queue.enqueueJob({
    op: 'zip',
    sources: await source.list('/'),
    destination: { volumeId: destination.volumeId, path: '/' },
    archiveName: 'new.zip',
  });
  return { host, harness, jobId, destination };
}

async function runZipJob(source, destination?) {
  const started = await startZipJob(source, destination);
  return { ...started, job: await started.harness.queue.waitUntilFinished(started.jobId) };
}

async function readZipTexts(volume, path = '/new.zip') {
  const entries = await readArchive('new.zip', await readFileBytes(volume, path));
  return Object.fromEntries(entries.map(({ name, text }) => [name, text]));
}

describe('a zip job', () => {
  it.each(VOLUME_VARIANTS)('packs files, hidden files and empty directories on a %s', async (variant) => {
    const volume = await createVolume(variant, SOURCE_TREE);

    await runZipJob(volume, volume);

    expect(await readZipTexts(volume)).toEqual(EXPECTED_ENTRIES);
  });

  it('counts the source files and bytes as its progress', async () => {
    const { job } = await runZipJob(await createVolume('localVolume', SOURCE_TREE));

    expect(job).toMatchObject({ state: 'done', filesTotal: 2, filesDone: 2, bytesTotal: 11, bytesDone: 11 });
  });

  it('keeps an existing file that has the archive’s name', async () => {
    const destination = await createVolume('localVolume', { '/new.zip': 'old' });

    const { job } = await runZipJob(await createVolume('localVolume', SOURCE_TREE), destination);

    expect(job.createdPaths).toEqual(['/new (2).zip']);
  });

  it('packs both versions of an object, the newest under its name', async () => {
    const source = await createVolume('versionedBucket', { '/a.txt': 'old' }, { '/a.txt': 'new' });

    const { destination } = await runZipJob(source);

    expect(await readZipTexts(destination)).toEqual({ 'a.txt': 'new', 'a (2).txt': 'old' });
  });

  it.each([
    ['..\\a.txt', '.._a.txt'],
    ['c:a.txt', 'c_a.txt'],
  ])('stores %s, which would extract as a path, as %s', async (name, expectedName) => {
    const { destination } = await runZipJob(await createVolume('share', { [`/${name}`]: 'text' }));

    expect(await readZipTexts(destination)).toEqual({ [expectedName]: 'text' });
  });

  describe.each([
    ['file', 'read', 1, '/a.txt'],
    ['directory', 'list', 2, '/docs'],
  ])('with an unreadable %s', (_kind, method, callNumber, path) => {
    async function runFailingJob() {
      return runZipJob(
        failCall(await createVolume('localVolume', SOURCE_TREE), method, callNumber, 'accessDenied'),
      );
    }

    it('names it and writes no zip', async () => {
      const { job, destination } = await runFailingJob();

      expect(job.outcomes).toContainEqual({ path, kind: 'failed', error: 'accessDenied' });
      expect(await readTextTree(destination)).toEqual({});
    });

    it('packs every source when it is retried', async () => {
      const { harness, job, destination } = await runFailingJob();

      await harness.retryJob(job.id);

      expect(await readZipTexts(destination)).toEqual(EXPECTED_ENTRIES);
    });
  });

  it.each([2, 9])('fails when a source of 5 bytes yields %i', async (byteCount) => {
    const source = await createVolume('localVolume', { '/a.txt': 'first' });

    const { job } = await runZipJob(
      interceptCall(source, 'read', 1, async () => [new Uint8Array(byteCount)]),
    );

    expect(job).toMatchObject({ state: 'failed', error: 'sourceChanged', createdPaths: [] });
  });

  it('leaves no file, and no engine page, when it is cancelled', async () => {
    const { volume, reached, release } = blockCall(await createVolume('localVolume', SOURCE_TREE), 'read');
    const { harness, jobId, destination, host } = await startZipJob(volume);
    await reached;

    harness.queue.cancelJob(jobId);
    release();
    await harness.queue.waitUntilFinished(jobId);

    expect(await readTextTree(destination)).toEqual({});
    expect(host.isPageMounted()).toBe(false);
  });

  it('starts again after process death and leaves one zip', async () => {
    const { volume, reached } = blockCall(await createVolume('localVolume', SOURCE_TREE), 'read');
    const { harness, jobId, destination } = await startZipJob(volume);
    await reached;
    await harness.restart();

    harness.queue.resumeJob(jobId);
    await harness.queue.waitUntilFinished(jobId);

    expect(Object.keys(await readTextTree(destination))).toEqual(['/new.zip']);
  });
});
