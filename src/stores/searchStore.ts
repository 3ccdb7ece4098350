import { createStore, type StoreApi } from 'zustand';

import { getParentPath } from '@/lib/files/paths';
import { runSearch } from '@/lib/search/runSearch';
import type { SearchHit, SearchRequest, SearchRun } from '@/lib/search/SearchRun';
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
  /** The pane's search, while the pane is on its root or on the directory of the hit that was opened last. */
  findRun(paneId: PaneId): SearchRun | undefined;
  revealHit(paneId: PaneId, hit: SearchHit): void;
  /** Replaces the pane's search. It covers the root of `findRun`, or else the pane's directory. */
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
  const revealedPathById = new Map<string | null, string>();

  function findRun(paneId: PaneId): SearchRun | undefined {
    const { searchId, volumeId, path } = panes.getPane(paneId);
    const run = searchId === null ? undefined : store.getState().runById[searchId];
    const isInScope =
      run?.volumeId === volumeId && [run.rootPath, revealedPathById.get(searchId)].includes(path);
    return isInScope ? run : undefined;
  }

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
    revealedPathById.delete(searchId);
    panes.updatePane(paneId, { searchId: null });
    setRun(searchId, undefined);
  }

  return {
    ...store,
    stopSearch,
    findRun,
    revealHit(paneId, hit) {
      revealedPathById.set(panes.getPane(paneId).searchId, getParentPath(hit.path));
      panes.revealItem(paneId, hit.item);
    },
    async startSearch(paneId, criteria) {
      const { volumeId, path } = panes.getPane(paneId);
      const rootPath = findRun(paneId)?.rootPath ?? path;
      discardSearch(paneId);
      if (criteria.query.trim() === '') return;

      const controller = new AbortController();
      function handleSnapshot(run: SearchRun): void {
        if (!controllerById.has(run.id)) {
          // A discarded run still publishes its final snapshot.
          if (controller.signal.aborted) return;
          controllerById.set(run.id, controller);
          revealedPathById.set(run.id, path);
          panes.updatePane(paneId, { searchId: run.id });
        }
        setRun(run.id, run);
      }

      const request = { ...criteria, paneId, rootPath, showHidden: settings.getState().showHidden };
      await runSearch(getProvider(volumeId), request, {
        signal: controller.signal,
        onSnapshot: handleSnapshot,
      });
    },
  };
}
