import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { playHapticTick } from '@/components/ui/playHapticTick';
import { useServices } from '@/hooks/useServices';

import { DragPointerContext } from './DragPointerContext';
import { DragPreview } from './DragPreview';

/** Draws the drag preview above `children`. Its parent must fill the window, whose coordinates it uses. */
export function DragLayer({ children }: { children: ReactNode }): ReactElement {
  const { drag } = useServices();
  const pointer = useSharedValue({ x: 0, y: 0 });
  const selection = useStore(drag, (state) => state.selection);

  useEffect(
    () =>
      drag.subscribe(({ target }) => {
        if (target) playHapticTick();
      }),
    [drag],
  );

  return (
    <DragPointerContext value={pointer}>
      {children}
      {selection && <DragPreview selection={selection} pointer={pointer} />}
    </DragPointerContext>
  );
}
