import { writeFileTree } from '../../../../dev/volumes/fileTrees';
import { interceptCall, interceptCalls } from '../../../../test/support/interceptCalls';
import { runMoveJob } from '../../../../test/support/jobs';
import {
  createInjectedError,
  failCall,
  failEveryCall,
  omitDotFiles,
  recordCalls,
  truncateWrites,
} from '../../../../test/support/providerFaults';
import { readTextTree } from '../../../../test/support/volumes';
import { createVolume, VOLUME_VARIANTS } from '../../../../test/support/volumeVariants';

const TREE = { '/x/a': 'aa', '/x/empty': null, '/x/y/b': 'bb' };

describe('move', () => {
  it.each(VOLUME_VARIANTS)('moves a tree off a %s', async (variant) => {
    const source = await createVolume(variant, TREE);
    const destination = await createVolume('localVolume');

    await runMoveJob({ source, destination });

    expect([await readTextTree(source), await readTextTree(destination)]).toEqual([{}, TREE]);
  });

  it.each(VOLUME_VARIANTS)('moves a tree within a %s', async (variant) => {
    const volume = await createVolume(variant, { '/x/y/b': 'b', '/to': null });

    await runMoveJob({ source: volume, destination: volume, paths: ['/x'], destinationPath: '/to' });

    expect(await readTextTree(volume)).toEqual({ '/to/x/y/b': 'b' });
  });

  it('moves a directory within a volume by one rename, without listing it', async () => {
    const { volume, getCalls } = recordCalls(await createVolume('localVolume', { ...TREE, '/to': null }));

    await runMoveJob({ source: volume, destination: volume, paths: ['/x'], destinationPath: '/to' });

    expect([...getCalls('list'), ...getCalls('rename')].map(({ path }) => path)).toEqual(['/to', '/x']);
  });

  it('does nothing when the destination is the directory of the source', async () => {
    const volume = await createVolume('localVolume', { '/a.txt': 'a' });

    const { job } = await runMoveJob({ source: volume, destination: volume, conflictPolicy: 'overwrite' });

    expect(await readTextTree(volume)).toEqual({ '/a.txt': 'a' });
    expect(job.outcomes).toEqual([{ path: '/a.txt', kind: 'skipped', reason: 'alreadyInDestination' }]);
  });

  it('deletes only the sources of verified files when the card is removed during the second one', async () => {
    let markFirstFileMoved;
    const firstFileMoved = new Promise((resolve) => (markFirstFileMoved = resolve));
    const source = interceptCall(
      await createVolume('localVolume', { '/1': '1', '/2': '2' }),
      'delete',
      1,
      (call) => call.callOriginal().then(markFirstFileMoved),
    );
    let isRemoved = false;
    const card = interceptCalls(await createVolume('localVolume'), (call) =>
      isRemoved ? Promise.reject(createInjectedError('volumeUnavailable')) : call.callOriginal(),
    );
    const destination = interceptCall(card, 'write', 2, async (call) => {
      await firstFileMoved;
      isRemoved = true;
      return call.callOriginal();
    });

    const { job } = await runMoveJob({ source, destination });

    expect(await readTextTree(source)).toEqual({ '/2': '2' });
    expect(job.error).toBe('volumeUnavailable');
  });

  it.each(['accessDenied', 'diskFull', 'fileTooLarge'])(
    'keeps the sources when writes fail with %s',
    async (code) => {
      const source = await createVolume('localVolume', { '/x/a': 'a' });
      const destination = failEveryCall(await createVolume('share'), 'write', code);

      const { job } = await runMoveJob({ source, destination });

      expect(await readTextTree(source)).toEqual({ '/x/a': 'a' });
      expect(job.error).toBe(code);
    },
  );

  it.each(VOLUME_VARIANTS)(
    'keeps the source when a %s accepts the write and stores 0 bytes',
    async (variant) => {
      const source = await createVolume('localVolume', { '/a': 'a', '/b': 'b' });
      const destination = truncateWrites(await createVolume(variant));

      const { job } = await runMoveJob({ source, destination });

      expect([await readTextTree(source), await readTextTree(destination)]).toEqual([
        { '/a': 'a', '/b': 'b' },
        {},
      ]);
      expect(job.error).toBe('sizeMismatch');
    },
  );

  it.each([
    ['share', 'rename'],
    ['bucket', 'write'],
  ])(
    'keeps the source when the final request to a %s reports an error in its body',
    async (variant, method) => {
      const source = await createVolume('localVolume', { '/a': 'a' });
      const destination = failEveryCall(await createVolume(variant), method, 'serverError');

      await runMoveJob({ source, destination });

      expect([await readTextTree(source), await readTextTree(destination)]).toEqual([{ '/a': 'a' }, {}]);
    },
  );

  it('fails the item when its source cannot be deleted', async () => {
    const source = failEveryCall(await createVolume('share', { '/a': 'a' }), 'delete', 'serverError');

    const { job } = await runMoveJob({ source, destination: await createVolume('localVolume') });

    expect(job.outcomes).toEqual([{ path: '/a', kind: 'failed', error: 'serverError' }]);
  });

  it.each(['share', 'bucket'])('keeps a file moved between two connections to one %s', async (variant) => {
    const source = await createVolume(variant, TREE);
    const destination = Object.create(source, { volumeId: { value: 'second-connection' } });

    await runMoveJob({ source, destination, conflictPolicy: 'overwrite' });

    expect(await readTextTree(source)).toEqual(TREE);
  });

  it.each(['localVolume', 'safCard'])('keeps a skipped source and its parent on a %s', async (variant) => {
    const volume = await createVolume(variant, { '/x/a': 'new', '/x/b': 'b', '/to/x/a': 'old' });

    await runMoveJob({
      source: volume,
      destination: volume,
      paths: ['/x'],
      destinationPath: '/to',
      conflictPolicy: 'skip',
    });

    expect(await readTextTree(volume)).toEqual({ '/x/a': 'new', '/to/x/a': 'old', '/to/x/b': 'b' });
  });

  it.each([
    ['appears in', { '/x/new': 'new' }, { path: '/x', kind: 'kept', reason: 'notEmpty' }],
    ['changes in', { '/x/a': 'edited' }, { path: '/x/a', kind: 'kept', reason: 'changed' }],
  ])('keeps a file that %s the source directory during the move', async (_, change, expectedOutcome) => {
    const source = await createVolume('localVolume', { '/x/a': 'a' });
    const destination = interceptCall(await createVolume('localVolume'), 'rename', 1, async (call) => {
      await writeFileTree(source, change);
      return call.callOriginal();
    });

    const { job } = await runMoveJob({ source, destination });

    expect(await readTextTree(source)).toEqual(change);
    expect(job.outcomes).toEqual([expectedOutcome]);
  });

  it('keeps the dot files that the source server does not list', async () => {
    const volume = await createVolume('share', { '/x/a': 'a', '/x/.env': 'secret' });

    await runMoveJob({ source: omitDotFiles(volume), destination: await createVolume('localVolume') });

    expect(await readTextTree(volume)).toEqual({ '/x/.env': 'secret' });
  });

  it('leaves a new file at an already moved path when it is tried again', async () => {
    const source = await createVolume('localVolume', { '/a': 'a', '/b': 'b' });
    const destination = failCall(await createVolume('share'), 'write', 2, 'serverError');
    const { harness, job } = await runMoveJob({ source, destination });
    await writeFileTree(source, { '/a': 'new' });

    await harness.retryJob(job.id);

    expect(await readTextTree(source)).toEqual({ '/a': 'new' });
  });
});
