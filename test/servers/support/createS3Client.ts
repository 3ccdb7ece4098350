import { S3Client } from '@/lib/volumes/s3/S3Client';

import { fetchWithNodeHttp } from './createNodeTransport';
import type { TestServer } from './TestServer';

/** For the requests that the app never sends: creating a bucket, or storing an object with special headers. */
export function createS3Client(connection: TestServer['connection']) {
  const account = {
    ...connection,
    volumeId: 'setup',
    rootPath: '/',
    getSecret: async () => connection.secret,
  };
  return new S3Client(account, {
    transport: { fetch: fetchWithNodeHttp },
    network: { isOnline: () => true },
  });
}
