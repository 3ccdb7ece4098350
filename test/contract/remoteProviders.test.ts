import { createFakeBucket, createFakeShare } from '../fakes/http/fakeRemotes';
import { describeProviderContract } from './describeProviderContract';
import { S3_DECLARATION, WEBDAV_DECLARATION } from './remoteDeclarations';

describeProviderContract(
  'WebDavProvider',
  async () => (await createFakeShare()).provider,
  WEBDAV_DECLARATION,
);

for (const isVersioned of [true, false]) {
  describeProviderContract(
    `S3Provider with isVersioned=${isVersioned}`,
    async () => (await createFakeBucket({}, { isVersioned, maxPageSize: 2 })).provider,
    { ...S3_DECLARATION, isVersioned },
  );
}
