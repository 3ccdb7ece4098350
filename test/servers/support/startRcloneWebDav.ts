import { SHARE_LOGIN } from '../../../dev/testLogins';
import { createServerDirectory, findFreeAddress, startServerProcess } from './serverProcess';
import type { TestServer } from './TestServer';

/** `rclone serve webdav`, with a share at its root. An interrupted PUT leaves a partial file there. */
export async function startRcloneWebDav(): Promise<TestServer> {
  const directory = await createServerDirectory('rclone');
  const address = await findFreeAddress();
  const endpoint = `http://${address}`;
  const server = await startServerProcess({
    program: 'rclone',
    args: ['serve', 'webdav', 'data', '--addr', address],
    env: { RCLONE_USER: SHARE_LOGIN.username, RCLONE_PASS: SHARE_LOGIN.secret },
    directory,
    readyUrl: endpoint,
  });
  return { ...server, connection: { kind: 'share', endpoint, container: '', ...SHARE_LOGIN } };
}
