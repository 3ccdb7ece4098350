import { getItem } from '../../dev/volumes/fileTrees';
import type { ContractContext } from './ContractContext';
import { expectVolumeError, listNames } from './contractFixtures';

const CLOCK_TOLERANCE_MS = 60_000;

export function describeListAndStat({ createVolume, omitsDotFiles }: ContractContext) {
  describe('list', () => {
    it.each([
      { path: '/', tree: {} },
      { path: '/empty', tree: { '/empty': null } },
    ])('returns no items for the empty directory $path', async ({ path, tree }) => {
      const provider = await createVolume(tree);

      expect(await provider.list(path)).toEqual([]);
    });

    it('describes a file', async () => {
      const provider = await createVolume({ '/docs/a.txt': 'hello' });

      expect(await provider.list('/docs')).toMatchObject([
        { volumeId: provider.volumeId, path: '/docs/a.txt', name: 'a.txt', isDir: false, size: 5 },
      ]);
    });

    it('describes a directory with size 0', async () => {
      const provider = await createVolume({ '/docs/a.txt': 'hello' });

      expect(await provider.list('/')).toMatchObject([
        { volumeId: provider.volumeId, path: '/docs', name: 'docs', isDir: true, size: 0 },
      ]);
    });

    it('reports modifiedAt in epoch milliseconds', async () => {
      const provider = await createVolume({ '/a.txt': 'a' });

      const [item] = await provider.list('/');

      expect(Math.abs(item.modifiedAt - Date.now())).toBeLessThan(CLOCK_TOLERANCE_MS);
    });

    it('sets no versionTag on a file with one version', async () => {
      const provider = await createVolume({ '/a.txt': 'a' });

      const [item] = await provider.list('/');

      expect(item.versionTag).toBeUndefined();
    });

    it('returns only direct children', async () => {
      const provider = await createVolume({ '/a/1.txt': '1', '/a/b/2.txt': '2', '/ab/3.txt': '3' });

      expect(await listNames(provider, '/a')).toEqual(['1.txt', 'b']);
    });

    it('includes dot files unless the server is declared to omit them', async () => {
      const provider = await createVolume({ '/.env': 'a' });

      expect(await listNames(provider)).toEqual(omitsDotFiles ? [] : ['.env']);
    });

    it.each(['/missing', '/missing/child', '/a.txt'])('rejects with notFound for %s', async (path) => {
      const provider = await createVolume({ '/a.txt': 'a' });

      await expectVolumeError(provider.list(path), 'notFound');
    });
  });

  describe('stat', () => {
    it('describes a file as list does', async () => {
      const provider = await createVolume({ '/docs/a.txt': 'hello' });
      const [listedItem] = await provider.list('/docs');

      const item = await getItem(provider, '/docs/a.txt');

      expect(item).toEqual({ ...listedItem, modifiedAt: expect.any(Number) });
      // An HTTP Last-Modified header has a resolution of one second.
      expect(Math.abs(item.modifiedAt - listedItem.modifiedAt)).toBeLessThan(1000);
    });

    it.each([
      { path: '/', name: '' },
      { path: '/empty', name: 'empty' },
      { path: '/docs', name: 'docs' },
    ])('describes the directory $path', async ({ path, name }) => {
      const provider = await createVolume({ '/empty': null, '/docs/a.txt': 'a' });

      expect(await provider.stat({ path })).toMatchObject({ path, name, isDir: true, size: 0 });
    });

    it('finds a dot file', async () => {
      const provider = await createVolume({ '/.env': 'abc' });

      expect(await provider.stat({ path: '/.env' })).toMatchObject({ name: '.env', size: 3 });
    });

    it.each(['/missing', '/missing/child', '/a', '/a.txt/child'])('returns null for %s', async (path) => {
      const provider = await createVolume({ '/a.txt': 'a' });

      expect(await provider.stat({ path })).toBeNull();
    });
  });
}
