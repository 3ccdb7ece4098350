import { FakeCloudProvider } from '../../../dev/volumes/FakeCloudProvider';
import { getItem, writeFileTree } from '../../../dev/volumes/fileTrees';
import { createMemoryVolume, readTextFile, readTextTree } from '../../../test/support/volumes';
import { downloadToCache } from './downloadToCache';
import { evictCachedFiles } from './evictCachedFiles';

async function createVolumes() {
  const provider = new FakeCloudProvider('bucket');
  await writeFileTree(provider, { '/a:b.txt': 'old' });
  return { provider, cacheVolume: await createMemoryVolume(), item: await getItem(provider, '/a:b.txt') };
}

describe('downloadToCache', () => {
  it('caches two versions of one name separately', async () => {
    const { item: olderItem, ...volumes } = await createVolumes();
    await writeFileTree(volumes.provider, { '/a:b.txt': 'new' });

    const olderPath = await downloadToCache(olderItem, volumes);
    const latestPath = await downloadToCache(await getItem(volumes.provider, '/a:b.txt'), volumes);

    expect(await readTextTree(volumes.cacheVolume)).toEqual({ [olderPath]: 'old', [latestPath]: 'new' });
  });

  it('does not read an unchanged file again', async () => {
    const { item, ...volumes } = await createVolumes();
    await downloadToCache(item, volumes);
    const readSpy = jest.spyOn(volumes.provider, 'read');

    await downloadToCache(item, volumes);

    expect(readSpy).not.toHaveBeenCalled();
  });

  it('replaces a partial file that process death left', async () => {
    const { item, ...volumes } = await createVolumes();
    const path = await downloadToCache(item, volumes);
    await writeFileTree(volumes.cacheVolume, { [path]: 'o' });

    await downloadToCache(item, volumes);

    expect(await readTextFile(volumes.cacheVolume, path)).toBe('old');
  });

  it('refuses a file that is larger than the cache', async () => {
    const { item, ...volumes } = await createVolumes();

    await expect(downloadToCache({ ...item, size: 1e9 + 1 }, volumes)).rejects.toMatchObject({
      code: 'tooLargeToOpen',
    });
  });
});

describe('evictCachedFiles', () => {
  it('deletes the oldest entries until the rest fit', async () => {
    const cacheVolume = await createMemoryVolume({ '/cache/new/a': '123', '/cache/old/a': '123' });
    await cacheVolume.setModifiedAt('/cache/old', 0);

    await evictCachedFiles(cacheVolume, '/cache', 5);

    expect(await readTextTree(cacheVolume)).toEqual({ '/cache/new/a': '123' });
  });
});
