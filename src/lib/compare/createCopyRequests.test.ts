import { compareVolumes } from '../../../test/support/comparisons';
import { createBucket } from '../../../test/support/createBucket';
import { createMemoryVolume } from '../../../test/support/volumes';
import { createCopyRequests } from './createCopyRequests';

/** Compares the local volume (A) with a bucket (B) and selects every entry. */
async function createRequests(
  localTree,
  bucketTree,
  { sourceSide = 'A', conflictPolicy = 'overwrite', ...paths } = {},
) {
  const comparison = await compareVolumes(
    await createMemoryVolume(localTree),
    createBucket(bucketTree),
    paths,
  );
  const entries = Object.values(comparison.entries).flat();
  return createCopyRequests(comparison, { entries, sourceSide, conflictPolicy });
}

describe('createCopyRequests', () => {
  it('copies missing items at any depth in one request relative to the roots', async () => {
    const localTree = { '/Camera/a': '1', '/Camera/d/b': '2' };

    const requests = await createRequests(
      localTree,
      { '/Photos/d/c': '3' },
      { pathA: '/Camera', pathB: '/Photos' },
    );

    expect(requests).toMatchObject([
      {
        op: 'copy',
        sources: [{ path: '/Camera/a' }, { path: '/Camera/d/b' }],
        sourceRootPath: '/Camera',
        destination: { volumeId: 'bucket', path: '/Photos' },
      },
    ]);
  });

  it('copies from side B without older versions', async () => {
    const requests = await createRequests({ '/a': '1' }, { '/d/b': '2' }, { sourceSide: 'B' });

    expect(requests).toMatchObject([
      { sources: [{ volumeId: 'bucket', path: '/d' }], excludesOlderVersions: true },
    ]);
  });

  it('lets only different files overwrite', async () => {
    expect(await createRequests({ '/new': '1', '/changed': '22' }, { '/changed': '2' })).toMatchObject([
      { sources: [{ path: '/new' }], conflictPolicy: 'keepBoth' },
      { sources: [{ path: '/changed' }], conflictPolicy: 'overwrite' },
    ]);
  });

  it.each([
    { conflictPolicy: 'keepBoth', expectedSources: [{ path: '/new' }, { path: '/changed' }] },
    { conflictPolicy: 'skip', expectedSources: [{ path: '/new' }] },
  ])('needs one request under $conflictPolicy', async ({ conflictPolicy, expectedSources }) => {
    const requests = await createRequests(
      { '/new': '1', '/changed': '22' },
      { '/changed': '2' },
      { conflictPolicy },
    );

    expect(requests).toMatchObject([{ sources: expectedSources, conflictPolicy: 'keepBoth' }]);
  });

  it('does not overwrite when the copy’s name belongs to another file than the counterpart', async () => {
    const requests = await createRequests(
      { '/A': '1', '/a (2)': '2' },
      { '/A': '1', '/a': '22' },
      { sourceSide: 'B' },
    );

    expect(requests).toMatchObject([{ sources: [{ path: '/a' }], conflictPolicy: 'keepBoth' }]);
  });

  it('copies into the counterpart of a directory that is spelled differently', async () => {
    expect(await createRequests({ '/Trip/a': '1' }, { '/trip/b': '2' })).toMatchObject([
      { sources: [{ path: '/Trip/a' }], sourceRootPath: '/Trip', destination: { path: '/trip' } },
    ]);
  });

  it('leaves out same files and a file against a directory', async () => {
    expect(await createRequests({ '/same': '1', '/a': '2' }, { '/same': '1', '/a/b': '3' })).toEqual([]);
  });
});
