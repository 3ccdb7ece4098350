import { getItem, writeFileTree } from '../../../../dev/volumes/fileTrees';
import { advanceDays } from '../../../../test/support/advanceDays';
import { createJobHarness, getItems, runDeleteJob } from '../../../../test/support/jobs';
import { blockCall, failCall } from '../../../../test/support/providerFaults';
import { readTextTree } from '../../../../test/support/volumes';
import { createVolume, VOLUME_VARIANTS } from '../../../../test/support/volumeVariants';

describe('permanent delete', () => {
  it.each(VOLUME_VARIANTS)('removes a tree and nothing else from a %s', async (variant) => {
    const volume = await createVolume(variant, { '/x/.a': 'a', '/x/y/b': 'b', '/xy': 'kept' });

    await runDeleteJob(volume, ['/x'], { isPermanent: true });

    expect(await readTextTree(volume)).toEqual({ '/xy': 'kept' });
  });

  it('removes only the chosen version of an object', async () => {
    const volume = await createVolume('versionedBucket', { '/a': 'v1' }, { '/a': 'v2' });

    await runDeleteJob(volume, ['/a'], { isPermanent: true });

    expect(await readTextTree(volume)).toEqual({ '/a': 'v1' });
  });

  it('uses the recursive delete of a volume that has one', async () => {
    const volume = await createVolume('share', { '/x/a': 'a' });
    volume.deleteRecursively = jest.fn(async () => {});

    await runDeleteJob(volume, ['/x'], { isPermanent: true });

    expect(volume.deleteRecursively).toHaveBeenCalledTimes(1);
  });

  it('keeps a new file at an already deleted path when it is tried again', async () => {
    const volume = failCall(
      await createVolume('share', { '/a': 'a', '/b': 'b' }),
      'delete',
      2,
      'serverError',
    );
    const { harness, job } = await runDeleteJob(volume, ['/a', '/b'], { isPermanent: true });
    await writeFileTree(volume, { '/a': 'new' });

    await harness.retryJob(job.id);

    expect(await readTextTree(volume)).toEqual({ '/a': 'new' });
  });
});

describe.each([
  {
    trigger: 'the return of the server',
    stopDelete: (volume) => failCall(volume, 'delete', 1, 'unreachable'),
    continueJob: (harness) => harness.setOnline(true),
  },
  {
    trigger: 'Try again',
    stopDelete: (volume) => failCall(volume, 'delete', 1, 'locked'),
    continueJob: (harness, jobId) => harness.queue.retryJob(jobId),
  },
  {
    trigger: 'Resume after process death',
    stopDelete: (volume) => blockCall(volume, 'delete').volume,
    continueJob: (harness, jobId) => harness.restart().then(() => harness.queue.resumeJob(jobId)),
  },
])('a permanent delete that continues a day later on $trigger', ({ stopDelete, continueJob }) => {
  async function deleteAfterChange(path, changeVolume) {
    const volume = await createVolume('share', { '/x/y/a': 'a', '/b': 'b' });
    const harness = createJobHarness([stopDelete(volume)]);
    const sources = await getItems(volume, [path]);
    const jobId = harness.queue.enqueueJob({ op: 'delete', sources, isPermanent: true });
    await jest.advanceTimersByTimeAsync(0);
    advanceDays(1);
    await changeVolume(volume);
    await continueJob(harness, jobId);
    await jest.runAllTimersAsync();
    return { job: harness.queue.getJobs()[0], tree: await readTextTree(volume) };
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('deletes an unchanged directory', async () => {
    const { tree } = await deleteAfterChange('/x', () => {});

    expect(tree).toEqual({ '/b': 'b' });
  });

  it.each([
    ['an edited file', '/x/y/a', { '/x/y/a': 'edited' }],
    ['a new file in a directory', '/x', { '/x/y/new': 'new' }],
  ])('keeps %s, and reports the reason', async (_, path, change) => {
    const { job, tree } = await deleteAfterChange(path, (volume) => writeFileTree(volume, change));

    expect(tree).toMatchObject(change);
    expect(job.error).toBe('changedSinceRequest');
  });

  it('keeps an old file that was moved into the directory', async () => {
    const { tree } = await deleteAfterChange('/x', async (volume) =>
      volume.rename(await getItem(volume, '/b'), '/x/y/b'),
    );

    expect(tree).toMatchObject({ '/x/y/b': 'b' });
  });
});
