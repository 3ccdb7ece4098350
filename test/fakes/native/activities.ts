import { EventEmitter } from 'node:events';

import { createNativeError } from './fakeErrors';

interface Intent {
  action: string;
  data?: string;
  type?: string;
  flags?: number;
}

const appStateEvents = new EventEmitter().setMaxListeners(0);

/** React Native's `AppState`. */
export const fakeAppState = {
  currentState: 'active',
  addEventListener(eventName: string, listener: (state: string) => void) {
    appStateEvents.on(eventName, listener);
    return { remove: () => appStateEvents.off(eventName, listener) };
  },
};

function createInitialState() {
  return {
    startedIntents: [] as Intent[],
    appStateChangedAt: 0,
    /** The actions and MIME types that no installed app handles. */
    unhandledValues: new Set<string>(),
    /** Each native module holds one promise until its activity returns. */
    resultCallbackByModule: new Map<string, (result: object) => void>(),
  };
}

export const fakeActivities = createInitialState();

export function resetFakeActivities() {
  Object.assign(fakeActivities, createInitialState());
  fakeAppState.currentState = 'active';
  appStateEvents.removeAllListeners();
}

export function setAppState(state: 'active' | 'background') {
  fakeAppState.currentState = state;
  fakeActivities.appStateChangedAt = Date.now();
  appStateEvents.emit('change', state);
}

export function hasViewer(mimeType: string) {
  return !fakeActivities.unhandledValues.has(mimeType);
}

export function startActivity(intent: Intent) {
  if (intent.data?.startsWith('file:')) {
    throw createNativeError('ERR_UNEXPECTED', `android.os.FileUriExposedException: ${intent.data}`);
  }
  if (fakeActivities.unhandledValues.has(intent.action) || !hasViewer(intent.type)) {
    throw createNativeError('ERR_UNEXPECTED', 'android.content.ActivityNotFoundException: No Activity found');
  }
  fakeActivities.startedIntents.push(intent);
  setAppState('background');
}

export function startActivityForResult(moduleName: string, intent: Intent) {
  return new Promise((resolve) => {
    startActivity(intent);
    fakeActivities.resultCallbackByModule.set(moduleName, resolve);
  });
}

/** Resolves once another app's activity covers the app. */
export async function waitForActivity() {
  if (fakeAppState.currentState === 'active') await EventEmitter.once(appStateEvents, 'change');
}

/** The user closes the other app. */
export function finishActivity() {
  for (const deliverResult of fakeActivities.resultCallbackByModule.values())
    deliverResult({ resultCode: 0 });
  fakeActivities.resultCallbackByModule.clear();
  setAppState('active');
}
