import type { FileItem } from './FileItem';
import { splitExtension } from './names';

export const SORT_KEYS = ['name', 'size', 'date', 'type'] as const;
export const SORT_DIRECTIONS = ['asc', 'desc'] as const;

export type SortKey = (typeof SORT_KEYS)[number];
export type SortDirection = (typeof SORT_DIRECTIONS)[number];

export interface SortOrder {
  sortKey: SortKey;
  sortDir: SortDirection;
}

interface SortEntry {
  item: FileItem;
  primaryKey: string | number;
  nameKey: string;
}

const NON_ASCII_CHARACTER = /[^\u0000-\u007f]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NUMBER_PATTERN = /0*(\d+)/g;
const DIGIT_ZERO_CODE = 48;

/** Directories come first in both directions. Ties are ordered by name, then keep the listing's order. */
export function sortItems(items: FileItem[], { sortKey, sortDir }: SortOrder): FileItem[] {
  const sign = sortDir === 'asc' ? 1 : -1;

  function compareEntries(first: SortEntry, second: SortEntry): number {
    if (first.item.isDir !== second.item.isDir) return first.item.isDir ? -1 : 1;
    if (first.primaryKey !== second.primaryKey) return first.primaryKey < second.primaryKey ? -sign : sign;
    if (first.nameKey !== second.nameKey) return first.nameKey < second.nameKey ? -1 : 1;
    return 0;
  }

  return items
    .map((item) => createSortEntry(item, sortKey))
    .sort(compareEntries)
    .map((entry) => entry.item);
}

/**
 * A key whose code-unit order ignores case and accents and compares numbers by value, by prefixing each
 * number with its length. It replaces `Intl.Collator`, where each comparison crosses JNI on Android.
 */
export function createNaturalSortKey(name: string): string {
  const unaccentedName = NON_ASCII_CHARACTER.test(name)
    ? name.normalize('NFD').replace(COMBINING_MARKS, '')
    : name;
  return unaccentedName.toLowerCase().replace(NUMBER_PATTERN, prefixWithLength);
}

function prefixWithLength(_match: string, digits: string): string {
  return `0${String.fromCharCode(DIGIT_ZERO_CODE + digits.length)}${digits}`;
}

function createSortEntry(item: FileItem, sortKey: SortKey): SortEntry {
  const { stem, extension } = splitExtension(item.name, item.isDir);
  const extensionKey = extension.toLowerCase();
  // NUL sorts before a space, which puts `a.txt` before `a (2).txt`.
  const nameKey = createNaturalSortKey(`${stem}\0${extension}`);
  switch (sortKey) {
    case 'name':
      return { item, nameKey, primaryKey: nameKey };
    case 'size':
      return { item, nameKey, primaryKey: item.size };
    case 'date':
      return { item, nameKey, primaryKey: item.modifiedAt ?? 0 };
    case 'type':
      return { item, nameKey, primaryKey: extensionKey };
  }
}
