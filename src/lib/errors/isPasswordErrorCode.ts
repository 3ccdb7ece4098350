import type { ErrorCode } from './describeError';

/** True when the operation can succeed once the user enters the archive's password. */
export function isPasswordErrorCode(errorCode: ErrorCode | null): boolean {
  return errorCode === 'passwordRequired' || errorCode === 'wrongPassword';
}
