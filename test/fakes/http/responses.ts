import { createHash } from 'node:crypto';

export type RequestHandler = (request: Request) => Promise<Response>;

export interface StoredContent {
  bytes: Uint8Array<ArrayBuffer>;
  /** With its quotes. */
  etag: string;
  modifiedAt: Date;
}

export function createStoredContent(content: string | Uint8Array): StoredContent {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : new Uint8Array(content);
  return { bytes, etag: `"${createHash('md5').update(bytes).digest('hex')}"`, modifiedAt: new Date() };
}

function escapeXml(text: string) {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** One element for each defined property, with its value as escaped text. */
export function formatElements(values: Record<string, unknown>) {
  return Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `<${name}>${escapeXml(String(value))}</${name}>`)
    .join('');
}

export function createXmlResponse(xml: string, status = 200, headers = {}) {
  const body = `<?xml version="1.0" encoding="UTF-8"?>\n${xml}`;
  return new Response(body, { status, headers: { 'content-type': 'application/xml', ...headers } });
}

export function createEmptyResponse(status: number, headers = {}) {
  return new Response(null, { status, headers });
}

/** Responds to a GET or a HEAD, with support for one byte range. */
export function createContentResponse(
  request: Request,
  { bytes, etag, modifiedAt }: StoredContent,
  storedHeaders = {},
) {
  const range = /^bytes=(\d+)-(\d+)$/.exec(request.headers.get('range') ?? '');
  const start = Number(range?.[1] ?? 0);
  if (range && start >= bytes.length) return createEmptyResponse(416);

  const body = range ? bytes.subarray(start, Number(range[2]) + 1) : bytes;
  const headers = {
    ...storedHeaders,
    ...(range && { 'content-range': `bytes ${start}-${start + body.length - 1}/${bytes.length}` }),
    'content-length': String(body.length),
    'last-modified': modifiedAt.toUTCString(),
    etag,
  };
  return new Response(request.method === 'HEAD' ? null : body, { status: range ? 206 : 200, headers });
}
