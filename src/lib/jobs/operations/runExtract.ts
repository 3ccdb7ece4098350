import { ArchiveError, type ArchiveErrorCode } from '@/lib/archives/ArchiveError';
import type { OpenedArchive } from '@/lib/archives/ArchiveService';
import type { FileItem } from '@/lib/files/FileItem';
import { VolumeError } from '@/lib/volumes/VolumeError';

import { EntryExtractor } from '../archive/EntryExtractor';
import { ExtractionProgress } from '../archive/ExtractionProgress';
import type { ExtractRequest } from '../JobRequest';
import type { OperationContext } from '../OperationContext';
import { removeCreatedItems } from '../write/removeCreatedItems';

/**
 * After these the job leaves nothing: it can never complete, and files already written can be corrupt,
 * because gzip's only checksum comes at the end. After any other failure, a retry continues from them.
 */
const ROLLBACK_ERROR_CODES: ArchiveErrorCode[] = [
  'wrongPassword',
  'damagedArchive',
  'unsupportedArchive',
  'tooManyEntries',
];

export async function runExtract(context: OperationContext, request: ExtractRequest): Promise<void> {
  context.progress.setScanning(true);
  const archive = await context.getProvider(request.archive.volumeId).stat(request.archive);
  if (!archive) throw new VolumeError('notFound', `No archive at path=${request.archive.path}`);

  const progress = new ExtractionProgress(context.progress, archive.size);
  const openedArchive = await openArchive(context, archive, progress);
  try {
    progress.start(openedArchive.totals);
    const extractor = new EntryExtractor(context, { ...request, archive }, progress);
    if (openedArchive.totals) await extractor.assertTotalsFit(openedArchive.totals);
    for await (const content of openedArchive.readEntries()) await extractor.extractEntry(content);
    await extractor.finish();
  } catch (error) {
    if (error instanceof ArchiveError && ROLLBACK_ERROR_CODES.includes(error.code)) {
      await removeCreatedItems(context);
    }
    throw error;
  } finally {
    // Not awaited: a worker that is inside 7-Zip takes 2 seconds to terminate.
    void openedArchive.close();
  }
}

function openArchive(
  { archives, getProvider, secrets, signal }: OperationContext,
  archive: FileItem,
  progress: ExtractionProgress,
): Promise<OpenedArchive> {
  return archives.openArchive({
    archive,
    password: secrets.password,
    signal,
    onDecodeProgress: (byteCount) => progress.setDecodedByteCount(byteCount),
    async *readRange(range) {
      yield* getProvider(archive.volumeId).read(archive, { range });
      progress.advanceReadOffset(range.end);
    },
  });
}
