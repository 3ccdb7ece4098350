import type { ArchiveEntry, EntryContent } from '../ArchiveEntry';
import { DamagedEntryError } from '../ArchiveError';
import { MEBIBYTE } from '../archiveLimits';

/** The flat form of a stream. Chunks, and a `damage` that ends them, belong to the entry before them. */
export type StreamItem =
  | { kind: 'entry'; entry: ArchiveEntry }
  | { kind: 'chunk'; bytes: Uint8Array }
  | { kind: 'damage'; message: string };

const MAX_CHUNK_BYTE_COUNT = MEBIBYTE / 2;

export async function* encodeChunks(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<StreamItem> {
  for await (const chunk of chunks) {
    for (let byteOffset = 0; byteOffset < chunk.length; byteOffset += MAX_CHUNK_BYTE_COUNT) {
      yield { kind: 'chunk', bytes: chunk.subarray(byteOffset, byteOffset + MAX_CHUNK_BYTE_COUNT) };
    }
  }
}

export async function* decodeChunks(items: AsyncIterable<StreamItem>): AsyncGenerator<Uint8Array> {
  for await (const item of items) {
    if (item.kind === 'chunk') yield item.bytes;
  }
}

export async function* encodeEntries(entries: AsyncIterable<EntryContent>): AsyncGenerator<StreamItem> {
  for await (const { entry, chunks } of entries) {
    yield { kind: 'entry', entry };
    try {
      yield* encodeChunks(chunks);
    } catch (error) {
      if (!(error instanceof DamagedEntryError)) throw error;
      yield { kind: 'damage', message: error.message };
    }
  }
}

/** Content that the consumer leaves unread is skipped. */
export async function* decodeEntries(
  items: AsyncGenerator<StreamItem, undefined>,
): AsyncGenerator<EntryContent> {
  // A rejection stays here, so that a failure inside an entry also fails the sequence of entries.
  let lookahead: Promise<IteratorResult<StreamItem, undefined>> | null = null;

  async function peekItem(): Promise<StreamItem | undefined> {
    lookahead ??= items.next();
    return (await lookahead).value;
  }

  async function* readChunks(): AsyncGenerator<Uint8Array> {
    for (let item = await peekItem(); item && item.kind !== 'entry'; item = await peekItem()) {
      lookahead = null;
      if (item.kind === 'damage') throw new DamagedEntryError(item.message);
      yield item.bytes;
    }
  }

  try {
    for (let item = await peekItem(); item; item = await peekItem()) {
      lookahead = null;
      if (item.kind === 'entry') yield { entry: item.entry, chunks: readChunks() };
    }
  } finally {
    await items.return(undefined);
  }
}
