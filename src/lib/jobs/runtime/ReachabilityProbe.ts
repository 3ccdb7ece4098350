import { isConnectivityError } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

const FIRST_DELAY_MS = 1000;
export const MAX_PROBE_DELAY_MS = 30_000;
/** Outages closer together than this continue one backoff, as when a server responds to probes but not to uploads. */
const BACKOFF_RESET_MS = 120_000;

/** Tests a volume with exponential backoff until its server responds. */
export class ReachabilityProbe {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private delayMs = FIRST_DELAY_MS;
  private lastProbedAt = 0;

  constructor(private readonly onReachable: () => void) {}

  start(provider: VolumeProvider): void {
    if (Date.now() - this.lastProbedAt > BACKOFF_RESET_MS) this.delayMs = FIRST_DELAY_MS;
    this.timer = setTimeout(() => void this.testVolume(provider), this.delayMs);
    this.delayMs = Math.min(this.delayMs * 2, MAX_PROBE_DELAY_MS);
  }

  stop(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  private async testVolume(provider: VolumeProvider): Promise<void> {
    const timerAtStart = this.timer;
    // An error response also proves reachability. The request that is then repeated reports its cause.
    const isReachable = await provider.test().then(
      () => true,
      (error: unknown) => !isConnectivityError(error),
    );
    if (this.timer !== timerAtStart) return;

    this.lastProbedAt = Date.now();
    if (isReachable) this.onReachable();
    else this.start(provider);
  }
}
