import { writeFileTree } from '../../../../dev/volumes/fileTrees';
import { createTarGz } from '../../../../test/fakes/archives/archiveFixtures';
import { startExtractJob } from '../../../../test/fakes/archives/archiveJobs';
import { blockCall, failCall, recordCalls } from '../../../../test/support/providerFaults';
import { readTextTree } from '../../../../test/support/volumes';
import { createVolume } from '../../../../test/support/volumeVariants';

/** Together more than the batches that the app pulls ahead, so the engine still has work when a job stops. */
const FILE_BYTE_COUNT = 3_000_000;
const NAMES = ['a', 'b', 'c'];
const EXPECTED_SIZES = Object.fromEntries(NAMES.map((name) => [`/out/${name}`, FILE_BYTE_COUNT]));

let archive: Uint8Array;

beforeAll(async () => {
  archive = await createTarGz(NAMES.map((name) => ({ name, content: name.repeat(FILE_BYTE_COUNT) })));
});

/** Resolves when the first file is complete and the write of the second one waits for `release`. */
async function startBlockedJob() {
  const { volume: recordedVolume, getCalls } = recordCalls(await createVolume('localVolume'));
  const { volume, reached, release } = blockCall(recordedVolume, 'write', 2);
  const started = await startExtractJob('a.tar.gz', archive, { destination: volume });
  await Promise.all([reached, started.harness.waitForJob(started.jobId, (job) => job.filesDone === 1)]);
  return { ...started, release, getCalls };
}

async function readFileSizes(volume) {
  const tree = await readTextTree(volume);
  return Object.fromEntries(Object.entries(tree).map(([path, text]) => [path, text?.length]));
}

describe('an interrupted extract job', () => {
  it('leaves only complete files, and no engine page, when it is cancelled', async () => {
    const { harness, jobId, destination, host, release } = await startBlockedJob();

    harness.queue.cancelJob(jobId);
    release();
    await harness.queue.waitUntilFinished(jobId);

    expect(await readFileSizes(destination)).toEqual({ '/out/a': FILE_BYTE_COUNT });
    expect(host.isPageMounted()).toBe(false);
  });

  it('lets another archive job run while it is paused', async () => {
    const { harness, jobId, release } = await startBlockedJob();
    harness.queue.pauseJob(jobId);
    release();

    const otherJob = await harness.runJob({ ...harness.getJob(jobId).request, directoryName: 'other' });

    expect([harness.getJob(jobId).state, otherJob.state]).toEqual(['paused', 'done']);
  });

  it('completes when it is resumed after a pause', async () => {
    const { harness, jobId, destination, release } = await startBlockedJob();
    harness.queue.pauseJob(jobId);
    release();

    harness.queue.resumeJob(jobId);
    await harness.queue.waitUntilFinished(jobId);

    expect(await readFileSizes(destination)).toEqual(EXPECTED_SIZES);
  });

  it('writes only the remaining files after process death', async () => {
    const { harness, jobId, destination, getCalls } = await startBlockedJob();
    await harness.restart();

    harness.queue.resumeJob(jobId);
    await harness.queue.waitUntilFinished(jobId);

    expect(await readFileSizes(destination)).toEqual(EXPECTED_SIZES);
    expect(getCalls('write')).toHaveLength(NAMES.length);
  });

  it('does not mix in the entries of an archive that was replaced meanwhile', async () => {
    const { harness, jobId, source, destination } = await startBlockedJob();
    await harness.restart();
    await writeFileTree(source, { '/a.tar.gz': await createTarGz([{ name: 'a', content: 'new' }]) });

    harness.queue.resumeJob(jobId);
    await harness.queue.waitUntilFinished(jobId);

    expect(await readFileSizes(destination)).toEqual({ '/out/a': FILE_BYTE_COUNT, '/out (2)/a': 3 });
  });

  it('fails with engineCrashed when the engine’s process ends', async () => {
    const { harness, jobId, host, release } = await startBlockedJob();

    host.crashPage();
    release();

    expect(await harness.queue.waitUntilFinished(jobId)).toMatchObject({
      state: 'failed',
      error: 'engineCrashed',
    });
  });

  it('completes in a new page when it is retried after a crash', async () => {
    const { harness, jobId, destination, host, release } = await startBlockedJob();
    host.crashPage();
    release();
    await harness.queue.waitUntilFinished(jobId);

    await harness.retryJob(jobId);

    expect(await readFileSizes(destination)).toEqual(EXPECTED_SIZES);
  });

  it('completes after an outage of the destination', async () => {
    const destination = failCall(await createVolume('share'), 'write', 2, 'unreachable');
    const { harness, jobId } = await startExtractJob('a.tar.gz', archive, { destination });
    await harness.waitForJob(jobId, (job) => job.state === 'paused');

    harness.setOnline(true);
    await harness.queue.waitUntilFinished(jobId);

    expect(await readFileSizes(destination)).toEqual(EXPECTED_SIZES);
  });
});
