import { createHash, createHmac } from 'node:crypto';

import { CLOUD_LOGIN } from '../../../dev/testLogins';

const AUTHORIZATION = /^AWS4-HMAC-SHA256 Credential=(.+?)\/(.+?), ?SignedHeaders=(.+?), ?Signature=(\w+)$/;
const MAX_CLOCK_SKEW_MS = 15 * 60_000;

/** The S3 error code for a request that `CLOUD_LOGIN` did not sign correctly. Shares no code with the app's signer. */
export function findSignatureError(request: Request, region: string, serverTime: number): string | null {
  const [, accessKey, scope, headerNames, signature] =
    AUTHORIZATION.exec(request.headers.get('authorization')) ?? [];
  const timestamp = request.headers.get('x-amz-date');
  if (!signature || !timestamp) return 'AccessDenied';
  if (accessKey !== CLOUD_LOGIN.username) return 'InvalidAccessKeyId';
  if (scope !== `${timestamp.slice(0, 8)}/${region}/s3/aws4_request`) return 'AuthorizationHeaderMalformed';
  if (Math.abs(parseTimestamp(timestamp) - serverTime) > MAX_CLOCK_SKEW_MS) return 'RequestTimeTooSkewed';

  const requestHash = createHash('sha256').update(createCanonicalRequest(request, headerNames)).digest('hex');
  const stringToSign = `AWS4-HMAC-SHA256\n${timestamp}\n${scope}\n${requestHash}`;
  const expectedSignature = [...scope.split('/'), stringToSign].reduce(
    (key, message) => createHmac('sha256', key).update(message).digest(),
    Buffer.from(`AWS4${CLOUD_LOGIN.secret}`),
  );
  return signature === expectedSignature.toString('hex') ? null : 'SignatureDoesNotMatch';
}

function createCanonicalRequest({ method, url, headers }: Request, headerNames: string) {
  const { host, pathname, searchParams } = new URL(url);
  const path = pathname.split('/').map((segment) => encodeStrictly(decodeURIComponent(segment)));
  const query = [...searchParams.keys()]
    .sort()
    .map((name) => `${name}=${encodeStrictly(searchParams.get(name))}`);
  const headerLines = headerNames
    .split(';')
    .map((name) => `${name}:${name === 'host' ? host : headers.get(name)}\n`);
  return [
    method,
    path.join('/'),
    query.join('&'),
    headerLines.join(''),
    headerNames,
    headers.get('x-amz-content-sha256'),
  ].join('\n');
}

function encodeStrictly(text: string) {
  return text.replace(/[^\w.~-]/gu, (character) =>
    Buffer.from(character).toString('hex').toUpperCase().replace(/../g, '%$&'),
  );
}

function parseTimestamp(timestamp: string) {
  return Date.parse(timestamp.replace(/(....)(..)(..)T(..)(..)/, '$1-$2-$3T$4:$5:'));
}
