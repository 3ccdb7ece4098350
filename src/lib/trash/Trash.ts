import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import type { TrashEntry } from './TrashEntry';

/** The trash of every volume. Items enter it through a delete job and return through a restore job. */
export interface Trash {
  /** Of all volumes, newest first. The array changes identity only when an entry changes. */
  getEntries(): TrashEntry[];
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /** Reads the stored index. Touches no volume. */
  loadIndex(): Promise<void>;
  /**
   * Aligns the index with the volume: drops entries whose item is missing, adopts the records of an earlier
   * installation, and counts directory sizes. The entries of an unavailable volume are kept.
   */
  synchronizeIndex(volumeId: string): Promise<void>;
  /**
   * Deletes the entries older than `retentionDays` on each volume that is available. An age that is off by
   * more than a year suggests a wrong clock, and restarts the entry's retention period instead.
   */
  purgeExpired(retentionDays: number): Promise<void>;
  /** Deletes as many as it can, then rejects with the first failure. */
  deleteForever(entries: TrashEntry[]): Promise<void>;
}

/** What delete and restore jobs need as well. They pass their own `provider`, which pauses and cancels. */
export interface TrashStore extends Trash {
  hasEntry(entryId: string): Promise<boolean>;
  /** Exempts from `purgeExpired` the entries that the user has asked to restore, until the process ends. */
  exemptFromPurge(entries: TrashEntry[]): void;
  /** Creates the entry's record and empty container. `synchronizeIndex` ignores them until `reconcileEntry`. */
  prepareEntry(provider: VolumeProvider, entry: TrashEntry): Promise<void>;
  /** Indexes the entry when its item is in the trash. Otherwise removes the entry, its container and its record. */
  reconcileEntry(provider: VolumeProvider, entry: TrashEntry): Promise<void>;
  /** Notifies the subscribers and stores the changes made by `reconcileEntry`. */
  saveIndex(): Promise<void>;
}
