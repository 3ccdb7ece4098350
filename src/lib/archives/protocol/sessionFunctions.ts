import type { ByteRange } from '@/lib/volumes/VolumeProvider';

import type { ArchiveTotals } from '../ArchiveEntry';
import type { Batch } from './batches';

export interface OpenArchiveRequest {
  name: string;
  size: number;
  password?: string;
  /** A `TextDecoder` label for zip names that are not UTF-8, or null for CP437. */
  legacyEncoding: string | null;
  /** The limit for all spool files of the session together. */
  maxSpoolByteCount: number;
}

export interface ZipSummary {
  entryCount: number;
  byteCount: number;
}

export type StreamRequest =
  /** Every entry of the open archive, without content. */
  | { kind: 'listEntries' }
  /** Every entry with its content, in one pass. */
  | { kind: 'readEntries' }
  /** The content of one entry. */
  | { kind: 'readEntry'; index: number; range?: ByteRange }
  /** The bytes of a new zip, whose entries come from `pullZipInput`. */
  | { kind: 'writeZip'; summary: ZipSummary };

/** What the app calls in a session's worker. Data moves only when it is pulled, which gives backpressure. */
export interface EngineFunctions {
  /** Returns null for a tar, which has no index to count from. */
  openArchive(request: OpenArchiveRequest): Promise<ArchiveTotals | null>;
  /** Returns the stream's id. */
  openStream(request: StreamRequest): number;
  /** Returns null after the last batch. */
  pullBatch(streamId: number): Promise<Batch | null>;
  closeStream(streamId: number): Promise<void>;
}

/** What a session's worker calls in the app. */
export interface AppFunctions {
  readArchiveRange(range: ByteRange): Promise<{ bytes: Uint8Array }>;
  /** How much 7-Zip has decoded into its spool file, ahead of the first entry. */
  reportDecodedBytes(byteCount: number): void;
  pullZipInput(): Promise<Batch | null>;
}
