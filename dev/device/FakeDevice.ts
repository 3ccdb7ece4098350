import { createStore } from 'zustand';

import type { DevicePlatform } from '@/DevicePlatform';
import { isArchiveName } from '@/lib/archives/archiveNames';
import type { Connection, SecretReader } from '@/lib/connections/Connection';
import { createRemoteProvider } from '@/lib/connections/createRemoteProvider';
import type { ProgressNotification } from '@/lib/device/BackgroundService';
import type { ExternalApps, ExternalFile } from '@/lib/device/ExternalApps';
import type { NetworkMonitor } from '@/lib/device/NetworkMonitor';
import type { KeyValueStore } from '@/lib/storage/KeyValueStore';
import { INTERNAL_VOLUME_ID } from '@/lib/volumes/StorageVolume';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import { createFetchTransport } from '../http/createFetchTransport';
import { FakeCloudProvider } from '../volumes/FakeCloudProvider';
import { writeFileTree } from '../volumes/fileTrees';
import { MemoryProvider } from '../volumes/MemoryProvider';
import { connectSampleServer } from './connectSampleServer';
import { createFakeLocalStorage } from './createFakeLocalStorage';
import { DEFAULT_DEVICE_STATE } from './DeviceState';
import { guardProvider } from './guardProvider';
import { type LocalFile, LocalMemoryProvider, type UriFactory } from './LocalMemoryProvider';
import { createMemoryJournalStore, createMemorySecretStore } from './memoryStores';
import { SAMPLE_BUCKET, SAMPLE_SECRETS, SAMPLE_SHARE } from './sampleConnections';

const INTERNAL_USAGE = { freeBytes: 41.6e9, totalBytes: 128e9 };

/** A file that the app has opened in, or shared with, another app. */
export interface ExportedFile extends ExternalFile {
  action: 'open' | 'share';
  bytes: Uint8Array;
}

/** The parts that differ between the browser and Jest. */
interface FakeDeviceOptions extends Pick<DevicePlatform, 'archiveEngineHost' | 'ArchiveEngineView'> {
  keyValueStore: KeyValueStore;
  /** Carries the requests of connections added through the form. */
  fetch: typeof fetch;
  createUri: UriFactory;
}

/** An in-memory device. Its storage outlives each process that `startProcess` creates. */
export class FakeDevice {
  readonly state = createStore(() => DEFAULT_DEVICE_STATE);
  readonly exportedFile = createStore<ExportedFile | null>(() => null);
  readonly notification = createStore<ProgressNotification | null>(() => null);
  readonly secretByKey = new Map(Object.entries(SAMPLE_SECRETS));
  readonly volumes = {
    internal: Object.assign(this.createLocalVolume(INTERNAL_VOLUME_ID), {
      getUsage: async () => INTERNAL_USAGE,
    }),
    sdCard: this.createLocalVolume('sd'),
    share: new MemoryProvider(SAMPLE_SHARE.id, { hasFatRestrictions: false, requiresNetwork: true }),
    bucket: new FakeCloudProvider(SAMPLE_BUCKET.id),
  };

  private readonly options: FakeDeviceOptions;
  private readonly cacheVolume = this.createLocalVolume('cache');
  private readonly journalStore = createMemoryJournalStore();
  private readonly fileByUri = new Map<string, LocalFile>();
  private process = { backHandlers: new Set<() => boolean>(), foregroundListeners: new Set<() => void>() };

  constructor(options: FakeDeviceOptions) {
    this.options = options;
    // On Android, the user changes these outside the app and then returns to it.
    this.state.subscribe(({ hasPermission, sdCard }, previousState) => {
      if (hasPermission !== previousState.hasPermission || sdCard !== previousState.sdCard)
        this.returnToApp();
    });
  }

