import { hasVolumeErrorCode } from '../VolumeError';
import type { HttpRequest, ResponseHead } from './HttpMessage';

const BACKOFF_DELAYS_MS = [250, 1000];
const RETRYABLE_STATUSES = new Set([408, 429, 500, 502, 503, 504]);
/** A longer Retry-After ends the request, so that its job pauses visibly. */
const MAX_RETRY_AFTER_MS = 30_000;

/** Null when the failed attempt is final. */
export function getDelayAfterError(error: unknown, request: HttpRequest, retryCount: number): number | null {
  // The user has waited one timeout already, and the pane offers Retry.
  const isRetryableTimeout = hasVolumeErrorCode(error, 'timeout') && !request.isInteractive;
  if (!isRetryableTimeout && !hasVolumeErrorCode(error, 'unreachable')) return null;
  return BACKOFF_DELAYS_MS[retryCount] ?? null;
}

/** Null when the response is final. */
export function getDelayAfterResponse({ status, headers }: ResponseHead, retryCount: number): number | null {
  const backoffDelayMs = BACKOFF_DELAYS_MS[retryCount];
  if (backoffDelayMs === undefined || !RETRYABLE_STATUSES.has(status)) return null;
  const retryAfterMs = parseRetryAfter(headers['retry-after'] ?? '0');
  return retryAfterMs > MAX_RETRY_AFTER_MS ? null : Math.max(backoffDelayMs, retryAfterMs);
}

/** The header holds either seconds or a date. */
function parseRetryAfter(value: string): number {
  const delayMs = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
  return Number.isNaN(delayMs) ? 0 : delayMs;
}
