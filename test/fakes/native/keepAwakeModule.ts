import { createNativeError } from './fakeErrors';

const activeTags = new Set<string>();

/** The activity's window. Tests assign null to destroy the activity, and call `createFakeWindow` for a new one. */
export const fakeScreen = { window: createFakeWindow() as { keepsScreenOn: boolean } | null };

export function createFakeWindow() {
  return { keepsScreenOn: false };
}

export function resetFakeScreen() {
  activeTags.clear();
  fakeScreen.window = createFakeWindow();
}

function getWindow() {
  if (fakeScreen.window) return fakeScreen.window;
  throw createNativeError('ERR_MISSING_ACTIVITY', 'The current activity is no longer available');
}

/** Follows ExpoKeepAwakeManager.kt, which changes the window's flag only for the first and the last tag. */
export const keepAwakeModule = {
  async activate(tag: string) {
    const window = getWindow();
    if (activeTags.size === 0) window.keepsScreenOn = true;
    activeTags.add(tag);
  },

  async deactivate(tag: string) {
    const window = getWindow();
    if (activeTags.delete(tag) && activeTags.size === 0) window.keepsScreenOn = false;
  },
};
