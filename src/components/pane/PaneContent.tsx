import type { ReactElement } from 'react';

import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { PillButton } from '@/components/ui/PillButton';
import { Placeholder } from '@/components/ui/Placeholder';
import { usePane, usePaneListing, useIsPaneWritable, useVisibleItems } from '@/hooks/usePane';
import { usePaneMetrics } from '@/hooks/usePaneMetrics';
import { useServices } from '@/hooks/useServices';
import { getLocationKey } from '@/lib/files/locations';
import { isAppInternalItem } from '@/lib/files/visibility';
import { formatCount } from '@/lib/text/quantities';
import type { PaneId, PaneState } from '@/stores/PaneState';

import { ColumnHeader } from './ColumnHeader';
import { PaneError } from './PaneError';
import { PaneList } from './PaneList';

interface PaneContentProps {
  paneId: PaneId;
  bottomInset: number;
}

/** The list, or the loading, error or empty state in its place. */
export function PaneContent({ paneId, bottomInset }: PaneContentProps): ReactElement {
  const { overlays } = useServices();
  const { hasColumns } = usePaneMetrics();
  const listing = usePaneListing(paneId);
  const items = useVisibleItems(paneId);
  const isWritable = useIsPaneWritable(paneId);
  const isGrid = usePane(paneId, (pane) => pane.viewMode === 'grid');
  const listKey = usePane(paneId, getListKey);

  if (listing.status === 'loading') return <ListSkeleton />;
  if (listing.status === 'failed')
    return <PaneError paneId={paneId} errorCode={listing.errorCode} bottomInset={bottomInset} />;
  if (items.length === 0) {
    const hiddenItemCount = listing.items.filter((item) => !isAppInternalItem(item)).length;
    return (
      <Placeholder
        icon="folder-open-outline"
        title="This folder is empty"
        message={getEmptyMessage(hiddenItemCount, isWritable)}
        bottomInset={bottomInset}
      >
        {isWritable && (
          <PillButton
            variant="tonal"
            icon="folder-plus-outline"
            label="New folder"
            onPress={() => overlays.openOverlay({ kind: 'newDirectory', paneId })}
          />
        )}
      </Placeholder>
    );
  }
  return (
    <>
      {hasColumns && !isGrid && <ColumnHeader paneId={paneId} />}
      <PaneList key={listKey} paneId={paneId} items={items} isGrid={isGrid} bottomInset={bottomInset} />
    </>
  );
}

/** A list with another key is mounted afresh, at its own scroll position. */
function getListKey(pane: PaneState): string {
  return [pane.viewMode, pane.sortKey, pane.sortDir, getLocationKey(pane)].join(' ');
}

function getEmptyMessage(hiddenItemCount: number, isWritable: boolean): string {
  if (hiddenItemCount > 0) return `Apart from ${formatCount(hiddenItemCount, 'hidden item')}.`;
  return isWritable ? 'Paste or drag files here.' : 'There is nothing to show here.';
}
