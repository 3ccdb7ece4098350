import http, { type ClientRequest, type IncomingMessage } from 'node:http';
import https from 'node:https';
import { pipeline } from 'node:stream/promises';
import { gunzipSync } from 'node:zlib';

import { collectBytes } from '@/lib/volumes/chunks';
import type { HttpTransport } from '@/lib/volumes/http/HttpTransport';
import type { FileContent } from '@/lib/volumes/VolumeProvider';

interface LocalFiles {
  openFile(uri: string): Promise<FileContent>;
  writeFile(uri: string, chunks: AsyncIterable<Uint8Array>): Promise<void>;
}

/** Android's HTTP stack on node:http. Node's own fetch needs WebAssembly, which `--jitless` turns off. */
export function createNodeTransport({ openFile, writeFile }: LocalFiles): HttpTransport {
  return {
    fetch: fetchWithNodeHttp,

    async uploadFile({ url, headers, fileUri, signal, onProgress }) {
      const { chunks, size } = await openFile(fileUri);
      const request = openRequest(url, {
        method: 'PUT',
        headers: { ...headers, 'content-length': size },
        signal,
      });
      const [response] = await Promise.all([
        receiveResponse(request),
        pipeline(reportProgress(chunks, onProgress), request),
      ]);
      const body = new TextDecoder().decode(await collectBytes(response));
      return { status: response.statusCode, headers: response.headers, body };
    },

    async downloadFile({ url, headers, fileUri, signal, onProgress }) {
      const response = await receiveResponse(openRequest(url, { headers, signal }).end());
      await writeFile(fileUri, reportProgress(response, onProgress));
      return { status: response.statusCode };
    },
  };
}

export async function fetchWithNodeHttp(url: string, { method, headers, body, signal }) {
  const lengthHeaders = body === undefined ? {} : { 'content-length': Buffer.byteLength(body) };
  const request = openRequest(url, { method, headers: { ...headers, ...lengthHeaders }, signal });
  return createFetchResponse(await receiveResponse(request.end(body)), method);
}

/** node:http's own `signal` option emits an unhandled socket error when it aborts a complete, unread response. */
function openRequest(url: string, { signal, ...options }: http.RequestOptions) {
  const request = (url.startsWith('https:') ? https : http).request(url, options);
  signal.addEventListener('abort', () => request.destroy(), { once: true });
  return request;
}

/** The error listener stays, because a request also emits the errors that follow its response's headers. */
function receiveResponse(request: ClientRequest) {
  return new Promise<IncomingMessage>((resolve, reject) =>
    request.on('response', resolve).on('error', reject),
  );
}

async function* reportProgress(chunks: AsyncIterable<Uint8Array>, onProgress: (byteCount: number) => void) {
  let byteCount = 0;
  for await (const chunk of chunks) {
    yield chunk;
    byteCount += chunk.length;
    onProgress(byteCount);
  }
}

/** The members of `Response` that axios reads. As on Android, gzip is decoded and its headers are removed. */
function createFetchResponse(response: IncomingMessage, method: string) {
  const headers = new Map(Object.entries(response.headers));
  const isDecoded = method !== 'HEAD' && headers.get('content-encoding') === 'gzip';
  if (isDecoded) {
    headers.delete('content-encoding');
    headers.delete('content-length');
  }
  async function arrayBuffer() {
    const bytes = await collectBytes(response);
    return (isDecoded ? new Uint8Array(gunzipSync(bytes)) : bytes).buffer;
  }
  return { status: response.statusCode, headers, arrayBuffer };
}
