import type { VolumeErrorCode } from '@/lib/volumes/VolumeError';

/** The `strerror` texts of Android's C library. Several Java APIs report only this text, not the errno name. */
const ERRNO_PATTERNS: [RegExp, VolumeErrorCode][] = [
  [/No space left on device|Quota exceeded/, 'diskFull'], // ENOSPC, EDQUOT
  [/File too large/, 'fileTooLarge'], // EFBIG
  [/Read-only file system/, 'readOnly'], // EROFS
  [/File name too long/, 'invalidName'], // ENAMETOOLONG
  [/Permission denied|Operation not permitted/, 'accessDenied'], // EACCES, EPERM
  [/Transport endpoint is not connected|No such device/, 'volumeUnavailable'], // ENOTCONN, ENODEV
  [/Missing '(READ|WRITE)' permission/, 'accessDenied'], // expo-file-system's own check
];

export function hasNativeErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

export function isActivityNotFoundError(error: unknown): boolean {
  return String(error).includes('ActivityNotFoundException');
}

/** expo-intent-launcher refuses a call until the activity of its previous call has returned a result. */
export function isActivityAlreadyStartedError(error: unknown): boolean {
  return hasNativeErrorCode(error, 'E_ACTIVITY_ALREADY_STARTED');
}

/** Undefined when the native error names no cause. */
export function findVolumeErrorCode(error: unknown): VolumeErrorCode | undefined {
  const message = String(error);
  return ERRNO_PATTERNS.find(([pattern]) => pattern.test(message))?.[1];
}
