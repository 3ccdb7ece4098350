import type { HostInstance } from 'react-native';

import type { Point } from '@/stores/dragStore';

export interface Frame extends Point {
  width: number;
  height: number;
}

export function containsPoint({ x, y, width, height }: Frame, point: Point): boolean {
  return point.x >= x && point.x < x + width && point.y >= y && point.y < y + height;
}

/** The view's frame in window coordinates when it contains `point`, else null. */
export function findFrameAt(view: HostInstance | null, point: Point): Frame | null {
  const frame = view?.getBoundingClientRect();
  return frame && containsPoint(frame, point) ? frame : null;
}
