import { readFileBytes } from '../../dev/volumes/fileTrees';
import { readTextFile, readTextTree } from '../support/volumes';
import type { ContractContext } from './ContractContext';
import {
  computeDigest,
  createInterruptedContent,
  createRandomBytes,
  createTextContent,
  expectVolumeError,
  LARGE_FILE_BYTE_COUNT,
  MIB,
  splitIntoChunks,
} from './contractFixtures';

export function describeWrite({ createVolume }: ContractContext) {
  describe('write', () => {
    describe.each([0, 5, LARGE_FILE_BYTE_COUNT])('of %i bytes', (byteCount) => {
      it.each([byteCount, null])('stores them when content.size is %s', async (size) => {
        const provider = await createVolume();
        const bytes = createRandomBytes(byteCount);

        await provider.write('/a.bin', { chunks: splitIntoChunks(bytes), size });

        expect(await provider.list('/')).toMatchObject([{ path: '/a.bin', isDir: false, size: byteCount }]);
        expect(computeDigest(await readFileBytes(provider, '/a.bin'))).toBe(computeDigest(bytes));
      });
    });

    it.each([0, 4, 6])('rejects with sizeMismatch for 5 bytes declared as %i', async (size) => {
      const provider = await createVolume();

      await expectVolumeError(
        provider.write('/a.txt', { ...createTextContent('hello'), size }),
        'sizeMismatch',
      );
    });

    it('rejects with the error that the chunks throw', async () => {
      const provider = await createVolume();
      const sourceError = new Error('Source read failed');
      const content = createInterruptedContent(() => {
        throw sourceError;
      });

      await expect(provider.write('/a.bin', content)).rejects.toBe(sourceError);
    });

    it('iterates the chunks once', async () => {
      const provider = await createVolume();
      const createIterator = jest.fn(() => splitIntoChunks(new Uint8Array(5)));

      await provider.write('/a.bin', { chunks: { [Symbol.asyncIterator]: createIterator }, size: 5 });

      expect(createIterator).toHaveBeenCalledTimes(1);
    });

    it('reports the total written as progress', async () => {
      const provider = await createVolume();
      const onProgress = jest.fn();

      await provider.write(
        '/a.bin',
        { chunks: splitIntoChunks(new Uint8Array(MIB)), size: MIB },
        { onProgress },
      );

      expect(onProgress).toHaveBeenLastCalledWith(MIB);
    });

    it('returns the remoteId that list and stat report', async () => {
      const provider = await createVolume();

      const { remoteId } = await provider.write('/a.txt', createTextContent('hello'));

      expect((await provider.list('/')).map((item) => item.remoteId)).toEqual([remoteId]);
      expect(await provider.stat({ path: '/a.txt', remoteId })).toMatchObject({ size: 5 });
    });

    it('keeps the contents of concurrent writes separate', async () => {
      const provider = await createVolume();
      const paths = Array.from({ length: provider.traits.maxConcurrency + 1 }, (_, index) => `/${index}.txt`);

      await Promise.all(paths.map((path) => provider.write(path, createTextContent(path))));

      expect(await readTextTree(provider)).toEqual(Object.fromEntries(paths.map((path) => [path, path])));
    });
  });

  describe('createDirectory', () => {
    it('creates an empty directory in an existing parent', async () => {
      const provider = await createVolume({ '/parent': null });

      await provider.createDirectory('/parent/child');

      expect(await readTextTree(provider)).toEqual({ '/parent/child': null });
    });

    it.each(['/taken', '/taken/a.txt'])('on a taken name, keeps the file %s', async (filePath) => {
      const provider = await createVolume({ [filePath]: 'hello' });

      const errorCode = await provider.createDirectory('/taken').then(
        () => null,
        (error) => error.code,
      );

      expect([null, 'alreadyExists']).toContain(errorCode);
      expect(await readTextFile(provider, filePath)).toBe('hello');
    });
  });
}
