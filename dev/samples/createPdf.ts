import { concatenateChunks } from '@/lib/volumes/chunks';

import { encodeContent } from '../volumes/fileTrees';
import { IMAGE_HEIGHT, IMAGE_WIDTH } from './createLandscapeJpeg';
import type { DocumentText } from './sampleTexts';

type PdfPart = string | Uint8Array;

/** One A4 page of ASCII text. `jpeg` comes from `createLandscapeJpeg` and is drawn below the text. */
export function createPdf({ title, lines }: DocumentText, jpeg?: Uint8Array): Uint8Array {
  const operators = [
    `BT /F1 26 Tf 60 760 Td ${formatString(title)} Tj /F1 12 Tf 20 TL T*`,
    ...lines.map((line) => `${formatString(line)} '`),
    jpeg ? 'ET q 476 0 0 357 60 140 cm /Image Do Q' : 'ET',
  ];
  const resources = `/Font << /F1 4 0 R >> ${jpeg ? '/XObject << /Image 6 0 R >>' : ''}`;
  const imageAttributes = `/Subtype /Image /Width ${IMAGE_WIDTH} /Height ${IMAGE_HEIGHT} /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode`;
  return serializeObjects([
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 5 0 R /Resources << ${resources} >> >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    createStreamObject(encodeContent(operators.join('\n'))),
    ...(jpeg ? [createStreamObject(jpeg, imageAttributes)] : []),
  ]);
}

function formatString(text: string): string {
  return `(${text.replace(/[\\()]/g, '\\$&')})`;
}

function joinParts(parts: PdfPart[]): Uint8Array {
  return concatenateChunks(parts.map(encodeContent));
}

function createStreamObject(bytes: Uint8Array, attributes = ''): Uint8Array {
  return joinParts([`<< ${attributes} /Length ${bytes.length} >>\nstream\n`, bytes, '\nendstream']);
}

/** Numbers the objects from 1 and appends the cross-reference table. */
function serializeObjects(objects: PdfPart[]): Uint8Array {
  let body = joinParts(['%PDF-1.4\n']);
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body = joinParts([body, `${index + 1} 0 obj\n`, object, '\nendobj\n']);
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return joinParts([body, crossReferences, trailer]);
}
