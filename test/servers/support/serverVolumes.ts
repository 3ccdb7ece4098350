import type { Connection } from '@/lib/connections/Connection';
import { createRemoteProvider } from '@/lib/connections/createRemoteProvider';
import { createId } from '@/lib/storage/createId';
import { collectBytes, createByteContent } from '@/lib/volumes/chunks';

import { type FileTree, writeFileTree } from '../../../dev/volumes/fileTrees';
import { createMemoryCache } from '../../fakes/http/fakeRemotes';
import { createNodeTransport } from './createNodeTransport';
import type { TestServer } from './TestServer';

export type ConnectionOverrides = Partial<Connection> & { secret?: string; isOnline?: () => boolean };

/** Runs a server for the enclosing `describe`. The returned object is filled in once the server has started. */
export function setUpServer(startServer: () => Promise<TestServer>) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startServer());
  });
  afterAll(() => server.stop?.());
  return server;
}

/** The app's real provider for `server`. */
export function connectToServer(
  server: Pick<TestServer, 'connection'>,
  { isOnline = () => true, ...overrides }: ConnectionOverrides = {},
) {
  const { secret, ...connection } = { id: createId(), rootPath: '/', ...server.connection, ...overrides };
  const { cacheVolume, readFile, writeFile } = createMemoryCache();
  const transport = createNodeTransport({
    openFile: async (uri) => createByteContent(await readFile(uri)),
    writeFile: async (uri, chunks) => writeFile(uri, await collectBytes(chunks)),
  });
  return createRemoteProvider(connection, async () => secret, {
    transport,
    cacheVolume,
    network: { isOnline },
  });
}

/** A volume that holds only `tree`. Its root is the new directory `/<volumeId>` on the server. */
export async function createServerVolume(server: TestServer, tree: FileTree = {}) {
  const id = createId();
  await connectToServer(server).createDirectory(`/${id}`);
  const volume = connectToServer(server, { id, rootPath: `/${id}` });
  await writeFileTree(volume, tree);
  return volume;
}

/** A second connection to the directory of a volume from `createServerVolume`. */
export function connectToVolume(
  server: TestServer,
  { volumeId }: { volumeId: string },
  overrides?: ConnectionOverrides,
) {
  return connectToServer(server, { rootPath: `/${volumeId}`, ...overrides });
}
