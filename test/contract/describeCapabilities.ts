import { getParentPath } from '@/lib/files/paths';

import { getItem, readFileBytes } from '../../dev/volumes/fileTrees';
import { readTextTree } from '../support/volumes';
import type { Capability, ContractContext } from './ContractContext';
import {
  collectValues,
  computeDigest,
  createRandomBytes,
  expectAbortReason,
  expectVolumeError,
  LARGE_FILE_BYTE_COUNT,
  MIB,
} from './contractFixtures';

/** Needs percent-encoding in a URL, a header and a file URI. */
const ENCODED_PATH = '/a b+#%20[é].txt';

const TEST_DEFINITIONS: Record<Capability, (context: ContractContext) => void> = {
  replace: defineReplaceTests,
  copy: defineCopyTests,
  deleteRecursively: defineDeleteRecursivelyTests,
  listRecursively: defineListRecursivelyTests,
  abortIncompleteWrites: defineAbortIncompleteWritesTests,
  isVersioningEnabled: defineIsVersioningEnabledTests,
  getUsage: defineGetUsageTests,
  setModifiedAt: defineSetModifiedAtTests,
  getLocalUri: defineGetLocalUriTests,
  computeSha256: defineComputeSha256Tests,
  scanMedia: defineScanMediaTests,
};

const ABORTABLE_CALLS = {
  replace: (provider, item, options) => provider.replace(item, '/b.txt', options),
  copy: (provider, item, options) => provider.copy(item, '/c.txt', options),
  deleteRecursively: async (provider, _item, options) =>
    provider.deleteRecursively(await getItem(provider, '/docs'), options),
  listRecursively: (provider, _item, options) => collectValues(provider.listRecursively('/', options)),
  computeSha256: (provider, item, options) => provider.computeSha256(item, options),
};

export function describeCapabilities(context: ContractContext) {
  for (const capability of context.capabilities) {
    describe(capability, () => {
      TEST_DEFINITIONS[capability](context);
      if (!(capability in ABORTABLE_CALLS)) return;

      it('rejects with signal.reason and changes nothing when aborted', async () => {
        const tree = { '/a.txt': 'a', '/b.txt': 'b', '/docs': null };
        const provider = await context.createVolume(tree);
        const item = await getItem(provider, '/a.txt');

        await expectAbortReason((options) => ABORTABLE_CALLS[capability](provider, item, options));

        expect(await readTextTree(provider)).toEqual(tree);
      });
    });
  }
}

function defineReplaceTests({ createVolume }: ContractContext) {
  it('moves a file over a longer one', async () => {
    const provider = await createVolume({ '/new.tmp': '000', [ENCODED_PATH]: '12345' });

    await provider.replace(await getItem(provider, '/new.tmp'), ENCODED_PATH);

    expect(await readTextTree(provider)).toEqual({ [ENCODED_PATH]: '000' });
  });

  it('keeps the target when the source is missing', async () => {
    const provider = await createVolume({ '/new.tmp': 'new', '/a.txt': 'old' });
    const item = await getItem(provider, '/new.tmp');
    await provider.delete(item);

    await expectVolumeError(provider.replace(item, '/a.txt'), 'notFound');

    expect(await readTextTree(provider)).toEqual({ '/a.txt': 'old' });
  });
}

function defineCopyTests({ createVolume, hasAtomicWrite }: ContractContext) {
  it.each([0, 5, LARGE_FILE_BYTE_COUNT])('copies %i bytes and keeps the source', async (byteCount) => {
    const bytes = createRandomBytes(byteCount);
    const provider = await createVolume({ [ENCODED_PATH]: bytes, '/docs': null });

    await provider.copy(await getItem(provider, ENCODED_PATH), `/docs${ENCODED_PATH}`);

    expect(computeDigest(await readFileBytes(provider, `/docs${ENCODED_PATH}`))).toBe(computeDigest(bytes));
    expect(computeDigest(await readFileBytes(provider, ENCODED_PATH))).toBe(computeDigest(bytes));
  });

  it('returns the remoteId that stat reports', async () => {
    const provider = await createVolume({ '/a.txt': 'a' });

    const { remoteId } = await provider.copy(await getItem(provider, '/a.txt'), '/b.txt');

    expect((await getItem(provider, '/b.txt')).remoteId).toBe(remoteId);
  });

  it('rejects with notFound when the source is missing', async () => {
    const provider = await createVolume({ '/a.txt': 'a' });
    const item = await getItem(provider, '/a.txt');
    await provider.delete(item);

    await expectVolumeError(provider.copy(item, '/b.txt'), 'notFound');
  });

  if (hasAtomicWrite) {
    it('replaces the file at newPath', async () => {
      const provider = await createVolume({ '/a.txt': '000', '/b.txt': '12345' });

      await provider.copy(await getItem(provider, '/a.txt'), '/b.txt');

      expect(await readTextTree(provider)).toEqual({ '/a.txt': '000', '/b.txt': '000' });
    });
  }
}

