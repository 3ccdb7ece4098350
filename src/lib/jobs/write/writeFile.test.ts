import { getItem, writeFileTree } from '../../../../dev/volumes/fileTrees';
import { createFakeBucket, dropFirstResponse } from '../../../../test/fakes/http/fakeRemotes';
import { advanceDays } from '../../../../test/support/advanceDays';
import { interceptCall } from '../../../../test/support/interceptCalls';
import { runCopyJob, runMoveJob, startTransferJob } from '../../../../test/support/jobs';
import { blockCall, failCall } from '../../../../test/support/providerFaults';
import { readTextTree } from '../../../../test/support/volumes';
import { createVolume } from '../../../../test/support/volumeVariants';

/** Another client writes `tree` just before the first call of `method`. */
function writeBeforeCall(volume, method, tree) {
  return interceptCall(volume, method, 1, (call) =>
    writeFileTree(volume, tree).then(() => call.callOriginal()),
  );
}

/** Pauses the job at `blockedCall`, runs `action`, and then lets the job finish. */
async function runDuringPause({ queue }, jobId, blockedCall, action) {
  await blockedCall.reached;
  queue.pauseJob(jobId);
  blockedCall.release();
  await action();
  queue.resumeJob(jobId);
  await queue.waitUntilFinished(jobId);
}

afterEach(() => jest.useRealTimers());

describe.each(['bucket', 'versionedBucket'])(
  'an object that appears in a %s after the listing',
  (variant) => {
    it.each(['else', 'of another size'])(
      'is kept beside an upload when it holds %j',
      async (otherContent) => {
        const destination = writeBeforeCall(await createVolume(variant), 'write', { '/a': otherContent });

        await runMoveJob({ source: await createVolume('localVolume', { '/a': 'mine' }), destination });

        expect(await readTextTree(destination)).toEqual({ '/a': otherContent, '/a (2)': 'mine' });
      },
    );

    it('is kept beside a server-side copy', async () => {
      const bucket = await createVolume(variant, { '/x/a': 'mine' });
      const volume = writeBeforeCall(bucket, 'copy', { '/a': 'else' });

      await runCopyJob({ source: volume, destination: volume, paths: ['/x/a'] });

      expect(await readTextTree(volume)).toMatchObject({ '/a': 'else', '/a (2)': 'mine' });
    });

    it('is not removed by undo when the job has skipped its name', async () => {
      const source = await createVolume('localVolume', { '/.env': 'mine' });
      const destination = writeBeforeCall(await createVolume(variant), 'write', { '/.env': 'else' });
      const { harness, job } = await runCopyJob({ source, destination, conflictPolicy: 'skip' });

      await harness.queue.undoJob(job.id);

      expect(await readTextTree(destination)).toEqual({ '/.env': 'else' });
    });
  },
);

describe('a PUT that the HTTP client repeats after a lost response', () => {
  it('leaves one version of a new object', async () => {
    const { provider, interceptRequests } = await createFakeBucket();
    interceptRequests(dropFirstResponse(({ method }) => method === 'PUT'));

    await runCopyJob({ source: await createVolume('localVolume', { '/a': 'a' }), destination: provider });

    expect(await provider.list('/')).toMatchObject([{ name: 'a' }]);
  });
});

describe.each(['localVolume', 'share', 'bucket'])('an overwrite on a %s', (variant) => {
  async function overwriteAfterPause(changeDestination) {
    const destination = await createVolume(variant, { '/a': 'old' });
    // The scan of `/x` comes after the listing of the destination.
    const blockedCall = blockCall(await createVolume('localVolume', { '/a': 'new', '/x': null }), 'list');
    const transfer = {
      source: blockedCall.volume,
      destination,
      paths: ['/a', '/x'],
      conflictPolicy: 'overwrite',
    };
    const { harness, jobId } = await startTransferJob(transfer);
    await runDuringPause(harness, jobId, blockedCall, () => changeDestination(destination));
    return readTextTree(destination);
  }

  it('keeps both when the old file is edited during a pause', async () => {
    const tree = await overwriteAfterPause((volume) => writeFileTree(volume, { '/a': 'edited' }));

    expect(tree).toEqual({ '/a': 'edited', '/a (2)': 'new', '/x': null });
  });

  it('succeeds when the old file is deleted during a pause', async () => {
    const tree = await overwriteAfterPause(async (volume) => volume.delete(await getItem(volume, '/a')));

    expect(tree).toEqual({ '/a': 'new', '/x': null });
  });

  it.each([
    ['replaces an unchanged file', {}, { '/a': 'new' }],
    ['keeps a file edited since', { '/a': 'edited' }, { '/a': 'edited', '/a (2)': 'new' }],
  ])('%s when it is tried again a day later', async (_, change, expectedTree) => {
    jest.useFakeTimers();
    const source = await createVolume('localVolume', { '/a': 'new' });
    const destination = failCall(await createVolume(variant, { '/a': 'old' }), 'write', 1, 'io');
    const { harness, job } = await runCopyJob({ source, destination, conflictPolicy: 'overwrite' });
    advanceDays(1);
    await writeFileTree(destination, change);

    await harness.retryJob(job.id);

    expect(await readTextTree(destination)).toEqual(expectedTree);
  });
});

describe('the copy that an earlier run of a move has committed', () => {
  it('is written again when it is deleted during a pause after the listing', async () => {
    const source = failCall(await createVolume('localVolume', { '/a': 'a' }), 'delete', 1, 'io');
    const destination = await createVolume('localVolume');
    const { harness, job } = await runMoveJob({ source, destination });
    destination.getUsage = async () => ({ freeBytes: 100, totalBytes: 100 });
    const blockedCall = blockCall(destination, 'getUsage');
    harness.volumes = [source, blockedCall.volume];

    await runDuringPause(harness, harness.queue.retryJob(job.id), blockedCall, async () =>
      destination.delete(await getItem(destination, '/a')),
    );

    expect(Object.values(await readTextTree(destination))).toEqual(['a']);
  });
});
