import { act, screen } from '@testing-library/react-native';

import { writeFileTree } from '../../dev/volumes/fileTrees';
import { readTextTree } from '../support/volumes';
import { renderApp, restartApp } from './support/renderApp';
import {
  deleteRow,
  getRowNames,
  openLocation,
  pressButton,
  pressControl,
  selectRows,
} from './support/userActions';

const FILES = { '/a.txt': 'first', '/b.txt': 'second' };
const DAY_MS = 24 * 60 * 60 * 1000;

async function readFileTexts(volume) {
  return Object.values(await readTextTree(volume));
}

async function turnOffConfirmation() {
  await pressControl('tab', 'Settings');
  await pressControl('switch', 'Confirm before delete');
  await pressControl('tab', 'Files');
}

describe('deleting', () => {
  it('is undone by one press', async () => {
    await renderApp({ internal: FILES });
    await deleteRow('a.txt');

    await pressButton('Undo');

    expect(getRowNames('A')).toEqual(['a.txt', 'b.txt']);
  });

  it('starts one job on a double tap', async () => {
    await renderApp({ internal: FILES });
    await selectRows('A', 'a.txt');
    await pressButton('Delete');
    const button = screen.getByRole('button', { name: 'Move to trash' });

    await act(() => [1, 2].forEach(() => button.props.onClick()));
    await pressControl('tab', 'Jobs');

    expect(screen.getAllByText(/a\.txt$/)).toHaveLength(1);
  });

  it('does not ask on local storage when confirmation is off', async () => {
    await renderApp({ internal: FILES });
    await turnOffConfirmation();
    await selectRows('A', 'a.txt');

    await pressButton('Delete');

    expect(getRowNames('A')).toEqual(['b.txt']);
  });

  it.each(['Home NAS', 'Work bucket'])('still asks on %s when confirmation is off', async (volumeLabel) => {
    await renderApp({ share: FILES, bucket: FILES });
    await turnOffConfirmation();
    await openLocation('A', volumeLabel);
    await selectRows('A', 'a.txt');

    await pressButton('Delete');

    expect(screen.getByRole('heading', { name: 'Delete 1 item forever?' })).toBeOnTheScreen();
  });

  async function requestDeleteOfLatestVersion() {
    const { volumes } = await renderApp({ bucket: { '/a.txt': 'first' } });
    await writeFileTree(volumes.bucket, { '/a.txt': 'latest' });
    await openLocation('A', 'Work bucket');
    await selectRows('A', 'a.txt, Latest');
    await pressButton('Delete');
    return volumes.bucket;
  }

  it('keeps the older version when the latest is deleted', async () => {
    const bucket = await requestDeleteOfLatestVersion();

    await pressButton('Delete forever');

    expect(await readTextTree(bucket)).toEqual({ '/a.txt': 'first' });
  });

  it('removes every version with "Delete all versions"', async () => {
    const bucket = await requestDeleteOfLatestVersion();

    await pressControl('checkbox', /^Delete all versions/);
    await pressButton('Delete forever');

    expect(await readTextTree(bucket)).toEqual({});
  });
});

describe('deleting on a full card', () => {
  async function deleteOnFullCard() {
    const device = await renderApp({ sdCard: FILES, deviceState: { sdCard: 'full' } });
    await openLocation('A', 'SD card');
    await deleteRow('a.txt');
    return device;
  }

  it('deletes nothing', async () => {
    const { volumes } = await deleteOnFullCard();

    expect(await readTextTree(volumes.sdCard)).toEqual(FILES);
  });

  it('offers a permanent delete', async () => {
    const { volumes } = await deleteOnFullCard();

    await pressButton('Delete forever');
    await pressButton('Delete forever');

    expect(await readTextTree(volumes.sdCard)).toEqual({ '/b.txt': 'second' });
  });
});

describe('the trash', () => {
  async function fillAndOpenTrash() {
    const device = await renderApp({ internal: FILES, deviceState: { sdCard: 'writable' } });
    await deleteRow('a.txt');
    await deleteRow('b.txt');
    await openLocation('A', 'Trash of Internal storage');
    return device;
  }

  it('deletes one entry forever after a confirmation', async () => {
    const { volumes } = await fillAndOpenTrash();

    await pressButton('Delete forever a.txt');
    await pressButton('Delete forever');

    expect(
      (await readFileTexts(volumes.internal)).filter((text) => Object.values(FILES).includes(text)),
    ).toEqual(['second']);
  });

  it('is emptied after a confirmation', async () => {
    const { volumes } = await fillAndOpenTrash();

    await pressButton('Empty trash');
    await pressButton('Empty trash');

    expect(await volumes.internal.list('/.trash')).toEqual([]);
  });

  it('is separate for each volume', async () => {
    await fillAndOpenTrash();
    await pressButton('Back');

    await openLocation('A', 'Trash of SD card');

    expect(screen.getByText('The trash is empty')).toBeOnTheScreen();
  });

  it.each([
    [29, true],
    [31, false],
  ])('at a start %i days later, has isKept=%s', async (dayCount, isKept) => {
    const device = await fillAndOpenTrash();
    jest.setSystemTime(Date.now() + dayCount * DAY_MS);

    await restartApp(device);

    expect((await readFileTexts(device.volumes.internal)).includes('first')).toBe(isKept);
  });
});
