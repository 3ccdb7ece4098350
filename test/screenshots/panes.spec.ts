import { test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

test('browsing', async ({ app }) => {
  await app.openDirectory('A', 'Download');
  await captureScreen(app, 'main', 'Receipts');
  await app.tapButton('More options');
  await captureScreen(app, 'menu-overflow', 'Compare panes');
  await app.tapControl('menuitem', 'Add to favorites');
  await app.openDirectory('B', 'DCIM', 'Camera');
  await app.tapButton('Sort and view', app.getPane('B'));
  await captureScreen(app, 'menu-sort', 'Descending');
  await app.tapControl('menuitem', 'Show as grid');
  await captureScreen(app, 'grid', 'IMG_4807.jpg');
  await app.openDrawer('A');
  await captureScreen(app, 'drawer', 'Favorites');
});

test('selection', async ({ app }) => {
  await app.openDirectory('A', 'Download');
  await app.openLocation('B', 'Home NAS');
  await app.openDirectory('B', 'Paperwork');
  await app.selectRows('A', 'Annual report 2026.pdf', 'fonts.zip');
  await app.dragRowOver('A', 'fonts.zip', app.getRow('B', 'Manuals'));
  await captureScreen(app, 'drag', 'Manuals');
  await app.touch.releaseTouch();
  await captureScreen(app, 'sheet-transfer', 'No name is taken');
  await app.tapButton('Cancel');
  await app.tapButton('More options');
  await captureScreen(app, 'menu-selection', 'Invert selection');
  await app.tapControl('menuitem', 'Select range');
  await app.runAction('Cut');
  await captureScreen(app, 'cut', 'fonts.zip');
});

test('long names and deep paths', async ({ app }) => {
  const names = [
    'A directory whose name is much too long for any phone screen',
    'Year 2026',
    'Quarter 4',
    'مستندات',
  ];
  await app.device.writeTree('internal', { [`/${names.join('/')}/${'Long_name_'.repeat(20)}.txt`]: 'text' });
  await app.openDirectory('A', ...names);
  await app.openDirectory('B', names[0]);
  await captureScreen(app, 'long-names', 'Long_name_');
});

test('empty, loading and failed panes', async ({ app }) => {
  await app.device.writeTree('internal', { '/Backups': null });
  await app.openDirectory('A', 'Backups');
  await app.device.setDeviceState({ remoteLatencyMs: 60_000 });
  await app.openLocation('B', 'Work bucket');
  await captureScreen(app, 'pane-loading', 'This folder is empty');
  await app.device.setOnline(false);
  await captureScreen(app, 'pane-offline', 'Offline');
  await app.device.setDeviceState({ isOnline: true, areServersUp: false });
  await captureScreen(app, 'pane-unreachable', 'Can’t reach the server');
});

test('versions', async ({ app }) => {
  await app.openLocation('A', 'Work bucket');
  await app.openDirectory('A', 'Contracts');
  await app.selectRows('A', 'Offer.docx, Latest');
  await captureScreen(app, 'versions', 'Older version');
  await app.runAction('Delete');
  await captureScreen(app, 'dialog-delete-version', 'Delete all versions');
});

test('name dialogs', async ({ app }) => {
  await app.runAction('New folder');
  await app.fillField('Name', 'download');
  await captureScreen(app, 'dialog-new-folder', 'That name is already taken');
  await app.tapButton('Cancel');
  await app.openDirectory('A', 'DCIM', 'Camera');
  await app.selectRows('A', 'IMG_4807.jpg');
  await app.runAction('Rename');
  await captureScreen(app, 'dialog-rename', 'Rename file');
  await app.tapButton('Cancel');
  await app.runAction('Select all');
  await app.runAction('Rename');
  await app.fillField('Find', 'IMG_');
  await app.fillField('Replace with', 'Lisbon ');
  await captureScreen(app, 'sheet-batch-rename', 'Lisbon 4807.jpg');
  await app.tapControl('radio', 'Number');
  await app.tapControl('checkbox', 'After name');
  await app.fillField('Separator', ':');
  await captureScreen(app, 'sheet-batch-rename-error', 'Fix 25 names first');
});

test('details', async ({ app }) => {
  await app.openDirectory('A', 'DCIM', 'Camera');
  await app.chooseView('A', 'Show as grid');
  await app.selectRows('A', 'IMG_4808.jpg');
  await app.runAction('Details');
  await captureScreen(app, 'sheet-details', 'Calculate');
  await app.tapButton('Calculate');
  await captureScreen(app, 'sheet-details-checksum', /^[\da-f]{64}$/);
});
