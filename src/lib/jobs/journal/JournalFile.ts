import type { JournalStore } from '@/lib/storage/JournalStore';

import { JobError } from '../JobError';

/**
 * Appends lines to one file. Lines that are added during an append share the next one.
 *
 * A failed append does not reject, because a user must be able to move and delete files when internal storage is full. It
 * ends the file instead, which therefore always holds a prefix of the job's history.
 */
export class JournalFile {
  private pendingText = '';
  private lastOperation = Promise.resolve();
  private failure: JobError | null = null;

  constructor(
    private readonly store: JournalStore,
    private readonly name: string,
  ) {}

  appendLine(line: string): Promise<void> {
    if (this.pendingText === '') this.enqueueOperation(() => this.appendPendingText());
    // The newline comes first, so that a truncated line cannot corrupt the one after it.
    this.pendingText += `\n${line}`;
    return this.lastOperation;
  }

  /** Guards a step that only the journal could repair after process death. */
  assertDurable(): void {
    if (this.failure) throw this.failure;
  }

  deleteFile(): Promise<void> {
    this.enqueueOperation(() => this.store.deleteFile(this.name));
    return this.lastOperation;
  }

  private async appendPendingText(): Promise<void> {
    const text = this.pendingText;
    this.pendingText = '';
    if (!this.failure) await this.store.appendText(this.name, text);
  }

  private enqueueOperation(operation: () => Promise<void>): void {
    this.lastOperation = this.lastOperation.then(operation).catch((cause: unknown) => {
      this.failure = new JobError('journalUnwritable', `Cannot write the journal name=${this.name}`, {
        cause,
      });
    });
  }
}
