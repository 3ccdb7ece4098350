import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import { SHARE_LOGIN } from '../../../dev/testLogins';
import { createServerDirectory, findFreeAddress, startServerProcess } from './serverProcess';
import type { TestServer } from './TestServer';

type AuthType = 'Basic' | 'Digest';

const MODULE_DIRECTORY = '/usr/lib/apache2/modules';
const MODULES =
  'mpm_event alias auth_basic auth_digest authn_core authn_file authz_core authz_user dav dav_fs dir headers rewrite';
const REALM = 'dav';

/** Apache's mod_dav, with the share `dav` and the CORS headers that the browser preview needs. */
export async function startApache({ authType = 'Basic' }: { authType?: AuthType } = {}): Promise<TestServer> {
  const directory = await createServerDirectory('apache');
  const address = await findFreeAddress();
  const endpoint = `http://${address}`;
  await writeFile(`${directory}/users`, formatUserEntry(authType));
  await writeFile(`${directory}/httpd.conf`, formatConfig(directory, address, authType));

  const args = ['-d', directory, '-f', 'httpd.conf', '-DFOREGROUND'];
  const server = await startServerProcess({ program: 'apache2', args, directory, readyUrl: endpoint });
  return { ...server, connection: { kind: 'share', endpoint, container: 'dav', ...SHARE_LOGIN } };
}

/** A line of an htpasswd or an htdigest file. */
export function formatUserEntry(authType: AuthType) {
  const { username, secret } = SHARE_LOGIN;
  if (authType === 'Basic') return `${username}:{SHA}${createHash('sha1').update(secret).digest('base64')}\n`;
  return `${username}:${REALM}:${createHash('md5').update(`${username}:${REALM}:${secret}`).digest('hex')}\n`;
}

function formatConfig(directory: string, address: string, authType: AuthType) {
  const moduleLines = MODULES.split(' ').map(
    (name) => `LoadModule ${name}_module ${MODULE_DIRECTORY}/mod_${name}.so`,
  );
  return `
    ${moduleLines.join('\n')}
    Listen ${address}
    ServerName ${address}
    User www-data
    Group www-data
    PidFile state/httpd.pid
    DefaultRuntimeDir state
    ErrorLog state/error.log
    MaxKeepAliveRequests 0
    LimitRequestBody 0

    DavLockDB state/locks
    Alias /dav "${directory}/data"
    <Directory "${directory}/data">
      Dav On
      DirectoryIndex disabled
      AuthType ${authType}
      AuthName ${REALM}
      AuthUserFile users
      Require valid-user
    </Directory>

    Header always set Access-Control-Allow-Origin "*"
    Header always set Access-Control-Allow-Methods "*"
    Header always set Access-Control-Allow-Headers "*, Authorization"
    Header always set Access-Control-Expose-Headers "*"
    RewriteEngine On
    RewriteCond %{REQUEST_METHOD} OPTIONS
    RewriteRule ^ - [R=204]
  `;
}
