import type { ArchiveEngineHost } from './ArchiveEngineHost';
import type { ArchiveService } from './ArchiveService';
import { createZipChunks } from './createZipChunks';
import { EnginePage } from './EnginePage';
import { getLegacyEncoding } from './getLegacyEncoding';
import { openArchive } from './openArchive';
import { openArchiveVolume } from './openArchiveVolume';

export interface ArchiveServiceOptions {
  host: ArchiveEngineHost;
  /** BCP 47. Selects the legacy code page of zip entry names. */
  languageTag: string;
}

/** Create one service per host: its jobs and volumes share the host's single page. */
export function createArchiveService({ host, languageTag }: ArchiveServiceOptions): ArchiveService {
  const page = new EnginePage(host);
  const service: ArchiveService = {
    openVolume: (options) => openArchiveVolume(service, options),
    openArchive: (options) => openArchive(page, getLegacyEncoding(languageTag), options),
    createZipChunks: (options) => createZipChunks(page, options),
  };
  return service;
}
