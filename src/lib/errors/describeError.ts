import { ARCHIVE_ERROR_TEXT } from './archiveErrorText';
import { CodedError } from './CodedError';
import type { ErrorText } from './ErrorText';
import { JOB_ERROR_TEXT } from './jobErrorText';
import { VOLUME_ERROR_TEXT } from './volumeErrorText';

const ERROR_TEXT = {
  ...VOLUME_ERROR_TEXT,
  ...JOB_ERROR_TEXT,
  ...ARCHIVE_ERROR_TEXT,
  alreadyInDestination: { title: 'Already in this folder', advice: 'Open another folder first.' },
  tooLargeToOpen: { title: 'This file is over 1 GB', advice: 'Copy it to your phone first.' },
  unknown: { title: 'Something went wrong', advice: 'Try again.' },
};

export type ErrorCode = keyof typeof ERROR_TEXT;

function isErrorCode(code: unknown): code is ErrorCode {
  return typeof code === 'string' && Object.hasOwn(ERROR_TEXT, code);
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof CodedError && isErrorCode(error.code) ? error.code : 'unknown';
}

export function describeErrorCode(code: ErrorCode): ErrorText {
  return ERROR_TEXT[code];
}

/** The users' text for any thrown value. An exception's own message never reaches the screen. */
export function describeError(error: unknown): ErrorText {
  return describeErrorCode(getErrorCode(error));
}
