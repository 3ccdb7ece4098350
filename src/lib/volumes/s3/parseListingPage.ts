import { decodePercentEscapes } from '../http/percentEncoding';
import { getText, parseXmlInSlices, peekText, type XmlContent } from '../http/xml';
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
  isLast: boolean;
}

/** A ListObjectVersions response or, when `hasVersions` is false, a ListObjectsV2 response. */
export interface ListingDocument {
  xml: string;
  hasVersions: boolean;
}

type KeyDecoder = (key: string) => string;

const ENTRY_NAMES = ['Version', 'DeleteMarker', 'Contents'];

/** Elements that are unused or hold their default. Removing them first saves about 40% of the parsing time. */
const REDUNDANT_ELEMENTS =
  /<(Owner|StorageClass)>.*?<\/\1>|<IsLatest>true<\/IsLatest>|<VersionId>null<\/VersionId>/g;

export async function parseListingPage({ xml, hasVersions }: ListingDocument): Promise<ListingPage> {
  const decodeKey = getKeyDecoder(xml);
  const entries: ObjectEntry[] = [];
  const prefixes: string[] = [];
  const slices = parseXmlInSlices(xml.replace(REDUNDANT_ELEMENTS, ''), getListingRootName(hasVersions), [
    ...ENTRY_NAMES,
    'CommonPrefixes',
  ]);

  for await (const slice of slices) {
    for (const [name, element] of slice.flatMap((node) => Object.entries(node))) {
      if (!Array.isArray(element)) continue;
      if (name === 'CommonPrefixes') prefixes.push(decodeKey(getText(element, 'Prefix')));
      if (ENTRY_NAMES.includes(name)) entries.push(parseEntry(name, element, decodeKey));
    }
  }
  return { entries, prefixes, isLast: !isTruncated(xml) };
}

/** The parameters that request the next page, or null after the last one. */
export function parseNextPageQuery({ xml }: ListingDocument): Query | null {
  if (!isTruncated(xml)) return null;

  const continuationToken = peekText(xml, 'NextContinuationToken');
  if (continuationToken !== '') return { 'continuation-token': continuationToken };

  const keyMarker = peekText(xml, 'NextKeyMarker');
  if (keyMarker === '') throw new VolumeError('invalidResponse', 'IsTruncated=true without a next marker');
  return {
    'key-marker': getKeyDecoder(xml)(keyMarker),
    'version-id-marker': peekText(xml, 'NextVersionIdMarker') || undefined,
  };
}

export function getListingRootName(hasVersions: boolean): string {
  return hasVersions ? 'ListVersionsResult' : 'ListBucketResult';
}

export function getListedKeys({ prefixes, entries }: ListingPage): string[] {
  return [...prefixes, ...entries.map((entry) => entry.key)];
}

function parseEntry(name: string, element: XmlContent, decodeKey: KeyDecoder): ObjectEntry {
  const modifiedAt = Date.parse(getText(element, 'LastModified'));
  return {
    key: decodeKey(getText(element, 'Key')),
    versionId: name === 'Contents' ? undefined : getText(element, 'VersionId') || NULL_VERSION_ID,
    etag: getText(element, 'ETag'),
    size: Number(getText(element, 'Size')),
    modifiedAt: Number.isNaN(modifiedAt) ? null : modifiedAt,
    isLatest: getText(element, 'IsLatest') !== 'false',
    isDeleteMarker: name === 'DeleteMarker',
  };
}

function isTruncated(xml: string): boolean {
  return peekText(xml, 'IsTruncated').trim().toLowerCase() === 'true';
}

/** Some servers ignore `encoding-type=url`. */
function getKeyDecoder(xml: string): KeyDecoder {
  const isUrlEncoded = peekText(xml, 'EncodingType') === 'url';
  return (key) => (isUrlEncoded ? decodePercentEscapes(key.replaceAll('+', ' ')) : key);
}
