import { type BirpcReturn, createBirpc } from 'birpc';

import { CodedError } from '@/lib/errors/CodedError';

import { ArchiveError, type ArchiveErrorCode } from '../ArchiveError';
import type { Payload } from './frames';

export interface SessionPort {
  post(payload: Payload): void;
  on(listener: (payload: Payload) => void): void;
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
    serialize: serializeMessage,
    deserialize: deserializeMessage,
    onRequest(request, sendRequest) {
      // `$close` rejects only the calls that birpc has sent, and it sends each one a microtask late.
      if (this.$closed) throw new Error(`The session closed before method=${request.m} was sent`);
      return sendRequest(request).catch(throwDeserializedError);
    },
  });
}

/** A message has at most one field named `bytes`. It becomes the payload's bytes. */
function serializeMessage(message: unknown): Payload {
  let bytes: Uint8Array | undefined;
  const text = JSON.stringify(message, (key, value: unknown) => {
    if (key !== 'bytes') return value instanceof Error ? serializeError(value) : value;
    bytes = value as Uint8Array;
    return null;
  });
  return { text, bytes };
}

function deserializeMessage({ text, bytes }: Payload): unknown {
  return JSON.parse(text, (key, value: unknown) => (key === 'bytes' ? bytes : value));
}

function serializeError(error: Error): SerializedError {
  return { archiveErrorCode: error instanceof ArchiveError ? error.code : null, message: error.message };
}

function throwDeserializedError(error: Error | SerializedError): never {
  if (error instanceof Error) throw error;
  if (error.archiveErrorCode) throw new ArchiveError(error.archiveErrorCode, error.message);
  throw new RemoteCallError('engineFailed', error.message);
}
