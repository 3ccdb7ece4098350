import { deferRejection, mapAhead } from '@/lib/async/mapAhead';
import { collectBytes } from '@/lib/volumes/chunks';

import type { EntryContent } from './ArchiveEntry';

const MAX_SMALL_ENTRY_BYTE_COUNT = 256 * 1024;

/**
 * Yields `openEntry(input)` for each input in order, and reads the small ones among the next `entryCount` into
 * memory meanwhile. A failure still comes from the chunks of its own entry.
 */
export function readSmallEntriesAhead<Input>(
  inputs: Iterable<Input>,
  entryCount: number,
  openEntry: (input: Input) => EntryContent,
): AsyncIterable<EntryContent> {
  return mapAhead(inputs, entryCount, async (input) => {
    const { entry, chunks } = openEntry(input);
    if (entry.size > MAX_SMALL_ENTRY_BYTE_COUNT) return { entry, chunks };
    return { entry, chunks: yieldWhenResolved(deferRejection(collectBytes(chunks))) };
  });
}

async function* yieldWhenResolved(bytes: Promise<Uint8Array>): AsyncGenerator<Uint8Array> {
  yield await bytes;
}
