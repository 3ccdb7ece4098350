import { getItem } from '../../dev/volumes/fileTrees';
import { readTextTree } from '../support/volumes';
import type { ContractContext } from './ContractContext';
import { expectVolumeError } from './contractFixtures';

const TREE = { '/a.txt': 'a', '/b.txt': 'b', '/docs/c.txt': 'c', '/empty': null };

const RENAMES = [
  {
    path: '/a.txt',
    newPath: '/z.pdf',
    kinds: [],
    expectedTree: { '/z.pdf': 'a', '/b.txt': 'b', '/docs/c.txt': 'c', '/empty': null },
  },
  {
    path: '/a.txt',
    newPath: '/docs/z.txt',
    kinds: ['otherParent'],
    expectedTree: { '/docs/z.txt': 'a', '/b.txt': 'b', '/docs/c.txt': 'c', '/empty': null },
  },
  {
    path: '/docs',
    newPath: '/papers',
    kinds: ['directory'],
    expectedTree: { '/a.txt': 'a', '/b.txt': 'b', '/papers/c.txt': 'c', '/empty': null },
  },
  {
    path: '/docs',
    newPath: '/empty/docs',
    kinds: ['directory', 'otherParent'],
    expectedTree: { '/a.txt': 'a', '/b.txt': 'b', '/empty/docs/c.txt': 'c' },
  },
];

const CONFLICTING_RENAMES = [
  { path: '/a.txt', newPath: '/a.txt', kinds: [] },
  { path: '/a.txt', newPath: '/b.txt', kinds: [] },
  { path: '/a.txt', newPath: '/docs', kinds: [] },
  { path: '/a.txt', newPath: '/empty', kinds: [] },
  { path: '/a.txt', newPath: '/docs/c.txt', kinds: ['otherParent'] },
  { path: '/docs', newPath: '/empty', kinds: ['directory'] },
  { path: '/docs', newPath: '/b.txt', kinds: ['directory'] },
];

export function describeRename({ createVolume, unsupportedRenames = [] }: ContractContext) {
  function isSupported({ kinds }: { kinds: string[] }) {
    return !unsupportedRenames.some((kind) => kinds.includes(kind));
  }
  const rejectedRenames = [
    ...CONFLICTING_RENAMES.filter(isSupported).map((rename) => ({ ...rename, code: 'alreadyExists' })),
    ...RENAMES.filter((rename) => !isSupported(rename)).map((rename) => ({ ...rename, code: 'unsupported' })),
  ];

  describe('rename', () => {
    it.each(RENAMES.filter(isSupported))(
      'moves $path to $newPath',
      async ({ path, newPath, expectedTree }) => {
        const provider = await createVolume(TREE);

        await provider.rename(await getItem(provider, path), newPath);

        expect(await readTextTree(provider)).toEqual(expectedTree);
      },
    );

    it.each(rejectedRenames)(
      'rejects $path to $newPath with $code and changes nothing',
      async ({ path, newPath, code }) => {
        const provider = await createVolume(TREE);

        await expectVolumeError(provider.rename(await getItem(provider, path), newPath), code);

        expect(await readTextTree(provider)).toEqual(TREE);
      },
    );

    it('returns the remoteId that stat reports', async () => {
      const provider = await createVolume({ '/a.txt': 'a' });

      const { remoteId } = await provider.rename(await getItem(provider, '/a.txt'), '/b.txt');

      expect((await getItem(provider, '/b.txt')).remoteId).toBe(remoteId);
    });

    it('rejects with notFound for a deleted file', async () => {
      const provider = await createVolume({ '/a.txt': 'a' });
      const item = await getItem(provider, '/a.txt');
      await provider.delete(item);

      await expectVolumeError(provider.rename(item, '/b.txt'), 'notFound');
    });
  });
}
