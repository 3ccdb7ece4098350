import { expectVolumeError } from '../../../../test/contract/contractFixtures';
import { createFakeBucket } from '../../../../test/fakes/http/fakeRemotes';
import { createErrorResponse } from '../../../../test/fakes/http/FakeS3Server';
import { createEmptyResponse, createXmlResponse } from '../../../../test/fakes/http/responses';

describe('the region', () => {
  it.each([
    ['https://s3.eu-west-1.amazonaws.com', 'eu-west-1'],
    ['https://s3-us-gov-west-1.amazonaws.com', 'us-gov-west-1'],
    ['https://s3.us-west-004.backblazeb2.com', 'us-west-004'],
    ['http://[fd00::1]:9000', 'us-east-1'],
  ])('of %s is %s from the first request', async (endpoint, region) => {
    const { provider, recordMethods } = await createFakeBucket({}, { region }, { endpoint });

    expect(await recordMethods(() => provider.test())).toEqual(['GET']);
  });

  it('is learned once from the server', async () => {
    const { provider, recordMethods } = await createFakeBucket({}, { region: 'garage' });
    await provider.test();

    expect(await recordMethods(() => provider.test())).toEqual(['GET']);
  });

  it('selects the host when AWS redirects to it', async () => {
    const endpoint = 'https://s3.amazonaws.com';
    const { provider, requests, interceptRequests } = await createFakeBucket(
      {},
      { region: 'eu-west-1' },
      { endpoint },
    );
    interceptRequests(({ url }) =>
      url.startsWith(endpoint) ? createEmptyResponse(301, { 'x-amz-bucket-region': 'eu-west-1' }) : undefined,
    );

    await provider.test();

    expect(new URL(requests.at(-1).url).host).toBe('s3.eu-west-1.amazonaws.com');
  });
});

describe('the clock', () => {
  it.each([20, -20])('may be %i minutes off', async (minutes) => {
    const { provider } = await createFakeBucket({}, { clockOffsetMs: minutes * 60_000 });

    await expect(provider.test()).resolves.toBeUndefined();
  });

  it('is named when the server does not tell its time', async () => {
    const { provider, interceptRequests } = await createFakeBucket();
    interceptRequests(() => createErrorResponse(403, 'RequestTimeTooSkewed'));

    await expectVolumeError(provider.test(), 'clockSkew');
  });
});

it.each([
  ['ListBucketResult', '/docs/'],
  ['ListAllMyBucketsResult', '/photos/docs/'],
])(
  'on a host named after the bucket whose root is a %s, addresses a key as %s',
  async (rootName, expectedPath) => {
    const { provider, requests, interceptRequests } = await createFakeBucket(
      {},
      {},
      { endpoint: 'https://photos.s3.test' },
    );
    interceptRequests(({ url }) =>
      createXmlResponse(new URL(url).pathname === '/' ? `<${rootName}/>` : '<ListBucketResult/>'),
    );

    await provider.createDirectory('/docs');

    expect(new URL(requests.at(-1).url).pathname).toBe(expectedPath);
  },
);

it.each([200, 404])('fails its test with notS3 for an HTML page with status %i', async (status) => {
  const { provider, interceptRequests } = await createFakeBucket();
  interceptRequests(() => new Response('<html></html>', { status }));

  await expectVolumeError(provider.test(), 'notS3');
});
