import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import type { DeviceState } from '../device/DeviceState';
import type { FakeDevice } from '../device/FakeDevice';
import { type FileTree, listAllItems, readFileBytes, writeFileTree } from '../volumes/fileTrees';

/** `window.bifoldDev`, for browser tests. The volume ids are `internal`, `sd`, `share` and `bucket`. */
export interface DevApi {
  /** Creates missing parents, and refreshes the panes. */
  writeFile(volumeId: string, path: string, base64: string): Promise<void>;
  writeTree(volumeId: string, tree: FileTree): Promise<void>;
  /** Resolves to base64. */
  readFile(volumeId: string, path: string): Promise<string>;
  /** The path of every file, recursively. */
  listFiles(volumeId: string): Promise<string[]>;
  setOnline(isOnline: boolean): Promise<void>;
  setDeviceState(changes: Partial<DeviceState>): Promise<void>;
  restartApp(): Promise<void>;
}

declare global {
  interface Window {
    bifoldDev: DevApi;
  }
}

/** Each volume call waits for `samplesWritten`, so a test can call it as soon as the page has loaded. */
export function createDevApi(
  device: FakeDevice,
  samplesWritten: Promise<void>,
  restartApp: () => void,
): DevApi {
  async function getVolume(volumeId: string): Promise<VolumeProvider> {
    await samplesWritten;
    const volume = Object.values(device.volumes).find((candidate) => candidate.volumeId === volumeId);
    if (!volume) throw new RangeError(`No volume has volumeId=${volumeId}`);
    return volume;
  }

  async function writeTree(volumeId: string, tree: FileTree): Promise<void> {
    await writeFileTree(await getVolume(volumeId), tree);
    device.returnToApp();
  }

  return {
    writeTree,
    writeFile: (volumeId, path, base64) => writeTree(volumeId, { [path]: Uint8Array.fromBase64(base64) }),
    readFile: async (volumeId, path) => (await readFileBytes(await getVolume(volumeId), path)).toBase64(),
    async listFiles(volumeId) {
      const items = await listAllItems(await getVolume(volumeId));
      return items.filter((item) => !item.isDir).map((item) => item.path);
    },
    setOnline: async (isOnline) => device.state.setState({ isOnline }),
    setDeviceState: async (changes) => device.state.setState(changes),
    restartApp: async () => restartApp(),
  };
}
