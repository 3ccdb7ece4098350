import type { FileItem } from '@/lib/files/FileItem';
import { createUniqueName, getComparisonKey, type NameRules, sanitizeName } from '@/lib/files/names';

/**
 * Finds the item of a directory that has the name a copy would get there: sanitized, numbered by "keep both" when
 * taken, and in any letter case where the volume ignores case.
 */
export class CopyIndex {
  private readonly nameRules: NameRules;
  private readonly pairedKeys = new Set<string>();
  private readonly candidatesByKey = new Map<string, FileItem>();

  constructor(nameRules: NameRules) {
    this.nameRules = nameRules;
  }

  addCandidate(item: FileItem): void {
    this.candidatesByKey.set(getComparisonKey(item.name, this.nameRules), item);
  }

  markPaired(item: FileItem): void {
    this.pairedKeys.add(getComparisonKey(item.name, this.nameRules));
  }

  /** Returns each candidate at most once. Colliding names are numbered in no fixed order, so size decides. */
  takeCopyOf(source: FileItem): FileItem | undefined {
    const firstCandidate = this.findCandidate(source, () => true);
    if (!firstCandidate) return undefined;

    const copy = this.findCandidate(source, ({ size }) => size === source.size) ?? firstCandidate;
    this.markPaired(copy);
    return copy;
  }

  private findCandidate(
    { name, isDir }: FileItem,
    isMatch: (candidate: FileItem) => boolean,
  ): FileItem | undefined {
    const copyName = createUniqueName(sanitizeName(name, isDir, this.nameRules), isDir, (candidateName) => {
      const key = getComparisonKey(candidateName, this.nameRules);
      const candidate = this.candidatesByKey.get(key);
      return this.pairedKeys.has(key) || (candidate !== undefined && !isMatch(candidate));
    });
    return this.candidatesByKey.get(getComparisonKey(copyName, this.nameRules));
  }
}
