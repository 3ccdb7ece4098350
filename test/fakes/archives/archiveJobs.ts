import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import { createJobHarness } from '../../support/jobs';
import { createMemoryVolume, readTextTree } from '../../support/volumes';
import { type ArchiveHarnessOptions, createArchiveHarness } from './archiveHarness';

interface ExtractOptions extends ArchiveHarnessOptions {
  /** An empty in-memory volume by default. */
  destination?: VolumeProvider;
  destinationPath?: string;
}

/** Starts a job that extracts the archive into a new directory named `out`. */
export async function startExtractJob(archiveName: string, bytes: Uint8Array, options: ExtractOptions = {}) {
  const { destination = await createMemoryVolume(), destinationPath = '/', password } = options;
  const {
    host,
    service,
    provider: source,
    archive,
  } = await createArchiveHarness(archiveName, bytes, options);
  const harness = createJobHarness([source, destination], { archives: service });
  const location = { volumeId: destination.volumeId, path: destinationPath };
  const request = { op: 'extract', archive, destination: location, directoryName: 'out' } as const;
  return { host, harness, source, destination, jobId: harness.queue.enqueueJob(request, { password }) };
}

/** `tree` is the whole destination volume after the job. */
export async function runExtractJob(archiveName: string, bytes: Uint8Array, options?: ExtractOptions) {
  const started = await startExtractJob(archiveName, bytes, options);
  const job = await started.harness.queue.waitUntilFinished(started.jobId);
  return { ...started, job, tree: await readTextTree(started.destination) };
}
