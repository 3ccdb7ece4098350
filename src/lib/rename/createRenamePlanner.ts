import { type FileItem, getItemKey } from '@/lib/files/FileItem';
import {
  findNameViolation,
  getComparisonKey,
  type NameRules,
  type NameViolation,
  splitExtension,
} from '@/lib/files/names';
import { getParentPath, joinPath, ROOT_PATH } from '@/lib/files/paths';
import { isAppInternalItem } from '@/lib/files/visibility';
import type { RenameRequest } from '@/lib/jobs/JobRequest';

import { compileRenameRule } from './compileRenameRule';
import type { RenameRule } from './RenameRule';

/** `nameTaken`: an item that keeps its name has it. `duplicate`: the rule gives it to several items. */
export type RenameProblem = NameViolation | 'nameTaken' | 'duplicate';

export interface RenameRow {
  item: FileItem;
  newName: string;
  isChanged: boolean;
  problem: RenameProblem | null;
}

export interface RenamePlan {
  /** In the order of `items`. */
  rows: RenameRow[];
  changedCount: number;
  problemCount: number;
  /** Null while a row has a problem or no name changes. */
  request: RenameRequest | null;
}

export interface RenameScope {
  /** All in one directory, in the order in which they are numbered. */
  items: FileItem[];
  /** The whole listing of that directory, hidden items included. */
  directoryItems: FileItem[];
  nameRules: NameRules;
}

/** Does the work that no rule affects once, and returns the function to call on each keystroke. */
export function createRenamePlanner({
  items,
  directoryItems,
  nameRules,
}: RenameScope): (rule: RenameRule) => RenamePlan {
  const getNameKey = (name: string) => getComparisonKey(name, nameRules);
  const directoryPath = getParentPath(items[0]?.path ?? ROOT_PATH);
  const sources = items.map((item) => ({ item, parts: splitExtension(item.name, item.isDir) }));
  const selectedItemKeys = new Set(items.map(getItemKey));
  const otherItems = directoryItems.filter((item) => !selectedItemKeys.has(getItemKey(item)));
  const otherNameKeys = new Set(otherItems.map((item) => getNameKey(item.name)));

  function findViolation(stem: string, name: string): NameViolation | null {
    if (stem.trim() === '') return 'empty';
    if (isAppInternalItem({ path: joinPath(directoryPath, name) })) return 'reserved';
    return findNameViolation(name, nameRules);
  }

  function flagCollisions(rows: RenameRow[]): void {
    const rowsByNameKey = new Map<string, RenameRow>();
    for (const row of rows) {
      const nameKey = getNameKey(row.newName);
      const earlierRow = rowsByNameKey.get(nameKey);
      if (row.isChanged && otherNameKeys.has(nameKey)) row.problem ??= 'nameTaken';
      if (earlierRow) {
        flagCollision(row, earlierRow);
        flagCollision(earlierRow, row);
      } else {
        rowsByNameKey.set(nameKey, row);
      }
    }
  }

  return function planRename(rule) {
    const transformName = compileRenameRule(rule, items.length);
    const rows = sources.map(({ item, parts }, index): RenameRow => {
      const { stem, extension } = transformName(parts, item.isDir, index);
      const newName = stem + extension;
      const isChanged = newName !== item.name;
      return { item, newName, isChanged, problem: isChanged ? findViolation(stem, newName) : null };
    });
    flagCollisions(rows);
    return summarizeRows(rows);
  };
}

function flagCollision(row: RenameRow, collidingRow: RenameRow): void {
  if (row.isChanged) row.problem ??= collidingRow.isChanged ? 'duplicate' : 'nameTaken';
}

function summarizeRows(rows: RenameRow[]): RenamePlan {
  const renames = rows.filter((row) => row.isChanged).map(({ item, newName }) => ({ item, newName }));
  const problemCount = rows.filter((row) => row.problem !== null).length;
  const canRun = renames.length > 0 && problemCount === 0;
  return {
    rows,
    changedCount: renames.length,
    problemCount,
    request: canRun ? { op: 'rename', renames } : null,
  };
}
