import '../../../test/fakes/native/setUpNativeModules';

import fs from 'node:fs';

import { collectBytes } from '@/lib/volumes/chunks';

import { getItem } from '../../../dev/volumes/fileTrees';
import { createTextContent, expectVolumeError } from '../../../test/contract/contractFixtures';
import { fileAccessModule } from '../../../test/fakes/native/fileAccessModule';
import { createPathCardVolume, createSafCardVolume } from '../../../test/fakes/native/localVolumes';
import { CARD_PATH, nativeState, getHostPath, removeCard } from '../../../test/fakes/native/nativeState';
import { readTextTree } from '../../../test/support/volumes';
import { CHUNK_BYTE_COUNT } from './readFileChunks';

const CALLS = Object.entries({
  list: (provider) => provider.list('/'),
  stat: (provider, item) => provider.stat(item),
  read: (provider, item) => collectBytes(provider.read(item)),
  write: (provider) => provider.write('/b.txt', createTextContent('b')),
  delete: (provider, item) => provider.delete(item),
  deleteRecursively: (provider, item) => provider.deleteRecursively(item),
  rename: (provider, item) => provider.rename(item, '/b.txt'),
  createDirectory: (provider) => provider.createDirectory('/docs'),
  computeSha256: (provider, item) => provider.computeSha256(item),
});

const getCardHostPath = (path: string) => getHostPath(CARD_PATH + path);

afterEach(() => jest.restoreAllMocks());

it.each(CALLS)('%s rejects with grantRevoked after the SAF grant is revoked', async (_name, startCall) => {
  const provider = await createSafCardVolume({ '/a.txt': 'a' });
  const item = await getItem(provider, '/a.txt');

  nativeState.grantedTreeIds.clear();

  await expectVolumeError(startCall(provider, item), 'grantRevoked');
});

