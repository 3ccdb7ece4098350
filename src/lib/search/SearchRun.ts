import type { FileItem } from '@/lib/files/FileItem';
import type { ScanStatus } from '@/lib/volumes/runScan';

export const MAX_HIT_COUNT = 5000;

/** UTF-16 indexes into a name: `name.slice(start, end)` is the matched text. */
export interface MatchRange {
  start: number;
  end: number;
}

export interface SearchHit {
  name: string;
  path: string;
  /** The parent directory relative to `rootPath`, as in `Work/Reports`. Empty for a direct child. */
  relativeFolder: string;
  isDir: boolean;
  item: FileItem;
  matchRange: MatchRange;
}

export interface SearchRequest {
  paneId: string;
  rootPath: string;
  /** As typed. */
  query: string;
  recursive: boolean;
  caseSensitive: boolean;
  showHidden: boolean;
}

/** An immutable snapshot of a search. */
export interface SearchRun extends SearchRequest, ScanStatus {
  id: string;
  volumeId: string;
  /** Nearest to `rootPath` first. The array changes identity only when the hits change. */
  results: SearchHit[];
  searchedDirectoryCount: number;
  unreadableDirectoryCount: number;
  /** More than `MAX_HIT_COUNT` items match, and `results` holds the nearest of them. */
  isCapReached: boolean;
}
