import { File } from 'expo-file-system';
import { type IntentLauncherParams, startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';

import type { ExternalApps, ExternalFile } from '@/lib/device/ExternalApps';
import { VolumeError } from '@/lib/volumes/VolumeError';

import { hasNativeErrorCode, isActivityAlreadyStartedError, isActivityNotFoundError } from './nativeErrors';
import { createFileUri, getCardMountPath, parseDocumentUri } from './volumes/uris';

type OpenResult = 'opened' | 'noApp';

const ACTION_VIEW = 'android.intent.action.VIEW';
const FLAG_GRANT_READ_URI_PERMISSION = 1;
const FLAG_GRANT_WRITE_URI_PERMISSION = 2;

export function createExternalApps(): ExternalApps {
  /** A double tap joins the launch in progress. */
  const launchByUri = new Map<string, Promise<OpenResult>>();

  return {
    openFile(file, { isWritable }) {
      const launch =
        launchByUri.get(file.uri) ??
        launchViewer(file, isWritable).finally(() => launchByUri.delete(file.uri));
      launchByUri.set(file.uri, launch);
      return launch;
    },
    shareFile,
  };
}

async function launchViewer({ uri, mimeType }: ExternalFile, isWritable: boolean): Promise<OpenResult> {
  const file = getExistingFile(uri);
  const flags = FLAG_GRANT_READ_URI_PERMISSION | (isWritable ? FLAG_GRANT_WRITE_URI_PERMISSION : 0);
  try {
    await startViewActivity({ data: file.contentUri, type: mimeType, flags });
    return 'opened';
  } catch (error) {
    if (isActivityNotFoundError(error)) return 'noApp';
    if (isActivityAlreadyStartedError(error)) return previewFile(file, mimeType);
    throw error;
  }
}

/** `startActivityAsync` resolves only when the other app returns, so a change of app state marks the start. */
function startViewActivity(params: IntentLauncherParams): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const subscription = AppState.addEventListener('change', resolve);
    void startActivityAsync(ACTION_VIEW, params)
      .then(resolve, reject)
      .finally(() => subscription.remove());
  });
}

/** Opens read-only, but works while an earlier viewer is still open in another window. */
async function previewFile(file: File, mimeType: string): Promise<OpenResult> {
  if (!(await file.canPreview({ mimeType }))) return 'noApp';
  await file.preview({ mimeType });
  return 'opened';
}

async function shareFile({ uri, name, mimeType }: ExternalFile): Promise<void> {
  // expo-sharing rejects a content URI. A card that needs SAF for writing is still readable by path.
  const location = parseDocumentUri(uri);
  const fileUri = location ? createFileUri(getCardMountPath(location.uuid) + location.path) : uri;
  try {
    await shareAsync(getExistingFile(fileUri).uri, { mimeType, dialogTitle: name });
  } catch (error) {
    // After a double tap, the first call has already opened the share sheet.
    if (!hasNativeErrorCode(error, 'ERR_SHARING_IN_PROGRESS')) throw error;
  }
}

function getExistingFile(uri: string): File {
  const file = new File(uri);
  if (!file.exists) throw new VolumeError('notFound', `No file at uri=${uri}`);
  return file;
}
