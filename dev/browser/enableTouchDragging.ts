import { LONG_PRESS_DURATION_MS } from '@/constants/layout';

const TOUCH_SLOP = 10;

/**
 * `preview.css` lets the browser scroll a list that has a drag gesture. This takes scrolling away again once a
 * touch has been held still for a long press, so that the gesture keeps the touch, as it does on Android.
 */
export function enableTouchDragging(): void {
  let holdStart: { time: number; x: number; y: number } | null = null;

  document.addEventListener(
    'touchstart',
    ({ target, timeStamp, touches: [touch] }) => {
      const isInList = target instanceof Element && target.closest('[data-testid^="list-"]') !== null;
      holdStart = touch && isInList ? { time: timeStamp, x: touch.clientX, y: touch.clientY } : null;
    },
    { capture: true },
  );

  document.addEventListener(
    'touchmove',
    (event) => {
      const [touch] = event.touches;
      if (!holdStart || !touch) return;
      if (event.timeStamp - holdStart.time >= LONG_PRESS_DURATION_MS) event.preventDefault();
      else if (Math.hypot(touch.clientX - holdStart.x, touch.clientY - holdStart.y) > TOUCH_SLOP)
        holdStart = null;
    },
    { capture: true, passive: false },
  );
}
