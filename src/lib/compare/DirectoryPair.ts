import { splitIntoBatches } from '@/lib/async/splitIntoBatches';
import type { FileItem } from '@/lib/files/FileItem';
import { createUniqueName, getComparisonKey, type NameRules, sanitizeName } from '@/lib/files/names';

import { assignSides, type BySide, getOtherSide, type Side, SIDES } from './Comparison';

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
      if (this.unpairedItems[side].size === 0) continue;
      yield* visitInBatches(this.unpairedItems[side].values(), (item) =>
        this.listener.onUnpaired(side, item, this.paths),
      );
    }
  }

  /**
   * Pairs each item of `side` with the item that has the name its copy would get on the other side: sanitized,
   * numbered by "keep both" when taken, and in any case where that volume ignores case.
   */
  private *pairWithCopies(side: Side): BatchedWork {
    const otherSide = getOtherSide(side);
    const rules = this.nameRules[otherSide];
    const getKey = (name: string) => getComparisonKey(name, rules);
    const takenKeys = new Set<string>();
    const candidates = new Map<string, FileItem>();
    const isTaken = (name: string) => takenKeys.has(getKey(name));

    yield* visitInBatches(this.pairedItems, (items) => takenKeys.add(getKey(items[otherSide].name)));
    yield* visitInBatches(this.unpairedItems[otherSide].values(), (item) =>
      candidates.set(getKey(item.name), item),
    );
    yield* visitInBatches(this.unpairedItems[side].values(), (item) => {
      const copyKey = getKey(
        createUniqueName(sanitizeName(item.name, item.isDir, rules), item.isDir, isTaken),
      );
      const counterpart = candidates.get(copyKey);
      if (!counterpart) return;
      takenKeys.add(copyKey);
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
  for (const batch of splitIntoBatches([...values])) {
    batch.forEach(visitValue);
    yield;
  }
}
