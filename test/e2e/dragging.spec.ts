import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';
import { getCenter } from './support/TouchPointer';

async function openManyDirectories(app: PreviewApp) {
  await app.device.writeTree(
    'internal',
    Object.fromEntries(Array.from({ length: 200 }, (_, index) => [`/Albums/Album ${index}`, null])),
  );
  await app.openDirectory('B', 'Albums');
  await app.getRow('B', 'Album 0').waitFor();
}

test('shows a preview with the count and highlights the target', async ({ app, page }) => {
  await app.selectRows('A', 'Movies', 'Music');

  await app.dragRowOver('A', 'Music', app.getRow('B', 'Documents'));

  await expect(page.getByTestId('drag-preview')).toContainText(/Movies2$/);
  await expect(app.getRow('B', 'Documents').getByTestId('drop-highlight')).toBeVisible();
});

test('drops on a breadcrumb segment', async ({ app }) => {
  await app.openDirectory('A', 'Download', 'Logs');

  await app.dropRowOn('A', 'wifi.log', app.getButton('Go to Download'));

  await expect(app.getText('To Download')).toBeVisible();
});

test('drops on the current directory of the other pane when side by side', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.openDirectory('B', 'Movies');

  await app.dropRowOn('A', 'Music', app.getPane('B'));

  await expect(app.getText('To Movies')).toBeVisible();
});

test('drags between two grids', async ({ app }) => {
  await app.chooseView('A', 'Show as grid');
  await app.chooseView('B', 'Show as grid');

  await app.dropRowOn('A', 'Music', app.getRow('B', 'Download'));
  await app.tapButton('Copy');

  await expect.poll(() => app.listFiles('/Download/Music/')).toHaveLength(2);
});

test('drags with a mouse', async ({ app, page }) => {
  await app.getRow('A', 'Movies').hover();
  await page.mouse.down();
  await app.waitForLongPress();
  const { x, y } = await getCenter(app.getRow('B', 'Documents'));

  await page.mouse.move(x, y, { steps: 8 });
  await page.mouse.up();

  await expect(app.getText('To Documents')).toBeVisible();
});

test('finds the source and the target among recycled rows', async ({ app }) => {
  await openManyDirectories(app);
  await app.scrollList('B', 150 * 56 + 20);

  await app.dropRowOn('B', 'Album 151', app.getRow('B', 'Album 153'));

  await expect(app.page.getByRole('dialog')).toContainText(/Album 151.*To Album 153/);
});

test('scrolls while the drag rests near an edge', async ({ app }) => {
  await openManyDirectories(app);
  const { x, y, height } = await app.getPane('B').boundingBox();
  await app.holdElement(app.getRow('A', 'DCIM'));

  await app.touch.moveTo({ x: x + 100, y: y + height - 8 });

  await expect(app.getRow('B', 'Album 0')).toBeHidden();
});

test('leaves an ordinary swipe to the list', async ({ app }) => {
  await openManyDirectories(app);
  const start = await getCenter(app.getRow('B', 'Album 4'));

  await app.touch.pressAt(start);
  await app.touch.moveTo({ x: start.x, y: start.y - 220 });
  await app.touch.releaseTouch();

  await expect(app.getRow('B', 'Album 0')).not.toBeInViewport();
  await expect(app.getButton('Clear selection')).toBeHidden();
});
