import type { DirectoryLocation, FileItem } from '@/lib/files/FileItem';
import type { NameRules } from '@/lib/files/names';
import type { ScanStatus } from '@/lib/volumes/runScan';
import type { VolumeErrorCode } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

/** The two sides of a comparison, named after the panes. */
export const SIDES = ['A', 'B'] as const;

export type Side = (typeof SIDES)[number];

export type BySide<Value> = Record<Side, Value>;

/** What makes two files of one name the same. Dates never count, because servers reset them on upload. */
export type ComparisonBasis = 'size' | 'contents';

export interface ComparisonRequest {
  roots: BySide<{ provider: VolumeProvider; path: string }>;
  basis: ComparisonBasis;
  showHidden: boolean;
}

export type EntryStatus = 'onlyInA' | 'onlyInB' | 'different' | 'same' | 'unreadable';

/** A file, or a directory that is unreadable or exists on one side only. Its children are not entries. */
export interface ComparisonEntry {
  /** Unique within the comparison. */
  key: string;
  /** Below the root of the side that `item` is on, with no leading slash. */
  relativePath: string;
  status: EntryStatus;
  /** The item to display: that of side A when both exist. */
  item: FileItem;
  items: BySide<FileItem | null>;
  /** The directories that hold the items. Their names can differ in case or through `sanitizeName`. */
  parentPaths: BySide<string>;
  /** Set when `different`. `type` is a file against a directory. */
  difference?: 'type' | 'size' | 'contents';
  /** Set when `unreadable`. */
  failure?: { side: Side; error: VolumeErrorCode };
}

/** An immutable snapshot of a comparison. */
export interface Comparison extends ScanStatus {
  roots: BySide<DirectoryLocation & { nameRules: NameRules }>;
  basis: ComparisonBasis;
  /** In the order found while running. Once done, every group but `same` is sorted by path. */
  entries: Record<EntryStatus, ComparisonEntry[]>;
  /** Files of equal size whose contents have not been compared yet. They are in no group. */
  pendingFileCount: number;
}

export function getOtherSide(side: Side): Side {
  return side === 'A' ? 'B' : 'A';
}

export function mapSides<Value>(createValue: (side: Side) => Value): BySide<Value> {
  return { A: createValue('A'), B: createValue('B') };
}

export function assignSides<Value>(side: Side, ownValue: Value, otherValue: Value): BySide<Value> {
  return side === 'A' ? { A: ownValue, B: otherValue } : { A: otherValue, B: ownValue };
}
