import { createArchiveService } from '@/lib/archives/createArchiveService';
import { collectBytes } from '@/lib/volumes/chunks';

import { getItem } from '../../../dev/volumes/fileTrees';
import { createMemoryVolume } from '../../support/volumes';
import { createInProcessEngineHost } from './createInProcessEngineHost';

export interface ArchiveHarnessOptions {
  password?: string;
  languageTag?: string;
  freeSpoolBytes?: number;
}

/** One archive on an in-memory volume, and an archive service whose engine runs in process. */
export async function createArchiveHarness(
  archiveName: string,
  bytes: Uint8Array,
  { password, languageTag = 'en-US', freeSpoolBytes }: ArchiveHarnessOptions = {},
) {
  const host = createInProcessEngineHost({ freeSpoolBytes });
  const service = createArchiveService({ host, languageTag });
  const provider = await createMemoryVolume({ [`/${archiveName}`]: bytes });
  const archive = await getItem(provider, `/${archiveName}`);
  return {
    host,
    service,
    provider,
    archive,
    openArchive: (signal?: AbortSignal) =>
      service.openArchive({
        archive,
        password,
        signal,
        readRange: (range) => provider.read(archive, { range }),
      }),
    openVolume: (signal?: AbortSignal) =>
      service.openVolume({ volumeId: 'archive', provider, archive, password, signal }),
  };
}

/** Every entry with its content, read in one pass through the engine. */
export async function readArchive(archiveName: string, bytes: Uint8Array, options?: ArchiveHarnessOptions) {
  const { openArchive } = await createArchiveHarness(archiveName, bytes, options);
  const entries = [];
  for await (const { entry, chunks } of (await openArchive()).readEntries()) {
    const content = await collectBytes(chunks);
    entries.push({ ...entry, content, text: new TextDecoder().decode(content) });
  }
  return entries;
}
