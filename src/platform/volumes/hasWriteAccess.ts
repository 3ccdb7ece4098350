import { Directory } from 'expo-file-system';

import { TEMPORARY_NAME_SUFFIX } from '@/lib/files/visibility';
import { createId } from '@/lib/storage/createId';

import { findVolumeErrorCode } from '../nativeErrors';
import { createFileUri } from './uris';

/** Creates and deletes a file, because no library exposes `Environment.isExternalStorageManager`. */
export function hasWriteAccess(mountPath: string): boolean {
  const probeName = `.${createId()}${TEMPORARY_NAME_SUFFIX}`;
  try {
    new Directory(createFileUri(mountPath)).createFile(probeName, null).delete();
    return true;
  } catch (error) {
    // Android checks the permission before it allocates, and a full volume must stay open for deleting.
    return findVolumeErrorCode(error) === 'diskFull';
  }
}
