import { writeFileTree } from '../../../../dev/volumes/fileTrees';
import { interceptCall } from '../../../../test/support/interceptCalls';
import { createJobHarness, createTransferRequest, startTransferJob } from '../../../../test/support/jobs';
import {
  blockCall,
  createInjectedError,
  failCall,
  dropResponse,
  recordCalls,
} from '../../../../test/support/providerFaults';
import { readTextTree } from '../../../../test/support/volumes';
import { createVolume } from '../../../../test/support/volumeVariants';

const MIB = 1024 * 1024;

/** The first read yields `byteCount` bytes, runs `beforeFailure`, and then loses the connection. */
function interruptFirstRead(volume, byteCount, beforeFailure = async () => {}) {
  const read = volume.read.bind(volume);
  return jest.spyOn(volume, 'read').mockImplementationOnce(async function* (item) {
    yield* read(item, { range: { start: 0, end: byteCount } });
    await beforeFailure();
    throw createInjectedError('unreachable');
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('an outage', () => {
  it('pauses a job that starts offline, which completes when the network returns', async () => {
    const source = await createVolume('localVolume', { '/a': 'a' });
    const destination = await createVolume('share');
    const harness = createJobHarness([source, destination]);
    harness.setOnline(false);

    const jobId = harness.queue.enqueueJob(await createTransferRequest({ source, destination }));
    expect(harness.getJob(jobId)).toMatchObject({ state: 'paused', pauseReason: 'offline' });

    harness.setOnline(true);
    expect((await harness.queue.waitUntilFinished(jobId)).state).toBe('done');
  });

  it('does not pause a local job', async () => {
    const volume = await createVolume('localVolume', { '/a': 'a' });
    const harness = createJobHarness([volume]);
    harness.setOnline(false);

    const job = await harness.runJob(await createTransferRequest({ source: volume, destination: volume }));

    expect(job.state).toBe('done');
  });

  it('keeps the job paused until a timed probe reaches the server', async () => {
    const unreachableOnce = failCall(await createVolume('share'), 'write', 1, 'unreachable');
    const destination = failCall(unreachableOnce, 'test', 1, 'unreachable');
    const { harness, jobId } = await startTransferJob({
      source: await createVolume('localVolume', { '/a': 'a' }),
      destination,
    });

    await jest.advanceTimersByTimeAsync(2500);
    expect(harness.getJob(jobId)).toMatchObject({ state: 'paused', pauseReason: 'unreachable' });

    await jest.advanceTimersByTimeAsync(1000);
    expect(harness.getJob(jobId).state).toBe('done');
  });

  it('sends no finished file twice', async () => {
    const source = await createVolume('localVolume', { '/a': 'a', '/b': 'b', '/c': 'c' });
    const { volume, getCalls } = recordCalls(await createVolume('share'));
    await startTransferJob({ source, destination: failCall(volume, 'write', 3, 'timeout') });

    await jest.runAllTimersAsync();

    expect(getCalls('write')).toHaveLength(3);
  });

  it('continues a download at the first missing byte', async () => {
    const source = await createVolume('bucket', { '/a': '0123456789' });
    const destination = await createVolume('localVolume');
    const read = interruptFirstRead(source, 4);
    await startTransferJob({ source, destination });

    await jest.runAllTimersAsync();

    expect(read.mock.calls[1][1].range).toEqual({ start: 4, end: 10 });
    expect(await readTextTree(destination)).toEqual({ '/a': '0123456789' });
  });

  it('restarts a download whose object changed between two ranges', async () => {
    const source = await createVolume('bucket', { '/a': '0123456789' });
    const destination = await createVolume('localVolume');
    interruptFirstRead(source, 4, () => writeFileTree(source, { '/a': 'abcdefghij' }));
    await startTransferJob({ source, destination });

    await jest.runAllTimersAsync();

    expect(await readTextTree(destination)).toEqual({ '/a': 'abcdefghij' });
  });

  it('repeats only the failed part of a multipart upload', async () => {
    const sendPart = jest
      .fn()
      .mockResolvedValueOnce({})
      .mockRejectedValueOnce(createInjectedError('timeout'));
    const destination = interceptCall(
      await createVolume('bucket'),
      'write',
      1,
      async ({ args, callOriginal }) => {
        for (const partNumber of [1, 2, 3]) await args[2].runResumable(() => sendPart(partNumber));
        return callOriginal();
      },
    );
    await startTransferJob({ source: await createVolume('localVolume', { '/a': 'a' }), destination });

    await jest.runAllTimersAsync();

    expect(sendPart.mock.calls.flat()).toEqual([1, 2, 2, 3]);
  });

  it.each([
    ['share', 'createDirectory'],
    ['share', 'rename'],
    ['versionedBucket', 'write'],
  ])('makes no second copy on a %s when the response to %s is lost', async (variant, method) => {
    const destination = interceptCall(await createVolume(variant), method, 1, dropResponse('timeout'));
    await startTransferJob({ source: await createVolume('localVolume', { '/.x/a': 'a' }), destination });

    await jest.runAllTimersAsync();

    expect(await readTextTree(destination)).toEqual({ '/.x/a': 'a' });
    expect(await destination.list('/.x')).toHaveLength(1);
  });

  it('leaves no source directory behind when the response to the delete of a version is lost', async () => {
    const bucket = await createVolume('versionedBucket', { '/x/a': 'v1' }, { '/x/a': 'v2' });
    const source = interceptCall(bucket, 'delete', 1, dropResponse('timeout'));
    await startTransferJob({ op: 'move', source, destination: await createVolume('versionedBucket') });

    await jest.runAllTimersAsync();

    expect(await readTextTree(bucket)).toEqual({});
  });
});

describe('a pause by the user', () => {
  async function startPausedCopy(destination) {
    const source = await createVolume('localVolume', { '/big': new Uint8Array(8 * MIB) });
    const { volume, reached, release } = blockCall(source, 'read');
    const { harness, jobId } = await startTransferJob({ source: volume, destination });
    await reached;
    harness.queue.pauseJob(jobId);
    release();
    await jest.runAllTimersAsync();
    return { harness, jobId };
  }

  it('takes effect within one chunk', async () => {
    const { harness, jobId } = await startPausedCopy(await createVolume('localVolume'));

    expect(harness.getJob(jobId)).toMatchObject({ state: 'paused', bytesDone: MIB, currentFileName: 'big' });
  });

  it('ends with Resume', async () => {
    const { harness, jobId } = await startPausedCopy(await createVolume('localVolume'));

    harness.queue.resumeJob(jobId);
    await jest.runAllTimersAsync();

    expect(harness.getJob(jobId)).toMatchObject({ state: 'done', bytesDone: 8 * MIB });
  });

  it('persists when the network reconnects', async () => {
    const { harness, jobId } = await startPausedCopy(await createVolume('share'));

    harness.setOnline(false);
    harness.setOnline(true);

    expect(harness.getJob(jobId).pauseReason).toBe('user');
  });

  it('aborts a native upload, which restarts on Resume', async () => {
    const source = await createVolume('localVolume', { '/big': new Uint8Array(8 * MIB) });
    const destination = interceptCall(
      await createVolume('share'),
      'write',
      1,
      async ({ args: [, , options] }) => {
        harness.queue.pauseJob(jobId);
        options.onProgress(MIB);
        options.signal.throwIfAborted();
      },
    );
    const { harness, jobId } = await startTransferJob({ source, destination });
    await jest.runAllTimersAsync();

    harness.queue.resumeJob(jobId);
    await jest.runAllTimersAsync();

    expect(await destination.list('/')).toMatchObject([{ name: 'big', size: 8 * MIB }]);
  });

  it.each([
    ['source', 'edited'],
    ['destination', 'original'],
  ])(
    'keeps the source of a move when the file is edited at the %s during it',
    async (editedSide, expectedContent) => {
      // The second lookup is the one just before the delete.
      const {
        volume: source,
        reached,
        release,
      } = blockCall(await createVolume('localVolume', { '/a': 'original' }), 'stat', 2);
      const volumes = { source, destination: await createVolume('localVolume') };
      const { harness, jobId } = await startTransferJob({ op: 'move', ...volumes });
      await reached;
      harness.queue.pauseJob(jobId);
      release();
      await jest.runAllTimersAsync();
      await writeFileTree(volumes[editedSide], { '/a': 'edited' });

      harness.queue.resumeJob(jobId);
      await jest.runAllTimersAsync();

      expect(await readTextTree(source)).toEqual({ '/a': expectedContent });
    },
  );

  it('lets an overwrite finish its two renames', async () => {
    const source = await createVolume('localVolume', { '/a': 'new' });
    const {
      volume: destination,
      reached,
      release,
    } = blockCall(await createVolume('localVolume', { '/a': 'old' }), 'rename');
    const { harness, jobId } = await startTransferJob({ source, destination, conflictPolicy: 'overwrite' });
    await reached;

    harness.queue.pauseJob(jobId);
    release();
    await jest.runAllTimersAsync();

    expect(await readTextTree(destination)).toEqual({ '/a': 'new' });
  });

  it('does not let a bucket replace an object that appeared during it', async () => {
    const {
      volume: destination,
      reached,
      release,
    } = blockCall(await createVolume('bucket'), 'createDirectory');
    const { harness, jobId } = await startTransferJob({
      source: await createVolume('localVolume', { '/x/a': 'mine' }),
      destination,
    });
    await reached;
    harness.queue.pauseJob(jobId);
    release();
    await writeFileTree(destination, { '/x/a': 'else' });

    harness.queue.resumeJob(jobId);
    await jest.runAllTimersAsync();

    expect(await readTextTree(destination)).toEqual({ '/x/a': 'else', '/x/a (2)': 'mine' });
  });
});
