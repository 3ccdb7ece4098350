import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { MEBIBYTE } from '@/lib/archives/archiveLimits';
import { sumSizes } from '@/lib/files/sumSizes';

import { writeZip } from '../../archive-engine/zip/writeZip';
import { FIXTURE_DATE } from '../fakes/archives/archiveFixtures';

const CONTENT_CHUNK = new Uint8Array(Buffer.alloc(MEBIBYTE, 'content '));

const TYPICAL_ENTRIES = [
  { name: 'docs', type: 'directory', size: 0 },
  { name: 'docs/é 日本.txt', size: 50_000 },
  { name: 'empty.txt', size: 0 },
  { name: 'empty.jpg', size: 0 },
  { name: 'photo.jpg', size: 200_000 },
];

const WRITER_CASES = [
  ['JSZip', TYPICAL_ENTRIES],
  ['zip.js', [...TYPICAL_ENTRIES, { name: 'video.mp4', size: 40 * MEBIBYTE }]],
];

let scratchDirectory: string;

beforeEach(() => {
  scratchDirectory = mkdtempSync(path.join(tmpdir(), 'bifold-zip-'));
});

afterEach(() => rmSync(scratchDirectory, { recursive: true }));

async function* generateContent(size: number) {
  for (let byteOffset = 0; byteOffset < size; byteOffset += CONTENT_CHUNK.length) {
    yield CONTENT_CHUNK.subarray(0, size - byteOffset);
  }
}

async function writeZipFile(entries) {
  const contents = entries.map((entry, index) => ({
    entry: { index, type: 'file', modifiedAt: FIXTURE_DATE.getTime(), ...entry },
    chunks: generateContent(entry.size),
  }));
  const chunks = writeZip(contents, { entryCount: entries.length, byteCount: sumSizes(entries) });
  await writeFile(path.join(scratchDirectory, 'a.zip'), chunks);
}

/** Rejects when the tool's exit code is not 0. */
async function runTool(command: string, ...commandArguments: string[]) {
  const options = { cwd: scratchDirectory, env: { ...process.env, LC_ALL: 'C.UTF-8' } };
  return (await promisify(execFile)(command, [...commandArguments, 'a.zip'], options)).stdout;
}

describe('a new zip', () => {
  it.each([
    ...WRITER_CASES,
    [
      'zip64 for 65,536 entries',
      Array.from({ length: 65_536 }, (_, index) => ({ name: `${index}`, type: 'directory', size: 0 })),
    ],
    [
      'zip64 for a size and an offset over 4 GiB',
      [{ name: 'video.mp4', size: 4097 * MEBIBYTE }, ...TYPICAL_ENTRIES],
    ],
  ])('written with %s passes unzip -t and 7zz t', async (_description, entries) => {
    await writeZipFile(entries);

    const [unzipOutput, sevenZipOutput, totals] = await Promise.all([
      runTool('unzip', '-tq'),
      runTool('7zz', 't'),
      runTool('unzip', '-Zt'),
    ]);

    expect(unzipOutput).toContain('No errors detected');
    expect(sevenZipOutput).toContain('Everything is Ok');
    expect(sevenZipOutput).not.toContain('WARNING');
    expect(totals).toContain(`${entries.length} files, ${sumSizes(entries)} bytes uncompressed`);
  });

  it.each(WRITER_CASES)(
    'written with %s gives unzip its UTF-8 names, dates and usable modes',
    async (_library, entries) => {
      await writeZipFile(entries);

      await runTool('unzip', '-q');

      const { mtimeMs, mode } = statSync(path.join(scratchDirectory, 'docs/é 日本.txt'));
      expect({ mtimeMs, ownerMode: mode & 0o700 }).toEqual({
        mtimeMs: FIXTURE_DATE.getTime(),
        ownerMode: 0o600,
      });
    },
  );
});
