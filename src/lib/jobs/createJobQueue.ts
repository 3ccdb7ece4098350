import { ChangeEmitter } from '@/lib/async/ChangeEmitter';
import { waitWithTimeout } from '@/lib/async/waitWithTimeout';

import { admitJobs } from './admitJobs';
import { assertValidRequest } from './assertValidRequest';
import { Job } from './Job';
import type { JobDependencies } from './JobDependencies';
import type { JobQueue } from './JobQueue';
import type { JobSecrets } from './JobRequest';
import type { Journal } from './journal/Journal';
import { copyRecords, createJournal, getJournalName, loadJournals } from './journal/openJournals';
import { CLEANUP_TIMEOUT_MS, CleanupQueue } from './recovery/CleanupQueue';
import type { TransferJob } from './TransferJob';
import { getRemainingUndoMs } from './undoWindow';

export function createJobQueue(dependencies: JobDependencies): JobQueue {
  const { getProvider, journalStore, network, trash } = dependencies;
  const cleanupQueue = new CleanupQueue(dependencies);
  const changes = new ChangeEmitter();
  const jobsById = new Map<string, Job>();
  let snapshots: TransferJob[] = [];
  let recovery: Promise<void> | undefined;

  function publishSnapshots(): void {
    snapshots = Array.from(jobsById.values(), (job) => job.snapshot);
    snapshots.sort((first, second) => first.createdAt - second.createdAt);
    changes.emit();
  }

  function addJob(journal: Journal, secrets: JobSecrets = {}, prepareJournal = async () => {}): Job {
    const listeners = {
      onControlChange: () => admitJobs([...jobsById.values()]),
      onSnapshotChange: publishSnapshots,
    };
    const job = new Job(journal, { ...dependencies, cleanupQueue }, listeners);
    for (const otherJob of jobsById.values()) {
      if (!otherJob.isFinished) job.reservations.linkConcurrentJob(otherJob.reservations);
    }
    const { request } = journal.header;
    if (request.op === 'restore') trash.exemptFromPurge(request.entries);
    jobsById.set(job.snapshot.id, job);
    // Serializing a large request counts against the job's first time slice, which has just begun.
    void job.run(secrets, prepareJournal());
    return job;
  }

  function startJob(job: Job): string {
    job.control.resumeJob();
    publishSnapshots();
    return job.snapshot.id;
  }

  async function recoverJobs(): Promise<void> {
    const isInUse = (name: string) => [...jobsById.keys()].some((jobId) => getJournalName(jobId) === name);
    const journals = await loadJournals(journalStore, isInUse);
    const cleanups = journals.map((journal) => cleanupQueue.cleanUp(journal));
    for (const journal of journals) {
      if (!journal.header.hasEnded) addJob(journal).control.pauseJob('interrupted');
    }
    await waitWithTimeout(Promise.all(cleanups), CLEANUP_TIMEOUT_MS);
  }

  async function transferJournal(failedJournal: Journal, journal: Journal): Promise<void> {
    await cleanupQueue.removeJournal(failedJournal);
    await copyRecords(failedJournal, journal);
    await failedJournal.file.deleteFile();
  }

  network.subscribe(() => {
    for (const job of jobsById.values()) {
      if (job.isActive) job.control.handleNetworkChange();
    }
    cleanupQueue.retryAll();
  });

  return {
    getJobs: () => snapshots,
    subscribe: (listener) => changes.subscribe(listener),
    recoverInterruptedJobs: () => (recovery ??= recoverJobs()),

    enqueueJob(request, secrets) {
      assertValidRequest(request, getProvider);
      // Android sends no event when a card is reinserted.
      cleanupQueue.retryAll();
      const journal = createJournal(journalStore, request);
      return startJob(addJob(journal, secrets, () => journal.saveHeader()));
    },

    async waitUntilFinished(jobId) {
      const job = jobsById.get(jobId);
      if (!job) throw new RangeError(`No job with jobId=${jobId}`);
      await changes.waitUntil(() => job.isFinished);
      return job.snapshot;
    },

    pauseJob(jobId) {
      const job = jobsById.get(jobId);
      if (job && !job.isFinished) job.control.pauseJob('user');
    },

    resumeJob(jobId) {
      const job = jobsById.get(jobId);
      if (job?.snapshot.pauseReason) job.control.resumeJob();
    },

    cancelJob(jobId) {
      const job = jobsById.get(jobId);
      if (job?.isActive) job.control.cancelJob();
    },

    retryJob(jobId, secrets) {
      const failedJob = jobsById.get(jobId);
      if (failedJob?.snapshot.state !== 'failed') return jobId;
      jobsById.delete(jobId);
      const { request, requestedAt } = failedJob.journal.header;
      const journal = createJournal(journalStore, request, requestedAt);
      return startJob(addJob(journal, secrets, () => transferJournal(failedJob.journal, journal)));
    },

    async undoJob(jobId) {
      const job = jobsById.get(jobId);
      if (job && getRemainingUndoMs(job.snapshot, Date.now()) > 0) await job.undo();
    },

    clearFinished() {
      for (const [jobId, job] of jobsById) {
        if (!job.isActive) jobsById.delete(jobId);
      }
      publishSnapshots();
    },
  };
}
