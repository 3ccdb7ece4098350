import '../../../test/fakes/native/setUpNativeModules';

import { getItem } from '../../../dev/volumes/fileTrees';
import { createTextContent, expectVolumeError } from '../../../test/contract/contractFixtures';
import { fileAccessModule } from '../../../test/fakes/native/fileAccessModule';
import { createSafCardVolume } from '../../../test/fakes/native/localVolumes';
import { readTextTree } from '../../../test/support/volumes';

afterEach(() => jest.restoreAllMocks());

it('deletes the numbered document that Android creates when another app takes the name first', async () => {
  const provider = await createSafCardVolume({ '/a.txt': 'other app' });
  jest.spyOn(provider, 'stat').mockResolvedValueOnce(null);

  await expectVolumeError(provider.write('/a.txt', createTextContent('new')), 'alreadyExists');

  expect(await readTextTree(provider)).toEqual({ '/a.txt': 'other app' });
});

it('resolves when Android reports a failure for a rename that it performed', async () => {
  const provider = await createSafCardVolume({ '/a.txt': 'a' });
  const { mv } = fileAccessModule;
  jest.spyOn(fileAccessModule, 'mv').mockImplementationOnce(async (uri, newName) => {
    await mv(uri, newName);
    throw new Error('Failed to rename');
  });

  await provider.rename(await getItem(provider, '/a.txt'), '/b.txt');

  expect(await readTextTree(provider)).toEqual({ '/b.txt': 'a' });
});
