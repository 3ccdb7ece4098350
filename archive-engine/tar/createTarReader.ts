import pLimit from 'p-limit';

import type { EntryContent } from '@/lib/archives/ArchiveEntry';

import { type ArchiveReader, getByEntryIndex, type ReaderContext } from '../ArchiveReader';
import { type ByteSource, readChunks } from '../io/ByteSource';
import type { Spool } from '../io/Spool';
import { readTarEntries } from './readTarEntries';

/** `openTarChunks` starts a new pass over the uncompressed tar. */
export function createTarReader(
  openTarChunks: () => AsyncIterable<Uint8Array>,
  context: ReaderContext,
): ArchiveReader {
  const readEntries = (): AsyncGenerator<EntryContent> => readTarEntries(openTarChunks());
  const getContent = createContentLoader(readEntries, context);

  return {
    totals: null,
    readEntries,
    async *listEntries() {
      for await (const { entry, chunks } of readEntries()) {
        await discardChunks(chunks);
        yield entry;
      }
    },
    async *readEntry(index, range) {
      yield* readChunks(await getContent(index), range);
    },
  };
}

/** A tar reads only forwards, so one pass advances on demand and spools every entry that it crosses. */
function createContentLoader(
  readEntries: () => AsyncGenerator<EntryContent>,
  context: ReaderContext,
): (index: number) => Promise<ByteSource> {
  const runExclusively = pLimit(1);
  const contents: ByteSource[] = [];
  let spool: Spool | null = null;
  let entries: AsyncGenerator<EntryContent> | null = null;

  async function spoolThrough(index: number): Promise<ByteSource> {
    spool ??= await context.createSpool();
    // Detached while in use: after a failure, the next call starts a new pass.
    const currentEntries = entries ?? readEntries();
    entries = null;
    while (contents.length <= index) {
      const result = await currentEntries.next();
      if (result.done) break;
      const { entry, chunks } = result.value;
      if (entry.index < contents.length) await discardChunks(chunks);
      else contents.push(await spool.appendChunks(chunks));
    }
    entries = currentEntries;
    return getByEntryIndex(contents, index);
  }

  return (index) => runExclusively(spoolThrough, index);
}

async function discardChunks(chunks: AsyncIterable<Uint8Array>): Promise<void> {
  const iterator = chunks[Symbol.asyncIterator]();
  let result = await iterator.next();
  while (!result.done) result = await iterator.next();
}
