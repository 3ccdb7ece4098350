import { exists, getAllExternalFilesDirs } from '@dr.pogodin/react-native-fs';
import { File } from 'expo-file-system';

import { getCardMountPath } from './uris';

const MOUNT_TABLE_URI = 'file:///proc/self/mounts';

/** A file system UUID is hexadecimal, which excludes `/storage/emulated` and `/storage/self`. */
const CARD_PATH = /^\/storage\/([0-9a-f-]+)(?:\/|$)/i;

/**
 * The mounted SD cards and USB drives. Neither source suffices: `getAllExternalFilesDirs` omits USB drives and
 * rejects while any volume is unmounted, and the mount table is not a public API.
 */
export async function listCardUuids(): Promise<string[]> {
  const results = await Promise.allSettled([getAllExternalFilesDirs(), readMountTableFields()]);
  const paths = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  const uuids = [...new Set(paths.flatMap((path) => CARD_PATH.exec(path)?.[1] ?? []))].sort();
  const isVisible = await Promise.all(uuids.map((uuid) => exists(getCardMountPath(uuid))));
  return uuids.filter((_uuid, index) => isVisible[index]);
}

async function readMountTableFields(): Promise<string[]> {
  return (await new File(MOUNT_TABLE_URI).text()).split(/\s/);
}
