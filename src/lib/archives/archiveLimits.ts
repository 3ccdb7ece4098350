import { ArchiveError } from './ArchiveError';

export const MEBIBYTE = 1024 * 1024;

export const MAX_ENTRY_COUNT = 200_000;

/** For the formats that 7-Zip reads, which are copied to a spool file first. */
export const MAX_SEVEN_ZIP_ARCHIVE_BYTE_COUNT = 32 * 1024 * MEBIBYTE;

/** Twice the dictionary of 7-Zip's Ultra level. The decoder holds all of it in memory. */
export const MAX_DICTIONARY_BYTE_COUNT = 512 * MEBIBYTE;

/** Extraction and spool files leave this much of a disk free. */
export const FREE_SPACE_RESERVE_BYTE_COUNT = 32 * MEBIBYTE;

export function assertEntryCount(entryCount: number): void {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new ArchiveError('tooManyEntries', `entryCount=${entryCount} exceeds ${MAX_ENTRY_COUNT}`);
  }
}
