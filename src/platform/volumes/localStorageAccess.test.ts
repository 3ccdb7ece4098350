import '../../../test/fakes/native/setUpNativeModules';

import fs from 'node:fs';

import { createTextContent, expectVolumeError } from '../../../test/contract/contractFixtures';
import { grantTree } from '../../../test/fakes/native/documentFile';
import {
  CARD_PATH,
  CARD_UUID,
  nativeState,
  getHostPath,
  insertCard,
  removeCard,
} from '../../../test/fakes/native/nativeState';
import { readTextTree } from '../../../test/support/volumes';
import { localStorageAccess } from './localStorageAccess';

async function getCardVolume(treeUri?: string) {
  const [, card] = await localStorageAccess.listVolumes({ [CARD_UUID]: treeUri });
  return card;
}

async function listLabels() {
  return (await localStorageAccess.listVolumes({})).map((volume) => volume.label);
}

beforeEach(() => insertCard());

describe('discovery', () => {
  it('lists internal storage first, then the card', async () => {
    expect(await localStorageAccess.listVolumes({})).toMatchObject([
      { id: 'internal', kind: 'internal', rootUri: 'file:///storage/emulated/0', grantStatus: 'granted' },
      { id: CARD_UUID, kind: 'sd', rootUri: `file://${CARD_PATH}`, grantStatus: 'granted' },
    ]);
  });

  it('gives two cards distinct labels', async () => {
    insertCard('FFFF-0001');

    expect(await listLabels()).toEqual(['Internal storage', `SD card ${CARD_UUID}`, 'SD card FFFF-0001']);
  });

  it('omits a removed card', async () => {
    removeCard();

    expect(await listLabels()).toEqual(['Internal storage']);
  });

  it.each([
    ['another volume is unmounted', () => (nativeState.hasUnmountedVolume = true)],
    ['the mount table is unreadable', () => fs.rmSync(getHostPath('/proc/self/mounts'))],
  ])('finds the card while %s', async (_description, breakSource) => {
    breakSource();

    expect(await listLabels()).toEqual(['Internal storage', 'SD card']);
  });

  it('leaves no probe file on the card', async () => {
    expect(await readTextTree((await getCardVolume()).provider)).toEqual({});
  });
});

describe('a card that is not writable by path', () => {
  beforeEach(() => {
    nativeState.apiLevel = 29;
    fs.writeFileSync(getHostPath(`${CARD_PATH}/a.txt`), 'a');
  });

  it('has the status missing without a saved tree', async () => {
    expect(await getCardVolume()).toMatchObject({ grantStatus: 'missing' });
  });

  it('reports a refused grant as cancelled', async () => {
    expect(await localStorageAccess.pickSdCardTree(CARD_UUID)).toEqual({ outcome: 'cancelled' });
  });

  it('is readable without a grant', async () => {
    expect(await readTextTree((await getCardVolume()).provider)).toEqual({ '/a.txt': 'a' });
  });

  it.each(
    Object.entries({
      write: (provider) => provider.write('/b.txt', createTextContent('b')),
      delete: (provider) => provider.delete({ path: '/a.txt' }),
      rename: (provider) => provider.rename({ path: '/a.txt' }, '/b.txt'),
      createDirectory: (provider) => provider.createDirectory('/docs'),
    }),
  )('rejects %s with readOnly without a grant', async (_methodName, startCall) => {
    await expectVolumeError(startCall((await getCardVolume()).provider), 'readOnly');
  });

  it('has the status granted once the user has picked its root', async () => {
    nativeState.pickedTreeId = `${CARD_UUID}:`;

    const { treeUri } = await localStorageAccess.pickSdCardTree(CARD_UUID);

    expect(await getCardVolume(treeUri)).toMatchObject({ grantStatus: 'granted', rootUri: treeUri });
  });

  it.each([`${CARD_UUID}:DCIM`, 'primary:', 'FFFF-0001:', 'downloads'])(
    'reports the tree %s as the wrong directory',
    async (treeId) => {
      nativeState.pickedTreeId = treeId;

      expect(await localStorageAccess.pickSdCardTree(CARD_UUID)).toEqual({ outcome: 'wrongDirectory' });
    },
  );

  it('has the status revoked when the saved tree has lost its grant', async () => {
    const treeUri = grantTree();

    nativeState.grantedTreeIds.clear();

    expect(await getCardVolume(treeUri)).toMatchObject({ grantStatus: 'revoked' });
  });

  it('keeps its grant when it is reinserted', async () => {
    const treeUri = grantTree();

    removeCard();
    insertCard();

    expect(await getCardVolume(treeUri)).toMatchObject({ id: CARD_UUID, grantStatus: 'granted' });
  });
});
