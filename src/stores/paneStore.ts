import { createStore, type StoreApi } from 'zustand';

import type { DirectoryLocation, ItemReference } from '@/lib/files/FileItem';
import { getParentLocation } from '@/lib/files/locations';
import type { SortOrder } from '@/lib/files/sortItems';

import type { Persistence } from './createPersistence';
import {
  createPaneState,
  getOtherPaneId,
  type LocationMapper,
  mapPaneLocations,
  PANE_IDS,
  type PaneId,
  type PaneState,
  popLocation,
  pushLocation,
  removeVolumeLocations,
  replaceLocation,
  toStoredPane,
} from './PaneState';
import { getPaneFormat } from './storedFormats';

export interface PanesState {
  panes: Record<PaneId, PaneState>;
  activePaneId: PaneId;
}

type PaneChanges = Partial<Pick<PaneState, 'viewMode' | 'selection' | 'searchId' | 'highlightedItem'>>;

export interface PaneStore extends StoreApi<PanesState> {
  getPane(paneId: PaneId): PaneState;
  getActivePane(): PaneState;
  activatePane(paneId: PaneId): void;
  updatePane(paneId: PaneId, changes: PaneChanges): void;
  /** The list starts again from its top. */
  setSortOrder(paneId: PaneId, changes: Partial<SortOrder>): void;
  /** Also activates the pane. */
  openDirectory(paneId: PaneId, location: DirectoryLocation): void;
  /** Opens the item's directory and highlights the item. */
  revealItem(paneId: PaneId, item: DirectoryLocation & ItemReference): void;
  /** For a directory that no longer exists. Adds no history entry. */
  fallBackToParent(paneId: PaneId): void;
  /** Returns false when the history is empty. */
  navigateBack(paneId: PaneId): boolean;
  toggleSelection(paneId: PaneId, itemKey: string): void;
  clearActiveSelection(): void;
  /** The active pane stays active in its new position. */
  swapPanes(): void;
  mapLocations(mapLocation: LocationMapper): void;
  leaveVolume(volumeId: string): void;
}

export async function loadPaneStore(persistence: Persistence): Promise<PaneStore> {
  const [storedPaneA, storedPaneB] = await Promise.all([
    persistence.loadValue(getPaneFormat('A')),
    persistence.loadValue(getPaneFormat('B')),
  ]);
  const store = createStore<PanesState>(() => ({
    panes: { A: createPaneState('A', storedPaneA), B: createPaneState('B', storedPaneB) },
    activePaneId: 'A',
  }));

  store.subscribe(({ panes }, previousState) => {
    for (const paneId of PANE_IDS) {
      if (panes[paneId] === previousState.panes[paneId]) continue;
      persistence.saveValue(getPaneFormat(paneId), toStoredPane(panes[paneId]));
    }
  });

  function getPane(paneId: PaneId): PaneState {
    return store.getState().panes[paneId];
  }

  function setPane(pane: PaneState): void {
    store.setState(({ panes }) => ({ panes: { ...panes, [pane.paneId]: pane } }));
  }

  function updatePane(paneId: PaneId, changes: PaneChanges): void {
    setPane({ ...getPane(paneId), ...changes });
  }

  function activatePane(activePaneId: PaneId): void {
    store.setState({ activePaneId });
  }

  return {
    ...store,
    getPane,
    getActivePane: () => getPane(store.getState().activePaneId),
    activatePane,
    updatePane,
    setSortOrder: (paneId, changes) =>
      setPane({ ...getPane(paneId), ...changes, scrollPositions: new Map() }),
    openDirectory(paneId, location) {
      setPane(pushLocation(getPane(paneId), location));
      activatePane(paneId);
    },
    revealItem(paneId, item) {
      setPane({
        ...pushLocation(getPane(paneId), getParentLocation(item)),
        highlightedItem: item,
      });
      activatePane(paneId);
    },
    fallBackToParent(paneId) {
      const pane = getPane(paneId);
      setPane(replaceLocation(pane, getParentLocation(pane)));
    },
    navigateBack(paneId) {
      const previousPane = popLocation(getPane(paneId));
      if (previousPane) setPane(previousPane);
      return previousPane !== null;
    },
    toggleSelection(paneId, itemKey) {
      const { selection } = getPane(paneId);
      const otherKeys = selection.filter((selectedKey) => selectedKey !== itemKey);
      updatePane(paneId, {
        selection: otherKeys.length < selection.length ? otherKeys : [...selection, itemKey],
      });
    },
    clearActiveSelection: () => updatePane(store.getState().activePaneId, { selection: [] }),
    swapPanes() {
      store.setState(({ panes, activePaneId }) => ({
        panes: { A: { ...panes.B, paneId: 'A' }, B: { ...panes.A, paneId: 'B' } },
        activePaneId: getOtherPaneId(activePaneId),
      }));
    },
    mapLocations(mapLocation) {
      for (const paneId of PANE_IDS) setPane(mapPaneLocations(getPane(paneId), mapLocation));
    },
    leaveVolume(volumeId) {
      for (const paneId of PANE_IDS) setPane(removeVolumeLocations(getPane(paneId), volumeId));
    },
  };
}
