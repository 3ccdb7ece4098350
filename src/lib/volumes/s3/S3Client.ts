import { HttpClient } from '../http/HttpClient';
import {
  decodeBody,
  getHost,
  type HttpHeaders,
  type HttpMethod,
  type HttpRequest,
  type HttpResponse,
  isSuccess,
  pickHeaders,
  type RequestOptions,
} from '../http/HttpMessage';
import { encodeComponent, encodePath } from '../http/percentEncoding';
import type { RemoteAccount, RemoteEnvironment } from '../http/RemoteEnvironment';
import { getRootName, parseXml, type XmlContent } from '../http/xml';
import { hasVolumeErrorCode, VolumeError } from '../VolumeError';
import type { CallOptions } from '../VolumeProvider';
import { getRootPrefix } from './KeyMapper';
import { getRegionalOrigin, guessRegion } from './regions';
import { formatTimestamp, RequestSigner } from './RequestSigner';
import { createS3Error, parseFailure } from './s3Errors';

export type Query = Record<string, string | undefined>;

export interface S3RequestOptions extends RequestOptions {
  /** Parameters whose value is undefined are left out. */
  query?: Query;
}

/** Proxies rewrite the other headers, which would invalidate the signature. */
const SIGNED_HEADER_NAME = /^(x-amz-|content-type$)/;
/** One for the region and one for the clock. */
const MAX_CORRECTION_COUNT = 2;
/** Servers tolerate 15 minutes. */
const MAX_CLOCK_SKEW_MS = 5 * 60_000;

/** Sends signed requests to one bucket, and learns its addressing, region and clock from the responses. */
export class S3Client {
  readonly bucket: string;
  /** False once the server has answered `If-None-Match` with NotImplemented. */
  acceptsConditionalWrites = true;
  private readonly httpClient: HttpClient;
  private readonly signer = new RequestSigner();
  private readonly pathStylePrefix: string;
  /** What precedes a key in a request's path: empty for virtual-host addressing, and null until that is known. */
  private bucketPrefix: string | null;
  private origin: string;
  private region: string;
  private clockOffsetMs = 0;

  constructor(
    private readonly account: RemoteAccount,
    environment: RemoteEnvironment,
  ) {
    const { origin, hostname, pathname } = new URL(account.endpoint);
    this.bucket = account.container;
    this.httpClient = new HttpClient(environment, (request) => this.createAuthHeaders(request));
    this.pathStylePrefix = `${pathname.replace(/\/$/, '')}/${encodeComponent(this.bucket)}`;
    this.bucketPrefix = hostname.startsWith(`${this.bucket}.`) ? null : this.pathStylePrefix;
    this.origin = origin;
    this.region = guessRegion(origin);
  }

  /** The empty key addresses the bucket. Rejects unless the status is 2xx. */
  async send(method: HttpMethod, key: string, options: S3RequestOptions = {}): Promise<HttpResponse> {
    this.bucketPrefix ??= await this.detectBucketPrefix(options);
    const response = await this.sendWithCorrections(
      method,
      createTarget(this.bucketPrefix, key, options.query),
      options,
    );
    if (!isSuccess(response)) throw createS3Error(response);
    return response;
  }

  /** Deletes an object, or the version or multipart upload that `query` names. */
  async deleteIfPresent(key: string, query: Query, options?: CallOptions): Promise<void> {
    try {
      await this.send('DELETE', key, { ...options, query });
    } catch (error) {
      if (!hasVolumeErrorCode(error, 'notFound')) throw error;
    }
  }

  private async sendWithCorrections(
    method: HttpMethod,
    target: string,
    options: RequestOptions,
  ): Promise<HttpResponse> {
    // axios would add a form Content-Type, which is then not signed.
    const hasBody = method === 'PUT' || method === 'POST';
    const headers = hasBody
      ? { 'content-type': 'application/octet-stream', ...options.headers }
      : options.headers;
    for (let correctionCount = 0; ; correctionCount += 1) {
      const { origin, region, clockOffsetMs } = this;
      const response = await this.httpClient.send({ ...options, method, origin, target, headers });
      if (isSuccess(response) || correctionCount === MAX_CORRECTION_COUNT) return response;

      this.adoptServerSettings(response);
      if (this.region === region && this.clockOffsetMs === clockOffsetMs) return response;
    }
  }

  private adoptServerSettings(response: HttpResponse): void {
    const { region } = parseFailure(response);
    if (region !== null && region !== this.region) {
      this.region = region;
      this.origin = getRegionalOrigin(this.origin, region);
    }
    const clockOffsetMs = Date.parse(response.headers.date ?? '') - Date.now();
    if (Math.abs(clockOffsetMs - this.clockOffsetMs) > MAX_CLOCK_SKEW_MS) this.clockOffsetMs = clockOffsetMs;
  }

  /** `files.example.com` is either the virtual host of the bucket `files`, or a server that holds that bucket. */
  private async detectBucketPrefix({ signal, isInteractive }: CallOptions): Promise<string> {
    const query = { 'list-type': '2', 'max-keys': '1', prefix: getRootPrefix(this.account.rootPath) };
    const failures: HttpResponse[] = [];
    for (const bucketPrefix of ['', this.pathStylePrefix]) {
      const response = await this.sendWithCorrections('GET', createTarget(bucketPrefix, '', query), {
        signal,
        isInteractive,
      });
      if (getRootName(decodeBody(response)) === 'ListBucketResult') return bucketPrefix;
      if (!isSuccess(response)) failures.push(response);
    }
    throw failures[0]
      ? createS3Error(failures[0])
      : new VolumeError('invalidResponse', `No listing at origin=${this.origin}`);
  }

  private async createAuthHeaders({
    method,
    origin,
    target,
    headers = {},
  }: HttpRequest): Promise<HttpHeaders> {
    const credentials = {
      accessKey: this.account.username,
      secretKey: await this.account.getSecret(),
      region: this.region,
    };
    // Hermes hashes at 3 MB/s, so the payload is not signed.
    const authHeaders = {
      'x-amz-content-sha256': 'UNSIGNED-PAYLOAD',
      'x-amz-date': formatTimestamp(Date.now() + this.clockOffsetMs),
    };
    const signedHeaders = {
      ...pickHeaders(headers, SIGNED_HEADER_NAME),
      ...authHeaders,
      host: getHost(origin),
    };
    const authorization = this.signer.createAuthorization(
      { method, target, headers: signedHeaders },
      credentials,
    );
    return { ...authHeaders, authorization };
  }
}

/** A copy or a multipart completion sends status 200 first, and reports a later failure in the body. */
export function parseResult(response: HttpResponse, rootName: string): XmlContent {
  const xml = decodeBody(response);
  if (getRootName(xml) === 'Error') throw createS3Error(response);
  return parseXml(xml, rootName);
}

/** Built in SigV4's canonical form, so that the bytes sent are the bytes signed. */
function createTarget(bucketPrefix: string, key: string, query: Query = {}): string {
  const path = key === '' ? bucketPrefix || '/' : `${bucketPrefix}/${encodePath(key)}`;
  const parameters = Object.keys(query)
    .sort()
    .flatMap((name) => (query[name] === undefined ? [] : `${name}=${encodeComponent(query[name])}`));
  return parameters.length === 0 ? path : `${path}?${parameters.join('&')}`;
}
