import { SAMPLE_ARCHIVE_PASSWORD } from '../../dev/samples/embeddedFiles';
import { test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

test('running, paused and interrupted jobs', async ({ app }) => {
  await app.openLocation('B', 'Home NAS');
  await app.device.setDeviceState({ remoteLatencyMs: 900 });
  await app.copyToOtherPane('A', 'DCIM', 'Documents', 'Download');
  await captureScreen(app, 'strip-running', /left$/);
  await app.tapControl('tab', 'Jobs');
  await captureScreen(app, 'jobs-running', 'Pause');
  await app.device.setOnline(false);
  await captureScreen(app, 'jobs-offline', 'waiting for the network');
  await app.device.setOnline(true);
  await app.device.restartApp();
  await app.tapButton(/Bifold was closed/);
  await captureScreen(app, 'sheet-job-interrupted', 'Started');
});

test('finished jobs', async ({ app }) => {
  await app.tapControl('tab', 'Jobs');
  await captureScreen(app, 'jobs-empty', 'No jobs yet');
  await app.tapControl('tab', 'Files');
  await app.openDirectory('A', 'Download');
  await app.extractArchive('A', 'scans.7z', 'incorrect');
  await captureScreen(app, 'strip-failed', 'Wrong password');
  await app.extractArchive('A', 'fonts.zip');
  await app.tapButton(/1 skipped as unsafe/);
  await captureScreen(app, 'sheet-job-details', '../../evil.txt');
  await app.tapButton('Close');
  await app.selectRows('A', 'Receipts');
  await app.runAction('Copy to other pane');
  await app.tapControl('radio', 'Overwrite');
  await app.tapButton('Copy');
  await captureScreen(app, 'strip-undo-overwrite', 'You can undo this');
  await app.tapControl('tab', 'Jobs');
  await captureScreen(app, 'jobs-finished', 'Finished');
});

test('archives', async ({ app }) => {
  await app.openDirectory('A', 'Download');
  await app.selectRows('A', 'scans.7z');
  await app.runAction('Zip');
  await captureScreen(app, 'dialog-zip', 'Create a zip');
  await app.tapButton('Cancel');
  await app.runAction('Extract');
  await captureScreen(app, 'dialog-extract', 'Extract scans.7z');
  await app.tapButton('Browse');
  await app.fillField('Password', SAMPLE_ARCHIVE_PASSWORD);
  await captureScreen(app, 'dialog-password', 'needs a password');
  await app.tapButton('Continue');
  await captureScreen(app, 'archive-browse', 'Close archive');
});

test('opening a remote file', async ({ app }) => {
  await app.openLocation('A', 'Home NAS');
  await app.openDirectory('A', 'Photos');
  await app.scrollToRow('A', 'IMG_4807.jpg');
  await app.device.setDeviceState({ remoteLatencyMs: 60_000 });
  await app.tapRow('A', 'IMG_4807.jpg');
  await captureScreen(app, 'dialog-opening', 'Opening…');
});

test('trash', async ({ app }) => {
  await app.openDirectory('A', 'Download');
  await app.selectRows('A', 'Logs', 'IMG_4821.jpg', 'Tram 28.mp4');
  await app.runAction('Delete');
  await captureScreen(app, 'dialog-delete', 'Delete 3 items?');
  await app.tapButton('Move to trash');
  await captureScreen(app, 'strip-undo', 'You can undo this');
  await app.openLocation('A', 'Trash of Internal storage');
  await captureScreen(app, 'trash', '/Download/Logs');
  await app.tapButton('Empty trash');
  await captureScreen(app, 'dialog-empty-trash', 'Empty the trash?');
  await app.tapButton('Empty trash');
  await captureScreen(app, 'trash-empty', 'The trash is empty');
});
