import { ArchiveError } from '@/lib/archives/ArchiveError';
import { CodedError } from '@/lib/errors/CodedError';

/** Decoders reject bad input with plain errors. A coded error comes from the source or a limit, and is kept. */
export function toArchiveError(error: unknown): CodedError {
  return error instanceof CodedError ? error : new ArchiveError('damagedArchive', String(error));
}
