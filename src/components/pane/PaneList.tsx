import { FlashList } from '@shopify/flash-list';
import { createRef, type ReactElement, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { ListRefs } from '@/components/drag/listGeometry';
import { useListDrag } from '@/components/drag/useListDrag';
import { NO_SCROLL_ANCHOR } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { usePane } from '@/hooks/usePane';
import { usePaneMetrics } from '@/hooks/usePaneMetrics';
import { useServices } from '@/hooks/useServices';
import { type FileItem, getItemKey } from '@/lib/files/FileItem';
import { refreshLocation } from '@/stores/commands/refreshPanes';
import { getSelectedItems } from '@/stores/paneSelectors';
import type { PaneId } from '@/stores/PaneState';

import { ItemRow } from './ItemRow';
import { ItemTile } from './ItemTile';
import { useScrollPosition } from './useScrollPosition';

/** Rows are mounted this many dp beyond each edge. A pane is half a screen high, so it needs less than a page. */
const DRAW_DISTANCE = 200;

interface PaneListProps {
  paneId: PaneId;
  items: FileItem[];
  isGrid: boolean;
  bottomInset: number;
}

export function PaneList({ paneId, items, isGrid, bottomInset }: PaneListProps): ReactElement {
  const services = useServices();
  const colors = useColors();
  const { hasColumns, gridColumnCount } = usePaneMetrics();
  const isSelecting = usePane(paneId, (pane) => getSelectedItems(items, pane.selection).length > 0);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [listRefs] = useState<ListRefs>(() => ({ frameRef: createRef(), listRef: createRef() }));
  const { frameRef, listRef } = listRefs;
  const { dragGesture, handleScrollStart } = useListDrag(paneId, listRefs);
  const scrollProps = useScrollPosition(paneId, items, listRef);

  function handleRefresh(): void {
    setIsRefreshing(true);
    refreshLocation(services, services.panes.getPane(paneId))
      .finally(() => setIsRefreshing(false))
      .catch(services.messages.showError);
  }

  function renderItem({ item }: { item: FileItem }): ReactElement {
    const itemProps = { paneId, item, isSelecting };
    return isGrid ? <ItemTile {...itemProps} /> : <ItemRow {...itemProps} hasColumns={hasColumns} />;
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        ref={frameRef}
        testID={`list-${paneId}`}
        collapsable={false}
        style={[styles.frame, isGrid && styles.gridFrame]}
      >
        <FlashList
          {...scrollProps}
          ref={listRef}
          data={items}
          drawDistance={DRAW_DISTANCE}
          onScrollBeginDrag={handleScrollStart}
          numColumns={isGrid ? gridColumnCount : 1}
          renderItem={renderItem}
          keyExtractor={getItemKey}
          getItemType={getRecyclingType}
          maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
          contentContainerStyle={{ paddingBottom: bottomInset }}
          refreshControl={
            <RefreshControl
              refreshing={isRefreshing}
              colors={[colors.primary]}
              progressBackgroundColor={colors.floatingSurface}
              onRefresh={handleRefresh}
            />
          }
        />
      </View>
    </GestureDetector>
  );
}

function getRecyclingType(item: FileItem): string {
  return item.isDir ? 'directory' : 'file';
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  gridFrame: { marginTop: 4, marginHorizontal: 4 },
});
