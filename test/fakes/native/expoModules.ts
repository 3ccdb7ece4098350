import { fakeActivities, startActivityForResult } from './activities';
import { expoFetchModule } from './expoFetchModule';
import { parseFileUri } from './expoFileClasses';
import { expoFileSystemModule } from './expoFileSystemModule';
import { createNativeError } from './fakeErrors';
import { statFile } from './javaFile';
import { keepAwakeModule } from './keepAwakeModule';
import { APPLICATION_ID } from './nativeState';

const ONLINE_STATE = { isConnected: true, isInternetReachable: true };

const secretByKey = new Map<string, string>();
const networkListeners = new Set<(state: object) => void>();
let networkState = ONLINE_STATE;

export function resetExpoModules() {
  secretByKey.clear();
  networkListeners.clear();
  networkState = ONLINE_STATE;
}

export function setNetworkState(state: typeof ONLINE_STATE) {
  networkState = state;
  for (const listener of networkListeners) listener(state);
}

/** By the name that each package passes to `requireNativeModule`. */
export const EXPO_MODULES = {
  FileSystem: expoFileSystemModule,

  ExpoFetchModule: expoFetchModule,

  ExpoKeepAwake: keepAwakeModule,

  ExpoApplication: { applicationId: APPLICATION_ID, nativeApplicationVersion: '1.0.0' },

  ExpoIntentLauncher: {
    async startActivity(action: string, params: object) {
      if (fakeActivities.resultCallbackByModule.has('ExpoIntentLauncher')) {
        throw createNativeError('E_ACTIVITY_ALREADY_STARTED', 'IntentLauncher activity is already started.');
      }
      return startActivityForResult('ExpoIntentLauncher', { action, ...params });
    },
  },

  ExpoSharing: {
    async shareAsync(uri: string, { mimeType }) {
      if (fakeActivities.resultCallbackByModule.has('ExpoSharing')) {
        throw createNativeError('ERR_SHARING_IN_PROGRESS', 'Another share request is being processed now.');
      }
      if (!uri.startsWith('file://') || !statFile(parseFileUri(uri))) {
        throw createNativeError('ERR_SHARING_INVALID_ARGS', 'Only readable local file URLs are supported');
      }
      const data = uri.replace('file://', `content://${APPLICATION_ID}.SharingFileProvider`);
      return startActivityForResult('ExpoSharing', {
        action: 'android.intent.action.SEND',
        data,
        type: mimeType,
      });
    },
  },

  ExpoNetwork: {
    getNetworkStateAsync: async () => networkState,
    addListener(_eventName: string, listener: (state: object) => void) {
      networkListeners.add(listener);
      return { remove: () => networkListeners.delete(listener) };
    },
  },

  ExpoSecureStore: {
    getValueWithKeyAsync: async (key: string) => secretByKey.get(key) ?? null,
    setValueWithKeyAsync: async (secret: string, key: string) => secretByKey.set(key, secret),
    deleteValueWithKeyAsync: async (key: string) => secretByKey.delete(key),
  },
};
