import { decodeBody } from '../http/HttpMessage';
import { getRootName } from '../http/xml';
import { hasVolumeErrorCode, VolumeError } from '../VolumeError';
import type { CallOptions } from '../VolumeProvider';
import { getListedKeys, type ListingPage, parseListingPage } from './parseListingPage';
import type { Query, S3Client } from './S3Client';

export interface ListingRequest {
  prefix: string;
  isRecursive: boolean;
  /** Defaults to the server's limit, which is usually 1,000. */
  pageSize?: number;
}

/** Lists a bucket with its versions or, where the server or the access key does not allow that, without. */
export class ObjectLister {
  /** Null until a listing has succeeded. Fixed from then on, so that remote ids keep one form. */
  private hasVersionListing: boolean | null = null;

  constructor(private readonly client: S3Client) {}

  async *listPages(request: ListingRequest, options?: CallOptions): AsyncGenerator<ListingPage> {
    let pageQuery: Query | null = {};
    while (pageQuery) {
      const page = await this.fetchPage(request, options, pageQuery);
      if (JSON.stringify(page.nextPageQuery) === JSON.stringify(pageQuery)) {
        throw new VolumeError('invalidResponse', `The listing of prefix=${request.prefix} repeats a page`);
      }
      // A recursive delete acts on whatever is listed.
      if (!getListedKeys(page).every((key) => key.startsWith(request.prefix))) {
        throw new VolumeError('invalidResponse', `The listing holds a key outside prefix=${request.prefix}`);
      }
      yield page;
      pageQuery = page.nextPageQuery;
    }
  }

  /** Lists `prefix` only when no earlier listing has shown the answer. */
  async canListVersions(prefix: string, options?: CallOptions): Promise<boolean> {
    if (this.hasVersionListing === null)
      await this.fetchPage({ prefix, isRecursive: false, pageSize: 1 }, options);
    return this.hasVersionListing === true;
  }

  private async fetchPage(
    { prefix, isRecursive, pageSize }: ListingRequest,
    options?: CallOptions,
    pageQuery?: Query,
  ): Promise<ListingPage> {
    const query = {
      ...pageQuery,
      prefix,
      delimiter: isRecursive ? undefined : '/',
      'encoding-type': 'url',
      'max-keys': pageSize?.toString(),
    };
    const versionXml = this.hasVersionListing === false ? null : await this.fetchVersionXml(query, options);
    const xml = versionXml ?? (await this.fetchXml({ ...query, 'list-type': '2' }, options));
    const page = await parseListingPage(xml, versionXml !== null);
    this.hasVersionListing = versionXml !== null;
    return page;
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
