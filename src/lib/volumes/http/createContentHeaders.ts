import { getMimeType } from '@/lib/files/fileTypes';
import { getBaseName } from '@/lib/files/paths';

import type { HttpHeaders } from './HttpMessage';

/** The headers of an upload. A bucket stores the type, and serves the file with it. */
export function createContentHeaders(path: string): HttpHeaders {
  return { 'content-type': getMimeType(getBaseName(path)) ?? 'application/octet-stream' };
}
