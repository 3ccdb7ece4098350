import { createHash, randomFillSync } from 'node:crypto';

import type { FileItem } from '@/lib/files/FileItem';
import { collectBytes, createByteContent } from '@/lib/volumes/chunks';
import { VolumeError, type VolumeErrorCode } from '@/lib/volumes/VolumeError';
import type { ReadOptions, VolumeProvider } from '@/lib/volumes/VolumeProvider';

export const MIB = 1024 * 1024;

/** The largest chunk that `read` may yield. */
export const MAX_CHUNK_BYTE_COUNT = 16 * MIB;

/** Spans several chunks, download ranges and upload parts, and ends inside one. */
export const LARGE_FILE_BYTE_COUNT = MAX_CHUNK_BYTE_COUNT + MIB + 13;

export function createRandomBytes(byteCount: number) {
  return randomFillSync(new Uint8Array(byteCount));
}

/** Tests compare large contents by digest, because `toEqual` takes seconds per megabyte. */
export function computeDigest(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

export function createTextContent(text: string) {
  return createByteContent(new TextEncoder().encode(text));
}

/** Yields views of one buffer, with a length that aligns with no provider's part size. */
export async function* splitIntoChunks(bytes: Uint8Array) {
  const chunkByteCount = 700_001;
  for (let byteOffset = 0; byteOffset < bytes.length; byteOffset += chunkByteCount) {
    yield bytes.subarray(byteOffset, byteOffset + chunkByteCount);
  }
}

/** Content of two chunks that calls `onFirstChunkConsumed` between them. */
export function createInterruptedContent(onFirstChunkConsumed: () => void) {
  async function* generateChunks() {
    yield new Uint8Array(4);
    onFirstChunkConsumed();
    yield new Uint8Array(4);
  }
  return { chunks: generateChunks(), size: 8 };
}

export async function readItemText(provider: VolumeProvider, item: FileItem, options?: ReadOptions) {
  return new TextDecoder().decode(await collectBytes(provider.read(item, options)));
}

export async function listNames(provider: VolumeProvider, path = '/') {
  return (await provider.list(path)).map((item) => item.name).sort();
}

export async function collectValues<Value>(values: AsyncIterable<Value>) {
  const collectedValues: Value[] = [];
  for await (const value of values) collectedValues.push(value);
  return collectedValues;
}

export async function expectVolumeError(promise: Promise<unknown>, code: VolumeErrorCode) {
  await expect(promise).rejects.toThrow(VolumeError);
  await expect(promise).rejects.toHaveProperty('code', code);
}

/** Passes `startCall` an aborted signal and expects it to reject with that signal's reason. */
export async function expectAbortReason(startCall: (options: { signal: AbortSignal }) => Promise<unknown>) {
  const controller = new AbortController();
  const reason = new Error('Aborted before the call');
  controller.abort(reason);

  await expect(startCall({ signal: controller.signal })).rejects.toBe(reason);
}
