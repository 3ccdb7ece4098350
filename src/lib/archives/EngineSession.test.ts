import { createZip } from '../../../test/fakes/archives/archiveFixtures';
import { createArchiveHarness } from '../../../test/fakes/archives/archiveHarness';

/** While the activity is paused, no message reaches the page. The signal aborts once the page is requested. */
async function createUnresponsiveEngine() {
  const harness = await createArchiveHarness('a.zip', await createZip([{ name: 'a' }]));
  const controller = new AbortController();
  harness.host.start = () => {
    queueMicrotask(() => controller.abort('canceled'));
    return { postMessage: jest.fn(), close: jest.fn() };
  };
  return { ...harness, signal: controller.signal };
}

describe('an abort while the engine page does not answer', () => {
  it('rejects the opening of an archive', async () => {
    const { openArchive, signal } = await createUnresponsiveEngine();

    await expect(openArchive(signal)).rejects.toBe('canceled');
  });

  it('rejects the opening of a volume', async () => {
    const { openVolume, signal } = await createUnresponsiveEngine();

    await expect(openVolume(signal)).rejects.toBe('canceled');
  });

  it('rejects the chunks of a new zip', async () => {
    const { service, signal } = await createUnresponsiveEngine();

    const chunks = service.createZipChunks({ entries: [], summary: { entryCount: 0, byteCount: 0 }, signal });

    await expect(chunks.next()).rejects.toBe('canceled');
  });
});
