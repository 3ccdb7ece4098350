import { nativeState } from './nativeState';

function createInitialState() {
  return {
    /** The user's answer to each prompt. */
    promptResult: 'granted' as 'granted' | 'denied' | 'never_ask_again',
    requestedPermissions: [] as string[],
  };
}

export const fakePermissions = createInitialState();

export function resetFakePermissions() {
  Object.assign(fakePermissions, createInitialState());
}

/** React Native's `PermissionsAndroid` module. From Android 11, it neither reflects nor grants storage access. */
export const permissionsModule = {
  checkPermission: async () => nativeState.apiLevel < 30 && nativeState.hasStoragePermission,

  requestPermission: async (permission: string) => showPrompt(permission),

  requestMultiplePermissions: async (permissions: string[]) =>
    Object.fromEntries(permissions.map((permission) => [permission, showPrompt(permission)])),
};

function showPrompt(permission: string) {
  fakePermissions.requestedPermissions.push(permission);
  if (permission === 'android.permission.WRITE_EXTERNAL_STORAGE' && nativeState.apiLevel < 30) {
    nativeState.hasStoragePermission = fakePermissions.promptResult === 'granted';
  }
  return fakePermissions.promptResult;
}
