import type { ReactElement } from 'react';

import { type MenuAction, MenuButton } from '@/components/ui/MenuButton';
import { useServices } from '@/hooks/useServices';
import type { PaneId } from '@/stores/PaneState';

const SORT_KEY_OPTIONS = [
  { sortKey: 'name', label: 'Name', icon: 'format-letter-case' },
  { sortKey: 'size', label: 'Size', icon: 'chart-donut' },
  { sortKey: 'date', label: 'Date', icon: 'calendar-blank-outline' },
  { sortKey: 'type', label: 'Type', icon: 'shape-outline' },
] as const;

const SORT_DIRECTION_OPTIONS = [
  { sortDir: 'asc', label: 'Ascending', icon: 'arrow-up' },
  { sortDir: 'desc', label: 'Descending', icon: 'arrow-down' },
] as const;

/** The option that switches away from each view mode. */
const VIEW_MODE_TOGGLES = {
  list: { viewMode: 'grid', label: 'Show as grid', icon: 'view-grid-outline' },
  grid: { viewMode: 'list', label: 'Show as list', icon: 'format-list-bulleted' },
} as const;

export function PaneMenu({ paneId }: { paneId: PaneId }): ReactElement {
  const { panes } = useServices();

  function getSections(): MenuAction[][] {
    const pane = panes.getPane(paneId);
    const { viewMode, ...viewModeToggle } = VIEW_MODE_TOGGLES[pane.viewMode];
    return [
      SORT_KEY_OPTIONS.map(({ sortKey, ...option }) => ({
        ...option,
        isChecked: pane.sortKey === sortKey,
        onPress: () => panes.setSortOrder(paneId, { sortKey }),
      })),
      SORT_DIRECTION_OPTIONS.map(({ sortDir, ...option }) => ({
        ...option,
        isChecked: pane.sortDir === sortDir,
        onPress: () => panes.setSortOrder(paneId, { sortDir }),
      })),
      [{ ...viewModeToggle, onPress: () => panes.updatePane(paneId, { viewMode }) }],
    ];
  }

  return (
    <MenuButton
      icon="sort-variant"
      color="onSurfaceVariant"
      label="Sort and view"
      getSections={getSections}
    />
  );
}
