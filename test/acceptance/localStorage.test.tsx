import { screen } from '@testing-library/react-native';

import { dragRow } from '../app/support/dragRow';
import { advanceTime, renderApp, resizeWindow } from '../app/support/renderApp';
import {
  chooseView,
  copyToOtherPane,
  deleteRow,
  getCurrentDirectoryName,
  getRow,
  getRowNames,
  openLocation,
  pressButton,
  pressControl,
  pressRows,
  searchFor,
  selectRows,
} from '../app/support/userActions';
import { readTextTree } from '../support/volumes';

const TRIP_FILES = { '/Trip/a.txt': 'first', '/Trip/b.txt': 'second', '/Trip/c.txt': 'third' };

async function copyTripToBackup() {
  const device = await renderApp({ internal: { ...TRIP_FILES, '/Backup': null } });
  await pressRows('B', 'Backup');
  await copyToOtherPane('Trip');
  return device;
}

describe('acceptance 1: Independent sorting', () => {
  beforeEach(async () => {
    await renderApp({
      internal: { '/Download/a.txt': 'large', '/Download/b.txt': 's', '/x.txt': 'large', '/y.txt': 's' },
    });
    await pressRows('A', 'Download');
    await chooseView('A', 'Size');
  });

  it('stacks the panes on a phone in portrait', () => {
    expect(screen.getByTestId('panes')).toHaveStyle({ flexDirection: 'column' });
  });

  it('sorts pane A by size', () => {
    expect(getRowNames('A')).toEqual(['b.txt', 'a.txt']);
  });

  it('leaves pane B at the root, sorted by name', () => {
    expect(getRowNames('B')).toEqual(['Download', 'x.txt', 'y.txt']);
  });
});

describe('acceptance 2: Layout switch', () => {
  beforeEach(async () => {
    await renderApp({ internal: { ...TRIP_FILES, '/Music/song.mp3': 'sound' } });
    await resizeWindow({ width: 599, height: 960 });
    await pressRows('A', 'Trip');
    await selectRows('A', 'b.txt');
    await pressRows('B', 'Music');
    await selectRows('B', 'song.mp3');
    await resizeWindow({ width: 960, height: 599 });
  });

  it('puts the panes side by side', () => {
    expect(screen.getByTestId('panes')).toHaveStyle({ flexDirection: 'row' });
  });

  it('keeps both paths', () => {
    expect([getCurrentDirectoryName('A'), getCurrentDirectoryName('B')]).toEqual(['Trip', 'Music']);
  });

  it('keeps both selections', () => {
    expect(getRow('A', 'b.txt')).toBeSelected();
    expect(getRow('B', 'song.mp3')).toBeSelected();
  });
});

describe('acceptance 3: Copy and undo', () => {
  it('copies a directory of three files into pane B', async () => {
    const device = await copyTripToBackup();

    expect(await readTextTree(device.volumes.internal, '/Backup')).toEqual({
      '/Backup/Trip/a.txt': 'first',
      '/Backup/Trip/b.txt': 'second',
      '/Backup/Trip/c.txt': 'third',
    });
  });

  it('removes the copy from pane B on Undo', async () => {
    await copyTripToBackup();

    await pressButton('Undo');

    expect(getRowNames('B')).toEqual([]);
  });

  it('leaves the source unchanged on Undo', async () => {
    const device = await copyTripToBackup();

    await pressButton('Undo');

    expect(await readTextTree(device.volumes.internal)).toEqual({ ...TRIP_FILES, '/Backup': null });
  });
});

describe('acceptance 4: Undo window', () => {
  it.each([
    ['Files', 28, 1],
    ['Files', 31, 0],
    ['Jobs', 28, 1],
    ['Jobs', 31, 0],
  ])(
    'on the %s tab after %i seconds, shows %i Undo buttons',
    async (tabName, secondCount, expectedButtonCount) => {
      await copyTripToBackup();
      await pressControl('tab', tabName);

      await advanceTime(secondCount * 1000);

      expect(screen.queryAllByRole('button', { name: 'Undo' })).toHaveLength(expectedButtonCount);
    },
  );
});

describe('acceptance 5: Drag to move', () => {
  it('leaves the file only in the target directory', async () => {
    const device = await renderApp({ internal: { '/Download/a.txt': 'content', '/Target': null } });
    await pressRows('A', 'Download');

    await dragRow(['A', 'a.txt'], ['B', 'Target']);
    await pressButton('Move');

    expect(await readTextTree(device.volumes.internal)).toEqual({
      '/Download': null,
      '/Target/a.txt': 'content',
    });
  });
});

describe('acceptance 6: Trash and restore', () => {
  async function deleteFileAndOpenTrash() {
    const device = await renderApp({ internal: TRIP_FILES });
    await pressRows('A', 'Trip');
    await deleteRow('b.txt');
    await openLocation('A', 'Trash of Internal storage');
    return device;
  }

  it('lists the deleted file with its original path', async () => {
    await deleteFileAndOpenTrash();

    expect(screen.getByText('/Trip/b.txt')).toBeOnTheScreen();
  });

  it('returns the file to its original path on Restore', async () => {
    const device = await deleteFileAndOpenTrash();

    await pressButton('Restore b.txt');

    expect(await readTextTree(device.volumes.internal, '/Trip')).toEqual(TRIP_FILES);
  });
});

describe('acceptance 9: Recursive search', () => {
  beforeEach(async () => {
    await renderApp({
      internal: { '/Work/2026/Q3 Report.pdf': '', '/Work/report.txt': '', '/Work/notes.txt': '' },
    });
    await searchFor('report');
  });

  it('shows each hit with its relative directory', () => {
    const labels = screen.getAllByLabelText(/, in /).map((row) => row.props.accessibilityLabel);

    expect(labels).toEqual(['report.txt, in Work', 'Q3 Report.pdf, in Work/2026']);
  });

  it('moves only that pane to a tapped hit', async () => {
    await pressButton('Q3 Report.pdf, in Work/2026');

    expect([getCurrentDirectoryName('A'), getCurrentDirectoryName('B')]).toEqual([
      '2026',
      'Internal storage',
    ]);
  });

  it('highlights the tapped hit', async () => {
    await pressButton('Q3 Report.pdf, in Work/2026');

    expect(getRow('A', 'Q3 Report.pdf')).toHaveAccessibleName(/highlighted$/);
  });
});
