import { collectBytes, createByteContent } from '@/lib/volumes/chunks';

import { getItem, readFileBytes, writeFileTree } from '../../../dev/volumes/fileTrees';
import {
  ARCHIVE_FORMATS,
  createRandomBytes,
  createTar,
  createTarGz,
  createZip,
  ENCRYPTED_FORMATS,
} from '../../../test/fakes/archives/archiveFixtures';
import { createArchiveHarness } from '../../../test/fakes/archives/archiveHarness';
import { runCopyJob, waitForever } from '../../../test/support/jobs';
import { createInjectedError } from '../../../test/support/providerFaults';
import { createMemoryVolume, readTextFile, readTextTree } from '../../../test/support/volumes';

const ENTRIES = [
  { name: 'docs/deep/a.txt', content: 'first' },
  { name: 'empty/' },
  { name: 'b.txt', content: 'second' },
];
const EXPECTED_TREE = { '/docs/deep/a.txt': 'first', '/empty': null, '/b.txt': 'second' };

async function openBrowsedArchive(archiveName: string, bytes: Uint8Array) {
  const harness = await createArchiveHarness(archiveName, bytes);
  const readSpy = jest.spyOn(harness.provider, 'read');
  const countReadBytes = () =>
    readSpy.mock.calls.reduce((sum, [, { range }]) => sum + range.end - range.start, 0);
  return { ...harness, readSpy, countReadBytes, volume: await harness.openVolume() };
}

/** Larger than the engine's cache of the source. */
function createLargeEntries() {
  const content = createRandomBytes(500_000);
  return Array.from({ length: 40 }, (_, index) => ({ name: `${index}.bin`, content }));
}

describe.each(ARCHIVE_FORMATS)('browsing %s', (archiveName, createArchive) => {
  it('copies its items to another volume', async () => {
    const { volume } = await openBrowsedArchive(archiveName, await createArchive(ENTRIES));
    const destination = await createMemoryVolume();

    await runCopyJob({ source: volume, destination });

    expect(await readTextTree(destination)).toEqual(EXPECTED_TREE);
  });

  it('leaves out unsafe entries and symlinks', async () => {
    const entries = [...ENTRIES, { name: '../evil.txt' }, { name: 'link', symlinkTarget: 'b.txt' }];

    const { volume } = await openBrowsedArchive(archiveName, await createArchive(entries));

    expect(await readTextTree(volume)).toEqual(EXPECTED_TREE);
  });

  it('opens a zip inside it', async () => {
    const outerArchive = await createArchive([{ name: 'inner.zip', content: await createZip(ENTRIES) }]);
    const { service, volume } = await openBrowsedArchive(archiveName, outerArchive);
    const archive = await getItem(volume, '/inner.zip');

    const innerVolume = await service.openVolume({ volumeId: 'inner', provider: volume, archive });

    expect(await readTextTree(innerVolume)).toEqual(EXPECTED_TREE);
  });
});

describe.each(ENCRYPTED_FORMATS)('browsing %s', (archiveName, createArchive) => {
  it.each([
    [undefined, 'passwordRequired'],
    ['wrong', 'wrongPassword'],
  ])('with the password %j rejects with %s and unmounts the page', async (password, code) => {
    const { openVolume, host } = await createArchiveHarness(archiveName, await createArchive(ENTRIES), {
      password,
    });

    await expect(openVolume()).rejects.toMatchObject({ code });
    expect(host.isPageMounted()).toBe(false);
  });
});

