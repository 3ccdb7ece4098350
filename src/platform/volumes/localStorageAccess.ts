import { Directory } from 'expo-file-system';

import type { LocalStorageAccess, LocalVolume, TreePickResult } from '@/lib/device/LocalStorageAccess';
import { ROOT_PATH } from '@/lib/files/paths';

import { hasNativeErrorCode } from '../nativeErrors';
import { createReadOnlyProvider } from './createReadOnlyProvider';
import { hasWriteAccess } from './hasWriteAccess';
import { InternalStorageProvider } from './InternalStorageProvider';
import { listCardUuids } from './listCardUuids';
import { PathProvider } from './PathProvider';
import { SafProvider } from './SafProvider';
import { hasStoragePermission, requestStoragePermission } from './storagePermission';
import { createFileUri, getCardMountPath, parseDocumentUri } from './uris';

type CardAccess = Pick<LocalVolume, 'rootUri' | 'grantStatus' | 'provider'>;

/** A card's volume id is the UUID of its file system. */
export const localStorageAccess: LocalStorageAccess = {
  hasPermission: hasStoragePermission,
  requestPermission: requestStoragePermission,
  listVolumes,
  pickSdCardTree,
};

async function listVolumes(treeUriByVolumeId: Record<string, string>): Promise<LocalVolume[]> {
  const uuids = await listCardUuids();
  const cards = uuids.map(async (uuid): Promise<LocalVolume> => ({
    id: uuid,
    kind: 'sd',
    label: uuids.length === 1 ? 'SD card' : `SD card ${uuid}`,
    ...(await resolveCardAccess(uuid, treeUriByVolumeId[uuid])),
  }));
  return [createInternalVolume(), ...(await Promise.all(cards))];
}

function createInternalVolume(): LocalVolume {
  const provider = new InternalStorageProvider();
  return {
    id: provider.volumeId,
    kind: 'internal',
    label: 'Internal storage',
    rootUri: provider.getLocalUri(ROOT_PATH),
    grantStatus: 'granted',
    provider,
  };
}

async function resolveCardAccess(uuid: string, treeUri: string | undefined): Promise<CardAccess> {
  const mountPath = getCardMountPath(uuid);
  const rootUri = createFileUri(mountPath);
  const pathProvider = new PathProvider(uuid, mountPath);
  if (hasWriteAccess(mountPath)) return { rootUri, grantStatus: 'granted', provider: pathProvider };
  if (!treeUri) return { rootUri, grantStatus: 'missing', provider: createReadOnlyProvider(pathProvider) };

  const provider = new SafProvider(uuid, treeUri);
  return { rootUri: treeUri, grantStatus: (await provider.hasGrant()) ? 'granted' : 'revoked', provider };
}

async function pickSdCardTree(volumeId: string): Promise<TreePickResult> {
  try {
    // No initial URI: Expo cannot serialize it if Android destroys the activity behind the picker.
    const { uri } = await Directory.pickDirectoryAsync();
    const location = parseDocumentUri(uri);
    const isCardRoot = location?.uuid === volumeId && location.path === ROOT_PATH;
    return isCardRoot ? { outcome: 'granted', treeUri: uri } : { outcome: 'wrongDirectory' };
  } catch (error) {
    if (hasNativeErrorCode(error, 'ERR_PICKER_CANCELLED')) return { outcome: 'cancelled' };
    throw error;
  }
}
