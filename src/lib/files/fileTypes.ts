import mime from 'mime';

import { isArchiveName } from '@/lib/archives/archiveNames';

import type { FileItem } from './FileItem';
import { splitExtension } from './names';

export type FileCategory =
  | 'image'
  | 'video'
  | 'audio'
  | 'pdf'
  | 'document'
  | 'spreadsheet'
  | 'presentation'
  | 'archive'
  | 'app'
  | 'code'
  | 'text'
  | 'other';

/** The first match wins. */
const MIME_TYPE_PATTERNS: [FileCategory, RegExp][] = [
  ['image', /^image\//],
  ['video', /^video\//],
  ['audio', /^audio\//],
  ['pdf', /\/pdf$/],
  ['spreadsheet', /spreadsheet|ms-excel|\/csv$/],
  ['presentation', /presentation|ms-powerpoint/],
  ['document', /wordprocessing|msword|opendocument\.text|\/rtf$|epub/],
  ['app', /android\.package-archive/],
  ['code', /javascript|json|html|\/xml$|css|yaml|x-sh$/],
  ['text', /^text\//],
];

/** Null when the name has no known extension. */
export function getMimeType(name: string): string | null {
  return mime.getType(splitExtension(name).extension);
}

export function getFileCategory(name: string): FileCategory {
  const mimeType = getMimeType(name) ?? '';
  const match = MIME_TYPE_PATTERNS.find(([, pattern]) => pattern.test(mimeType));
  if (match) return match[0];
  return isArchiveName(name) ? 'archive' : 'other';
}

/** A file that is named like an archive, or whose name has no known type. The engine detects the real format. */
export function isPossibleArchive({ isDir, name }: FileItem): boolean {
  return !isDir && ['archive', 'other'].includes(getFileCategory(name));
}
