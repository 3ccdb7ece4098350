import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import https from 'node:https';

import { WRONG_SECRET } from '../../dev/testLogins';
import { expectVolumeError } from '../contract/contractFixtures';
import { findProgram } from '../support/findProgram';
import { SERVER_KINDS } from './support/serverKinds';
import { findFreeAddress, listenOnLoopback, LOOPBACK_HOST } from './support/serverProcess';
import { connectToServer, setUpServer } from './support/serverVolumes';
import { startApache } from './support/startApache';
import { startMinio } from './support/startMinio';

/** One PEM text that holds a new key and its certificate. */
function createSelfSignedCertificate() {
  const args = `req -x509 -newkey rsa:2048 -nodes -keyout - -subj /CN=test -addext subjectAltName=IP:${LOOPBACK_HOST}`;
  return execFileSync(findProgram('openssl'), args.split(' '), { stdio: 'pipe' });
}

describe.each(SERVER_KINDS)('the connection test on $name', ({ startServer }) => {
  const server = setUpServer(startServer);

  it('names a wrong secret', async () => {
    await expectVolumeError(connectToServer(server, { secret: WRONG_SECRET }).test(), 'accessDenied');
  });

  it('names a missing bucket or path', async () => {
    const overrides =
      server.connection.kind === 'cloud' ? { container: 'missing' } : { rootPath: '/missing' };

    await expectVolumeError(connectToServer(server, overrides).test(), 'containerNotFound');
  });
});

describe.each([
  { kind: 'share', startServer: startApache, startOtherServer: startMinio, expectedCode: 'notWebDav' },
  { kind: 'bucket', startServer: startMinio, startOtherServer: startApache, expectedCode: 'notS3' },
])('the connection test of a $kind', ({ startServer, startOtherServer, expectedCode }) => {
  const server = setUpServer(startServer);
  const otherServer = setUpServer(startOtherServer);
  const testEndpoint = (endpoint: string) => connectToServer(server, { endpoint }).test();

  it('names a server of the other protocol', async () => {
    await expectVolumeError(testEndpoint(otherServer.connection.endpoint), expectedCode);
  });

  it('names a closed port', async () => {
    await expectVolumeError(testEndpoint(`http://${await findFreeAddress()}`), 'unreachable');
  });

  it('names a port without TLS', async () => {
    await expectVolumeError(
      testEndpoint(server.connection.endpoint.replace('http:', 'https:')),
      'tlsHandshake',
    );
  });

  it('names an untrusted certificate, and sends that server no request', async () => {
    const pem = createSelfSignedCertificate();
    const handleRequest = jest.fn();
    const tlsServer = https.createServer({ key: pem, cert: pem }, handleRequest).unref();
    const port = await listenOnLoopback(tlsServer);

    await expectVolumeError(testEndpoint(`https://${LOOPBACK_HOST}:${port}`), 'certificate');

    expect(handleRequest).not.toHaveBeenCalled();
    await once(tlsServer.close(), 'close');
  });
});
