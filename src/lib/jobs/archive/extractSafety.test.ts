import fc from 'fast-check';

import { isSameOrDescendantPath } from '@/lib/files/paths';

import { ARCHIVE_FORMATS, createTar, createZip } from '../../../../test/fakes/archives/archiveFixtures';
import { runExtractJob } from '../../../../test/fakes/archives/archiveJobs';
import { recordCalls } from '../../../../test/support/providerFaults';
import { createVolume } from '../../../../test/support/volumeVariants';

const UNSAFE_NAMES = ['../../evil.txt', '/etc/x', 'C:\\x', 'C:x', '\\\\host\\x', 'a/../../x', '..\\x'];

describe.each(ARCHIVE_FORMATS)('extracting %s', (archiveName, createArchive) => {
  async function extractEntries(entries) {
    return runExtractJob(archiveName, await createArchive(entries));
  }

  it.each(UNSAFE_NAMES)('skips %s as unsafe', async (name) => {
    const { job, tree } = await extractEntries([
      { name, content: 'evil' },
      { name: 'safe.txt', content: 'safe' },
    ]);

    expect(tree).toEqual({ '/out/safe.txt': 'safe' });
    expect(job).toMatchObject({
      state: 'done',
      skippedUnsafe: 1,
      outcomes: [{ path: name, kind: 'skipped', reason: 'unsafe' }],
    });
  });

  it.each([
    ['a..b', '/out/a..b'],
    ['./a', '/out/a'],
    ['a/../b', '/out/b'],
    ['dir\\file', '/out/dir/file'],
  ])('extracts %s to %s', async (name, expectedPath) => {
    const { job, tree } = await extractEntries([{ name, content: 'safe' }]);

    expect(tree).toEqual({ [expectedPath]: 'safe' });
    expect(job.skippedUnsafe).toBe(0);
  });

  it('keeps the content of a.txt when ../a.txt follows it', async () => {
    const { job, tree } = await extractEntries([
      { name: 'a.txt', content: 'safe' },
      { name: '../a.txt', content: 'evil' },
    ]);

    expect(tree).toEqual({ '/out/a.txt': 'safe' });
    expect(job.skippedUnsafe).toBe(1);
  });

  it.each(['../../outside', '/etc'])('counts a symlink to %s as unsafe', async (symlinkTarget) => {
    const { job } = await extractEntries([{ name: 'docs/link', symlinkTarget }]);

    expect(job.outcomes).toEqual([{ path: 'docs/link', kind: 'skipped', reason: 'unsafe' }]);
  });

  it('writes an entry below an escaping symlink inside the target', async () => {
    const { tree } = await extractEntries([
      { name: 'link', symlinkTarget: '..' },
      { name: 'link/evil.txt', content: 'evil' },
    ]);

    expect(tree).toEqual({ '/out/link/evil.txt': 'evil' });
  });

  it('reports a symlink that stays inside the target apart from unsafe entries', async () => {
    const { job } = await extractEntries([{ name: 'docs/link', symlinkTarget: '../a.txt' }]);

    expect(job).toMatchObject({ skippedUnsafe: 0, outcomes: [{ kind: 'skipped', reason: 'link' }] });
  });
});

describe('extracting a hard link', () => {
  it('writes a copy of a target inside the archive', async () => {
    const archive = await createTar([
      { name: './docs/a.txt', content: 'shared' },
      { name: 'other/b.txt', hardLinkTarget: 'docs/a.txt' },
    ]);

    const { tree } = await runExtractJob('a.tar', archive);

    expect(tree).toEqual({ '/out/docs/a.txt': 'shared', '/out/other/b.txt': 'shared' });
  });

  it.each([
    ['../secret.txt', 'unsafe'],
    ['/secret.txt', 'unsafe'],
    ['secret.txt', 'link'],
  ])('skips a link to %s, which is not in the archive, as %s', async (hardLinkTarget, reason) => {
    const destination = await createVolume('localVolume', { '/secret.txt': 'secret' });
    const archive = await createTar([{ name: 'docs/link', hardLinkTarget }]);

    const { job, tree } = await runExtractJob('a.tar', archive, { destination });

    expect(tree).toEqual({ '/secret.txt': 'secret', '/out': null });
    expect(job.outcomes).toEqual([{ path: 'docs/link', kind: 'skipped', reason }]);
  });
});

describe('generated entry names and links', () => {
  const TARGET_PATH = '/parent/out';
  const TOKENS = [
    '..',
    '../',
    '..\\',
    '.',
    '/',
    '\\',
    'C:',
    'a',
    'A',
    'out',
    'parent',
    ' ',
    '\0',
    '%2e',
    '．',
  ];

  const pathArbitrary = fc.string({ unit: fc.constantFrom(...TOKENS), minLength: 1, maxLength: 8 });
  const entryArbitrary = fc.oneof(
    { weight: 3, arbitrary: fc.record({ name: pathArbitrary, content: fc.constant('evil') }) },
    fc.record({ name: pathArbitrary, symlinkTarget: pathArbitrary }),
    fc.record({ name: pathArbitrary, hardLinkTarget: pathArbitrary }),
  );

  function isOutsideTarget(path: string) {
    return !isSameOrDescendantPath(path, TARGET_PATH) || path.split(/[/\\]/).includes('..');
  }

  it.each([
    ['a.zip', 'localVolume', createZip],
    ['a.zip', 'share', createZip],
    ['a.tar', 'localVolume', createTar],
    ['a.tar', 'bucket', createTar],
  ])('in %s never cause a write outside the target (%s)', async (archiveName, variant, createArchive) => {
    const property = fc.asyncProperty(fc.array(entryArbitrary, { minLength: 1 }), async (entries) => {
      const { volume, getCalls } = recordCalls(await createVolume(variant, { '/parent/a': 'original' }));
      const options = { destination: volume, destinationPath: '/parent' };

      const { job } = await runExtractJob(archiveName, await createArchive(entries), options);

      const changedPaths = [
        ...['write', 'createDirectory', 'delete', 'rename'].flatMap(getCalls).map((call) => call.path),
        ...['rename', 'replace'].flatMap(getCalls).map((call) => call.args[1]),
      ];
      expect(changedPaths.filter(isOutsideTarget)).toEqual([]);
      expect(job.state).toBe('done');
    });

    await fc.assert(property, { seed: 20270109, numRuns: 100 });
  });
});
