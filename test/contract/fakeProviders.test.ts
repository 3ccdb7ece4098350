import { FakeCloudProvider } from '../../dev/volumes/FakeCloudProvider';
import { MemoryProvider } from '../../dev/volumes/MemoryProvider';
import { describeProviderContract } from './describeProviderContract';

describeProviderContract('MemoryProvider', () => new MemoryProvider('memory'), {
  capabilities: ['setModifiedAt', 'computeSha256'],
  hasFatRestrictions: true,
});

describeProviderContract(
  'MemoryProvider with POSIX name rules',
  () => new MemoryProvider('memory', { isCaseSensitive: true, hasFatRestrictions: false }),
  { capabilities: ['setModifiedAt', 'computeSha256'], isCaseSensitive: true },
);

for (const isVersioned of [true, false]) {
  describeProviderContract(
    `FakeCloudProvider with isVersioned=${isVersioned}`,
    () => new FakeCloudProvider('bucket', { isVersioned, pageSize: 2 }),
    {
      capabilities: ['copy', 'listRecursively', 'isVersioningEnabled'],
      hasAtomicWrite: true,
      isCaseSensitive: true,
      isVersioned,
      unsupportedRenames: ['directory'],
    },
  );
}
