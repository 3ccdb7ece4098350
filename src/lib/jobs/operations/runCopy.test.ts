import { getItem, writeFileTree } from '../../../../dev/volumes/fileTrees';
import { interceptCall, interceptCalls } from '../../../../test/support/interceptCalls';
import { createJobHarness, createTransferRequest, getItems, runCopyJob } from '../../../../test/support/jobs';
import {
  createInjectedError,
  failCall,
  recordCalls,
  writeFirstHalf,
} from '../../../../test/support/providerFaults';
import { readTextTree } from '../../../../test/support/volumes';
import { createVolume, VOLUME_VARIANTS } from '../../../../test/support/volumeVariants';

function failHalfway(volume, code) {
  return interceptCall(volume, 'write', 1, async (call) => {
    await writeFirstHalf(call);
    throw createInjectedError(code);
  });
}

describe('copy', () => {
  it.each(VOLUME_VARIANTS)('copies hidden files and empty directories to a %s', async (variant) => {
    const tree = { '/x/.env': 'secret', '/x/empty': null, '/x/y/a.txt': 'a', '/x/zero': '' };
    const destination = await createVolume(variant);

    await runCopyJob({ source: await createVolume('localVolume', tree), destination });

    expect(await readTextTree(destination)).toEqual(tree);
  });

  it.each(VOLUME_VARIANTS)('leaves unusual names unchanged on a %s', async (variant) => {
    const names = ['a b', 'a%20b', '#1', 'a+b', 'a&b', '[a]', '🎉', 'e\u0301', 'שלום'];
    const tree = Object.fromEntries(names.map((name) => [`/${name}.txt`, name]));
    const destination = await createVolume(variant);

    await runCopyJob({ source: await createVolume('share', tree), destination });

    expect(await readTextTree(destination)).toEqual(tree);
  });

  it('copies a user’s file that has the extension of temporary files', async () => {
    const tree = { '/x/notes.bifold-tmp': 'notes' };
    const destination = await createVolume('localVolume');

    await runCopyJob({ source: await createVolume('localVolume', tree), destination });

    expect(await readTextTree(destination)).toEqual(tree);
  });

  it('reports its totals and only the paths that it created', async () => {
    const source = await createVolume('localVolume', { '/x/new.txt': '123', '/x/old.txt': '45' });
    const destination = await createVolume('localVolume', { '/x/old.txt': 'old' });

    const { job } = await runCopyJob({ source, destination, conflictPolicy: 'overwrite' });

    expect(job).toMatchObject({ state: 'done', filesTotal: 2, bytesTotal: 5, createdPaths: ['/x/new.txt'] });
  });

  it.each(['/x', '/x/a.txt'])('keeps the date of %s', async (path) => {
    const source = await createVolume('localVolume', { '/x/a.txt': 'a' });
    const destination = await createVolume('localVolume');
    await source.setModifiedAt(path, Date.UTC(2020, 0, 1));

    await runCopyJob({ source, destination });

    expect((await getItem(destination, path)).modifiedAt).toBe(Date.UTC(2020, 0, 1));
  });

  it('succeeds when the destination refuses to set a date', async () => {
    const source = await createVolume('localVolume', { '/a.txt': 'a' });
    const destination = failCall(await createVolume('localVolume'), 'setModifiedAt', 1, 'io');

    expect((await runCopyJob({ source, destination })).job.state).toBe('done');
  });

  it('copies the other items and reports one that was deleted after it was selected', async () => {
    const source = await createVolume('localVolume', { '/a': 'a', '/b': 'b' });
    const destination = await createVolume('localVolume');
    const sources = await getItems(source, ['/a', '/b']);
    await source.delete(sources[0]);

    const { job } = await runCopyJob({ source, destination, sources });

    expect(await readTextTree(destination)).toEqual({ '/b': 'b' });
    expect(job).toMatchObject({
      state: 'failed',
      outcomes: [{ path: '/a', kind: 'failed', error: 'notFound' }],
    });
  });

  it('reports an unreadable directory and copies the rest', async () => {
    const source = interceptCalls(
      await createVolume('localVolume', { '/x/locked/a': 'a', '/x/b': 'b' }),
      (call) =>
        call.path === '/x/locked' ? Promise.reject(createInjectedError('accessDenied')) : call.callOriginal(),
    );
    const destination = await createVolume('localVolume');

    const { job } = await runCopyJob({ source, destination });

    expect(await readTextTree(destination)).toEqual({ '/x/b': 'b' });
    expect(job.outcomes).toEqual([{ path: '/x/locked', kind: 'failed', error: 'accessDenied' }]);
  });

  it('copies the new content of a file that changes after the scan', async () => {
    const volume = await createVolume('localVolume', { '/a.txt': 'old' });
    const source = interceptCall(volume, 'read', 1, async (call) => {
      await writeFileTree(volume, { '/a.txt': 'much newer' });
      return call.callOriginal();
    });
    const destination = await createVolume('localVolume');

    await runCopyJob({ source, destination });

    expect(await readTextTree(destination)).toEqual({ '/a.txt': 'much newer' });
  });

  it('keeps the old file when an overwrite fails halfway', async () => {
    const source = await createVolume('localVolume', { '/a.txt': 'new content' });
    const destination = failHalfway(await createVolume('localVolume', { '/a.txt': 'old' }), 'io');

    await runCopyJob({ source, destination, conflictPolicy: 'overwrite' });

    expect(await readTextTree(destination)).toEqual({ '/a.txt': 'old' });
  });

  it.each(['diskFull', 'fileTooLarge'])('names the cause %s and leaves no partial file', async (code) => {
    const source = await createVolume('localVolume', { '/a.txt': 'content' });
    const destination = failHalfway(await createVolume('localVolume'), code);

    const { job } = await runCopyJob({ source, destination });

    expect(job.error).toBe(code);
    expect(await readTextTree(destination)).toEqual({});
  });

  it('refuses before writing when the known free space is too small', async () => {
    const source = await createVolume('localVolume', { '/x/a': '123', '/x/b': '456' });
    const destination = await createVolume('localVolume');
    destination.getUsage = async () => ({ freeBytes: 5, totalBytes: 100 });

    const { job } = await runCopyJob({ source, destination });

    expect(job.error).toBe('diskFull');
    expect(await readTextTree(destination)).toEqual({});
  });

  it('does not count files that it will skip against the free space', async () => {
    const source = await createVolume('localVolume', { '/x/a': '123', '/x/b': '456' });
    const destination = await createVolume('localVolume', { '/x/a': '123' });
    destination.getUsage = async () => ({ freeBytes: 5, totalBytes: 100 });

    expect((await runCopyJob({ source, destination, conflictPolicy: 'skip' })).job.state).toBe('done');
  });

  it('copies each source to its own path below sourceRootPath', async () => {
    const source = await createVolume('localVolume', {
      '/DCIM/a': 'a',
      '/DCIM/2024/05/b': 'b',
      '/DCIM/2024/c': 'c',
    });
    const destination = await createVolume('share', { '/Backup/2024/d': 'd' });
    const paths = ['/DCIM/a', '/DCIM/2024/05/b'];

    await runCopyJob({ source, destination, paths, sourceRootPath: '/DCIM', destinationPath: '/Backup' });

    expect(await readTextTree(destination)).toEqual({
      '/Backup/a': 'a',
      '/Backup/2024/05/b': 'b',
      '/Backup/2024/d': 'd',
    });
  });

  it('copies /a into /ab', async () => {
    const volume = await createVolume('localVolume', { '/a/f': 'f', '/ab': null });

    await runCopyJob({ source: volume, destination: volume, paths: ['/a'], destinationPath: '/ab' });

    expect(await readTextTree(volume)).toEqual({ '/a/f': 'f', '/ab/a/f': 'f' });
  });

  it('refuses /a into /A/b on a case-insensitive volume', async () => {
    const volume = await createVolume('localVolume', { '/a/b': null });
    const request = await createTransferRequest({
      source: volume,
      destination: volume,
      destinationPath: '/A/b',
    });

    expect(() => createJobHarness([volume]).queue.enqueueJob(request)).toThrow(
      expect.objectContaining({ code: 'destinationInsideSource' }),
    );
  });

  it.each(['share', 'bucket'])('copies within a %s without reading the content', async (variant) => {
    const { volume, getCalls } = recordCalls(await createVolume(variant, { '/a.txt': 'a' }));

    const { job } = await runCopyJob({ source: volume, destination: volume });

    expect(job.createdPaths).toEqual(['/a (2).txt']);
    expect(getCalls('read')).toEqual([]);
  });

  it('passes the local URI of the source to the destination', async () => {
    const source = await createVolume('localVolume', { '/a.txt': 'a' });
    source.getLocalUri = (path) => `file://${path}`;
    const { volume: destination, getCalls } = recordCalls(await createVolume('share'));

    await runCopyJob({ source, destination });

    expect(getCalls('write')[0].args[1].localUri).toBe('file:///a.txt');
  });

  it('reports the new files to the media index in one batch', async () => {
    const destination = await createVolume('localVolume');
    destination.scanMedia = jest.fn(async () => {});

    await runCopyJob({
      source: await createVolume('localVolume', { '/a.jpg': 'a', '/b.jpg': 'b' }),
      destination,
    });

    expect(destination.scanMedia.mock.calls).toEqual([[['/a.jpg', '/b.jpg']]]);
  });
});
