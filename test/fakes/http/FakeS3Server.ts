import { createHash } from 'node:crypto';

import { findSignatureError } from './findSignatureError';
import { formatListing, type ObjectVersion } from './formatListing';
import {
  createContentResponse,
  createEmptyResponse,
  createStoredContent,
  createXmlResponse,
  formatElements,
  type StoredContent,
} from './responses';

export const FAKE_BUCKET_NAME = 'photos';

const DEFAULT_OPTIONS = { isVersioned: true, region: 'us-east-1', maxPageSize: 1000, clockOffsetMs: 0 };

const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': '*',
  'access-control-allow-headers': '*, authorization',
  'access-control-expose-headers': '*',
};

interface MultipartUpload {
  key: string;
  storedHeaders: Record<string, string>;
  parts: StoredContent[];
}

/** The bucket `FAKE_BUCKET_NAME` for `CLOUD_LOGIN`, with path-style addressing. It verifies every signature. */
export class FakeS3Server {
  /** Each history is newest first. */
  readonly historiesByKey = new Map<string, ObjectVersion[]>();
  readonly uploadsById = new Map<string, MultipartUpload>();
  private readonly options: typeof DEFAULT_OPTIONS;
  private lastId = 0;

  constructor(options: Partial<typeof DEFAULT_OPTIONS> = {}) {
    this.options = { ...DEFAULT_OPTIONS, ...options };
  }

  handleRequest = async (request: Request): Promise<Response> => {
    const serverTime = Date.now() + this.options.clockOffsetMs;
    const response =
      request.method === 'OPTIONS' ? createEmptyResponse(204) : await this.routeRequest(request, serverTime);
    for (const [name, value] of Object.entries(CORS_HEADERS)) response.headers.set(name, value);
    response.headers.set('date', new Date(serverTime).toUTCString());
    return response;
  };

  /** Writes as another client would. */
  putObject(key: string, content: string | Uint8Array, overrides: Partial<ObjectVersion> = {}) {
    const { isVersioned } = this.options;
    const versionId = isVersioned ? this.createId() : 'null';
    const version = {
      ...createStoredContent(content),
      key,
      versionId,
      isDeleteMarker: false,
      storedHeaders: {},
      ...overrides,
    };
    this.historiesByKey.set(key, [version, ...(isVersioned ? this.getHistory(key) : [])]);
    return version;
  }

  /** Without `versionId`, a versioned bucket gains a delete marker. */
  deleteObject(key: string, versionId: string | null = null) {
    if (versionId === null && this.options.isVersioned) {
      this.putObject(key, '', { isDeleteMarker: true });
      return;
    }
    const history = this.getHistory(key).filter((version) => version.versionId !== (versionId ?? 'null'));
    if (history.length > 0) this.historiesByKey.set(key, history);
    else this.historiesByKey.delete(key);
  }

  private async routeRequest(request: Request, serverTime: number) {
    const { region } = this.options;
    const errorCode = findSignatureError(request, region, serverTime);
    if (errorCode === 'AuthorizationHeaderMalformed') {
      return createErrorResponse(400, errorCode, { Region: region });
    }
    if (errorCode) return createErrorResponse(403, errorCode);

    const { bucket, key, query } = parseTarget(request.url);
    if (bucket !== FAKE_BUCKET_NAME) return createErrorResponse(404, 'NoSuchBucket');
    if (key === '') return createXmlResponse(this.describeBucket(query));
    if (query.has('uploads')) return this.startUpload(key, request);

    const uploadId = query.get('uploadId');
    if (uploadId !== null && !this.uploadsById.has(uploadId)) return createErrorResponse(404, 'NoSuchUpload');
    if (request.headers.get('if-none-match') === '*' && this.getHistory(key)[0]?.isDeleteMarker === false) {
      return createErrorResponse(412, 'PreconditionFailed');
    }
    if (request.method === 'PUT') return this.handlePut(request);
    if (request.method === 'POST') return this.completeUpload(uploadId);
    if (request.method !== 'DELETE') return this.readObject(request);

    if (uploadId === null) this.deleteObject(key, query.get('versionId'));
    else this.uploadsById.delete(uploadId);
    return createEmptyResponse(204);
  }

