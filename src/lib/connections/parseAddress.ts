import { decodePercentEscapes } from '@/lib/volumes/http/percentEncoding';

export interface Address {
  origin: string;
  hostname: string;
  /** The decoded segments of the address's path. */
  segments: string[];
}

export type AddressViolation = 'empty' | 'smb' | 'unsupportedScheme' | 'malformed' | 'hasCredentials';

const SCHEME = /^([a-z][a-z\d+.-]*):\/\//i;
/** `https:/host` and `http//host` would otherwise parse as a host that is named after the scheme. */
const MISTYPED_SCHEME = /^https?[:/]/i;

/** What replaces each accepted scheme. Only a typed `http://` is unencrypted. */
const URL_PREFIXES = new Map([
  ['', 'https://'],
  ['https', 'https://'],
  ['davs', 'https://'],
  ['webdavs', 'https://'],
  ['s3', 'https://s3.amazonaws.com/'],
  ['http', 'http://'],
]);

/** Parses a server address as people type or paste it. A query or a fragment is dropped. */
export function parseAddress(typedAddress: string): Address | AddressViolation {
  const text = typedAddress.trim();
  if (text === '') return 'empty';

  const scheme = SCHEME.exec(text)?.[1]?.toLowerCase() ?? '';
  if (scheme === 'smb' || text.startsWith('\\\\')) return 'smb';
  const urlPrefix = URL_PREFIXES.get(scheme);
  if (urlPrefix === undefined) return 'unsupportedScheme';

  const hostAndPath = text.replace(SCHEME, '').trim();
  const isBareIpv6Address = URL.canParse(`https://[${hostAndPath}]`);
  const urlText = urlPrefix + (isBareIpv6Address ? `[${hostAndPath}]` : hostAndPath);
  if (MISTYPED_SCHEME.test(hostAndPath) || !URL.canParse(urlText)) return 'malformed';

  const { origin, hostname, pathname, username, password } = new URL(urlText);
  if (username !== '' || password !== '') return 'hasCredentials';
  return { origin, hostname, segments: splitTypedPath(pathname).map(decodePercentEscapes) };
}

/** Accepts slashes and backslashes, repeated or at either end. */
export function splitTypedPath(typedPath: string): string[] {
  return typedPath
    .trim()
    .split(/[/\\]/)
    .filter((segment) => segment !== '' && segment !== '.');
}
