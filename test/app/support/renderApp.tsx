import { act, configure, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '@/App';

import type { DeviceState } from '../../../dev/device/DeviceState';
import { FakeDevice } from '../../../dev/device/FakeDevice';
import { createMemoryKeyValueStore } from '../../../dev/device/memoryStores';
import { saveSampleConnections } from '../../../dev/device/sampleConnections';
import { type FileTree, writeFileTree } from '../../../dev/volumes/fileTrees';
import { createInProcessEngineHost } from '../../fakes/archives/createInProcessEngineHost';

export const PHONE_PORTRAIT = { width: 412, height: 915 };

interface AppOptions extends Partial<Record<keyof FakeDevice['volumes'], FileTree>> {
  deviceState?: Partial<DeviceState>;
  storedValues?: Map<string, string>;
  /** Handles the requests of connections added through the form. */
  handleRequest?(request: Request): Promise<Response>;
}

// Queries wait in fake time. The limit also has to cover real work, such as compiling 7-Zip.
configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

/** Renders the whole app on a fake device that holds the given files. */
export async function renderApp({
  deviceState = {},
  storedValues = new Map(),
  handleRequest,
  ...trees
}: AppOptions = {}) {
  const keyValueStore = createMemoryKeyValueStore(storedValues);
  const device = new FakeDevice({
    keyValueStore,
    archiveEngineHost: createInProcessEngineHost(),
    ArchiveEngineView: () => null,
    fetch: (url, init) => handleRequest(new Request(url, init)),
    createUri: ({ provider, path }) => `memory://${provider.volumeId}${path}`,
  });
  device.state.setState(deviceState);
  await saveSampleConnections(keyValueStore);
  for (const [volumeName, tree] of Object.entries(trees))
    await writeFileTree(device.volumes[volumeName], tree);

  await resizeWindow(PHONE_PORTRAIT);
  await launchApp(device);
  return device;
}

/** Kills the app's process and starts a new one on the same storage. */
export async function restartApp(device: FakeDevice) {
  await screen.unmount();
  await launchApp(device);
}

export function resizeWindow(size: { width: number; height: number }) {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  return act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets the promises, debounce timers and transitions that an event started complete. */
export function flushPendingWork() {
  return advanceTime(300);
}

export async function changeDeviceState(device: FakeDevice, changes: Partial<DeviceState>) {
  await act(() => device.state.setState(changes));
  await flushPendingWork();
}

/** Resolves to false when the press would leave the app. */
export async function pressBackButton(device: FakeDevice) {
  const isConsumed = await act(() => device.pressBackButton());
  await flushPendingWork();
  return isConsumed;
}

async function launchApp(device: FakeDevice) {
  await render(<App platform={device.startProcess()} />);
  await screen.findByRole('heading', { name: /Bifold|selected/ });
  await flushPendingWork();
}
