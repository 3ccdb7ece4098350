import { ExternalStorageDirectoryPath } from '@dr.pogodin/react-native-fs';
import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { PermissionsAndroid } from 'react-native';

import { isAtLeastAndroid } from '../isAtLeastAndroid';
import { isActivityAlreadyStartedError, isActivityNotFoundError } from '../nativeErrors';
import { hasWriteAccess } from './hasWriteAccess';

const { READ_EXTERNAL_STORAGE, WRITE_EXTERNAL_STORAGE } = PermissionsAndroid.PERMISSIONS;
const PACKAGE_URI = `package:${applicationId}`;

export async function hasStoragePermission(): Promise<boolean> {
  if (isAtLeastAndroid(11)) return hasWriteAccess(ExternalStorageDirectoryPath);
  return PermissionsAndroid.check(WRITE_EXTERNAL_STORAGE);
}

export async function requestStoragePermission(): Promise<boolean> {
  try {
    await (isAtLeastAndroid(11) ? openAllFilesAccessSettings() : requestRuntimePermissions());
  } catch (error) {
    // After a double tap, the first call has already opened the settings page.
    if (!isActivityAlreadyStartedError(error)) throw error;
  }
  return hasStoragePermission();
}

async function openAllFilesAccessSettings(): Promise<void> {
  try {
    await startActivityAsync(ActivityAction.MANAGE_APP_ALL_FILES_ACCESS_PERMISSION, { data: PACKAGE_URI });
  } catch (error) {
    // Some vendors ship only the list of all apps.
    if (!isActivityNotFoundError(error)) throw error;
    await startActivityAsync(ActivityAction.MANAGE_ALL_FILES_ACCESS_PERMISSION);
  }
}

async function requestRuntimePermissions(): Promise<void> {
  const results = await PermissionsAndroid.requestMultiple([READ_EXTERNAL_STORAGE, WRITE_EXTERNAL_STORAGE]);
  if (results[WRITE_EXTERNAL_STORAGE] === PermissionsAndroid.RESULTS.NEVER_ASK_AGAIN) {
    await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, { data: PACKAGE_URI });
  }
}
