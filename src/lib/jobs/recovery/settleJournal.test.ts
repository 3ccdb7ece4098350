import { getItem, writeFileTree } from '../../../../dev/volumes/fileTrees';
import { interceptCall } from '../../../../test/support/interceptCalls';
import { createJobHarness, createTransferRequest, waitForever } from '../../../../test/support/jobs';
import {
  createInjectedError,
  failCall,
  recordCalls,
  writeFirstHalf,
} from '../../../../test/support/providerFaults';
import { readTextTree } from '../../../../test/support/volumes';
import { createVolume } from '../../../../test/support/volumeVariants';

/** Runs a transfer until only one call of its destination is left hanging, then ends the process. */
async function interruptTransfer({ method, callNumber = 1, beforeDeath = async () => {}, ...options }) {
  const destination = interceptCall(options.destination, method, callNumber, (call) =>
    beforeDeath(call).then(waitForever),
  );
  const harness = createJobHarness([destination, options.source]);
  const jobId = harness.queue.enqueue(await createTransferRequest(options));
  await jest.runAllTimersAsync();
  harness.killProcess();

  async function restartAnd(command: 'resume' | 'cancel') {
    await harness.restart();
    harness.queue[command](jobId);
    return harness.queue.waitUntilFinished(jobId);
  }
  return { harness, jobId, restartAnd };
}

async function interruptSecondFile(options = {}) {
  const source = await createVolume('phone', { '/x/a': 'aa', '/x/b': 'bb' });
  const { volume: destination, getCalls } = recordCalls(await createVolume('phone'));
  const transfer = {
    source,
    destination,
    method: 'write',
    callNumber: 2,
    beforeDeath: writeFirstHalf,
    ...options,
  };
  return { source, destination, getCalls, ...(await interruptTransfer(transfer)) };
}

