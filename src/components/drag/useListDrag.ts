import { use, useEffect, useMemo } from 'react';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { LONG_PRESS_DURATION_MS } from '@/constants/layout';
import { useServices } from '@/hooks/useServices';
import type { PaneId } from '@/stores/PaneState';

import { createDragHandlers } from './createDragHandlers';
import { DragPointerContext } from './DragPointerContext';
import { createEdgeScroller, findItemAt, type ListRefs } from './listGeometry';

/**
 * Makes a pane's list a drag source and its directory rows drop targets. One gesture covers the whole list, so
 * it survives the recycling of the row that it began on. It fails when the pointer moves before the long
 * press, which leaves scrolling to the list.
 */
export function useListDrag(
  paneId: PaneId,
  listRefs: ListRefs,
): { dragGesture: PanGesture; handleScrollStart(): void } {
  const services = useServices();
  const pointer = use(DragPointerContext);
  const { handleLongPress, handleMove, handleRelease, handleScrollStart } = useMemo(
    () => createDragHandlers(services, paneId, listRefs),
    [services, paneId, listRefs],
  );

  useEffect(
    () =>
      services.drag.registerZone({
        isFallback: false,
        scrollNearEdge: createEdgeScroller(listRefs),
        findTarget(point) {
          const item = findItemAt(listRefs, point);
          return item?.isDir ? { paneId, volumeId: item.volumeId, path: item.path } : null;
        },
      }),
    [services, paneId, listRefs],
  );

  useEffect(() => () => handleRelease(true), [handleRelease]);

  const dragGesture = usePanGesture({
    testID: `drag-${paneId}`,
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    maxPointers: 1,
    onActivate: (event) => {
      scheduleOnRN(handleLongPress, { x: event.absoluteX, y: event.absoluteY });
    },
    onUpdate: (event) => {
      const point = { x: event.absoluteX, y: event.absoluteY };
      pointer?.set(point);
      scheduleOnRN(handleMove, point);
    },
    onDeactivate: (event) => {
      scheduleOnRN(handleRelease, event.canceled);
    },
  });
  return { dragGesture, handleScrollStart };
}
