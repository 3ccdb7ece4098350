/**
 * One message between the app and the engine page. The page runs one worker per session.
 *
 * - The app sends `open` and `close` to start and terminate a worker.
 * - The page sends `ready` once, `failed` when a worker throws, and `closed` when its spool files are deleted.
 * - `rpc` travels both ways and carries the session's calls, which the page relays without parsing.
 */
export interface Frame {
  kind: 'open' | 'close' | 'ready' | 'failed' | 'closed' | 'rpc';
  sessionId: string;
  payload: string;
}

const SEPARATOR = ' ';

export function encodeFrame(kind: Frame['kind'], sessionId = '', payload = ''): string {
  return kind + SEPARATOR + sessionId + SEPARATOR + payload;
}

export function decodeFrame(message: string): Frame {
  const kindEnd = message.indexOf(SEPARATOR);
  const sessionIdEnd = message.indexOf(SEPARATOR, kindEnd + 1);
  return {
    kind: message.slice(0, kindEnd) as Frame['kind'],
    sessionId: message.slice(kindEnd + 1, sessionIdEnd),
    payload: message.slice(sessionIdEnd + 1),
  };
}
