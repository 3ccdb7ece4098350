import { act, fireEvent, screen } from '@testing-library/react-native';

import { getItem, writeFileTree } from '../../dev/volumes/fileTrees';
import {
  advanceTime,
  changeDeviceState,
  flushPendingWork,
  pressBackButton,
  renderApp,
  resizeWindow,
} from './support/renderApp';
import {
  chooseView,
  getCurrentDirectoryName,
  getPane,
  getRow,
  getRowNames,
  openLocation,
  pressButton,
  pressElement,
  pressMenuItem,
  pressRows,
  selectRows,
} from './support/userActions';

const FILES = { '/Docs/Work/plan.txt': 'plan', '/a.txt': 'aaa', '/b.txt': 'b', '/c.txt': 'cc' };

describe('navigation', () => {
  it('opens an ancestor from the breadcrumb', async () => {
    await renderApp({ internal: FILES });
    await pressRows('A', 'Docs', 'Work');

    await pressButton('Go to Docs');

    expect(getRowNames('A')).toEqual(['Work']);
  });

  it('shows "This folder is empty"', async () => {
    await renderApp({ internal: { '/Empty': null } });

    await pressRows('A', 'Empty');

    expect(getPane('A').getByText('This folder is empty')).toBeOnTheScreen();
  });

  it('lists an unreachable location after Retry', async () => {
    const device = await renderApp({ share: FILES, deviceState: { areServersUp: false } });
    await openLocation('A', 'Home NAS');
    await changeDeviceState(device, { areServersUp: true });

    await pressButton('Retry');

    expect(getRowNames('A')).toContain('a.txt');
  });

  it('exchanges path, sort order and selection on Swap panes', async () => {
    await renderApp({ internal: FILES });
    await chooseView('A', 'Size');
    await selectRows('A', 'a.txt');
    await pressRows('B', 'Docs');

    await pressButton('Swap panes');

    expect(getRowNames('A')).toEqual(['Work']);
    expect(getRowNames('B')).toEqual(['Docs', 'b.txt', 'c.txt', 'a.txt']);
    expect(getRow('B', 'a.txt')).toBeSelected();
  });

  it('keeps the toolbar on the same selection through a swap', async () => {
    await renderApp({ internal: FILES });
    await selectRows('B', 'a.txt');
    await selectRows('A', 'b.txt', 'c.txt');

    await pressMenuItem('Swap panes');

    expect(screen.getByRole('heading', { name: '2 selected' })).toBeOnTheScreen();
  });

  it.each([
    [599, 'column'],
    [600, 'row'],
  ] as const)('lays the panes out at %i dp as a %s', async (width, flexDirection) => {
    await renderApp();

    await resizeWindow({ width, height: 900 });

    expect(screen.getByTestId('panes')).toHaveStyle({ flexDirection });
  });

  it('reverses the order when the sorted column is pressed', async () => {
    await renderApp({ internal: FILES });
    await resizeWindow({ width: 1280, height: 800 });

    await pressElement(getPane('A').getByLabelText('Sort by name'));

    expect(getRowNames('A')).toEqual(['Docs', 'c.txt', 'b.txt', 'a.txt']);
  });
});

describe('refreshing', () => {
  it('shows outside changes on returning to the app', async () => {
    const device = await renderApp({ internal: FILES });
    await writeFileTree(device.volumes.internal, { '/new.txt': '' });

    await act(() => device.returnToApp());
    await flushPendingWork();

    expect(getRowNames('B')).toContain('new.txt');
  });

  it('shows outside changes on pull to refresh', async () => {
    const device = await renderApp({ internal: FILES });
    await writeFileTree(device.volumes.internal, { '/new.txt': '' });
    const [refreshControl] = screen
      .getByTestId('list-A')
      .queryAll(({ type }) => type === 'RCTRefreshControl');

    await fireEvent(refreshControl, 'refresh');
    await flushPendingWork();

    expect(getRowNames('A')).toContain('new.txt');
  });

  it('moves to the parent when the directory has disappeared', async () => {
    const { volumes } = await renderApp({ internal: { '/Docs/Old': null } });
    await pressRows('A', 'Docs', 'Old');
    await volumes.internal.delete(await getItem(volumes.internal, '/Docs/Old'));

    await pressMenuItem('Refresh');

    expect(getCurrentDirectoryName('A')).toBe('Docs');
  });
});

