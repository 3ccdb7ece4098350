import { useState } from 'react';

import { useActivePaneId } from '@/hooks/usePane';
import type { ComparisonEntry } from '@/lib/compare/Comparison';

export interface EntrySelection {
  isSelected(entry: ComparisonEntry): boolean;
  setSelected(entries: ComparisonEntry[], isSelected: boolean): void;
}

/** What only the active pane has starts selected, also while it streams in, so a backup takes one tap. */
export function useEntrySelection(): EntrySelection {
  const activePaneId = useActivePaneId();
  const [choiceByKey, setChoiceByKey] = useState(new Map<string, boolean>());

  return {
    isSelected: (entry) => choiceByKey.get(entry.key) ?? entry.status === `onlyIn${activePaneId}`,
    setSelected(entries, isSelected) {
      const nextChoiceByKey = new Map(choiceByKey);
      for (const { key } of entries) nextChoiceByKey.set(key, isSelected);
      setChoiceByKey(nextChoiceByKey);
    },
  };
}
