import { TextWriter, Uint8ArrayReader, ZipReader } from '@zip.js/zip.js';

import { collectBytes, createByteContent } from '@/lib/volumes/chunks';

import { JSZIP_MAX_BYTE_COUNT } from './jsZipStreams';
import { writeZip } from './writeZip';

const TEXT = Array.from({ length: 5000 }, (_, index) => `line ${index ** 2}`).join('\n');
const DEFLATE_METHOD = 8;

describe.each([
  ['JSZip', { entryCount: 1, byteCount: JSZIP_MAX_BYTE_COUNT }],
  ['zip.js', { entryCount: 1, byteCount: JSZIP_MAX_BYTE_COUNT + 1 }],
])('writeZip with %s', (_library, summary) => {
  async function writeEntry(fields, text = TEXT) {
    const { chunks, size } = createByteContent(new TextEncoder().encode(text));
    async function* yieldEntry() {
      yield { entry: { index: 0, name: 'a.txt', type: 'file', size, modifiedAt: null, ...fields }, chunks };
    }
    const bytes = await collectBytes(writeZip(yieldEntry(), summary));
    const zipReader = new ZipReader(new Uint8ArrayReader(bytes), { checkCrc32: true, strictness: 'strict' });
    return (await zipReader.getEntries())[0];
  }

  it.each(['a.txt', 'a.jpg'])('deflates the content of %s', async (name) => {
    const zipEntry = await writeEntry({ name });

    expect(zipEntry.compressionMethod).toBe(DEFLATE_METHOD);
    expect(await zipEntry.getData(new TextWriter())).toBe(TEXT);
  });

  it('spends less effort on a type that is already compressed', async () => {
    const [textEntry, photoEntry] = [
      await writeEntry({ name: 'a.txt' }),
      await writeEntry({ name: 'a.JPG' }),
    ];

    expect(photoEntry.compressedSize).toBeGreaterThan(textEntry.compressedSize);
  });

  it('writes an empty file', async () => {
    expect(await (await writeEntry({}, '')).getData(new TextWriter())).toBe('');
  });

  it('writes an empty directory', async () => {
    const zipEntry = await writeEntry({ name: 'docs', type: 'directory' }, '');

    expect(zipEntry).toMatchObject({ filename: 'docs/', directory: true });
  });

  it('flags a non-ASCII name as UTF-8', async () => {
    const zipEntry = await writeEntry({ name: '写真/é 🏖️.txt' });

    expect(zipEntry).toMatchObject({ filename: '写真/é 🏖️.txt', bitFlag: { languageEncodingFlag: true } });
  });

  it('keeps the date', async () => {
    const date = new Date(2020, 5, 15, 10, 20, 30);

    expect((await writeEntry({ modifiedAt: date.getTime() })).lastModDate).toEqual(date);
  });

  it('does not wrap a date before 1980 into the future', async () => {
    expect((await writeEntry({ modifiedAt: 0 })).lastModDate.getFullYear()).toBeLessThanOrEqual(1980);
  });

  it('does not use zip64 for a small entry', async () => {
    expect((await writeEntry({})).zip64).toBe(false);
  });

  it('rejects with the error of its input', async () => {
    const inputError = new Error('Injected fault');
    const entries = { [Symbol.asyncIterator]: () => ({ next: () => Promise.reject(inputError) }) };

    await expect(collectBytes(writeZip(entries, summary))).rejects.toBe(inputError);
  });
});
