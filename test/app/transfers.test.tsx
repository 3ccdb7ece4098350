import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import * as paneSelectors from '@/stores/paneSelectors';

import { readTextTree } from '../support/volumes';
import { dragRow } from './support/dragRow';
import { advanceTime, changeDeviceState, flushPendingWork, renderApp, restartApp } from './support/renderApp';
import {
  copyToOtherPane,
  fillField,
  getRow,
  getRowNames,
  openLocation,
  pasteInOtherPane,
  pressButton,
  pressControl,
  pressRows,
  selectRows,
} from './support/userActions';

jest.mock('@/stores/paneSelectors', () => {
  const selectors = jest.requireActual('@/stores/paneSelectors');
  return { ...selectors, getVisibleItems: jest.fn(selectors.getVisibleItems) };
});

const INTO_ITSELF_MESSAGE = /^A folder can’t be copied or moved into itself/;

async function renderWithTarget() {
  const device = await renderApp({ internal: { '/a.txt': 'new', '/b.txt': 'b', '/Target/a.txt': 'old' } });
  await pressRows('B', 'Target');
  return device;
}

describe('the clipboard', () => {
  it('marks a cut row', async () => {
    await renderWithTarget();
    await selectRows('A', 'b.txt');

    await pressButton('Cut');

    expect(getRow('A', 'b.txt')).toHaveAccessibleName(/cut$/);
  });

  it('moves a cut item and refreshes both panes', async () => {
    await renderWithTarget();
    await pasteInOtherPane('b.txt', 'Cut');

    await pressButton('Move');

    expect([getRowNames('A'), getRowNames('B')]).toEqual([
      ['Target', 'a.txt'],
      ['a.txt', 'b.txt'],
    ]);
  });

  it('is empty after a cut item has been pasted', async () => {
    await renderWithTarget();
    await pasteInOtherPane('b.txt', 'Cut');

    await pressButton('Move');

    expect(screen.getByRole('button', { name: 'Paste' })).toBeDisabled();
  });

  it('refuses to paste a directory into itself', async () => {
    await renderWithTarget();

    await pasteInOtherPane('Target');

    expect(screen.getByText(INTO_ITSELF_MESSAGE)).toBeOnTheScreen();
  });
});

describe('the transfer sheet', () => {
  it.each([
    ['Skip', { '/Target/a.txt': 'old' }],
    ['Overwrite', { '/Target/a.txt': 'new' }],
    ['Keep both', { '/Target/a.txt': 'old', '/Target/a (2).txt': 'new' }],
  ])('applies the policy %s', async (policyLabel, expectedTree) => {
    const device = await renderWithTarget();
    await pasteInOtherPane('a.txt');

    await pressControl('radio', policyLabel);
    await pressButton('Copy');

    expect(await readTextTree(device.volumes.internal, '/Target')).toEqual(expectedTree);
  });

  it('previews the name that "keep both" will use', async () => {
    await renderWithTarget();

    await pasteInOtherPane('a.txt');

    expect(screen.getByText('1 name is taken. It will arrive as “a (2).txt”.')).toBeOnTheScreen();
  });

  it('says on the Undo button that overwritten files are not restored', async () => {
    await renderWithTarget();
    await pasteInOtherPane('a.txt');
    await pressControl('radio', 'Overwrite');

    await pressButton('Copy');

    expect(screen.getByRole('button', { name: 'Undo (won’t restore replaced files)' })).toBeOnTheScreen();
  });
});

