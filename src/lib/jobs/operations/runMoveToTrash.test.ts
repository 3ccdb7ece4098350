import { writeFileTree } from '../../../../dev/volumes/fileTrees';
import { createJobHarness, getItems, runDeleteJob } from '../../../../test/support/jobs';
import { failCall, recordCalls } from '../../../../test/support/providerFaults';
import { readTextFile, readTextTree } from '../../../../test/support/volumes';
import { createVolume } from '../../../../test/support/volumeVariants';

const TREE = { '/x/a': 'a', '/x/y/b': 'b' };

afterEach(() => jest.restoreAllMocks());

describe('move to the trash', () => {
  it.each(['localVolume', 'safCard'])('lists the item under its original path on a %s', async (variant) => {
    const volume = await createVolume(variant, TREE);

    const { harness } = await runDeleteJob(volume, ['/x/a']);

    const [entry] = harness.trash.getEntries();
    expect(entry).toMatchObject({ originalPath: '/x/a', trashPath: `/.trash/${entry.id}/a`, size: 1 });
    expect(await readTextFile(volume, entry.trashPath)).toBe('a');
  });

  it.each(['localVolume', 'safCard'])('can be undone on a %s', async (variant) => {
    const volume = await createVolume(variant, TREE);
    const { harness, job } = await runDeleteJob(volume, ['/x']);

    await harness.queue.undoJob(job.id);

    expect(await readTextTree(volume)).toEqual({ ...TREE, '/.trash': null });
  });

  it('costs one rename for a directory, and no listing', async () => {
    const { volume, getCalls } = recordCalls(await createVolume('localVolume', TREE));

    await runDeleteJob(volume, ['/x']);

    expect([getCalls('rename').length, getCalls('list').length]).toEqual([1, 0]);
  });

  it('makes two restorable entries for one path deleted twice in one millisecond', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(1_700_000_000_000);
    const volume = await createVolume('localVolume', { '/x/a': 'first' });
    const { harness } = await runDeleteJob(volume, ['/x/a']);
    await writeFileTree(volume, { '/x/a': 'second' });
    await runDeleteJob(volume, ['/x/a'], { harness });

    await harness.runJob({ op: 'restore', entries: harness.trash.getEntries() });

    expect(Object.values(await readTextTree(volume, '/x')).sort()).toEqual(['first', 'second']);
  });

  it.each([
    ['localVolume', 'the record', 1],
    ['safCard', 'the second file', 3],
  ])('deletes nothing when a %s has no free space for %s', async (variant, _, callNumber) => {
    const volume = failCall(await createVolume(variant, TREE), 'write', callNumber, 'diskFull');

    const { harness, job } = await runDeleteJob(volume, ['/x']);

    expect(await readTextTree(volume)).toEqual({ ...TREE, '/.trash': null });
    expect([job.error, harness.trash.getEntries()]).toEqual(['diskFull', []]);
  });

  it('refuses the trash directory itself under another letter case', async () => {
    const volume = await createVolume('safCard', { '/.Trash/a': 'a' });

    const { job } = await runDeleteJob(volume, ['/.Trash']);

    expect([job.error, await readTextTree(volume)]).toEqual([
      'destinationInsideSource',
      { '/.Trash/a': 'a' },
    ]);
  });
});

describe('Try again of a move to the trash', () => {
  it.each(['/x/a', '/x/y'])('does not change %s once it has been restored', async (path) => {
    const volume = await createVolume('safCard', { ...TREE, '/missing': '' });
    const harness = createJobHarness([volume]);
    const sources = await getItems(volume, [path, '/missing']);
    await volume.delete(sources[1]);
    const job = await harness.runJob({ op: 'delete', sources, isPermanent: false });
    await harness.runJob({ op: 'restore', entries: harness.trash.getEntries() });

    await harness.retryJob(job.id);

    expect(await readTextTree(volume, '/x')).toEqual(TREE);
  });

  it.each(['originalPath', 'trashPath'])(
    'keeps both contents restorable when the file at %s has changed',
    async (pathField) => {
      const volume = failCall(await createVolume('safCard', { '/x/a': 'first' }), 'delete', 1, 'io');
      const { harness, job } = await runDeleteJob(volume, ['/x/a']);
      await writeFileTree(volume, { [harness.trash.getEntries()[0][pathField]]: 'second' });

      await harness.retryJob(job.id);

      const contents = harness.trash.getEntries().map(({ trashPath }) => readTextFile(volume, trashPath));
      expect((await Promise.all(contents)).sort()).toEqual(['first', 'second']);
    },
  );
});

describe('undo of a move to the trash', () => {
  it.each([
    ['deleted forever', (harness, entries) => harness.trash.deleteForever(entries)],
    ['restored', (harness, entries) => harness.runJob({ op: 'restore', entries })],
  ])('reports an item that has been %s', async (_, removeEntries) => {
    const { harness, job } = await runDeleteJob(await createVolume('localVolume', TREE), ['/x/a']);
    await removeEntries(harness, harness.trash.getEntries());

    await harness.queue.undoJob(job.id);

    expect(harness.getJob(job.id).outcomes).toEqual([{ path: '/x/a', kind: 'failed', error: 'notInTrash' }]);
  });
});
