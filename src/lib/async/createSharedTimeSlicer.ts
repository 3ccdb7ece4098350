import { createTimeSlicer } from './createTimeSlicer';

/** A time slicer for concurrent callers. With a timer each, they would run a slice each, back to back. */
export function createSharedTimeSlicer(): () => Promise<void> {
  const yieldWhenDue = createTimeSlicer();
  let pendingYield: Promise<void> | null = null;
  return function yieldTogether() {
    pendingYield ??= yieldWhenDue().then(() => {
      pendingYield = null;
    });
    return pendingYield;
  };
}
