import { getItem, writeFileTree } from '../../../../dev/volumes/fileTrees';
import { runDeleteJob } from '../../../../test/support/jobs';
import { readTextTree } from '../../../../test/support/volumes';
import { createVolume } from '../../../../test/support/volumeVariants';

async function trashFile() {
  const volume = await createVolume('localVolume', { '/x/y/a.txt': 'a' });
  const { harness } = await runDeleteJob(volume, ['/x/y/a.txt']);
  const restoreAll = () => harness.runJob({ op: 'restore', entries: harness.trash.getEntries() });
  return { volume, harness, restoreAll };
}

describe('restore', () => {
  it('restores the item and removes its entry', async () => {
    const { volume, harness, restoreAll } = await trashFile();

    await restoreAll();

    expect(await readTextTree(volume)).toEqual({ '/x/y/a.txt': 'a', '/.trash': null });
    expect(harness.trash.getEntries()).toEqual([]);
  });

  it('recreates missing parents', async () => {
    const { volume, harness, restoreAll } = await trashFile();
    await runDeleteJob(volume, ['/x'], { harness, isPermanent: true });

    await restoreAll();

    expect(await readTextTree(volume, '/x')).toEqual({ '/x/y/a.txt': 'a' });
  });

  it('keeps both when the name is taken, and reports it under the original path', async () => {
    const { volume, restoreAll } = await trashFile();
    await writeFileTree(volume, { '/x/y/a.txt': 'new' });

    const job = await restoreAll();

    expect(await readTextTree(volume, '/x')).toEqual({ '/x/y/a.txt': 'new', '/x/y/a (2).txt': 'a' });
    expect(job.outcomes).toMatchObject([{ path: '/x/y/a.txt', kind: 'renamed', newName: 'a (2).txt' }]);
  });

  it('uses a keep-both directory when the original parent is now a file', async () => {
    const { volume, restoreAll } = await trashFile();
    await volume.delete(await getItem(volume, '/x/y'));
    await writeFileTree(volume, { '/x/y': 'file' });

    await restoreAll();

    expect(await readTextTree(volume, '/x')).toEqual({ '/x/y': 'file', '/x/y (2)/a.txt': 'a' });
  });

  it('restores a file into its directory when both are restored together', async () => {
    const { volume, harness, restoreAll } = await trashFile();
    await runDeleteJob(volume, ['/x'], { harness });

    await restoreAll();

    expect(await readTextTree(volume)).toEqual({ '/x/y/a.txt': 'a', '/.trash': null });
  });

  it('drops the entry without an error when another app has removed the item', async () => {
    const { volume, harness, restoreAll } = await trashFile();
    await volume.delete(await getItem(volume, harness.trash.getEntries()[0].trashPath));

    const job = await restoreAll();

    expect([job.state, harness.trash.getEntries()]).toEqual(['done', []]);
  });
});
