import { useMemo, useSyncExternalStore } from 'react';

import type { TrashEntry } from '@/lib/trash/TrashEntry';

import { useServices } from './useServices';

/** Newest first. */
export function useTrashEntries(volumeId: string): TrashEntry[] {
  const { trash } = useServices();
  const entries = useSyncExternalStore(trash.subscribe, trash.getEntries);
  return useMemo(() => entries.filter((entry) => entry.volumeId === volumeId), [entries, volumeId]);
}
