import type { FileItem } from '@/lib/files/FileItem';
import { type FileCategory, getFileCategory } from '@/lib/files/fileTypes';
import { type NameRules, type NameViolation, splitExtension } from '@/lib/files/names';
import { sumSizes } from '@/lib/files/sumSizes';

import { formatShortDate } from './dates';
import { formatByteSize, formatCount, formatInteger, joinDetails } from './quantities';

export const VERSION_TAG_LABELS = { latest: 'Latest', older: 'Older version' };

const CATEGORY_NOUNS: Record<FileCategory, string> = {
  image: 'image',
  video: 'video',
  audio: 'audio',
  pdf: 'document',
  document: 'document',
  spreadsheet: 'spreadsheet',
  presentation: 'presentation',
  archive: 'archive',
  app: 'app',
  code: 'file',
  text: 'text',
  other: 'file',
};

/** Null for a directory, whose size a listing does not give. */
export function formatItemSize(item: FileItem): string | null {
  return item.isDir ? null : formatByteSize(item.size);
}

/** Null when a directory is among the items. */
export function formatTotalSize(items: FileItem[]): string | null {
  return items.some((item) => item.isDir) ? null : formatByteSize(sumSizes(items));
}

export function formatItemDate(item: FileItem): string | null {
  return item.modifiedAt === null ? null : formatShortDate(item.modifiedAt);
}

export function describeItemType(item: FileItem): string {
  if (item.isDir) return 'Folder';
  const extension = splitExtension(item.name).extension.slice(1).toUpperCase();
  return extension === '' ? 'File' : `${extension} ${CATEGORY_NOUNS[getFileCategory(item.name)]}`;
}

/** The name of a single item, else `3 items`. */
export function describeItems(items: { name: string }[]): string {
  const [firstItem] = items;
  return firstItem && items.length === 1 ? firstItem.name : formatCount(items.length, 'item');
}

/** `a.txt`, or `a.txt and 2 more`. */
export function summarizeNames(items: { name: string }[]): string {
  const firstName = items[0]?.name ?? '';
  return items.length > 1 ? `${firstName} and ${formatInteger(items.length - 1)} more` : firstName;
}

/** ` (Older version · Jan 5)` for a single item that is one of several versions, else the empty string. */
export function formatVersionNote([item, ...otherItems]: FileItem[]): string {
  if (!item?.versionTag || otherItems.length > 0) return '';
  return ` (${joinDetails(VERSION_TAG_LABELS[item.versionTag], formatItemDate(item))})`;
}

export function describeNameViolation(violation: NameViolation, rules: NameRules): string {
  switch (violation) {
    case 'empty':
      return 'Enter a name';
    case 'reserved':
      return 'This name is reserved';
    case 'illegalCharacter':
      return `A name can’t contain ${rules.hasFatRestrictions ? '\\ / : * ? " < > |' : '/'}`;
    case 'illegalEnding':
      return 'A name can’t end with a dot or a space';
    case 'tooLong':
      return 'This name is too long';
  }
}
