import { File, FileMode } from 'expo-file-system';

import { VolumeError } from '@/lib/volumes/VolumeError';
import type { ByteRange } from '@/lib/volumes/VolumeProvider';

/** Large enough to hide the cost of a native call, and small enough to copy on the JS thread within a frame. */
export const CHUNK_BYTE_COUNT = 2 * 1024 * 1024;

/** Reads one chunk ahead of the consumer. `range` must lie within the file. */
export async function* readFileChunks(
  uri: string,
  range: ByteRange,
  signal?: AbortSignal,
): AsyncGenerator<Uint8Array> {
  if (range.start >= range.end) return;

  const handle = new File(uri).open(FileMode.ReadOnly);
  let remainingByteCount = range.end - range.start;
  // allSettled keeps a failed read-ahead from becoming an unhandled rejection while the consumer is busy.
  const startRead = () =>
    Promise.allSettled([handle.readBytes(Math.min(CHUNK_BYTE_COUNT, remainingByteCount))]);
  let pendingRead: ReturnType<typeof startRead> | null = null;
  try {
    if (range.start > 0) handle.offset = range.start;
    pendingRead = startRead();
    while (pendingRead) {
      const [result] = await pendingRead;
      signal?.throwIfAborted();
      if (result.status === 'rejected') throw result.reason;
      if (result.value.length === 0) {
        throw new VolumeError('sourceChanged', `uri=${uri} ended ${remainingByteCount} bytes early`);
      }
      remainingByteCount -= result.value.length;
      pendingRead = remainingByteCount > 0 ? startRead() : null;
      yield result.value;
    }
  } finally {
    // close() takes the handle's lock, so it would block the JS thread until a pending read ends.
    await pendingRead;
    handle.close();
  }
}
