import { writeFileTree } from '../../../../dev/volumes/fileTrees';
import { runDeleteJob } from '../../../../test/support/jobs';
import { failCall, recordCalls } from '../../../../test/support/providerFaults';
import { readTextFile, readTextTree } from '../../../../test/support/volumes';
import { createVolume } from '../../../../test/support/volumeVariants';

const TREE = { '/x/a': 'a', '/x/y/b': 'b' };

afterEach(() => jest.restoreAllMocks());

describe('move to the trash', () => {
  it.each(['phone', 'safCard'])('lists the item under its original path on a %s', async (variant) => {
    const volume = await createVolume(variant, TREE);

    const { harness } = await runDeleteJob(volume, ['/x/a']);

    const [entry] = harness.trash.getEntries();
    expect(entry).toMatchObject({ originalPath: '/x/a', trashPath: `/.trash/${entry.id}/a`, size: 1 });
    expect(await readTextFile(volume, entry.trashPath)).toBe('a');
  });

  it.each(['phone', 'safCard'])('can be undone on a %s', async (variant) => {
    const volume = await createVolume(variant, TREE);
    const { harness, job } = await runDeleteJob(volume, ['/x']);

    await harness.queue.undo(job.id);

    expect(await readTextTree(volume)).toEqual({ ...TREE, '/.trash': null });
  });

  it('costs one rename for a directory, and no listing', async () => {
    const { volume, getCalls } = recordCalls(await createVolume('phone', TREE));

    await runDeleteJob(volume, ['/x']);

    expect([getCalls('rename').length, getCalls('list').length]).toEqual([1, 0]);
  });

  it('makes two restorable entries for one path deleted twice in one millisecond', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(1_700_000_000_000);
    const volume = await createVolume('phone', { '/x/a': 'first' });
    const { harness } = await runDeleteJob(volume, ['/x/a']);
    await writeFileTree(volume, { '/x/a': 'second' });
    await runDeleteJob(volume, ['/x/a'], { harness });

    await harness.runJob({ op: 'restore', entries: harness.trash.getEntries() });

    expect(Object.values(await readTextTree(volume, '/x')).sort()).toEqual(['first', 'second']);
  });

  it.each([
    ['phone', 'the record', 1],
    ['safCard', 'the second file', 3],
  ])('deletes nothing when a %s has no room for %s', async (variant, _, callNumber) => {
    const volume = failCall(await createVolume(variant, TREE), 'write', callNumber, 'diskFull');

    const { harness, job } = await runDeleteJob(volume, ['/x']);

    expect(await readTextTree(volume)).toEqual({ ...TREE, '/.trash': null });
    expect([job.error, harness.trash.getEntries()]).toEqual(['diskFull', []]);
  });
});
