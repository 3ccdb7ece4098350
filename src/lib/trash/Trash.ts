import type { TrashEntry } from './TrashEntry';

/** The trash of every volume. Items enter it through a delete job and return through a restore job. */
export interface Trash {
  /** Of all volumes, newest first. The array changes identity only when an entry changes. */
  getEntries(): TrashEntry[];
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /** Reads the stored index. Touches no volume. */
  load(): Promise<void>;
  /**
   * Aligns the index with the volume: drops entries whose item is gone, adopts the records of an earlier
   * installation, and counts directory sizes. The entries of an unavailable volume are kept.
   */
  synchronize(volumeId: string): Promise<void>;
  /** Deletes the entries older than `retentionDays` on each volume that is available. */
  purgeExpired(retentionDays: number): Promise<void>;
  /** Deletes as many as it can, then rejects with the first failure. */
  deleteForever(entries: TrashEntry[]): Promise<void>;
}
