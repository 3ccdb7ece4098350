import AsyncStorage from '@react-native-async-storage/async-storage';
import { nativeApplicationVersion } from 'expo-application';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { BackHandler } from 'react-native';

import type { DevicePlatform } from '@/DevicePlatform';
import { createRemoteProvider } from '@/lib/connections/createRemoteProvider';

import { subscribeToAppState } from './appState';
import { createWebViewEngine } from './archiveEngine/createWebViewEngine';
import { createBackgroundService } from './createBackgroundService';
import { createExternalApps } from './createExternalApps';
import { createJournalStore } from './createJournalStore';
import { createNetworkMonitor } from './createNetworkMonitor';
import { httpTransport } from './httpTransport';
import { trackEngineUsage } from './trackEngineUsage';
import { CacheProvider } from './volumes/CacheProvider';
import { localStorageAccess } from './volumes/localStorageAccess';

export function createAndroidPlatform(): DevicePlatform {
  const cacheVolume = new CacheProvider();
  const network = createNetworkMonitor();
  const webViewEngine = createWebViewEngine();
  const archiveEngineHost = trackEngineUsage(webViewEngine.archiveEngineHost);

  return {
    appVersion: nativeApplicationVersion ?? '',
    languageTag: new Intl.DateTimeFormat().resolvedOptions().locale,
    localStorage: localStorageAccess,
    cacheVolume,
    journalStore: createJournalStore(),
    keyValueStore: AsyncStorage,
    secretStore: { getSecret: getItemAsync, setSecret: setItemAsync, deleteSecret: deleteItemAsync },
    network,
    createRemoteProvider: (connection, readSecret) =>
      createRemoteProvider(connection, readSecret, { transport: httpTransport, network, cacheVolume }),
    externalApps: createExternalApps(),
    backgroundService: createBackgroundService(archiveEngineHost),
    archiveEngineHost,
    ArchiveEngineView: webViewEngine.ArchiveEngineView,
    subscribeToForeground: (listener) => subscribeToAppState('active', listener),
    subscribeToBackButton(handler) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
      return () => subscription.remove();
    },
  };
}
