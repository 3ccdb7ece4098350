import { MAX_BATCH_SIZE } from '@/lib/async/splitIntoBatches';
import { SNAPSHOT_INTERVAL_MS } from '@/lib/volumes/runScan';
import { VolumeError } from '@/lib/volumes/VolumeError';

import { writeFileTree } from '../../../dev/volumes/fileTrees';
import { compareVolumes, getPathsByStatus } from '../../../test/support/comparisons';
import { createBucket } from '../../../test/support/createBucket';
import { createNumberedFiles } from '../../../test/support/createNumberedFiles';
import { blockListing, failListing } from '../../../test/support/listingFaults';
import { createMemoryVolume } from '../../../test/support/volumes';

describe.each([
  ['a share', (tree) => createMemoryVolume(tree, { isCaseSensitive: true, hasFatRestrictions: false })],
  ['a bucket', (tree) => createBucket(tree, { pageSize: 2 })],
])('comparing the local volume (A) with %s (B)', (_name, createRemoteVolume) => {
  async function compareTrees(treeA, treeB, options?) {
    return compareVolumes(await createMemoryVolume(treeA), await createRemoteVolume(treeB), options);
  }

  it.each([
    ['equal sizes as same', { '/d/e/a': '12' }, { '/d/e/a': '34' }, { same: ['d/e/a'] }],
    ['unequal sizes as different', { '/d/a': '1' }, { '/d/a': '12' }, { different: ['d/a'] }],
    [
      'the files missing on each side',
      { '/d/a': '1' },
      { '/d/b': '1' },
      { onlyInA: ['d/a'], onlyInB: ['d/b'] },
    ],
    [
      'a missing directory as one entry',
      { '/empty': null },
      { '/d/e/a': '1' },
      { onlyInA: ['empty'], onlyInB: ['d'] },
    ],
    [
      'names in another case as same',
      { '/Trip/A.JPG': '1' },
      { '/trip/a.jpg': '1' },
      { same: ['Trip/A.JPG'] },
    ],
    ['both Unicode forms as same', { '/caf\u00e9': '1' }, { '/cafe\u0301': '1' }, { same: ['caf\u00e9'] }],
    ['a sanitized copy as same', { '/a_b/c_.txt': '1' }, { '/a:b/c?.txt': '1' }, { same: ['a_b/c_.txt'] }],
    [
      'the exact name as the counterpart',
      { '/a': '1' },
      { '/A': '22', '/a': '1' },
      { same: ['a'], onlyInB: ['A'] },
    ],
    [
      'a copy numbered for its case as same',
      { '/A': '22', '/a (2)': '1' },
      { '/A': '22', '/a': '1' },
      { same: ['A', 'a (2)'] },
    ],
    [
      'any other numbered copy as missing',
      { '/a': '1', '/a (2)': '1' },
      { '/a': '1' },
      { same: ['a'], onlyInA: ['a (2)'] },
    ],
  ])('reports %s', async (_description, treeA, treeB, expectedPaths) => {
    expect(getPathsByStatus(await compareTrees(treeA, treeB))).toEqual(expectedPaths);
  });

  it('reports a file against a directory as a difference in type', async () => {
    const comparison = await compareTrees({ '/a': '' }, { '/a/b': '1' });

    expect(comparison.entries).toMatchObject({
      different: [{ relativePath: 'a', difference: 'type' }],
      onlyInB: [],
    });
  });

  it('sorts the differences in natural order', async () => {
    const comparison = await compareTrees({ '/b10': '', '/b9': '', '/A': '' }, {});

    expect(getPathsByStatus(comparison)).toEqual({ onlyInA: ['A', 'b9', 'b10'] });
  });

  it('matches directories that span several steps', async () => {
    const fileCount = MAX_BATCH_SIZE * 2;

    const { entries } = await compareTrees(
      createNumberedFiles('/d/', fileCount + 1),
      createNumberedFiles('/d/', fileCount),
    );

    expect([entries.same.length, entries.onlyInA.length, entries.onlyInB.length]).toEqual([fileCount, 1, 0]);
  });

  it.each([
    { showHidden: false, expectedPaths: {} },
    { showHidden: true, expectedPaths: { onlyInA: ['.env'] } },
  ])('lists only what a pane shows when showHidden is $showHidden', async ({ showHidden, expectedPaths }) => {
    const tree = { '/.env': '1', '/.trash/1/a': '2', '/0123456789abcdef.bifold-tmp': '3' };

    expect(getPathsByStatus(await compareTrees(tree, {}, { showHidden }))).toEqual(expectedPaths);
  });

  it('tells files of equal size apart when the basis is contents', async () => {
    const comparison = await compareTrees(
      { '/a': '12', '/b': '12' },
      { '/a': '12', '/b': '13' },
      { basis: 'contents' },
    );

    expect(comparison).toMatchObject({
      pendingFileCount: 0,
      entries: { same: [{ relativePath: 'a' }], different: [{ relativePath: 'b', difference: 'contents' }] },
    });
  });

  it('stops with an error and no entries when a root is missing', async () => {
    const comparison = await compareTrees({ '/a': '1' }, {}, { pathB: '/missing' });

    expect(comparison).toMatchObject({ state: 'stopped', error: 'notFound', entries: { onlyInA: [] } });
  });
});

