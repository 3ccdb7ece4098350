import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import { readTextFile, readTextTree } from '../support/volumes';
import type { ContractContext } from './ContractContext';
import {
  createInterruptedContent,
  createTextContent,
  LARGE_FILE_BYTE_COUNT,
  splitIntoChunks,
} from './contractFixtures';

const FAILING_WRITES = Object.entries({
  'a small write ends early': (provider: VolumeProvider) =>
    provider.write('/a.txt', { ...createTextContent('new'), size: 4 }),
  'a large write ends early': (provider: VolumeProvider) =>
    provider.write('/a.txt', {
      chunks: splitIntoChunks(new Uint8Array(LARGE_FILE_BYTE_COUNT)),
      size: LARGE_FILE_BYTE_COUNT + 1,
    }),
  'the write is aborted': (provider: VolumeProvider) => {
    const controller = new AbortController();
    const content = createInterruptedContent(() => controller.abort());
    return provider.write('/a.txt', content, { signal: controller.signal });
  },
});

export function describeAtomicWrite({ createVolume, isVersioned }: ContractContext) {
  describe('atomic write', () => {
    it('replaces a longer file exactly', async () => {
      const provider = await createVolume({ '/a.txt': '12345' });

      await provider.write('/a.txt', createTextContent('000'));

      expect(await readTextFile(provider, '/a.txt')).toBe('000');
    });

    it('keeps the replaced file as a version only when declared versioned', async () => {
      const provider = await createVolume({ '/a.txt': 'old' });

      await provider.write('/a.txt', createTextContent('new'));

      expect(await provider.list('/')).toHaveLength(isVersioned ? 2 : 1);
    });

    it.each(FAILING_WRITES)('publishes nothing when %s', async (_description, startWrite) => {
      const provider = await createVolume();

      await expect(startWrite(provider)).rejects.toBeDefined();

      expect(await provider.list('/')).toEqual([]);
    });

    it.each(FAILING_WRITES)('keeps the existing file when %s', async (_description, startWrite) => {
      const provider = await createVolume({ '/a.txt': 'old' });

      await expect(startWrite(provider)).rejects.toBeDefined();

      expect(await readTextTree(provider)).toEqual({ '/a.txt': 'old' });
    });
  });
}
