const WINDOW_MS = 5000;
const MIN_DURATION_MS = 500;

/** Averages a byte count over the last few seconds. */
export class SpeedMeter {
  private samples: { time: number; byteCount: number }[] = [];

  reset(): void {
    this.samples = [];
  }

  /** Adds a sample. Returns null until the samples span enough time. */
  measureBytesPerSecond(byteCount: number): number | null {
    const time = Date.now();
    if (byteCount < (this.samples.at(-1)?.byteCount ?? 0)) this.reset();
    // One sample from before the window is kept, because on a slow link a chunk takes longer than that.
    while (time - (this.samples[1]?.time ?? time) > WINDOW_MS) this.samples.shift();
    const [oldest] = this.samples;
    this.samples.push({ time, byteCount });

    if (!oldest || time - oldest.time < MIN_DURATION_MS || byteCount === oldest.byteCount) return null;
    return ((byteCount - oldest.byteCount) * 1000) / (time - oldest.time);
  }
}
