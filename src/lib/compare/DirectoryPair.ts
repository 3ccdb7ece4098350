import { MAX_BATCH_SIZE } from '@/lib/async/splitIntoBatches';
import type { FileItem } from '@/lib/files/FileItem';
import type { NameRules } from '@/lib/files/names';

import { assignSides, type BySide, getOtherSide, type Side, SIDES } from './Comparison';
import { CopyIndex } from './CopyIndex';

export interface MatchListener {
  onPaired(items: BySide<FileItem>, parentPaths: BySide<string>): void;
  onUnpaired(side: Side, item: FileItem, parentPaths: BySide<string>): void;
}

/** Work that pauses after each batch, so that its caller can yield the thread. */
export type BatchedWork = Generator<void, void>;

/** Pairs the children of two corresponding directories. */
export class DirectoryPair {
  readonly paths: BySide<string>;
  private readonly nameRules: BySide<NameRules>;
  private readonly listener: MatchListener;
  private readonly unpairedItems: BySide<Map<string, FileItem>> = { A: new Map(), B: new Map() };
  private readonly pairedItems: BySide<FileItem>[] = [];

  constructor(paths: BySide<string>, nameRules: BySide<NameRules>, listener: MatchListener) {
    this.paths = paths;
    this.nameRules = nameRules;
    this.listener = listener;
  }

  /** Pairs identical names at once, because no later item can be a closer match. */
  addItems(side: Side, items: FileItem[]): void {
    const ownItems = this.unpairedItems[side];
    const otherItems = this.unpairedItems[getOtherSide(side)];
    for (const item of items) {
      const key = getExactKey(item);
      const counterpart = otherItems.get(key);
      if (counterpart) this.pairItems(side, item, counterpart);
      else ownItems.set(key, item);
    }
  }

  /** Reports the remaining items. Both directories must have been added in full. */
  *finishPairing(): BatchedWork {
    for (const side of SIDES) {
      if (this.unpairedItems.A.size > 0 && this.unpairedItems.B.size > 0) yield* this.pairWithCopies(side);
    }
    for (const side of SIDES) {
      yield* visitInBatches(this.unpairedItems[side].values(), (item) =>
        this.listener.onUnpaired(side, item, this.paths),
      );
    }
  }

  private *pairWithCopies(side: Side): BatchedWork {
    const otherSide = getOtherSide(side);
    const copyIndex = new CopyIndex(this.nameRules[otherSide]);
    yield* visitInBatches(this.pairedItems, (items) => copyIndex.markPaired(items[otherSide]));
    yield* visitInBatches(this.unpairedItems[otherSide].values(), (item) => copyIndex.addCandidate(item));
    yield* visitInBatches(this.unpairedItems[side].values(), (item) => {
      const counterpart = copyIndex.takeCopyOf(item);
      if (!counterpart) return;
      this.unpairedItems[side].delete(getExactKey(item));
      this.pairItems(side, item, counterpart);
    });
  }

  private pairItems(side: Side, item: FileItem, counterpart: FileItem): void {
    const items = assignSides(side, item, counterpart);
    this.unpairedItems[getOtherSide(side)].delete(getExactKey(counterpart));
    this.pairedItems.push(items);
    this.listener.onPaired(items, this.paths);
  }
}

/** A bucket can hold a file and a directory of one name. */
function getExactKey(item: FileItem): string {
  return item.isDir ? `${item.name}/` : item.name;
}

function* visitInBatches<Value>(values: Iterable<Value>, visitValue: (value: Value) => void): BatchedWork {
  let visitedCount = 0;
  for (const value of values) {
    visitValue(value);
    visitedCount += 1;
    if (visitedCount % MAX_BATCH_SIZE === 0) yield;
  }
}
