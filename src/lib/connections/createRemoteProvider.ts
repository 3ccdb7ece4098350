import type { RemoteEnvironment } from '@/lib/volumes/http/RemoteEnvironment';
import { S3Provider } from '@/lib/volumes/s3/S3Provider';
import { VolumeError } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';
import { WebDavProvider } from '@/lib/volumes/webdav/WebDavProvider';

import type { Connection, SecretReader } from './Connection';

/**
 * Sends no request. Calls reject with `offline` while the network is down, and with `secretMissing` when the
 * secret is lost. The provider keeps the secret once it has read it, so an edited connection needs a new provider.
 */
export function createRemoteProvider(
  connection: Connection,
  readSecret: SecretReader,
  environment: RemoteEnvironment,
): VolumeProvider {
  let secret: string | null = null;

  async function getSecret(): Promise<string> {
    secret ??= await readSecret();
    if (secret === null)
      throw new VolumeError('secretMissing', `No secret for connectionId=${connection.id}`);
    return secret;
  }

  const account = { ...connection, volumeId: connection.id, getSecret };
  return connection.kind === 'share'
    ? new WebDavProvider(account, environment)
    : new S3Provider(account, environment);
}
