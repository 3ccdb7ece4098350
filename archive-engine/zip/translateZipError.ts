import {
  type Entry,
  ERR_ENCRYPTED_CENTRAL_DIRECTORY,
  ERR_INVALID_PASSWORD,
  ERR_SPLIT_ZIP_FILE,
  ERR_UNSUPPORTED_COMPRESSION,
  ERR_UNSUPPORTED_ENCRYPTION,
} from '@zip.js/zip.js';

import { ArchiveError, DamagedEntryError } from '@/lib/archives/ArchiveError';
import { CodedError } from '@/lib/errors/CodedError';

const UNSUPPORTED_MESSAGES = [
  ERR_ENCRYPTED_CENTRAL_DIRECTORY,
  ERR_UNSUPPORTED_COMPRESSION,
  ERR_UNSUPPORTED_ENCRYPTION,
];

/** Translates a failure of zip.js while it read `zipEntry`, or the central directory when that is omitted. */
export function translateZipError(error: unknown, zipEntry?: Entry): CodedError {
  if (error instanceof CodedError) return error;
  const message = error instanceof Error ? error.message : String(error);
  if (message === ERR_SPLIT_ZIP_FILE) return new ArchiveError('splitArchive', message);
  if (UNSUPPORTED_MESSAGES.includes(message)) return new ArchiveError('unsupportedArchive', message);
  if (!zipEntry) return new ArchiveError('damagedArchive', message);

  const entryMessage = `Entry name=${zipEntry.filename}: ${message}`;
  // ZipCrypto accepts 1 in 256 wrong passwords, which then appear as invalid data.
  const isWrongPassword = message === ERR_INVALID_PASSWORD || (zipEntry.encrypted && zipEntry.zipCrypto);
  return isWrongPassword
    ? new ArchiveError('wrongPassword', entryMessage)
    : new DamagedEntryError(entryMessage);
}
