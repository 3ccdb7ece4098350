import { useDeferredValue } from 'react';
import { useStore } from 'zustand';

import { useServices } from './useServices';

/** For Paper's `visible` prop. It is false on the first render, because Paper animates only a change. */
export function useOverlayVisibility(): boolean {
  const isOpen = useStore(useServices().overlays, (state) => state.isOpen);
  const hasMounted = useDeferredValue(true, false);
  return isOpen && hasMounted;
}
