import { createArchiveService } from '@/lib/archives/createArchiveService';

import { getItem } from '../../../dev/volumes/fileTrees';
import { createZip } from '../../../test/fakes/archives/archiveFixtures';
import { createInProcessEngineHost } from '../../../test/fakes/archives/createInProcessEngineHost';
import { createJobHarness } from '../../../test/support/jobs';
import { blockCall } from '../../../test/support/providerFaults';
import { readTextTree } from '../../../test/support/volumes';
import { createVolume } from '../../../test/support/volumeVariants';

const PASSWORD = 'correct horse';

async function interruptEncryptedExtract() {
  const archive = await createZip([{ name: 'a', content: 'secret', zipOptions: { password: PASSWORD } }]);
  const volume = await createVolume('localVolume', { '/a.zip': archive });
  const { volume: blockedVolume, reached } = blockCall(volume, 'write');
  const archives = createArchiveService({ host: createInProcessEngineHost(), languageTag: 'en' });
  const harness = createJobHarness([blockedVolume], { archives });
  const destination = { volumeId: volume.volumeId, path: '/' };
  const request = {
    op: 'extract',
    archive: await getItem(volume, '/a.zip'),
    destination,
    directoryName: 'out',
  };
  const jobId = harness.queue.enqueueJob(request, { password: PASSWORD });
  await reached;
  await harness.restart();
  return { harness, jobId, volume };
}

describe('the password of an extract that process death interrupted', () => {
  it('is not in the journal', async () => {
    const { harness } = await interruptEncryptedExtract();

    expect([...harness.journalFiles.values()]).toEqual([expect.not.stringContaining(PASSWORD)]);
  });

  it('is asked for on Resume', async () => {
    const { harness, jobId } = await interruptEncryptedExtract();

    harness.queue.resumeJob(jobId);

    expect((await harness.queue.waitUntilFinished(jobId)).error).toBe('passwordRequired');
  });

  it('lets Try again finish in the same directory', async () => {
    const { harness, jobId, volume } = await interruptEncryptedExtract();
    harness.queue.resumeJob(jobId);
    await harness.queue.waitUntilFinished(jobId);

    await harness.retryJob(jobId, { password: PASSWORD });

    expect(await readTextTree(volume, '/out')).toEqual({ '/out/a': 'secret' });
  });
});
