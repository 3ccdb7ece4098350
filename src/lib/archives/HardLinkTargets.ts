import type { ArchiveEntry } from './ArchiveEntry';
import { normalizeEntryPath } from './entrySafety';

/** Finds what a hard link refers to: the latest earlier file whose name is the link's target. */
export class HardLinkTargets<Target> {
  private readonly targets = new Map<string, Target>();

  add(segments: string[], target: Target): void {
    this.targets.set(segments.join('/'), target);
  }

  find({ linkTarget = '' }: ArchiveEntry): Target | undefined {
    const segments = normalizeEntryPath(linkTarget);
    return segments ? this.targets.get(segments.join('/')) : undefined;
  }
}
