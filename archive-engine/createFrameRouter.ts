import { decodeFrame, encodeFrame } from '@/lib/archives/protocol/frames';

export interface SessionWorker {
  post(payload: string): void;
  /** Resolves when the session's spool files are deleted. */
  terminate(): Promise<void>;
}

export interface SessionWorkerOptions {
  sessionId: string;
  onPayload(payload: string): void;
  onError(message: string): void;
}

/** The page's whole job: returns the function that routes each of the app's messages to its session's worker. */
export function createFrameRouter(
  postToApp: (message: string) => void,
  startWorker: (options: SessionWorkerOptions) => SessionWorker,
): (message: string) => void {
  const workers = new Map<string, SessionWorker>();

  function openSession(sessionId: string): void {
    const worker = startWorker({
      sessionId,
      onPayload: (payload) => postToApp(encodeFrame('rpc', sessionId, payload)),
      onError: (message) => postToApp(encodeFrame('failed', sessionId, message)),
    });
    workers.set(sessionId, worker);
  }

  async function closeSession(sessionId: string): Promise<void> {
    const worker = workers.get(sessionId);
    workers.delete(sessionId);
    try {
      await worker?.terminate();
    } finally {
      postToApp(encodeFrame('closed', sessionId));
    }
  }

  return function routeMessage(message) {
    const { kind, sessionId, payload } = decodeFrame(message);
    if (kind === 'rpc') workers.get(sessionId)?.post(payload);
    else if (kind === 'open') openSession(sessionId);
    else if (kind === 'close') void closeSession(sessionId);
  };
}