  /** Ends the previous process without warning: none of its volume calls returns any more. */
  startProcess(): DevicePlatform {
    const process: typeof this.process = { backHandlers: new Set(), foregroundListeners: new Set() };
    this.process = process;
    const bindToProcess = (provider: VolumeProvider) =>
      guardProvider(provider, () => (this.process === process ? undefined : new Promise(() => undefined)));
    const { archiveEngineHost, ArchiveEngineView, keyValueStore } = this.options;

    return {
      appVersion: '1.0.0',
      languageTag: 'en-US',
      localStorage: createFakeLocalStorage(this.state, {
        internal: bindToProcess(this.volumes.internal),
        sdCard: bindToProcess(this.volumes.sdCard),
      }),
      cacheVolume: this.cacheVolume,
      journalStore: this.journalStore,
      keyValueStore,
      secretStore: createMemorySecretStore(this.secretByKey),
      network: this.createNetworkMonitor(),
      createRemoteProvider: (connection, readSecret) =>
        bindToProcess(this.connectVolume(connection, readSecret)),
      externalApps: this.createExternalApps(),
      backgroundService: {
        showProgress: (notification) => this.notification.setState(notification),
        stop: () => this.notification.setState(null),
      },
      archiveEngineHost,
      ArchiveEngineView,
      subscribeToBackButton(handler) {
        process.backHandlers.add(handler);
        return () => process.backHandlers.delete(handler);
      },
      subscribeToForeground: (listener) => process.foregroundListeners.add(listener),
    };
  }

  /** Returns false when no handler consumed the press, where Android would leave the screen. */
  pressBackButton(): boolean {
    return [...this.process.backHandlers].reverse().some((handlePress) => handlePress());
  }

  returnToApp(): void {
    for (const listener of this.process.foregroundListeners) listener();
  }

  private createLocalVolume(volumeId: string): LocalMemoryProvider {
    return new LocalMemoryProvider(volumeId, (file) => {
      const uri = this.options.createUri(file);
      this.fileByUri.set(uri, file);
      return uri;
    });
  }

  private resolveUri(uri: string): LocalFile {
    const file = this.fileByUri.get(uri);
    if (!file) throw new RangeError(`uri=${uri} did not come from getLocalUri`);
    return file;
  }

  private readUri(uri: string): Uint8Array<ArrayBuffer> {
    const { provider, path } = this.resolveUri(uri);
    return provider.getBytes(path);
  }

  private createNetworkMonitor(): NetworkMonitor {
    return {
      isOnline: () => this.state.getState().isOnline,
      subscribe: (listener) =>
        this.state.subscribe(({ isOnline }, previousState) => {
          if (isOnline !== previousState.isOnline) listener(isOnline);
        }),
    };
  }

  /** The two sample connections are served from memory. Any other uses the real providers. */
  private connectVolume(connection: Connection, readSecret: SecretReader): VolumeProvider {
    const sampleVolume = [this.volumes.share, this.volumes.bucket].find(
      ({ volumeId }) => volumeId === connection.id,
    );
    if (sampleVolume) {
      return connectSampleServer(sampleVolume, {
        state: this.state,
        readSecret,
        expectedSecret: SAMPLE_SECRETS[connection.secretRef],
      });
    }

    const transport = createFetchTransport({
      fetch: this.options.fetch,
      readFile: async (uri) => this.readUri(uri),
      writeFile: (uri, bytes) => {
        const { provider, path } = this.resolveUri(uri);
        return writeFileTree(provider, { [path]: bytes });
      },
    });
    return createRemoteProvider(connection, readSecret, {
      transport,
      network: this.createNetworkMonitor(),
      cacheVolume: this.cacheVolume,
    });
  }

  private createExternalApps(): ExternalApps {
    const exportFile = (file: ExternalFile, action: ExportedFile['action']) =>
      this.exportedFile.setState({ ...file, action, bytes: this.readUri(file.uri) });
    return {
      openFile: async (file) => {
        if (!this.state.getState().hasViewerApp || isArchiveName(file.name)) return 'noApp';
        exportFile(file, 'open');
        return 'opened';
      },
      shareFile: async (file) => exportFile(file, 'share'),
    };
  }
}
