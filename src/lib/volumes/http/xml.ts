import { XMLParser } from 'fast-xml-parser';
import pLimit from 'p-limit';

import { createTimeSlicer } from '@/lib/async/createTimeSlicer';

import { VolumeError } from '../VolumeError';

/** fast-xml-parser's ordered form. An element is `{ [localName]: children }`, and text is `{ '#text': text }`. */
type XmlNode = Record<string, XmlContent | string | undefined>;

/** The children of one element, in document order. */
export type XmlContent = XmlNode[];

/** Takes a few milliseconds to parse without a JIT. */
const SLICE_CHARACTER_COUNT = 8 * 1024;

const NAMESPACE_PREFIX = '(?:[\\w.-]+:)?';
const ROOT_START_TAG = new RegExp(`<${NAMESPACE_PREFIX}([\\w.-]+)(?:\\s[^>]*?)?(/?)>`);

const parser = new XMLParser({
  preserveOrder: true,
  removeNSPrefix: true,
  // Keep names such as `007` and ` a ` exact.
  parseTagValue: false,
  trimValues: false,
  // Decodes numeric character references such as `&#34;`.
  htmlEntities: true,
  jPath: false,
});

/** Shared by all documents, so that concurrent listings do not add up to one long block. */
const limitParsing = pLimit(1);
const yieldWhenDue = createTimeSlicer();

/** The local name of the document's root element, or null when `xml` has none. */
export function getRootName(xml: string): string | null {
  return ROOT_START_TAG.exec(xml)?.[1] ?? null;
}

/** The content of a short document. Throws `invalidResponse` for another root or a truncated document. */
export function parseXml(xml: string, rootName: string): XmlContent {
  return parseFragment(extractRootContent(xml, rootName));
}

/**
 * Like `parseXml`, for a long document: yields the root's children in slices, and lets touches run between them.
 * A slice ends after one of `entryNames`, which must occur only as children of the root.
 */
export async function* parseXmlInSlices(
  xml: string,
  rootName: string,
  entryNames: string[],
): AsyncGenerator<XmlContent> {
  const content = extractRootContent(xml, rootName);
  const entryEndTag = new RegExp(`</${NAMESPACE_PREFIX}(?:${entryNames.join('|')})\\s*>`, 'g');
  for (let startIndex = 0; startIndex < content.length;) {
    entryEndTag.lastIndex = startIndex + SLICE_CHARACTER_COUNT;
    const endIndex = entryEndTag.test(content) ? entryEndTag.lastIndex : content.length;
    const fragment = content.slice(startIndex, endIndex);
    yield startIndex === 0 ? parseFragment(fragment) : await parseInTurn(fragment);
    startIndex = endIndex;
  }
}

/** The text of the first element called `name`, found without parsing the rest of a long document. */
export function peekText(xml: string, name: string): string {
  const nameIndex = xml.indexOf(`${name}>`);
  if (nameIndex === -1) return '';
  const elementPattern = new RegExp(`<(${NAMESPACE_PREFIX}${name})>[^]*?</\\1>`, 'g');
  elementPattern.lastIndex = xml.lastIndexOf('<', nameIndex);
  const element = elementPattern.exec(xml)?.[0];
  return element === undefined ? '' : getText(parseFragment(element), name);
}

export function escapeXmlText(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function findElements(content: XmlContent, name: string): XmlContent[] {
  return content.map((node) => node[name]).filter((children) => Array.isArray(children));
}

export function findElement(content: XmlContent, name: string): XmlContent | undefined {
  const children = content.find((node) => name in node)?.[name];
  return Array.isArray(children) ? children : undefined;
}

/** The text of the first element called `name`, or the empty string when there is none. */
export function getText(content: XmlContent, name: string): string {
  return (findElement(content, name) ?? []).map((node) => node['#text'] ?? '').join('');
}

/** The parser accepts a truncated document, so the end tag is checked here. */
function extractRootContent(xml: string, rootName: string): string {
  const startTag = ROOT_START_TAG.exec(xml);
  if (startTag?.[1] !== rootName) {
    throw new VolumeError('invalidResponse', `Expected root element ${rootName}, received ${startTag?.[1]}`);
  }
  const isSelfClosing = startTag[2] === '/';
  if (isSelfClosing) return '';

  const endTagIndex = xml.lastIndexOf('</');
  if (!new RegExp(`^</${NAMESPACE_PREFIX}${rootName}\\s*>`).test(xml.slice(endTagIndex))) {
    throw new VolumeError(
      'invalidResponse',
      `Root element ${rootName} is not closed at length=${xml.length}`,
    );
  }
  return xml.slice(startTag.index + startTag[0].length, endTagIndex);
}

function parseInTurn(fragment: string): Promise<XmlContent> {
  return limitParsing(async () => {
    await yieldWhenDue();
    return parseFragment(fragment);
  });
}

function parseFragment(fragment: string): XmlContent {
  try {
    return parser.parse(fragment) as XmlContent;
  } catch (error) {
    throw new VolumeError('invalidResponse', 'The response body is not well-formed XML', { cause: error });
  }
}
