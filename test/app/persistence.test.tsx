import { screen } from '@testing-library/react-native';

import { getItem } from '../../dev/volumes/fileTrees';
import { renderApp, restartApp } from './support/renderApp';
import {
  chooseView,
  fillField,
  getCurrentDirectoryName,
  getRow,
  getRowNames,
  openDrawer,
  openLocation,
  pasteInOtherPane,
  pressButton,
  pressControl,
  pressMenuItem,
  pressRows,
  queryDrawerButton,
  selectRows,
  INCLUDE_HIDDEN,
} from './support/userActions';

const FILES = { '/Docs/a.txt': 'aaa', '/Docs/b.txt': 'b', '/Docs/Old': null, '/.config': '' };

describe('pane state', () => {
  it('restores each pane on its own', async () => {
    const device = await renderApp({ internal: FILES });
    await pressRows('A', 'Docs');
    await chooseView('A', 'Size');
    await selectRows('A', 'b.txt');

    await restartApp(device);

    expect([getRowNames('A'), getRowNames('B')]).toEqual([['Old', 'b.txt', 'a.txt'], ['Docs']]);
    expect(getRow('A', 'b.txt')).toBeSelected();
  });

  it('opens the nearest parent of a stored path that no longer exists', async () => {
    const device = await renderApp({ internal: { '/Docs/Old/2020': null } });
    await pressRows('A', 'Docs', 'Old', '2020');
    await device.volumes.internal.rename(await getItem(device.volumes.internal, '/Docs/Old'), '/Docs/New');

    await restartApp(device);

    expect(getCurrentDirectoryName('A')).toBe('Docs');
  });
});

describe.each(['{"version":1,"val', '{"version":1,"value":{"path":5}}', '{"version":99,"value":{}}', 'null'])(
  'the corrupt value %s',
  (text) => {
    it('affects no other stored value', async () => {
      const storedValues = new Map();
      const device = await renderApp({ internal: FILES, storedValues });
      await pressRows('B', 'Docs');
      for (const key of ['pane/A', 'settings', 'favorites', 'sdGrants', 'connection/bucket'])
        storedValues.set(key, text);

      await restartApp(device);

      expect(getCurrentDirectoryName('B')).toBe('Docs');
      await openDrawer('A');
      expect(queryDrawerButton('Home NAS')).not.toBeNull();
    });
  },
);

describe('settings', () => {
  async function openSettings() {
    const device = await renderApp({ internal: FILES });
    await pressControl('tab', 'Settings');
    return device;
  }

  it('keeps "Show hidden files" across a restart', async () => {
    const device = await openSettings();
    await pressControl('switch', 'Show hidden files');

    await restartApp(device);

    expect(getRowNames('A')).toEqual(['Docs', '.config']);
  });

  it('preselects the default conflict policy in the transfer sheet', async () => {
    await openSettings();
    await pressControl('radio', 'Skip');
    await pressControl('tab', 'Files');

    await pasteInOtherPane('Docs');

    expect(screen.getByRole('radio', { name: 'Skip' })).toBeChecked();
  });

  it.each([
    ['1', '1 day'],
    [' 365 ', '365 days'],
    ['0', 'Enter a whole number from 1 to 365'],
    ['366', 'Enter a whole number from 1 to 365'],
    ['1.5', 'Enter a whole number from 1 to 365'],
    ['', 'Enter a whole number from 1 to 365'],
  ])('refuses the retention %j with "%s"', async (typedText, expectedText) => {
    await openSettings();
    await pressButton(/^Keep items in trash/);

    await fillField('Days', typedText);
    await pressButton('Save');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('favorites', () => {
  async function addFavorite() {
    const device = await renderApp({ internal: FILES });
    await pressRows('A', 'Docs', 'Old');
    await pressMenuItem('Add to favorites');
    return device;
  }

  it('opens a stored favorite from the drawer', async () => {
    await restartApp(await addFavorite());

    await openLocation('B', 'Old');

    expect(getCurrentDirectoryName('B')).toBe('Old');
  });

  it('marks a favorite whose directory is missing', async () => {
    const { volumes } = await addFavorite();
    await volumes.internal.delete(await getItem(volumes.internal, '/Docs/Old'));

    await openDrawer('B');

    expect(screen.getByText('Moved or deleted', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  it('follows a directory that Bifold renames', async () => {
    await addFavorite();
    await selectRows('B', 'Docs');
    await pressButton('Rename');
    await fillField('Name', 'Papers');
    await pressButton('Rename');

    await openLocation('B', 'Old');

    expect(screen.getAllByRole('button', { name: 'Go to Papers' })).toHaveLength(2);
  });

  it('removes a favorite from the drawer', async () => {
    await addFavorite();

    await openLocation('B', 'Remove Old from favorites');

    expect(queryDrawerButton('Old')).toBeNull();
  });
});
