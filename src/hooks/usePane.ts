import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { type DirectoryLocation, type FileItem, getItemKey } from '@/lib/files/FileItem';
import { getLocationKey, pickLocation } from '@/lib/files/locations';
import type { SortOrder } from '@/lib/files/sortItems';
import { type Listing, LOADING_LISTING } from '@/stores/listingStore';
import { getSelectedItems, getSelectedKeys, getVisibleItems } from '@/stores/paneSelectors';
import type { PaneId, PaneState } from '@/stores/PaneState';

import { useServices } from './useServices';
import { useVolume } from './useVolume';

export function usePane<Value>(paneId: PaneId, selectValue: (pane: PaneState) => Value): Value {
  return useStore(useServices().panes, (state) => selectValue(state.panes[paneId]));
}

export function useActivePaneId(): PaneId {
  return useStore(useServices().panes, (state) => state.activePaneId);
}

export function usePaneLocation(paneId: PaneId): DirectoryLocation {
  return usePane(paneId, useShallow(pickLocation));
}

export function useSortOrder(paneId: PaneId): SortOrder {
  return usePane(
    paneId,
    useShallow(({ sortKey, sortDir }) => ({ sortKey, sortDir })),
  );
}

export function usePaneListing(paneId: PaneId): Listing {
  const locationKey = usePane(paneId, getLocationKey);
  return useStore(useServices().listings, (state) => state.listings.get(locationKey) ?? LOADING_LISTING);
}

export function useVisibleItems(paneId: PaneId): FileItem[] {
  const showHidden = useStore(useServices().settings, (settings) => settings.showHidden);
  return getVisibleItems(usePaneListing(paneId), useSortOrder(paneId), showHidden);
}

export function useSelectedItems(paneId: PaneId): FileItem[] {
  const selection = usePane(paneId, (pane) => pane.selection);
  return getSelectedItems(useVisibleItems(paneId), selection);
}

export function useIsItemSelected(paneId: PaneId, item: FileItem): boolean {
  return usePane(paneId, (pane) => getSelectedKeys(pane.selection).has(getItemKey(item)));
}

export function useIsPaneWritable(paneId: PaneId): boolean {
  return useVolume(usePaneLocation(paneId).volumeId)?.writable ?? false;
}
