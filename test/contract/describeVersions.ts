import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import { listAllItems } from '../../dev/volumes/fileTrees';
import { readTextFile } from '../support/volumes';
import type { ContractContext } from './ContractContext';
import { createTextContent, readItemText } from './contractFixtures';

async function readVersionTexts(provider: VolumeProvider, path: string) {
  const versions = (await provider.list('/')).filter((item) => item.path === path);
  return Promise.all(versions.map((version) => readItemText(provider, version)));
}

export function describeVersions({ createVolume, capabilities }: ContractContext) {
  async function createTwoVersions() {
    const provider = await createVolume({ '/a.txt': 'first' });
    await provider.write('/a.txt', createTextContent('second'));
    const [latest, older] = await provider.list('/');
    return { provider, latest, older };
  }

  describe('versions', () => {
    it('lists each version with its own content, newest first', async () => {
      const { provider } = await createTwoVersions();

      expect(await readVersionTexts(provider, '/a.txt')).toEqual(['second', 'first']);
    });

    it('gives each version a tag and its own remoteId', async () => {
      const { latest, older } = await createTwoVersions();

      expect([latest.versionTag, older.versionTag]).toEqual(['latest', 'older']);
      expect(latest.remoteId).not.toBe(older.remoteId);
    });

    it('reports the same versions to a tree traversal', async () => {
      const { provider, latest, older } = await createTwoVersions();

      expect(await listAllItems(provider)).toEqual([latest, older]);
    });

    it('stats the latest version when remoteId is omitted', async () => {
      const { provider, latest } = await createTwoVersions();

      expect(await provider.stat({ path: '/a.txt' })).toMatchObject({ remoteId: latest.remoteId, size: 6 });
    });

    it('stats an older version by its remoteId', async () => {
      const { provider, older } = await createTwoVersions();

      expect(await provider.stat(older)).toMatchObject({ remoteId: older.remoteId, size: 5 });
    });

    it('deletes only an older version', async () => {
      const { provider, older } = await createTwoVersions();

      await provider.delete(older);

      expect(await readVersionTexts(provider, '/a.txt')).toEqual(['second']);
      expect(await provider.stat(older)).toBeNull();
    });

    it('makes the older version current when the latest is deleted', async () => {
      const { provider, latest } = await createTwoVersions();

      await provider.delete(latest);

      expect(await readTextFile(provider, '/a.txt')).toBe('first');
    });

    it('renames only the given version', async () => {
      const { provider, older } = await createTwoVersions();

      await provider.rename(older, '/b.txt');

      expect(await readVersionTexts(provider, '/a.txt')).toEqual(['second']);
      expect(await readVersionTexts(provider, '/b.txt')).toEqual(['first']);
    });

    if (capabilities.includes('copy')) {
      it('copies the given version', async () => {
        const { provider, older } = await createTwoVersions();

        await provider.copy(older, '/b.txt');

        expect(await readVersionTexts(provider, '/b.txt')).toEqual(['first']);
      });
    }
  });
}
