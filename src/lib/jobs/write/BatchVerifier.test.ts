import pLimit from 'p-limit';

import { waitForDuration } from '@/lib/async/waitForDuration';

import { createNumberedFiles } from '../../../../test/support/createNumberedFiles';
import { interceptCalls } from '../../../../test/support/interceptCalls';
import { runCopyJob, startTransferJob } from '../../../../test/support/jobs';
import { createVolume } from '../../../../test/support/volumeVariants';

const CONNECTION_COUNT = 5;
const REQUEST_DURATION_MS = 20;

/** Uploads 200 files in 10 directories over simulated connections, on a fake clock. */
async function simulateUpload(variant) {
  jest.useFakeTimers();
  const trees = Array.from({ length: 10 }, (_, index) => createNumberedFiles(`/${index}/`, 20));
  const limitConnections = pLimit(CONNECTION_COUNT);
  const requestCounts = {};
  const destination = interceptCalls(await createVolume(variant), ({ method, callOriginal }) => {
    requestCounts[method] = (requestCounts[method] ?? 0) + 1;
    return limitConnections(() => waitForDuration(REQUEST_DURATION_MS).then(() => callOriginal()));
  });
  const { harness, jobId } = await startTransferJob({
    source: await createVolume('localVolume', ...trees),
    destination,
  });
  await jest.runAllTimersAsync();
  const { createdAt, finishedAt } = harness.getJob(jobId);
  return { requestCounts, durationMs: finishedAt - createdAt };
}

afterEach(() => jest.useRealTimers());

describe('an upload of small files', () => {
  it.each([
    ['share', { write: 200, rename: 200, createDirectory: 10, list: 11 }],
    ['bucket', { write: 200, createDirectory: 10, list: 11 }],
  ])('to a %s verifies each directory with one listing', async (variant, expectedCounts) => {
    expect((await simulateUpload(variant)).requestCounts).toEqual(expectedCounts);
  });

  it.each(['share', 'bucket'])('to a %s keeps the connections busy across directories', async (variant) => {
    const { requestCounts, durationMs } = await simulateUpload(variant);

    const busyMs = Object.values(requestCounts).reduce((sum, count) => sum + count) * REQUEST_DURATION_MS;
    expect(busyMs / (durationMs * CONNECTION_COUNT)).toBeGreaterThan(0.9);
  });

  it('into one directory lists a number of rows that is linear in the file count', async () => {
    const fileCount = 2000;
    let rowCount = 0;
    const destination = interceptCalls(await createVolume('share'), async ({ method, callOriginal }) => {
      const result = await callOriginal();
      if (method === 'list') rowCount += result.length;
      return result;
    });

    await runCopyJob({
      source: await createVolume('localVolume', createNumberedFiles('/x/', fileCount)),
      destination,
    });

    expect(rowCount).toBeLessThan(10 * fileCount);
  });
});
