import { isConnectivityError, VolumeError } from '@/lib/volumes/VolumeError';

import type { JobDependencies } from '../JobDependencies';
import type { Journal } from '../journal/Journal';
import { MAX_PROBE_DELAY_MS } from '../runtime/ReachabilityProbe';
import { recoverJournal } from './recoverJournal';
import { isWriteResolved } from './recoverWrite';

/** How long the user waits for a cleanup. A slower one continues in the background. */
export const CLEANUP_TIMEOUT_MS = 3000;
/** After this long, a volume that is still unavailable counts as removed. */
const MAX_JOURNAL_AGE_MS = 90 * 24 * 60 * 60 * 1000;

/**
 * Recovers the journals of jobs that are not running, and deletes those of jobs that have ended. A journal whose
 * volume is unreachable stays queued, and stays on disk for the next startup.
 */
export class CleanupQueue {
  private readonly waitingJournals = new Set<Journal>();
  private readonly runningAttempts = new Map<Journal, Promise<void>>();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: JobDependencies) {}

  /** Resolves after one attempt, whatever its result. */
  cleanUp(journal: Journal): Promise<void> {
    this.waitingJournals.delete(journal);
    const attempt = this.recoverAndDelete(journal)
      .catch((error: unknown) => this.scheduleRetry(journal, error))
      .finally(() => this.runningAttempts.delete(journal));
    this.runningAttempts.set(journal, attempt);
    return attempt;
  }

  retryAll(): void {
    clearTimeout(this.retryTimer);
    for (const journal of [...this.waitingJournals]) void this.cleanUp(journal);
  }

  /** Removes `journal` from the queue, once no attempt uses it, so that a job can run with it. */
  async removeJournal(journal: Journal): Promise<void> {
    while (this.runningAttempts.has(journal)) await this.runningAttempts.get(journal);
    this.waitingJournals.delete(journal);
    if (this.waitingJournals.size === 0) clearTimeout(this.retryTimer);
  }

  private async recoverAndDelete(journal: Journal): Promise<void> {
    const { getProvider, network, trash } = this.dependencies;
    await recoverJournal(journal, {
      trash,
      getProvider(volumeId) {
        const provider = getProvider(volumeId);
        if (!provider.traits.requiresNetwork || network.isOnline()) return provider;
        throw new VolumeError('offline', `Cannot clean up volumeId=${volumeId} without a network`);
      },
    });
    if (journal.header.hasEnded) await journal.file.deleteFile();
  }

  private async scheduleRetry(journal: Journal, error: unknown): Promise<void> {
    const { jobId } = journal.header;
    if (!(error instanceof VolumeError)) console.warn(`Cannot clean up after jobId=${jobId}`, error);
    if (isJournalExpired(journal)) return journal.file.deleteFile();

    this.waitingJournals.add(journal);
    if (!isConnectivityError(error) || !this.dependencies.network.isOnline()) return;
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => this.retryAll(), MAX_PROBE_DELAY_MS);
  }
}

/** A journal that may refer to a user's file under a backup name never expires. */
function isJournalExpired(journal: Journal): boolean {
  const { hasEnded, createdAt } = journal.header;
  if (!hasEnded || Date.now() - createdAt <= MAX_JOURNAL_AGE_MS) return false;
  return journal.getRecords('write').every((record) => !record.backupPath || isWriteResolved(record));
}
