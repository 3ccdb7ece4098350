import { WRONG_SECRET } from '../../../../dev/testLogins';
import { getItem, writeFileTree } from '../../../../dev/volumes/fileTrees';
import { createTextContent, expectVolumeError } from '../../../../test/contract/contractFixtures';
import { createFakeShare, dropFirstResponse } from '../../../../test/fakes/http/fakeRemotes';
import { createMultistatusResponse, formatResponse } from '../../../../test/fakes/http/FakeWebDavServer';
import { createEmptyResponse } from '../../../../test/fakes/http/responses';
import { readTextFile, readTextTree } from '../../../../test/support/volumes';
import { collectBytes, createByteContent } from '../chunks';
import { MAX_BUFFERED_UPLOAD_BYTE_COUNT } from './uploadFile';

const LARGE_BYTES = new Uint8Array(MAX_BUFFERED_UPLOAD_BYTE_COUNT + 1);

const OPERATIONS = {
  PUT: (provider) => provider.write('/b.txt', createTextContent('b')),
  MOVE: (provider, item) => provider.rename(item, '/b.txt'),
  COPY: (provider, item) => provider.copy(item, '/b.txt'),
  DELETE: (provider, item) => provider.delete(item),
  MKCOL: (provider) => provider.createDirectory('/docs'),
};

async function createShareWithFile() {
  const share = await createFakeShare({ '/a.txt': 'a' });
  const item = await getItem(share.provider, '/a.txt');
  return { ...share, item, runOperation: (method: string) => OPERATIONS[method](share.provider, item) };
}

function respondToMethod(method: string, createResponse: () => Response) {
  return (request: Request) => (request.method === method ? createResponse() : undefined);
}

it.each(['PUT', 'MOVE', 'COPY', 'MKCOL'])('needs one request for a %s', async (method) => {
  const { runOperation, recordMethods } = await createShareWithFile();

  expect(await recordMethods(() => runOperation(method))).toEqual([method]);
});

describe('failures', () => {
  it.each([
    ['PUT', 302, 'invalidResponse'],
    ['PUT', 403, 'accessDenied'],
    ['PUT', 409, 'notFound'],
    ['PUT', 413, 'fileTooLarge'],
    ['PUT', 507, 'diskFull'],
    ['MOVE', 403, 'accessDenied'],
    ['MKCOL', 405, 'readOnly'],
  ])('translates a %s with status %i to %s', async (method, status, expectedCode) => {
    const { runOperation, interceptRequests } = await createShareWithFile();
    interceptRequests(respondToMethod(method, () => createEmptyResponse(status)));

    await expectVolumeError(runOperation(method), expectedCode);
  });

  it.each(['MOVE', 'COPY', 'DELETE'])(
    'reports the failure inside a 207 in response to %s',
    async (method) => {
      const { runOperation, interceptRequests } = await createShareWithFile();
      const failure = formatResponse('/dav/a.txt', '<D:status>HTTP/1.1 423 Locked</D:status>');
      interceptRequests(respondToMethod(method, () => createMultistatusResponse([failure])));

      await expectVolumeError(runOperation(method), 'locked');
    },
  );

  it('reports notFound when a server refuses to move a missing source with 403', async () => {
    const { runOperation, interceptRequests } = await createShareWithFile();
    await runOperation('DELETE');
    interceptRequests(respondToMethod('MOVE', () => createEmptyResponse(403)));

    await expectVolumeError(runOperation('MOVE'), 'notFound');
  });

  it('never asks the server to copy a file onto itself', async () => {
    const { provider, item, recordMethods } = await createShareWithFile();

    expect(
      await recordMethods(() => expectVolumeError(provider.copy(item, item.path), 'alreadyExists')),
    ).toEqual([]);
  });

  it.each([
    ['MOVE', { '/b.txt': 'a' }],
    ['COPY', { '/a.txt': 'a', '/b.txt': 'a' }],
    ['DELETE', {}],
    ['MKCOL', { '/a.txt': 'a', '/docs': null }],
  ])('succeeds when the response to a %s is lost', async (method, expectedTree) => {
    const { provider, runOperation, interceptRequests } = await createShareWithFile();
    interceptRequests(dropFirstResponse((request) => request.method === method));

    await runOperation(method);

    expect(await readTextTree(provider)).toEqual(expectedTree);
  });
});

describe('a large upload', () => {
  it('streams a local file without reading its chunks', async () => {
    const { provider, cacheVolume } = await createFakeShare();
    await writeFileTree(cacheVolume, { '/a.bin': LARGE_BYTES });
    const chunks = { [Symbol.asyncIterator]: jest.fn() };

    await provider.write('/a.bin', {
      chunks,
      size: LARGE_BYTES.length,
      localUri: cacheVolume.getLocalUri('/a.bin'),
    });

    expect(await provider.list('/')).toMatchObject([{ size: LARGE_BYTES.length }]);
    expect(chunks[Symbol.asyncIterator]).not.toHaveBeenCalled();
  });

  it('deletes its spool file after a failure', async () => {
    const { provider, cacheVolume, interceptRequests } = await createFakeShare();
    interceptRequests(respondToMethod('PUT', () => createEmptyResponse(507)));

    await expectVolumeError(provider.write('/a.bin', createByteContent(LARGE_BYTES)), 'diskFull');

    expect(await cacheVolume.list('/spool')).toEqual([]);
  });
});

