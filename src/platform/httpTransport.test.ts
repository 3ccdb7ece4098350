import '../../test/fakes/native/setUpNativeModules';

import { writeFileTree } from '../../dev/volumes/fileTrees';
import { expectVolumeError } from '../../test/contract/contractFixtures';
import { FileSystemUploadTask } from '../../test/fakes/native/expoTransferTasks';
import { fakeServer } from '../../test/fakes/native/fakeServer';
import { nativeState } from '../../test/fakes/native/nativeState';
import { readTextFile } from '../../test/support/volumes';
import { httpTransport } from './httpTransport';
import { CacheProvider } from './volumes/CacheProvider';

const cacheVolume = new CacheProvider();

function createRequest(overrides = {}) {
  return {
    url: 'https://nas.example/a.txt',
    headers: { 'if-match': '"1"' },
    fileUri: cacheVolume.getLocalUri('/spool'),
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
  };
}

beforeEach(() => writeFileTree(cacheVolume, { '/spool': 'hello' }));

afterEach(() => jest.restoreAllMocks());

describe.each(['uploadFile', 'downloadFile'])('%s', (methodName) => {
  it.each([200, 403, 507])('resolves with the status %i', async (status) => {
    fakeServer.respond = async () => ({ status });

    expect(await httpTransport[methodName](createRequest())).toMatchObject({ status });
  });

  it('reports the transferred byte count', async () => {
    fakeServer.respond = async () => ({ status: 200, chunks: ['wor', 'ld'] });
    const request = createRequest();

    await httpTransport[methodName](request);

    expect(request.onProgress).toHaveBeenLastCalledWith(5);
  });

  it('passes a connection failure through', async () => {
    const error = new Error('socket failed: EPERM (Operation not permitted)');
    fakeServer.respond = () => Promise.reject(error);

    await expect(httpTransport[methodName](createRequest())).rejects.toBe(error);
  });

  it('rejects with signal.reason although the native promise never settles', async () => {
    const controller = new AbortController();
    const reason = new Error('Aborted by the test');
    fakeServer.respond = () => new Promise(() => controller.abort(reason));

    await expect(httpTransport[methodName](createRequest({ signal: controller.signal }))).rejects.toBe(
      reason,
    );
  });
});

describe('an upload', () => {
  it('sends the file as the body of a PUT', async () => {
    await httpTransport.uploadFile(createRequest());

    expect(fakeServer.requests).toMatchObject([
      { method: 'PUT', headers: { 'if-match': '"1"' }, body: 'hello' },
    ]);
  });

  it('rejects with notFound when the file is missing', async () => {
    const request = createRequest({ fileUri: cacheVolume.getLocalUri('/missing') });

    await expectVolumeError(httpTransport.uploadFile(request), 'notFound');
  });

  it('is cancelled natively when it is aborted right after its start', async () => {
    const startSpy = jest.spyOn(FileSystemUploadTask.prototype, 'start');
    const controller = new AbortController();
    const upload = httpTransport.uploadFile(createRequest({ signal: controller.signal }));

    controller.abort();
    await Promise.allSettled([upload, startSpy.mock.results[0].value]);

    expect(fakeServer.requests).toEqual([]);
  });
});

describe('a download', () => {
  beforeEach(() => {
    fakeServer.respond = async () => ({ status: 200, chunks: ['a', 'b'] });
  });

  it('replaces the content of the file with the body', async () => {
    await httpTransport.downloadFile(createRequest());

    expect(await readTextFile(cacheVolume, '/spool')).toBe('ab');
  });

  it('asks for the stored bytes', async () => {
    await httpTransport.downloadFile(createRequest());

    expect(fakeServer.requests[0].headers).toEqual({ 'if-match': '"1"', 'accept-encoding': 'identity' });
  });

  it('rejects with diskFull when the cache is full', async () => {
    nativeState.errnoByOperation.write = 'ENOSPC';

    await expectVolumeError(httpTransport.downloadFile(createRequest()), 'diskFull');
  });
});
