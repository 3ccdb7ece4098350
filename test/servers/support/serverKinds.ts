import { S3_DECLARATION, WEBDAV_DECLARATION } from '../../contract/remoteDeclarations';
import { startApache } from './startApache';
import { startGarage } from './startGarage';
import { startMinio } from './startMinio';
import { startNginx } from './startNginx';
import { startRcloneWebDav } from './startRcloneWebDav';

export const BUCKET_SERVER_KINDS = [
  { name: 'MinIO', startServer: startMinio, declaration: S3_DECLARATION },
  {
    name: 'MinIO with versioning',
    startServer: () => startMinio({ isVersioned: true }),
    declaration: { ...S3_DECLARATION, isVersioned: true },
  },
  { name: 'Garage', startServer: startGarage, declaration: S3_DECLARATION },
];

export const SERVER_KINDS = [
  { name: 'Apache', startServer: startApache, declaration: WEBDAV_DECLARATION },
  {
    name: 'Apache with Digest',
    startServer: () => startApache({ authType: 'Digest' }),
    declaration: WEBDAV_DECLARATION,
  },
  { name: 'nginx', startServer: startNginx, declaration: { ...WEBDAV_DECLARATION, omitsDotFiles: true } },
  { name: 'rclone', startServer: startRcloneWebDav, declaration: WEBDAV_DECLARATION },
  ...BUCKET_SERVER_KINDS,
];
