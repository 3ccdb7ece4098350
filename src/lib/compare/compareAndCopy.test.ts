import { compareVolumes, getPathsByStatus } from '../../../test/support/comparisons';
import { createJobHarness } from '../../../test/support/jobs';
import { readTextTree } from '../../../test/support/volumes';
import { createVolume } from '../../../test/support/volumeVariants';
import { createCopyRequests } from './createCopyRequests';

/** Compares, selects every entry, and runs the copy jobs with the overwrite policy. */
async function copyAllDifferences(providerA, providerB, sourceSide, paths = {}) {
  const comparison = await compareVolumes(providerA, providerB, paths);
  const entries = Object.values(comparison.entries).flat();
  const requests = createCopyRequests(comparison, { entries, sourceSide, conflictPolicy: 'overwrite' });
  const harness = createJobHarness([providerA, providerB]);
  await Promise.all(requests.map((request) => harness.runJob(request)));
}

async function expectNoDifferences(providerA, providerB, paths = {}) {
  expect(getPathsByStatus(await compareVolumes(providerA, providerB, paths))).toEqual({
    same: expect.any(Array),
  });
}

describe.each(['share', 'bucket', 'versionedBucket'])('a second comparison with a %s', (variant) => {
  it.each([
    [
      'missing files and directories',
      { '/a': '1', '/d/b': '2', '/d/e/c': '3', '/empty': null },
      { '/d': null },
    ],
    ['different and missing files', { '/d/a': 'new', '/d/b': '2' }, { '/d/a': 'older' }],
    ['into a directory in another case', { '/Trip/a': '1', '/Trip/d/b': '2' }, { '/trip/d': null }],
  ])('finds no difference after uploading %s', async (_description, localTree, remoteTree) => {
    const localVolume = await createVolume('localVolume', localTree);
    const remote = await createVolume(variant, remoteTree);

    await copyAllDifferences(localVolume, remote, 'A');

    await expectNoDifferences(localVolume, remote);
  });

  it.each([
    ['names that are illegal on the local volume', {}, { '/a:b/c?.txt': '1', '/d.': '2' }],
    ['into a directory with a sanitized name', { '/a_b/c': '1' }, { '/a:b/c': 'changed', '/a:b/d': '2' }],
    ['names that differ only in case', {}, { '/A.txt': '1', '/a.txt': '22' }],
    ['directories that differ only in case', {}, { '/D/a': '1', '/d/b': '22' }],
    ['names that sanitize to one name', {}, { '/a?': '1', '/a:': '22' }],
    ['a name that sanitizes to another file’s name', {}, { '/a?': '1', '/a_': '22' }],
  ])('finds no difference after downloading %s', async (_description, localTree, remoteTree) => {
    const localVolume = await createVolume('localVolume', localTree);
    const remote = await createVolume(variant, remoteTree);

    await copyAllDifferences(localVolume, remote, 'B');

    await expectNoDifferences(localVolume, remote);
  });
});

describe('copying the differences', () => {
  it('fills a root that lies inside the other', async () => {
    const localVolume = await createVolume('localVolume', {
      '/a': '1',
      '/Backups/b': '2',
      '/Backups/2026': null,
    });

    await copyAllDifferences(localVolume, localVolume, 'A', { pathB: '/Backups/2026' });

    await expectNoDifferences(localVolume, localVolume, { pathB: '/Backups/2026' });
  });

  it('deletes nothing on either side', async () => {
    const localVolume = await createVolume('localVolume', { '/d/a': '1', '/x': 'file' });
    const share = await createVolume('share', { '/d/b': '2', '/x/c': '3' });

    await copyAllDifferences(localVolume, share, 'A');

    expect(await readTextTree(localVolume)).toEqual({ '/d/a': '1', '/x': 'file' });
    expect(await readTextTree(share)).toEqual({ '/d/a': '1', '/d/b': '2', '/x/c': '3' });
  });
});
