import { useState } from 'react';

import { useActivePaneId } from '@/hooks/usePane';
import type { ComparisonEntry, EntryStatus } from '@/lib/compare/Comparison';

export interface EntrySelection {
  isStatusShown(status: EntryStatus): boolean;
  setStatusesShown(statuses: EntryStatus[], isShown: boolean): void;
  /** False for an entry that a filter hides, so that nothing is copied unseen. */
  isSelected(entry: ComparisonEntry): boolean;
  setSelected(entries: ComparisonEntry[], isSelected: boolean): void;
}

/** What only the active pane has starts selected, also while it streams in. */
export function useEntrySelection(): EntrySelection {
  const activePaneId = useActivePaneId();
  const [hiddenStatuses, setHiddenStatuses] = useState<EntryStatus[]>(['same']);
  const [choiceByKey, setChoiceByKey] = useState(new Map<string, boolean>());
  const isStatusShown = (status: EntryStatus) => !hiddenStatuses.includes(status);

  return {
    isStatusShown,
    setStatusesShown(statuses, isShown) {
      setHiddenStatuses(
        isShown
          ? hiddenStatuses.filter((status) => !statuses.includes(status))
          : [...hiddenStatuses, ...statuses],
      );
    },
    isSelected: ({ key, status }) =>
      isStatusShown(status) && (choiceByKey.get(key) ?? status === `onlyIn${activePaneId}`),
    setSelected(entries, isSelected) {
      const nextChoiceByKey = new Map(choiceByKey);
      for (const { key } of entries) nextChoiceByKey.set(key, isSelected);
      setChoiceByKey(nextChoiceByKey);
    },
  };
}
