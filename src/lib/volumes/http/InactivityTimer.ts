import { VolumeError } from '../VolumeError';

const REQUEST_TIMEOUT_MS = 20_000;

/** A constant, because the default abort reason captures a stack trace for every request. */
const DISPOSED_REASON = new Error('The request attempt has ended');

/** The lifetime of one request attempt. It does not run until the first `restart`, so queueing is not timed. */
export class InactivityTimer {
  /** Aborts with the caller's reason, with a `timeout` error, or on `dispose`. */
  readonly signal: AbortSignal;
  private readonly controller = new AbortController();
  private timerId: ReturnType<typeof setTimeout> | undefined;

  constructor(callerSignal: AbortSignal | undefined) {
    const { signal } = this.controller;
    this.signal = callerSignal ? AbortSignal.any([callerSignal, signal]) : signal;
  }

  restart(extraTimeoutMs = 0): void {
    clearTimeout(this.timerId);
    if (this.signal.aborted) return;
    const timeoutMs = Math.ceil(REQUEST_TIMEOUT_MS + extraTimeoutMs);
    this.timerId = setTimeout(() => {
      this.controller.abort(new VolumeError('timeout', `No progress within timeoutMs=${timeoutMs}`));
    }, timeoutMs);
  }

  /** Stops the timer and cancels a response body that was left unread. */
  dispose(): void {
    clearTimeout(this.timerId);
    this.controller.abort(DISPOSED_REASON);
  }
}
