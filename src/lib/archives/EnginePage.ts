import { createId } from '@/lib/storage/createId';

import type { ArchiveEngineHost, EngineChannel } from './ArchiveEngineHost';
import { ArchiveError } from './ArchiveError';
import { decodeFrame, encodeFrame, type Frame, type Payload } from './protocol/frames';

export interface WorkerListener {
  onPayload(payload: Payload): void;
  onFailure(error: ArchiveError): void;
  /** The worker no longer exists, after `terminate` or a crash of the page. */
  onExit(): void;
}

export interface WorkerHandle {
  post(payload: Payload): void;
  terminate(): void;
}

/** The app's handle on the engine page, which it keeps mounted for as long as a worker exists. */
export class EnginePage {
  private readonly listeners = new Map<string, WorkerListener>();
  private channel: EngineChannel | null = null;
  /** Messages that wait for the page to load. Null while the page is ready. */
  private queuedMessages: string[] | null = [];

  constructor(readonly host: ArchiveEngineHost) {}

  startWorker(listener: WorkerListener): WorkerHandle {
    const sessionId = createId();
    this.listeners.set(sessionId, listener);
    this.channel ??= this.host.start({
      onMessage: (message) => this.receiveMessage(message),
      onCrash: () => this.handleCrash(),
    });

    const sendWhileRunning = (frame: Frame): void => {
      if (this.listeners.has(sessionId)) this.sendMessage(encodeFrame({ ...frame, sessionId }, this.host));
    };
    sendWhileRunning({ kind: 'open' });
    return {
      post: (payload) => sendWhileRunning({ kind: 'rpc', ...payload }),
      terminate: () => sendWhileRunning({ kind: 'close' }),
    };
  }

  private sendMessage(message: string): void {
    if (this.queuedMessages) this.queuedMessages.push(message);
    else this.channel?.postMessage(message);
  }

  private receiveMessage(message: string): void {
    const { kind, sessionId, ...payload } = decodeFrame(message, this.host);
    const listener = this.listeners.get(sessionId);
    if (kind === 'rpc') listener?.onPayload(payload);
    else if (kind === 'ready') this.flushQueuedMessages();
    else if (kind === 'failed') listener?.onFailure(new ArchiveError('engineFailed', payload.text));
    else if (kind === 'closed') this.removeWorker(sessionId);
  }

  private flushQueuedMessages(): void {
    const messages = this.queuedMessages ?? [];
    this.queuedMessages = null;
    for (const message of messages) this.sendMessage(message);
  }

  private handleCrash(): void {
    for (const [sessionId, listener] of [...this.listeners]) {
      this.removeWorker(sessionId);
      listener.onFailure(new ArchiveError('engineCrashed', `The page of sessionId=${sessionId} exited`));
    }
  }

  private removeWorker(sessionId: string): void {
    this.listeners.get(sessionId)?.onExit();
    this.listeners.delete(sessionId);
    if (this.listeners.size > 0) return;
    this.channel?.close();
    this.channel = null;
    this.queuedMessages = [];
  }
}
