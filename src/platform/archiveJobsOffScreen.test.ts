import '../../test/fakes/native/setUpNativeModules';

import { setAppState } from '../../test/fakes/native/activities';
import { fakeService } from '../../test/fakes/native/backgroundActionsModule';
import { createFakeWindow, fakeScreen } from '../../test/fakes/native/keepAwakeModule';
import { createAndroidPlatform } from './createAndroidPlatform';

const NOTIFICATION = { title: 'Extracting photos.zip', description: '5 MB of 20 MB', progress: 0.25 };

const advanceSeconds = (secondCount: number) => jest.advanceTimersByTimeAsync(secondCount * 1000);
const getNotificationText = () => fakeService.notificationUpdates.at(-1).taskDesc;
const startEngine = (platform) => platform.archiveEngineHost.start({ onMessage() {}, onCrash() {} });

async function startArchiveJob(platform = createAndroidPlatform()) {
  platform.backgroundService.showProgress(NOTIFICATION);
  const channel = startEngine(platform);
  await advanceSeconds(2);
  return { platform, channel };
}

async function startJobWhileBrowsingArchive() {
  const platform = createAndroidPlatform();
  const channel = startEngine(platform);
  await advanceSeconds(1);
  platform.backgroundService.showProgress(NOTIFICATION);
  await advanceSeconds(2);
  return { platform, channel };
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('the screen', () => {
  it('stays on while a job uses the engine', async () => {
    await startArchiveJob();

    expect(fakeScreen.window.keepsScreenOn).toBe(true);
  });

  it('stays on while a job reads from a browsed archive', async () => {
    const { channel } = await startJobWhileBrowsingArchive();

    channel.postMessage('pullBatch');
    await advanceSeconds(1);

    expect(fakeScreen.window.keepsScreenOn).toBe(true);
  });

  it('can turn off during a job that does not use the mounted engine', async () => {
    await startJobWhileBrowsingArchive();

    expect(fakeScreen.window.keepsScreenOn).toBe(false);
  });

  it.each([
    ['the last job has ended', ({ platform }) => platform.backgroundService.stop()],
    ['the engine has closed', ({ channel }) => channel.close()],
    ['the engine has been idle for 15 minutes', () => advanceSeconds(15 * 60)],
  ])('can turn off once %s', async (_condition, reachCondition) => {
    await reachCondition(await startArchiveJob());
    await advanceSeconds(1);

    expect(fakeScreen.window.keepsScreenOn).toBe(false);
  });

  it('stays on for a later job after the activity was destroyed during one', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { platform, channel } = await startArchiveJob();
    fakeScreen.window = null;
    channel.close();
    await advanceSeconds(1);

    fakeScreen.window = createFakeWindow();
    await startArchiveJob(platform);

    expect(fakeScreen.window.keepsScreenOn).toBe(true);
  });
});

describe('the notification', () => {
  it.each([
    ['Open Bifold to continue', 'a job that uses the engine', startArchiveJob],
    [NOTIFICATION.description, 'any other job', startJobWhileBrowsingArchive],
  ])('says "%s" in the background for %s', async (expectedText, _jobKind, startJob) => {
    await startJob();

    setAppState('background');
    await advanceSeconds(1);

    expect(getNotificationText()).toContain(expectedText);
  });

  it('still asks to open the app after an hour', async () => {
    await startArchiveJob();

    setAppState('background');
    jest.setSystemTime(Date.now() + 60 * 60_000);
    await advanceSeconds(1);

    expect(getNotificationText()).toContain('Open Bifold to continue');
  });

  it('shows the progress again when the user returns', async () => {
    await startArchiveJob();
    setAppState('background');
    await advanceSeconds(1);

    setAppState('active');
    await advanceSeconds(1);

    expect(getNotificationText()).toBe(NOTIFICATION.description);
  });
});
