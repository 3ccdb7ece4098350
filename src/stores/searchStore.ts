import { createStore, type StoreApi } from 'zustand';

import { runSearch } from '@/lib/search/runSearch';
import type { SearchRequest, SearchRun } from '@/lib/search/SearchRun';
import type { ProviderResolver } from '@/lib/volumes/VolumeProvider';

import type { PaneId } from './PaneState';
import type { PaneStore } from './paneStore';
import type { SettingsStore } from './settingsStore';

export type SearchCriteria = Pick<SearchRequest, 'query' | 'recursive' | 'caseSensitive'>;

interface SearchesState {
  runById: Partial<Record<string, SearchRun>>;
}

/** Each pane refers to its own run through `searchId`, so a run follows its pane through a swap. */
export interface SearchStore extends StoreApi<SearchesState> {
  /** Searches the pane's current directory, in place of the pane's earlier search. */
  startSearch(paneId: PaneId, criteria: SearchCriteria): Promise<void>;
  /** Keeps the hits found so far. */
  stopSearch(paneId: PaneId): void;
}

export function createSearchStore(
  panes: PaneStore,
  settings: SettingsStore,
  getProvider: ProviderResolver,
): SearchStore {
  const store = createStore<SearchesState>(() => ({ runById: {} }));
  const controllerById = new Map<string | null, AbortController>();

  function setRun(searchId: string, run: SearchRun | undefined): void {
    store.setState(({ runById }) => ({ runById: { ...runById, [searchId]: run } }));
  }

  function stopSearch(paneId: PaneId): void {
    controllerById.get(panes.getPane(paneId).searchId)?.abort();
  }

  function discardSearch(paneId: PaneId): void {
    const { searchId } = panes.getPane(paneId);
    if (searchId === null) return;
    stopSearch(paneId);
    controllerById.delete(searchId);
    panes.updatePane(paneId, { searchId: null });
    setRun(searchId, undefined);
  }

  return {
    ...store,
    stopSearch,
    async startSearch(paneId, criteria) {
      discardSearch(paneId);
      if (criteria.query.trim() === '') return;

      const controller = new AbortController();
      function handleSnapshot(run: SearchRun): void {
        if (!controllerById.has(run.id)) {
          // A discarded run still publishes its final snapshot.
          if (controller.signal.aborted) return;
          controllerById.set(run.id, controller);
          panes.updatePane(paneId, { searchId: run.id });
        }
        setRun(run.id, run);
      }

      const { volumeId, path } = panes.getPane(paneId);
      const request = { ...criteria, paneId, rootPath: path, showHidden: settings.getState().showHidden };
      await runSearch(getProvider(volumeId), request, {
        signal: controller.signal,
        onSnapshot: handleSnapshot,
      });
    },
  };
}
