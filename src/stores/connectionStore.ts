import { createStore, type StoreApi } from 'zustand';

import type { DevicePlatform } from '@/DevicePlatform';
import type { Connection } from '@/lib/connections/Connection';
import type { ConnectionFields } from '@/lib/connections/connectionForm';
import { createId } from '@/lib/storage/createId';
import type { KeyValueStore } from '@/lib/storage/KeyValueStore';
import { loadStoredValue, saveStoredValue } from '@/lib/storage/storedValues';

import type { Persistence } from './createPersistence';
import { CONNECTION_KEY_PREFIX, getConnectionFormat } from './storedFormats';
import type { VolumeStore } from './volumeStore';

const LAST_OK_RESOLUTION_MS = 60_000;

export interface SaveOptions {
  /** The connection being edited, which keeps its stored secret when `secret` is empty. */
  connectionId: string | undefined;
  signal: AbortSignal;
}

export interface ConnectionStore extends StoreApi<{ connections: Connection[] }> {
  findConnection(connectionId: string | undefined): Connection | undefined;
  /** Tests the connection first. When the test rejects, nothing has been saved. A changed root gets a new id. */
  saveConnection(fields: ConnectionFields, options: SaveOptions): Promise<Connection>;
  /** Also deletes its secret. */
  deleteConnection(connection: Connection): Promise<void>;
  /** Updates `lastOkAt` when `volumeId` belongs to a connection. */
  recordSuccess(volumeId: string): void;
}

export async function loadConnectionStore(
  platform: DevicePlatform,
  persistence: Persistence,
  volumes: VolumeStore,
): Promise<ConnectionStore> {
  const { keyValueStore, secretStore } = platform;
  const store = createStore<{ connections: Connection[] }>(() => ({ connections: [] }));

  function findConnection(connectionId: string | undefined): Connection | undefined {
    return store.getState().connections.find(({ id }) => id === connectionId);
  }

  function getOtherConnections(connectionId: string): Connection[] {
    return store.getState().connections.filter(({ id }) => id !== connectionId);
  }

  function setConnection(connection: Connection): void {
    const connections = [...getOtherConnections(connection.id), connection];
    store.setState({ connections: connections.sort((first, second) => first.createdAt - second.createdAt) });
  }

  function mountConnection(connection: Connection): void {
    const { id, kind, name, endpoint, secretRef } = connection;
    const provider = platform.createRemoteProvider(connection, () => secretStore.getSecret(secretRef));
    volumes.mountVolume({
      id,
      kind,
      label: name,
      rootUri: endpoint,
      writable: true,
      hasTrash: false,
      provider,
    });
    setConnection(connection);
  }

  for (const connection of await loadConnections(keyValueStore)) mountConnection(connection);

  return {
    ...store,
    findConnection,
    async saveConnection({ secret: typedSecret, ...fields }, { connectionId, signal }) {
      const editedConnection = findConnection(connectionId);
      const keepsSecret = editedConnection && typedSecret === '';
      const secret = keepsSecret ? await secretStore.getSecret(editedConnection.secretRef) : typedSecret;
      const identity =
        editedConnection && hasSameRoot(editedConnection, fields) ? editedConnection : createIdentity();
      const connection = { ...identity, ...fields, lastOkAt: Date.now() };
      await platform
        .createRemoteProvider(connection, async () => secret)
        .test({ signal, isInteractive: true });
      signal.throwIfAborted();

      // The record goes first: a record without a secret asks for it again, but an orphaned secret stays forever.
      await saveStoredValue(keyValueStore, getConnectionFormat(connection.id), connection);
      if (secret !== null) await secretStore.setSecret(connection.secretRef, secret);
      mountConnection(connection);
      return connection;
    },
    async deleteConnection({ id, secretRef }) {
      await secretStore.deleteSecret(secretRef);
      await keyValueStore.removeItem(getConnectionFormat(id).key);
      store.setState({ connections: getOtherConnections(id) });
      volumes.unmountVolume(id);
    },
    recordSuccess(volumeId) {
      const connection = findConnection(volumeId);
      if (!connection || Date.now() - (connection.lastOkAt ?? 0) < LAST_OK_RESOLUTION_MS) return;
      const updatedConnection = { ...connection, lastOkAt: Date.now() };
      setConnection(updatedConnection);
      persistence.saveValue(getConnectionFormat(connection.id), updatedConnection);
    },
  };
}

/** With another root, the paths that jobs, favorites and the clipboard hold would address other files. */
function hasSameRoot(connection: Connection, fields: Pick<Connection, 'container' | 'rootPath'>): boolean {
  return connection.container === fields.container && connection.rootPath === fields.rootPath;
}

function createIdentity(): Pick<Connection, 'id' | 'secretRef' | 'createdAt'> {
  const id = `remote-${createId()}`;
  return { id, secretRef: `secret.${id}`, createdAt: Date.now() };
}

/** Each connection has its own key, so a corrupt one does not affect the others. */
async function loadConnections(keyValueStore: KeyValueStore): Promise<Connection[]> {
  const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(CONNECTION_KEY_PREFIX));
  const connections = await Promise.all(
    keys.map((key) =>
      loadStoredValue(keyValueStore, getConnectionFormat(key.slice(CONNECTION_KEY_PREFIX.length))),
    ),
  );
  return connections.filter((connection) => connection !== null);
}
