import { getItem } from '../../../../dev/volumes/fileTrees';
import { createJobHarness } from '../../../../test/support/jobs';
import { failCall } from '../../../../test/support/providerFaults';
import { readTextTree } from '../../../../test/support/volumes';
import { createVolume, VOLUME_VARIANTS } from '../../../../test/support/volumeVariants';

const TREE = { '/a': 'A', '/b': 'B', '/c': 'C' };

async function runRenameJob(volume, newNamesByPath) {
  const renames = [];
  for (const [path, newName] of Object.entries(newNamesByPath)) {
    renames.push({ item: await getItem(volume, path), newName });
  }
  const harness = createJobHarness([volume]);
  return { harness, job: await harness.runJob({ op: 'rename', renames }) };
}

describe.each([
  ['one item', { '/a': 'z' }, { '/z': 'A', '/b': 'B', '/c': 'C' }],
  ['a chain', { '/a': 'b', '/b': 'c', '/c': 'd' }, { '/b': 'A', '/c': 'B', '/d': 'C' }],
  ['a swap', { '/a': 'b', '/b': 'a' }, { '/a': 'B', '/b': 'A', '/c': 'C' }],
  ['a cycle of three', { '/a': 'b', '/b': 'c', '/c': 'a' }, { '/a': 'C', '/b': 'A', '/c': 'B' }],
])('renaming %s', (_, newNamesByPath, expectedTree) => {
  it.each(['localVolume', 'versionedBucket'])('works on a %s', async (variant) => {
    const volume = await createVolume(variant, TREE);

    await runRenameJob(volume, newNamesByPath);

    expect(await readTextTree(volume)).toEqual(expectedTree);
  });

  it.each(['localVolume', 'versionedBucket'])('can be undone on a %s', async (variant) => {
    const volume = await createVolume(variant, TREE);
    const { harness, job } = await runRenameJob(volume, newNamesByPath);

    await harness.queue.undoJob(job.id);

    expect(await readTextTree(volume)).toEqual(TREE);
  });
});

describe('rename', () => {
  it('changes only the case on a case-insensitive volume', async () => {
    const volume = await createVolume('localVolume', { '/a.MP4': 'video' });

    await runRenameJob(volume, { '/a.MP4': 'a.mp4' });

    expect(await readTextTree(volume)).toEqual({ '/a.mp4': 'video' });
  });

  it.each(VOLUME_VARIANTS)('swaps two directories on a %s', async (variant) => {
    const volume = await createVolume(variant, { '/x/a': 'A', '/x/empty': null, '/y/b': 'B' });

    await runRenameJob(volume, { '/x': 'y', '/y': 'x' });

    expect(await readTextTree(volume)).toEqual({ '/y/a': 'A', '/y/empty': null, '/x/b': 'B' });
  });

  it.each([
    ['b', 'alreadyExists'],
    ['a/b', 'invalidName'],
  ])('changes nothing for the new name %s', async (newName, expectedError) => {
    const volume = await createVolume('localVolume', TREE);

    const { job } = await runRenameJob(volume, { '/a': newName });

    expect(await readTextTree(volume)).toEqual(TREE);
    expect(job.error).toBe(expectedError);
  });

  it.each(['localVolume', 'bucket'])(
    'loses neither of two items that get one name on a %s',
    async (variant) => {
      const volume = await createVolume(variant, TREE);

      const { job } = await runRenameJob(volume, { '/a': 'z', '/b': 'z' });

      expect(await readTextTree(volume)).toEqual({ '/z': 'A', '/b': 'B', '/c': 'C' });
      expect(job.outcomes).toMatchObject([{ path: '/b', kind: 'failed', error: 'alreadyExists' }]);
    },
  );

  it('does not merge a directory of a bucket into one that has the new name', async () => {
    const tree = { '/x/a': 'A', '/y/b': 'B' };
    const volume = await createVolume('bucket', tree);

    await runRenameJob(volume, { '/x': 'y' });

    expect(await readTextTree(volume)).toEqual(tree);
  });

  it('keeps the files of a directory in a bucket when their copy fails', async () => {
    const volume = failCall(await createVolume('bucket', { '/x/a': 'A' }), 'copy', 1, 'serverError');

    await runRenameJob(volume, { '/x': 'y' });

    expect(await readTextTree(volume)).toMatchObject({ '/x/a': 'A' });
  });

  it('keeps the versions of one key together and in order', async () => {
    const volume = await createVolume('versionedBucket', { '/a': '1' }, { '/a': '22' }, { '/a': '333' });
    const renames = (await volume.list('/')).map((item) => ({ item, newName: 'b' }));

    await createJobHarness([volume]).runJob({ op: 'rename', renames });

    expect(await volume.list('/')).toMatchObject([3, 2, 1].map((size) => ({ name: 'b', size })));
  });

  it.each([2, 3])('restores the original names when rename number %i of a swap fails', async (callNumber) => {
    const volume = failCall(await createVolume('localVolume', TREE), 'rename', callNumber, 'io');

    await runRenameJob(volume, { '/a': 'b', '/b': 'a' });

    expect(await readTextTree(volume)).toEqual(TREE);
  });
});
