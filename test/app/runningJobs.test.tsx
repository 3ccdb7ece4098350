import { AccessibilityInfo } from 'react-native';

import * as paneSelectors from '@/stores/paneSelectors';

import { readTextTree } from '../support/volumes';
import { advanceTime, changeDeviceState, renderApp, restartApp } from './support/renderApp';
import { copyToOtherPane, openLocation, pressButton, pressControl } from './support/userActions';

// Each render of a pane's content or of the toolbar calls `getVisibleItems`.
jest.mock('@/stores/paneSelectors', () => {
  const selectors = jest.requireActual('@/stores/paneSelectors');
  return { ...selectors, getVisibleItems: jest.fn(selectors.getVisibleItems) };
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
    await openLocation('B', 'Internal storage');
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
