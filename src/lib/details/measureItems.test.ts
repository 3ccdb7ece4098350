import { getItem, writeFileTree } from '../../../dev/volumes/fileTrees';
import { createBucket } from '../../../test/support/createBucket';
import { failListing, interceptListing } from '../../../test/support/listingFaults';
import { createMemoryVolume } from '../../../test/support/volumes';
import { measureItems } from './measureItems';

const TREE = { '/a.txt': '1', '/d/.env': '22', '/d/e/b.txt': '4444' };

describe('measureItems', () => {
  it('totals files and the contents of directories, hidden files included', async () => {
    const provider = await createMemoryVolume(TREE);

    const measurement = await measureItems(provider, await provider.list('/'));

    expect(measurement).toMatchObject({ state: 'done', byteCount: 7, fileCount: 3, directoryCount: 1 });
  });

  it('leaves out the trash and temporary files', async () => {
    const provider = await createMemoryVolume({ '/.trash/1/a': '1', '/0123456789abcdef.bifold-tmp': '2' });

    const measurement = await measureItems(provider, [await getItem(provider, '/')]);

    expect(measurement).toMatchObject({ byteCount: 0, fileCount: 0, directoryCount: 0 });
  });

  it('counts older versions', async () => {
    const bucket = createBucket({ '/d/a': '1' });
    await writeFileTree(bucket, { '/d/a': '22' });

    const measurement = await measureItems(bucket, await bucket.list('/'));

    expect(measurement).toMatchObject({ byteCount: 3, fileCount: 2, olderVersionCount: 1 });
  });

  it('counts an unreadable directory and totals the rest', async () => {
    const provider = await createMemoryVolume(TREE);
    failListing(provider, '/d/e', 'accessDenied');

    const measurement = await measureItems(provider, await provider.list('/'));

    expect(measurement).toMatchObject({ state: 'done', byteCount: 3, unreadableDirectoryCount: 1 });
  });

  it('keeps the totals so far when aborted', async () => {
    const provider = await createMemoryVolume(TREE);
    const controller = new AbortController();
    interceptListing(provider, '/d/e', () => controller.abort());

    const measurement = await measureItems(provider, await provider.list('/'), { signal: controller.signal });

    expect(measurement).toMatchObject({ state: 'stopped', byteCount: 3 });
  });
});
