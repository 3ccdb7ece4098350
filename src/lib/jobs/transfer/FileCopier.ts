import type { NonEmptyArray } from '@/lib/files/groupItems';

import type { OperationContext } from '../OperationContext';
import type { AliasGuard } from './AliasGuard';
import { copyFile } from './copyFile';
import type { CopyOptions, Transfer } from './Transfer';

/** Decides how the versions of each source path reach the destination, and starts their copies. */
export class FileCopier {
  private isDestinationVersioned: boolean | undefined;

  constructor(
    private readonly context: OperationContext,
    private readonly options: CopyOptions,
    private readonly aliasGuard: AliasGuard | null,
  ) {}

  /** `versions` share one source path. Their copies continue in `context.tasks`. */
  async startCopying(versions: NonEmptyArray<Transfer>): Promise<void> {
    const { context } = this;
    await context.control.waitUntilRunnable();
    const [newest] = versions.sort(compareNewestFirst);
    if (await this.aliasGuard?.skipOwnFile(newest)) return;

    if (await this.shouldKeepHistory(versions)) {
      return context.tasks.startTask(() => this.copyAsHistory(versions.reverse()));
    }
    // The newest goes first and takes the name. The others then get keep-both names.
    for (const transfer of versions) {
      await context.tasks.startTask(() => copyFile(context, transfer, this.options));
    }
  }

  /** Stops at a failure, since a retry must not put an older version on top of a newer one. */
  private async copyAsHistory(oldestFirst: Transfer[]): Promise<void> {
    for (const transfer of oldestFirst) {
      const previousVersion = this.context.journal.findLastCommittedWrite(transfer.source.path);
      if (!(await copyFile(this.context, transfer, this.options, previousVersion))) return;
    }
  }

  private async shouldKeepHistory(versions: NonEmptyArray<Transfer>): Promise<boolean> {
    const [{ source, directory }] = versions;
    if (versions.length === 1 && !this.context.journal.findLastCommittedWrite(source.path)) return false;
    this.isDestinationVersioned ??= (await directory.provider.isVersioningEnabled?.()) ?? false;
    return this.isDestinationVersioned;
  }
}

/** The sort is stable, so versions with equal dates keep the order of their listing. */
function compareNewestFirst({ source: first }: Transfer, { source: second }: Transfer): number {
  const tagOrder = Number(first.versionTag === 'older') - Number(second.versionTag === 'older');
  return tagOrder || (second.modifiedAt ?? 0) - (first.modifiedAt ?? 0);
}
