import { type RefObject, useEffect, useRef } from 'react';
import type { HostInstance } from 'react-native';

import { useServices } from '@/hooks/useServices';
import type { DropTarget } from '@/stores/dragStore';

import { findFrameAt } from './geometry';

/** Makes the view that receives the returned ref a drop zone for one directory. */
export function useViewDropZone(
  { paneId, volumeId, path }: DropTarget,
  { isFallback }: { isFallback: boolean },
): RefObject<HostInstance | null> {
  const { drag } = useServices();
  const viewRef = useRef<HostInstance>(null);

  useEffect(
    () =>
      drag.registerZone({
        isFallback,
        findTarget: (point) => findFrameAt(viewRef.current, point) && { paneId, volumeId, path },
      }),
    [drag, isFallback, paneId, volumeId, path],
  );

  return viewRef;
}
