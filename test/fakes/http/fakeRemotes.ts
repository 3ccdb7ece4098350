import type { Connection } from '@/lib/connections/Connection';
import { createRemoteProvider } from '@/lib/connections/createRemoteProvider';

import { createFetchTransport } from '../../../dev/http/createFetchTransport';
import { CLOUD_LOGIN, SHARE_LOGIN } from '../../../dev/testLogins';
import { type FileTree, readFileBytes, writeFileTree } from '../../../dev/volumes/fileTrees';
import { MemoryProvider } from '../../../dev/volumes/MemoryProvider';
import { FAKE_BUCKET_NAME, FakeS3Server } from './FakeS3Server';
import { FakeWebDavServer } from './FakeWebDavServer';
import type { RequestHandler } from './responses';

/** Intercepts the provider's requests to the server. Returning undefined forwards the request. */
type Interceptor = (
  request: Request,
  forward: RequestHandler,
) => Response | undefined | Promise<Response | undefined>;

type ConnectionOverrides = Partial<Connection> & { secret?: string | null };

/** The real WebDAV provider on a `FakeWebDavServer` that holds `tree`. */
export async function createFakeShare(
  tree: FileTree = {},
  { omitsDotFiles = false, ...overrides }: { omitsDotFiles?: boolean } & ConnectionOverrides = {},
) {
  const server = new FakeWebDavServer({ omitsDotFiles });
  const connection = {
    kind: 'share',
    endpoint: 'https://nas.test',
    container: 'dav',
    ...SHARE_LOGIN,
  } as const;
  return { server, ...(await connectToServer(server.handleRequest, { ...connection, ...overrides }, tree)) };
}

/** The real S3 provider on a `FakeS3Server` that holds `tree`. */
export async function createFakeBucket(
  tree: FileTree = {},
  serverOptions: ConstructorParameters<typeof FakeS3Server>[0] = {},
  overrides: ConnectionOverrides = {},
) {
  const server = new FakeS3Server(serverOptions);
  const connection = {
    kind: 'cloud',
    endpoint: 'https://s3.test',
    container: FAKE_BUCKET_NAME,
    ...CLOUD_LOGIN,
  } as const;
  return { server, ...(await connectToServer(server.handleRequest, { ...connection, ...overrides }, tree)) };
}

/** A `RemoteEnvironment` whose requests go to `fetch` and whose cache is in memory. */
export function createFakeEnvironment(fetch: (url: string, init: RequestInit) => Promise<Response>) {
  const { cacheVolume, ...fileAccess } = createMemoryCache();
  return {
    transport: createFetchTransport({ fetch, ...fileAccess }),
    cacheVolume,
    network: { isOnline: () => true },
  };
}

/** A cache volume, and the access to its files by URI that a transport needs. */
export function createMemoryCache() {
  const cacheVolume = Object.assign(new MemoryProvider('cache'), {
    getLocalUri: (path: string) => `cache:${path}`,
  });
  const getPath = (uri: string) => uri.replace('cache:', '');
  return {
    cacheVolume,
    readFile: (uri: string) => readFileBytes(cacheVolume, getPath(uri)),
    writeFile: (uri: string, bytes: Uint8Array) => writeFileTree(cacheVolume, { [getPath(uri)]: bytes }),
  };
}

async function connectToServer(
  handleRequest: RequestHandler,
  { secret, ...fields }: ConnectionOverrides,
  tree: FileTree,
) {
  const requests: Request[] = [];
  let interceptor: Interceptor | undefined;
  const environment = createFakeEnvironment(async (url, init) => {
    const request = new Request(url, init);
    requests.push(request);
    return (await interceptor?.(request, handleRequest)) ?? handleRequest(request);
  });
  const connection = { id: fields.kind, rootPath: '/', ...fields } as Connection;
  const provider = createRemoteProvider(connection, async () => secret, environment);
  await writeFileTree(provider, tree);
  requests.length = 0;

  function interceptRequests(newInterceptor: Interceptor) {
    interceptor = newInterceptor;
  }

  /** The methods of the requests that `action` sends. */
  async function recordMethods(action: () => Promise<unknown>) {
    const startIndex = requests.length;
    await action();
    return requests.slice(startIndex).map((request) => request.method);
  }
  return { ...environment, provider, requests, interceptRequests, recordMethods };
}

/** Lets the server handle the first request that matches, then fails it as a dropped connection does. */
export function dropFirstResponse(isMatch: (request: Request) => boolean): Interceptor {
  let hasDropped = false;
  return async (request, forward) => {
    if (hasDropped || !isMatch(request)) return undefined;
    hasDropped = true;
    await forward(request);
    throw new Error('unexpected end of stream');
  };
}
