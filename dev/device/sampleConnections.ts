import type { Connection } from '@/lib/connections/Connection';
import type { KeyValueStore } from '@/lib/storage/KeyValueStore';
import { saveStoredValue } from '@/lib/storage/storedValues';
import { getConnectionFormat } from '@/stores/storedFormats';

import { CLOUD_LOGIN, SHARE_LOGIN } from '../testLogins';

export const SAMPLE_SHARE: Connection = {
  id: 'share',
  kind: 'share',
  name: 'Home NAS',
  endpoint: 'https://nas.example',
  container: 'home',
  rootPath: '/',
  username: SHARE_LOGIN.username,
  secretRef: 'secret.share',
  createdAt: 1,
  lastOkAt: null,
};

export const SAMPLE_BUCKET: Connection = {
  id: 'bucket',
  kind: 'cloud',
  name: 'Work bucket',
  endpoint: 'https://s3.example',
  container: 'work',
  rootPath: '/',
  username: CLOUD_LOGIN.username,
  secretRef: 'secret.bucket',
  createdAt: 2,
  lastOkAt: null,
};

export const SAMPLE_SECRETS = {
  [SAMPLE_SHARE.secretRef]: SHARE_LOGIN.secret,
  [SAMPLE_BUCKET.secretRef]: CLOUD_LOGIN.secret,
};

export async function saveSampleConnections(keyValueStore: KeyValueStore): Promise<void> {
  for (const connection of [SAMPLE_SHARE, SAMPLE_BUCKET]) {
    await saveStoredValue(keyValueStore, getConnectionFormat(connection.id), connection);
  }
}
