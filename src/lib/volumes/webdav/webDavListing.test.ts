import { expectVolumeError, listNames } from '../../../../test/contract/contractFixtures';
import { createFakeShare } from '../../../../test/fakes/http/fakeRemotes';
import {
  createMultistatusResponse,
  DIRECTORY_PROPSTAT,
  formatPropstat,
  formatResponse,
} from '../../../../test/fakes/http/FakeWebDavServer';
import { createEmptyResponse, createXmlResponse } from '../../../../test/fakes/http/responses';

const SELF_RESPONSE = formatResponse('/dav/', DIRECTORY_PROPSTAT);
const FILE_PROPSTAT = formatPropstat('<D:resourcetype/><D:getcontentlength>5</D:getcontentlength>');

async function createProviderWithResponse(createResponse: () => Response) {
  const { provider, interceptRequests } = await createFakeShare();
  interceptRequests(createResponse);
  return provider;
}

function createProviderWithListing(...responses: string[]) {
  return createProviderWithResponse(() => createMultistatusResponse(responses));
}

it.each([
  ['a full URL', 'https://nas.test/dav/caf%C3%A9/'],
  ['in lower-case hex', '/dav/caf%c3%a9/'],
  ['without its final slash', '/dav/caf%C3%A9'],
  ['not encoded', '/dav/café/'],
  ['rewritten by a proxy', '/caf%C3%A9/'],
])('does not list a directory inside itself when its href is %s', async (_description, href) => {
  const childHref = `${href.replace(/\/$/, '')}/a.txt`;
  const provider = await createProviderWithListing(
    formatResponse(childHref, FILE_PROPSTAT),
    formatResponse(href, DIRECTORY_PROPSTAT),
  );

  expect(await provider.list('/café')).toMatchObject([{ path: '/café/a.txt' }]);
});

describe('properties', () => {
  const notFoundPropstat = formatPropstat(
    '<D:resourcetype><D:collection/></D:resourcetype><D:getcontentlength/>',
    '404 Not Found',
  );

  it.each([
    ['a 404 propstat comes first', notFoundPropstat + FILE_PROPSTAT],
    ['a 404 propstat comes last', FILE_PROPSTAT + notFoundPropstat],
    ['the prefix differs', FILE_PROPSTAT.replaceAll('D:', 'lp1:')],
    ['there is no prefix', FILE_PROPSTAT.replaceAll('D:', '')],
    ['the XML is indented', FILE_PROPSTAT.replaceAll('>', '>\n  ')],
  ])('are read when %s', async (_description, propstats) => {
    const provider = await createProviderWithListing(SELF_RESPONSE, formatResponse('/dav/a.txt', propstats));

    expect(await provider.list('/')).toMatchObject([{ name: 'a.txt', isDir: false, size: 5 }]);
  });

  it.each([
    ['', null],
    ['unknown', null],
    ['2020-05-17T12:30:10Z', Date.UTC(2020, 4, 17, 12, 30, 10)],
  ])('with the date %j still list the item', async (date, expectedModifiedAt) => {
    const propstat = formatPropstat(`<D:getlastmodified>${date}</D:getlastmodified>`);
    const provider = await createProviderWithListing(SELF_RESPONSE, formatResponse('/dav/a.txt', propstat));

    expect(await provider.list('/')).toMatchObject([{ name: 'a.txt', modifiedAt: expectedModifiedAt }]);
  });
});

it.each([
  ['/dav/..%2F..%2Fevil', ['..%2F..%2Fevil']],
  ['/dav/%2E%2E', ['%2E.']],
  ['/dav/../evil', []],
  ['/other/evil', []],
  ['/dav/100%', ['100%']],
])('lists no path outside the directory for the href %s', async (href, expectedNames) => {
  const provider = await createProviderWithListing(SELF_RESPONSE, formatResponse(href, FILE_PROPSTAT));

  expect(await listNames(provider)).toEqual(expectedNames);
});

it('lists every entry of a response that spans many slices', async () => {
  const names = Array.from({ length: 1000 }, (_, index) => `${index}.txt`);
  const responses = names.map((name) => formatResponse(`/dav/${name}`, FILE_PROPSTAT));
  const provider = await createProviderWithListing(SELF_RESPONSE, ...responses);

  expect(await listNames(provider)).toEqual(names.sort());
});

it.each([
  ['an HTML login page', () => new Response('<!DOCTYPE html><html><body>Sign in</body></html>')],
  ['an empty body', () => createEmptyResponse(207)],
  ['a truncated response', () => createXmlResponse(`<D:multistatus xmlns:D="DAV:">${SELF_RESPONSE}`, 207)],
  [
    'a response without the directory',
    () => createMultistatusResponse([formatResponse('/dav/a/', DIRECTORY_PROPSTAT)]),
  ],
])('rejects %s instead of listing nothing', async (_description, createResponse) => {
  const provider = await createProviderWithResponse(createResponse);

  await expectVolumeError(provider.list('/'), 'invalidResponse');
});

it.each([200, 400, 405, 501])(
  'fails its test with notWebDav for an HTML page with status %i',
  async (status) => {
    const provider = await createProviderWithResponse(() => new Response('<html></html>', { status }));

    await expectVolumeError(provider.test(), 'notWebDav');
  },
);
