import { collectBytes } from '@/lib/volumes/chunks';

import { runCopyJob, runMoveJob } from '../../../../test/support/jobs';
import { failCall } from '../../../../test/support/providerFaults';
import { readTextTree } from '../../../../test/support/volumes';
import { createVolume } from '../../../../test/support/volumeVariants';
import { CONFLICT_POLICIES } from '../JobRequest';

const VERSIONS_AS_FILES = { '/x/a.txt': 'v3', '/x/a (2).txt': 'v2', '/x/a (3).txt': 'v1' };

function createBucketWithVersions() {
  return createVolume('versionedBucket', { '/x/a.txt': 'v1' }, { '/x/a.txt': 'v2' }, { '/x/a.txt': 'v3' });
}

/** Newest first. */
async function readVersions(volume) {
  const items = await volume.list('/x');
  return Promise.all(
    items.map(async (item) => new TextDecoder().decode(await collectBytes(volume.read(item)))),
  );
}

describe('versions of one key', () => {
  it.each(
    CONFLICT_POLICIES.flatMap((policy) => [
      ['localVolume', policy],
      ['bucket', policy],
    ]),
  )('are all copied to a %s under %s, and the newest keeps the name', async (variant, conflictPolicy) => {
    const destination = await createVolume(variant);

    await runCopyJob({ source: await createBucketWithVersions(), destination, conflictPolicy });

    expect(await readTextTree(destination)).toEqual(VERSIONS_AS_FILES);
  });

  it('gives the name to the newest in whichever order they were selected', async () => {
    const source = await createBucketWithVersions();
    const destination = await createVolume('localVolume');

    await runCopyJob({ source, destination, sources: (await source.list('/x')).reverse() });

    expect(await readTextTree(destination)).toMatchObject({ '/a.txt': 'v3' });
  });

  it('keep their order in a versioned bucket', async () => {
    const destination = await createVolume('versionedBucket');

    await runCopyJob({ source: await createBucketWithVersions(), destination });

    expect(await readVersions(destination)).toEqual(['v3', 'v2', 'v1']);
  });

  it('keep their order in a versioned bucket when one fails and is tried again', async () => {
    const destination = failCall(await createVolume('versionedBucket'), 'write', 2, 'serverError');
    const { harness, job } = await runMoveJob({ source: await createBucketWithVersions(), destination });

    await harness.retryJob(job.id);

    expect(await readVersions(destination)).toEqual(['v3', 'v2', 'v1']);
  });

  it('keep their order in a versioned bucket when the lookup of a selected one fails', async () => {
    const bucket = await createBucketWithVersions();
    const destination = await createVolume('versionedBucket', { '/x': null });
    const source = failCall(bucket, 'stat', 2, 'serverError');
    const { harness, job } = await runCopyJob({
      source,
      destination,
      sources: await bucket.list('/x'),
      destinationPath: '/x',
    });

    await harness.retryJob(job.id);

    expect(await readVersions(destination)).toEqual(['v3', 'v2', 'v1']);
  });

  it('do not overwrite the newest when an older one is tried again', async () => {
    const source = await createBucketWithVersions();
    const destination = failCall(await createVolume('localVolume'), 'write', 2, 'io');
    const { harness, job } = await runMoveJob({ source, destination, conflictPolicy: 'overwrite' });

    await harness.retryJob(job.id);

    expect(await readTextTree(destination)).toEqual(VERSIONS_AS_FILES);
  });

  it('stay at the source of a move when they are excluded', async () => {
    const source = await createBucketWithVersions();
    const destination = await createVolume('localVolume');

    await runMoveJob({ source, destination, excludesOlderVersions: true });

    expect([await readVersions(source), await readVersions(destination)]).toEqual([['v2', 'v1'], ['v3']]);
  });

  it('stay excluded when a move is tried again after the newest has been moved', async () => {
    const source = failCall(await createBucketWithVersions(), 'delete', 2, 'serverError');
    const destination = await createVolume('localVolume');
    const { harness, job } = await runMoveJob({ source, destination, excludesOlderVersions: true });

    await harness.retryJob(job.id);

    expect(await readVersions(source)).toEqual(['v2', 'v1']);
  });

  it('stay at the source of a move when their copy failed', async () => {
    const source = await createBucketWithVersions();

    await runMoveJob({ source, destination: failCall(await createVolume('localVolume'), 'write', 2, 'io') });

    expect(await readVersions(source)).toEqual(['v2']);
  });

  it('stay at the source when only another one is moved', async () => {
    const source = await createBucketWithVersions();
    const [, middleVersion] = await source.list('/x');

    await runMoveJob({ source, destination: await createVolume('localVolume'), sources: [middleVersion] });

    expect(await readVersions(source)).toEqual(['v3', 'v1']);
  });
});

describe('an older version that overwrites its own key', () => {
  async function restoreOldestVersion(bucket) {
    const sources = (await bucket.list('/x')).slice(-1);
    await runCopyJob({
      source: bucket,
      destination: bucket,
      sources,
      destinationPath: '/x',
      conflictPolicy: 'overwrite',
    });
  }

  it('becomes the latest version', async () => {
    const bucket = await createBucketWithVersions();

    await restoreOldestVersion(bucket);

    expect(await readTextTree(bucket)).toEqual({ '/x/a.txt': 'v1' });
    expect(await readVersions(bucket)).toEqual(['v1', 'v3', 'v2', 'v1']);
  });

  it('gets a keep-both name while versioning is suspended', async () => {
    const bucket = await createBucketWithVersions();
    bucket.isVersioningEnabled = async () => false;

    await restoreOldestVersion(bucket);

    expect(await readTextTree(bucket)).toEqual({ '/x/a.txt': 'v3', '/x/a (2).txt': 'v1' });
  });
});
