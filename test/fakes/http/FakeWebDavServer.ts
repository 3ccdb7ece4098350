import { getBaseName, getParentPath, isSameOrDescendantPath } from '@/lib/files/paths';

import { SHARE_LOGIN } from '../../../dev/testLogins';
import {
  createContentResponse,
  createEmptyResponse,
  createStoredContent,
  createXmlResponse,
  formatElements,
  type StoredContent,
} from './responses';

const EXPECTED_AUTHORIZATION = `Basic ${Buffer.from(`${SHARE_LOGIN.username}:${SHARE_LOGIN.secret}`).toString('base64')}`;

/** A share at `/dav` for `SHARE_LOGIN`. It responds as Apache's mod_dav does, with Basic authentication. */
export class FakeWebDavServer {
  /** Keyed by the decoded path, without a trailing slash. Null represents a directory. */
  readonly resources = new Map<string, StoredContent | null>([['/dav', null]]);

  /** `omitsDotFiles` leaves them out of listings, as nginx does. */
  constructor(private readonly options: { omitsDotFiles?: boolean } = {}) {}

  handleRequest = async (request: Request): Promise<Response> => {
    if (request.headers.get('authorization') !== EXPECTED_AUTHORIZATION) {
      return createEmptyResponse(401, { 'www-authenticate': 'Basic realm="dav"' });
    }
    const path = parsePath(request.url);
    const resource = this.resources.get(path);
    if (resource === null && !request.url.endsWith('/'))
      return createEmptyResponse(301, { location: `${request.url}/` });
    if (resource && request.url.endsWith('/')) return createEmptyResponse(404);

    if (request.method === 'PUT')
      return this.createResource(path, createStoredContent(new Uint8Array(await request.arrayBuffer())));
    if (request.method === 'MKCOL')
      return resource === null ? createEmptyResponse(405) : this.createResource(path, null);
    if (resource === undefined) return createEmptyResponse(404);
    if (request.method === 'PROPFIND') return this.findProperties(path, request.headers.get('depth') === '1');
    if (request.method === 'DELETE') return this.deleteTree(path);
    if (request.method === 'COPY' || request.method === 'MOVE') return this.copyOrMove(path, request);
    return resource ? createContentResponse(request, resource) : createEmptyResponse(404);
  };

  private createResource(path: string, resource: StoredContent | null) {
    if (this.resources.get(getParentPath(path)) !== null) return createEmptyResponse(409);
    this.resources.set(path, resource);
    return createEmptyResponse(201);
  }

  private findProperties(path: string, includesChildren: boolean) {
    const isListedChild = (childPath: string) =>
      getParentPath(childPath) === path &&
      !(this.options.omitsDotFiles && getBaseName(childPath).startsWith('.'));
    const responses = [...this.resources]
      .filter(([resourcePath]) => resourcePath === path || (includesChildren && isListedChild(resourcePath)))
      .map(([resourcePath, resource]) => formatResource(resourcePath, resource));
    return createMultistatusResponse(responses);
  }

  private deleteTree(path: string) {
    for (const [resourcePath] of this.getTree(path)) this.resources.delete(resourcePath);
    return createEmptyResponse(204);
  }

  private copyOrMove(path: string, { method, headers }: Request) {
    const newPath = parsePath(headers.get('destination'));
    if (this.resources.has(newPath) && headers.get('overwrite') === 'F') return createEmptyResponse(412);
    if (this.resources.get(getParentPath(newPath)) !== null) return createEmptyResponse(409);

    this.deleteTree(newPath);
    for (const [resourcePath, resource] of this.getTree(path)) {
      this.resources.set(newPath + resourcePath.slice(path.length), resource);
    }
    if (method === 'MOVE') this.deleteTree(path);
    return createEmptyResponse(201);
  }

  private getTree(path: string) {
    return [...this.resources].filter(([resourcePath]) => isSameOrDescendantPath(resourcePath, path));
  }
}

export function createMultistatusResponse(responses: string[]) {
  return createXmlResponse(
    `<D:multistatus xmlns:D="DAV:">\n${responses.join('\n')}\n</D:multistatus>\n`,
    207,
  );
}

export function formatResponse(href: string, ...propstats: string[]) {
  return `<D:response>${formatElements({ 'D:href': href })}${propstats.join('')}</D:response>`;
}

export function formatPropstat(properties: string, status = '200 OK') {
  return `<D:propstat><D:prop>${properties}</D:prop><D:status>HTTP/1.1 ${status}</D:status></D:propstat>`;
}

export const DIRECTORY_PROPSTAT = formatPropstat('<D:resourcetype><D:collection/></D:resourcetype>');

function formatResource(path: string, resource: StoredContent | null) {
  const href = path.split('/').map(encodeURIComponent).join('/');
  if (!resource) return formatResponse(`${href}/`, DIRECTORY_PROPSTAT);
  const properties = formatElements({
    'D:resourcetype': '',
    'D:getcontentlength': resource.bytes.length,
    'D:getlastmodified': resource.modifiedAt.toUTCString(),
  });
  return formatResponse(href, formatPropstat(properties));
}

function parsePath(url: string) {
  return decodeURIComponent(new URL(url).pathname.replace(/\/$/, ''));
}