describe('an archive volume', () => {
  it('gives every entry of one name a path of its own', async () => {
    const entries = ['a', 'a', 'a/b', 'a/c'].map((name, index) => ({ name, content: String(index) }));

    const { volume } = await openBrowsedArchive('a.tar', await createTar(entries));

    expect(await readTextTree(volume)).toEqual({
      '/a': '0',
      '/a (2)': '1',
      '/a (3)/b': '2',
      '/a (3)/c': '3',
    });
  });

  it('shows a hard link with the content of its target', async () => {
    const archive = await createTar([...ENTRIES, { name: 'link', hardLinkTarget: 'b.txt' }]);

    const { volume } = await openBrowsedArchive('a.tar', archive);

    expect(await readTextFile(volume, '/link')).toBe('second');
  });

  it.each([
    ['write', (volume) => volume.write('/new.txt', createByteContent(new Uint8Array()))],
    ['createDirectory', (volume) => volume.createDirectory('/new')],
    ['delete', async (volume) => volume.delete(await getItem(volume, '/b.txt'))],
    ['rename', async (volume) => volume.rename(await getItem(volume, '/b.txt'), '/new.txt')],
  ])('rejects %s with readOnly', async (_method, changeVolume) => {
    const { volume } = await openBrowsedArchive('a.zip', await createZip(ENTRIES));

    await expect(changeVolume(volume)).rejects.toMatchObject({ code: 'readOnly' });
  });

  it('lists a large zip from its central directory alone', async () => {
    const archive = await createZip(createLargeEntries(), { level: 0 });

    const { volume, countReadBytes } = await openBrowsedArchive('a.zip', archive);

    expect(await volume.list('/')).toHaveLength(40);
    expect(countReadBytes()).toBeLessThan(archive.length / 20);
  });

  it('passes over a tar.gz once to list it and once for reads in reverse order', async () => {
    const archive = await createTarGz(createLargeEntries());
    const { volume, countReadBytes } = await openBrowsedArchive('a.tar.gz', archive);

    for (const item of (await volume.list('/')).reverse()) await collectBytes(volume.read(item));

    expect(countReadBytes()).toBeLessThan(archive.length * 2.1);
  });

  it('reads an entry after an outage of the source has failed a read', async () => {
    const { volume, readSpy } = await openBrowsedArchive('a.tar', await createTar(createLargeEntries()));
    readSpy.mockImplementation(() => {
      throw createInjectedError('unreachable');
    });
    await expect(readFileBytes(volume, '/3.bin')).rejects.toMatchObject({ code: 'unreachable' });

    readSpy.mockRestore();

    expect((await readFileBytes(volume, '/3.bin')).length).toBe(500_000);
  });

  it('reopens the archive after the engine’s process has ended', async () => {
    const { volume, host } = await openBrowsedArchive('a.zip', await createZip(ENTRIES));

    host.crashPage();

    expect(await readTextFile(volume, '/b.txt')).toBe('second');
  });

  it('refuses to reopen an archive that has changed', async () => {
    const { volume, host, provider } = await openBrowsedArchive('a.zip', await createZip(ENTRIES));
    await writeFileTree(provider, { '/a.zip': await createZip([{ name: 'other.txt' }]) });

    host.crashPage();

    await expect(readTextFile(volume, '/b.txt')).rejects.toMatchObject({ code: 'sourceChanged' });
  });

  it('keeps the engine page mounted until the last volume is closed', async () => {
    const { volume, host, openVolume } = await openBrowsedArchive('a.zip', await createZip(ENTRIES));
    const otherVolume = await openVolume();

    await volume.close();
    const wasMountedBetween = host.isPageMounted();
    await otherVolume.close();

    expect([wasMountedBetween, host.isPageMounted()]).toEqual([true, false]);
  });

  it('rejects a read after it is closed', async () => {
    const { volume } = await openBrowsedArchive('a.zip', await createZip(ENTRIES));

    await volume.close();

    await expect(readTextFile(volume, '/b.txt')).rejects.toMatchObject({ code: 'volumeUnavailable' });
  });

  it('rejects with the abort reason, and unmounts the page, when the opening is aborted', async () => {
    const { openVolume, host, provider } = await createArchiveHarness('a.zip', await createZip(ENTRIES));
    const controller = new AbortController();
    jest.spyOn(provider, 'read').mockImplementation(async function* () {
      controller.abort('cancelled');
      yield await waitForever();
    });

    await expect(openVolume(controller.signal)).rejects.toBe('cancelled');
    expect(host.isPageMounted()).toBe(false);
  });
});