describe('the Back button', () => {
  async function openDirectoryAndSelect() {
    const device = await renderApp({ internal: FILES });
    await pressRows('A', 'Docs');
    await selectRows('A', 'Work');
    return device;
  }

  it.each([
    ['Delete', 'Move to trash'],
    ['More options', 'Invert selection'],
  ])('closes the overlay of %s before it clears the selection', async (buttonName, overlayText) => {
    const device = await openDirectoryAndSelect();
    await pressButton(buttonName);

    await pressBackButton(device);

    expect(screen.queryByText(overlayText)).toBeNull();
    expect(getRow('A', 'Work')).toBeSelected();
  });

  it('clears the selection before it walks the history', async () => {
    const device = await openDirectoryAndSelect();

    await pressBackButton(device);

    expect(getRow('A', 'Work')).not.toBeSelected();
  });

  it('walks the history of the active pane only', async () => {
    const device = await renderApp({ internal: FILES });
    await pressRows('A', 'Docs', 'Work');
    await pressRows('B', 'Docs', 'Work');

    await pressBackButton(device);

    expect([getCurrentDirectoryName('A'), getCurrentDirectoryName('B')]).toEqual(['Work', 'Docs']);
  });

  it('leaves the app when the history is empty', async () => {
    expect(await pressBackButton(await renderApp())).toBe(false);
  });
});

describe('selection', () => {
  const getSelectedNames = () =>
    getRowNames('A').filter((name) => getRow('A', name).props.accessibilityState.selected);

  beforeEach(async () => {
    await renderApp({ internal: FILES });
    await selectRows('A', 'a.txt', 'c.txt');
  });

  it('deselects a row that is pressed again', async () => {
    await pressRows('A', 'a.txt');

    expect(getSelectedNames()).toEqual(['c.txt']);
  });

  it('selects every row on Select all', async () => {
    await pressButton('Select all');

    expect(screen.getByRole('heading', { name: '4 selected' })).toBeOnTheScreen();
  });

  it.each([
    ['Select range', ['a.txt', 'b.txt', 'c.txt']],
    ['Invert selection', ['Docs', 'b.txt']],
  ])('applies %s', async (menuItemName, expectedNames) => {
    await pressMenuItem(menuItemName);

    expect(getSelectedNames()).toEqual(expectedNames);
  });

  it('is unchanged by actions in the other pane', async () => {
    await selectRows('B', 'b.txt');
    await pressButton('Copy');
    await pressRows('B', 'Docs');

    expect(getSelectedNames()).toEqual(['a.txt', 'c.txt']);
  });
});

describe('other apps', () => {
  it.each([
    ['maps.apk', 'application/vnd.android.package-archive'],
    ['My Photo.JPG', 'image/jpeg'],
    ['README', '*/*'],
  ])('opens %s as %s', async (name, mimeType) => {
    const device = await renderApp({ internal: { [`/${name}`]: 'content' } });

    await pressRows('A', name);

    expect(device.exportedFile.getState()).toMatchObject({ action: 'open', name, mimeType });
  });

  it('shows a message when no app can open the file', async () => {
    await renderApp({ internal: FILES, deviceState: { hasViewerApp: false } });

    await pressRows('A', 'a.txt');

    expect(screen.getByText('No app on this phone can open this kind of file.')).toBeOnTheScreen();
  });

  it.each(['Internal storage', 'SD card', 'Home NAS', 'Work bucket'])(
    'shares a file from %s',
    async (volumeLabel) => {
      const device = await renderApp({
        internal: FILES,
        sdCard: FILES,
        share: FILES,
        bucket: FILES,
        deviceState: { sdCard: 'writable' },
      });
      await openLocation('A', volumeLabel);
      await selectRows('A', 'a.txt');

      await pressMenuItem('Share');

      expect(new TextDecoder().decode(device.exportedFile.getState().bytes)).toBe('aaa');
    },
  );

  it('opens nothing when the download is cancelled', async () => {
    const device = await renderApp({ share: FILES });
    await openLocation('A', 'Home NAS');
    await changeDeviceState(device, { remoteLatencyMs: 400 });
    await pressRows('A', 'a.txt');

    await pressButton('Cancel');
    await advanceTime(5000);

    expect(device.exportedFile.getState()).toBeNull();
  });
});
