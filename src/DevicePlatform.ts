import type { ComponentType } from 'react';

import type { ArchiveEngineHost } from '@/lib/archives/ArchiveEngineHost';
import type { Connection, SecretReader } from '@/lib/connections/Connection';
import type { BackgroundService } from '@/lib/device/BackgroundService';
import type { ExternalApps } from '@/lib/device/ExternalApps';
import type { LocalStorageAccess } from '@/lib/device/LocalStorageAccess';
import type { NetworkMonitor } from '@/lib/device/NetworkMonitor';
import type { JournalStore } from '@/lib/storage/JournalStore';
import type { KeyValueStore } from '@/lib/storage/KeyValueStore';
import type { SecretStore } from '@/lib/storage/SecretStore';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

/** The one object through which the app reaches the device. Each entry point passes its own to `<App>`. */
export interface DevicePlatform {
  appVersion: string;
  /** BCP 47, such as `ja-JP`. Selects the legacy code page of zip entry names. */
  languageTag: string;
  localStorage: LocalStorageAccess;
  /** Private app cache, for upload spool files and opened remote files. Has `getLocalUri`. */
  cacheVolume: VolumeProvider;
  journalStore: JournalStore;
  keyValueStore: KeyValueStore;
  secretStore: SecretStore;
  network: NetworkMonitor;
  /** Binds a connection to the device's HTTP stack. Sends no request. */
  createRemoteProvider(connection: Connection, readSecret: SecretReader): VolumeProvider;
  externalApps: ExternalApps;
  backgroundService: BackgroundService;
  archiveEngineHost: ArchiveEngineHost;
  /** Rendered once, at the app's root. Holds the engine's hidden page while `archiveEngineHost` runs it. */
  ArchiveEngineView: ComponentType;
  /**
   * The latest handler runs first, and returns true when it has consumed the press. Returns the function that
   * unsubscribes.
   */
  subscribeToBackButton(handler: () => boolean): () => void;
  /** Calls `listener` each time that the user returns to the app, for as long as the process lives. */
  subscribeToForeground(listener: () => void): void;
}
