import { decodePercentEscapes } from '../http/percentEncoding';
import { findElement, getText, parseXmlInSlices, type XmlContent } from '../http/xml';
import { VolumeError } from '../VolumeError';
import { NULL_VERSION_ID, type ObjectRevision } from './remoteIds';
import type { Query } from './S3Client';

/** One version or delete marker of a key, or one object of a plain listing. */
export interface ObjectEntry extends ObjectRevision {
  key: string;
  size: number;
  modifiedAt: number | null;
  isLatest: boolean;
  isDeleteMarker: boolean;
}

export interface ListingPage {
  /** In document order: by key, and newest first. */
  entries: ObjectEntry[];
  prefixes: string[];
  /** The parameters that request the next page, or null after the last one. */
  nextPageQuery: Query | null;
}

const ENTRY_NAMES = ['Version', 'DeleteMarker', 'Contents'];

/** Parses a ListObjectVersions reply, or a ListObjectsV2 reply when `hasVersions` is false. */
export async function parseListingPage(xml: string, hasVersions: boolean): Promise<ListingPage> {
  const rootName = hasVersions ? 'ListVersionsResult' : 'ListBucketResult';
  // Some servers ignore `encoding-type=url`. The element that tells can come last.
  const decodeKey = /<(\w+:)?EncodingType>url</.test(xml) ? decodeUrlEncodedKey : (key: string) => key;
  const entries: ObjectEntry[] = [];
  const prefixes: string[] = [];
  const metadata: XmlContent = [];

  for await (const slice of parseXmlInSlices(xml, rootName, [...ENTRY_NAMES, 'CommonPrefixes'])) {
    for (const node of slice) {
      const [name = ''] = Object.keys(node);
      const element = findElement([node], name) ?? [];
      if (ENTRY_NAMES.includes(name))
        entries.push(parseEntry(name, element, decodeKey(getText(element, 'Key'))));
      else if (name === 'CommonPrefixes') prefixes.push(decodeKey(getText(element, 'Prefix')));
      else metadata.push(node);
    }
  }
  return { entries, prefixes, nextPageQuery: getNextPageQuery(metadata, decodeKey) };
}

export function getListedKeys({ prefixes, entries }: ListingPage): string[] {
  return [...prefixes, ...entries.map((entry) => entry.key)];
}

function parseEntry(name: string, element: XmlContent, key: string): ObjectEntry {
  const modifiedAt = Date.parse(getText(element, 'LastModified'));
  return {
    key,
    versionId: name === 'Contents' ? undefined : getText(element, 'VersionId') || NULL_VERSION_ID,
    etag: getText(element, 'ETag'),
    size: Number(getText(element, 'Size')),
    modifiedAt: Number.isNaN(modifiedAt) ? null : modifiedAt,
    isLatest: getText(element, 'IsLatest') !== 'false',
    isDeleteMarker: name === 'DeleteMarker',
  };
}

function getNextPageQuery(metadata: XmlContent, decodeKey: (key: string) => string): Query | null {
  if (getText(metadata, 'IsTruncated') !== 'true') return null;

  const continuationToken = getText(metadata, 'NextContinuationToken');
  if (continuationToken !== '') return { 'continuation-token': continuationToken };

  const keyMarker = getText(metadata, 'NextKeyMarker');
  if (keyMarker === '')
    throw new VolumeError('invalidResponse', 'IsTruncated=true without a marker for the next page');
  return {
    'key-marker': decodeKey(keyMarker),
    'version-id-marker': getText(metadata, 'NextVersionIdMarker') || undefined,
  };
}

function decodeUrlEncodedKey(key: string): string {
  return decodePercentEscapes(key.replaceAll('+', ' '));
}
