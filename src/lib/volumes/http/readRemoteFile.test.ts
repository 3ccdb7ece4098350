import { getItem, readFileBytes, writeFileTree } from '../../../../dev/volumes/fileTrees';
import {
  computeDigest,
  createRandomBytes,
  expectVolumeError,
  readItemText,
} from '../../../../test/contract/contractFixtures';
import { createFakeShare } from '../../../../test/fakes/http/fakeRemotes';
import { createStoredContent } from '../../../../test/fakes/http/responses';
import { collectBytes } from '../chunks';
import { RANGE_BYTE_COUNT } from './readRemoteFile';

const BYTES = createRandomBytes(5 * RANGE_BYTE_COUNT);

/** A share whose answers to range requests pass through `changeResponse`. */
async function createShareWithRanges(changeResponse: (response: Response) => Response) {
  const share = await createFakeShare({ '/a.bin': BYTES });
  share.interceptRequests(async (request, forward) =>
    request.headers.has('range') ? changeResponse(await forward(request)) : undefined,
  );
  return { ...share, downloadFile: jest.spyOn(share.transport, 'downloadFile') };
}

function ignoreRange() {
  return new Response(BYTES, { headers: { 'content-length': String(BYTES.length) } });
}

it('reads a small file with one GET', async () => {
  const { provider, recordMethods } = await createFakeShare({ '/a.txt': 'hello' });
  const item = await getItem(provider, '/a.txt');

  expect(await recordMethods(() => readItemText(provider, item))).toEqual(['GET']);
});

it('requests at most three ranges before the consumer takes the first', async () => {
  const { provider, recordMethods } = await createFakeShare({ '/a.bin': BYTES });
  const chunks = provider.read(await getItem(provider, '/a.bin'))[Symbol.asyncIterator]();

  expect(await recordMethods(() => chunks.next())).toEqual(['GET', 'GET', 'GET']);
  await chunks.return();
});

it('rejects with sourceChanged when a revision of the same size appears between two ranges', async () => {
  const { provider, server } = await createShareWithRanges((response) => {
    server.resources.set('/dav/a.bin', createStoredContent(new Uint8Array(BYTES.length)));
    return response;
  });

  await expectVolumeError(readFileBytes(provider, '/a.bin'), 'sourceChanged');
});

it('rejects a login page in place of the file', async () => {
  const { provider, interceptRequests } = await createFakeShare({ '/a.txt': 'hello' });
  const item = await getItem(provider, '/a.txt');
  interceptRequests(() => new Response('<html>Sign in</html>'));

  await expectVolumeError(readItemText(provider, item), 'sourceChanged');
});

it.each([
  ['has status 200', (response: Response) => new Response(response.body, { headers: response.headers })],
  [
    'has a weak ETag at first',
    (response: Response) => {
      const { headers } = response;
      if (headers.get('content-range').startsWith('bytes 0-'))
        headers.set('etag', `W/${headers.get('etag')}`);
      return response;
    },
  ],
])('accepts a range that %s', async (_description, changeResponse) => {
  const { provider, downloadFile } = await createShareWithRanges(changeResponse);

  expect(computeDigest(await readFileBytes(provider, '/a.bin'))).toBe(computeDigest(BYTES));
  expect(downloadFile).not.toHaveBeenCalled();
});

describe('the native download', () => {
  it.each([
    ['the server ignores Range', ignoreRange],
    [
      'fetch decodes a stored Content-Encoding',
      ({ headers }: Response) =>
        new Response('decoded', { status: 206, headers: { 'content-range': headers.get('content-range') } }),
    ],
  ])('yields the stored bytes of a range when %s', async (_description, changeResponse) => {
    const { provider } = await createShareWithRanges(changeResponse);

    const chunks = provider.read(await getItem(provider, '/a.bin'), { range: { start: 3, end: 10 } });

    expect(await collectBytes(chunks)).toEqual(BYTES.slice(3, 10));
  });

  it('leaves neither its spool file nor that of an earlier process', async () => {
    const { provider, cacheVolume } = await createShareWithRanges(ignoreRange);
    await writeFileTree(cacheVolume, { '/spool/earlier': 'partial' });

    await readFileBytes(provider, '/a.bin');

    expect(await cacheVolume.list('/spool')).toEqual([]);
  });
});