  private describeBucket(query: URLSearchParams) {
    if (query.has('versioning')) {
      return formatResult('VersioningConfiguration', {
        Status: this.options.isVersioned ? 'Enabled' : undefined,
      });
    }
    if (!query.has('uploads')) return formatListing(this.historiesByKey, query, this.options.maxPageSize);

    const uploads = [...this.uploadsById]
      .filter(([, { key }]) => key.startsWith(query.get('prefix')))
      .map(([uploadId, { key }]) => formatResult('Upload', { Key: key, UploadId: uploadId }));
    return `<ListMultipartUploadsResult>${uploads.join('')}</ListMultipartUploadsResult>`;
  }

  private readObject(request: Request) {
    const { key, query } = parseTarget(request.url);
    const version = this.getHistory(key).find(
      ({ versionId }) => versionId === (query.get('versionId') ?? versionId),
    );
    if (!version || version.isDeleteMarker) return createErrorResponse(404, 'NoSuchKey');
    if ((request.headers.get('if-match') ?? version.etag) !== version.etag) {
      return createErrorResponse(412, 'PreconditionFailed');
    }
    return createContentResponse(request, version, version.storedHeaders);
  }

  /** Stores an object or a part, from the request's body or from the object that it copies. */
  private async handlePut(request: Request) {
    const { key, query } = parseTarget(request.url);
    const sourceResponse = request.headers.has('x-amz-copy-source')
      ? this.readObject(createSourceRequest(request))
      : null;
    if (sourceResponse && !sourceResponse.ok) return sourceResponse;

    const source = sourceResponse ?? request;
    const content = createStoredContent(new Uint8Array(await source.arrayBuffer()));
    const upload = this.uploadsById.get(query.get('uploadId'));
    if (upload) upload.parts[Number(query.get('partNumber')) - 1] = content;
    const headers = upload
      ? { etag: content.etag }
      : createVersionHeaders(this.putObject(key, content.bytes, { storedHeaders: getStoredHeaders(source) }));

    if (!sourceResponse) return createEmptyResponse(200, headers);
    return createXmlResponse(
      formatResult(upload ? 'CopyPartResult' : 'CopyObjectResult', { ETag: content.etag }),
      200,
      headers,
    );
  }

  private startUpload(key: string, request: Request) {
    const uploadId = this.createId();
    this.uploadsById.set(uploadId, { key, storedHeaders: getStoredHeaders(request), parts: [] });
    return createXmlResponse(formatResult('InitiateMultipartUploadResult', { UploadId: uploadId }));
  }

  private completeUpload(uploadId: string) {
    const { key, storedHeaders, parts } = this.uploadsById.get(uploadId);
    this.uploadsById.delete(uploadId);
    const partHashes = Buffer.from(parts.map((part) => part.etag.replaceAll('"', '')).join(''), 'hex');
    const etag = `"${createHash('md5').update(partHashes).digest('hex')}-${parts.length}"`;
    const version = this.putObject(key, Buffer.concat(parts.map((part) => part.bytes)), {
      etag,
      storedHeaders,
    });
    return createXmlResponse(
      formatResult('CompleteMultipartUploadResult', { ETag: etag }),
      200,
      createVersionHeaders(version),
    );
  }

  private getHistory(key: string) {
    return this.historiesByKey.get(key) ?? [];
  }

  /** Holds characters that need percent-encoding, as the ids of AWS can. */
  private createId() {
    this.lastId += 1;
    return `id+/${this.lastId}`;
  }
}

export function createErrorResponse(status: number, code: string, details = {}) {
  return createXmlResponse(formatResult('Error', { Code: code, ...details }), status);
}

function formatResult(name: string, values: Record<string, unknown>) {
  return `<${name}>${formatElements(values)}</${name}>`;
}

function parseTarget(url: string) {
  const { pathname, searchParams } = new URL(url);
  const [, bucket, ...keySegments] = pathname.split('/').map(decodeURIComponent);
  return { bucket, key: keySegments.join('/'), query: searchParams };
}

/** The GET that a copy request implies. */
function createSourceRequest({ url, headers }: Request) {
  const sourceHeaders = ['range', 'if-match']
    .map((name) => [name, headers.get(`x-amz-copy-source-${name}`)])
    .filter(([, value]) => value !== null);
  return new Request(new URL(headers.get('x-amz-copy-source'), url).href, {
    headers: Object.fromEntries(sourceHeaders),
  });
}

function getStoredHeaders({ headers }: Request | Response) {
  return Object.fromEntries(
    [...headers].filter(([name]) => /^(content-(type|encoding)$|cache-control$|x-amz-meta-)/.test(name)),
  );
}

function createVersionHeaders({ etag, versionId }: ObjectVersion) {
  return versionId === 'null' ? { etag } : { etag, 'x-amz-version-id': versionId };
}
