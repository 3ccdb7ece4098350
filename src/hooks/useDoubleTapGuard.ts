import { useRef } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 300;

export type PressGuard = (handlePress: () => void) => void;

/** For a button that a press replaces with a different one: ignores the second press of a double tap. */
export function useDoubleTapGuard(): PressGuard {
  const pressedAtRef = useRef(-Infinity);
  return (handlePress) => {
    if (performance.now() - pressedAtRef.current < DOUBLE_TAP_TIMEOUT_MS) return;
    pressedAtRef.current = performance.now();
    handlePress();
  };
}
