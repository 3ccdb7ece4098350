import { encodeComponent } from '@/lib/volumes/http/percentEncoding';

import type { Connection } from './Connection';
import type { Address } from './parseAddress';

export type RemoteLocation = Pick<Connection, 'endpoint' | 'container' | 'rootPath'>;

/** A pasted address can repeat, or replace, what the other two fields hold. */
export interface TypedLocation {
  address: Address;
  containerSegments: string[];
  rootSegments: string[];
}

/** Such as `photos.s3.eu-west-1.amazonaws.com` or `photos.nyc3.digitaloceanspaces.com`. */
const BUCKET_IN_HOSTNAME =
  /^(.+)\.(?:s3(?:[.-][\w.-]+)?\.(?:amazonaws|backblazeb2|wasabisys)|[^.]+\.digitaloceanspaces)\.com$/;

export function resolveShareLocation({
  address,
  containerSegments,
  rootSegments,
}: TypedLocation): RemoteLocation {
  const segments = joinOverlapping(address.segments, containerSegments);
  const containerEndIndex =
    containerSegments.length === 0
      ? segments.length
      : findSequence(segments, containerSegments) + containerSegments.length;
  return {
    endpoint: address.origin,
    container: segments.slice(0, containerEndIndex).join('/'),
    rootPath: formatRootPath(segments.slice(containerEndIndex), rootSegments),
  };
}

/** `container` is empty when no field names a bucket. */
export function resolveBucketLocation({
  address,
  containerSegments,
  rootSegments,
}: TypedLocation): RemoteLocation {
  const { origin, hostname, segments } = address;
  const bucketInHostname = findBucketInHostname(hostname);
  const [bucket = bucketInHostname ?? segments[0] ?? '', ...containerPrefix] = containerSegments;

  // Segments before the bucket belong to the endpoint, as in `https://host/storage/v1/s3`.
  let endpointSegments = segments;
  let addressPrefix: string[] = [];
  if (segments.includes(bucket) && bucket !== bucketInHostname) {
    endpointSegments = segments.slice(0, segments.indexOf(bucket));
    addressPrefix = segments.slice(endpointSegments.length + 1);
  } else if (hostname.startsWith(`${bucket}.`)) {
    endpointSegments = [];
    addressPrefix = segments;
  }
  return {
    endpoint: [origin, ...endpointSegments.map(encodeComponent)].join('/'),
    container: bucket,
    rootPath: formatRootPath(joinOverlapping(addressPrefix, containerPrefix), rootSegments),
  };
}

/** Recognizes the virtual hosts of well-known providers. On other hosts, the bucket has to be typed. */
export function findBucketInHostname(hostname: string): string | undefined {
  return BUCKET_IN_HOSTNAME.exec(hostname)?.[1];
}

function formatRootPath(impliedSegments: string[], rootSegments: string[]): string {
  return `/${joinOverlapping(impliedSegments, rootSegments).join('/')}`;
}

/** Appends the part of `second` that `first` does not hold already. */
function joinOverlapping(first: string[], second: string[]): string[] {
  return [...first, ...second.slice(first.length - findSequence(first, second))];
}

/** Where `sequence` starts in `segments`, whose end may truncate it. `segments.length` when it does not occur. */
function findSequence(segments: string[], sequence: string[]): number {
  const startIndex = segments.findIndex((_segment, index) =>
    segments.slice(index, index + sequence.length).every((segment, offset) => segment === sequence[offset]),
  );
  return startIndex === -1 ? segments.length : startIndex;
}
