import { sumSizes } from '@/lib/files/sumSizes';

/** `special` is a device node or a FIFO. */
export type EntryType = 'file' | 'directory' | 'symlink' | 'hardLink' | 'special';

export interface ArchiveEntry {
  /** The entry's position in the archive, from 0. Names are not unique. */
  index: number;
  /** As stored in the archive, and untrusted until it has passed `entrySafety`. */
  name: string;
  type: EntryType;
  /** The declared size of the content, in bytes. */
  size: number;
  /** Epoch milliseconds, or null when the archive stores no date. */
  modifiedAt: number | null;
  /** Absent for a symlink in a zip or 7z, whose content is its target. */
  linkTarget?: string;
}

export interface EntryContent {
  entry: ArchiveEntry;
  /** Valid until the next entry is requested. */
  chunks: AsyncIterable<Uint8Array>;
}

/** Counts regular files only. */
export interface ArchiveTotals {
  fileCount: number;
  byteCount: number;
}

export function computeTotals(entries: ArchiveEntry[]): ArchiveTotals {
  const files = entries.filter((entry) => entry.type === 'file');
  return { fileCount: files.length, byteCount: sumSizes(files) };
}
