import { writeFile } from 'node:fs/promises';

import { SHARE_LOGIN } from '../../../dev/testLogins';
import { createServerDirectory, findFreeAddress, startServerProcess } from './serverProcess';
import { formatUserEntry } from './startApache';
import type { TestServer } from './TestServer';

const TEMP_PATH_NAMES = ['client_body', 'fastcgi', 'proxy', 'scgi', 'uwsgi'];

/** nginx with the dav-ext module, serving a share at its root. It omits dot files from listings. */
export async function startNginx(): Promise<TestServer> {
  const directory = await createServerDirectory('nginx');
  const address = await findFreeAddress();
  const endpoint = `http://${address}`;
  await writeFile(`${directory}/users`, formatUserEntry('Basic'));
  await writeFile(`${directory}/nginx.conf`, formatConfig(address));

  const args = ['-p', directory, '-c', 'nginx.conf', '-e', 'stderr'];
  const server = await startServerProcess({ program: 'nginx', args, directory, readyUrl: endpoint });
  return { ...server, connection: { kind: 'share', endpoint, container: '', ...SHARE_LOGIN } };
}

function formatConfig(address: string) {
  return `
    load_module /usr/lib/nginx/modules/ngx_http_dav_ext_module.so;
    daemon off;
    pid state/nginx.pid;
    events {}
    http {
      access_log off;
      ${TEMP_PATH_NAMES.map((name) => `${name}_temp_path state/${name};`).join('\n')}
      server {
        listen ${address};
        root data;
        client_max_body_size 0;
        auth_basic dav;
        auth_basic_user_file users;
        dav_methods PUT DELETE MKCOL COPY MOVE;
        dav_ext_methods PROPFIND OPTIONS;
      }
    }
  `;
}
