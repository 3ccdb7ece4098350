import type JSZip from 'jszip';

import { MEBIBYTE } from '@/lib/archives/archiveLimits';

/** JSZip holds the whole archive in memory. Larger ones go through zip.js. */
export const JSZIP_MAX_BYTE_COUNT = 32 * MEBIBYTE;

const MAX_BUFFERED_BYTE_COUNT = MEBIBYTE / 4;

/** Pauses `stream` while the consumer is behind, and when it stops. */
export async function* iterateJsZipStream(
  stream: JSZip.JSZipStreamHelper<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let bufferedByteCount = 0;
  let hasEnded = false;
  let failure: Error | undefined;
  let notifyConsumer: (() => void) | undefined;

  stream.on('data', (chunk) => {
    chunks.push(chunk);
    bufferedByteCount += chunk.length;
    if (bufferedByteCount < MAX_BUFFERED_BYTE_COUNT) return;
    stream.pause();
    notifyConsumer?.();
  });
  stream.on('end', () => {
    hasEnded = true;
    notifyConsumer?.();
  });
  stream.on('error', (error) => {
    failure = error;
    notifyConsumer?.();
  });

  while (!failure && (!hasEnded || chunks.length > 0)) {
    if (!hasEnded) {
      await new Promise<void>((resolve) => {
        notifyConsumer = resolve;
        stream.resume();
      });
    }
    bufferedByteCount = 0;
    yield* chunks.splice(0);
  }
  if (failure) throw failure;
}
