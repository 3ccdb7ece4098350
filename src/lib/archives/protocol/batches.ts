import { mapAhead } from '@/lib/async/mapAhead';
import { concatenateChunks } from '@/lib/volumes/chunks';

import { MEBIBYTE } from '../archiveLimits';
import type { StreamItem } from './streamItems';

/** Consecutive stream items in one message. A number is the length of the next chunk in `bytes`. */
export interface Batch {
  parts: (Exclude<StreamItem, { kind: 'chunk' }> | number)[];
  bytes: Uint8Array;
}

const BATCH_BYTE_COUNT = MEBIBYTE / 2;
const BATCH_PART_COUNT = 512;

/** React Native delivers a message to a WebView on the next frame, so one pull at a time would idle. */
const PENDING_BATCH_COUNT = 4;

export async function* packBatches(items: AsyncIterable<StreamItem>): AsyncGenerator<Batch, undefined> {
  let parts: Batch['parts'] = [];
  let chunks: Uint8Array[] = [];
  let byteCount = 0;

  function addChunk(bytes: Uint8Array): void {
    const lastPart = parts.at(-1);
    if (typeof lastPart === 'number') parts[parts.length - 1] = lastPart + bytes.length;
    else parts.push(bytes.length);
    chunks.push(bytes);
    byteCount += bytes.length;
  }

  function takeBatch(): Batch {
    const batch = { parts, bytes: concatenateChunks(chunks) };
    parts = [];
    chunks = [];
    byteCount = 0;
    return batch;
  }

  for await (const item of items) {
    if (item.kind === 'chunk') addChunk(item.bytes);
    else parts.push(item);
    if (item.kind === 'entry') byteCount += item.entry.name.length;
    if (byteCount >= BATCH_BYTE_COUNT || parts.length >= BATCH_PART_COUNT) yield takeBatch();
  }
  if (parts.length > 0) yield takeBatch();
}

/** A generator queues overlapping `next` calls, so pipelined pulls are answered in order. */
export async function takeNextBatch(batches: AsyncGenerator<Batch, undefined>): Promise<Batch | null> {
  return (await batches.next()).value ?? null;
}

export async function* unpackBatches(
  pullBatch: () => Promise<Batch | null>,
): AsyncGenerator<StreamItem, undefined> {
  for await (const batch of mapAhead(repeatForever(), PENDING_BATCH_COUNT, () => pullBatch())) {
    if (batch === null) return;
    let byteOffset = 0;
    for (const part of batch.parts) {
      if (typeof part !== 'number') {
        yield part;
        continue;
      }
      yield { kind: 'chunk', bytes: batch.bytes.subarray(byteOffset, byteOffset + part) };
      byteOffset += part;
    }
  }
}

function* repeatForever(): Generator<undefined> {
  while (true) yield;
}
