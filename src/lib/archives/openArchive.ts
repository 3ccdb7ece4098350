import { VolumeError } from '@/lib/volumes/VolumeError';
import type { ByteRange } from '@/lib/volumes/VolumeProvider';

import { FREE_SPACE_RESERVE_BYTE_COUNT } from './archiveLimits';
import type { OpenArchiveOptions, OpenedArchive } from './ArchiveService';
import type { EnginePage } from './EnginePage';
import { EngineSession } from './EngineSession';
import { joinChunks } from './joinChunks';
import type { AppFunctions } from './protocol/sessionFunctions';
import { decodeChunks, decodeEntries } from './protocol/streamItems';

export async function openArchive(
  page: EnginePage,
  legacyEncoding: string | null,
  options: OpenArchiveOptions,
): Promise<OpenedArchive> {
  const { archive, password, signal, onDecodeProgress } = options;
  const request = {
    name: archive.name,
    size: archive.size,
    password: password === '' ? undefined : password,
    legacyEncoding,
    maxSpoolByteCount: (await page.host.getFreeSpoolBytes()) - FREE_SPACE_RESERVE_BYTE_COUNT,
  };
  const appFunctions: Partial<AppFunctions> = {
    readArchiveRange: (range) => session.serve(async () => ({ bytes: await readWholeRange(options, range) })),
    reportDecodedBytes: (byteCount) => onDecodeProgress?.(byteCount),
  };
  const session = new EngineSession(page, appFunctions, signal);

  try {
    return {
      totals: await session.call((engine) => engine.openArchive(request)),
      listEntries: () => decodeEntries(session.readStream({ kind: 'listEntries' })),
      readEntries: () => decodeEntries(session.readStream({ kind: 'readEntries' })),
      readEntry: (index, { range, signal: readSignal } = {}) =>
        decodeChunks(session.readStream({ kind: 'readEntry', index, range }, readSignal)),
      isOpen: () => !session.hasEnded,
      close: () => session.close(),
    };
  } catch (error) {
    void session.close();
    throw error;
  }
}

async function readWholeRange(
  { archive, readRange }: OpenArchiveOptions,
  range: ByteRange,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  for await (const chunk of readRange(range)) chunks.push(chunk);
  const bytes = joinChunks(chunks);
  if (bytes.length !== range.end - range.start) {
    const message = `Range ${range.start}-${range.end} of path=${archive.path} has ${bytes.length} bytes`;
    throw new VolumeError('sourceChanged', message);
  }
  return bytes;
}
