import { createTimeSlicer } from '@/lib/async/createTimeSlicer';
import { rejectOnAbort } from '@/lib/async/rejectOnAbort';

import { VolumeError, type VolumeErrorCode } from './VolumeError';

export const SNAPSHOT_INTERVAL_MS = 250;

export interface ScanStatus {
  /** `stopped` follows an abort or an `error`. What was found until then stays in the snapshot. */
  state: 'running' | 'done' | 'stopped';
  error: VolumeErrorCode | null;
}

export interface ScanOptions<Snapshot> {
  signal?: AbortSignal;
  /** Receives immutable snapshots: the first synchronously, then a few a second, then the final one. */
  onSnapshot?: (snapshot: Snapshot) => void;
}

export interface ScanProgress {
  /** Throws after an abort. Otherwise schedules a snapshot, and yields the thread when its slice has elapsed. */
  reportStep(): Promise<void>;
  publishSnapshot(): void;
}

/**
 * The life cycle that search, compare and size counting share. Resolves to the final snapshot, also after an
 * abort or a `VolumeError`. `createResults` must return data that `scan` does not modify afterward.
 */
export async function runScan<Results>(
  scan: (progress: ScanProgress) => Promise<void>,
  createResults: () => Results,
  { signal, onSnapshot }: ScanOptions<Results & ScanStatus>,
): Promise<Results & ScanStatus> {
  const yieldWhenDue = createTimeSlicer();
  let snapshotTimer: ReturnType<typeof setTimeout> | undefined;

  function publishSnapshot(): void {
    clearTimeout(snapshotTimer);
    snapshotTimer = undefined;
    onSnapshot?.({ ...createResults(), state: 'running', error: null });
  }

  function reportStep(): Promise<void> {
    signal?.throwIfAborted();
    snapshotTimer ??= setTimeout(publishSnapshot, SNAPSHOT_INTERVAL_MS);
    return yieldWhenDue();
  }

  publishSnapshot();
  try {
    const status = await waitForFinalStatus(scan({ reportStep, publishSnapshot }), signal);
    const finalSnapshot = { ...createResults(), ...status };
    onSnapshot?.(finalSnapshot);
    return finalSnapshot;
  } finally {
    clearTimeout(snapshotTimer);
  }
}

async function waitForFinalStatus(scan: Promise<void>, signal: AbortSignal | undefined): Promise<ScanStatus> {
  try {
    await rejectOnAbort(scan, signal);
    return { state: 'done', error: null };
  } catch (error) {
    if (signal?.aborted) return { state: 'stopped', error: null };
    if (error instanceof VolumeError) return { state: 'stopped', error: error.code };
    throw error;
  }
}