describe.each([
  ['by path', createPathCardVolume],
  ['through SAF', createSafCardVolume],
])('a card %s', (_description, createVolume) => {
  async function startLargeRead() {
    const provider = await createVolume({ '/a.bin': new Uint8Array(3 * CHUNK_BYTE_COUNT) });
    const chunks = provider.read(await getItem(provider, '/a.bin'));
    await chunks.next();
    return chunks;
  }

  it.each(CALLS)('%s rejects with volumeUnavailable after the card is removed', async (_name, startCall) => {
    const provider = await createVolume({ '/a.txt': 'a' });
    const item = await getItem(provider, '/a.txt');

    removeCard();

    await expectVolumeError(startCall(provider, item), 'volumeUnavailable');
  });

  it('rejects with volumeUnavailable when the card is removed during a read', async () => {
    const chunks = await startLargeRead();

    removeCard();

    await expectVolumeError(collectBytes(chunks), 'volumeUnavailable');
  });

  it.each([
    ['truncated', (hostPath) => fs.truncateSync(hostPath, 1)],
    ['modified in place', (hostPath) => fs.utimesSync(hostPath, 1, 1)],
  ])('rejects with sourceChanged when the file is %s during a read', async (_change, changeFile) => {
    const chunks = await startLargeRead();

    changeFile(getCardHostPath('/a.bin'));

    await expectVolumeError(collectBytes(chunks), 'sourceChanged');
  });

  it('closes the handle when the consumer stops reading early', async () => {
    const chunks = await startLargeRead();

    await chunks.return();

    expect(nativeState.openHandleCount).toBe(0);
  });

  it.each([
    ['ENOSPC', 'diskFull'],
    ['EFBIG', 'fileTooLarge'],
    ['EACCES', 'accessDenied'],
    ['EROFS', 'readOnly'],
    ['EIO', 'io'],
  ])('translates %s to %s and closes the handle', async (errno, expectedCode) => {
    const provider = await createVolume();
    nativeState.errnoByOperation.write = errno;

    await expectVolumeError(provider.write('/a.txt', createTextContent('a')), expectedCode);

    expect(nativeState.openHandleCount).toBe(0);
  });

  it('refuses to write over a file whose name differs only in case', async () => {
    const provider = await createVolume({ '/A.txt': 'old' });

    await expectVolumeError(provider.write('/a.txt', createTextContent('new')), 'alreadyExists');

    expect(await readTextTree(provider)).toEqual({ '/A.txt': 'old' });
  });

  it('keeps both files when two renames race for one name', async () => {
    const provider = await createVolume({ '/a.txt': 'a', '/b.txt': 'b' });
    const items = [await getItem(provider, '/a.txt'), await getItem(provider, '/b.txt')];

    await Promise.allSettled(items.map((item) => provider.rename(item, '/c.txt')));

    expect(await readTextTree(provider)).toEqual({ '/b.txt': 'b', '/c.txt': 'a' });
  });

  it('keeps a child that appears after an empty directory was listed for deletion', async () => {
    const provider = await createVolume({ '/docs': null });
    jest.spyOn(provider, 'list').mockImplementationOnce(async () => {
      fs.writeFileSync(getCardHostPath('/docs/late.txt'), 'late');
      return [];
    });

    await expectVolumeError(provider.delete(await getItem(provider, '/docs')), 'notEmpty');

    expect(await readTextTree(provider)).toEqual({ '/docs/late.txt': 'late' });
  });

  it('keeps a child that another app saves just before the native delete', async () => {
    const provider = await createVolume({ '/docs': null });
    const { unlink } = fileAccessModule;
    jest.spyOn(fileAccessModule, 'unlink').mockImplementationOnce((location) => {
      fs.mkdirSync(getCardHostPath('/docs'), { recursive: true });
      fs.writeFileSync(getCardHostPath('/docs/late.txt'), 'late');
      return unlink(location);
    });

    await provider.delete(await getItem(provider, '/docs'));

    expect(await readTextTree(provider)).toEqual({ '/docs/late.txt': 'late' });
  });

  it.each([
    ['directory', { '/a/b.txt': 'b' }, 'notEmpty'],
    ['file', { '/a': 'a' }, 'sourceChanged'],
  ])('keeps a %s that replaced an item of the other type', async (_type, tree, expectedCode) => {
    const provider = await createVolume(tree);
    const item = await getItem(provider, '/a');

    await expectVolumeError(provider.delete({ ...item, isDir: !item.isDir }), expectedCode);

    expect(await readTextTree(provider)).toEqual(tree);
  });

  it('rejects with accessDenied instead of listing an unreadable directory as empty', async () => {
    const provider = await createVolume({ '/Android/data/a.txt': 'a' });
    nativeState.deniedDirectoryPaths.add(`${CARD_PATH}/Android/data`);

    await expectVolumeError(provider.list('/Android/data'), 'accessDenied');
  });

  it('rejects with accessDenied when Android refuses a delete', async () => {
    const provider = await createVolume({ '/Android/data/a.txt': 'a' });
    nativeState.deniedDirectoryPaths.add(`${CARD_PATH}/Android/data`);

    await expectVolumeError(
      provider.deleteRecursively(await getItem(provider, '/Android/data')),
      'accessDenied',
    );
  });

  // Dividing the second value by 1,000 and multiplying again does not give it back.
  it.each([1_700_000_000_123, 1_080_000_000_001, 0])(
    'reports the date %i alike in list and stat',
    async (time) => {
      const provider = await createVolume({ '/a.txt': 'a' });

      fs.utimesSync(getCardHostPath('/a.txt'), new Date(time), new Date(time));

      expect(await provider.list('/')).toEqual([await getItem(provider, '/a.txt')]);
    },
  );

  it('passes absolute paths to the media scanner', async () => {
    const provider = await createVolume();

    await provider.scanMedia(['/DCIM/a b.jpg']);

    expect(nativeState.scannedPaths).toEqual([`${CARD_PATH}/DCIM/a b.jpg`]);
  });
});