describe('deleting a directory', () => {
  it('probes for dot files once per connection', async () => {
    const { provider, recordMethods } = await createFakeShare({ '/first': null, '/second': null });
    const [first, second] = await provider.list('/');
    await provider.delete(first);

    expect(await recordMethods(() => provider.delete(second))).toEqual(['PROPFIND', 'DELETE']);
    expect(await provider.list('/')).toEqual([]);
  });

  it('keeps the dot files that a server omits, and leaves no probe file', async () => {
    const { provider, server } = await createFakeShare({ '/docs/.env': 'a' }, { omitsDotFiles: true });

    await expectVolumeError(provider.delete(await getItem(provider, '/docs')), 'notEmpty');

    expect([...server.resources.keys()]).toEqual(['/dav', '/dav/docs', '/dav/docs/.env']);
  });

  it('keeps the directory when the server refuses the probe file', async () => {
    const { provider, interceptRequests } = await createFakeShare({ '/docs': null });
    interceptRequests(respondToMethod('PUT', () => createEmptyResponse(403)));

    await expectVolumeError(provider.delete(await getItem(provider, '/docs')), 'notEmpty');
  });

  it('sends no DELETE when the listing names no resource', async () => {
    const { provider, interceptRequests, recordMethods } = await createFakeShare({ '/docs/a.txt': 'a' });
    const directory = await getItem(provider, '/docs');
    interceptRequests(respondToMethod('PROPFIND', () => createMultistatusResponse([])));

    expect(await recordMethods(() => provider.delete(directory))).toEqual(['PROPFIND']);
  });

  it('keeps a directory that has replaced the file being deleted', async () => {
    const { provider, runOperation } = await createShareWithFile();
    await runOperation('DELETE');
    await writeFileTree(provider, { '/a.txt/b.txt': 'b' });

    await expectVolumeError(runOperation('DELETE'), 'sourceChanged');

    expect(await readTextFile(provider, '/a.txt/b.txt')).toBe('b');
  });
});

describe('authentication', () => {
  function getSchemes(requests: Request[]) {
    return requests.map((request) => request.headers.get('authorization')?.split(' ')[0] ?? 'none');
  }

  it.each([
    [{ endpoint: 'https://nas.test' }, ['Basic', 'Basic']],
    [{ endpoint: 'http://nas.test' }, ['none', 'Basic', 'Basic']],
    [{ secret: WRONG_SECRET }, ['Basic', 'Basic']],
    [{ username: '', secret: null }, ['none', 'none']],
  ])('with %j, two calls send the schemes %j', async (overrides, expectedSchemes) => {
    const { provider, requests } = await createFakeShare({}, overrides);

    await Promise.allSettled([provider.test()]);
    await Promise.allSettled([provider.test()]);

    expect(getSchemes(requests)).toEqual(expectedSchemes);
  });

  it.each([
    ['Basic realm="a", Digest realm="a", nonce="1"', ['none', 'Digest']],
    ['NTLM', ['none']],
    ['Bearer realm="Basic plan"', ['none']],
  ])('sends no readable password over http for the challenge %s', async (challenge, expectedSchemes) => {
    const { provider, requests, interceptRequests } = await createFakeShare(
      {},
      { endpoint: 'http://nas.test' },
    );
    interceptRequests(() => createEmptyResponse(401, { 'www-authenticate': challenge }));

    await expectVolumeError(provider.test(), 'accessDenied');

    expect(getSchemes(requests)).toEqual(expectedSchemes);
  });

  it('does not fall back from Digest to Basic when a native download receives a 401', async () => {
    const { provider, requests, interceptRequests } = await createFakeShare(
      {},
      { endpoint: 'http://nas.test' },
    );
    const createChallenge = () => createEmptyResponse(401, { 'www-authenticate': 'Digest nonce="1"' });
    // A response without Content-Length selects the native download, which reports no response headers.
    const responses = [createChallenge(), new Response('a')];
    interceptRequests(() => responses.shift() ?? createChallenge());

    await expectVolumeError(
      collectBytes(provider.read({ path: '/a', isDir: false, size: 1 })),
      'accessDenied',
    );

    expect(getSchemes(requests)).toEqual(['none', 'Digest', 'Digest']);
  });

  it('adopts a new nonce when the previous one has expired', async () => {
    const { provider, interceptRequests } = await createFakeShare();
    let nonce = 'first';
    interceptRequests(({ headers }) => {
      const status = headers.get('authorization').includes(` nonce="${nonce}"`) ? 201 : 401;
      return createEmptyResponse(status, { 'www-authenticate': `Digest nonce="${nonce}", qop="auth"` });
    });
    await provider.createDirectory('/a');
    nonce = 'second';

    await expect(provider.createDirectory('/b')).resolves.toBeUndefined();
  });
});
