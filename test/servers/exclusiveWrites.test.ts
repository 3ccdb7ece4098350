import { createByteContent } from '@/lib/volumes/chunks';
import { MIN_PART_BYTE_COUNT } from '@/lib/volumes/s3/uploadObject';

import { expectVolumeError } from '../contract/contractFixtures';
import { readTextTree } from '../support/volumes';
import { createServerVolume, setUpServer } from './support/serverVolumes';
import { startMinio } from './support/startMinio';

// Garage ignores If-None-Match.
describe.each([false, true])('MinIO with isVersioned=%s', (isVersioned) => {
  const server = setUpServer(() => startMinio({ isVersioned }));

  it.each([1, MIN_PART_BYTE_COUNT, MIN_PART_BYTE_COUNT + 1])(
    'keeps an existing object on an exclusive write of %i bytes',
    async (byteCount) => {
      const volume = await createServerVolume(server, { '/a': 'old' });
      const content = createByteContent(new Uint8Array(byteCount));

      await expectVolumeError(volume.write('/a', content, { isExclusive: true }), 'alreadyExists');

      expect(await readTextTree(volume)).toEqual({ '/a': 'old' });
    },
  );
});
