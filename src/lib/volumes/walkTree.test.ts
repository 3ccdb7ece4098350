import { MAX_BATCH_SIZE } from '@/lib/async/splitIntoBatches';

import { collectValues } from '../../../test/contract/contractFixtures';
import { createBucket } from '../../../test/support/createBucket';
import { createNumberedFiles } from '../../../test/support/createNumberedFiles';
import { failListing } from '../../../test/support/listingFaults';
import { createMemoryVolume } from '../../../test/support/volumes';
import { type WalkStep, walkTree } from './walkTree';

const TREE = { '/a/b/deep.txt': '1', '/a/middle.txt': '2', '/c/other.txt': '3', '/top.txt': '4' };

async function collectPaths(steps: AsyncIterable<WalkStep>) {
  return (await collectValues(steps)).flatMap((step) => step.items ?? []).map((item) => item.path);
}

describe.each([
  ['directory listings', createMemoryVolume],
  ['a recursive listing', createBucket],
])('walkTree over %s', (_name, createVolume) => {
  it('yields everything below the root, each directory before its children', async () => {
    const provider = await createVolume({ '/a/b/c/d.txt': '1', '/ab': '2' });

    expect(await collectPaths(walkTree(provider, '/a'))).toEqual(['/a/b', '/a/b/c', '/a/b/c/d.txt']);
  });

  it('leaves out everything below an excluded directory', async () => {
    const steps = walkTree(await createVolume(TREE), '/', { shouldInclude: (item) => item.name !== 'a' });

    expect((await collectPaths(steps)).sort()).toEqual(['/c', '/c/other.txt', '/top.txt']);
  });

  it('yields only direct children when isRecursive is false', async () => {
    const steps = walkTree(await createVolume(TREE), '/', { isRecursive: false });

    expect(await collectPaths(steps)).toEqual(['/a', '/c', '/top.txt']);
  });

  it('splits a large directory into bounded steps', async () => {
    const provider = await createVolume(createNumberedFiles('/file', MAX_BATCH_SIZE + 1));

    const steps = await collectValues(walkTree(provider, '/'));

    expect(steps.map((step) => step.items.length)).toEqual([MAX_BATCH_SIZE, 1]);
  });

  it('reports a missing root as unreadable', async () => {
    const steps = await collectValues(walkTree(await createVolume(TREE), '/missing'));

    expect(steps).toMatchObject([
      { kind: 'unreadable', directoryPath: '/missing', error: { code: 'notFound' } },
    ]);
  });

  it('rejects with signal.reason at the step after an abort', async () => {
    const controller = new AbortController();
    const steps = walkTree(await createVolume(TREE), '/', { signal: controller.signal });
    await steps.next();

    controller.abort();

    await expect(steps.next()).rejects.toBe(controller.signal.reason);
  });
});

describe('walkTree without listRecursively', () => {
  it('is breadth-first', async () => {
    const paths = await collectPaths(walkTree(await createMemoryVolume(TREE), '/'));

    expect(paths).toEqual(['/a', '/c', '/top.txt', '/a/b', '/a/middle.txt', '/c/other.txt', '/a/b/deep.txt']);
  });

  it('marks each directory as complete in its last step, also when it is empty', async () => {
    const provider = await createMemoryVolume({
      ...createNumberedFiles('/file', MAX_BATCH_SIZE),
      '/empty': null,
    });

    const steps = await collectValues(walkTree(provider, '/'));

    expect(steps.map((step) => step.completedDirectoryPath)).toEqual([undefined, '/', '/empty']);
  });

  it('continues after an unreadable directory', async () => {
    const provider = await createMemoryVolume(TREE);
    failListing(provider, '/a', 'accessDenied');

    expect((await collectValues(walkTree(provider, '/'))).slice(1)).toMatchObject([
      { kind: 'unreadable', directoryPath: '/a' },
      { kind: 'items', items: [{ path: '/c/other.txt' }] },
    ]);
  });

  it.each(['offline', 'timeout', 'volumeUnavailable', 'grantRevoked'])('rejects on %s', async (code) => {
    const provider = await createMemoryVolume(TREE);
    failListing(provider, '/a', code);

    await expect(collectValues(walkTree(provider, '/'))).rejects.toMatchObject({ code });
  });

  it('lists at most maxConcurrency directories ahead of its consumer', async () => {
    const tree = { '/1': null, '/2': null, '/3': null, '/4': null, '/5': null };
    const provider = await createMemoryVolume(tree, { maxConcurrency: 2 });
    const listSpy = jest.spyOn(provider, 'list');
    const steps = walkTree(provider, '/');

    await steps.next();
    await steps.next();

    expect(listSpy.mock.calls.map(([path]) => path)).toEqual(['/', '/1', '/2', '/3']);
  });
});
