import { getItem, writeFileTree } from '../../../../dev/volumes/fileTrees';
import { interceptCall } from '../../../../test/support/interceptCalls';
import { runCopyJob } from '../../../../test/support/jobs';
import { createInjectedError, failEveryCall } from '../../../../test/support/providerFaults';
import { readTextTree } from '../../../../test/support/volumes';
import { createVolume, VOLUME_VARIANTS } from '../../../../test/support/volumeVariants';

const TREE = { '/x/a': 'a', '/x/y/b': 'b' };

async function copyTree(destination, conflictPolicy = 'keepBoth') {
  const source = await createVolume('localVolume', TREE);
  const { harness, job } = await runCopyJob({ source, destination, conflictPolicy });
  async function undoJob() {
    await harness.queue.undoJob(job.id);
    return harness.getJob(job.id);
  }
  return { source, undoJob };
}

afterEach(() => jest.restoreAllMocks());

describe('undo of a copy', () => {
  it.each(VOLUME_VARIANTS)('removes the copy, under the name really used, from a %s', async (variant) => {
    const destination = await createVolume(variant, { '/x/a': 'old' });
    const { undoJob } = await copyTree(destination);

    expect(await undoJob()).toMatchObject({ state: 'undone', isUndoing: false });
    expect(await readTextTree(destination)).toEqual({ '/x/a': 'old' });
  });

  it('leaves an overwritten file and a directory that existed before', async () => {
    const destination = await createVolume('localVolume', { '/x/a': 'old', '/x/y': null });
    const { undoJob } = await copyTree(destination, 'overwrite');

    await undoJob();

    expect(await readTextTree(destination)).toEqual({ '/x/a': 'a', '/x/y': null });
  });

  it.each([
    ['added', 'localVolume', { '/x/y/new': 'new' }, { path: '/x/y', kind: 'kept', reason: 'notEmpty' }],
    ['edited', 'localVolume', { '/x/y/b': 'edited' }, { path: '/x/y/b', kind: 'kept', reason: 'changed' }],
    ['edited', 'bucket', { '/x/y/b': 'B' }, { path: '/x/y/b', kind: 'kept', reason: 'changed' }],
  ])('keeps a file %s since on a %s, and reports it', async (_, variant, change, expectedOutcome) => {
    const destination = await createVolume(variant);
    const { undoJob } = await copyTree(destination);
    await writeFileTree(destination, change);

    expect((await undoJob()).outcomes).toEqual([expectedOutcome]);
    expect(await readTextTree(destination)).toEqual(change);
  });

  it('keeps a file whose source is missing, and reports it', async () => {
    const destination = await createVolume('localVolume');
    const { source, undoJob } = await copyTree(destination);
    await source.delete(await getItem(source, '/x/a'));

    expect((await undoJob()).outcomes).toEqual([{ path: '/x/a', kind: 'kept', reason: 'sourceMissing' }]);
    expect(await readTextTree(destination)).toEqual({ '/x/a': 'a' });
  });

  it('keeps a file whose source has been replaced', async () => {
    const destination = await createVolume('localVolume');
    const { source, undoJob } = await copyTree(destination);
    await writeFileTree(source, { '/x/a': 'another file' });

    await undoJob();

    expect(await readTextTree(destination)).toEqual({ '/x/a': 'a' });
  });

  it('keeps a file that is edited while an outage delays its delete', async () => {
    const volume = await createVolume('share');
    const destination = interceptCall(volume, 'delete', 1, async ({ path }) => {
      await writeFileTree(volume, { [path]: 'edited' });
      throw createInjectedError('unreachable');
    });
    const { harness, job } = await runCopyJob({
      source: await createVolume('localVolume', { '/a': 'a' }),
      destination,
    });
    const undo = harness.queue.undoJob(job.id);
    await harness.waitForJob(job.id, ({ pauseReason }) => pauseReason === 'unreachable');

    harness.queue.resumeJob(job.id);
    await undo;

    expect(await readTextTree(volume)).toEqual({ '/a': 'edited' });
  });

  it('keeps a file that has taken the name of a created directory', async () => {
    const destination = await createVolume('localVolume');
    const { undoJob } = await copyTree(destination);
    await destination.rename(await getItem(destination, '/x'), '/renamed');
    await writeFileTree(destination, { '/x': 'file' });

    await undoJob();

    expect(await readTextTree(destination)).toMatchObject({ '/x': 'file' });
  });

  it('reports a file that it cannot delete', async () => {
    const { undoJob } = await copyTree(
      failEveryCall(await createVolume('localVolume'), 'delete', 'accessDenied'),
    );

    expect((await undoJob()).error).toBe('accessDenied');
  });

  it('does nothing after 30 seconds', async () => {
    const destination = await createVolume('localVolume');
    const { undoJob } = await copyTree(destination);
    jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 31_000);

    await undoJob();

    expect(await readTextTree(destination)).toEqual(TREE);
  });
});
