import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export interface ScreenWakeLock {
  /** While the lock is held, the screen does not time out. Rejects when the app has no activity. */
  setHeld(shouldHold: boolean): Promise<void>;
}

export function createScreenWakeLock(): ScreenWakeLock {
  let isHeld = false;

  return {
    async setHeld(shouldHold) {
      if (shouldHold === isHeld) return;
      isHeld = shouldHold;
      // The library's tag outlives a destroyed activity, and activation does nothing while the tag is set.
      await deactivateKeepAwake();
      if (isHeld) await activateKeepAwakeAsync();
    },
  };
}
