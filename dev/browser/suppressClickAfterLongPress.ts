import { LONG_PRESS_DURATION_MS } from '@/constants/layout';

/** A browser ends a long touch with a click, which would close the sheet that the long press has opened. */
export function suppressClickAfterLongPress(): void {
  let touchStartTime = 0;
  document.addEventListener('touchstart', ({ target, timeStamp }) => {
    touchStartTime = timeStamp;
    // On the target itself, because the event no longer reaches the document once the target is unmounted.
    target?.addEventListener('touchend', handleTouchEnd, { once: true });
  });

  function handleTouchEnd(event: Event): void {
    const touch = event instanceof TouchEvent ? event.changedTouches[0] : undefined;
    const isCovered = touch && document.elementFromPoint(touch.clientX, touch.clientY) !== event.target;
    if (isCovered && event.cancelable && event.timeStamp - touchStartTime >= LONG_PRESS_DURATION_MS)
      event.preventDefault();
  }
}
