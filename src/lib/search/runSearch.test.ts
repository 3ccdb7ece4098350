import { writeFileTree } from '../../../dev/volumes/fileTrees';
import { createBucket } from '../../../test/support/createBucket';
import { createNumberedFiles } from '../../../test/support/createNumberedFiles';
import { failListing } from '../../../test/support/listingFaults';
import { createMemoryVolume } from '../../../test/support/volumes';
import { runSearch } from './runSearch';
import { MAX_HIT_COUNT, type SearchRun } from './SearchRun';

const TREE = { '/a/b/report-3.txt': '3', '/a/notes.txt': 'n', '/c/report-2.txt': '2', '/report-1.txt': '1' };

const REQUEST = {
  paneId: 'A',
  rootPath: '/',
  query: 'report',
  recursive: true,
  caseSensitive: false,
  showHidden: false,
};

function getHitPaths(run: SearchRun) {
  return run.results.map((hit) => hit.path);
}

describe.each([
  ['a local volume', createMemoryVolume],
  ['a bucket', (tree) => createBucket(tree, { pageSize: 2 })],
])('runSearch on %s', (_name, createVolume) => {
  it('returns the hits nearest first', async () => {
    const run = await runSearch(await createVolume(TREE), REQUEST);

    expect(getHitPaths(run)).toEqual(['/report-1.txt', '/c/report-2.txt', '/a/b/report-3.txt']);
  });

  it('ends as done with the count of searched directories', async () => {
    const run = await runSearch(await createVolume(TREE), REQUEST);

    expect(run).toMatchObject({ state: 'done', error: null, searchedDirectoryCount: 4, isCapReached: false });
  });

  it('describes each hit relative to the root', async () => {
    const provider = await createVolume({ '/Work/Reports/2026/Q3 report.doc': 'a' });

    const { results } = await runSearch(provider, { ...REQUEST, rootPath: '/Work' });

    expect(results).toMatchObject([
      { name: 'Reports', relativeFolder: '', isDir: true, matchRange: { start: 0, end: 6 } },
      { relativeFolder: 'Reports/2026', item: { size: 1 }, matchRange: { start: 3, end: 9 } },
    ]);
  });

  it('searches only the root when recursive is false', async () => {
    const run = await runSearch(await createVolume(TREE), { ...REQUEST, recursive: false });

    expect(run).toMatchObject({ results: [{ path: '/report-1.txt' }], searchedDirectoryCount: 1 });
  });

  it.each([
    { showHidden: false, expectedPaths: [] },
    { showHidden: true, expectedPaths: ['/.report', '/.cache/report'] },
  ])('finds $expectedPaths when showHidden is $showHidden', async ({ showHidden, expectedPaths }) => {
    const provider = await createVolume({ '/.report': '1', '/.cache/report': '2' });

    expect(getHitPaths(await runSearch(provider, { ...REQUEST, showHidden }))).toEqual(expectedPaths);
  });

  it('never finds trashed or temporary files', async () => {
    const provider = await createVolume({ '/.trash/1/report': '1', '/mfx1k2ab0report0.bifold-tmp': '2' });

    expect(getHitPaths(await runSearch(provider, { ...REQUEST, showHidden: true }))).toEqual([]);
  });

  it('publishes the first hit at once, in a snapshot that later hits do not modify', async () => {
    const snapshots: SearchRun[] = [];

    await runSearch(await createVolume(TREE), REQUEST, { onSnapshot: (run) => snapshots.push(run) });

    expect(snapshots[1]).toMatchObject({ state: 'running', results: [{ isDir: false }] });
  });

  it('keeps its hits when stopped', async () => {
    const controller = new AbortController();
    const onSnapshot = (run: SearchRun) => run.results.length > 0 && controller.abort();

    const run = await runSearch(await createVolume(TREE), REQUEST, { signal: controller.signal, onSnapshot });

    expect(run).toMatchObject({ state: 'stopped', error: null, results: [{ isDir: false }] });
  });

  it('does not report the cap for exactly MAX_HIT_COUNT matches', async () => {
    const run = await runSearch(await createVolume(createNumberedFiles('/report', MAX_HIT_COUNT)), REQUEST);

    expect([run.results.length, run.isCapReached]).toEqual([MAX_HIT_COUNT, false]);
  });

  it('keeps the nearest hits past the cap', async () => {
    const provider = await createVolume({
      ...createNumberedFiles('/a/report', MAX_HIT_COUNT + 5),
      '/z-report': '1',
    });

    const run = await runSearch(provider, REQUEST);

    expect([run.results.length, run.isCapReached, run.results[0].path]).toEqual([
      MAX_HIT_COUNT,
      true,
      '/z-report',
    ]);
  });

  it('stops with an error when the root is missing', async () => {
    const run = await runSearch(await createVolume(TREE), { ...REQUEST, rootPath: '/missing' });

    expect(run).toMatchObject({ state: 'stopped', error: 'notFound' });
  });
});

describe('runSearch', () => {
  it('skips and counts an unreadable directory', async () => {
    const provider = await createMemoryVolume(TREE);
    failListing(provider, '/a', 'accessDenied');

    const run = await runSearch(provider, REQUEST);

    expect(run).toMatchObject({ state: 'done', searchedDirectoryCount: 2, unreadableDirectoryCount: 1 });
    expect(getHitPaths(run)).toEqual(['/report-1.txt', '/c/report-2.txt']);
  });

  it('keeps its hits when the volume goes offline', async () => {
    const provider = await createMemoryVolume(TREE);
    failListing(provider, '/a', 'offline');

    const run = await runSearch(provider, REQUEST);

    expect(run).toMatchObject({ state: 'stopped', error: 'offline', results: [{ path: '/report-1.txt' }] });
  });

  it('lists no further directory once the cap is reached', async () => {
    const provider = await createMemoryVolume({
      '/a': null,
      ...createNumberedFiles('/report', MAX_HIT_COUNT + 1),
    });
    const listSpy = jest.spyOn(provider, 'list');

    await runSearch(provider, REQUEST);

    expect(listSpy).toHaveBeenCalledTimes(1);
  });

  it('returns one hit for each version of a name', async () => {
    const bucket = createBucket({ '/report.txt': 'old' });
    await writeFileTree(bucket, { '/report.txt': 'new' });

    const { results } = await runSearch(bucket, REQUEST);

    expect(results.map((hit) => hit.item.versionTag)).toEqual(['latest', 'older']);
  });
});
