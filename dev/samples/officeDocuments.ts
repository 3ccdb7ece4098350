import { createZip } from './sampleArchives';
import type { DocumentText, TableRow } from './sampleTexts';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-';

export function createDocx({ title, lines }: DocumentText): Promise<Uint8Array> {
  const heading = formatParagraph(title, '<w:b/><w:sz w:val="44"/>');
  const body = heading + lines.map((line) => formatParagraph(line)).join('');
  return createZip({
    '[Content_Types].xml': formatContentTypes({ '/word/document.xml': 'wordprocessingml.document.main' }),
    '_rels/.rels': formatRelationship('officeDocument', 'word/document.xml'),
    'word/document.xml': `<w:document xmlns:w="${SCHEMAS}/wordprocessingml/2006/main"><w:body>${body}</w:body></w:document>`,
  });
}

export function createXlsx(rows: TableRow[]): Promise<Uint8Array> {
  const namespace = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
  const sheetData = rows.map((row) => `<row>${row.map(formatCell).join('')}</row>`).join('');
  return createZip({
    '[Content_Types].xml': formatContentTypes({
      '/xl/workbook.xml': 'spreadsheetml.sheet.main',
      '/xl/worksheets/sheet1.xml': 'spreadsheetml.worksheet',
    }),
    '_rels/.rels': formatRelationship('officeDocument', 'xl/workbook.xml'),
    'xl/_rels/workbook.xml.rels': formatRelationship('worksheet', 'worksheets/sheet1.xml'),
    'xl/workbook.xml': `<workbook ${namespace} xmlns:r="${RELATIONSHIPS}"><sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    'xl/worksheets/sheet1.xml': `<worksheet ${namespace}><sheetData>${sheetData}</sheetData></worksheet>`,
  });
}

function escapeText(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function formatParagraph(text: string, runProperties = ''): string {
  return `<w:p><w:r><w:rPr>${runProperties}</w:rPr><w:t>${escapeText(text)}</w:t></w:r></w:p>`;
}

function formatCell(value: string | number): string {
  if (typeof value === 'number') return `<c><v>${value}</v></c>`;
  return `<c t="inlineStr"><is><t>${escapeText(value)}</t></is></c>`;
}

function formatContentTypes(typesByPartName: Record<string, string>): string {
  const overrides = Object.entries(typesByPartName).map(
    ([partName, type]) =>
      `<Override PartName="${partName}" ContentType="${CONTENT_TYPE_PREFIX}officedocument.${type}+xml"/>`,
  );
  const relationshipsType = `<Default Extension="rels" ContentType="${CONTENT_TYPE_PREFIX}package.relationships+xml"/>`;
  return `<Types xmlns="${SCHEMAS}/package/2006/content-types">${relationshipsType}${overrides.join('')}</Types>`;
}

function formatRelationship(type: string, target: string): string {
  const relationship = `<Relationship Id="rId1" Type="${RELATIONSHIPS}/${type}" Target="${target}"/>`;
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${relationship}</Relationships>`;
}
