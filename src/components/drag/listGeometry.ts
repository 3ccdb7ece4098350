import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';
import type { HostInstance } from 'react-native';

import type { FileItem } from '@/lib/files/FileItem';
import type { Point } from '@/stores/dragStore';

import { containsPoint, findFrameAt } from './geometry';

const EDGE_ZONE_HEIGHT = 36;
const MAX_SCROLL_PER_FRAME = 14;
/** A drag that only crosses an edge on its way to the other pane does not scroll. */
const SCROLL_DELAY_MS = 300;

export interface ListRefs {
  /** The view that has the list's bounds. */
  frameRef: RefObject<HostInstance | null>;
  listRef: RefObject<FlashListRef<FileItem> | null>;
}

/** Uses the list's layout table, not its views, which are recycled. */
export function findItemAt({ frameRef, listRef }: ListRefs, point: Point): FileItem | null {
  const frame = findFrameAt(frameRef.current, point);
  const list = listRef.current;
  if (!frame || !list) return null;

  const contentPoint = {
    x: point.x - frame.x,
    y: point.y - frame.y + list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset(),
  };
  const { startIndex, endIndex } = list.computeVisibleIndices();
  for (let index = startIndex; index <= endIndex; index += 1) {
    const layout = list.getLayout(index);
    if (layout && containsPoint(layout, contentPoint)) return list.props.data?.[index] ?? null;
  }
  return null;
}

/** Returns a function to call on each frame. It scrolls faster the closer the point is to an edge. */
export function createEdgeScroller({ frameRef, listRef }: ListRefs): (point: Point) => void {
  let edgeEnteredAt: number | null = null;

  return function scrollNearEdge(point) {
    const frame = findFrameAt(frameRef.current, point);
    const list = listRef.current;
    const depth = frame ? getEdgeDepth(point.y - frame.y, frame.height) : 0;
    if (!list || depth === 0) {
      edgeEnteredAt = null;
      return;
    }

    edgeEnteredAt ??= Date.now();
    if (Date.now() - edgeEnteredAt < SCROLL_DELAY_MS) return;
    const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + depth * MAX_SCROLL_PER_FRAME);
    list.scrollToOffset({ offset, animated: false });
  };
}

/** From -1 at the top edge, through 0 between the edge zones, to 1 at the bottom edge. */
function getEdgeDepth(y: number, height: number): number {
  if (y < EDGE_ZONE_HEIGHT) return y / EDGE_ZONE_HEIGHT - 1;
  return Math.max(0, 1 - (height - y) / EDGE_ZONE_HEIGHT);
}
