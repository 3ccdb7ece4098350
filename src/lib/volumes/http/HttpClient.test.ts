import { inspect } from 'node:util';

import { createFakeEnvironment } from '../../../../test/fakes/http/fakeRemotes';
import { createEmptyResponse } from '../../../../test/fakes/http/responses';
import { HttpClient } from './HttpClient';
import type { HttpRequest } from './HttpMessage';

const ORIGIN = 'https://nas.test';

function createClient(respond: (url: string, init: RequestInit) => Response | Promise<Response>) {
  const fetch = jest.fn(async (url, init) => respond(url, init));
  const environment = createFakeEnvironment(fetch);
  const client = new HttpClient(environment, async () => ({ authorization: 'Bearer token' }));

  /** Resolves to the response or to the error, so that timers can advance before the result is read. */
  function sendRequest(request: Partial<HttpRequest> = {}) {
    return client.send({ method: 'GET', origin: ORIGIN, target: '/a', ...request }).catch((error) => error);
  }

  async function sendAndRunTimers(request?: Partial<HttpRequest>) {
    const [result] = await Promise.all([sendRequest(request), jest.runAllTimersAsync()]);
    return result;
  }
  const getTargets = () => fetch.mock.calls.map(([url]) => url.replace(ORIGIN, ''));
  return { ...environment, fetch, sendRequest, sendAndRunTimers, getTargets };
}

function respondAfter(delayMs: number) {
  return () =>
    new Promise<Response>((resolve) => setTimeout(() => resolve(createEmptyResponse(200)), delayMs));
}

function neverRespond() {
  return new Promise<Response>(() => {});
}

function redirectTo(location: string) {
  return (url: string) =>
    url === `${ORIGIN}/a` ? createEmptyResponse(301, { location }) : createEmptyResponse(200);
}

