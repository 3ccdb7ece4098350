import { ChangeEmitter } from '@/lib/async/ChangeEmitter';

/** Enough lookahead to keep every connection busy while the next directory is created. */
const MAX_ACTIVE_TASK_COUNT = 48;

/** The background tasks of one job, with backpressure on the operation that starts them. */
export class TaskGroup {
  private readonly changes = new ChangeEmitter();
  private readonly errors: unknown[] = [];
  private taskCount = 0;
  private idleTaskCount = 0;

  /** Resolves once `task` has started. Rejects instead when an earlier task has failed. */
  async startTask(task: () => Promise<unknown>): Promise<void> {
    await this.changes.waitUntil(() => this.taskCount - this.idleTaskCount < MAX_ACTIVE_TASK_COUNT);
    if (this.errors.length > 0) throw this.errors[0];

    this.taskCount += 1;
    void task()
      .catch((error: unknown) => this.errors.push(error))
      .finally(() => {
        this.taskCount -= 1;
        this.changes.emit();
      });
  }

  /** The calling task does not count against the limit until `promise` settles. */
  async waitWhileIdle<Result>(promise: Promise<Result>): Promise<Result> {
    this.idleTaskCount += 1;
    this.changes.emit();
    try {
      return await promise;
    } finally {
      this.idleTaskCount -= 1;
    }
  }

  /** Waits for every task, then rejects with the first failure since the previous call. */
  async drain(): Promise<void> {
    await this.changes.waitUntil(() => this.taskCount === 0);
    const errors = this.errors.splice(0);
    if (errors.length > 0) throw errors[0];
  }
}
