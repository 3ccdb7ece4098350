import { VolumeError, type VolumeErrorCode } from '../VolumeError';
import type { HttpRequest, HttpResponse } from './HttpMessage';

/** The messages and codes of OkHttp, Conscrypt and Node. The first match applies. */
const TRANSPORT_ERROR_PATTERNS: [RegExp, VolumeErrorCode][] = [
  // These quote a host name, which a later pattern could match.
  [/Unable to resolve host|UnknownHost|ENOTFOUND|EAI_AGAIN|failed to connect|end of stream/i, 'unreachable'],
  [/certificate|CertPath|Trust anchor|Chain validation|SSLPeerUnverified|not verified|CERT_/i, 'certificate'],
  [
    /TLS packet header|WRONG.VERSION.NUMBER|(TLSV1|SSLV3)_ALERT|UNSUPPORTED_PROTOCOL|Handshake failed|ERR_SSL_|EPROTO/i,
    'tlsHandshake',
  ],
];

const CODES_BY_STATUS: Record<number, VolumeErrorCode> = {
  401: 'accessDenied',
  403: 'accessDenied',
  404: 'notFound',
  408: 'timeout',
  410: 'notFound',
  413: 'fileTooLarge',
  414: 'invalidName',
  423: 'locked',
  429: 'serverBusy',
  501: 'unsupported',
  503: 'serverBusy',
  507: 'diskFull',
};

/** For a request that received no complete response. */
export function translateTransportError(error: unknown, request: HttpRequest): VolumeError {
  if (error instanceof VolumeError) return error;
  const description = describeCauses(error);
  const code = TRANSPORT_ERROR_PATTERNS.find(([pattern]) => pattern.test(description))?.[1] ?? 'unreachable';
  // No `cause`: an AxiosError holds the request's Authorization header.
  return new VolumeError(code, `${describeRequest(request)} failed: ${description}`);
}

/** `code` overrides the general meaning of the response's status. */
export function createResponseError(
  { request, status }: HttpResponse,
  code?: VolumeErrorCode,
  detail = '',
): VolumeError {
  const defaultCode = CODES_BY_STATUS[status] ?? (status < 400 ? 'invalidResponse' : 'serverError');
  return new VolumeError(
    code ?? defaultCode,
    `${describeRequest(request)} returned status=${status} ${detail}`.trim(),
  );
}

function describeRequest({ method, origin, target }: HttpRequest): string {
  return `${method} ${origin}${target}`;
}

function describeCauses(error: unknown): string {
  if (typeof error !== 'object' || error === null) return String(error);
  const { code = '', message = '', cause } = error as { code?: string; message?: string; cause?: unknown };
  const description = `${code} ${message}`.trim();
  return cause ? `${description}; ${describeCauses(cause)}` : description;
}
