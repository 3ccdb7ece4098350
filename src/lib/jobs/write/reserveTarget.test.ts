import { writeFileTree } from '../../../../dev/volumes/fileTrees';
import { interceptCall } from '../../../../test/support/interceptCalls';
import { runCopyJob } from '../../../../test/support/jobs';
import { omitDotFiles } from '../../../../test/support/providerFaults';
import { readTextTree } from '../../../../test/support/volumes';
import { createVolume, VOLUME_VARIANTS } from '../../../../test/support/volumeVariants';
import { CONFLICT_POLICIES } from '../JobRequest';

async function copyToInternalStorage(sourceTree, destinationTree, conflictPolicy) {
  const destination = await createVolume('localVolume', destinationTree);
  const { job } = await runCopyJob({
    source: await createVolume('bucket', sourceTree),
    destination,
    conflictPolicy,
  });
  return { job, tree: await readTextTree(destination) };
}

describe('name conflicts', () => {
  it.each(VOLUME_VARIANTS)('overwrites a longer file exactly on a %s', async (variant) => {
    const source = await createVolume('localVolume', { '/a': '000' });
    const destination = await createVolume(variant, { '/a': '12345' });

    await runCopyJob({ source, destination, conflictPolicy: 'overwrite' });

    expect(await readTextTree(destination)).toEqual({ '/a': '000' });
  });

  it('skips a taken name and reports it', async () => {
    const { job, tree } = await copyToInternalStorage({ '/a': 'new' }, { '/a': 'old' }, 'skip');

    expect(tree).toEqual({ '/a': 'old' });
    expect(job.outcomes).toMatchObject([{ path: '/a', kind: 'skipped', reason: 'nameTaken' }]);
  });

  it.each([
    ['/a.tar.gz', 'x', '/a (2).tar.gz'],
    ['/.env', 'x', '/.env (2)'],
    ['/a (2).txt', 'x', '/a (3).txt'],
    ['/v1.2', null, '/v1.2 (2)'],
  ])('keeps both of %s', async (path, content, expectedPath) => {
    const { tree } = await copyToInternalStorage({ [path]: content }, { [path]: content }, 'keepBoth');

    expect(tree).toEqual({ [path]: content, [expectedPath]: content });
  });

  it.each([
    ['skip', 'old'],
    ['overwrite', 'new'],
  ])('merges directories file by file under %s', async (policy, expectedContent) => {
    const { tree } = await copyToInternalStorage(
      { '/x/a': 'new', '/x/b': 'b' },
      { '/x/a': 'old', '/x/c': 'c' },
      policy,
    );

    expect(tree).toEqual({ '/x/a': expectedContent, '/x/b': 'b', '/x/c': 'c' });
  });

  it.each([
    ['a directory with a file', { '/x': 'file' }, { '/x/a': 'a' }],
    ['a file with a directory', { '/x/a': 'a' }, { '/x': 'file' }],
  ])('never replaces %s', async (_, sourceTree, destinationTree) => {
    const { job, tree } = await copyToInternalStorage(sourceTree, destinationTree, 'overwrite');

    expect(tree).toEqual(destinationTree);
    expect(job.error).toBe('typeConflict');
  });

  it.each(CONFLICT_POLICIES)(
    'copies both A.txt and a.txt to a case-insensitive volume under %s',
    async (policy) => {
      const { tree } = await copyToInternalStorage({ '/A.txt': 'upper', '/a.txt': 'lower' }, {}, policy);

      expect(tree).toEqual({ '/A.txt': 'upper', '/a (2).txt': 'lower' });
    },
  );

  it.each([
    ['a:b?.txt', 'a_b_.txt'],
    ['a.', 'a_'],
    ['x'.repeat(300), 'x'.repeat(255)],
  ])('gives an illegal name a legal one and reports it (%#)', async (name, newName) => {
    const { job, tree } = await copyToInternalStorage({ [`/${name}`]: 'x' }, {}, 'keepBoth');

    expect(tree).toEqual({ [`/${newName}`]: 'x' });
    expect(job.outcomes).toMatchObject([
      { path: `/${name}`, kind: 'renamed', reason: 'illegalName', newName },
    ]);
  });

  it('does not overwrite a file that has the replacement of an illegal name', async () => {
    const { tree } = await copyToInternalStorage({ '/a:b': 'new' }, { '/a_b': 'old' }, 'overwrite');

    expect(tree).toEqual({ '/a_b': 'old', '/a_b (2)': 'new' });
  });

  it('gives a legal name priority over an illegal one that has the same replacement', async () => {
    const { tree } = await copyToInternalStorage({ '/a?': 'illegal', '/a_': 'legal' }, {}, 'keepBoth');

    expect(tree).toEqual({ '/a_': 'legal', '/a_ (2)': 'illegal' });
  });

  it('writes nothing outside the destination for a key with .. segments', async () => {
    const source = await createVolume('bucket', { '/x/../../evil': 'evil' });
    const destination = await createVolume('share', { '/in': null });

    await runCopyJob({ source, destination, destinationPath: '/in' });

    expect(await readTextTree(destination)).toEqual({ '/in/x/_/_/evil': 'evil' });
  });

  it('keeps both when a file is copied onto itself with overwrite', async () => {
    const volume = await createVolume('localVolume', { '/a.txt': 'a' });

    await runCopyJob({ source: volume, destination: volume, conflictPolicy: 'overwrite' });

    expect(await readTextTree(volume)).toEqual({ '/a.txt': 'a', '/a (2).txt': 'a' });
  });

  it('does not merge a directory into the directory that holds it', async () => {
    const tree = { '/a/a/f': 'outer', '/a/a/a/f': 'inner' };
    const volume = await createVolume('localVolume', tree);

    await runCopyJob({ source: volume, destination: volume, paths: ['/a/a'], conflictPolicy: 'overwrite' });

    expect(await readTextTree(volume)).toEqual({ ...tree, '/a (2)/f': 'outer', '/a (2)/a/f': 'inner' });
  });

  it('keeps both when another app takes the name during the write', async () => {
    const volume = await createVolume('localVolume');
    const destination = interceptCall(volume, 'write', 1, async (call) => {
      await writeFileTree(volume, { '/a': 'other' });
      return call.callOriginal();
    });

    await runCopyJob({
      source: await createVolume('localVolume', { '/a': 'mine!' }),
      destination,
      conflictPolicy: 'overwrite',
    });

    expect(await readTextTree(volume)).toEqual({ '/a': 'other', '/a (2)': 'mine!' });
  });

  it.each([
    ['skip', { '/.git/.env': 'old' }],
    ['overwrite', { '/.git/.env': 'new' }],
    ['keepBoth', { '/.git/.env': 'old', '/.git (2)/.env': 'new' }],
  ])('applies %s to dot files that the server does not list', async (conflictPolicy, expectedTree) => {
    const source = await createVolume('localVolume', { '/.git/.env': 'new' });
    const volume = await createVolume('share', { '/.git/.env': 'old' });

    await runCopyJob({ source, destination: omitDotFiles(volume), conflictPolicy });

    expect(await readTextTree(volume)).toEqual(expectedTree);
  });

  it.each([{}, { '/.trash': null }])(
    'keeps a directory named .trash out of the trash of %j',
    async (destinationTree) => {
      const { tree } = await copyToInternalStorage({ '/.trash/a': 'a' }, destinationTree, 'overwrite');

      expect(tree).toEqual({ ...destinationTree, '/.trash (2)/a': 'a' });
    },
  );
});
