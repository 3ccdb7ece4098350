import '../../test/fakes/native/setUpNativeModules';

import { expectVolumeError } from '../../test/contract/contractFixtures';
import {
  fakeActivities,
  finishActivity,
  setAppState,
  waitForActivity,
} from '../../test/fakes/native/activities';
import { createInternalVolume, createSafCardVolume } from '../../test/fakes/native/localVolumes';
import { createExternalApps } from './createExternalApps';

const NAME = 'a [1] #%.pdf';
const ENCODED_NAME = 'a%20%5B1%5D%20%23%25.pdf';

const externalApps = createExternalApps();

async function createExternalFile(createVolume = createInternalVolume) {
  const provider = await createVolume({ [`/${NAME}`]: 'content' });
  return { uri: provider.getLocalUri(`/${NAME}`), name: NAME, mimeType: 'application/pdf' };
}

const openFile = (file, isWritable = true) => externalApps.openFile(file, { isWritable });

describe('openFile', () => {
  it('resolves while the other app is still open', async () => {
    expect(await openFile(await createExternalFile())).toBe('opened');
  });

  it.each([
    [`content://app.bifold.files.FileSystemFileProvider/storage/emulated/0/`, createInternalVolume],
    [
      `content://com.android.externalstorage.documents/tree/1A2B-3C4D%3A/document/1A2B-3C4D%3A`,
      createSafCardVolume,
    ],
  ])('sends a URI below %s with the MIME type', async (expectedPrefix, createVolume) => {
    await openFile(await createExternalFile(createVolume));

    expect(fakeActivities.startedIntents).toMatchObject([
      { action: 'android.intent.action.VIEW', data: expectedPrefix + ENCODED_NAME, type: 'application/pdf' },
    ]);
  });

  it.each([
    [false, 1],
    [true, 3],
  ])('maps isWritable=%s to the grant flags %i', async (isWritable, flags) => {
    await openFile(await createExternalFile(), isWritable);

    expect(fakeActivities.startedIntents).toMatchObject([{ flags }]);
  });

  it('resolves to noApp when no app handles the type', async () => {
    fakeActivities.unhandledValues.add('application/pdf');

    expect(await openFile(await createExternalFile())).toBe('noApp');
  });

  it('starts one activity after a double tap', async () => {
    const file = await createExternalFile();

    await Promise.all([openFile(file), openFile(file)]);

    expect(fakeActivities.startedIntents).toHaveLength(1);
  });

  it.each([
    ['text/plain', 'opened'],
    ['application/x-unknown', 'noApp'],
  ])(
    'resolves %s to %s while an earlier viewer is open in another window',
    async (mimeType, expectedResult) => {
      const file = await createExternalFile();
      fakeActivities.unhandledValues.add('application/x-unknown');
      await openFile(file);
      setAppState('active');

      expect(await openFile({ ...file, mimeType })).toBe(expectedResult);
    },
  );

  it('rejects with notFound for a deleted file', async () => {
    await expectVolumeError(openFile({ uri: 'file:///storage/emulated/0/missing.pdf' }), 'notFound');
  });
});

describe('shareFile', () => {
  async function shareAndReturn(file) {
    const result = externalApps.shareFile(file);
    await waitForActivity();
    finishActivity();
    await result;
  }

  it.each([
    ['/storage/emulated/0', createInternalVolume],
    ['/storage/1A2B-3C4D', createSafCardVolume],
  ])('shares a file in %s without copying it', async (mountPath, createVolume) => {
    await shareAndReturn(await createExternalFile(createVolume));

    const data = `content://app.bifold.files.SharingFileProvider${mountPath}/${ENCODED_NAME}`;
    expect(fakeActivities.startedIntents).toEqual([
      { action: 'android.intent.action.SEND', data, type: 'application/pdf' },
    ]);
  });

  it('opens one share sheet after a double tap', async () => {
    const file = await createExternalFile();

    await Promise.all([shareAndReturn(file), externalApps.shareFile(file)]);

    expect(fakeActivities.startedIntents).toHaveLength(1);
  });
});
