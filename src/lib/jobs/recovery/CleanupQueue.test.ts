import { interceptCall } from '../../../../test/support/interceptCalls';
import { createJobHarness, createTransferRequest } from '../../../../test/support/jobs';
import { createInjectedError, failCall, writeFirstHalf } from '../../../../test/support/providerFaults';
import { createVolume } from '../../../../test/support/volumeVariants';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the temporary file of a job cancelled during an outage', () => {
  async function cancelDuringOutage(code, volume) {
    const source = await createVolume('localVolume', { '/a': 'aa' });
    const destination = interceptCall(volume, 'write', 1, async (call) => {
      await writeFirstHalf(call);
      if (code === 'offline') harness.setOnline(false);
      throw createInjectedError(code);
    });
    const harness = createJobHarness([source, destination]);
    const jobId = harness.queue.enqueueJob(await createTransferRequest({ source, destination }));
    await harness.waitForJob(jobId, ({ state }) => state === 'paused');
    harness.queue.cancelJob(jobId);
    return { harness, job: await harness.queue.waitUntilFinished(jobId) };
  }

  it('does not delay the cancel', async () => {
    const volume = await createVolume('share');

    const { job } = await cancelDuringOutage('offline', volume);

    expect([job.state, (await volume.list('/')).length]).toEqual(['cancelled', 1]);
  });

  it('is removed when the network reconnects', async () => {
    const volume = await createVolume('share');
    const { harness } = await cancelDuringOutage('offline', volume);

    harness.setOnline(true);
    await jest.runAllTimersAsync();

    expect([await volume.list('/'), harness.journalFiles.size]).toEqual([[], 0]);
  });

  it('is removed when the network reconnects after a restart', async () => {
    const volume = await createVolume('share');
    const { harness } = await cancelDuringOutage('offline', volume);
    await harness.restart();

    harness.setOnline(true);
    await jest.runAllTimersAsync();

    expect([await volume.list('/'), harness.journalFiles.size]).toEqual([[], 0]);
  });

  it('is removed when an unreachable server responds again', async () => {
    const volume = failCall(await createVolume('share'), 'stat', 1, 'unreachable');
    await cancelDuringOutage('unreachable', volume);

    await jest.runAllTimersAsync();

    expect(await volume.list('/')).toEqual([]);
  });
});
