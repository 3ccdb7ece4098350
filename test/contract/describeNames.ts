import { getItem } from '../../dev/volumes/fileTrees';
import { readTextFile, readTextTree } from '../support/volumes';
import type { ContractContext } from './ContractContext';
import { createTextContent, expectVolumeError, listNames } from './contractFixtures';

const PORTABLE_NAMES = [
  'a b.txt',
  ' a',
  'a%20b.txt',
  'a%2Fb',
  '100%',
  'a#b.txt',
  'a+b.txt',
  'a&b.txt',
  'a&amp;b',
  '[a].txt',
  "a;b='(c)',$@!~",
  'a..b',
  '😀.txt',
  'caf\u00e9.txt',
  'cafe\u0301.txt',
  'תמונה.txt',
  '007',
  '1e3',
  '2024.10',
  'true',
];

const NAMES_ILLEGAL_ON_FAT = ['a:b?.txt', 'a.', ' a ', '<a>"b"|*'];

export function describeNames({ createVolume, hasFatRestrictions, isCaseSensitive }: ContractContext) {
  const legalNames = hasFatRestrictions ? PORTABLE_NAMES : [...PORTABLE_NAMES, ...NAMES_ILLEGAL_ON_FAT];

  describe('names', () => {
    it.each(legalNames)('keeps %j unchanged as a directory name and a file name', async (name) => {
      const tree = { [`/${name}/${name}`]: 'hello' };

      const provider = await createVolume(tree);

      expect(await listNames(provider, `/${name}`)).toEqual([name]);
      expect(await readTextTree(provider)).toEqual(tree);
    });

    it.each(legalNames)('renames from and to a name that contains %j', async (name) => {
      const provider = await createVolume({ [`/old${name}`]: 'hello' });

      await provider.rename(await getItem(provider, `/old${name}`), `/${name}`);

      expect(await readTextTree(provider)).toEqual({ [`/${name}`]: 'hello' });
    });

    it('distinguishes names that differ only by URL encoding', async () => {
      const provider = await createVolume({ '/a b': '1', '/a+b': '2', '/a%20b': '3' });

      await provider.delete(await getItem(provider, '/a%20b'));

      expect(await readTextTree(provider)).toEqual({ '/a b': '1', '/a+b': '2' });
    });

    if (hasFatRestrictions) {
      it.each([...NAMES_ILLEGAL_ON_FAT, 'é'.repeat(150)])(
        'rejects a write to %j with invalidName',
        async (name) => {
          const provider = await createVolume();

          await expectVolumeError(provider.write(`/${name}`, createTextContent('a')), 'invalidName');

          expect(await provider.list('/')).toEqual([]);
        },
      );
    }

    if (isCaseSensitive) {
      it('stores names that differ only in case as two files', async () => {
        const provider = await createVolume({ '/A.txt': 'upper', '/a.txt': 'lower' });

        expect(await readTextTree(provider)).toEqual({ '/A.txt': 'upper', '/a.txt': 'lower' });
      });

      it('performs a case-only rename', async () => {
        const provider = await createVolume({ '/a.MP4': 'video' });

        await provider.rename(await getItem(provider, '/a.MP4'), '/a.mp4');

        expect(await readTextTree(provider)).toEqual({ '/a.mp4': 'video' });
      });
      return;
    }

    it('finds a file by a name in another case', async () => {
      const provider = await createVolume({ '/a.txt': 'hello' });

      expect(await readTextFile(provider, '/A.TXT')).toBe('hello');
    });

    it('rejects a case-only rename with alreadyExists', async () => {
      const provider = await createVolume({ '/a.MP4': 'video' });

      await expectVolumeError(provider.rename(await getItem(provider, '/a.MP4'), '/a.mp4'), 'alreadyExists');

      expect(await readTextTree(provider)).toEqual({ '/a.MP4': 'video' });
    });
  });
}
