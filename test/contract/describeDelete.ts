import { getItem } from '../../dev/volumes/fileTrees';
import { readTextFile, readTextTree } from '../support/volumes';
import type { ContractContext } from './ContractContext';
import { expectVolumeError } from './contractFixtures';

export function describeDelete({ createVolume, omitsDotFiles }: ContractContext) {
  /** A WebDAV provider trusts an empty listing only after it has seen the server list a dot file. */
  async function createEmptyDirectory() {
    const provider = await createVolume({ '/.env': 'a', '/empty': null });
    await provider.list('/');
    return { provider, directory: await getItem(provider, '/empty') };
  }

  describe('delete', () => {
    it('deletes only the given file', async () => {
      const provider = await createVolume({ '/a': '1', '/a.txt': '2' });

      await provider.delete(await getItem(provider, '/a'));

      expect(await readTextTree(provider)).toEqual({ '/a.txt': '2' });
    });

    it('resolves when the file does not exist', async () => {
      const provider = await createVolume({ '/a.txt': 'a' });
      const item = await getItem(provider, '/a.txt');
      await provider.delete(item);

      await expect(provider.delete(item)).resolves.toBeUndefined();
    });

    it('keeps a created directory after its last file is deleted', async () => {
      const provider = await createVolume({ '/docs/a.txt': 'a' });

      await provider.delete(await getItem(provider, '/docs/a.txt'));

      expect(await readTextTree(provider)).toEqual({ '/docs': null });
    });

    it.each(['/docs/a.txt', '/docs/.env'])('rejects with notEmpty for the parent of %s', async (path) => {
      const provider = await createVolume({ [path]: 'hello' });

      await expectVolumeError(provider.delete(await getItem(provider, '/docs')), 'notEmpty');

      expect(await readTextFile(provider, path)).toBe('hello');
    });

    it('rejects with notEmpty for the parent of an empty directory', async () => {
      const provider = await createVolume({ '/docs/empty': null });

      await expectVolumeError(provider.delete(await getItem(provider, '/docs')), 'notEmpty');

      expect(await readTextTree(provider)).toEqual({ '/docs/empty': null });
    });

    if (omitsDotFiles) {
      it('rejects with notEmpty for a directory that is not known to be empty', async () => {
        const { provider, directory } = await createEmptyDirectory();

        await expectVolumeError(provider.delete(directory), 'notEmpty');
      });
      return;
    }

    it('deletes an empty directory', async () => {
      const { provider, directory } = await createEmptyDirectory();

      await provider.delete(directory);

      expect(await provider.stat(directory)).toBeNull();
    });

    it('resolves when the directory does not exist', async () => {
      const { provider, directory } = await createEmptyDirectory();
      await provider.delete(directory);

      await expect(provider.delete(directory)).resolves.toBeUndefined();
    });
  });
}
