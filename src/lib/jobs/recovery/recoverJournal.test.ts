import { getItem, writeFileTree } from '../../../../dev/volumes/fileTrees';
import { advanceDays } from '../../../../test/support/advanceDays';
import { interceptCall } from '../../../../test/support/interceptCalls';
import { createJobHarness, createTransferRequest, waitForever } from '../../../../test/support/jobs';
import { recordCalls, writeFirstHalf } from '../../../../test/support/providerFaults';
import { readTextTree } from '../../../../test/support/volumes';
import { createVolume } from '../../../../test/support/volumeVariants';

/** Runs a transfer until only one call of its destination is pending, then ends the process. */
async function interruptTransfer({
  method,
  callNumber = 1,
  beforeProcessDeath = async () => {},
  ...options
}) {
  const destination = interceptCall(options.destination, method, callNumber, (call) =>
    beforeProcessDeath(call).then(waitForever),
  );
  const harness = createJobHarness([destination, options.source]);
  const jobId = harness.queue.enqueueJob(await createTransferRequest(options));
  await jest.runAllTimersAsync();
  harness.killProcess();

  async function restartWithCommand(command: 'resumeJob' | 'cancelJob') {
    await harness.restart();
    harness.queue[command](jobId);
    return harness.queue.waitUntilFinished(jobId);
  }
  return { harness, jobId, restartWithCommand };
}

async function interruptSecondFile(options = {}) {
  const source = await createVolume('localVolume', { '/x/a': 'aa', '/x/b': 'bb' });
  const { volume: destination, getCalls } = recordCalls(await createVolume('localVolume'));
  const transfer = {
    source,
    destination,
    method: 'write',
    callNumber: 2,
    beforeProcessDeath: writeFirstHalf,
    ...options,
  };
  return { source, destination, getCalls, ...(await interruptTransfer(transfer)) };
}

async function interruptOverwrite(method, callNumber) {
  const source = await createVolume('localVolume', { '/a': 'new' });
  const destination = await createVolume('localVolume', { '/a': 'old' });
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

  it('shows the progress that the job had made', async () => {
    const { harness, jobId } = await interruptSecondFile();

    await harness.restart();

    expect(harness.getJob(jobId)).toMatchObject({ filesDone: 1, filesTotal: 2, bytesDone: 2, bytesTotal: 4 });
  });

  it('Resume writes only what was not verified', async () => {
    const { destination, getCalls, restartWithCommand } = await interruptSecondFile();

    await restartWithCommand('resumeJob');

    expect(await readTextTree(destination)).toEqual({ '/x/a': 'aa', '/x/b': 'bb' });
    expect(getCalls('write')).toHaveLength(3);
  });

  it('Resume writes a verified file again when it has been deleted since', async () => {
    const { destination, restartWithCommand } = await interruptSecondFile();
    await destination.delete(await getItem(destination, '/x/a'));

    await restartWithCommand('resumeJob');

    expect(await readTextTree(destination)).toEqual({ '/x/a': 'aa', '/x/b': 'bb' });
  });

  it('Resume does not overwrite a copied file that has been edited since', async () => {
    const { destination, restartWithCommand } = await interruptSecondFile({ conflictPolicy: 'overwrite' });
    await writeFileTree(destination, { '/x/a': 'edited' });

    await restartWithCommand('resumeJob');

    expect(await readTextTree(destination)).toMatchObject({ '/x/a': 'edited' });
  });

  it('Resume does not take an object of the same size for its own unconfirmed upload', async () => {
    const source = await createVolume('localVolume', { '/a': 'mine' });
    const destination = await createVolume('bucket');
    const { restartWithCommand } = await interruptTransfer({
      op: 'move',
      source,
      destination,
      method: 'write',
    });
    await writeFileTree(destination, { '/a': 'else' });

    await restartWithCommand('resumeJob');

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
    const { restartWithCommand } = await interruptTransfer({ ...transfer, method: 'createDirectory' });

    await restartWithCommand('resumeJob');

    expect(await readTextTree(volume)).toEqual({ '/to/a': null, '/to/a (2)/f': '1', '/to/a (3)/f': '2' });
  });

  it('Resume of a move keeps its sources when another card is in the slot', async () => {
    const { harness, source, restartWithCommand } = await interruptSecondFile({ op: 'move' });
    harness.volumes = [source, await createVolume('localVolume')];

    const job = await restartWithCommand('resumeJob');

    expect([job.error, await readTextTree(source)]).toEqual(['volumeUnavailable', { '/x/b': 'bb' }]);
  });

  it('Cancel removes the temporary files and the journal', async () => {
    const { harness, destination, restartWithCommand } = await interruptSecondFile();

    await restartWithCommand('cancelJob');

    expect([await readTextTree(destination), harness.journalFiles.size]).toEqual([{ '/x/a': 'aa' }, 0]);
  });

  it('Cancel leaves no multipart upload open', async () => {
    const source = await createVolume('localVolume', { '/big': new Uint8Array(9 * 1024 * 1024) });
    const destination = await createVolume('bucket');
    destination.abortIncompleteWrites = jest.fn(async () => {});
    const { restartWithCommand } = await interruptTransfer({ source, destination, method: 'write' });

    await restartWithCommand('cancelJob');

    expect(destination.abortIncompleteWrites).toHaveBeenCalledWith('/big');
  });

  it.each([
    ['between its two renames', 'rename', 2, 'old'],
    ['before the old file is deleted', 'delete', 1, 'new'],
  ])('startup repairs an overwrite interrupted %s', async (_, method, callNumber, expectedContent) => {
    const { harness, destination } = await interruptOverwrite(method, callNumber);

    await harness.restart();

    expect(await readTextTree(destination)).toEqual({ '/a': expectedContent });
  });

  it('startup keeps both when another app has taken the name of a half-replaced file', async () => {
    const { harness, destination } = await interruptOverwrite('rename', 2);
    await writeFileTree(destination, { '/a': 'app' });

    await harness.restart();

    expect(await readTextTree(destination)).toEqual({ '/a': 'app', '/a (2)': 'old' });
  });

  it('startup repairs an overwrite on a card that was absent for a year', async () => {
    const { harness, destination, restartWithCommand } = await interruptOverwrite('rename', 2);
    harness.volumes = [];
    advanceDays(365);
    await restartWithCommand('cancelJob');
    harness.volumes = [destination];

    await harness.restart();

    expect(await readTextTree(destination)).toEqual({ '/a': 'old' });
  });

  it('a truncated journal line is ignored', async () => {
    const { harness, destination, restartWithCommand } = await interruptSecondFile();
    for (const [name, text] of harness.journalFiles) harness.journalFiles.set(name, text.slice(0, -10));

    await restartWithCommand('resumeJob');

    expect(await readTextTree(destination)).toEqual({ '/x/a': 'aa', '/x/b': 'bb' });
  });

  it('a corrupt journal does not hide the others', async () => {
    const { harness } = await interruptSecondFile();
    harness.journalFiles.set('corrupt.jsonl', '\0\0{');

    await harness.restart();

    expect(harness.queue.getJobs()).toHaveLength(1);
  });
});
