import '../../../test/fakes/native/setUpNativeModules';

import { describeProviderContract } from '../../../test/contract/describeProviderContract';
import { createInternalVolume, createSafCardVolume } from '../../../test/fakes/native/localVolumes';
import { CacheProvider } from './CacheProvider';

const SAF_CAPABILITIES = ['deleteRecursively', 'getLocalUri', 'computeSha256', 'scanMedia'];
const PATH_CAPABILITIES = [...SAF_CAPABILITIES, 'getUsage', 'setModifiedAt'];

describeProviderContract('InternalStorageProvider', () => createInternalVolume(), {
  capabilities: PATH_CAPABILITIES,
  hasFatRestrictions: true,
});

describeProviderContract('CacheProvider', () => new CacheProvider(), {
  capabilities: PATH_CAPABILITIES,
  isCaseSensitive: true,
});

describeProviderContract('SafProvider', () => createSafCardVolume(), {
  capabilities: SAF_CAPABILITIES,
  hasFatRestrictions: true,
  unsupportedRenames: ['otherParent'],
});
