import { getItem } from '../../../dev/volumes/fileTrees';
import {
  createJobHarness,
  createTransferRequest,
  runCopyJob,
  runDeleteJob,
  startTransferJob,
} from '../../../test/support/jobs';
import { blockCall, failCall, recordCalls } from '../../../test/support/providerFaults';
import { readTextTree } from '../../../test/support/volumes';
import { createVolume } from '../../../test/support/volumeVariants';

/** Starts a transfer of `/a` that stays in its write until `release` is called. */
async function startBlockedTransfer(variant = 'localVolume', options = {}) {
  const source = await createVolume('localVolume', { '/a': 'first', '/other/a': 'second', '/b': 'b' });
  const { volume: destination, reached, release } = blockCall(await createVolume(variant), 'write');
  const { harness, jobId } = await startTransferJob({ source, destination, paths: ['/a'], ...options });
  await reached;

  async function enqueueTransfer(otherOptions) {
    return harness.queue.enqueueJob(
      await createTransferRequest({ source, destination, ...options, ...otherOptions }),
    );
  }
  return { harness, queue: harness.queue, jobId, source, destination, release, enqueueTransfer };
}

describe('scheduling', () => {
  it('queues a second local transfer until the first has finished', async () => {
    const { harness, queue, release, enqueueTransfer } = await startBlockedTransfer();

    const secondJobId = await enqueueTransfer({ paths: ['/b'] });
    expect(harness.getJob(secondJobId).state).toBe('queued');

    release();
    expect((await queue.waitUntilFinished(secondJobId)).state).toBe('done');
  });

  it('runs the next transfer while the first is paused', async () => {
    const { queue, jobId, enqueueTransfer } = await startBlockedTransfer();
    const secondJobId = await enqueueTransfer({ paths: ['/b'] });

    queue.pauseJob(jobId);

    expect((await queue.waitUntilFinished(secondJobId)).state).toBe('done');
  });

  it('runs a copy beside an extraction whose engine does not respond', async () => {
    const volume = await createVolume('localVolume', { '/a.zip': 'a' });
    const harness = createJobHarness([volume], { archives: { openArchive: () => new Promise(() => {}) } });
    const [archive] = await volume.list('/');
    const destination = { volumeId: volume.volumeId, path: '/' };
    harness.queue.enqueueJob({ op: 'extract', archive, destination, directoryName: 'a' });

    const copyJob = await harness.runJob({
      op: 'copy',
      sources: [archive],
      destination,
      conflictPolicy: 'keepBoth',
    });

    expect(copyJob.state).toBe('done');
  });

  it('runs a local transfer beside an upload', async () => {
    const { queue, source, enqueueTransfer } = await startBlockedTransfer('share');

    const localJobId = await enqueueTransfer({ paths: ['/b'], destination: source });

    expect((await queue.waitUntilFinished(localJobId)).state).toBe('done');
  });

  it('runs a rename beside a transfer', async () => {
    const { harness, source } = await startBlockedTransfer();

    const job = await harness.runJob({
      op: 'rename',
      renames: [{ item: await getItem(source, '/b'), newName: 'c' }],
    });

    expect(job.state).toBe('done');
  });

  it('runs a delete and a restore beside a transfer', async () => {
    const { harness, source } = await startBlockedTransfer();
    await runDeleteJob(source, ['/b'], { harness });

    const job = await harness.runJob({ op: 'restore', entries: harness.trash.getEntries() });

    expect(job.state).toBe('done');
  });
});

describe.each(['localVolume', 'share', 'bucket'])('two jobs that write one name to a %s', (variant) => {
  it.each(['keepBoth', 'overwrite'])('lose neither result under %s', async (conflictPolicy) => {
    const { queue, jobId, destination, release, enqueueTransfer } = await startBlockedTransfer(variant, {
      op: 'move',
      conflictPolicy,
    });
    queue.pauseJob(jobId);
    await queue.waitUntilFinished(await enqueueTransfer({ paths: ['/other/a'] }));

    queue.resumeJob(jobId);
    release();
    await queue.waitUntilFinished(jobId);

    expect(await readTextTree(destination)).toEqual({ '/a': 'first', '/a (2)': 'second' });
  });
});

