import { createArchiveService } from '@/lib/archives/createArchiveService';

import { getItem, readFileBytes } from '../../dev/volumes/fileTrees';
import {
  ALL_FORMATS,
  create7z,
  createRandomBytes,
  createZip,
  FIXTURE_PASSWORD,
} from '../fakes/archives/archiveFixtures';
import { createJobHarness } from '../support/jobs';
import { blockCall } from '../support/providerFaults';
import { createMemoryVolume, readTextFile, readTextTree } from '../support/volumes';
import { ChromiumEngine } from './ChromiumEngine';

const ENTRIES = [
  { name: 'docs/é 日本.txt', content: 'text '.repeat(100) },
  { name: '../../evil.txt', content: 'evil' },
];
const EXPECTED_TREE = { '/out/docs/é 日本.txt': ENTRIES[0].content };

let engine: ChromiumEngine;
let service;

beforeAll(async () => {
  engine = await ChromiumEngine.launch();
  service = createArchiveService({ host: engine.host, languageTag: 'en-US' });
});

afterAll(() => engine.close());

async function extractArchive(volume, archivePath: string, password?: string) {
  const destination = { volumeId: volume.volumeId, path: '/' };
  const request = {
    op: 'extract',
    archive: await getItem(volume, archivePath),
    destination,
    directoryName: 'out',
  };
  return createJobHarness([volume], { archives: service }).runJob(request, { password });
}

/** A browsed 7z holds its spool files, and the page, until it is closed. */
async function browseSevenZip() {
  const provider = await createMemoryVolume({
    '/a.7z': await create7z([{ name: 'a.txt', content: 'text' }]),
  });
  return service.openVolume({ volumeId: 'archive', provider, archive: await getItem(provider, '/a.7z') });
}

async function countSpoolFiles() {
  const page = await engine.openBlankPage();
  const fileCount = await page.evaluate(async () => {
    const directories = await Array.fromAsync((await navigator.storage.getDirectory()).values());
    return (await Promise.all(directories.map((directory) => Array.fromAsync(directory.keys())))).flat()
      .length;
  });
  await page.close();
  return fileCount;
}

async function crashEnginePage() {
  const { page, session } = await engine.currentPage;
  await Promise.any([page.waitForEvent('crash'), session.send('Page.crash')]);
}

describe('the engine bundle in Chromium', () => {
  it.each(ALL_FORMATS)('extracts the safe entries of %s', async (archiveName, createArchive) => {
    const volume = await createMemoryVolume({ [`/${archiveName}`]: await createArchive(ENTRIES) });

    const job = await extractArchive(volume, `/${archiveName}`, FIXTURE_PASSWORD);

    expect(job).toMatchObject({ state: 'done', skippedUnsafe: 1 });
    expect(await readTextTree(volume, '/out')).toEqual(EXPECTED_TREE);
  });

  it.each([
    ['JSZip', 3_000_000],
    ['zip.js', 35_000_000],
  ])('extracts a zip that it has created with %s', async (_library, byteCount) => {
    const content = createRandomBytes(byteCount);
    const volume = await createMemoryVolume({ '/photo.jpg': content });
    const destination = { volumeId: volume.volumeId, path: '/' };
    const request = { op: 'zip', sources: await volume.list('/'), destination, archiveName: 'a.zip' };
    await createJobHarness([volume], { archives: service }).runJob(request);

    await extractArchive(volume, '/a.zip');

    expect(Buffer.compare(await readFileBytes(volume, '/out/photo.jpg'), content)).toBe(0);
  });

  it('cannot send a request from the page or from a worker', async () => {
    const volume = await browseSevenZip();
    const { page } = await engine.currentPage;

    const results = await Promise.all(
      [page, page.workers().at(-1)].map((scope) =>
        scope.evaluate(() =>
          fetch(location.origin).then(
            () => 'sent',
            () => 'blocked',
          ),
        ),
      ),
    );
    await volume.close();

    expect(results).toEqual(['blocked', 'blocked']);
  });
});

describe('the spool files', () => {
  it('exist while a 7z is open, and are deleted when it is closed', async () => {
    const volume = await browseSevenZip();
    const fileCountWhileOpen = await countSpoolFiles();

    await volume.close();

    expect([fileCountWhileOpen, await countSpoolFiles()]).toEqual([2, 0]);
  });

  it('are deleted when a worker is terminated inside 7-Zip', async () => {
    const bytes = await create7z([{ name: 'zeros', content: new Uint8Array(100_000_000) }], ['-m0=PPMd']);
    const provider = await createMemoryVolume({ '/a.7z': bytes });
    const archive = await getItem(provider, '/a.7z');
    const controller = new AbortController();
    const openedArchive = await service.openArchive({
      archive,
      readRange: (range) => provider.read(archive, { range }),
      signal: controller.signal,
      onDecodeProgress: () => controller.abort('cancelled'),
    });
    await expect(openedArchive.readEntries().next()).rejects.toBe('cancelled');

    await openedArchive.close();

    expect(await countSpoolFiles()).toBe(0);
  });

  it('that a crash has left are deleted when the engine next starts', async () => {
    await browseSevenZip();
    await crashEnginePage();
    const fileCountAfterCrash = await countSpoolFiles();

    await extractArchive(await createMemoryVolume({ '/a.zip': await createZip(ENTRIES) }), '/a.zip');

    expect([fileCountAfterCrash, await countSpoolFiles()]).toEqual([2, 0]);
  });
});

describe('a crash of the page’s process', () => {
  it('fails the running job, and the next job succeeds', async () => {
    const { volume, reached } = blockCall(
      await createMemoryVolume({ '/a.7z': await create7z(ENTRIES) }),
      'read',
    );
    const crashedJob = extractArchive(volume, '/a.7z');
    await reached;

    await crashEnginePage();

    expect(await crashedJob).toMatchObject({ state: 'failed', error: 'engineCrashed' });
    expect(await extractArchive(volume, '/a.7z')).toMatchObject({ state: 'done' });
  });

  it('does not end the browsing of an archive', async () => {
    const volume = await browseSevenZip();

    await crashEnginePage();
    const text = await readTextFile(volume, '/a.txt');
    await volume.close();

    expect(text).toBe('text');
  });
});
