import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import type { SearchRun } from '@/lib/search/SearchRun';
import type { PaneId } from '@/stores/PaneState';
import type { SearchCriteria } from '@/stores/searchStore';

import { useServices } from './useServices';

const TYPING_DEBOUNCE_MS = 250;

interface PaneSearch {
  criteria: SearchCriteria;
  run: SearchRun | undefined;
  /** Searches once typing has paused. */
  changeQuery(query: string): void;
  searchNow(changes?: Partial<SearchCriteria>): void;
}

/** The search form's state. It starts from the pane's earlier search, whose results stay until the form changes. */
export function usePaneSearch(paneId: PaneId): PaneSearch {
  const { messages, searches } = useServices();
  const run = useStore(searches, () => searches.findRun(paneId));
  const [criteria, setCriteria] = useState<SearchCriteria>({
    query: run?.query ?? '',
    recursive: run?.recursive ?? true,
    caseSensitive: run?.caseSensitive ?? false,
  });
  const debounceTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(debounceTimerRef.current), []);

  function scheduleSearch(changes: Partial<SearchCriteria>, delayMs: number): void {
    const nextCriteria = { ...criteria, ...changes };
    setCriteria(nextCriteria);
    clearTimeout(debounceTimerRef.current);
    debounceTimerRef.current = setTimeout(
      () => searches.startSearch(paneId, nextCriteria).catch(messages.showError),
      delayMs,
    );
  }

  return {
    criteria,
    run,
    changeQuery: (query) => scheduleSearch({ query }, TYPING_DEBOUNCE_MS),
    searchNow: (changes = {}) => scheduleSearch(changes, 0),
  };
}
