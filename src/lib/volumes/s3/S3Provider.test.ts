import { getItem, readFileBytes } from '../../../../dev/volumes/fileTrees';
import {
  computeDigest,
  createRandomBytes,
  createTextContent,
  expectVolumeError,
  readItemText,
} from '../../../../test/contract/contractFixtures';
import { createFakeBucket, dropFirstResponse } from '../../../../test/fakes/http/fakeRemotes';
import { createErrorResponse } from '../../../../test/fakes/http/FakeS3Server';
import { createXmlResponse } from '../../../../test/fakes/http/responses';
import { readTextTree } from '../../../../test/support/volumes';
import { createByteContent } from '../chunks';
import { COPY_PART_BYTE_COUNT } from './copyObject';
import { MIN_PART_BYTE_COUNT } from './uploadObject';

const GIB = 1024 ** 3;
const THREE_PART_BYTES = createRandomBytes(2 * MIN_PART_BYTE_COUNT + 1);

const getPartNumber = ({ url }: Request) => new URL(url).searchParams.get('partNumber');
const isCompletion = ({ method, url }: Request) => method === 'POST' && url.includes('uploadId=');
const isCopy = ({ headers }: Request) => headers.has('x-amz-copy-source');

describe('a small upload', () => {
  it('is one PUT', async () => {
    const { provider, recordMethods } = await createFakeBucket();
    await provider.list('/');

    expect(await recordMethods(() => provider.write('/a.txt', createTextContent('a')))).toEqual(['PUT']);
  });

  it('stores the content type and no other header', async () => {
    const { server } = await createFakeBucket({ '/a.jpg': 'a' });

    expect(server.historiesByKey.get('a.jpg')[0].storedHeaders).toEqual({ 'content-type': 'image/jpeg' });
  });

  it('fails when a login page answers it', async () => {
    const { provider, interceptRequests } = await createFakeBucket({ '/a.txt': 'a' });
    interceptRequests(() => new Response('<html>Sign in</html>'));

    await expectVolumeError(provider.write('/b.txt', createTextContent('b')), 'invalidResponse');
  });
});

describe('a multipart upload', () => {
  it('sends no finished part again after an outage', async () => {
    const { provider, network, requests, interceptRequests } = await createFakeBucket();
    interceptRequests((request) => {
      if (getPartNumber(request) === '1') network.isOnline = () => false;
    });
    function runResumable(sendRequest) {
      return sendRequest().catch(() => {
        network.isOnline = () => true;
        return sendRequest();
      });
    }

    await provider.write('/a.bin', createByteContent(THREE_PART_BYTES), { runResumable });

    expect(requests.map(getPartNumber).filter(Boolean).sort()).toEqual(['1', '2', '3']);
  });

  it('is aborted on the server when it is cancelled', async () => {
    const { provider, server, interceptRequests } = await createFakeBucket();
    const controller = new AbortController();
    interceptRequests((request) => {
      if (getPartNumber(request) === '2') controller.abort();
    });

    await Promise.allSettled([
      provider.write('/a.bin', createByteContent(THREE_PART_BYTES), { signal: controller.signal }),
    ]);

    expect(server.uploadsById.size).toBe(0);
  });

  it('fails when its completion answers 200 with an error', async () => {
    const { provider, interceptRequests } = await createFakeBucket();
    interceptRequests((request) =>
      isCompletion(request) ? createErrorResponse(200, 'InternalError') : undefined,
    );

    await expectVolumeError(provider.write('/a.bin', createByteContent(THREE_PART_BYTES)), 'serverError');
  });

  it('succeeds when the reply to its completion is lost', async () => {
    const { provider, interceptRequests } = await createFakeBucket();
    interceptRequests(dropFirstResponse(isCompletion));

    await provider.write('/a.bin', createByteContent(THREE_PART_BYTES));

    expect(computeDigest(await readFileBytes(provider, '/a.bin'))).toBe(computeDigest(THREE_PART_BYTES));
  });

  it('does not mistake an older object of the same size for its result', async () => {
    const { provider, interceptRequests } = await createFakeBucket({
      '/a.bin': new Uint8Array(THREE_PART_BYTES.length),
    });
    interceptRequests((request) =>
      isCompletion(request) ? createErrorResponse(404, 'NoSuchUpload') : undefined,
    );

    await expectVolumeError(provider.write('/a.bin', createByteContent(THREE_PART_BYTES)), 'notFound');
  });

  it('is refused at once above 312 GiB', async () => {
    const { provider } = await createFakeBucket();

    await expectVolumeError(
      provider.write('/a.bin', { ...createTextContent(''), size: 313 * GIB }),
      'fileTooLarge',
    );
  });

  it('left by an earlier process is aborted for its exact key only', async () => {
    const { provider, server } = await createFakeBucket();
    server.uploadsById.set('1', { key: 'a.bin' }).set('2', { key: 'a.bin.bak' });

    await provider.abortIncompleteWrites('/a.bin');

    expect([...server.uploadsById.keys()]).toEqual(['2']);
  });
});

