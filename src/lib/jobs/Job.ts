import { hasVolumeErrorCode } from '@/lib/volumes/VolumeError';

import { createInitialSnapshot } from './createInitialSnapshot';
import { getVolumeIds } from './describeRequest';
import type { JobSecrets } from './JobRequest';
import { isJobActive } from './jobStates';
import type { Journal } from './journal/Journal';
import { createJournal } from './journal/openJournals';
import { createInverseRequest } from './operations/createInverseRequest';
import { runOperation } from './operations/runOperation';
import { undoCopy } from './operations/undoCopy';
import type { Operation } from './runtime/executeOperation';
import { JobControl } from './runtime/JobControl';
import { JobProgress } from './runtime/JobProgress';
import { runAndCleanUp, type RunServices } from './runtime/runAndCleanUp';
import { SpeedMeter } from './runtime/SpeedMeter';
import { summarizeResults } from './summarizeResults';
import type { TransferJob } from './TransferJob';
import { PathReservations } from './write/PathReservations';

const PROGRESS_INTERVAL_MS = 250;
/** A running job republishes its outcomes only after this growth, which keeps the copying linear in total. */
const OUTCOME_GROWTH_FACTOR = 1.1;

const runRequest: Operation = (context) => runOperation(context, context.journal.header.request);

/** One job from its start to its undo, and the snapshot that the screens show of it. */
export class Job {
  snapshot: TransferJob;
  /** Replaced when an undo starts. */
  control: JobControl;
  readonly reservations = new PathReservations();
  private readonly volumeIds: string[];
  private readonly progress = new JobProgress(() => this.scheduleProgressUpdate());
  private readonly speedMeter = new SpeedMeter();
  private progressTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly journal: Journal,
    private readonly services: RunServices,
    private readonly listeners: { onControlChange(): void; onSnapshotChange(): void },
  ) {
    this.snapshot = createInitialSnapshot(journal.header);
    this.volumeIds = getVolumeIds(journal.header.request);
    this.control = this.createControl();
    Object.assign(this.progress.counters, journal.header.progress);
  }

  get isFinished(): boolean {
    return this.snapshot.finishedAt !== null;
  }

  get isActive(): boolean {
    return isJobActive(this.snapshot);
  }

  /** False for a removed connection, so that the job runs and fails with that cause. */
  get requiresNetwork(): boolean {
    try {
      return this.volumeIds.some((volumeId) => this.services.getProvider(volumeId).traits.requiresNetwork);
    } catch (error) {
      if (hasVolumeErrorCode(error, 'volumeUnavailable', 'grantRevoked')) return false;
      throw error;
    }
  }

  async run(secrets: JobSecrets, journalReady: Promise<void>): Promise<void> {
    const { control, journal, progress, reservations } = this;
    const jobParts = { control, journal, progress, reservations, secrets };
    const result = await runAndCleanUp(runRequest, jobParts, this.services, journalReady);
    clearTimeout(this.progressTimer);
    const summary = summarizeResults(journal, progress.outcomes);
    // These two count work that a failure or a cancel can roll back.
    const isRolledBack = ['zip', 'extract'].includes(this.snapshot.op) && summary.createdPaths.length === 0;
    this.publishFinalSnapshot({
      ...progress.counters,
      ...(isRolledBack && { bytesDone: 0, filesDone: 0 }),
      ...summary,
      ...result,
      skippedUnsafe: progress.skippedUnsafe,
      finishedAt: Date.now(),
    });
  }

  /** An inverse request has a journal of its own, so after process death it is an ordinary interrupted job. */
  async undo(): Promise<void> {
    const inverseRequest = createInverseRequest(this.journal);
    const journal = inverseRequest ? createJournal(this.services.journalStore, inverseRequest) : this.journal;
    const control = this.createControl();
    const progress = new JobProgress();
    this.control = control;
    this.updateSnapshot({ isUndoing: true });
    control.resumeJob();

    const jobParts = { control, journal, progress, reservations: new PathReservations(), secrets: {} };
    const operation = inverseRequest ? runRequest : undoCopy;
    const journalReady = inverseRequest ? journal.saveHeader() : Promise.resolve();
    const { state, error } = await runAndCleanUp(operation, jobParts, this.services, journalReady);
    const { outcomes } = inverseRequest ? summarizeResults(journal, progress.outcomes) : progress;
    this.publishFinalSnapshot({
      state: state === 'cancelled' ? 'cancelled' : 'undone',
      error,
      outcomes: [...this.snapshot.outcomes, ...outcomes],
    });
  }

  private createControl(): JobControl {
    const control = new JobControl(() => !this.services.network.isOnline() && this.requiresNetwork);
    control.changes.subscribe(() => {
      this.listeners.onControlChange();
      this.publishControlState();
    });
    return control;
  }

  private publishControlState(): void {
    const { pauseReason, isAdmitted } = this.control;
    const unpausedState = isAdmitted ? 'running' : 'queued';
    const activeState = pauseReason ? 'paused' : unpausedState;
    const state = this.isFinished ? this.snapshot.state : activeState;
    if (!this.isActive || (state === this.snapshot.state && pauseReason === this.snapshot.pauseReason)) {
      return;
    }
    this.speedMeter.reset();
    this.updateSnapshot({ state, pauseReason, bytesPerSecond: null });
  }

  private scheduleProgressUpdate(): void {
    if (!this.isFinished) {
      this.progressTimer ??= setTimeout(() => this.publishProgress(), PROGRESS_INTERVAL_MS);
    }
  }

  private publishProgress(): void {
    this.progressTimer = undefined;
    const { counters, outcomes, skippedUnsafe } = this.progress;
    const isRunning = this.snapshot.state === 'running';
    const haveOutcomesGrown = outcomes.length > this.snapshot.outcomes.length * OUTCOME_GROWTH_FACTOR;
    this.updateSnapshot({
      ...counters,
      ...(haveOutcomesGrown && { outcomes: [...outcomes] }),
      skippedUnsafe,
      bytesPerSecond: isRunning ? this.speedMeter.measureBytesPerSecond(counters.bytesDone) : null,
    });
    this.saveProgress();
  }

  /** Only when a file count has changed, since Resume restarts an unfinished file. */
  private saveProgress(): void {
    const { isScanning, filesDone, filesTotal, bytesDone, bytesTotal } = this.progress.counters;
    const { hasEnded, progress: savedProgress } = this.journal.header;
    if (hasEnded || isScanning) return;
    if (filesDone === savedProgress?.filesDone && filesTotal === savedProgress.filesTotal) return;
    void this.journal.saveHeader({ progress: { filesDone, filesTotal, bytesDone, bytesTotal } });
  }

  private publishFinalSnapshot(changes: Partial<TransferJob>): void {
    this.updateSnapshot({
      ...changes,
      isScanning: false,
      isUndoing: false,
      pauseReason: null,
      currentFileName: null,
      bytesPerSecond: null,
    });
    this.listeners.onControlChange();
  }

  private updateSnapshot(changes: Partial<TransferJob>): void {
    this.snapshot = { ...this.snapshot, ...changes };
    this.listeners.onSnapshotChange();
  }
}