describe.each([
  ['rename', (item) => ({ op: 'rename', renames: [{ item, newName: 'renamed' }] })],
  ['move to the trash', (item) => ({ op: 'delete', sources: [item], isPermanent: false })],
])('a %s of a directory that another job writes into', (_, createRequest) => {
  async function runDuringWrite() {
    const transfer = await startBlockedTransfer('localVolume', { paths: ['/other'] });
    const job = await transfer.harness.runJob(createRequest(await getItem(transfer.destination, '/other')));
    return { ...transfer, job };
  }

  it('is refused', async () => {
    expect((await runDuringWrite()).job.error).toBe('directoryInUse');
  });

  it('succeeds once that job has ended', async () => {
    const { harness, queue, jobId, job, release } = await runDuringWrite();
    release();
    await queue.waitUntilFinished(jobId);

    expect((await harness.retryJob(job.id)).state).toBe('done');
  });
});

describe('cancelJob', () => {
  it('keeps the source of a running move and leaves nothing at the destination', async () => {
    const { queue, jobId, source, destination, release } = await startBlockedTransfer('localVolume', {
      op: 'move',
    });

    queue.cancelJob(jobId);
    release();

    expect((await queue.waitUntilFinished(jobId)).state).toBe('cancelled');
    expect([(await readTextTree(source))['/a'], await readTextTree(destination)]).toEqual(['first', {}]);
  });

  it('ends a queued job', async () => {
    const { queue, enqueueTransfer } = await startBlockedTransfer();
    const queuedJobId = await enqueueTransfer({ paths: ['/b'] });

    queue.cancelJob(queuedJobId);

    expect((await queue.waitUntilFinished(queuedJobId)).state).toBe('cancelled');
  });
});

describe('retryJob', () => {
  async function runPartlyFailedCopy() {
    const source = await createVolume('localVolume', { '/x/a': 'a', '/x/b': 'b' });
    const { volume, getCalls } = recordCalls(await createVolume('localVolume', { '/x': null }));
    return {
      volume,
      getCalls,
      ...(await runCopyJob({ source, destination: failCall(volume, 'write', 2, 'io') })),
    };
  }

  it('writes only the failed item, into the directory of the first attempt', async () => {
    const { harness, job, volume, getCalls } = await runPartlyFailedCopy();

    await harness.retryJob(job.id);

    expect(await readTextTree(volume)).toEqual({ '/x': null, '/x (2)/a': 'a', '/x (2)/b': 'b' });
    expect(getCalls('write')).toHaveLength(2);
  });

  it('makes no second copy when the process dies after its first journal append', async () => {
    const { harness, job, volume } = await runPartlyFailedCopy();
    await new Promise((resolve) => {
      jest.spyOn(harness.journalStore, 'appendText').mockImplementationOnce(async (name, text) => {
        harness.journalFiles.set(name, text);
        resolve(harness.killProcess());
      });
      harness.queue.retryJob(job.id);
    });
    await harness.restart();

    for (const { id } of harness.queue.getJobs()) {
      harness.queue.resumeJob(id);
      await harness.queue.waitUntilFinished(id);
    }

    expect(await volume.stat({ path: '/x (3)' })).toBeNull();
  });

  it('replaces the failed job', async () => {
    const { harness, job } = await runPartlyFailedCopy();

    const retriedJob = await harness.retryJob(job.id);

    expect(harness.queue.getJobs()).toEqual([retriedJob]);
  });
});

describe('the list of jobs', () => {
  it('keeps the snapshot of a job while only another one changes', async () => {
    const source = await createVolume('localVolume', { '/a': 'a' });
    const { harness, job } = await runCopyJob({ source, destination: source });

    await runDeleteJob(source, ['/a'], { harness });

    expect(harness.getJob(job.id)).toBe(job);
  });

  it.each(['pauseJob', 'resumeJob', 'cancelJob', 'retryJob'])(
    'ignores %s for a job that is done',
    async (command) => {
      const source = await createVolume('localVolume', { '/a': 'a' });
      const { harness, job } = await runCopyJob({ source, destination: source });

      harness.queue[command](job.id);

      expect(harness.queue.getJobs()).toEqual([job]);
    },
  );

  it('keeps only the active jobs after clearFinished', async () => {
    const { harness, queue, jobId, source } = await startBlockedTransfer();
    await runDeleteJob(source, ['/b'], { harness });

    queue.clearFinished();

    expect(queue.getJobs()).toMatchObject([{ id: jobId }]);
  });

  it('shows a job whose volume has been removed as failed', async () => {
    const { harness, queue, source, release, enqueueTransfer } = await startBlockedTransfer();
    const queuedJobId = await enqueueTransfer({ paths: ['/b'] });

    harness.volumes = [source];
    release();

    expect(await queue.waitUntilFinished(queuedJobId)).toMatchObject({
      state: 'failed',
      error: 'volumeUnavailable',
    });
  });
});
