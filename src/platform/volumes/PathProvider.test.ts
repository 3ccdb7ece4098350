import '../../../test/fakes/native/setUpNativeModules';

import { getItem } from '../../../dev/volumes/fileTrees';
import { createTextContent, expectVolumeError } from '../../../test/contract/contractFixtures';
import { createInternalVolume } from '../../../test/fakes/native/localVolumes';
import { nativeState } from '../../../test/fakes/native/nativeState';
import { readTextTree } from '../../../test/support/volumes';

it('rejects a write with accessDenied without All files access', async () => {
  const provider = await createInternalVolume();
  nativeState.hasStoragePermission = false;

  await expectVolumeError(provider.write('/a.txt', createTextContent('a')), 'accessDenied');
});

it('rejects when mkdir fails silently', async () => {
  const provider = await createInternalVolume();
  nativeState.errnoByOperation.create = 'EIO';

  await expectVolumeError(provider.createDirectory('/docs'), 'io');
});

it('leaves only the source when a rename and its fallback copy both fail', async () => {
  const provider = await createInternalVolume({ '/a.txt': 'a' });
  nativeState.errnoByOperation = { rename: 'ENOSPC', write: 'ENOSPC' };

  await expectVolumeError(provider.rename(await getItem(provider, '/a.txt'), '/b.txt'), 'diskFull');

  expect(await readTextTree(provider)).toEqual({ '/a.txt': 'a' });
});
