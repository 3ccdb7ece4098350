import { createHash } from 'node:crypto';

import { SAMPLE_ARCHIVE_PASSWORD } from '../../dev/samples/embeddedFiles';
import { expect, test } from './support/fixtures';

test('renames a batch and undoes it', async ({ app }) => {
  const originalPaths = await app.listFiles('/Music');
  await app.openDirectory('A', 'Music');
  await app.runAction('Select all');
  await app.runAction('Rename');
  await app.tapControl('radio', 'Number');
  await app.tapControl('checkbox', 'Before name');

  await app.tapButton('Rename 2 items');
  await expect
    .poll(() => app.listFiles('/Music'))
    .toEqual(['/Music/1 Evening chimes.wav', '/Music/2 Morning alarm.wav']);

  await app.tapButton('Undo');
  await expect.poll(() => app.listFiles('/Music')).toEqual(originalPaths);
});

test('opens a favorite on a share in the other pane', async ({ app }) => {
  await app.openLocation('A', 'Home NAS');
  await app.selectRows('A', 'Paperwork');
  await app.runAction('Add to favorites');

  await app.openLocation('B', 'Paperwork');

  await expect(app.getRow('B', 'Taxes')).toBeVisible();
});

test('counts a directory in the details sheet', async ({ app }) => {
  await app.selectRows('A', 'DCIM');

  await app.runAction('Details');

  await expect(app.getText('25 files, 1 subfolder')).toBeVisible();
});

test('computes the SHA-256 of a file', async ({ app }) => {
  const base64 = await app.device.readFile('internal', '/Movies/Screen recording.mp4');
  await app.openDirectory('A', 'Movies');
  await app.selectRows('A', 'Screen recording.mp4');
  await app.runAction('Details');

  await app.tapButton('Calculate');

  await expect(app.getText(createHash('sha256').update(base64, 'base64').digest('hex'))).toBeVisible();
});

for (const [action, expectedTitle] of [
  ['Select range', '5 selected'],
  ['Invert selection', '4 selected'],
]) {
  test(`applies ${action}`, async ({ app }) => {
    await app.selectRows('A', 'DCIM', 'Music');

    await app.runAction(action);

    await expect(app.getText(expectedTitle)).toBeVisible();
  });
}

test('copies out of an encrypted 7z that is being browsed', async ({ app }) => {
  await app.openDirectory('B', 'Movies');
  await app.openDirectory('A', 'Download');
  await app.selectRows('A', 'scans.7z');
  await app.runAction('Browse');
  await app.fillField('Password', SAMPLE_ARCHIVE_PASSWORD);
  await app.tapButton('Continue');
  await app.getButton('Close archive').waitFor();
  await app.page.getByTestId('list-A').getByRole('button').first().waitFor();
  const [entryName] = await app.getRowNames('A');

  await app.copyToOtherPane('A', entryName);

  await expect(app.getRow('B', entryName)).toBeVisible();
});
