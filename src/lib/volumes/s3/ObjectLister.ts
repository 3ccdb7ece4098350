import { deferRejection } from '@/lib/async/mapAhead';

import { decodeBody } from '../http/HttpMessage';
import { getRootName } from '../http/xml';
import { hasVolumeErrorCode, VolumeError } from '../VolumeError';
import type { CallOptions } from '../VolumeProvider';
import {
  getListedKeys,
  getListingRootName,
  type ListingDocument,
  type ListingPage,
  parseListingPage,
  parseNextPageQuery,
} from './parseListingPage';
import type { Query, S3Client } from './S3Client';

export interface ListingRequest {
  prefix: string;
  isRecursive: boolean;
  /** For a caller that stops early. A full listing uses the server's limit, which is usually 1,000. */
  pageSize?: number;
}

/** Lists a bucket with its versions or, where the server or the access key does not allow that, without. */
export class ObjectLister {
  /** Null until a listing has succeeded. Fixed from then on, so that remote ids keep one form. */
  private hasVersionListing: boolean | null = null;

  constructor(private readonly client: S3Client) {}

  async *listPages(request: ListingRequest, options?: CallOptions): AsyncGenerator<ListingPage> {
    for await (const document of this.fetchDocuments(request, options)) {
      const page = await parseListingPage(document);
      // A recursive delete acts on whatever is listed.
      if (!getListedKeys(page).every((key) => key.startsWith(request.prefix))) {
        throw new VolumeError('invalidResponse', `The listing holds a key outside prefix=${request.prefix}`);
      }
      yield page;
    }
  }

  /** Lists `prefix` only when no earlier listing has shown the answer. */
  async canListVersions(prefix: string, options?: CallOptions): Promise<boolean> {
    const request = { prefix, isRecursive: false, pageSize: 1 };
    return this.hasVersionListing ?? (await this.fetchDocument(request, {}, options)).hasVersions;
  }

  /** In a full listing, the next page downloads while the consumer parses the current one. */
  private async *fetchDocuments(
    request: ListingRequest,
    options?: CallOptions,
  ): AsyncGenerator<ListingDocument> {
    let pageQuery: Query | null = {};
    let prefetchedDocument: Promise<ListingDocument> | null = null;
    while (pageQuery) {
      const document = await (prefetchedDocument ?? this.fetchDocument(request, pageQuery, options));
      const nextPageQuery = parseNextPageQuery(document);
      if (JSON.stringify(nextPageQuery) === JSON.stringify(pageQuery)) {
        throw new VolumeError('invalidResponse', `The listing of prefix=${request.prefix} repeats a page`);
      }
      pageQuery = nextPageQuery;
      if (pageQuery && request.pageSize === undefined) {
        prefetchedDocument = deferRejection(this.fetchDocument(request, pageQuery, options));
      }
      yield document;
    }
  }

  private async fetchDocument(
    { prefix, isRecursive, pageSize }: ListingRequest,
    pageQuery: Query,
    options?: CallOptions,
  ): Promise<ListingDocument> {
    const query = {
      ...pageQuery,
      prefix,
      delimiter: isRecursive ? undefined : '/',
      'encoding-type': 'url',
      'max-keys': pageSize?.toString(),
    };
    const versionXml = this.hasVersionListing === false ? null : await this.fetchVersionXml(query, options);
    const xml = versionXml ?? (await this.fetchXml({ ...query, 'list-type': '2' }, options));
    const hasVersions = versionXml !== null;
    if (getRootName(xml) !== getListingRootName(hasVersions)) {
      throw new VolumeError('invalidResponse', `The reply for prefix=${prefix} is not a listing`);
    }
    this.hasVersionListing = hasVersions;
    return { xml, hasVersions };
  }

  /** Null when the plain listing has to be used. */
  private async fetchVersionXml(query: Query, options?: CallOptions): Promise<string | null> {
    try {
      const xml = await this.fetchXml({ ...query, versions: '' }, options);
      const isParameterIgnored = getRootName(xml) === 'ListBucketResult';
      return isParameterIgnored ? null : xml;
    } catch (error) {
      if (!this.hasVersionListing && hasVolumeErrorCode(error, 'accessDenied', 'unsupported')) return null;
      throw error;
    }
  }

  private async fetchXml(query: Query, { signal, isInteractive }: CallOptions = {}): Promise<string> {
    return decodeBody(await this.client.send('GET', '', { query, signal, isInteractive }));
  }
}
