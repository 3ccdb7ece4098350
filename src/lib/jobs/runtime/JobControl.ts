import { ChangeEmitter } from '@/lib/async/ChangeEmitter';
import { createSharedTimeSlicer } from '@/lib/async/createSharedTimeSlicer';
import { isConnectivityError } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import type { PauseReason } from '../TransferJob';
import { ReachabilityProbe } from './ReachabilityProbe';

/** Decides whether one job may run. Its operation calls `waitUntilRunnable` before each request and chunk. */
export class JobControl {
  readonly changes = new ChangeEmitter();
  /** A job does nothing before its first `resumeJob`. */
  pauseReason: PauseReason | null = 'interrupted';
  /** The scheduler has let the job run. A pause takes this away, so a paused job blocks no other. */
  isAdmitted = false;
  private pauseController = new AbortController();
  private readonly abortController = new AbortController();
  private readonly probe = new ReachabilityProbe(() => this.resumeJob());
  private readonly yieldWhenDue = createSharedTimeSlicer();
  private criticalSectionCount = 0;

  /** `isOffline` is true while the job needs a network and the device has none. */
  constructor(private readonly isOffline: () => boolean) {}

  get signal(): AbortSignal {
    return this.abortController.signal;
  }

  /** Aborts when the job next pauses. Whatever was looked up before then may be hours old. */
  get nextPauseSignal(): AbortSignal {
    return this.pauseController.signal;
  }

  private get isWaitingForConnection(): boolean {
    return this.pauseReason === 'offline' || this.pauseReason === 'unreachable';
  }

  admitJob(): void {
    this.isAdmitted = true;
    this.changes.emit();
  }

  pauseJob(reason: PauseReason): void {
    this.isAdmitted = false;
    this.pauseController.abort();
    this.pauseController = new AbortController();
    this.setPauseReason(reason);
  }

  resumeJob(): void {
    this.setPauseReason(this.isOffline() ? 'offline' : null);
  }

  cancelJob(): void {
    this.probe.stop();
    this.abortController.abort();
    this.changes.emit();
  }

  handleNetworkChange(): void {
    if (this.isWaitingForConnection) this.resumeJob();
    else if (this.pauseReason === null && this.isOffline()) this.pauseJob('offline');
  }

  /** Also lets touches and rendering run when a time slice has elapsed. Rejects once the job is cancelled. */
  waitUntilRunnable(): Promise<void> {
    return this.waitUntil(() => this.isAdmitted);
  }

  /** A pause by the user lets `action` finish, so that it never leaves a replaced file under a temporary name. */
  async runCriticalSection<Result>(action: () => Promise<Result>): Promise<Result> {
    await this.waitUntilRunnable();
    this.criticalSectionCount += 1;
    try {
      return await action();
    } finally {
      this.criticalSectionCount -= 1;
    }
  }

  /**
   * For a check followed by a delete, to which `action` passes `pauseSignal`. A pause can last hours, so one
   * that comes between the two restarts `action`.
   */
  async restartAfterPause(action: (pauseSignal: AbortSignal) => Promise<void>): Promise<void> {
    for (;;) {
      await this.waitUntilRunnable();
      const pauseSignal = this.nextPauseSignal;
      try {
        return await action(pauseSignal);
      } catch (error) {
        if (!pauseSignal.aborted || error !== pauseSignal.reason) throw error;
      }
    }
  }

  /** Pauses the job when `error` is a connectivity error, and rethrows any other. */
  pauseOrRethrow(error: unknown, provider: VolumeProvider): void {
    this.signal.throwIfAborted();
    if (!isConnectivityError(error)) throw error;
    if (this.pauseReason !== null) return;

    this.pauseJob(this.isOffline() ? 'offline' : 'unreachable');
    if (this.pauseReason === 'unreachable' && !this.signal.aborted) this.probe.start(provider);
  }

  /** Repeats `sendRequest` after each outage. */
  async runResumable<Result>(provider: VolumeProvider, sendRequest: () => Promise<Result>): Promise<Result> {
    await this.waitUntil(
      () => this.isAdmitted || (this.criticalSectionCount > 0 && !this.isWaitingForConnection),
    );
    for (;;) {
      try {
        return await sendRequest();
      } catch (error) {
        this.pauseOrRethrow(error, provider);
      }
      await this.waitUntilRunnable();
    }
  }

  private async waitUntil(mayRun: () => boolean): Promise<void> {
    await this.yieldWhenDue();
    if (!mayRun()) await this.changes.waitUntil(() => mayRun() || this.signal.aborted);
    this.signal.throwIfAborted();
  }

  private setPauseReason(reason: PauseReason | null): void {
    this.probe.stop();
    this.pauseReason = reason;
    this.changes.emit();
  }
}
