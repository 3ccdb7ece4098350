import pLimit, { type LimitFunction } from 'p-limit';

import { getHost, type HttpRequest } from './HttpMessage';

/** OkHttp's limit. It queues further calls where they can be neither prioritized nor timed. */
export const MAX_REQUESTS_PER_HOST = 5;

interface HostQueue {
  limitRequests: LimitFunction;
  limitTransfers: LimitFunction;
}

/** Shared by every connection, because OkHttp counts by host name, whatever the port or account. */
const queuesByHostname = new Map<string, HostQueue>();

/**
 * Runs `sendRequest` when its host has a free slot. Transfer requests wait in a queue of their own first, so an
 * interactive request gets the next slot however many of them are pending.
 */
export function enqueueRequest<Result>(
  { origin, isInteractive }: HttpRequest,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  const { limitRequests, limitTransfers } = getHostQueue(getHost(origin).replace(/:\d+$/, ''));
  return isInteractive ? limitRequests(sendRequest) : limitTransfers(() => limitRequests(sendRequest));
}

function getHostQueue(hostname: string): HostQueue {
  const queue = queuesByHostname.get(hostname) ?? {
    limitRequests: pLimit(MAX_REQUESTS_PER_HOST),
    limitTransfers: pLimit(MAX_REQUESTS_PER_HOST),
  };
  queuesByHostname.set(hostname, queue);
  return queue;
}
