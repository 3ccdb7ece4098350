import { screen } from '@testing-library/react-native';

import { SAMPLE_SHARE } from '../../dev/device/sampleConnections';
import { CLOUD_LOGIN, SHARE_LOGIN, WRONG_SECRET } from '../../dev/testLogins';
import { FakeS3Server } from '../fakes/http/FakeS3Server';
import { renderApp } from './support/renderApp';
import {
  fillField,
  getCurrentDirectoryName,
  getPane,
  getRowNames,
  openDrawer,
  openLocation,
  pressButton,
  pressElement,
  queryDrawerButton,
  selectRows,
  submitBucketConnection,
} from './support/userActions';

async function openShareSheet() {
  await openDrawer('A');
  await pressElement(queryDrawerButton('Home NAS'), 'longPress');
}

describe('adding a connection', () => {
  async function addBucket() {
    const server = new FakeS3Server();
    server.putObject('a.txt', 'content');
    const storedValues = new Map();
    const device = await renderApp({ handleRequest: server.handleRequest, storedValues });
    await submitBucketConnection(CLOUD_LOGIN.secret);
    await screen.findByText('a.txt');
    return { device, storedValues };
  }

  it('opens it in the pane', async () => {
    await addBucket();

    expect(getCurrentDirectoryName('A')).toBe('Photo archive');
  });

  it('stores its secret in no ordinary storage', async () => {
    const { storedValues } = await addBucket();

    expect([...storedValues.values()].join()).not.toContain(CLOUD_LOGIN.secret);
  });

  it('discards the paths of the old root when the root is edited', async () => {
    await addBucket();
    await selectRows('A', 'a.txt');
    await pressButton('Cut');
    await openDrawer('A');
    await pressElement(queryDrawerButton('Photo archive'), 'longPress');
    await pressButton('Edit');

    await fillField('Root path', '/2027');
    await pressButton('Test and save');

    expect(await screen.findByRole('button', { name: 'Paste' })).toBeDisabled();
  });

  it('shows a message at an empty required field', async () => {
    await renderApp();
    await openLocation('A', 'Add location');

    await pressButton('Test and save');

    expect(screen.getByText('Enter the server’s address.')).toBeOnTheScreen();
  });

  it('says that an http address is not encrypted', async () => {
    await renderApp();
    await openLocation('A', 'Add location');

    await fillField('Host', 'http://nas.test');

    expect(screen.getByText(/^Not encrypted/)).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await renderApp();
    await openLocation('A', 'Add location');
    await fillField('Host', 'nas.test');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});

describe('editing a connection', () => {
  async function openEditForm() {
    const device = await renderApp();
    await openLocation('A', 'Home NAS');
    await openShareSheet();
    await pressButton('Edit');
    return device;
  }

  it('never shows the saved secret', async () => {
    await openEditForm();

    expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
  });

  it('shows the new name in the pane', async () => {
    await openEditForm();

    await fillField('Name', 'Office NAS');
    await pressButton('Test and save');

    expect(getCurrentDirectoryName('A')).toBe('Office NAS');
  });

  it.each(['', WRONG_SECRET])('keeps the saved secret when %j is typed', async (typedSecret) => {
    const device = await openEditForm();

    await fillField('Password', typedSecret);
    await pressButton('Test and save');

    expect(device.secretByKey.get(SAMPLE_SHARE.secretRef)).toBe(SHARE_LOGIN.secret);
  });

  it('asks again for a secret that secure storage has lost', async () => {
    const device = await renderApp({ share: { '/a.txt': '' } });
    device.secretByKey.clear();
    await openLocation('A', 'Home NAS');

    await pressButton('Enter password');
    await fillField('Password', SHARE_LOGIN.secret);
    await pressButton('Test and save');

    expect(getRowNames('A')).toEqual(['a.txt']);
  });
});

describe('removing a connection', () => {
  async function removeShare() {
    const device = await renderApp();
    await openLocation('B', 'Home NAS');
    await openShareSheet();
    await pressButton('Remove');
    await pressButton('Remove');
    return device;
  }

  it('deletes its secret', async () => {
    const device = await removeShare();

    expect(device.secretByKey.has(SAMPLE_SHARE.secretRef)).toBe(false);
  });

  it('moves a pane off its volume', async () => {
    await removeShare();

    expect(getCurrentDirectoryName('B')).toBe('Internal storage');
  });
});

describe.each(['Home NAS', 'Work bucket'])('%s while offline', (volumeLabel) => {
  beforeEach(() => renderApp({ deviceState: { isOnline: false } }));

  it('shows "Offline" in the drawer', async () => {
    await openDrawer('A');

    expect(queryDrawerButton(volumeLabel)).toHaveTextContent(/Offline/);
  });

  it('shows "Offline" in the pane', async () => {
    await openLocation('A', volumeLabel);

    expect(getPane('A').getByText('Offline')).toBeOnTheScreen();
  });
});
