import { WRONG_SECRET } from '../../dev/testLogins';
import { readFileBytes, writeFileTree } from '../../dev/volumes/fileTrees';
import { connectToServer } from '../servers/support/serverVolumes';
import { expect, test } from './support/fixtures';

test('backs up the camera directory to Apache with Compare panes', async ({ app, apache }) => {
  await app.submitConnection('B', apache.connection, 'Apache');
  await app.openDirectory('A', 'DCIM', 'Camera');
  await app.runAction('Compare panes');

  await app.tapButton('Copy 25 items to Apache');
  await app.tapButton('Copy');

  await expect(app.getText('Both folders match')).toBeVisible();
  const storedBytes = await readFileBytes(connectToServer(apache), '/VID_20270102.mp4');
  expect(Buffer.from(storedBytes).toString('base64')).toBe(
    await app.device.readFile('internal', '/DCIM/Camera/VID_20270102.mp4'),
  );
});

test('downloads no content while browsing a remote directory as a grid', async ({ app, apache, page }) => {
  await writeFileTree(connectToServer(apache), { '/photo.jpg': 'picture' });
  const methods = new Set<string>();
  page.on(
    'request',
    (request) => request.url().startsWith(apache.connection.endpoint) && methods.add(request.method()),
  );
  await app.submitConnection('A', apache.connection);

  await app.chooseView('A', 'Show as grid');

  await expect(app.getRow('A', 'photo.jpg')).toBeVisible();
  expect([...methods]).toEqual(['PROPFIND']);
});

test('recovers an older version from MinIO', async ({ app, minio }) => {
  for (const text of ['first draft', 'second draft'])
    await writeFileTree(connectToServer(minio), { '/notes.txt': text });
  await app.submitConnection('A', minio.connection);

  await app.copyToOtherPane('A', 'notes.txt, Older version');

  await expect(app.jobStrip).toContainText('Copied notes.txt');
  expect(atob(await app.device.readFile('internal', '/notes.txt'))).toBe('first draft');
});

test('shows "Access denied" for a secret that MinIO rejects', async ({ app, minio }) => {
  await app.submitConnection('A', { ...minio.connection, secret: WRONG_SECRET });

  await expect(app.getText('Access denied')).toBeVisible();
});
