import type { FileItem } from '@/lib/files/FileItem';
import { isSameRevision } from '@/lib/files/Revision';
import { hasVolumeErrorCode } from '@/lib/volumes/VolumeError';
import type { WriteOptions, WriteResult } from '@/lib/volumes/VolumeProvider';

import type { WriteRecord } from '../journal/journalRecords';
import type { OperationContext } from '../OperationContext';
import { ignoreItemError } from '../runItem';
import { assertFreeSpace } from './assertFreeSpace';
import { isLargeFile } from './createWriteLimiter';
import type { FileWrite } from './FileWrite';

/** A native transfer was aborted because the user paused the job. */
export class WritePausedError extends Error {}

/** An atomic write would have replaced an item that the job's listing did not show. */
export class PathOccupiedError extends Error {
  constructor(readonly occupant: FileItem) {
    super(`An unlisted item exists at path=${occupant.path}`);
  }
}

/** Journals the intent, then writes the bytes of `file` to `record.stagedPath`. */
export async function sendContent(
  context: OperationContext,
  file: FileWrite,
  record: WriteRecord,
): Promise<WriteResult> {
  const { provider } = file.directory;
  await context.control.waitUntilRunnable();
  if (file.size !== null && isLargeFile(file.size)) await assertFreeSpace(provider, file.size);
  if (record.method === 'atomic' && file.directory.isListingStale) await assertTargetUnchanged(file, record);

  await context.journal.saveRecord(record, { state: 'started' });
  file.progress?.setByteCount(0);
  const result = await transferBytes(context, file, record).catch(async (error: unknown) => {
    const canUseOtherPath = file.isRepeatable && hasVolumeErrorCode(error, 'alreadyExists');
    const occupant = canUseOtherPath && (await provider.stat({ path: record.path }));
    throw occupant ? new PathOccupiedError(occupant) : error;
  });
  if (file.modifiedAt !== null) {
    await provider.setModifiedAt?.(record.stagedPath, file.modifiedAt).catch(ignoreItemError);
  }
  return result;
}

/** `isExclusive` does not cover an overwrite, and some servers ignore it. */
async function assertTargetUnchanged(
  file: FileWrite,
  { path, replacedRevision }: WriteRecord,
): Promise<void> {
  if (file.previousVersion) return;
  const occupant = await file.directory.provider.stat({ path });
  if (occupant && !(replacedRevision && isSameRevision(occupant, replacedRevision))) {
    throw new PathOccupiedError(occupant);
  }
}

function transferBytes(
  { control, journal }: OperationContext,
  file: FileWrite,
  record: WriteRecord,
): Promise<WriteResult> {
  const { provider } = file.directory;
  const canRestart = file.isRepeatable && record.method === 'staged' && isLargeFile(file.size);
  const pauseController = canRestart ? new AbortController() : null;
  let isStreaming = false;

  async function* streamChunks(): AsyncGenerator<Uint8Array> {
    let byteCount = 0;
    isStreaming = true;
    for await (const chunk of file.readChunks()) {
      byteCount += chunk.length;
      yield chunk;
      await control.waitUntilRunnable();
    }
    isStreaming = false;
    if (file.size === null) await journal.saveRecord(record, { expectedSize: byteCount });
  }

  function onProgress(byteCount: number): void {
    file.progress?.setByteCount(byteCount);
    // A native transfer pulls no chunks, so the only way to pause it is to abort it.
    if (control.pauseReason === 'user' && !isStreaming && byteCount !== file.size) {
      pauseController?.abort(new WritePausedError(`Paused path=${record.path} at byteCount=${byteCount}`));
    }
  }

  const isExclusive = record.method === 'atomic' && !record.replacedRevision;
  const options: WriteOptions = { onProgress, isExclusive, signal: pauseController?.signal };
  if (file.sourceItem?.volumeId === provider.volumeId && provider.copy) {
    return provider.copy(file.sourceItem, record.stagedPath, options);
  }
  const content = { chunks: streamChunks(), size: file.size, localUri: file.localUri };
  return provider.write(record.stagedPath, content, options);
}
