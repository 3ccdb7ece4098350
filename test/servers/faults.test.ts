import type { IncomingMessage } from 'node:http';

import { createRandomBytes, MIB } from '../contract/contractFixtures';
import { startTransferJob } from '../support/jobs';
import { createMemoryVolume } from '../support/volumes';
import { expectFiles } from './support/expectFiles';
import { connectToVolume, createServerVolume, setUpServer } from './support/serverVolumes';
import { startApache } from './support/startApache';
import { startMinio } from './support/startMinio';
import { type ActionChooser, dropConnectionAfter, type ProxyAction, startProxy } from './support/startProxy';
import { startRcloneWebDav } from './support/startRcloneWebDav';

const FILES = { '/docs/a.txt': 'a', '/docs/b.txt': 'b', '/docs/large.bin': createRandomBytes(12 * MIB) };

/** More than one request's attempts, so the job has to pause and resume. */
const OUTAGE_REQUEST_COUNT = 4;

type RequestPredicate = (request: IncomingMessage) => boolean;

/** The WebDAV upload of the large file, or its second S3 part. */
const isLargeUpload: RequestPredicate = ({ headers, url }) =>
  Number(headers['content-length']) > MIB && !/partNumber=[^2]/.test(url);
const isLaterRange: RequestPredicate = ({ headers }) => headers.range?.startsWith(`bytes=${8 * MIB}-`);
const isFileUpload: RequestPredicate = ({ method, headers }) =>
  method === 'PUT' && Number(headers['content-length']) > 0;
/** The request that gives a file its final name. */
const isPublication: RequestPredicate = ({ method, url }) =>
  method === 'MOVE' || (method === 'POST' && url.includes('uploadId='));
const isDeletion: RequestPredicate = ({ method }) => method === 'DELETE';

const CUT_REQUEST = { transformRequestBody: dropConnectionAfter(MIB) };
const CUT_RESPONSE = { transformResponseBody: dropConnectionAfter(MIB) };
const LOST_RESPONSE = { transformResponseBody: dropConnectionAfter(0) };
const TOO_MANY_REQUESTS = { response: { status: 429, headers: { 'retry-after': '1' } } };
const UNAVAILABLE = { response: { status: 503 } };

/** Applies `action` to the first `maxCount` requests that match. */
function createFault(isMatch: RequestPredicate, action: ProxyAction, maxCount: number) {
  const fault = {
    injectedCount: 0,
    chooseAction(request: IncomingMessage) {
      if (fault.injectedCount === maxCount || !isMatch(request)) return undefined;
      fault.injectedCount += 1;
      return action;
    },
  };
  return fault;
}

describe.each([
  ['Apache', startApache],
  ['rclone', startRcloneWebDav],
  ['MinIO', () => startMinio({ isVersioned: true })],
])('a move with %s', (_name, startServer) => {
  const server = setUpServer(startServer);
  let proxy: Awaited<ReturnType<typeof startProxy>>;
  afterEach(() => proxy.stop());

  /** The job reaches the server through the proxy. The returned volumes reach it directly. */
  async function startMove(
    direction: 'upload' | 'download',
    chooseAction: ActionChooser,
    existingFiles = {},
  ) {
    const isUpload = direction === 'upload';
    const localVolume = await createMemoryVolume(isUpload ? FILES : existingFiles);
    const remote = await createServerVolume(server, isUpload ? existingFiles : FILES);
    proxy = await startProxy(server.connection.endpoint, chooseAction);
    const assignRoles = (volume) =>
      isUpload ? { source: localVolume, destination: volume } : { source: volume, destination: localVolume };

    const jobVolumes = assignRoles(connectToVolume(server, remote, { endpoint: proxy.endpoint }));
    const { harness, jobId } = await startTransferJob({
      op: 'move',
      conflictPolicy: 'overwrite',
      ...jobVolumes,
    });
    return { ...assignRoles(remote), harness, jobId };
  }

  async function expectCompleteMove({ harness, jobId, source, destination }) {
    expect(await harness.queue.waitUntilFinished(jobId)).toMatchObject({ state: 'done', outcomes: [] });
    await expectFiles(destination, FILES);
    await expectFiles(source, {});
  }

  it.each([
    ['an upload is cut mid-body', 'upload', isLargeUpload, CUT_REQUEST, OUTAGE_REQUEST_COUNT],
    ['a download is cut mid-body', 'download', isLaterRange, CUT_RESPONSE, OUTAGE_REQUEST_COUNT],
    ['the response to an upload is lost', 'upload', isFileUpload, LOST_RESPONSE, 1],
    ['the response to a publication is lost', 'upload', isPublication, LOST_RESPONSE, OUTAGE_REQUEST_COUNT],
    ['the response to a deletion is lost', 'download', isDeletion, LOST_RESPONSE, 1],
    ['the server answers 429', 'upload', isLargeUpload, TOO_MANY_REQUESTS, 2],
    ['the server answers 503', 'download', isLaterRange, UNAVAILABLE, OUTAGE_REQUEST_COUNT],
  ])('completes when %s', async (_description, direction, isMatch, action, faultCount) => {
    const fault = createFault(isMatch, action, faultCount);

    await expectCompleteMove(await startMove(direction, fault.chooseAction));

    expect(fault.injectedCount).toBe(faultCount);
  });

  it.each([
    ['upload', isLargeUpload],
    ['download', isLaterRange],
  ])('pauses, then completes, when the server restarts during the %s', async (direction, isMatch) => {
    let serverExit: Promise<void> | undefined;
    const move = await startMove(direction, async (request) => {
      if (isMatch(request)) await (serverExit ??= server.kill());
    });

    const pausedJob = await move.harness.waitForJob(move.jobId, (job) => job.state === 'paused');
    await server.restart();

    expect(pausedJob.pauseReason).toBe('unreachable');
    await expectCompleteMove(move);
  });

  it('does not download a finished range again after an outage', async () => {
    const fault = createFault(isLaterRange, UNAVAILABLE, OUTAGE_REQUEST_COUNT);
    const chooseAction = jest.fn(fault.chooseAction);

    await expectCompleteMove(await startMove('download', chooseAction));

    expect(
      chooseAction.mock.calls.filter(([{ headers }]) => headers.range?.startsWith('bytes=0-')),
    ).toHaveLength(1);
  });

  it('names a full disk on 507, and keeps both the sources and the file to overwrite', async () => {
    const existingFiles = { '/docs/a.txt': 'old' };
    const { chooseAction } = createFault(isFileUpload, { response: { status: 507 } }, Infinity);

    const { harness, jobId, source, destination } = await startMove('upload', chooseAction, existingFiles);

    expect(await harness.queue.waitUntilFinished(jobId)).toMatchObject({
      state: 'failed',
      error: 'diskFull',
    });
    await expectFiles(source, FILES);
    await expectFiles(destination, existingFiles);
  });
});
