import { CodedError } from '@/lib/errors/CodedError';

export type JobErrorCode =
  | 'destinationInsideSource'
  | 'typeConflict'
  | 'copyChanged'
  | 'changedSinceRequest'
  | 'notInTrash'
  | 'directoryInUse'
  | 'journalUnwritable';

export class JobError extends CodedError<JobErrorCode> {
  override name = 'JobError';
}
