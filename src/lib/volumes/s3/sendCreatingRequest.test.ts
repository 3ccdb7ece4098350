import { getItem } from '../../../../dev/volumes/fileTrees';
import { createTextContent, expectVolumeError } from '../../../../test/contract/contractFixtures';
import { createFakeBucket } from '../../../../test/fakes/http/fakeRemotes';
import { createErrorResponse } from '../../../../test/fakes/http/FakeS3Server';
import { readTextFile } from '../../../../test/support/volumes';
import { createByteContent } from '../chunks';
import { MIN_PART_BYTE_COUNT } from './uploadObject';

const OPTIONS = { isExclusive: true };

const writeSmallObject = (provider, path) => provider.write(path, createTextContent('new'), OPTIONS);

function refuseConditions(status, code) {
  return ({ headers }) => (headers.has('if-none-match') ? createErrorResponse(status, code) : undefined);
}

describe.each([
  ['PUT', writeSmallObject],
  [
    'multipart upload',
    (provider, path) =>
      provider.write(path, createByteContent(new Uint8Array(MIN_PART_BYTE_COUNT + 1)), OPTIONS),
  ],
  ['copy', async (provider, path) => provider.copy(await getItem(provider, '/source'), path, OPTIONS)],
])('an exclusive %s', (_, createObject) => {
  it('keeps an existing object', async () => {
    const { provider } = await createFakeBucket({ '/a': 'old', '/source': 'new' });

    await expectVolumeError(createObject(provider, '/a'), 'alreadyExists');

    expect(await readTextFile(provider, '/a')).toBe('old');
  });

  it.each([
    [501, 'NotImplemented'],
    [400, 'InvalidArgument'],
    [412, 'PreconditionFailed'],
  ])('succeeds on an unused key when the server answers the condition with %i', async (status, code) => {
    const { provider, interceptRequests } = await createFakeBucket({ '/source': 'new' });
    interceptRequests(refuseConditions(status, code));

    await createObject(provider, '/a');

    expect(await provider.stat({ path: '/a' })).not.toBeNull();
  });
});

describe('sendCreatingRequest', () => {
  it.each([
    ['accepts', () => undefined],
    ['has refused', refuseConditions(501, 'NotImplemented')],
  ])('sends one PUT to a server that %s the condition', async (_, interceptor) => {
    const { provider, interceptRequests, recordMethods } = await createFakeBucket();
    interceptRequests(interceptor);
    await writeSmallObject(provider, '/a');

    expect(await recordMethods(() => writeSmallObject(provider, '/b'))).toEqual(['PUT']);
  });

  it('does not take a changed copy source for a taken key', async () => {
    const { provider, server } = await createFakeBucket({ '/source': 'old' }, { isVersioned: false });
    const source = await getItem(provider, '/source');
    server.putObject('source', 'new');

    await expectVolumeError(provider.copy(source, '/a', OPTIONS), 'sourceChanged');
  });
});
