import { formatElements, type StoredContent } from './responses';

export interface ObjectVersion extends StoredContent {
  key: string;
  versionId: string;
  isDeleteMarker: boolean;
  storedHeaders: Record<string, string>;
}

/** A common prefix, or one version of a key. */
type ListingRow = string | (ObjectVersion & { isLatest: boolean });

/** One page of ListObjectVersions or ListObjectsV2. Page markers are opaque, as MinIO's are. */
export function formatListing(
  historiesByKey: Map<string, ObjectVersion[]>,
  query: URLSearchParams,
  maxPageSize: number,
) {
  const hasVersions = query.has('versions');
  const rows = collectRows(historiesByKey, query).filter(
    (row) => hasVersions || typeof row === 'string' || (row.isLatest && !row.isDeleteMarker),
  );
  const startIndex = Number(
    (query.get('key-marker') ?? query.get('continuation-token') ?? '0').replace('row +', ''),
  );
  const endIndex = startIndex + Math.min(maxPageSize, Number(query.get('max-keys') ?? Infinity));
  const nextMarker = endIndex < rows.length ? `row +${endIndex}` : undefined;

  const rootName = hasVersions ? 'ListVersionsResult' : 'ListBucketResult';
  const metadata = formatElements({
    IsTruncated: nextMarker !== undefined,
    NextKeyMarker: hasVersions && nextMarker ? encodeKey(nextMarker) : undefined,
    NextContinuationToken: hasVersions ? undefined : nextMarker,
  });
  const elements = rows.slice(startIndex, endIndex).map((row) => formatRow(row, hasVersions));
  return `<${rootName}>${metadata}${elements.join('')}<EncodingType>url</EncodingType></${rootName}>`;
}

function collectRows(historiesByKey: Map<string, ObjectVersion[]>, query: URLSearchParams): ListingRow[] {
  const prefix = query.get('prefix') ?? '';
  const keys = [...historiesByKey.keys()].filter((key) => key.startsWith(prefix)).sort();
  const rows = keys.flatMap((key): ListingRow[] => {
    const delimiterIndex = query.has('delimiter') ? key.indexOf('/', prefix.length) : -1;
    if (delimiterIndex !== -1) return [key.slice(0, delimiterIndex + 1)];
    return historiesByKey.get(key).map((version, index) => ({ ...version, isLatest: index === 0 }));
  });
  return [...new Set(rows)];
}

function formatRow(row: ListingRow, hasVersions: boolean) {
  if (typeof row === 'string')
    return `<CommonPrefixes>${formatElements({ Prefix: encodeKey(row) })}</CommonPrefixes>`;

  const keyElements = formatElements({ Key: encodeKey(row.key), LastModified: row.modifiedAt.toISOString() });
  const contentElements = formatElements({ ETag: row.etag, Size: row.bytes.length });
  const versionElements = formatElements({ VersionId: row.versionId, IsLatest: row.isLatest });
  if (!hasVersions) return `<Contents>${keyElements}${contentElements}</Contents>`;
  if (row.isDeleteMarker) return `<DeleteMarker>${keyElements}${versionElements}</DeleteMarker>`;
  return `<Version>${keyElements}${versionElements}${contentElements}</Version>`;
}

function encodeKey(key: string) {
  return encodeURIComponent(key).replaceAll('%20', '+').replaceAll('%2F', '/');
}
