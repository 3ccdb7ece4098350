import type { Base64Codec } from '@/lib/archives/ArchiveEngineHost';
import { decodeFrame, encodeFrame, type Frame, type Payload } from '@/lib/archives/protocol/frames';

export interface SessionWorker {
  post(payload: Payload): void;
  /** Resolves when the session's spool files are deleted. */
  terminate(): Promise<void>;
}

export interface SessionWorkerOptions {
  sessionId: string;
  onPayload(payload: Payload): void;
  onError(message: string): void;
}

export interface FrameRouterOptions {
  codec: Base64Codec;
  postToApp(message: string): void;
  startWorker(options: SessionWorkerOptions): SessionWorker;
}

export interface FrameRouter {
  routeMessage(message: string): void;
  reportReady(): void;
}

/** Connects the app to each session's worker. Base64 is converted here, in parallel with the workers' codecs. */
export function createFrameRouter({ codec, postToApp, startWorker }: FrameRouterOptions): FrameRouter {
  const workers = new Map<string, SessionWorker>();
  const sendFrame = (frame: Frame): void => postToApp(encodeFrame(frame, codec));

  function openSession(sessionId: string): void {
    const worker = startWorker({
      sessionId,
      onPayload: (payload) => sendFrame({ kind: 'rpc', sessionId, ...payload }),
      onError: (text) => sendFrame({ kind: 'failed', sessionId, text }),
    });
    workers.set(sessionId, worker);
  }

  async function closeSession(sessionId: string): Promise<void> {
    const worker = workers.get(sessionId);
    workers.delete(sessionId);
    try {
      await worker?.terminate();
    } finally {
      sendFrame({ kind: 'closed', sessionId });
    }
  }

  return {
    routeMessage(message) {
      const { kind, sessionId, ...payload } = decodeFrame(message, codec);
      if (kind === 'rpc') workers.get(sessionId)?.post(payload);
      else if (kind === 'open') openSession(sessionId);
      else if (kind === 'close') void closeSession(sessionId);
    },
    reportReady: () => sendFrame({ kind: 'ready' }),
  };
}
