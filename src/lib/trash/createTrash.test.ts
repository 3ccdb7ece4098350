import { getItem, writeFileTree } from '../../../dev/volumes/fileTrees';
import { advanceDays } from '../../../test/support/advanceDays';
import { createJobHarness, runDeleteJob } from '../../../test/support/jobs';
import { blockCall, failCall, failEveryCall } from '../../../test/support/providerFaults';
import { readTextTree } from '../../../test/support/volumes';
import { createVolume } from '../../../test/support/volumeVariants';

async function trashItems(paths = ['/a']) {
  const volume = await createVolume('localVolume', { '/a': 'a', '/x/b': 'bb', '/x/y/c': 'ccc' });
  const { harness } = await runDeleteJob(volume, paths);
  return { volume, harness, entries: harness.trash.getEntries() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('synchronizeIndex', () => {
  it('counts the size of a directory', async () => {
    const { volume, harness } = await trashItems(['/x']);

    await harness.trash.synchronizeIndex(volume.volumeId);

    expect(harness.trash.getEntries()).toMatchObject([{ size: 5 }]);
  });

  it('drops an entry whose item another app has removed', async () => {
    const { volume, harness, entries } = await trashItems();
    await volume.delete(await getItem(volume, entries[0].trashPath));

    await harness.trash.synchronizeIndex(volume.volumeId);

    expect([harness.trash.getEntries(), await volume.list('/.trash')]).toEqual([[], []]);
  });

  it('recovers the entries after a reinstall', async () => {
    const { volume, harness, entries } = await trashItems();
    harness.storedValues.clear();
    await harness.restart();

    await harness.trash.synchronizeIndex(volume.volumeId);

    expect(harness.trash.getEntries()).toEqual(entries);
  });

  it('ignores a record whose original path leaves the volume', async () => {
    const entry = { id: 'x1', volumeId: 'card', originalPath: '/../a', deletedAt: 0, size: 1, isDir: false };
    const record = JSON.stringify({ app: 'bifold', version: 1, entry });
    const volume = await createVolume('localVolume', { '/.trash/x1.json': record, '/.trash/x1/a': 'a' });
    const { trash } = createJobHarness([volume]);

    await trash.synchronizeIndex(volume.volumeId);

    expect(trash.getEntries()).toEqual([]);
  });

  it('keeps the container of an item that is about to be moved in', async () => {
    const { volume, reached, release } = blockCall(
      await createVolume('localVolume', { '/a': 'a' }),
      'rename',
    );
    const harness = createJobHarness([volume]);
    const deletion = runDeleteJob(volume, ['/a'], { harness });
    await reached;

    await harness.trash.synchronizeIndex(volume.volumeId);
    release();

    expect((await deletion).job.state).toBe('done');
  });
});

describe('purgeExpired', () => {
  it('deletes only the entries older than the retention period', async () => {
    const { volume, harness } = await trashItems(['/x']);
    advanceDays(2);
    await runDeleteJob(volume, ['/a'], { harness });
    advanceDays(29);

    await harness.trash.purgeExpired(30);

    expect(harness.trash.getEntries()).toMatchObject([{ originalPath: '/a' }]);
  });

  it('keeps the entries of a restore that process death interrupted', async () => {
    const { volume, harness, entries } = await trashItems();
    const blockedCall = blockCall(volume, 'rename');
    harness.volumes = [blockedCall.volume];
    harness.queue.enqueueJob({ op: 'restore', entries });
    await blockedCall.reached;
    advanceDays(31);
    await harness.restart();

    await harness.trash.purgeExpired(30);

    expect(harness.trash.getEntries()).toEqual(entries);
  });

  it('keeps an entry, and its deletion date, when the clock has jumped ahead by years', async () => {
    const { harness, entries } = await trashItems();
    advanceDays(3650);

    await harness.trash.purgeExpired(30);

    expect(harness.trash.getEntries()).toMatchObject(entries);
  });

  it.each([3650, -3650])(
    'deletes an entry one retention period after a clock jump of %i days',
    async (dayCount) => {
      const { harness } = await trashItems();
      advanceDays(dayCount);
      await harness.trash.purgeExpired(30);
      advanceDays(31);
      await harness.restart();

      await harness.trash.purgeExpired(30);

      expect(harness.trash.getEntries()).toEqual([]);
    },
  );

  it('never deletes the files of another app', async () => {
    const foreignTree = { '/.trash/photo.jpg': 'p', '/.trash/abc/note': 'n', '/.trash/abc.json': '{}' };
    const { volume, harness } = await trashItems();
    await writeFileTree(volume, foreignTree);
    advanceDays(31);

    await harness.trash.synchronizeIndex(volume.volumeId);
    await harness.trash.purgeExpired(30);

    expect(await readTextTree(volume, '/.trash')).toEqual(foreignTree);
  });

  it.each([
    ['is unknown', () => []],
    [
      'reports every path as missing',
      (card) => [failEveryCall(Object.assign(card, { stat: async () => null }), 'test', 'volumeUnavailable')],
    ],
  ])('keeps the entries of a card that %s at startup', async (_, getVolumes) => {
    const { volume, harness, entries } = await trashItems();
    harness.volumes = getVolumes(volume);
    advanceDays(31);
    await harness.restart();

    await harness.trash.synchronizeIndex(volume.volumeId);
    await harness.trash.purgeExpired(30);

    expect(harness.trash.getEntries()).toEqual(entries);
  });
});

describe('deleteForever', () => {
  it('leaves nothing on the volume or in the store', async () => {
    const { volume, harness, entries } = await trashItems(['/a', '/x']);

    await harness.trash.deleteForever(entries);

    expect([await volume.list('/.trash'), harness.storedValues.size]).toEqual([[], 0]);
  });

  it('deletes the other entries before it rejects with a failure', async () => {
    const { volume, harness, entries } = await trashItems(['/a', '/x']);
    harness.volumes = [failCall(volume, 'delete', 1, 'io')];

    await expect(harness.trash.deleteForever(entries)).rejects.toMatchObject({ code: 'io' });
    expect(harness.trash.getEntries()).toEqual([entries[0]]);
  });
});
