import { WRONG_SECRET } from '../../../dev/testLogins';
import { expectVolumeError } from '../../../test/contract/contractFixtures';
import { createFakeBucket, createFakeShare } from '../../../test/fakes/http/fakeRemotes';

describe.each([
  ['share', (overrides = {}) => createFakeShare({}, overrides)],
  ['bucket', (overrides = {}) => createFakeBucket({}, {}, overrides)],
])('a %s', (_kind, createRemote) => {
  it('rejects with offline, and sends nothing, while the network is down', async () => {
    const { provider, network, requests } = await createRemote();
    network.isOnline = () => false;

    await expectVolumeError(provider.list('/'), 'offline');

    expect(requests).toEqual([]);
  });

  it.each([
    ['secretMissing', { secret: null }],
    ['accessDenied', { secret: WRONG_SECRET }],
    ['accessDenied', { username: 'unknown' }],
    ['containerNotFound', { container: 'missing' }],
  ])('fails its test with %s for %j', async (expectedCode, overrides) => {
    const { provider } = await createRemote(overrides);

    await expectVolumeError(provider.test(), expectedCode);
  });
});