async function interruptOverwrite(method, callNumber) {
  const source = await createVolume('phone', { '/a': 'new' });
  const destination = await createVolume('phone', { '/a': 'old' });
  const transfer = { source, destination, conflictPolicy: 'overwrite', method, callNumber };
  return { destination, ...(await interruptTransfer(transfer)) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('after process death', () => {
  it('lists the job as paused', async () => {
    const { harness, jobId } = await interruptSecondFile();

    await harness.restart();

    expect(harness.queue.getJobs()).toMatchObject([
      { id: jobId, state: 'paused', pauseReason: 'interrupted' },
    ]);
  });

  it('Resume writes only what was not verified', async () => {
    const { destination, getCalls, restartAnd } = await interruptSecondFile();

    await restartAnd('resume');

    expect(await readTextTree(destination)).toEqual({ '/x/a': 'aa', '/x/b': 'bb' });
    expect(getCalls('write')).toHaveLength(3);
  });

  it('Resume writes a verified file again when it has been deleted since', async () => {
    const { destination, restartAnd } = await interruptSecondFile();
    await destination.delete(await getItem(destination, '/x/a'));

    await restartAnd('resume');

    expect(await readTextTree(destination)).toEqual({ '/x/a': 'aa', '/x/b': 'bb' });
  });

  it('Resume does not overwrite a copied file that has been edited since', async () => {
    const { destination, restartAnd } = await interruptSecondFile({ conflictPolicy: 'overwrite' });
    await writeFileTree(destination, { '/x/a': 'edited' });

    await restartAnd('resume');

    expect(await readTextTree(destination)).toMatchObject({ '/x/a': 'edited' });
  });

  it('Resume does not take an object of the same size for its own unanswered upload', async () => {
    const source = await createVolume('phone', { '/a': 'mine' });
    const destination = await createVolume('bucket');
    const { restartAnd } = await interruptTransfer({ op: 'move', source, destination, method: 'write' });
    await writeFileTree(destination, { '/a': 'else' });

    await restartAnd('resume');

    expect(await readTextTree(destination)).toEqual({ '/a': 'else', '/a (2)': 'mine' });
  });

  it('Resume gives a directory the keep-both name that it was about to get', async () => {
    const volume = await createVolume('safCard', { '/a/f': '1', '/a (2)/f': '2', '/to/a': null });
    const transfer = {
      op: 'move',
      source: volume,
      destination: volume,
      paths: ['/a', '/a (2)'],
      destinationPath: '/to',
    };
    const { restartAnd } = await interruptTransfer({ ...transfer, method: 'createDirectory' });

    await restartAnd('resume');

    expect(await readTextTree(volume)).toEqual({ '/to/a': null, '/to/a (2)/f': '1', '/to/a (3)/f': '2' });
  });

  it('Cancel removes the temporary files and the journal', async () => {
    const { harness, destination, restartAnd } = await interruptSecondFile();

    await restartAnd('cancel');

    expect([await readTextTree(destination), harness.journalFiles.size]).toEqual([{ '/x/a': 'aa' }, 0]);
  });

  it('Cancel leaves no multipart upload open', async () => {
    const source = await createVolume('phone', { '/big': new Uint8Array(9 * 1024 * 1024) });
    const destination = await createVolume('bucket');
    destination.abortIncompleteWrites = jest.fn(async () => {});
    const { restartAnd } = await interruptTransfer({ source, destination, method: 'write' });

    await restartAnd('cancel');

    expect(destination.abortIncompleteWrites).toHaveBeenCalledWith('/big');
  });

  it.each([
    ['between its two renames', 'rename', 2, 'old'],
    ['before the old file is deleted', 'delete', 1, 'new'],
  ])('start-up repairs an overwrite cut off %s', async (_, method, callNumber, expectedContent) => {
    const { harness, destination } = await interruptOverwrite(method, callNumber);

    await harness.restart();

    expect(await readTextTree(destination)).toEqual({ '/a': expectedContent });
  });

  it('start-up keeps both when another app has taken the name of a half-replaced file', async () => {
    const { harness, destination } = await interruptOverwrite('rename', 2);
    await writeFileTree(destination, { '/a': 'app' });

    await harness.restart();

    expect(await readTextTree(destination)).toEqual({ '/a': 'app', '/a (2)': 'old' });
  });

  it('a half-written journal line does no harm', async () => {
    const { harness, destination, restartAnd } = await interruptSecondFile();
    for (const [name, text] of harness.journalFiles) harness.journalFiles.set(name, text.slice(0, -10));

    await restartAnd('resume');

    expect(await readTextTree(destination)).toEqual({ '/x/a': 'aa', '/x/b': 'bb' });
  });

  it('a corrupt journal does not hide the others', async () => {
    const { harness } = await interruptSecondFile();
    harness.journalFiles.set('corrupt.jsonl', '\0\0{');

    await harness.restart();

    expect(harness.queue.getJobs()).toHaveLength(1);
  });
});

describe('the temporary file of a job cancelled during an outage', () => {
  async function cancelDuringOutage(code, volume) {
    const source = await createVolume('phone', { '/a': 'aa' });
    const destination = interceptCall(volume, 'write', 1, async (call) => {
      await writeFirstHalf(call);
      if (code === 'offline') harness.setOnline(false);
      throw createInjectedError(code);
    });
    const harness = createJobHarness([source, destination]);
    const jobId = harness.queue.enqueue(await createTransferRequest({ source, destination }));
    await harness.waitForJob(jobId, ({ state }) => state === 'paused');
    harness.queue.cancel(jobId);
    return { harness, job: await harness.queue.waitUntilFinished(jobId) };
  }

  it('does not hold up the cancel', async () => {
    const volume = await createVolume('share');

    const { job } = await cancelDuringOutage('offline', volume);

    expect([job.state, (await volume.list('/')).length]).toEqual(['cancelled', 1]);
  });

  it.each([false, true])('is removed when the network returns (after a restart: %s)', async (restarts) => {
    const volume = await createVolume('share');
    const { harness } = await cancelDuringOutage('offline', volume);
    if (restarts) await harness.restart();

    harness.setOnline(true);
    await jest.runAllTimersAsync();

    expect([await volume.list('/'), harness.journalFiles.size]).toEqual([[], 0]);
  });

  it('is removed when an unreachable server answers again', async () => {
    const volume = failCall(await createVolume('share'), 'stat', 1, 'unreachable');
    await cancelDuringOutage('unreachable', volume);

    await jest.runAllTimersAsync();

    expect(await volume.list('/')).toEqual([]);
  });
});

describe('when the phone is too full for the journal', () => {
  async function runWithoutJournal(options) {
    const harness = createJobHarness([options.source, options.destination]);
    harness.journalStore.appendText = () => Promise.reject(new Error('ENOSPC'));
    return harness.runJob(await createTransferRequest(options));
  }

  it('files can still be moved off it', async () => {
    const source = await createVolume('phone', { '/a': 'a' });

    const job = await runWithoutJournal({ op: 'move', source, destination: await createVolume('share') });

    expect(job.state).toBe('done');
  });

  it('an overwrite that needs two renames is refused', async () => {
    const source = await createVolume('phone', { '/a': 'new' });
    const destination = await createVolume('phone', { '/a': 'old' });

    const job = await runWithoutJournal({ source, destination, conflictPolicy: 'overwrite' });

    expect([job.error, await readTextTree(destination)]).toEqual(['journalUnwritable', { '/a': 'old' }]);
  });
});