describe('rename', () => {
  it.each([
    ['200 with an error', () => createErrorResponse(200, 'InternalError'), 'serverError'],
    [
      'success but stores nothing',
      () => createXmlResponse('<CopyObjectResult><ETag>1</ETag></CopyObjectResult>'),
      'sizeMismatch',
    ],
  ])('keeps the source when CopyObject answers %s', async (_description, createResponse, expectedCode) => {
    const { provider, interceptRequests } = await createFakeBucket({ '/a.txt': 'a' });
    interceptRequests((request) => (isCopy(request) ? createResponse() : undefined));

    await expectVolumeError(provider.rename(await getItem(provider, '/a.txt'), '/b.txt'), expectedCode);

    expect(await readTextTree(provider)).toEqual({ '/a.txt': 'a' });
  });

  describe('of an object over 5 GiB', () => {
    const size = 5 * GIB + 1;
    const storedHeaders = { 'content-type': 'video/mp4', 'x-amz-meta-camera': 'front' };

    /** The server tracks only the length of the objects. */
    async function renameLargeObject() {
      const { provider, server, requests, interceptRequests } = await createFakeBucket();
      server.putObject('a.mp4', '', { bytes: { length: size }, storedHeaders });
      interceptRequests(async (request, forward) => {
        if (isCopy(request)) return createXmlResponse('<CopyPartResult><ETag>1</ETag></CopyPartResult>');
        const response = await forward(request);
        if (isCompletion(request)) server.historiesByKey.get('b.mp4')[0].bytes = { length: size };
        return response;
      });
      await provider.rename(await getItem(provider, '/a.mp4'), '/b.mp4');
      return { server, requests };
    }

    it('copies every byte in parts', async () => {
      const { requests } = await renameLargeObject();

      const ranges = requests.filter(isCopy).map(({ headers }) => headers.get('x-amz-copy-source-range'));

      expect(ranges).toHaveLength(Math.ceil(size / COPY_PART_BYTE_COUNT));
      expect([ranges[0], ranges.at(-1)]).toEqual([
        `bytes=0-${COPY_PART_BYTE_COUNT - 1}`,
        `bytes=${size - 1}-${size - 1}`,
      ]);
    });

    it('leaves one object, with the stored headers', async () => {
      const { server } = await renameLargeObject();

      expect([...server.historiesByKey.values()]).toMatchObject([[{ key: 'b.mp4', storedHeaders }]]);
    });
  });
});

describe('an item that was replaced in an unversioned bucket', () => {
  async function createReplacedItem() {
    const { provider, server } = await createFakeBucket({ '/a.txt': 'old' }, { isVersioned: false });
    const item = await getItem(provider, '/a.txt');
    server.putObject('a.txt', 'new');
    return { provider, item };
  }

  it.each([
    ['read', readItemText],
    ['copy', (provider, item) => provider.copy(item, '/b.txt')],
  ])('makes %s reject with sourceChanged', async (_methodName, runOperation) => {
    const { provider, item } = await createReplacedItem();

    await expectVolumeError(runOperation(provider, item), 'sourceChanged');
  });

  it('does not let delete remove its replacement', async () => {
    const { provider, item } = await createReplacedItem();

    await provider.delete(item);

    expect(await readTextTree(provider)).toEqual({ '/a.txt': 'new' });
  });
});

describe('a directory that holds only a deleted key', () => {
  async function createDirectoryWithDeletedKey() {
    const { provider, server } = await createFakeBucket({ '/docs/a.txt': 'a' });
    server.deleteObject('docs/a.txt');
    return { provider, server, directory: await getItem(provider, '/docs') };
  }

  it('is not empty, because the key has a version', async () => {
    const { provider, directory } = await createDirectoryWithDeletedKey();

    await expectVolumeError(provider.delete(directory), 'notEmpty');
  });

  it('is removed with its versions and delete markers by deleteRecursively', async () => {
    const { provider, server, directory } = await createDirectoryWithDeletedKey();

    await provider.deleteRecursively(directory);

    expect(server.historiesByKey.size).toBe(0);
  });
});
