import '../../test/fakes/native/setUpNativeModules';

import { DeviceEventEmitter } from 'react-native';

import { createId } from '@/lib/storage/createId';
import { createByteContent } from '@/lib/volumes/chunks';
import { MAX_BUFFERED_UPLOAD_BYTE_COUNT } from '@/lib/volumes/webdav/uploadFile';

import { SHARE_LOGIN } from '../../dev/testLogins';
import { readItemText } from '../../test/contract/contractFixtures';
import { setAppState } from '../../test/fakes/native/activities';
import { fakeServer } from '../../test/fakes/native/fakeServer';
import { createAndroidPlatform } from './createAndroidPlatform';

const ROOT_LISTING_XML = `<multistatus xmlns="DAV:"><response><href>/dav/</href><propstat>
  <prop><resourcetype><collection/></resourcetype></prop><status>HTTP/1.1 200 OK</status>
</propstat></response></multistatus>`;

const platform = createAndroidPlatform();

it('calls a foreground listener once for each return to the app', () => {
  const listener = jest.fn();
  platform.subscribeToForeground(listener);

  for (const state of ['background', 'active', 'background', 'active']) setAppState(state);

  expect(listener).toHaveBeenCalledTimes(2);
});

describe('secretStore', () => {
  const secretKey = createId();

  beforeEach(() => platform.secretStore.setSecret(secretKey, 'pässword'));

  it('returns a saved secret', async () => {
    expect(await platform.secretStore.getSecret(secretKey)).toBe('pässword');
  });

  it('returns null for a deleted secret', async () => {
    await platform.secretStore.deleteSecret(secretKey);

    expect(await platform.secretStore.getSecret(secretKey)).toBeNull();
  });

  it('writes nothing to AsyncStorage', async () => {
    expect(await platform.keyValueStore.getAllKeys()).toEqual([]);
  });
});

describe('subscribeToBackButton', () => {
  it('stops at the latest handler that consumes the press', () => {
    const earlierHandler = jest.fn();
    platform.subscribeToBackButton(earlierHandler);
    platform.subscribeToBackButton(() => true);

    DeviceEventEmitter.emit('hardwareBackPress');

    expect(earlierHandler).not.toHaveBeenCalled();
  });

  it('skips a handler that has unsubscribed', () => {
    const earlierHandler = jest.fn(() => true);
    platform.subscribeToBackButton(earlierHandler);
    const unsubscribe = platform.subscribeToBackButton(() => true);

    unsubscribe();
    DeviceEventEmitter.emit('hardwareBackPress');

    expect(earlierHandler).toHaveBeenCalledTimes(1);
  });
});

describe('createRemoteProvider', () => {
  const connection = {
    id: 'nas',
    kind: 'share',
    endpoint: 'https://nas.test',
    container: 'dav',
    rootPath: '/',
    username: SHARE_LOGIN.username,
  };
  const createShare = () => platform.createRemoteProvider(connection, async () => SHARE_LOGIN.secret);
  const findPutRequest = () => fakeServer.requests.find((request) => request.method === 'PUT');

  it('downloads through expo/fetch', async () => {
    fakeServer.respond = async () => ({ status: 200, headers: { 'Content-Length': '5' }, chunks: ['hello'] });

    expect(await readItemText(createShare(), { path: '/a.txt', size: 5 })).toBe('hello');
  });

  it('uploads only the bytes of a subarray, without cookies or automatic redirects', async () => {
    const bytes = Uint8Array.from(Buffer.from('say hello!')).subarray(4, 9);

    await createShare().write('/a.txt', createByteContent(bytes));

    expect(findPutRequest()).toMatchObject({ body: 'hello', credentials: 'omit', redirect: 'manual' });
  });

  it('uploads a large file through the cache and the native task', async () => {
    const bytes = new Uint8Array(MAX_BUFFERED_UPLOAD_BYTE_COUNT + 1);
    const replies = [{ status: 207, chunks: [ROOT_LISTING_XML] }, { status: 201 }];
    fakeServer.respond = async () => replies.shift();

    await createShare().write('/a.bin', createByteContent(bytes));

    expect(findPutRequest().body.length).toBe(bytes.length);
  });
});
