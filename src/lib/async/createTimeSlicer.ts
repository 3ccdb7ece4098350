const SLICE_DURATION_MS = 25;

/**
 * Returns a function that a long loop awaits between steps. Once a slice has elapsed, it lets touches and
 * rendering run. It uses a timer because `setImmediate` is a microtask in React Native.
 */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartedAt = performance.now();
  return async function yieldWhenDue() {
    if (performance.now() - sliceStartedAt < SLICE_DURATION_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartedAt = performance.now();
  };
}
