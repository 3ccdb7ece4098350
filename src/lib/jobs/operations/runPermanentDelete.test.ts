import { writeFileTree } from '../../../../dev/volumes/fileTrees';
import { runDeleteJob } from '../../../../test/support/jobs';
import { failCall } from '../../../../test/support/providerFaults';
import { readTextTree } from '../../../../test/support/volumes';
import { createVolume, VOLUME_VARIANTS } from '../../../../test/support/volumeVariants';

describe('permanent delete', () => {
  it.each(VOLUME_VARIANTS)('removes a tree and nothing else from a %s', async (variant) => {
    const volume = await createVolume(variant, { '/x/.a': 'a', '/x/y/b': 'b', '/xy': 'kept' });

    await runDeleteJob(volume, ['/x'], { isPermanent: true });

    expect(await readTextTree(volume)).toEqual({ '/xy': 'kept' });
  });

  it('removes only the chosen version of an object', async () => {
    const volume = await createVolume('versionedBucket', { '/a': 'v1' }, { '/a': 'v2' });

    await runDeleteJob(volume, ['/a'], { isPermanent: true });

    expect(await readTextTree(volume)).toEqual({ '/a': 'v1' });
  });

  it('uses the recursive delete of a volume that has one', async () => {
    const volume = await createVolume('share', { '/x/a': 'a' });
    volume.deleteRecursively = jest.fn(async () => {});

    await runDeleteJob(volume, ['/x'], { isPermanent: true });

    expect(volume.deleteRecursively).toHaveBeenCalledTimes(1);
  });

  it('spares a new file at an already deleted path when it is tried again', async () => {
    const volume = failCall(
      await createVolume('share', { '/a': 'a', '/b': 'b' }),
      'delete',
      2,
      'serverError',
    );
    const { harness, job } = await runDeleteJob(volume, ['/a', '/b'], { isPermanent: true });
    await writeFileTree(volume, { '/a': 'new' });

    await harness.retryJob(job.id);

    expect(await readTextTree(volume)).toEqual({ '/a': 'new' });
  });
});
