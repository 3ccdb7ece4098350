import type { Side } from '@/lib/compare/Comparison';
import type { DirectoryLocation, FileItem, ItemReference } from '@/lib/files/FileItem';
import { getLocationKey, parseLocationKey } from '@/lib/files/locations';
import { ROOT_PATH } from '@/lib/files/paths';
import { INTERNAL_VOLUME_ID } from '@/lib/volumes/StorageVolume';

import type { StoredPane } from './storedFormats';

// The two panes are the two sides of a comparison.
export { getOtherSide as getOtherPaneId, SIDES as PANE_IDS } from '@/lib/compare/Comparison';

export type PaneId = Side;

export interface ScrollPosition {
  firstVisibleIndex: number;
  /** How far that item is scrolled past the top of the list, in dp. */
  offset: number;
}

export interface PaneState extends StoredPane {
  paneId: PaneId;
  searchId: string | null;
  /** The item that a search hit or a new name refers to. The list scrolls to it. */
  highlightedItem: ItemReference | null;
  /** By location key. It is mutated while scrolling, so that scrolling renders nothing. */
  scrollPositions: Map<string, ScrollPosition>;
}

const DEFAULT_LOCATION: DirectoryLocation = { volumeId: INTERNAL_VOLUME_ID, path: ROOT_PATH };

const MAX_HISTORY_LENGTH = 50;
/** A larger selection is not stored: it could exceed what AsyncStorage reads back. */
const MAX_STORED_SELECTION_LENGTH = 1000;

const DEFAULT_STORED_PANE: StoredPane = {
  ...DEFAULT_LOCATION,
  sortKey: 'name',
  sortDir: 'asc',
  viewMode: 'list',
  selection: [],
  history: [],
};

export function createPaneState(paneId: PaneId, storedPane: StoredPane | null): PaneState {
  return {
    ...(storedPane ?? DEFAULT_STORED_PANE),
    paneId,
    searchId: null,
    highlightedItem: null,
    scrollPositions: new Map(),
  };
}

export function toStoredPane({
  volumeId,
  path,
  sortKey,
  sortDir,
  viewMode,
  selection,
  history,
}: PaneState): StoredPane {
  const storedSelection = selection.length > MAX_STORED_SELECTION_LENGTH ? [] : selection;
  return { volumeId, path, sortKey, sortDir, viewMode, selection: storedSelection, history };
}

/** A reference without a `remoteId` refers to the latest version. */
export function isItemHighlighted(highlightedItem: ItemReference | null, item: FileItem): boolean {
  if (highlightedItem?.path !== item.path) return false;
  return highlightedItem.remoteId === undefined
    ? item.versionTag !== 'older'
    : highlightedItem.remoteId === item.remoteId;
}

export type LocationMapper = (location: DirectoryLocation) => DirectoryLocation;

export function mapPaneLocations(pane: PaneState, mapLocation: LocationMapper): PaneState {
  const history = pane.history.map((locationKey) =>
    getLocationKey(mapLocation(parseLocationKey(locationKey))),
  );
  return { ...pane, ...mapLocation(pane), history };
}

/** Moves to `location` and leaves the history as it is. */
export function replaceLocation(pane: PaneState, { volumeId, path }: DirectoryLocation): PaneState {
  return { ...pane, volumeId, path, selection: [], highlightedItem: null };
}

export function pushLocation(pane: PaneState, location: DirectoryLocation): PaneState {
  const currentKey = getLocationKey(pane);
  if (getLocationKey(location) === currentKey) return pane;
  return {
    ...replaceLocation(pane, location),
    history: [...pane.history, currentKey].slice(-MAX_HISTORY_LENGTH),
  };
}

/** Returns to the latest history entry that differs from the current location, or null when there is none. */
export function popLocation(pane: PaneState): PaneState | null {
  const currentKey = getLocationKey(pane);
  const previousIndex = pane.history.findLastIndex((locationKey) => locationKey !== currentKey);
  const previousKey = pane.history[previousIndex];
  if (previousKey === undefined) return null;
  return {
    ...replaceLocation(pane, parseLocationKey(previousKey)),
    history: pane.history.slice(0, previousIndex),
  };
}

/** Drops a volume from the history, and moves the pane off it. */
export function removeVolumeLocations(pane: PaneState, volumeId: string): PaneState {
  const history = pane.history.filter((locationKey) => parseLocationKey(locationKey).volumeId !== volumeId);
  const prunedPane = { ...pane, history };
  if (pane.volumeId !== volumeId) return prunedPane;
  return popLocation(prunedPane) ?? replaceLocation(prunedPane, DEFAULT_LOCATION);
}
