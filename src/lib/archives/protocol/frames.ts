import type { Base64Codec } from '../ArchiveEngineHost';

/** Bytes travel beside the JSON text, so that no serializer walks through them. */
export interface Payload {
  text: string;
  bytes?: Uint8Array;
}

/**
 * One message between the app and the engine page. The page runs one worker per session.
 *
 * - The app sends `open` and `close` to start and terminate a worker.
 * - The page sends `ready` once, `failed` when a worker throws, and `closed` when its spool files are deleted.
 * - `rpc` travels both ways and carries the session's calls, which the page relays without parsing.
 */
export interface Frame extends Partial<Payload> {
  kind: 'open' | 'close' | 'ready' | 'failed' | 'closed' | 'rpc';
  sessionId?: string;
}

/** The kind, the session's id and the length of the text. The text follows, then the bytes in base64. */
const HEADER = /^(\w+) (\w*) (\d+) /;

export function encodeFrame({ kind, sessionId = '', text = '', bytes }: Frame, codec: Base64Codec): string {
  return `${kind} ${sessionId} ${text.length} ${text}${bytes ? codec.encodeBase64(bytes) : ''}`;
}

export function decodeFrame(message: string, codec: Base64Codec): Required<Frame> {
  const match = HEADER.exec(message);
  if (!match) throw new SyntaxError(`A message of length=${message.length} has no frame header`);
  const [header, kind, sessionId = '', textLength] = match;
  const textEnd = header.length + Number(textLength);
  return {
    kind: kind as Frame['kind'],
    sessionId,
    text: message.slice(header.length, textEnd),
    bytes: codec.decodeBase64(message.slice(textEnd)),
  };
}
