import { localStorageAccess } from '@/platform/volumes/localStorageAccess';

import { type FileTree, writeFileTree } from '../../../dev/volumes/fileTrees';
import { grantTree } from './documentFile';
import { CARD_UUID, nativeState, insertCard } from './nativeState';

/** The real provider of the fake device's internal storage. */
export function createInternalVolume(tree: FileTree = {}) {
  return createVolume('internal', {}, tree);
}

/** The real provider of a card that is writable by path. */
export function createPathCardVolume(tree: FileTree = {}) {
  insertCard();
  return createVolume(CARD_UUID, {}, tree);
}

/** The real provider of a card on Android 10, with a grant for its root. */
export function createSafCardVolume(tree: FileTree = {}) {
  nativeState.apiLevel = 29;
  insertCard();
  return createVolume(CARD_UUID, { [CARD_UUID]: grantTree() }, tree);
}

async function createVolume(volumeId: string, treeUriByVolumeId: Record<string, string>, tree: FileTree) {
  const volumes = await localStorageAccess.listVolumes(treeUriByVolumeId);
  const { provider } = volumes.find((volume) => volume.id === volumeId);
  await writeFileTree(provider, tree);
  return provider;
}
