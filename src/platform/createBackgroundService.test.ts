import '../../test/fakes/native/setUpNativeModules';

import { setAppState } from '../../test/fakes/native/activities';
import {
  backgroundActionsModule,
  fakeService,
  SERVICE_START_DELAY_MS,
} from '../../test/fakes/native/backgroundActionsModule';
import { nativeState } from '../../test/fakes/native/nativeState';
import { fakePermissions } from '../../test/fakes/native/permissionsModule';
import { createBackgroundService, START_DELAY_MS } from './createBackgroundService';

const NOTIFICATION = { title: 'Copying 3 items', description: 'a.jpg', progress: 0.25 };
const IDLE_ENGINE = { isUsedSince: () => false };

const advanceSeconds = (secondCount: number) => jest.advanceTimersByTimeAsync(secondCount * 1000);

async function startService(notification = NOTIFICATION) {
  const service = createBackgroundService(IDLE_ENGINE);
  service.showProgress(notification);
  await jest.advanceTimersByTimeAsync(START_DELAY_MS + SERVICE_START_DELAY_MS);
  return service;
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('lifecycle', () => {
  it('starts a dataSync service with the brand icon', async () => {
    await startService();

    expect(fakeService.startOptions).toMatchObject([
      { foregroundServiceType: ['dataSync'], taskIcon: { name: 'notification_icon' }, color: '#D9500B' },
    ]);
  });

  it('stops within a second of stop', async () => {
    const service = await startService();

    service.stop();
    await advanceSeconds(1);

    expect(fakeService.state).toBe('stopped');
  });

  it('does not start for a job that ends at once', async () => {
    const service = createBackgroundService(IDLE_ENGINE);

    service.showProgress(NOTIFICATION);
    service.stop();
    await advanceSeconds(1);

    expect(fakeService.startOptions).toEqual([]);
  });

  it('starts without a timer when the user leaves right after starting a job', async () => {
    createBackgroundService(IDLE_ENGINE).showProgress(NOTIFICATION);

    setAppState('background');
    await advanceSeconds(0);

    expect(fakeService.state).toBe('starting');
  });

  it('waits for startForeground when the job ends while the service starts', async () => {
    const service = createBackgroundService(IDLE_ENGINE);
    service.showProgress(NOTIFICATION);
    await jest.advanceTimersByTimeAsync(START_DELAY_MS);

    service.stop();
    await advanceSeconds(1);

    expect(fakeService).toMatchObject({ state: 'stopped', startOptions: [expect.anything()] });
  });

  it.each([0, 1, 1.1, 5])(
    'runs for a job that starts %d seconds after the previous one',
    async (gapSeconds) => {
      const service = await startService();
      service.stop();
      await advanceSeconds(gapSeconds);

      service.showProgress(NOTIFICATION);
      await advanceSeconds(2);

      expect(fakeService.state).toBe('running');
    },
  );

  it('starts on return to the app after a start was refused in the background', async () => {
    setAppState('background');
    await advanceSeconds(10);
    await startService();

    setAppState('active');
    await advanceSeconds(1);

    expect(fakeService.state).toBe('running');
  });

  it('starts on return to the app after startForeground was refused', async () => {
    fakeService.isForegroundRefused = true;
    await startService();
    await advanceSeconds(30);

    fakeService.isForegroundRefused = false;
    setAppState('active');
    await advanceSeconds(1);

    expect(fakeService.state).toBe('running');
  });

  it.each([
    [34, 'running'],
    [35, 'stopped'],
  ])('on API level %i, is %s just before six hours in the background', async (apiLevel, expectedState) => {
    nativeState.apiLevel = apiLevel;
    await startService();
    setAppState('background');

    jest.setSystemTime(Date.now() + 359 * 60_000);
    await advanceSeconds(2);

    expect(fakeService.state).toBe(expectedState);
  });
});

describe('notification', () => {
  it.each([
    [0.25, { max: 1000, value: 250, indeterminate: false }],
    [null, { indeterminate: true }],
  ])('shows the text and the progress %s', async (progress, progressBar) => {
    await startService({ ...NOTIFICATION, progress });

    expect(fakeService.notificationUpdates).toMatchObject([
      { taskTitle: 'Copying 3 items', taskDesc: 'a.jpg', progressBar },
    ]);
  });

  it('posts only the latest of the updates within one second', async () => {
    const service = await startService();

    for (const description of ['b.jpg', 'c.jpg', 'd.jpg'])
      service.showProgress({ ...NOTIFICATION, description });
    await advanceSeconds(2);

    expect(fakeService.notificationUpdates).toMatchObject([{ taskDesc: 'a.jpg' }, { taskDesc: 'd.jpg' }]);
  });

  it('still stops the service after a failed update', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest
      .spyOn(backgroundActionsModule, 'updateNotification')
      .mockRejectedValue(new Error('DeadSystemException'));
    const service = await startService();

    service.stop();
    await advanceSeconds(1);

    expect(fakeService.state).toBe('stopped');
  });
});

describe('notification permission', () => {
  it.each([
    { apiLevel: 33, appState: 'active', secondCount: 10, expectedCount: 1 },
    { apiLevel: 33, appState: 'active', secondCount: 2, expectedCount: 0 },
    { apiLevel: 33, appState: 'background', secondCount: 10, expectedCount: 0 },
    { apiLevel: 32, appState: 'active', secondCount: 10, expectedCount: 0 },
  ])(
    'is requested $expectedCount times in $secondCount seconds on API level $apiLevel while $appState',
    async ({ apiLevel, appState, secondCount, expectedCount }) => {
      nativeState.apiLevel = apiLevel;
      await startService();
      setAppState(appState);

      await advanceSeconds(secondCount);

      expect(fakePermissions.requestedPermissions).toHaveLength(expectedCount);
    },
  );

  it('keeps the service running when it is refused', async () => {
    fakePermissions.promptResult = 'denied';
    await startService();

    await advanceSeconds(10);

    expect(fakeService.state).toBe('running');
  });

  it('posts the notification again after the grant', async () => {
    await startService();

    await advanceSeconds(10);

    expect(fakeService.notificationUpdates).toHaveLength(2);
  });
});
