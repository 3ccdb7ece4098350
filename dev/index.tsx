import './browser/preview.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { createStore, useStore } from 'zustand';

import { App } from '@/App';
import type { DevicePlatform } from '@/DevicePlatform';

import { createIframeEngine } from './archives/createIframeEngine';
import { createBlobUrl } from './browser/createBlobUrl';
import { createDevApi } from './browser/createDevApi';
import { DeviceControls } from './browser/DeviceControls';
import { enableTouchDragging } from './browser/enableTouchDragging';
import { FileViewer } from './browser/FileViewer';
import { ignoreSvgAttributeWarning } from './browser/ignoreSvgAttributeWarning';
import { suppressClickAfterLongPress } from './browser/suppressClickAfterLongPress';
import { FakeDevice } from './device/FakeDevice';
import { saveSampleConnections } from './device/sampleConnections';
import { writeSampleFiles } from './samples/writeSampleFiles';

const device = new FakeDevice({
  ...createIframeEngine(),
  keyValueStore: AsyncStorage,
  fetch: (url, init) => fetch(url, init),
  createUri: createBlobUrl,
});
const processStore = createStore<{ processId: number; platform: DevicePlatform | null }>(() => ({
  processId: 0,
  platform: null,
}));

function startApp(): void {
  processStore.setState(({ processId }) => ({ processId: processId + 1, platform: device.startProcess() }));
}

async function prepareDevice(): Promise<void> {
  device.state.setState({ remoteLatencyMs: 40 });
  await saveSampleConnections(AsyncStorage);
  await writeSampleFiles(device.volumes);
  startApp();
}

function pressBackOnEscape({ key }: KeyboardEvent): void {
  const isPreviewPanelOpen = document.querySelector('dialog[open], :popover-open') !== null;
  if (key === 'Escape' && !isPreviewPanelOpen) device.pressBackButton();
}

function Preview(): ReactElement {
  const { processId, platform } = useStore(processStore);
  return (
    <>
      {platform && <App key={processId} platform={platform} />}
      <DeviceControls device={device} onRestart={startApp} />
      <FileViewer device={device} />
    </>
  );
}

enableTouchDragging();
ignoreSvgAttributeWarning();
suppressClickAfterLongPress();
window.addEventListener('keydown', pressBackOnEscape, { capture: true });
window.bifoldDev = createDevApi(device, prepareDevice(), startApp);
registerRootComponent(Preview);
