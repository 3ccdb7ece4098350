import { CLOUD_LOGIN, WRONG_SECRET } from '../../dev/testLogins';
import { create7z, createTarGz } from '../fakes/archives/archiveFixtures';
import { FAKE_BUCKET_NAME, FakeS3Server } from '../fakes/http/FakeS3Server';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';
import { routeToFakeServer } from './support/routeToFakeServer';

const ENDPOINT = 'https://s3.test';

async function pasteReceiptsInPaneB(app: PreviewApp) {
  await app.openDirectory('A', 'Download');
  await app.selectRows('A', 'Receipts');
  await app.runAction('Copy');
  await app.openDirectory('B', 'Documents');
  await app.runAction('Paste');
  await app.tapButton('Copy');
  await expect.poll(() => app.listFiles('/Documents/Receipts/')).toHaveLength(3);
}

test('acceptance 1: Independent sorting', async ({ app }) => {
  await app.openDirectory('A', 'Download');

  await app.chooseView('A', 'Size');

  await expect
    .poll(async () => (await app.getRowNames('A')).slice(0, 4))
    .toEqual(['Logs', 'Receipts', 'recipes.7z', 'Packing list.txt']);
  expect(await app.getRowNames('B')).toEqual([
    'DCIM',
    'Documents',
    'Download',
    'Movies',
    'Music',
    'Pictures',
  ]);
  const [frameA, frameB] = [await app.getPane('A').boundingBox(), await app.getPane('B').boundingBox()];
  expect(frameB.y).toBeGreaterThan(frameA.y + frameA.height);
  expect(frameB.height).toBeCloseTo(frameA.height, 0);
});

test('acceptance 2: Layout switch', async ({ app, page }) => {
  await app.openDirectory('A', 'Download');
  await app.selectRows('A', 'Receipts');
  await app.openDirectory('B', 'Documents');
  await app.selectRows('B', 'Work');

  await page.setViewportSize({ width: 1280, height: 800 });

  await expect.poll(async () => (await app.getPane('B').boundingBox()).x).toBeGreaterThan(640);
  await expect(app.getRow('A', 'Receipts')).toHaveAttribute('aria-selected', 'true');
  await expect(app.getRow('B', 'Work')).toHaveAttribute('aria-selected', 'true');
});

test('acceptance 3: Copy and undo', async ({ app }) => {
  const expectedPaths = await app.listFiles('/');
  await pasteReceiptsInPaneB(app);

  await app.tapButton('Undo');

  await expect(app.getRow('B', 'Receipts')).toBeHidden();
  expect(await app.listFiles('/')).toEqual(expectedPaths);
});

test('acceptance 4: Undo window', async ({ app, page }) => {
  await page.clock.install();
  await pasteReceiptsInPaneB(app);
  await expect(app.getButton('Undo')).toBeVisible();

  await page.clock.fastForward(31_000);

  await expect(app.getButton('Undo')).toBeHidden();
});

test('acceptance 5: Drag to move', async ({ app }) => {
  await app.openDirectory('A', 'Download');

  await app.dropRowOn('A', 'fonts.zip', app.getRow('B', 'Documents'));
  await app.tapButton('Move');

  await expect
    .poll(async () => (await app.listFiles('/')).filter((path) => path.endsWith('fonts.zip')))
    .toEqual(['/Documents/fonts.zip']);
});

test('acceptance 6: Trash and restore', async ({ app }) => {
  await app.openDirectory('A', 'Download');
  await app.deleteRows('A', 'fonts.zip');
  await app.openLocation('A', 'Trash of Internal storage');
  await expect(app.getText('/Download/fonts.zip')).toBeVisible();

  await app.tapButton('Restore fonts.zip');

  await expect.poll(() => app.listFiles('/Download/fonts')).toEqual(['/Download/fonts.zip']);
});

test('acceptance 7: Unsafe archive', async ({ app }) => {
  const expectedPaths = await app.listFiles('/');
  await app.openDirectory('A', 'Download');

  await app.extractArchive('A', 'fonts.zip');

  await expect(app.jobStrip).toContainText('3 files · 1 skipped as unsafe');
  expect((await app.listFiles('/')).filter((path) => !path.startsWith('/Download/fonts/'))).toEqual(
    expectedPaths,
  );
});

test.describe('acceptance 8: Round-trip formats', () => {
  const ENTRIES = [
    { name: 'a.txt', content: 'first' },
    { name: 'b.txt', content: 'second'.repeat(100_000) },
  ];

  async function expectExtractedEntries(app: PreviewApp, archiveName: string) {
    await app.extractArchive('A', archiveName);
    await expect(app.jobStrip).toContainText(`Extracted ${archiveName}`);
    for (const { name, content } of ENTRIES)
      expect(atob(await app.device.readFile('internal', `/bundle/${name}`))).toBe(content);
  }

  test('a zip that the app created', async ({ app }) => {
    await app.device.writeTree(
      'internal',
      Object.fromEntries(ENTRIES.map(({ name, content }) => [`/${name}`, content])),
    );
    await app.selectRows('A', 'a.txt', 'b.txt');
    await app.runAction('Zip');
    await app.fillField('Archive name', 'bundle');
    await app.tapButton('Create');

    await expectExtractedEntries(app, 'bundle.zip');
  });

  for (const [archiveName, createArchive] of Object.entries({
    'bundle.tar.gz': createTarGz,
    'bundle.7z': create7z,
  })) {
    test(archiveName, async ({ app }) => {
      await app.device.writeFile(
        'internal',
        `/${archiveName}`,
        Buffer.from(await createArchive(ENTRIES)).toString('base64'),
      );

      await expectExtractedEntries(app, archiveName);
    });
  }
});

test('acceptance 9: Recursive search', async ({ app }) => {
  await app.runAction('Search');
  await app.fillField('Search by name', 'report');

  await app.tapButton('bugreport-0412.txt, in Download/Logs');

  await expect(app.getRow('A', 'bugreport-0412.txt')).toHaveAccessibleName(/highlighted$/);
});

test('acceptance 10: Cloud duplicates', async ({ app, page }) => {
  const textByTag = { 'Older version': 'first draft', Latest: 'second draft' };
  for (const text of Object.values(textByTag)) await app.device.writeTree('bucket', { '/notes.txt': text });
  await app.openLocation('A', 'Work bucket');

  for (const [tag, expectedText] of Object.entries(textByTag)) {
    await app.tapRow('A', `notes.txt, ${tag}`);

    await expect(page.getByRole('dialog', { name: 'Open with' })).toContainText(expectedText);
    await app.tapButton('Close');
  }
});

test('acceptance 11: Offline transfer', async ({ app }) => {
  await app.device.setOnline(false);
  await app.openLocation('B', 'Home NAS');
  await app.copyToOtherPane('A', 'Music');
  await expect(app.jobStrip).toContainText('Paused');

  await app.device.setOnline(true);

  await expect.poll(() => app.listFiles('/Music', 'share')).toEqual(await app.listFiles('/Music'));
});

test('acceptance 12: Bad connection', async ({ app, page }) => {
  await routeToFakeServer(page, ENDPOINT, new FakeS3Server().handleRequest);
  const readStorage = () => page.evaluate(() => ({ ...localStorage }));
  const expectedStorage = await readStorage();

  await app.submitConnection('A', {
    ...CLOUD_LOGIN,
    kind: 'cloud',
    endpoint: ENDPOINT,
    container: FAKE_BUCKET_NAME,
    secret: WRONG_SECRET,
  });

  await expect(app.getText('Access denied')).toBeVisible();
  expect(await readStorage()).toEqual(expectedStorage);
});
