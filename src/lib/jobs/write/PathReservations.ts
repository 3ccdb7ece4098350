import { getComparisonKey } from '@/lib/files/names';
import { listPathsFromRoot } from '@/lib/files/paths';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import { JobError } from '../JobError';

/**
 * The destination paths that one job has given to its items. The job never writes over a path that it gave to
 * another item, or that a job active at the same time has reserved.
 */
export class PathReservations {
  private readonly itemKeysByPath = new Map<string, string>();
  private readonly protectedPaths = new Set<string>();
  private readonly lockedDirectories = new Set<string>();
  private readonly concurrentReservations: Map<string, string>[] = [];
  private readonly concurrentLocks: Set<string>[] = [];

  /** Shares the reservations of the two jobs, also after the other has finished. */
  linkConcurrentJob(other: PathReservations): void {
    this.concurrentReservations.push(other.itemKeysByPath);
    other.concurrentReservations.push(this.itemKeysByPath);
    this.concurrentLocks.push(other.lockedDirectories);
    other.concurrentLocks.push(this.lockedDirectories);
  }

  reservePath(provider: VolumeProvider, path: string, itemKey: string): void {
    this.itemKeysByPath.set(getPathKey(provider, path), itemKey);
  }

  /** Prevents this job from reserving `path`. Other jobs are not affected. */
  protectPath(provider: VolumeProvider, path: string): void {
    this.protectedPaths.add(getPathKey(provider, path));
  }

  /** Keeps other jobs from renaming `path` or an ancestor, which would orphan this job's temporary files. */
  lockDirectory(provider: VolumeProvider, path: string): void {
    if (this.lockedDirectories.has(getPathKey(provider, path))) return;
    for (const lockedPath of listPathsFromRoot(path)) {
      this.lockedDirectories.add(getPathKey(provider, lockedPath));
    }
  }

  unlockDirectories(): void {
    this.lockedDirectories.clear();
  }

  assertUnlocked(provider: VolumeProvider, path: string): void {
    if (this.concurrentLocks.some((paths) => paths.has(getPathKey(provider, path)))) {
      throw new JobError('directoryInUse', `Another job writes below path=${path}`);
    }
  }

  isReservedForOtherItem(provider: VolumeProvider, path: string, itemKey: string): boolean {
    const pathKey = getPathKey(provider, path);
    return this.protectedPaths.has(pathKey) || (this.itemKeysByPath.get(pathKey) ?? itemKey) !== itemKey;
  }

  isReservedByOtherJob(provider: VolumeProvider, path: string): boolean {
    return this.concurrentReservations.some((paths) => paths.has(getPathKey(provider, path)));
  }
}

function getPathKey({ volumeId, traits }: VolumeProvider, path: string): string {
  return volumeId + getComparisonKey(path, traits);
}
