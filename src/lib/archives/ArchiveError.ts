import { CodedError } from '@/lib/errors/CodedError';

export type ArchiveErrorCode =
  'wrongPassword' | 'passwordRequired' | 'damagedArchive' | 'unsupportedArchive' | 'engineCrashed';

export class ArchiveError extends CodedError<ArchiveErrorCode> {
  override name = 'ArchiveError';
}
