import type { CallOptions } from '../VolumeProvider';

/** Names are in lower case. OkHttp accepts only ASCII values. */
export type HttpHeaders = Record<string, string>;

export type HttpMethod = 'GET' | 'HEAD' | 'PUT' | 'POST' | 'DELETE' | 'PROPFIND' | 'MKCOL' | 'COPY' | 'MOVE';

export interface RequestOptions extends CallOptions {
  headers?: HttpHeaders;
  body?: Uint8Array | string;
  /** Streams the request body of a PUT from this file, or the response body of a GET into it. */
  file?: { uri: string; onProgress?: (transferredByteCount: number) => void };
  /** How many bytes the server copies before it answers. Extends the timeout. */
  serverCopyByteCount?: number;
  /** Returning false cancels the download, and the response has an empty body. */
  shouldReadBody?: (head: ResponseHead) => boolean;
}

export interface HttpRequest extends RequestOptions {
  method: HttpMethod;
  origin: string;
  /** The percent-encoded path and query. */
  target: string;
}

export interface ResponseHead {
  status: number;
  headers: HttpHeaders;
}

export interface RawResponse extends ResponseHead {
  body: Uint8Array;
}

export interface HttpResponse extends RawResponse {
  /** The request as last sent: after redirects, and with its credentials. Never log it. */
  request: HttpRequest;
  /** An earlier attempt failed, and may have taken effect on the server. */
  wasRetried: boolean;
}

const textDecoder = new TextDecoder();

export function isSuccess({ status }: ResponseHead): boolean {
  return status >= 200 && status < 300;
}

export function decodeBody({ body }: RawResponse): string {
  return textDecoder.decode(body);
}

/** The value of the Host header: `origin` without its scheme. */
export function getHost(origin: string): string {
  return origin.slice(origin.indexOf('://') + 3);
}

export function pickHeaders(headers: HttpHeaders, namePattern: RegExp): HttpHeaders {
  return Object.fromEntries(Object.entries(headers).filter(([name]) => namePattern.test(name)));
}
