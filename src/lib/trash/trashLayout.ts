import { z } from 'zod';

import type { FileItem } from '@/lib/files/FileItem';
import { getComparisonKey, type NameRules, sanitizeName } from '@/lib/files/names';
import { getBaseName, joinPath } from '@/lib/files/paths';
import { TRASH_DIRECTORY_PATH } from '@/lib/files/visibility';
import { createId } from '@/lib/storage/createId';

import { type TrashEntry, trashEntrySchema } from './TrashEntry';

export const TRASH_FORMAT_VERSION = 1;
export const RECORD_EXTENSION = '.json';

/** Leaves out `trashPath`, which is derived. `trashName` is set only when the original name is illegal. */
export const storedEntrySchema = trashEntrySchema.omit({ trashPath: true }).extend({
  trashName: z
    .string()
    .regex(/^(?!\.\.?$)[^/]+$/)
    .optional(),
});

export type StoredEntry = z.infer<typeof storedEntrySchema>;

export function isTrashDirectoryPath(path: string, rules: NameRules): boolean {
  return getComparisonKey(path, rules) === TRASH_DIRECTORY_PATH;
}

/** The directory that holds the entry's item and nothing else. */
export function getContainerPath(entryId: string): string {
  return joinPath(TRASH_DIRECTORY_PATH, entryId);
}

export function getRecordPath(entryId: string): string {
  return getContainerPath(entryId) + RECORD_EXTENSION;
}

export function createTrashEntry(
  { volumeId, path, name, size, isDir }: FileItem,
  rules: NameRules,
): TrashEntry {
  const trashName = sanitizeName(name, isDir, rules);
  return fromStoredEntry({
    id: createId(),
    volumeId,
    originalPath: path,
    deletedAt: Date.now(),
    size,
    isDir,
    trashName,
  });
}

export function toStoredEntry({ trashPath, ...fields }: TrashEntry): StoredEntry {
  const trashName = getBaseName(trashPath);
  return trashName === getBaseName(fields.originalPath) ? fields : { ...fields, trashName };
}

export function fromStoredEntry({ trashName, ...fields }: StoredEntry): TrashEntry {
  const trashPath = joinPath(getContainerPath(fields.id), trashName ?? getBaseName(fields.originalPath));
  return { ...fields, trashPath };
}
