import { createResponseError } from './httpErrors';
import type { HttpResponse } from './HttpMessage';
import { decodePercentEscapes } from './percentEncoding';

const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);

/** A redirected write could change another resource: Apache redirects `DELETE /a` to the directory `/a/`. */
const READ_METHODS = new Set(['GET', 'HEAD', 'PROPFIND']);

/** The target to request next on the same origin, or null when `response` is final. */
export function getRedirectTarget(response: HttpResponse): string | null {
  const { method, origin, target } = response.request;
  const { location } = response.headers;
  if (!REDIRECT_STATUSES.has(response.status) || !READ_METHODS.has(method)) return null;
  if (location === undefined || !URL.canParse(location, origin + target)) return null;

  const url = new URL(location, origin + target);
  // Behind a proxy, a server names its internal origin when it adds a directory's trailing slash.
  if (decodePercentEscapes(url.pathname) === `${decodePercentEscapes(target)}/`) return `${target}/`;
  if (url.origin !== origin)
    throw createResponseError(response, 'crossOriginRedirect', `origin=${url.origin}`);
  return url.pathname + url.search;
}
