import { AppRegistry } from 'react-native';

import { fakeActivities, fakeAppState } from './activities';
import { nativeState } from './nativeState';

/** The time between `startForegroundService` and the service's `startForeground`. */
export const SERVICE_START_DELAY_MS = 20;
/** For how long an app that has left the screen may still start a foreground service. */
const BACKGROUND_GRACE_PERIOD_MS = 5000;

function createInitialState() {
  return {
    state: 'stopped' as 'stopped' | 'starting' | 'running' | 'crashed',
    /** Makes `startForeground` fail after `start` has resolved, as when the daily time limit is used up. */
    isForegroundRefused: false,
    startOptions: [] as object[],
    notificationUpdates: [] as object[],
  };
}

export const fakeService = createInitialState();

export function resetFakeService() {
  Object.assign(fakeService, createInitialState());
}

/** The native module of react-native-background-actions. */
export const backgroundActionsModule = {
  addListener() {},
  removeListeners() {},

  async start(options) {
    const isPastGracePeriod = Date.now() - fakeActivities.appStateChangedAt > BACKGROUND_GRACE_PERIOD_MS;
    if (nativeState.apiLevel >= 31 && fakeAppState.currentState !== 'active' && isPastGracePeriod) {
      throw new Error('startForegroundService() not allowed due to mAllowStartForeground false');
    }
    fakeService.state = 'starting';
    fakeService.startOptions.push(options);
    setTimeout(() => enterForeground(options), SERVICE_START_DELAY_MS);
  },

  async updateNotification(options) {
    fakeService.notificationUpdates.push(options);
  },

  /** Android throws ForegroundServiceDidNotStartInTimeException for a service that stops while starting. */
  async stop() {
    fakeService.state = fakeService.state === 'starting' ? 'crashed' : 'stopped';
  },
};

function enterForeground(options) {
  if (fakeService.state !== 'starting') return;
  fakeService.state = fakeService.isForegroundRefused ? 'stopped' : 'running';
  if (fakeService.state === 'running') AppRegistry.startHeadlessTask(1, options.taskName, options);
}
