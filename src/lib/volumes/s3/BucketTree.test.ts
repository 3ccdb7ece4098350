import { getItem, listAllItems } from '../../../../dev/volumes/fileTrees';
import { expectVolumeError, listNames, readItemText } from '../../../../test/contract/contractFixtures';
import { createFakeBucket } from '../../../../test/fakes/http/fakeRemotes';
import { createErrorResponse } from '../../../../test/fakes/http/FakeS3Server';
import { createXmlResponse } from '../../../../test/fakes/http/responses';
import { readTextTree } from '../../../../test/support/volumes';

async function createProviderWithResponse(xml: string) {
  const { provider, interceptRequests } = await createFakeBucket();
  interceptRequests(() => createXmlResponse(xml));
  return provider;
}

function formatVersionListing(content: string) {
  return `<ListVersionsResult>${content}</ListVersionsResult>`;
}

describe('with a page size of 1', () => {
  it('lists the keys `a+b` and `a b` as distinct', async () => {
    const { provider } = await createFakeBucket({ '/a+b': '1', '/a b': '2' }, { maxPageSize: 1 });

    expect(await listNames(provider)).toEqual(['a b', 'a+b']);
  });

  it('hides a key whose delete marker and versions fall on different pages', async () => {
    const { provider, server } = await createFakeBucket({ '/a': '1', '/b': '2' }, { maxPageSize: 1 });
    server.deleteObject('a');

    expect(await listNames(provider)).toEqual(['b']);
  });

  it('lists the versions on both sides of an older delete marker', async () => {
    const { provider, server } = await createFakeBucket({ '/a': '1' }, { maxPageSize: 1 });
    server.deleteObject('a');
    server.putObject('a', '22');

    expect(await provider.list('/')).toMatchObject([
      { size: 2, versionTag: 'latest' },
      { size: 1, versionTag: 'older' },
    ]);
  });
});

it.each([
  ['403', () => createErrorResponse(403, 'AccessDenied')],
  ['501', () => createErrorResponse(501, 'NotImplemented')],
  ['a plain listing', () => createXmlResponse('<ListBucketResult/>')],
])(
  'uses etags as remoteId when the version listing answers with %s',
  async (_description, createResponse) => {
    const { provider, server, interceptRequests } = await createFakeBucket();
    const { etag } = server.putObject('a.txt', 'a');
    interceptRequests(({ url }) => (url.includes('versions=') ? createResponse() : undefined));

    expect(await provider.list('/')).toMatchObject([{ name: 'a.txt', remoteId: etag }]);
  },
);

it('leaves keys undecoded when the server ignores encoding-type', async () => {
  const provider = await createProviderWithResponse(
    formatVersionListing('<Version><Key>a+%20&#39;</Key></Version>'),
  );

  expect(await listNames(provider)).toEqual(["a+%20'"]);
});

it('hides a key whose delete marker is listed after its versions', async () => {
  const provider = await createProviderWithResponse(
    formatVersionListing(
      '<Version><Key>a</Key><IsLatest>false</IsLatest></Version>' +
        '<DeleteMarker><Key>a</Key><IsLatest>true</IsLatest></DeleteMarker>',
    ),
  );

  expect(await provider.list('/')).toEqual([]);
});

it.each([
  ['is cut off', '<ListVersionsResult><Version><Key>docs/a</Key></Version>'],
  ['names no next page', formatVersionListing('<IsTruncated>true</IsTruncated>')],
  ['repeats a page', formatVersionListing('<IsTruncated>true</IsTruncated><NextKeyMarker>a</NextKeyMarker>')],
  ['holds a key outside the prefix', formatVersionListing('<Version><Key>other/a</Key></Version>')],
])('rejects a listing that %s', async (_description, xml) => {
  const provider = await createProviderWithResponse(xml);

  await expectVolumeError(provider.list('/docs'), 'invalidResponse');
});

it('lists a file and a directory of the same name', async () => {
  const { provider, server } = await createFakeBucket({ '/same': '1' });
  server.putObject('same/x', '2');

  expect(await provider.list('/')).toMatchObject([
    { path: '/same', isDir: true },
    { path: '/same', isDir: false },
  ]);
});

it('shows only the keys below the root path', async () => {
  const { provider, server } = await createFakeBucket({}, {}, { rootPath: '/2024' });
  for (const key of ['2024', '2024/a.txt', '20245/b.txt']) server.putObject(key, key);

  expect(await readTextTree(provider)).toEqual({ '/a.txt': '2024/a.txt' });
  expect(await provider.stat({ path: '/' })).toMatchObject({ isDir: true });
});

describe('a key that is not a valid path', () => {
  it('is readable when it has an empty segment', async () => {
    const { provider, server } = await createFakeBucket();
    for (const key of ['a//b', 'a/／/b', '/c']) server.putObject(key, key);

    expect(await readTextTree(provider)).toEqual({ '/a/／/b': 'a//b', '/a/／／/b': 'a/／/b', '/／/c': '/c' });
  });

  it('is listed inside its directory when it has a dot segment', async () => {
    const { provider, server } = await createFakeBucket();
    server.putObject('docs/../a.txt', 'evil');

    expect((await listAllItems(provider, '/docs')).map((item) => item.path)).toEqual([
      '/docs/／..',
      '/docs/／../a.txt',
    ]);
  });

  it.each([
    ['read', readItemText],
    ['delete', (provider, item) => provider.delete(item)],
    ['copy', (provider, item) => provider.copy(item, '/b.txt')],
  ])(
    'with a dot segment is refused by %s, which would reach another key',
    async (_methodName, runOperation) => {
      const { provider, server } = await createFakeBucket({ '/a.txt': 'a' });
      server.putObject('docs/../a.txt', 'evil');

      await expectVolumeError(
        runOperation(provider, await getItem(provider, '/docs/／../a.txt')),
        'invalidName',
      );
    },
  );
});
