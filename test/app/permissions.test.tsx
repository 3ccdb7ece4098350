import { screen } from '@testing-library/react-native';

import { changeDeviceState, renderApp, restartApp } from './support/renderApp';
import {
  getRowNames,
  openDrawer,
  openLocation,
  pressButton,
  pressMenuItem,
  queryDrawerButton,
  selectRows,
} from './support/userActions';

const FILES = { '/a.txt': 'content' };

describe('All files access', () => {
  it('opens the panes once it is granted', async () => {
    await renderApp({ internal: FILES, deviceState: { hasPermission: false } });

    await pressButton('Allow access to files');

    expect(getRowNames('A')).toEqual(['a.txt']);
  });

  it('explains a refusal', async () => {
    await renderApp({ deviceState: { hasPermission: false, grantsPermission: false } });

    await pressButton('Allow access to files');

    expect(screen.getByText('Bifold can’t see your files yet')).toBeOnTheScreen();
  });

  it('is asked for again after it was turned off', async () => {
    const device = await renderApp();

    await changeDeviceState(device, { hasPermission: false });

    expect(screen.getByRole('button', { name: 'Allow access to files' })).toBeOnTheScreen();
  });
});

describe('the SD card grant', () => {
  async function openGrantScreen(deviceState = {}) {
    const device = await renderApp({ internal: { '/b.txt': '' }, sdCard: FILES, deviceState });
    await openLocation('A', 'SD card');
    return device;
  }

  async function grantCard() {
    const device = await openGrantScreen();
    await pressButton('Choose SD card');
    return device;
  }

  it('opens the grant screen when it is missing', async () => {
    await openGrantScreen();

    expect(screen.getByRole('heading', { name: /^Allow access to\syour SD card/ })).toBeOnTheScreen();
  });

  it('is saved across a restart', async () => {
    await restartApp(await grantCard());

    expect(screen.getByRole('button', { name: 'New folder' })).toBeEnabled();
  });

  it.each(['Not now, keep it read-only', 'Choose SD card'])(
    'leaves the card read-only in the drawer when refused through "%s"',
    async (buttonName) => {
      await openGrantScreen({ pickerOutcome: 'cancelled' });

      await pressButton(buttonName);
      await openDrawer('A');

      expect(queryDrawerButton('SD card')).toHaveTextContent(/Read-only/);
    },
  );

  it('is not asked for again after a refusal', async () => {
    await openGrantScreen();
    await pressButton(/^Not now/);

    await openLocation('B', 'SD card');

    expect(getRowNames('B')).toEqual(['a.txt']);
  });

  it('refuses a copy to the read-only card', async () => {
    await openGrantScreen();
    await pressButton(/^Not now/);
    await selectRows('B', 'b.txt');

    await pressMenuItem('Copy to other pane');

    expect(screen.getByText(/^This location is read-only/)).toBeOnTheScreen();
  });

  it('shows a message when the wrong directory is picked', async () => {
    await openGrantScreen({ pickerOutcome: 'wrongDirectory' });

    await pressButton('Choose SD card');

    expect(screen.getByText('That wasn’t the top level of the card')).toBeOnTheScreen();
  });

  it('offers "Grant again" after a revocation', async () => {
    await changeDeviceState(await grantCard(), { sdCard: 'revoked' });

    await pressButton('Grant again');
    await pressButton('Choose SD card');

    expect(getRowNames('A')).toEqual(['a.txt']);
  });

  it('reports a removed card in its pane', async () => {
    await changeDeviceState(await grantCard(), { sdCard: 'removed' });

    expect(screen.getByText('This storage isn’t available')).toBeOnTheScreen();
  });
});
