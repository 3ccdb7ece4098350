import type { ArchiveEntry, ArchiveTotals, EntryContent } from '@/lib/archives/ArchiveEntry';
import type { OpenArchiveRequest } from '@/lib/archives/protocol/sessionFunctions';
import type { ByteRange } from '@/lib/volumes/VolumeProvider';

import type { Spool } from './io/Spool';

/** One open archive. Readers report names as they are stored: the app decides which are safe. */
export interface ArchiveReader {
  /** Null for a format without an index. */
  totals: ArchiveTotals | null;
  /** Rejects with `wrongPassword` before the first entry. */
  listEntries(): AsyncIterable<ArchiveEntry> | Iterable<ArchiveEntry>;
  /** One pass in archive order. The consumer reads each entry's content before it requests the next. */
  readEntries(): AsyncIterable<EntryContent>;
  /** Random access. Reading every entry, in any order, takes time linear in the archive's size. */
  readEntry(index: number, range?: ByteRange): AsyncIterable<Uint8Array>;
}

export interface ReaderContext extends OpenArchiveRequest {
  createSpool(): Promise<Spool>;
  loadSevenZipWasm(): ArrayBuffer;
  reportDecodedBytes(byteCount: number): void;
}

export function getByEntryIndex<Value>(values: Value[], index: number): Value {
  const value = values[index];
  if (value === undefined) throw new RangeError(`No entry at index=${index}`);
  return value;
}
