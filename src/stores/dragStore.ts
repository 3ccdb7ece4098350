import { createStore, type StoreApi } from 'zustand';

import type { DirectoryLocation } from '@/lib/files/FileItem';

import type { ItemSelection } from './ItemSelection';
import type { PaneId } from './PaneState';

/** In window coordinates. */
export interface Point {
  x: number;
  y: number;
}

/** A directory as one pane shows it: a row, a breadcrumb segment or the pane's current directory. */
export interface DropTarget extends DirectoryLocation {
  paneId: PaneId;
}

/** An area of the screen that can receive a drop. It measures itself on each call, so it is never stale. */
export interface DropZone {
  /** Asked only when no other zone has a target at the point. */
  isFallback: boolean;
  findTarget(point: Point): DropTarget | null;
  /** Called on each frame of a drag. */
  scrollNearEdge?(point: Point): void;
}

interface DragState {
  selection: ItemSelection | null;
  target: DropTarget | null;
}

export interface DragStore extends StoreApi<DragState> {
  /** Returns the function that unregisters. */
  registerZone(zone: DropZone): () => void;
  startDrag(selection: ItemSelection, origin: DropTarget): void;
  movePointer(point: Point): void;
  /** Returns the state at the moment of the drop. */
  endDrag(): DragState;
}

const FRAME_INTERVAL_MS = 16;

export function createDragStore(): DragStore {
  const store = createStore<DragState>(() => ({ selection: null, target: null }));
  const zones = new Set<DropZone>();
  let originTarget: DropTarget | null = null;
  let pointer: Point = { x: 0, y: 0 };
  let frameTimer: ReturnType<typeof setInterval> | undefined;

  function findTarget(): DropTarget | null {
    const orderedZones = [...zones].sort(
      (first, second) => Number(first.isFallback) - Number(second.isFallback),
    );
    for (const zone of orderedZones) {
      const target = zone.findTarget(pointer);
      // Releasing over the directory where the drag began cancels it.
      if (target) return isSameTarget(target, originTarget) ? null : target;
    }
    return null;
  }

  function updateTarget(): void {
    const target = findTarget();
    if (!isSameTarget(target, store.getState().target)) store.setState({ target });
  }

  function handleFrame(): void {
    for (const zone of zones) zone.scrollNearEdge?.(pointer);
    updateTarget();
  }

  return {
    ...store,
    registerZone(zone) {
      zones.add(zone);
      return () => zones.delete(zone);
    },
    startDrag(selection, origin) {
      originTarget = origin;
      clearInterval(frameTimer);
      frameTimer = setInterval(handleFrame, FRAME_INTERVAL_MS);
      store.setState({ selection });
    },
    movePointer(point) {
      pointer = point;
      updateTarget();
    },
    endDrag() {
      const finalState = store.getState();
      clearInterval(frameTimer);
      store.setState({ selection: null, target: null });
      return finalState;
    },
  };
}

/** Within one pane, a path identifies one target. */
export function isSameTarget(
  first: Pick<DropTarget, 'paneId' | 'path'> | null,
  second: Pick<DropTarget, 'paneId' | 'path'> | null,
): boolean {
  return first?.paneId === second?.paneId && first?.path === second?.path;
}
