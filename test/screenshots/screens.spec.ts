import { WRONG_SECRET } from '../../dev/testLogins';
import { test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

test('welcome', async ({ app }) => {
  await app.device.setDeviceState({ hasPermission: false, grantsPermission: false });
  await captureScreen(app, 'welcome', 'Two folders at once');
  await app.tapButton('Allow access to files');
  await captureScreen(app, 'welcome-refused', 'can’t see your files');
});

test('SD card', async ({ app }) => {
  await app.openLocation('A', 'SD card');
  await captureScreen(app, 'sd-grant', 'Not now');
  await app.device.setDeviceState({ pickerOutcome: 'wrongDirectory' });
  await app.tapButton('Choose SD card');
  await captureScreen(app, 'sd-grant-wrong-directory', 'That wasn’t the top level');
  await app.tapButton(/^Not now/);
  await captureScreen(app, 'sd-read-only', 'Read-only');
  await app.device.setDeviceState({ pickerOutcome: 'granted' });
  await app.tapButton('Allow changes');
  await app.tapButton('Choose SD card');
  await app.device.setDeviceState({ sdCard: 'revoked' });
  await captureScreen(app, 'sd-revoked', 'Grant again');
  await app.device.setDeviceState({ sdCard: 'removed' });
  await captureScreen(app, 'sd-removed', 'isn’t available');
});

test('connections', async ({ app }) => {
  await app.openLocation('A', 'Add location');
  await app.tapControl('radio', 'Cloud bucket');
  await app.fillField('Endpoint', 'http://s3.example');
  await app.tapButton('Test and save');
  await captureScreen(app, 'connection-invalid', 'Enter the access key');
  await app.tapButton('Back');
  await captureScreen(app, 'dialog-discard', 'Discard your changes?');
  await app.tapButton('Discard');
  await app.openDrawer('A');
  await app.holdElement(app.getButton(/^Work bucket/));
  await app.touch.releaseTouch();
  await captureScreen(app, 'sheet-connection', 'Remove');
  await app.tapButton('Edit');
  await app.fillField('Secret key', WRONG_SECRET);
  await app.tapButton('Test and save');
  await captureScreen(app, 'connection-denied', 'Access denied');
});

test('search', async ({ app }) => {
  await app.runAction('Search');
  await captureScreen(app, 'search-start', 'Find files by name');
  await app.fillField('Search by name', 'report');
  await captureScreen(app, 'search-results', 'Searched Internal storage');
  await app.fillField('Search by name', 'nothing');
  await captureScreen(app, 'search-no-matches', 'No matches');
  await app.tapButton('Back');
  await app.openLocation('A', 'Home NAS');
  await app.device.setDeviceState({ remoteLatencyMs: 3000 });
  await app.runAction('Search');
  await app.fillField('Search by name', 'p');
  await captureScreen(app, 'search-running', '2 found');
});

test('compare', async ({ app }) => {
  await app.openLocation('B', 'Home NAS');
  await app.openDirectory('B', 'Photos');
  await app.openDirectory('A', 'DCIM', 'Camera');
  await app.runAction('Compare panes');
  await captureScreen(app, 'compare', 'Missing 5');
  await app.tapButton('Copy 4 items to Photos');
  await captureScreen(app, 'sheet-compare-copy', 'Copy 4 items?');
});

test('settings', async ({ app }) => {
  await app.tapControl('tab', 'Settings');
  await captureScreen(app, 'settings', 'Show hidden files');
  await app.tapButton(/^Theme/);
  await captureScreen(app, 'dialog-theme', 'Dark');
  await app.tapButton('Cancel');
  await app.tapButton(/^Keep items in trash/);
  await app.fillField('Days', '400');
  await captureScreen(app, 'dialog-retention', 'from 1 to 365');
  await app.tapButton('Cancel');
  await app.tapButton('Open-source licenses');
  await captureScreen(app, 'licenses', '@noble/hashes');
  await app.tapButton(/^@expo\/vector-icons/);
  await captureScreen(app, 'sheet-license', 'Permission is hereby granted');
});
