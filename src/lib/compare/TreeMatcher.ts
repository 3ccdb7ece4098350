import { splitIntoBatches } from '@/lib/async/splitIntoBatches';
import type { FileItem } from '@/lib/files/FileItem';
import { getParentPath, getRelativePath, joinPath } from '@/lib/files/paths';
import { isDestinationInsideSource } from '@/lib/jobs/isDestinationInsideSource';
import type { VolumeError } from '@/lib/volumes/VolumeError';
import type { WalkStep } from '@/lib/volumes/walkTree';

import {
  assignSides,
  type BySide,
  type Comparison,
  type ComparisonEntry,
  type EntryStatus,
  getOtherSide,
  type Side,
  SIDES,
} from './Comparison';
import { type BatchedWork, DirectoryPair, type MatchListener } from './DirectoryPair';

interface DirectoryState {
  /** Listed, but not yet added to `pair`. */
  newItems: FileItem[];
  isComplete: boolean;
  error?: VolumeError;
  /** Unset until the directory's counterpart has been listed. */
  pair?: DirectoryPair;
}

/**
 * Turns the steps of two independent walks into entries. An item counts as missing only once the directory that
 * would hold it has been listed in full.
 */
export class TreeMatcher implements MatchListener {
  private readonly roots: Comparison['roots'];
  private readonly onEntry: (entry: ComparisonEntry) => void;
  private readonly directories: BySide<Map<string, DirectoryState>> = { A: new Map(), B: new Map() };
  private readonly hasWalkEnded: BySide<boolean> = { A: false, B: false };
  /** Each unfinished pair, with the entry that reports it as unreadable. The roots have none. */
  private readonly openPairs = new Map<DirectoryPair, ComparisonEntry | null>();
  private changedPairs = new Set<DirectoryPair>();

  constructor(roots: Comparison['roots'], onEntry: (entry: ComparisonEntry) => void) {
    this.roots = roots;
    this.onEntry = onEntry;
    this.openPair({ A: roots.A.path, B: roots.B.path }, null);
  }

  /** True once the rest of both walks lies in directories that have no counterpart. */
  isFinished(): boolean {
    return this.openPairs.size === 0;
  }

  /** A null `step` ends the walk of `side`. */
  *matchStep(side: Side, step: WalkStep | null): BatchedWork {
    this.recordStep(side, step);
    // The iteration also visits the pairs of subdirectories that it adds.
    for (const pair of this.changedPairs) yield* this.advancePair(pair);
    this.changedPairs.clear();
  }

  onPaired(items: BySide<FileItem>, parentPaths: BySide<string>): void {
    const { A, B } = items;
    const entry = this.createEntry('same', 'A', A, items, parentPaths);
    if (A.isDir && B.isDir) this.openPair({ A: A.path, B: B.path }, entry);
    else if (A.isDir || B.isDir) this.onEntry({ ...entry, status: 'different', difference: 'type' });
    else if (A.size !== B.size) this.onEntry({ ...entry, status: 'different', difference: 'size' });
    else this.onEntry(entry);
  }

  onUnpaired(side: Side, item: FileItem, parentPaths: BySide<string>): void {
    const otherSide = getOtherSide(side);
    const entry = this.createEntry(`onlyIn${side}`, side, item, assignSides(side, item, null), parentPaths);
    if (
      !item.isDir ||
      !isDestinationInsideSource([item], this.roots[otherSide], this.roots[side].nameRules)
    ) {
      this.onEntry(entry);
      return;
    }
    // An ancestor of the other root cannot be copied into it, so its children are compared with no items.
    const absentPath = joinPath(parentPaths[otherSide], item.name);
    this.getDirectory(otherSide, absentPath).isComplete = true;
    this.openPair(assignSides(side, item.path, absentPath), entry);
  }

  private recordStep(side: Side, step: WalkStep | null): void {
    if (step === null) {
      this.hasWalkEnded[side] = true;
      this.changedPairs = new Set(this.openPairs.keys());
    } else if (step.kind === 'unreadable') {
      this.markChanged(side, step.directoryPath).error = step.error;
    } else if (step.completedDirectoryPath) {
      const directory = this.markChanged(side, step.completedDirectoryPath);
      directory.newItems.push(...step.items);
      directory.isComplete = true;
    } else {
      for (const item of step.items) this.markChanged(side, getParentPath(item.path)).newItems.push(item);
    }
  }

  private *advancePair(pair: DirectoryPair): BatchedWork {
    let isComplete = true;
    for (const side of SIDES) {
      const directory = this.getDirectory(side, pair.paths[side]);
      if (directory.error) return this.reportUnreadable(pair, side, directory.error);
      isComplete &&= directory.isComplete || this.hasWalkEnded[side];
      for (const batch of splitIntoBatches(directory.newItems.splice(0))) {
        pair.addItems(side, batch);
        yield;
      }
    }
    if (!isComplete) return;
    yield* pair.finishPairing();
    this.closePair(pair);
  }

  private reportUnreadable(pair: DirectoryPair, side: Side, error: VolumeError): void {
    const entry = this.openPairs.get(pair);
    if (entry) this.onEntry({ ...entry, status: 'unreadable', failure: { side, error: error.code } });
    this.closePair(pair);
  }

  private openPair(paths: BySide<string>, entry: ComparisonEntry | null): void {
    const pair = new DirectoryPair(paths, { A: this.roots.A.nameRules, B: this.roots.B.nameRules }, this);
    for (const side of SIDES) this.getDirectory(side, paths[side]).pair = pair;
    this.openPairs.set(pair, entry);
    this.changedPairs.add(pair);
  }

  private closePair(pair: DirectoryPair): void {
    for (const side of SIDES) this.directories[side].delete(pair.paths[side]);
    this.openPairs.delete(pair);
  }

  private markChanged(side: Side, path: string): DirectoryState {
    const directory = this.getDirectory(side, path);
    if (directory.pair) this.changedPairs.add(directory.pair);
    return directory;
  }

  private getDirectory(side: Side, path: string): DirectoryState {
    let directory = this.directories[side].get(path);
    if (!directory) {
      directory = { newItems: [], isComplete: false };
      this.directories[side].set(path, directory);
    }
    return directory;
  }

  private createEntry(
    status: EntryStatus,
    side: Side,
    item: FileItem,
    items: BySide<FileItem | null>,
    parentPaths: BySide<string>,
  ): ComparisonEntry {
    const relativePath = getRelativePath(this.roots[side].path, item.path);
    return {
      key: item.isDir ? `${relativePath}/` : relativePath,
      relativePath,
      status,
      item,
      items,
      parentPaths,
    };
  }
}
