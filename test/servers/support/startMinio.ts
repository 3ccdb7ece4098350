import { CLOUD_LOGIN } from '../../../dev/testLogins';
import { createS3Client } from './createS3Client';
import { createServerDirectory, findFreeAddress, startServerProcess } from './serverProcess';
import type { TestServer } from './TestServer';

const VERSIONING_CONFIGURATION =
  '<VersioningConfiguration><Status>Enabled</Status></VersioningConfiguration>';

/** MinIO with one empty bucket, `photos`. It allows requests from any browser origin. */
export async function startMinio({ isVersioned = false } = {}): Promise<TestServer> {
  const address = await findFreeAddress();
  const connection = {
    kind: 'cloud',
    endpoint: `http://${address}`,
    container: 'photos',
    ...CLOUD_LOGIN,
  } as const;
  const server = await startServerProcess({
    program: 'minio',
    args: ['server', '--address', address, 'data'],
    env: {
      MINIO_ROOT_USER: CLOUD_LOGIN.username,
      MINIO_ROOT_PASSWORD: CLOUD_LOGIN.secret,
      MINIO_BROWSER: 'off',
      MINIO_CALLHOME_ENABLE: 'off',
      MINIO_UPDATE: 'off',
    },
    directory: await createServerDirectory('minio'),
    readyUrl: `${connection.endpoint}/minio/health/cluster`,
    async setUp() {
      const client = createS3Client(connection);
      await client.send('PUT', '');
      if (isVersioned)
        await client.send('PUT', '', { query: { versioning: '' }, body: VERSIONING_CONFIGURATION });
    },
  });
  return { ...server, connection };
}
