import { CodedError } from '@/lib/errors/CodedError';

export type JobErrorCode = 'destinationInsideSource' | 'typeConflict' | 'copyChanged' | 'journalUnwritable';

export class JobError extends CodedError<JobErrorCode> {
  override name = 'JobError';
}
