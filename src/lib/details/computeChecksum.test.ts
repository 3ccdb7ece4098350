import { getItem } from '../../../dev/volumes/fileTrees';
import { createBucket } from '../../../test/support/createBucket';
import { createMemoryVolume } from '../../../test/support/volumes';
import { computeChecksum } from './computeChecksum';

const SHA_256_OF_ABC = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

async function createRemoteFile() {
  const provider = createBucket({ '/a:b.txt': 'abc' });
  return { item: await getItem(provider, '/a:b.txt'), provider, cacheVolume: await createMemoryVolume() };
}

describe('computeChecksum', () => {
  it('hashes a local file in place', async () => {
    const provider = await createMemoryVolume({ '/a.txt': 'abc' });
    const cacheVolume = await createMemoryVolume();

    const checksum = await computeChecksum(await getItem(provider, '/a.txt'), { provider, cacheVolume });

    expect(checksum).toBe(SHA_256_OF_ABC);
    expect(await cacheVolume.list('/')).toEqual([]);
  });

  it('hashes the given version of a remote file', async () => {
    const { item, ...volumes } = await createRemoteFile();
    volumes.provider.putObject(item.path, new Uint8Array(3));

    expect(await computeChecksum(item, volumes)).toBe(SHA_256_OF_ABC);
  });

  it('reports the progress of the download', async () => {
    const { item, ...volumes } = await createRemoteFile();
    const onProgress = jest.fn();

    await computeChecksum(item, { ...volumes, onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(3);
  });

  it('rejects with signal.reason when aborted during the download', async () => {
    const { item, ...volumes } = await createRemoteFile();
    const controller = new AbortController();
    const reason = new Error('Aborted during the download');
    const options = { ...volumes, signal: controller.signal, onProgress: () => controller.abort(reason) };

    await expect(computeChecksum(item, options)).rejects.toBe(reason);
  });
});
