import { waitForDuration } from '@/lib/async/waitForDuration';
import { rejectOnAbort } from '@/lib/async/rejectOnAbort';

import { VolumeError } from '../VolumeError';
import { getRedirectTarget } from './getRedirectTarget';
import { enqueueRequest } from './hostQueue';
import { translateTransportError } from './httpErrors';
import type { HttpHeaders, HttpRequest, HttpResponse } from './HttpMessage';
import { InactivityTimer } from './InactivityTimer';
import type { RemoteEnvironment } from './RemoteEnvironment';
import { RequestSender } from './RequestSender';
import { getDelayAfterError, getDelayAfterResponse } from './retryPolicy';

const MAX_REDIRECT_COUNT = 5;

/** Bypasses OkHttp's disk cache. Only for GET: S3 would store the header of a PUT with the object. */
const NO_CACHE_HEADERS = { 'cache-control': 'no-cache, no-store' };

/** Runs as each attempt leaves the queue, so that its signature or nonce count is current. */
export type AuthHeaderFactory = (request: HttpRequest) => Promise<HttpHeaders>;

/** Adds queueing, the inactivity timeout, retries and redirects to the device's HTTP stack. */
export class HttpClient {
  private readonly sender: RequestSender;

  constructor(
    private readonly environment: Pick<RemoteEnvironment, 'transport' | 'network'>,
    private readonly createAuthHeaders: AuthHeaderFactory,
  ) {
    this.sender = new RequestSender(environment.transport);
  }

  /** Resolves for any HTTP status. Rejects with a `VolumeError`, or with the reason of `request.signal`. */
  async send(request: HttpRequest): Promise<HttpResponse> {
    let response = await this.sendWithRetries(request);
    for (let redirectCount = 0; redirectCount < MAX_REDIRECT_COUNT; redirectCount += 1) {
      const target = getRedirectTarget(response);
      if (target === null) break;
      response = await this.sendWithRetries({ ...request, target });
    }
    return response;
  }

  private async sendWithRetries(request: HttpRequest): Promise<HttpResponse> {
    for (let retryCount = 0; ; retryCount += 1) {
      let delayMs: number | null;
      try {
        const response = await this.sendOnce(request, retryCount);
        delayMs = getDelayAfterResponse(response, retryCount);
        if (delayMs === null) return response;
      } catch (error) {
        delayMs = getDelayAfterError(error, request, retryCount);
        if (delayMs === null) throw error;
      }
      await waitForDuration(delayMs, request.signal);
    }
  }

  private async sendOnce(request: HttpRequest, retryCount: number): Promise<HttpResponse> {
    request.signal?.throwIfAborted();
    this.assertOnline(request);
    const timer = new InactivityTimer(request.signal);
    try {
      // An abort frees the slot of a running request, and rejects a queued one without waiting for its turn.
      const sendRequest = () => rejectOnAbort(this.transmitRequest(request, timer, retryCount), timer.signal);
      return await rejectOnAbort(enqueueRequest(request, sendRequest), timer.signal);
    } finally {
      timer.dispose();
    }
  }

  private async transmitRequest(
    request: HttpRequest,
    timer: InactivityTimer,
    retryCount: number,
  ): Promise<HttpResponse> {
    const cacheHeaders = request.method === 'GET' ? NO_CACHE_HEADERS : {};
    const headers = { ...cacheHeaders, ...request.headers, ...(await this.createAuthHeaders(request)) };
    const sentRequest = { ...request, headers };
    timer.signal.throwIfAborted();
    this.assertOnline(request);
    try {
      const response = await this.sender.send(sentRequest, timer, retryCount);
      return { ...response, request: sentRequest, wasRetried: retryCount > 0 };
    } catch (error) {
      this.assertOnline(request);
      throw translateTransportError(error, request);
    }
  }

  private assertOnline({ origin }: HttpRequest): void {
    if (!this.environment.network.isOnline())
      throw new VolumeError('offline', `No network for origin=${origin}`);
  }
}