describe('runComparison', () => {
  it('ignores dates', async () => {
    const localVolume = await createMemoryVolume({ '/a': '1' });
    await localVolume.setModifiedAt('/a', Date.UTC(2020, 0, 1));

    expect(getPathsByStatus(await compareVolumes(localVolume, createBucket({ '/a': '1' })))).toEqual({
      same: ['a'],
    });
  });

  it('compares only the latest version', async () => {
    const bucket = createBucket({ '/a': 'older' });
    await writeFileTree(bucket, { '/a': 'new' });

    const comparison = await compareVolumes(await createMemoryVolume({ '/a': 'new' }), bucket);

    expect(getPathsByStatus(comparison)).toEqual({ same: ['a'] });
  });

  it('keeps a file and a directory of one name in a bucket apart', async () => {
    const bucket = createBucket({ '/a': '1', '/a/b': '2' });

    const comparison = await compareVolumes(await createMemoryVolume({ '/a/b': '2' }), bucket);

    expect(getPathsByStatus(comparison)).toEqual({ same: ['a/b'], onlyInB: ['a'] });
  });

  it('keeps names in another case apart when both volumes are case-sensitive', async () => {
    const share = await createMemoryVolume({ '/a': '1' }, { isCaseSensitive: true });

    const comparison = await compareVolumes(share, createBucket({ '/A': '1' }));

    expect(getPathsByStatus(comparison)).toEqual({ onlyInA: ['a'], onlyInB: ['A'] });
  });

  it('leaves a root that lies inside the other out of the outer tree', async () => {
    const localVolume = await createMemoryVolume({ '/a': '1', '/Backups/b': '2', '/Backups/2026/a': '1' });

    const comparison = await compareVolumes(localVolume, localVolume, { pathB: '/Backups/2026' });

    expect(getPathsByStatus(comparison)).toEqual({ same: ['a'], onlyInA: ['Backups/b'] });
  });

  it('reads no content when both volumes hash natively', async () => {
    const localVolume = await createMemoryVolume({ '/x/a': '1', '/y/a': '1' });
    const readSpy = jest.spyOn(localVolume, 'read');

    await compareVolumes(localVolume, localVolume, { pathA: '/x', pathB: '/y', basis: 'contents' });

    expect(readSpy).not.toHaveBeenCalled();
  });
});

describe('runComparison with a side that cannot be read', () => {
  async function createVolumes() {
    return [
      await createMemoryVolume({ '/new': '1', '/d/a': '2' }),
      await createMemoryVolume({ '/d/a': '2' }),
    ];
  }

  afterEach(() => jest.useRealTimers());

  it('names an unreadable directory and reports none of its counterpart’s files as missing', async () => {
    const [localVolume, card] = await createVolumes();
    failListing(card, '/d', 'accessDenied');

    const comparison = await compareVolumes(localVolume, card);

    expect(getPathsByStatus(comparison)).toEqual({ onlyInA: ['new'], unreadable: ['d'] });
    expect(comparison.entries.unreadable[0].failure).toEqual({ side: 'B', error: 'accessDenied' });
  });

  it('names a file whose contents are unreadable', async () => {
    const [localVolume, card] = await createVolumes();
    jest.spyOn(card, 'computeSha256').mockRejectedValue(new VolumeError('io', 'Injected failure'));

    const { entries } = await compareVolumes(localVolume, card, { basis: 'contents' });

    expect(entries.unreadable).toMatchObject([{ relativePath: 'd/a', failure: { side: 'B', error: 'io' } }]);
  });

  it('stops with the entries found so far when a volume goes offline', async () => {
    const [localVolume, share] = await createVolumes();
    failListing(share, '/d', 'offline');

    const comparison = await compareVolumes(localVolume, share);

    expect(comparison).toMatchObject({ state: 'stopped', error: 'offline' });
    expect(getPathsByStatus(comparison)).toEqual({ onlyInA: ['new'] });
  });

  it('streams only the entries that are certain while a listing is pending', async () => {
    jest.useFakeTimers();
    const [localVolume, share] = await createVolumes();
    blockListing(share, '/d');
    const onSnapshot = jest.fn();

    void compareVolumes(localVolume, share, { onSnapshot });
    await jest.advanceTimersByTimeAsync(SNAPSHOT_INTERVAL_MS);

    expect(getPathsByStatus(onSnapshot.mock.lastCall[0])).toEqual({ onlyInA: ['new'] });
  });

  it('stops on abort while a listing is pending', async () => {
    const [localVolume, share] = await createVolumes();
    blockListing(share, '/');
    const controller = new AbortController();
    const comparison = compareVolumes(localVolume, share, { signal: controller.signal });

    controller.abort();

    expect(await comparison).toMatchObject({ state: 'stopped', error: null, entries: { onlyInA: [] } });
  });

  it('finishes without the listing of a directory that has no counterpart', async () => {
    const localVolume = await createMemoryVolume({ '/d/a': '1' });
    blockListing(localVolume, '/d');

    expect(await compareVolumes(localVolume, await createMemoryVolume())).toMatchObject({ state: 'done' });
  });
});
