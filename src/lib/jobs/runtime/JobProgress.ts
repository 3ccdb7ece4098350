import type { ItemOutcome, TransferJob } from '../TransferJob';

export type ProgressCounters = Pick<
  TransferJob,
  'isScanning' | 'bytesTotal' | 'bytesDone' | 'filesTotal' | 'filesDone' | 'currentFileName'
>;

export interface FileProgress {
  /** Also makes this the current file. The count goes back down when the file restarts. */
  setByteCount(byteCount: number): void;
  /** Counts the whole file as done. After a failure, the caller sets the count to 0 instead. */
  finish(): void;
}

export const INITIAL_COUNTERS: ProgressCounters = {
  isScanning: false,
  bytesTotal: 0,
  bytesDone: 0,
  filesTotal: 0,
  filesDone: 0,
  currentFileName: null,
};

/** The mutable counters and item outcomes of one job. */
export class JobProgress {
  counters = { ...INITIAL_COUNTERS };
  outcomes: ItemOutcome[] = [];
  failureCount = 0;
  skippedUnsafe = 0;

  constructor(private readonly onChange: () => void = () => {}) {}

  reset(): void {
    this.counters = { ...INITIAL_COUNTERS };
    this.outcomes = [];
    this.failureCount = 0;
    this.skippedUnsafe = 0;
  }

  setScanning(isScanning: boolean): void {
    this.counters.isScanning = isScanning;
    this.onChange();
  }

  setCurrentFile(name: string | null): void {
    this.counters.currentFileName = name;
    this.onChange();
  }

  addTotals(fileCount: number, byteCount: number): void {
    this.counters.filesTotal += fileCount;
    this.counters.bytesTotal += byteCount;
    this.onChange();
  }

  addDone(fileCount: number, byteCount: number): void {
    this.counters.filesDone += fileCount;
    this.counters.bytesDone += byteCount;
    this.onChange();
  }

  addOutcome(outcome: ItemOutcome): void {
    this.outcomes.push(outcome);
    if (outcome.kind === 'failed') this.failureCount += 1;
    if (outcome.kind === 'skipped' && outcome.reason === 'unsafe') this.skippedUnsafe += 1;
    this.onChange();
  }

  /** For a file that is already part of the totals. */
  trackFile(name: string, size: number): FileProgress {
    let countedByteCount = 0;
    return {
      setByteCount: (byteCount) => {
        const clampedByteCount = Math.min(byteCount, size);
        this.counters.currentFileName = name;
        this.addDone(0, clampedByteCount - countedByteCount);
        countedByteCount = clampedByteCount;
      },
      finish: () => this.addDone(1, size - countedByteCount),
    };
  }
}
