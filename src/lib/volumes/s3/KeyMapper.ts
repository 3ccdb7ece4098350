import { ROOT_PATH, splitPath } from '@/lib/files/paths';

import { VolumeError } from '../VolumeError';

/** U+FF0F, the full-width solidus. */
const ESCAPE_CHARACTER = '／';
/** The empty segment, `.` and `..`, which are not valid names, and whatever would collide with their escaped form. */
const ESCAPED_SEGMENT = /^／*\.{0,2}$/;
const SLASH_BEFORE_ESCAPED_SEGMENT = /\/(?=／*\.{0,2}(?:\/|$))/g;

/** Maps volume paths to object keys and back, one to one. The key `a//b` has the path `/a/／/b`. */
export class KeyMapper {
  private readonly rootPrefix: string;

  constructor(rootPath: string) {
    this.rootPrefix = getRootPrefix(rootPath);
  }

  /** The prefix of the keys below a directory, which is also the key of its marker object. */
  getPrefix(directoryPath: string): string {
    const segments = splitPath(directoryPath).map((name) => `${unescapeName(name)}/`);
    return this.rootPrefix + segments.join('');
  }

  /** Ends with a slash, or is empty, for a path that only a directory can have. */
  getKey(path: string): string {
    return this.getPrefix(path).slice(0, -1);
  }

  /** Like `getKey`, for a file about to be written. */
  getWritableKey(path: string): string {
    const key = this.getKey(path);
    if (!isFileKey(key)) throw new VolumeError('invalidName', `path=${path} maps to a directory marker`);
    return key;
  }

  getPath(keyOrPrefix: string): string {
    const relativeKey = keyOrPrefix.slice(this.rootPrefix.length);
    if (relativeKey === '') return ROOT_PATH;
    const path = `/${isFileKey(relativeKey) ? relativeKey : relativeKey.slice(0, -1)}`;
    return path.replace(SLASH_BEFORE_ESCAPED_SEGMENT, `/${ESCAPE_CHARACTER}`);
  }
}

export function getRootPrefix(rootPath: string): string {
  return splitPath(rootPath)
    .map((segment) => `${segment}/`)
    .join('');
}

export function isFileKey(key: string): boolean {
  return key !== '' && !key.endsWith('/');
}

function unescapeName(name: string): string {
  return ESCAPED_SEGMENT.test(name) ? name.replace(ESCAPE_CHARACTER, '') : name;
}
