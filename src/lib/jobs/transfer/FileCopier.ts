import type { NonEmptyArray } from '@/lib/files/groupItems';
import { getParentPath } from '@/lib/files/paths';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import type { OperationContext } from '../OperationContext';
import { getReference, runItem } from '../runItem';
import type { DestinationDirectory } from '../write/DestinationDirectory';
import { copyFile } from './copyFile';
import { isDirectoryAlias } from './isDirectoryAlias';
import type { CopyOptions, Transfer } from './Transfer';

/** Decides how the versions of each source path reach the destination, and starts their copies. */
export class FileCopier {
  private readonly aliasResults = new Map<DestinationDirectory, boolean>();
  private isDestinationVersioned: boolean | undefined;

  constructor(
    private readonly context: OperationContext,
    private readonly sourceProvider: VolumeProvider,
    private readonly options: CopyOptions,
  ) {}

  /** `versions` share one source path. Their copies go on in `context.tasks`. */
  async startCopying(versions: NonEmptyArray<Transfer>): Promise<void> {
    const { context } = this;
    await context.control.waitUntilRunnable();
    const [newest] = versions.sort(compareNewestFirst);

    await runItem(context, newest.source, async () => {
      if (await this.wouldMoveOntoItself(newest)) {
        const reference = getReference(newest.source);
        context.progress.addOutcome({ ...reference, kind: 'skipped', reason: 'alreadyInDestination' });
      } else if (await this.shouldKeepHistory(versions)) {
        await context.tasks.startTask(() => this.copyAsHistory(versions.reverse()));
      } else {
        // The newest goes first and takes the name. The others then get keep-both names.
        for (const transfer of versions) {
          await context.tasks.startTask(() => copyFile(context, transfer, this.options));
        }
      }
    });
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

  private async wouldMoveOntoItself({ source, directory, name, conflictPolicy }: Transfer): Promise<boolean> {
    if (!this.options.deletesSources || conflictPolicy !== 'overwrite') return false;
    if (source.volumeId === directory.provider.volumeId || directory.findChild(name)?.size !== source.size) {
      return false;
    }
    const isAlias =
      this.aliasResults.get(directory) ??
      (await isDirectoryAlias(this.context, directory, this.sourceProvider, getParentPath(source.path)));
    this.aliasResults.set(directory, isAlias);
    return isAlias;
  }
}

/** The sort is stable, so versions with equal dates keep the order of their listing. */
function compareNewestFirst({ source: first }: Transfer, { source: second }: Transfer): number {
  const tagOrder = Number(first.versionTag === 'older') - Number(second.versionTag === 'older');
  return tagOrder || (second.modifiedAt ?? 0) - (first.modifiedAt ?? 0);
}