describe('dragging', () => {
  it('refuses a drop into a descendant', async () => {
    await renderApp({ internal: { '/Parent/Child': null } });
    await pressRows('B', 'Parent');

    await dragRow(['A', 'Parent'], ['B', 'Child']);

    expect(screen.getByText(INTO_ITSELF_MESSAGE)).toBeOnTheScreen();
  });

  it('targets the current directory when dropped on a file', async () => {
    await renderWithTarget();

    await dragRow(['A', 'b.txt'], ['B', 'a.txt']);

    expect(screen.getByText('To Target')).toBeOnTheScreen();
  });

  it('opens no prompt when the system cancels the gesture', async () => {
    await renderWithTarget();

    await dragRow(['A', 'b.txt'], ['A', 'Target'], 'cancel');

    expect(screen.queryByText('To Target')).toBeNull();
  });

  it.each([
    ['copy', 'Copy 1 item?'],
    ['move', 'Move 1 item?'],
  ])('has the screen reader action %s', async (actionName, expectedTitle) => {
    await renderWithTarget();

    await fireEvent(getRow('A', 'b.txt'), 'accessibilityAction', { nativeEvent: { actionName } });
    await flushPendingWork();

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});

describe('a running job', () => {
  const FILES = Object.fromEntries(
    Array.from({ length: 12 }, (_, index) => [`/Trip/${index}.txt`, `file ${index}`]),
  );

  async function startSlowCopy() {
    const device = await renderApp({ internal: FILES });
    await openLocation('B', 'Home NAS');
    await changeDeviceState(device, { remoteLatencyMs: 1000 });
    await copyToOtherPane('Trip');
    await advanceTime(4000);
    return device;
  }

  async function finishJob(device) {
    await changeDeviceState(device, { remoteLatencyMs: 0 });
    await advanceTime(2000);
  }

  it('re-renders no pane while its progress changes', async () => {
    const device = await startSlowCopy();
    const initialProgress = device.notification.getState().progress;
    jest.mocked(paneSelectors.getVisibleItems).mockClear();

    await advanceTime(6000);

    expect(device.notification.getState().progress).toBeGreaterThan(initialProgress);
    expect(paneSelectors.getVisibleItems).not.toHaveBeenCalled();
  });

  it('names itself in the notification', async () => {
    const device = await startSlowCopy();

    expect(device.notification.getState().title).toBe('Copying Trip to Home NAS');
  });

  it('stops the foreground service when it ends', async () => {
    const device = await startSlowCopy();

    await finishJob(device);

    expect(device.notification.getState()).toBeNull();
  });

  it('announces its result', async () => {
    await finishJob(await startSlowCopy());

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Copied Trip to Home NAS. 12 files · 74 B',
    );
  });

  it('leaves no file behind when cancelled before the first one is verified', async () => {
    const device = await startSlowCopy();

    await pressButton('Cancel');
    await finishJob(device);

    expect(Object.values(await readTextTree(device.volumes.share)).filter((text) => text !== null)).toEqual(
      [],
    );
  });

  it('completes after Pause and Resume', async () => {
    const device = await startSlowCopy();
    await pressControl('tab', 'Jobs');
    await pressButton('Pause');
    await finishJob(device);

    await pressButton('Resume');

    expect(await readTextTree(device.volumes.share)).toEqual(FILES);
  });

  it('completes on Resume after the process was killed', async () => {
    const device = await startSlowCopy();
    await restartApp(device);
    await finishJob(device);

    await pressButton('Resume');

    expect(await readTextTree(device.volumes.share)).toEqual(FILES);
  });
});

describe('names', () => {
  it.each(['Internal storage', 'SD card', 'Home NAS', 'Work bucket'])(
    'creates a directory on %s',
    async (volumeLabel) => {
      const tree = { '/a.txt': '' };
      await renderApp({
        internal: tree,
        sdCard: tree,
        share: tree,
        bucket: tree,
        deviceState: { sdCard: 'writable' },
      });
      await openLocation('A', volumeLabel);
      await pressButton('New folder');

      await fillField('Name', ' Trip 2027 ');
      await pressButton('Create');

      expect(getRowNames('A')).toEqual(['Trip 2027', 'a.txt']);
    },
  );

  it('shows the error at the field and keeps the dialog open', async () => {
    await renderWithTarget();
    await selectRows('A', 'b.txt');
    await pressButton('Rename');

    await fillField('Name', 'A.TXT');
    await pressButton('Rename');

    expect(screen.getByText('That name is already taken')).toBeOnTheScreen();
  });

  it('renames a file by case only', async () => {
    await renderApp({ internal: { '/a.MP4': 'video' } });
    await selectRows('A', 'a.MP4');
    await pressButton('Rename');

    await fillField('Name', 'a.mp4');
    await pressButton('Rename');

    expect(getRowNames('A')).toEqual(['a.mp4']);
  });

  it('blocks a batch rename whose names collide', async () => {
    await renderWithTarget();
    await selectRows('A', 'a.txt', 'b.txt');
    await pressButton('Rename');

    await fillField('Find', 'a');
    await fillField('Replace with', 'b');

    expect(screen.getByRole('button', { name: 'Fix 1 name first' })).toBeDisabled();
  });
});
