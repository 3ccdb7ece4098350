import type { HttpTransport } from '@/lib/volumes/http/HttpTransport';
import { readHeaders } from '@/lib/volumes/http/RequestSender';

export interface FetchTransportOptions {
  fetch: typeof fetch;
  /** `uri` comes from a volume's `getLocalUri`. */
  readFile(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Replaces the content of an existing file. */
  writeFile(uri: string, bytes: Uint8Array): Promise<void>;
}

/**
 * An `HttpTransport` for the browser preview and Jest. Unlike Android's, it holds each file in memory, and
 * `downloadFile` decodes whatever `fetch` decodes.
 */
export function createFetchTransport({ fetch, readFile, writeFile }: FetchTransportOptions): HttpTransport {
  return {
    async fetch(url, init) {
      const response = await fetch(url, init);
      // A browser hides the Location of a manual redirect. For PROPFIND, it adds a directory's trailing slash.
      const isDirectoryRedirect = response.type === 'opaqueredirect' && init?.method === 'PROPFIND';
      return isDirectoryRedirect ? Response.redirect(`${String(url)}/`, 301) : response;
    },

    async uploadFile({ url, headers, fileUri, signal, onProgress }) {
      const body = await readFile(fileUri);
      const response = await fetch(url, { method: 'PUT', headers, body, signal, credentials: 'omit' });
      onProgress(body.length);
      return { status: response.status, headers: readHeaders(response), body: await response.text() };
    },

    async downloadFile({ url, headers, fileUri, signal, onProgress }) {
      const response = await fetch(url, { headers, signal, credentials: 'omit' });
      if (response.ok) {
        const bytes = new Uint8Array(await response.arrayBuffer());
        await writeFile(fileUri, bytes);
        onProgress(bytes.length);
      }
      return { status: response.status };
    },
  };
}
