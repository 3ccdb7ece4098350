import { Axios, type AxiosRequestConfig } from 'axios';

import type { HttpHeaders, HttpRequest, RawResponse, ResponseHead } from './HttpMessage';
import type { HttpTransport } from './HttpTransport';
import type { InactivityTimer } from './InactivityTimer';

/** A buffered body reports no progress, so its timeout allows for this rate. Each retry allows a quarter of it. */
const MIN_TRANSFER_BYTES_PER_MS = 64;
const MIN_SERVER_COPY_BYTES_PER_MS = 4000;
/** Assumed for a response without Content-Length, such as a long listing. */
const UNKNOWN_BODY_BYTE_COUNT = 4 * 1024 * 1024;

type ObservedRequestInit = RequestInit & { onResponse: (response: Response) => void };
type ResponseBody = Pick<Response, 'status' | 'arrayBuffer'>;

/** Performs one request attempt: buffered through axios, or streamed by the transport's file tasks. */
export class RequestSender {
  private readonly axiosInstance: Axios;

  constructor(private readonly transport: HttpTransport) {
    this.axiosInstance = createAxiosInstance(transport);
  }

  send(request: HttpRequest, timer: InactivityTimer, retryCount: number): Promise<RawResponse> {
    return request.file
      ? this.transferFile(request, request.file.uri, timer)
      : this.sendBuffered(request, timer, MIN_TRANSFER_BYTES_PER_MS / 4 ** retryCount);
  }

  private sendBuffered(
    request: HttpRequest,
    timer: InactivityTimer,
    bytesPerMs: number,
  ): Promise<RawResponse> {
    const { method, headers, body, shouldReadBody } = request;
    timer.restart((body?.length ?? 0) / bytesPerMs + getServerCopyTimeoutMs(request));

    return new Promise((resolve, reject) => {
      let head: ResponseHead;
      function onResponse(response: Response): void {
        head = { status: response.status, headers: readHeaders(response) };
        if (shouldReadBody?.(head) === false) resolve({ ...head, body: new Uint8Array() });
        else if (method !== 'HEAD') timer.restart(getBodyByteCount(head) / bytesPerMs);
      }
      const url = request.origin + request.target;
      this.axiosInstance
        .request<ArrayBuffer>({
          url,
          method,
          headers,
          data: body,
          signal: timer.signal,
          fetchOptions: { onResponse },
        })
        .then(({ data }) => resolve({ ...head, body: new Uint8Array(data) }), reject);
    });
  }

  private async transferFile(
    request: HttpRequest,
    fileUri: string,
    timer: InactivityTimer,
  ): Promise<RawResponse> {
    function onProgress(transferredByteCount: number): void {
      // After the last byte of an upload, the server may copy the file into place before it answers.
      const isUploadComplete = transferredByteCount === request.serverCopyByteCount;
      timer.restart(isUploadComplete ? getServerCopyTimeoutMs(request) : 0);
      request.file?.onProgress?.(transferredByteCount);
    }
    const url = request.origin + request.target;
    const transfer = { url, headers: request.headers ?? {}, fileUri, signal: timer.signal, onProgress };

    timer.restart();
    if (request.method === 'PUT') {
      const response = await this.transport.uploadFile(transfer);
      return { ...response, body: new TextEncoder().encode(response.body) };
    }
    const { status } = await this.transport.downloadFile(transfer);
    return { status, headers: {}, body: new Uint8Array() };
  }
}

export function readHeaders(response: Response): HttpHeaders {
  const headers: HttpHeaders = {};
  response.headers.forEach((value, name) => {
    headers[name] = value;
  });
  return headers;
}

function getBodyByteCount({ headers }: ResponseHead): number {
  return Number(headers['content-length'] ?? UNKNOWN_BODY_BYTE_COUNT);
}

function getServerCopyTimeoutMs({ serverCopyByteCount = 0 }: HttpRequest): number {
  return serverCopyByteCount / MIN_SERVER_COPY_BYTES_PER_MS;
}

function createAxiosInstance(transport: HttpTransport): Axios {
  // axios drops `withCredentials` on Android, and OkHttp would follow a redirected PUT with a GET.
  async function fetchWithoutCookies(url: string, init: ObservedRequestInit): Promise<ResponseBody> {
    const { method, headers, body, signal, onResponse } = init;
    const response = await transport.fetch(url, {
      method,
      headers,
      body,
      signal,
      credentials: 'omit',
      redirect: 'manual',
    });
    onResponse(response);
    // `onResponse` has read the headers. Copying them again would be a third of axios's cost per request.
    return { status: response.status, arrayBuffer: () => response.arrayBuffer() };
  }
  // axios documents null as "pass the URL and options to fetch directly", but its types omit it. React Native's
  // Request would copy every body.
  const env = {
    fetch: fetchWithoutCookies,
    Request: null,
    Response: null,
  } as unknown as AxiosRequestConfig['env'];

  // Unlike `axios.create`, this has none of axios's defaults: its request transform would send the whole backing
  // buffer of a subarray, and merging its headers would add half to the cost of each request.
  return new Axios({
    adapter: 'fetch',
    env,
    responseType: 'arraybuffer',
    validateStatus: null,
  });
}
