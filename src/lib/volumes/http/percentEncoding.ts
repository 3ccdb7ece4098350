import { VolumeError } from '../VolumeError';

const DOT_SEGMENT = /(^|\/)\.\.?(\/|$)/;

/** Escapes everything but RFC 3986's unreserved characters, as SigV4 requires. */
export function encodeComponent(text: string): string {
  try {
    return encodeURIComponent(text).replace(
      /[!'()*]/g,
      (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
    );
  } catch (error) {
    if (!(error instanceof URIError)) throw error;
    throw new VolumeError('invalidName', `Unpaired surrogate in text=${JSON.stringify(text)}`);
  }
}

/** Throws `invalidName` for a dot segment: HTTP stacks resolve it, even when escaped, to another resource. */
export function encodePath(path: string): string {
  if (DOT_SEGMENT.test(path)) throw new VolumeError('invalidName', `Dot segment in path=${path}`);
  return path.split('/').map(encodeComponent).join('/');
}

/** Returns `text` unchanged when it is not valid percent-encoded UTF-8, such as `100%`. */
export function decodePercentEscapes(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch (error) {
    if (error instanceof URIError) return text;
    throw error;
  }
}
