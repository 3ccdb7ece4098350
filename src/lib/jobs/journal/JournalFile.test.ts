import { createJobHarness, createTransferRequest } from '../../../../test/support/jobs';
import { readTextTree } from '../../../../test/support/volumes';
import { createVolume } from '../../../../test/support/volumeVariants';

describe('when internal storage is too full for the journal', () => {
  async function runWithoutJournal(options) {
    const harness = createJobHarness([options.source, options.destination]);
    harness.journalStore.appendText = () => Promise.reject(new Error('ENOSPC'));
    return harness.runJob(await createTransferRequest(options));
  }

  it('files can still be moved off it', async () => {
    const source = await createVolume('localVolume', { '/a': 'a' });

    const job = await runWithoutJournal({ op: 'move', source, destination: await createVolume('share') });

    expect(job.state).toBe('done');
  });

  it('an overwrite that needs two renames is refused', async () => {
    const source = await createVolume('localVolume', { '/a': 'new' });
    const destination = await createVolume('localVolume', { '/a': 'old' });

    const job = await runWithoutJournal({ source, destination, conflictPolicy: 'overwrite' });

    expect([job.error, await readTextTree(destination)]).toEqual(['journalUnwritable', { '/a': 'old' }]);
  });
});
