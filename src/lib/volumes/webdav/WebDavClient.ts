import { splitPath } from '@/lib/files/paths';

import { HttpClient } from '../http/HttpClient';
import { createResponseError } from '../http/httpErrors';
import {
  decodeBody,
  type HttpMethod,
  type HttpResponse,
  isSuccess,
  type RequestOptions,
} from '../http/HttpMessage';
import { encodePath } from '../http/percentEncoding';
import type { RemoteAccount, RemoteEnvironment } from '../http/RemoteEnvironment';
import type { VolumeError, VolumeErrorCode } from '../VolumeError';
import type { CallOptions } from '../VolumeProvider';
import { isChildOf, parseHref, parseMultistatus, type WebDavResource } from './parseMultistatus';
import { WebDavAuthenticator } from './WebDavAuthenticator';

/** Servers redirect or refuse a directory URL without its trailing slash, so every request needs the kind. */
export interface ResourceAddress {
  path: string;
  isDir: boolean;
}

export interface PropfindResult {
  resource: WebDavResource;
  children: WebDavResource[];
}

const PROPFIND_BODY =
  '<?xml version="1.0" encoding="utf-8"?><D:propfind xmlns:D="DAV:"><D:prop>' +
  '<D:resourcetype/><D:getcontentlength/><D:getlastmodified/></D:prop></D:propfind>';

/** Excludes 424, which only says that another member failed. */
const FAILURE_STATUS_LINE = /HTTP\/[\d.]+ (?!424)([45]\d\d)/;

/** Where a status means more than it does in plain HTTP. 409 reports a missing parent. */
const CODES_BY_METHOD: Partial<Record<HttpMethod, Record<number, VolumeErrorCode>>> = {
  PROPFIND: { 400: 'notWebDav', 405: 'notWebDav', 501: 'notWebDav' },
  GET: { 416: 'sourceChanged' },
  PUT: { 405: 'readOnly', 409: 'notFound' },
  MKCOL: { 405: 'readOnly', 409: 'notFound' },
  DELETE: { 405: 'readOnly' },
  COPY: { 405: 'unsupported', 409: 'notFound', 412: 'alreadyExists' },
  MOVE: { 405: 'readOnly', 409: 'notFound', 412: 'alreadyExists' },
};

/** Sends WebDAV requests to one share. Paths are relative to the volume's root. */
export class WebDavClient {
  private readonly authenticator: WebDavAuthenticator;
  private readonly httpClient: HttpClient;
  private readonly origin: string;
  private readonly rootSegments: string[];

  constructor(account: RemoteAccount, environment: RemoteEnvironment) {
    this.authenticator = new WebDavAuthenticator(account);
    this.httpClient = new HttpClient(environment, (request) => this.authenticator.createHeaders(request));
    this.origin = account.endpoint;
    this.rootSegments = splitPath(`${account.container}/${account.rootPath}`);
  }

  /** Resolves for any HTTP status. */
  async send(method: HttpMethod, address: ResourceAddress, options?: RequestOptions): Promise<HttpResponse> {
    const request = { ...options, method, origin: this.origin, target: this.getTarget(address) };
    const response = await this.httpClient.send(request);
    return this.authenticator.acceptChallenge(response) ? this.httpClient.send(request) : response;
  }

  /** Rejects unless the request succeeded in full. */
  async sendOrThrow(
    method: HttpMethod,
    address: ResourceAddress,
    options?: RequestOptions,
  ): Promise<HttpResponse> {
    const response = await this.send(method, address, options);
    if (!isCompleteSuccess(response)) throw createWebDavError(response);
    return response;
  }

  /** Never overwrites: with `Overwrite: T`, a server deletes the destination first, even a directory. */
  sendToDestination(
    method: 'COPY' | 'MOVE',
    source: ResourceAddress,
    newPath: string,
    options?: RequestOptions,
  ): Promise<HttpResponse> {
    const destination = this.origin + this.getTarget({ path: newPath, isDir: source.isDir });
    return this.send(method, source, { ...options, headers: { destination, overwrite: 'F' } });
  }

  /** Null when nothing exists at `address`. At depth 0, `children` is empty. */
  async findProperties(
    address: ResourceAddress,
    depth: 0 | 1,
    options?: CallOptions,
  ): Promise<PropfindResult | null> {
    const headers = { depth: String(depth), 'content-type': 'application/xml; charset=utf-8' };
    const response = await this.send('PROPFIND', address, { ...options, headers, body: PROPFIND_BODY });
    if (response.status === 404) return null;
    if (!isSuccess(response)) throw createWebDavError(response);

    const resources = await parseMultistatus(decodeBody(response));
    if (resources.length === 0) return null;
    const resource = findRequestedResource(resources, parseHref(response.request.target));
    if (!resource) {
      throw createResponseError(response, 'invalidResponse', 'without the requested resource');
    }
    return { resource, children: resources.filter((child) => child !== resource) };
  }

  private getTarget({ path, isDir }: ResourceAddress): string {
    const segments = [...this.rootSegments, ...splitPath(path), ...(isDir ? [''] : [])];
    return encodePath(`/${segments.join('/')}`);
  }
}

/** A 207 in response to a write lists the members on which it failed. */
export function isCompleteSuccess(response: HttpResponse): boolean {
  return isSuccess(response) && response.status !== 207;
}

export function createWebDavError(response: HttpResponse): VolumeError {
  const status = getFailureStatus(response);
  return createResponseError({ ...response, status }, CODES_BY_METHOD[response.request.method]?.[status]);
}

/** For a 207, the first failure in its body, or 500 when the body names none. */
function getFailureStatus(response: HttpResponse): number {
  if (response.status !== 207) return response.status;
  const statusText = FAILURE_STATUS_LINE.exec(decodeBody(response))?.[1];
  return Number(statusText ?? 500);
}

/**
 * The requested resource is the only one at the smallest depth. Its href need not equal the request's path: a
 * proxy can rewrite the prefix, and a server can change the case or the Unicode form.
 */
function findRequestedResource(
  resources: WebDavResource[],
  requestedSegments: string[],
): WebDavResource | undefined {
  const minDepth = resources.reduce((depth, { segments }) => Math.min(depth, segments.length), Infinity);
  const [candidate, ...siblings] = resources.filter(({ segments }) => segments.length === minDepth);
  if (!candidate || siblings.length > 0) return undefined;
  const isOnlyChild = requestedSegments.length > 0 && isChildOf(candidate, requestedSegments);
  return isOnlyChild ? undefined : candidate;
}
