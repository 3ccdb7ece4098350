import { AppState } from 'react-native';

type AndroidAppState = 'active' | 'background';

/** Calls `listener` each time that the app enters `expectedState`. Returns the function that unsubscribes. */
export function subscribeToAppState(expectedState: AndroidAppState, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === expectedState) listener();
  });
  return () => subscription.remove();
}

/** Resolves the next time that the app enters `expectedState`. */
export function waitForAppState(expectedState: AndroidAppState): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = subscribeToAppState(expectedState, () => {
      unsubscribe();
      resolve();
    });
  });
}
