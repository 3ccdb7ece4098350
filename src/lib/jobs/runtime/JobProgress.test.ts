import { getItem } from '../../../../dev/volumes/fileTrees';
import {
  createJobHarness,
  runCopyJob,
  runDeleteJob,
  runMoveJob,
  startTransferJob,
} from '../../../../test/support/jobs';
import { blockCall, failCall } from '../../../../test/support/providerFaults';
import { createVolume } from '../../../../test/support/volumeVariants';

const TREE = { '/x/a': 'a', '/x/b': 'bb' };

describe('the counters of an ended job', () => {
  it('leave out a file that a cancel has aborted', async () => {
    const source = await createVolume('localVolume', { '/a': 'a' });
    const { volume: destination, reached, release } = blockCall(await createVolume('share'), 'stat');
    const { harness, jobId } = await startTransferJob({ source, destination });
    await reached;

    harness.queue.cancelJob(jobId);
    release();

    expect(await harness.queue.waitUntilFinished(jobId)).toMatchObject({ filesDone: 0, bytesDone: 0 });
  });

  it('leave out a file that has failed', async () => {
    const destination = failCall(await createVolume('localVolume'), 'rename', 2, 'io');

    const { job } = await runCopyJob({ source: await createVolume('localVolume', TREE), destination });

    expect(job).toMatchObject({ filesDone: 1, filesTotal: 2, bytesDone: 1, bytesTotal: 3 });
  });

  it.each(['copy', 'move'])('leave out a file that a %s has skipped', async (op) => {
    const volume = await createVolume('localVolume', { ...TREE, '/to/x/b': 'old' });
    const transfer = { op, source: volume, destination: volume, paths: ['/x'], destinationPath: '/to' };

    const { job } = await runCopyJob({ ...transfer, conflictPolicy: 'skip' });

    expect(job).toMatchObject({ filesDone: 1, filesTotal: 1 });
  });

  it('leave out an item that could not be deleted', async () => {
    const volume = failCall(await createVolume('share', TREE), 'delete', 1, 'locked');

    const { job } = await runDeleteJob(volume, ['/x/a', '/x/b'], { isPermanent: true });

    expect(job).toMatchObject({ filesDone: 1, filesTotal: 2 });
  });

  it('include the files that an earlier run has moved', async () => {
    const destination = failCall(await createVolume('localVolume'), 'write', 2, 'io');
    const { harness, job } = await runMoveJob({
      source: await createVolume('localVolume', TREE),
      destination,
    });

    expect(await harness.retryJob(job.id)).toMatchObject({ filesDone: 2, filesTotal: 2, bytesDone: 3 });
  });

  it('count a case-only rename once', async () => {
    const volume = await createVolume('localVolume', TREE);
    const renames = [{ item: await getItem(volume, '/x/a'), newName: 'A' }];

    const job = await createJobHarness([volume]).runJob({ op: 'rename', renames });

    expect(job).toMatchObject({ filesDone: 1, filesTotal: 1 });
  });
});
