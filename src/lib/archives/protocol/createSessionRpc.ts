import { type BirpcReturn, createBirpc } from 'birpc';

import { CodedError } from '@/lib/errors/CodedError';

import { ArchiveError, type ArchiveErrorCode } from '../ArchiveError';

export interface SessionPort {
  post(payload: string): void;
  on(listener: (payload: string) => void): void;
}

interface SerializedError {
  /** Null for any error other than an `ArchiveError`. */
  archiveErrorCode: ArchiveErrorCode | null;
  message: string;
}

/** A function on the other side threw something other than an `ArchiveError`. */
export class RemoteCallError extends CodedError<'engineFailed'> {
  override name = 'RemoteCallError';
}

/** One end of a session. Calls have no timeout, because a paused job leaves them pending. */
export function createSessionRpc<Remote extends object, Local extends object>(
  localFunctions: Local,
  port: SessionPort,
): BirpcReturn<Remote, Local> {
  return createBirpc<Remote, Local>(localFunctions, {
    ...port,
    timeout: -1,
    serialize: (message) => JSON.stringify(message, replaceError),
    deserialize: JSON.parse,
    onRequest: (request, sendRequest) => sendRequest(request).catch(throwDeserializedError),
  });
}

function replaceError(_key: string, value: unknown): unknown {
  if (!(value instanceof Error)) return value;
  const archiveErrorCode = value instanceof ArchiveError ? value.code : null;
  return { archiveErrorCode, message: value.message } satisfies SerializedError;
}

function throwDeserializedError(error: Error | SerializedError): never {
  if (error instanceof Error) throw error;
  if (error.archiveErrorCode) throw new ArchiveError(error.archiveErrorCode, error.message);
  throw new RemoteCallError('engineFailed', error.message);
}
