import '../../test/fakes/native/setUpNativeModules';

import { DeviceEventEmitter } from 'react-native';

import { createId } from '@/lib/storage/createId';

import { createAndroidPlatform } from './createAndroidPlatform';

const platform = createAndroidPlatform();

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
