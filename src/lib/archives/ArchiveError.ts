import { CodedError } from '@/lib/errors/CodedError';

export type ArchiveErrorCode =
  | 'wrongPassword'
  | 'passwordRequired'
  | 'damagedArchive'
  | 'unsupportedArchive'
  | 'splitArchive'
  | 'tooManyEntries'
  | 'archiveTooLarge'
  | 'dictionaryTooLarge'
  | 'spoolFull'
  | 'engineCrashed'
  | 'engineFailed';

export class ArchiveError extends CodedError<ArchiveErrorCode> {
  override name = 'ArchiveError';
}

/** Damage that is confined to one entry. The other entries have checksums of their own and remain readable. */
export class DamagedEntryError extends ArchiveError {
  constructor(message: string) {
    super('damagedArchive', message);
  }
}
