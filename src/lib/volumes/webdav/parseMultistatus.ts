import { splitPath } from '@/lib/files/paths';

import { decodePercentEscapes } from '../http/percentEncoding';
import { findElement, findElements, getText, parseXmlInSlices, type XmlContent } from '../http/xml';

export interface WebDavResource {
  /** The decoded segments of the resource's path on the server. */
  segments: string[];
  isDir: boolean;
  size: number;
  modifiedAt: number | null;
}

const URL_ORIGIN = /^https?:\/\/[^/]*/i;
const SUCCESS_STATUS_LINE = /\s2\d\d\b/;
const NOT_FOUND_STATUS_LINE = /\s404\b/;

/** The resources of a PROPFIND response, the requested one included. */
export async function parseMultistatus(xml: string): Promise<WebDavResource[]> {
  const resources: WebDavResource[] = [];
  for await (const slice of parseXmlInSlices(xml, 'multistatus', ['response'])) {
    for (const response of findElements(slice, 'response')) {
      if (!NOT_FOUND_STATUS_LINE.test(getText(response, 'status'))) resources.push(parseResource(response));
    }
  }
  return resources;
}

/** Accepts an absolute path or a full URL. A `+` is literal. */
export function parseHref(href: string): string[] {
  return splitPath(href.trim().replace(URL_ORIGIN, '')).map(decodePercentEscapes);
}

export function isChildOf({ segments }: WebDavResource, parentSegments: string[]): boolean {
  return (
    segments.length === parentSegments.length + 1 &&
    parentSegments.every((segment, index) => segment === segments[index])
  );
}

function parseResource(response: XmlContent): WebDavResource {
  const href = getText(response, 'href');
  const properties = findElements(response, 'propstat')
    .filter((propstat) => SUCCESS_STATUS_LINE.test(getText(propstat, 'status')))
    .flatMap((propstat) => findElement(propstat, 'prop') ?? []);
  const resourceType = findElement(properties, 'resourcetype');
  const isDir = resourceType
    ? findElement(resourceType, 'collection') !== undefined
    : href.trim().endsWith('/');
  const modifiedAt = Date.parse(getText(properties, 'getlastmodified').trim());
  return {
    segments: parseHref(href),
    isDir,
    size: isDir ? 0 : Number(getText(properties, 'getcontentlength')) || 0,
    modifiedAt: Number.isNaN(modifiedAt) ? null : modifiedAt,
  };
}
