import type { BirpcReturn } from 'birpc';

import { rejectOnAbort } from '@/lib/async/rejectOnAbort';
import { VolumeError } from '@/lib/volumes/VolumeError';

import type { EnginePage, WorkerHandle } from './EnginePage';
import { unpackBatches } from './protocol/batches';
import { createSessionRpc, RemoteCallError } from './protocol/createSessionRpc';
import type { Payload } from './protocol/frames';
import type { AppFunctions, EngineFunctions, StreamRequest } from './protocol/sessionFunctions';
import type { StreamItem } from './protocol/streamItems';

type EngineRpc = BirpcReturn<EngineFunctions, Partial<AppFunctions>>;

/** The app's end of one engine worker, which reads one archive or writes one zip. */
export class EngineSession {
  private readonly worker: WorkerHandle;
  private readonly rpc: EngineRpc;
  private readonly exited: Promise<void>;
  private receivePayload?: (payload: Payload) => void;
  private resolveExited?: () => void;
  private endReason: unknown;
  private lastAppError: unknown;

  /** Aborting `signal` terminates the worker, and every call then rejects with `signal.reason`. */
  constructor(
    page: EnginePage,
    appFunctions: Partial<AppFunctions>,
    private readonly signal?: AbortSignal,
  ) {
    signal?.throwIfAborted();
    this.exited = new Promise((resolve) => (this.resolveExited = resolve));
    this.worker = page.startWorker({
      onPayload: (payload) => this.receivePayload?.(payload),
      onFailure: (error) => this.end(error),
      onExit: () => this.resolveExited?.(),
    });
    this.rpc = createSessionRpc(appFunctions, {
      post: this.worker.post,
      on: (listener) => (this.receivePayload = listener),
    });
    signal?.addEventListener('abort', this.handleAbort);
  }

  get hasEnded(): boolean {
    return this.rpc.$closed;
  }

  /** Runs the body of an app function. The engine call that its failure breaks rejects with the same error. */
  async serve<Result>(runFunction: () => Promise<Result>): Promise<Result> {
    try {
      return await runFunction();
    } catch (error) {
      this.lastAppError = error;
      throw error;
    }
  }

  async call<Result>(sendCall: (engine: EngineRpc) => Promise<Result>): Promise<Result> {
    try {
      return await sendCall(this.rpc);
    } catch (error) {
      if (this.hasEnded) throw this.endReason;
      throw error instanceof RemoteCallError ? (this.lastAppError ?? error) : error;
    }
  }

  /** Aborting `signal` ends this stream only. */
  async *readStream(request: StreamRequest, signal?: AbortSignal): AsyncGenerator<StreamItem, undefined> {
    const streamId = await rejectOnAbort(
      this.call((engine) => engine.openStream(request)),
      signal,
    );
    try {
      const items = unpackBatches(() => this.call((engine) => engine.pullBatch(streamId)));
      for (;;) {
        const { value: item } = await rejectOnAbort(items.next(), signal);
        if (!item) return;
        yield item;
      }
    } finally {
      if (!this.hasEnded) await this.rpc.closeStream.asEvent(streamId);
    }
  }

  /**
   * Resolves when the worker and its spool files are gone, and never rejects. A job must not wait for it,
   * because no message reaches the page while the activity is paused.
   */
  close(): Promise<void> {
    this.end(new VolumeError('volumeUnavailable', 'The engine session is closed'));
    return this.exited;
  }

  private readonly handleAbort = (): void => this.end(this.signal?.reason);

  private end(reason: unknown): void {
    if (this.hasEnded) return;
    this.endReason = reason;
    this.signal?.removeEventListener('abort', this.handleAbort);
    this.rpc.$close();
    this.worker.terminate();
  }
}
