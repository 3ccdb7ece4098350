import '../../test/fakes/native/setUpNativeModules';

import { getNetworkStateAsync } from 'expo-network';

import { setNetworkState } from '../../test/fakes/native/expoModules';
import { createNetworkMonitor } from './createNetworkMonitor';

const OFFLINE_STATE = { isConnected: false, isInternetReachable: false };
const LAN_ONLY_STATE = { isConnected: true, isInternetReachable: false };

it('reports offline after a start in airplane mode', async () => {
  setNetworkState(OFFLINE_STATE);

  const isOnline = await new Promise((resolve) => createNetworkMonitor().subscribe(resolve));

  expect(isOnline).toBe(false);
});

it('ignores an initial state that is received after a newer event', async () => {
  const monitor = createNetworkMonitor();

  setNetworkState(OFFLINE_STATE);
  await getNetworkStateAsync();

  expect(monitor.isOnline()).toBe(false);
});

it('is online on a network without internet access', () => {
  const monitor = createNetworkMonitor();

  setNetworkState(LAN_ONLY_STATE);

  expect(monitor.isOnline()).toBe(true);
});

it('calls a listener once for each change', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  for (const state of [OFFLINE_STATE, OFFLINE_STATE, LAN_ONLY_STATE, LAN_ONLY_STATE]) setNetworkState(state);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
