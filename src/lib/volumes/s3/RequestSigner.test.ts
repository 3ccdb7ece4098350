import { createHash } from 'node:crypto';

import { AWS_EXAMPLE_LOGIN } from '../../../../dev/testLogins';
import { formatTimestamp, RequestSigner } from './RequestSigner';

const CREDENTIALS = {
  accessKey: AWS_EXAMPLE_LOGIN.username,
  secretKey: AWS_EXAMPLE_LOGIN.secret,
  region: 'us-east-1',
};

/** From "Signature Calculations for the Authorization Header" in the Amazon S3 API reference. */
const AWS_EXAMPLES = [
  {
    method: 'GET',
    target: '/test.txt',
    headers: { range: 'bytes=0-9' },
    expectedSignature: 'f0e8bdb87c964420e857bd35b5d6ed310bd44f0170aba48dd91039c6036bdb41',
  },
  {
    method: 'PUT',
    target: '/test%24file.text',
    headers: { date: 'Fri, 24 May 2013 00:00:00 GMT', 'x-amz-storage-class': 'REDUCED_REDUNDANCY' },
    body: 'Welcome to Amazon S3.',
    expectedSignature: '98ad721746da40c64f1a55b78f14c238d841ea1380cd77a1b5971af0ece108bd',
  },
  {
    method: 'GET',
    target: '/?lifecycle=',
    expectedSignature: 'fea454ca298b7da1c68078a5d1bdbfbbe0d65c699e0f91ac7a200a0136783543',
  },
  {
    method: 'GET',
    target: '/?max-keys=2&prefix=J',
    expectedSignature: '34b48302e7b5fa45bde8084f4b7868a86f0a534bc59db6670ed5711ef69dc6f7',
  },
];

function createRequest({ method, target, headers = {}, body = '' }) {
  const commonHeaders = {
    host: 'examplebucket.s3.amazonaws.com',
    'x-amz-content-sha256': createHash('sha256').update(body).digest('hex'),
    'x-amz-date': formatTimestamp(Date.UTC(2013, 4, 24)),
  };
  return { method, target, headers: { ...commonHeaders, ...headers } };
}

it.each(AWS_EXAMPLES)('signs $method $target as AWS does', ({ expectedSignature, ...example }) => {
  const authorization = new RequestSigner().createAuthorization(createRequest(example), CREDENTIALS);

  expect(authorization).toContain(`Signature=${expectedSignature}`);
});

it.each([
  ['the date', { 'x-amz-date': '20130523T235959Z' }, {}],
  ['the region', {}, { region: 'eu-west-1' }],
])('derives a new signing key when %s changes', (_description, headers, credentials) => {
  const [example] = AWS_EXAMPLES;
  const signer = new RequestSigner();
  signer.createAuthorization(createRequest({ ...example, headers }), { ...CREDENTIALS, ...credentials });

  expect(signer.createAuthorization(createRequest(example), CREDENTIALS)).toContain(
    example.expectedSignature,
  );
});
