import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';

const ROW_HEIGHT = 56;

function writeNumberedItems(app: PreviewApp, itemCount: number, content: string | null) {
  return app.device.writeTree(
    'internal',
    Object.fromEntries(Array.from({ length: itemCount }, (_, index) => [`/Archive/item ${index}`, content])),
  );
}

test('mounts under 100 rows of a 50,000-item directory', async ({ app }) => {
  await writeNumberedItems(app, 50_000, '');
  await app.openDirectory('A', 'Archive');
  await app.getRow('A', 'item 0').waitFor();

  await app.scrollList('A', 25_000 * ROW_HEIGHT);

  await expect.poll(async () => (await app.getRowNames('A')).at(-1)).toMatch(/^item \d{4,5}$/);
  expect((await app.getRowNames('A')).length).toBeLessThan(100);
});

test('restores the scroll position on Back', async ({ app, page }) => {
  await writeNumberedItems(app, 300, null);
  await app.openDirectory('A', 'Archive');
  await app.getRow('A', 'item 0').waitFor();
  await app.scrollList('A', 200 * ROW_HEIGHT + 20);
  const expectedFrame = await app.getRow('A', 'item 202').boundingBox();
  await app.openDirectory('A', 'item 202');

  await page.keyboard.press('Escape');

  await expect.poll(() => app.getRow('A', 'item 202').boundingBox()).toEqual(expectedFrame);
});

test('scrolls to a search hit', async ({ app }) => {
  await writeNumberedItems(app, 500, '');
  await app.runAction('Search');
  await app.fillField('Search by name', 'item 400');

  await app.tapButton('item 400, in Archive');

  await expect(app.getRow('A', 'item 400')).toBeInViewport({ ratio: 1 });
});

test('activates a pane that is tapped on its empty area', async ({ app }) => {
  await app.openDirectory('B', 'Movies');
  await app.activatePane('A');

  await app.getPane('B').tap();

  await expect(app.getButton('Locations, bottom pane')).toHaveAttribute('aria-selected', 'true');
});

test('keeps the grid of one pane across a reload', async ({ app, page }) => {
  await app.chooseView('A', 'Show as grid');

  await page.reload();

  const [tileFrame, rowFrame] = [
    await app.getRow('A', 'DCIM').boundingBox(),
    await app.getRow('B', 'DCIM').boundingBox(),
  ];
  expect(Math.round(rowFrame.width / tileFrame.width)).toBe(3);
});

test('shows a thumbnail for a local image', async ({ app }) => {
  await app.openDirectory('A', 'DCIM', 'Camera');

  await expect(app.getRow('A', 'IMG_4807.jpg').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});

test('applies the dark theme from Settings', async ({ app }) => {
  await app.tapControl('tab', 'Settings');
  await app.tapButton(/^Theme/);

  await app.tapControl('radio', 'Dark');

  await expect(app.getPane('A')).toHaveCSS('background-color', 'rgb(36, 31, 28)');
});
