import type { FileItem } from '@/lib/files/FileItem';
import { getComparisonKey } from '@/lib/files/names';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import type { OperationContext } from '../OperationContext';
import { BatchVerifier } from './BatchVerifier';

/** A directory that a job writes into, with the children that it had when the job opened it. */
export class DestinationDirectory {
  readonly verifier: BatchVerifier;
  /** The cache of `openDirectoryPath`, keyed by `getNameKey`. */
  readonly openedSubdirectories = new Map<string, DestinationDirectory>();
  private readonly childrenByKey = new Map<string, FileItem>();
  private readonly pauseSignal: AbortSignal;

  /** Starts with no children, which is right for a directory that the job has just created. */
  constructor(
    context: OperationContext,
    readonly provider: VolumeProvider,
    readonly path: string,
  ) {
    this.verifier = new BatchVerifier(context, provider, path);
    this.pauseSignal = context.control.nextPauseSignal;
  }

  static async openExisting(
    context: OperationContext,
    provider: VolumeProvider,
    path: string,
  ): Promise<DestinationDirectory> {
    const directory = new DestinationDirectory(context, provider, path);
    const children = await provider.list(path);
    for (const child of children) {
      directory.addChild(child.name, child);
      await context.control.waitUntilRunnable();
    }
    directory.verifier.rowCount = children.length;
    return directory;
  }

  get isListingStale(): boolean {
    return this.pauseSignal.aborted;
  }

  getNameKey(name: string): string {
    return getComparisonKey(name, this.provider.traits);
  }

  addChild(name: string, child: FileItem): void {
    if (child.versionTag !== 'older') this.childrenByKey.set(this.getNameKey(name), child);
  }

  findChild(name: string): FileItem | undefined {
    return this.childrenByKey.get(this.getNameKey(name));
  }
}
