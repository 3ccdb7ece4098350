import '../../../test/fakes/native/setUpNativeModules';

import { fakeActivities, finishActivity, waitForActivity } from '../../../test/fakes/native/activities';
import { nativeState } from '../../../test/fakes/native/nativeState';
import { fakePermissions } from '../../../test/fakes/native/permissionsModule';
import { hasStoragePermission, requestStoragePermission } from './storagePermission';

async function requestThroughSettings(isGranted: boolean) {
  const result = requestStoragePermission();
  await waitForActivity();
  nativeState.hasStoragePermission = isGranted;
  finishActivity();
  return result;
}

beforeEach(() => {
  nativeState.hasStoragePermission = false;
});

describe.each([24, 29, 30, 36])('on API level %i', (apiLevel) => {
  it.each([true, false])('detects that the permission is %s', async (isGranted) => {
    Object.assign(nativeState, { apiLevel, hasStoragePermission: isGranted });

    expect(await hasStoragePermission()).toBe(isGranted);
  });
});

describe('All files access', () => {
  it('is detected on a full volume', async () => {
    Object.assign(nativeState, { hasStoragePermission: true, errnoByOperation: { create: 'ENOSPC' } });

    expect(await hasStoragePermission()).toBe(true);
  });

  it.each([true, false])('resolves to %s once the user is back from the settings', async (isGranted) => {
    expect(await requestThroughSettings(isGranted)).toBe(isGranted);
  });

  it("opens the app's own settings page", async () => {
    await requestThroughSettings(true);

    expect(fakeActivities.startedIntents).toEqual([
      { action: 'android.settings.MANAGE_APP_ALL_FILES_ACCESS_PERMISSION', data: 'package:app.bifold.files' },
    ]);
  });

  it('opens the list of apps where that page does not exist', async () => {
    fakeActivities.unhandledValues.add('android.settings.MANAGE_APP_ALL_FILES_ACCESS_PERMISSION');

    await requestThroughSettings(true);

    expect(fakeActivities.startedIntents).toEqual([
      { action: 'android.settings.MANAGE_ALL_FILES_ACCESS_PERMISSION' },
    ]);
  });

  it('opens one page after a double tap', async () => {
    await Promise.all([requestThroughSettings(true), requestStoragePermission()]);

    expect(fakeActivities.startedIntents).toHaveLength(1);
  });
});

describe('the runtime permissions of Android 10', () => {
  beforeEach(() => {
    nativeState.apiLevel = 29;
  });

  it.each([
    ['granted', true],
    ['denied', false],
  ])('maps the answer %s to %s', async (promptResult, expectedResult) => {
    fakePermissions.promptResult = promptResult;

    expect(await requestStoragePermission()).toBe(expectedResult);
  });

  it('opens the app settings when Android no longer shows the prompt', async () => {
    fakePermissions.promptResult = 'never_ask_again';

    await requestThroughSettings(true);

    expect(fakeActivities.startedIntents).toMatchObject([
      { action: 'android.settings.APPLICATION_DETAILS_SETTINGS' },
    ]);
  });
});