function defineDeleteRecursivelyTests({ createVolume }: ContractContext) {
  it('deletes the directory and everything below it, and nothing else', async () => {
    const provider = await createVolume({
      '/a/.env': '1',
      '/a/b/c.txt': '2',
      '/a/d': null,
      '/ab/e.txt': '3',
    });

    await provider.deleteRecursively(await getItem(provider, '/a'));

    expect(await readTextTree(provider)).toEqual({ '/ab/e.txt': '3' });
  });
}

function defineListRecursivelyTests({ createVolume }: ContractContext) {
  // `-` and `.` sort before `/`, so in key order `b-1` and `b.txt` lie between `b` and its children.
  const tree = { '/a/b/c/d.txt': '1', '/a/b/e.txt': '2', '/a/b.txt': '3', '/a/b-1': null, '/ab/f.txt': '4' };

  async function listDescendantPaths(path: string) {
    const provider = await createVolume(tree);
    return (await collectValues(provider.listRecursively(path))).flat().map((item) => item.path);
  }

  it('yields each item below the path once', async () => {
    const paths = await listDescendantPaths('/a');

    expect(paths.sort()).toEqual(['/a/b', '/a/b-1', '/a/b.txt', '/a/b/c', '/a/b/c/d.txt', '/a/b/e.txt']);
  });

  it('yields each directory before its children', async () => {
    const paths = await listDescendantPaths('/');

    expect(paths.filter((path, index) => paths.indexOf(getParentPath(path)) > index)).toEqual([]);
  });

  it('yields no items for an empty directory', async () => {
    expect(await listDescendantPaths('/a/b-1')).toEqual([]);
  });

  it('rejects with notFound for a missing directory', async () => {
    await expectVolumeError(listDescendantPaths('/missing'), 'notFound');
  });
}

function defineAbortIncompleteWritesTests({ createVolume }: ContractContext) {
  it.each(['/a.txt', '/missing.txt'])('keeps complete files when called for %s', async (path) => {
    const provider = await createVolume({ '/a.txt': 'a' });

    await provider.abortIncompleteWrites(path);

    expect(await readTextTree(provider)).toEqual({ '/a.txt': 'a' });
  });
}

function defineIsVersioningEnabledTests({ createVolume, isVersioned = false }: ContractContext) {
  it('agrees with the declaration', async () => {
    const provider = await createVolume();

    expect(await provider.isVersioningEnabled()).toBe(isVersioned);
  });
}

function defineGetUsageTests({ createVolume }: ContractContext) {
  it('reports free space within the total', async () => {
    const provider = await createVolume();

    const { freeBytes, totalBytes } = await provider.getUsage();

    expect(freeBytes).toBeGreaterThan(0);
    expect(freeBytes).toBeLessThanOrEqual(totalBytes);
  });
}

function defineSetModifiedAtTests({ createVolume }: ContractContext) {
  it('sets the date that list reports', async () => {
    const provider = await createVolume({ [ENCODED_PATH]: 'hello' });
    const modifiedAt = Date.UTC(2020, 4, 17, 12, 30, 10);

    await provider.setModifiedAt(ENCODED_PATH, modifiedAt);

    expect(await provider.list('/')).toMatchObject([{ modifiedAt, size: 5 }]);
  });
}

function defineGetLocalUriTests({ createVolume }: ContractContext) {
  it('returns a URI with no unescaped space, fragment or bracket', async () => {
    const provider = await createVolume({ [ENCODED_PATH]: 'a' });

    expect(provider.getLocalUri(ENCODED_PATH)).toMatch(/^[a-z]+:[^ #[\]]+$/);
  });

  it('returns a distinct URI for each file', async () => {
    const provider = await createVolume({ '/a b': '1', '/a%20b': '2' });

    expect(provider.getLocalUri('/a b')).not.toBe(provider.getLocalUri('/a%20b'));
  });
}

function defineComputeSha256Tests({ createVolume }: ContractContext) {
  it.each([0, MIB + 1])('returns the lower-case hex digest of %i bytes', async (byteCount) => {
    const bytes = createRandomBytes(byteCount);
    const provider = await createVolume({ [ENCODED_PATH]: bytes });

    expect(await provider.computeSha256(await getItem(provider, ENCODED_PATH))).toBe(computeDigest(bytes));
  });
}

function defineScanMediaTests({ createVolume }: ContractContext) {
  it('accepts created and removed paths, and changes nothing', async () => {
    const provider = await createVolume({ '/a.jpg': 'a' });

    await provider.scanMedia(['/a.jpg', '/removed.jpg']);

    expect(await readTextTree(provider)).toEqual({ '/a.jpg': 'a' });
  });
}
