import type { FileItem } from '@/lib/files/FileItem';
import type { ByteRange, ReadOptions, VolumeProvider } from '@/lib/volumes/VolumeProvider';

import type { ArchiveEntry, ArchiveTotals, EntryContent } from './ArchiveEntry';
import type { ZipSummary } from './protocol/sessionFunctions';

export interface OpenVolumeOptions {
  /** The id of the new volume. */
  volumeId: string;
  /** The volume that holds `archive`. */
  provider: VolumeProvider;
  archive: FileItem;
  password?: string;
  /** Aborts the opening only. */
  signal?: AbortSignal;
}

/** An archive as a read-only volume. Unsafe entries and symbolic links are left out. */
export interface ArchiveVolume extends VolumeProvider {
  /** Releases the engine and its spool files. Later reads reject with `volumeUnavailable`. */
  close(): Promise<void>;
}

export interface OpenArchiveOptions {
  archive: FileItem;
  /** A failure of this function rejects the call that needed the range, with the same error. */
  readRange: (range: ByteRange) => AsyncIterable<Uint8Array>;
  password?: string;
  /** Closes the archive at any time. Pending and later calls reject with `signal.reason`. */
  signal?: AbortSignal;
  /** 7-Zip decodes everything before it yields the first entry. Receives its output so far, in bytes. */
  onDecodeProgress?: (decodedByteCount: number) => void;
}

export interface OpenedArchive {
  /** Null for a tar, which has no index to count from. */
  totals: ArchiveTotals | null;
  /** Also verifies the password. */
  listEntries(): AsyncIterable<{ entry: ArchiveEntry }>;
  /** Every entry with its content, in one pass. */
  readEntries(): AsyncIterable<EntryContent>;
  readEntry(index: number, options?: ReadOptions): AsyncIterable<Uint8Array>;
  /** False after `close`, an abort or a crash of the engine. */
  isOpen(): boolean;
  close(): Promise<void>;
}

export interface CreateZipOptions {
  /** Files and directories, with unique names that have no leading or trailing slash. */
  entries: AsyncIterable<EntryContent>;
  summary: ZipSummary;
  signal?: AbortSignal;
}

export interface ArchiveService {
  /** Rejects with `passwordRequired` or `wrongPassword` when an entry cannot be read without a password. */
  openVolume(options: OpenVolumeOptions): Promise<ArchiveVolume>;
  openArchive(options: OpenArchiveOptions): Promise<OpenedArchive>;
  /** The bytes of a new zip. The engine runs only while they are being iterated. */
  createZipChunks(options: CreateZipOptions): AsyncGenerator<Uint8Array>;
}