beforeEach(() => jest.useFakeTimers({ now: 0, doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

describe('requests', () => {
  it('turns off cookies, automatic redirects and the cache', async () => {
    const { fetch, sendRequest } = createClient(() => createEmptyResponse(200));

    await sendRequest();

    expect(fetch.mock.calls[0][1]).toMatchObject({
      credentials: 'omit',
      redirect: 'manual',
      headers: { 'cache-control': 'no-cache, no-store' },
    });
  });

  it('sends only the bytes of a subarray', async () => {
    const { fetch, sendRequest } = createClient(() => createEmptyResponse(200));

    await sendRequest({ method: 'PUT', body: new Uint8Array(1000).subarray(0, 10) });

    expect(fetch.mock.calls[0][1].body.byteLength).toBe(10);
  });
});

describe('the timeout', () => {
  it('fails an interactive request after 20 seconds', async () => {
    const { sendAndRunTimers } = createClient(neverRespond);

    expect(await sendAndRunTimers({ isInteractive: true })).toMatchObject({ code: 'timeout' });
    expect(Date.now()).toBe(20_000);
  });

  it('allows a large body more time', async () => {
    const { sendAndRunTimers } = createClient(respondAfter(60_000));

    const response = await sendAndRunTimers({ method: 'PUT', body: new Uint8Array(5_000_000) });

    expect([response.status, response.wasRetried]).toEqual([200, false]);
  });

  it('restarts whenever a native upload reports progress', async () => {
    const { transport, sendAndRunTimers } = createClient(neverRespond);
    transport.uploadFile = ({ onProgress }) => new Promise(() => setTimeout(() => onProgress(1), 15_000));

    await sendAndRunTimers({ method: 'PUT', file: { uri: 'cache:/a' }, isInteractive: true });

    expect(Date.now()).toBe(35_000);
  });

  it('does not count the time spent queued', async () => {
    const { sendRequest, sendAndRunTimers } = createClient(respondAfter(15_000));
    Array.from({ length: 10 }, () => sendRequest());

    expect(await sendAndRunTimers()).toMatchObject({ status: 200, wasRetried: false });
  });
});

describe('the queue', () => {
  it('runs five requests per host name, whatever the port', async () => {
    const { fetch, sendRequest } = createClient(respondAfter(100));
    Array.from({ length: 8 }, (_, index) => sendRequest({ origin: `${ORIGIN}:${8000 + index}` }));

    await jest.advanceTimersByTimeAsync(50);

    expect(fetch).toHaveBeenCalledTimes(5);
    await jest.runAllTimersAsync();
  });

  it('gives the next free slot to an interactive request', async () => {
    const { sendRequest, sendAndRunTimers, getTargets } = createClient(respondAfter(100));
    Array.from({ length: 20 }, () => sendRequest());
    await jest.advanceTimersByTimeAsync(50);

    await sendAndRunTimers({ target: '/listing', isInteractive: true });

    expect(getTargets().indexOf('/listing')).toBe(5);
  });

  it('rejects an aborted queued request at once, and never sends it', async () => {
    const { sendRequest, getTargets } = createClient(respondAfter(100));
    Array.from({ length: 5 }, () => sendRequest());
    const controller = new AbortController();
    const result = sendRequest({ target: '/aborted', signal: controller.signal });

    controller.abort();

    expect(await result).toBe(controller.signal.reason);
    await jest.runAllTimersAsync();
    expect(getTargets()).not.toContain('/aborted');
  });
});

describe('retries', () => {
  it.each([
    ['status 429', () => createEmptyResponse(429), 3],
    ['status 503', () => createEmptyResponse(503), 3],
    ['a reset connection', () => Promise.reject(new Error('Connection reset')), 3],
    ['a timeout', neverRespond, 3],
    ['status 403', () => createEmptyResponse(403), 1],
    ['status 507', () => createEmptyResponse(507), 1],
    ['a Retry-After of an hour', () => createEmptyResponse(503, { 'retry-after': '3600' }), 1],
  ])('after %s, the attempt count is as expected', async (_failure, respond, expectedAttemptCount) => {
    const { fetch, sendAndRunTimers } = createClient(respond);

    await sendAndRunTimers();

    expect(fetch).toHaveBeenCalledTimes(expectedAttemptCount);
  });

  it.each(['7', new Date(7000).toUTCString()])('waits for Retry-After: %s', async (retryAfter) => {
    const { fetch, sendAndRunTimers } = createClient(() => createEmptyResponse(200));
    fetch.mockResolvedValueOnce(createEmptyResponse(429, { 'retry-after': retryAfter }));

    expect(await sendAndRunTimers()).toMatchObject({ status: 200, wasRetried: true });
    expect(Date.now()).toBe(7000);
  });
});

describe('redirects', () => {
  it.each([
    ['/b', '/b'],
    ['http://backend:8080/a/', '/a/'],
  ])('follows %s to %s on the same origin', async (location, expectedTarget) => {
    const { sendRequest, getTargets } = createClient(redirectTo(location));

    await sendRequest({ method: 'PROPFIND' });

    expect(getTargets()).toEqual(['/a', expectedTarget]);
  });

  it.each(['https://other.test/a', 'http://nas.test/a', 'https://nas.test:8443/a'])(
    'sends nothing to %s',
    async (location) => {
      const { sendRequest, getTargets } = createClient(redirectTo(location));

      expect(await sendRequest()).toMatchObject({ code: 'crossOriginRedirect' });
      expect(getTargets()).toEqual(['/a']);
    },
  );

  it.each(['PUT', 'DELETE', 'MOVE'])('does not follow a redirected %s', async (method) => {
    const { sendRequest } = createClient(redirectTo('/a/'));

    expect(await sendRequest({ method })).toMatchObject({ status: 301 });
  });

  it('ends a redirect loop', async () => {
    const { sendRequest } = createClient(redirectTo('/a'));

    expect(await sendRequest()).toMatchObject({ status: 301 });
  });
});

describe('transport errors', () => {
  it.each([
    [
      'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
      'certificate',
    ],
    ['javax.net.ssl.SSLPeerUnverifiedException: Hostname nas.test not verified', 'certificate'],
    ['javax.net.ssl.SSLHandshakeException: Chain validation failed', 'certificate'],
    ['self-signed certificate', 'certificate'],
    ['javax.net.ssl.SSLException: Unable to parse TLS packet header', 'tlsHandshake'],
    ['Unable to resolve host "certificates.test": No address associated with hostname', 'unreachable'],
    ['getaddrinfo ENOTFOUND nas.test', 'unreachable'],
    ['javax.net.ssl.SSLException: Read error: I/O error during system call, Connection reset', 'unreachable'],
  ])('translates %j to %s', async (message, expectedCode) => {
    const { sendAndRunTimers } = createClient(() =>
      Promise.reject(new TypeError('fetch failed', { cause: new Error(message) })),
    );

    expect(await sendAndRunTimers()).toMatchObject({ code: expectedCode });
  });

  it('reports offline when the network went down during the request', async () => {
    const { network, sendRequest } = createClient(() => {
      network.isOnline = () => false;
      throw new Error('Software caused connection abort');
    });

    expect(await sendRequest()).toMatchObject({ code: 'offline' });
  });

  it('keeps the Authorization header out of the error', async () => {
    const { sendAndRunTimers } = createClient(() => Promise.reject(new Error('Connection reset')));

    expect(inspect(await sendAndRunTimers(), { depth: null })).not.toContain('Bearer');
  });
});
