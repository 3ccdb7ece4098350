import { playHapticTick } from '@/components/ui/playHapticTick';
import { LONG_PRESS_DURATION_MS } from '@/constants/layout';
import { pickLocation } from '@/lib/files/locations';
import type { AppServices } from '@/stores/AppServices';
import { addToSelection, getPaneSelection } from '@/stores/commands/selectionCommands';
import { requestTransfer } from '@/stores/commands/transferCommands';
import type { Point } from '@/stores/dragStore';
import type { PaneId } from '@/stores/PaneState';

import { findItemAt, type ListRefs } from './listGeometry';

/** A long press that moves less than this many dp only selects. */
const DRAG_START_DISTANCE = 16;
const SCROLL_TOUCH_WINDOW_MS = LONG_PRESS_DURATION_MS + 100;

interface DragHandlers {
  handleScrollStart(): void;
  handleLongPress(point: Point): void;
  handleMove(point: Point): void;
  handleRelease(isCancelled: boolean): void;
}

/** The steps of one list's long press, drag and drop, on the JavaScript thread. */
export function createDragHandlers(services: AppServices, paneId: PaneId, listRefs: ListRefs): DragHandlers {
  const { drag, panes } = services;
  let longPressPoint: Point | null = null;
  let isDragging = false;
  let scrollStartedAt = -Infinity;

  function startDrag(): void {
    const selection = getPaneSelection(services, paneId);
    if (!selection) return;
    isDragging = true;
    drag.startDrag(selection, { paneId, ...pickLocation(panes.getPane(paneId)) });
  }

  return {
    handleScrollStart() {
      scrollStartedAt = Date.now();
    },
    handleLongPress(point) {
      // A touch that stops a fling starts a scroll, and does not cancel the gesture.
      const isScrollTouch = Date.now() - scrollStartedAt < SCROLL_TOUCH_WINDOW_MS;
      const item = isScrollTouch ? null : findItemAt(listRefs, point);
      longPressPoint = item && point;
      if (item && addToSelection(services, paneId, item)) playHapticTick();
    },
    handleMove(point) {
      if (!longPressPoint) return;
      const distance = Math.hypot(point.x - longPressPoint.x, point.y - longPressPoint.y);
      if (!isDragging && distance >= DRAG_START_DISTANCE) startDrag();
      if (isDragging) drag.movePointer(point);
    },
    handleRelease(isCancelled) {
      longPressPoint = null;
      if (!isDragging) return;
      isDragging = false;

      const { selection, target } = drag.endDrag();
      if (isCancelled || !selection || !target) return;
      requestTransfer(services, {
        selection,
        destination: pickLocation(target),
        operations: ['move', 'copy'],
        onStarted: panes.clearActiveSelection,
      });
    },
  };
}
