import type { ArchiveEntry, ArchiveTotals } from '@/lib/archives/ArchiveEntry';

import type { FileProgress, JobProgress } from '../runtime/JobProgress';

/**
 * Maps an extraction to the job's counters. With totals, they count extracted bytes, and 7-Zip's decoding
 * ahead of the first entry counts as half of the work. A tar has no totals, so they count the archive's bytes.
 */
export class ExtractionProgress {
  private totals: ArchiveTotals | null = null;
  private hasStarted = false;
  private readOffset = 0;
  private decodedByteCount = 0;
  private writtenByteCount = 0;
  private publishedByteCount = 0;

  constructor(
    private readonly jobProgress: JobProgress,
    private readonly archiveSize: number,
  ) {}

  start(totals: ArchiveTotals | null): void {
    this.totals = totals;
    this.hasStarted = true;
    this.jobProgress.addTotals(totals?.fileCount ?? 0, totals?.byteCount ?? this.archiveSize);
    this.jobProgress.setScanning(false);
    this.publish();
  }

  advanceReadOffset(byteOffset: number): void {
    this.readOffset = Math.max(this.readOffset, byteOffset);
    this.publish();
  }

  setDecodedByteCount(byteCount: number): void {
    this.decodedByteCount = byteCount;
    this.publish();
  }

  skipEntry({ type, size }: ArchiveEntry): void {
    if (this.totals && type === 'file') this.jobProgress.addTotals(-1, -size);
  }

  trackFile(name: string, { type, size }: ArchiveEntry): FileProgress {
    if (!this.totals) this.jobProgress.addTotals(1, 0);
    else if (type === 'hardLink') this.jobProgress.addTotals(1, size);

    let countedByteCount = 0;
    const setByteCount = (byteCount: number): void => {
      this.writtenByteCount += byteCount - countedByteCount;
      countedByteCount = byteCount;
      this.jobProgress.setCurrentFile(name);
      this.publish();
    };
    return {
      setByteCount,
      finish: () => {
        setByteCount(size);
        this.jobProgress.addDone(1, 0);
      },
    };
  }

  private publish(): void {
    if (!this.hasStarted) return;
    const byteCount = this.computeDoneByteCount();
    this.jobProgress.addDone(0, byteCount - this.publishedByteCount);
    this.publishedByteCount = byteCount;
  }

  private computeDoneByteCount(): number {
    if (!this.totals) return this.readOffset;
    if (this.decodedByteCount === 0) return this.writtenByteCount;
    const { bytesTotal } = this.jobProgress.counters;
    const decodedByteCount =
      this.writtenByteCount > 0 ? bytesTotal : Math.min(this.decodedByteCount, bytesTotal);
    return Math.floor((decodedByteCount + this.writtenByteCount) / 2);
  }
}
