import type { FlashListProps } from '@shopify/flash-list';
import { useEffect, useState } from 'react';

import type { ListRefs } from '@/components/drag/listGeometry';
import { usePane } from '@/hooks/usePane';
import { useServices } from '@/hooks/useServices';
import type { FileItem } from '@/lib/files/FileItem';
import { getLocationKey } from '@/lib/files/locations';
import { isItemHighlighted, type PaneId } from '@/stores/PaneState';

const HIGHLIGHT_DURATION_MS = 6000;

type ScrollProps = Pick<
  FlashListProps<FileItem>,
  'initialScrollIndex' | 'initialScrollIndexParams' | 'onLoad' | 'onScroll'
>;

/** List props that restore the directory's scroll position, record it, and scroll to a highlighted item. */
export function useScrollPosition(
  paneId: PaneId,
  items: FileItem[],
  listRef: ListRefs['listRef'],
): ScrollProps {
  const { panes } = useServices();
  const locationKey = usePane(paneId, getLocationKey);
  const scrollPositions = usePane(paneId, (pane) => pane.scrollPositions);
  const highlightedItem = usePane(paneId, (pane) => pane.highlightedItem);
  const [initialPosition] = useState(() =>
    highlightedItem === null ? scrollPositions.get(locationKey) : undefined,
  );
  const [hasLoaded, setHasLoaded] = useState(false);
  const highlightedIndex =
    highlightedItem === null ? -1 : items.findIndex((item) => isItemHighlighted(highlightedItem, item));

  useEffect(() => {
    if (!hasLoaded || highlightedIndex === -1) return;
    void listRef.current?.scrollToIndex({ index: highlightedIndex, viewPosition: 0.4, animated: false });
    const timer = setTimeout(
      () => panes.updatePane(paneId, { highlightedItem: null }),
      HIGHLIGHT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [hasLoaded, highlightedIndex, listRef, paneId, panes]);

  return {
    initialScrollIndex: initialPosition && Math.min(initialPosition.firstVisibleIndex, items.length - 1),
    initialScrollIndexParams: initialPosition && { viewOffset: initialPosition.offset },
    onLoad: () => setHasLoaded(true),
    onScroll({ nativeEvent }) {
      const firstVisibleIndex = listRef.current?.getFirstVisibleIndex() ?? -1;
      const layout = listRef.current?.getLayout(firstVisibleIndex);
      if (layout)
        scrollPositions.set(locationKey, {
          firstVisibleIndex,
          offset: nativeEvent.contentOffset.y - layout.y,
        });
    },
  };
}
