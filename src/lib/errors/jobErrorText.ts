import type { JobErrorCode } from '@/lib/jobs/JobError';

import type { ErrorText } from './ErrorText';

export const JOB_ERROR_TEXT: Record<JobErrorCode, ErrorText> = {
  destinationInsideSource: {
    title: 'A folder can’t be copied or moved into itself',
    advice: 'Choose a folder outside it.',
  },
  typeConflict: {
    title: 'A file and a folder have the same name',
    advice: 'Rename one of them, or choose Keep both.',
  },
  copyChanged: {
    title: 'The copy was changed or removed during the move',
    advice: 'The original is untouched. Try again.',
  },
  changedSinceRequest: {
    title: 'It has changed since you chose to delete it',
    advice: 'Check it, and delete it again if you still want to.',
  },
  notInTrash: {
    title: 'It’s no longer in the trash',
    advice: 'It has already been restored or deleted forever.',
  },
  directoryInUse: {
    title: 'Another job is still writing to this folder',
    advice: 'Let that job finish or cancel it, then try again.',
  },
  journalUnwritable: {
    title: 'The phone’s storage is too full to do this safely',
    advice: 'Free up some space on the phone and try again.',
  },
};
