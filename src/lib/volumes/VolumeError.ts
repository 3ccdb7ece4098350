import { CodedError } from '@/lib/errors/CodedError';

export type VolumeErrorCode =
  | 'notFound'
  | 'alreadyExists'
  | 'notEmpty'
  | 'invalidName'
  | 'accessDenied'
  | 'readOnly'
  | 'locked'
  | 'grantRevoked'
  | 'volumeUnavailable'
  | 'diskFull'
  | 'fileTooLarge'
  | 'sizeMismatch'
  | 'sourceChanged'
  | 'unsupported'
  | 'io'
  | 'offline'
  | 'unreachable'
  | 'timeout'
  | 'serverBusy'
  | 'certificate'
  | 'tlsHandshake'
  | 'crossOriginRedirect'
  | 'clockSkew'
  | 'secretMissing'
  | 'containerNotFound'
  | 'notWebDav'
  | 'notS3'
  | 'invalidResponse'
  | 'serverError';

export class VolumeError extends CodedError<VolumeErrorCode> {
  override name = 'VolumeError';
}

export function hasVolumeErrorCode(error: unknown, ...codes: VolumeErrorCode[]): boolean {
  return error instanceof VolumeError && codes.includes(error.code);
}

/** True for a failure that pauses a job instead of failing it. */
export function isConnectivityError(error: unknown): boolean {
  return hasVolumeErrorCode(error, 'offline', 'unreachable', 'timeout', 'serverBusy');
}
