import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import createSevenZip from '7z-wasm';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter, type ZipWriterAddDataOptions } from '@zip.js/zip.js';
import { packTar } from 'modern-tar';

/** A name that ends with a slash is a directory. Names are stored unchanged, unsafe and duplicate ones too. */
export interface FixtureEntry {
  name: string;
  content?: string | Uint8Array;
  symlinkTarget?: string;
  /** Tar only. */
  hardLinkTarget?: string;
  /** Zip only: stored instead of `name`, without the UTF-8 flag. */
  rawName?: Uint8Array;
  zipOptions?: ZipWriterAddDataOptions;
}

export type ArchiveFactory = (entries: FixtureEntry[]) => Promise<Uint8Array>;

export const FIXTURE_DATE = new Date('2020-06-15T10:20:30Z');

const SYMLINK_MODE = 0o120777;

/** One factory for each reader. */
export const ARCHIVE_FORMATS: [archiveName: string, createArchive: ArchiveFactory][] = [
  ['a.zip', createZip],
  ['a.tar', createTar],
  ['a.tar.gz', createTarGz],
  ['a.7z', create7z],
];

export const FIXTURE_PASSWORD = `pä"ss' -w\\örd 🔑`;

export const ENCRYPTED_FORMATS: [string, ArchiveFactory][] = [
  ['aes.zip', (entries) => createZip(entries, { password: FIXTURE_PASSWORD })],
  ['zipcrypto.zip', (entries) => createZip(entries, { password: FIXTURE_PASSWORD, zipCrypto: true })],
  ['encrypted-data.7z', (entries) => create7z(entries, [`-p${FIXTURE_PASSWORD}`])],
  ['encrypted-names.7z', (entries) => create7z(entries, [`-p${FIXTURE_PASSWORD}`, '-mhe'])],
];

export const ALL_FORMATS: [string, ArchiveFactory][] = [
  ...ARCHIVE_FORMATS,
  ...ENCRYPTED_FORMATS,
  ['deflate64.zip', (entries) => create7z(entries, ['-tzip', '-mm=Deflate64'])],
  ['bzip2.zip', (entries) => create7z(entries, ['-tzip', '-mm=BZip2'])],
  ['a.tar.xz', async (entries) => compressWithSevenZip(await createTar(entries), 'xz')],
  ['a.tar.bz2', async (entries) => compressWithSevenZip(await createTar(entries), 'bzip2')],
];

/** Incompressible, and the same on every run. */
export function createRandomBytes(byteCount: number, seed = ''): Uint8Array {
  return new Uint8Array(createHash('shake128', { outputLength: byteCount }).update(seed).digest());
}

/** Returns a copy of `archive` in which the first occurrence of `text` has one wrong bit. */
export function corruptText(archive: Uint8Array, text: string): Uint8Array {
  const byteOffset = Buffer.from(archive).indexOf(text);
  if (byteOffset === -1) throw new Error(`The archive does not contain text=${text}`);
  return corruptByte(archive, byteOffset);
}

export function corruptByte(archive: Uint8Array, byteOffset: number): Uint8Array {
  return archive.with(byteOffset, archive.at(byteOffset) ^ 1);
}

export async function createZip(entries: FixtureEntry[], options: ZipWriterAddDataOptions = {}) {
  const zipWriter = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, ...options });
  for (const [index, { name, content, symlinkTarget, rawName, zipOptions }] of entries.entries()) {
    const directory = name.endsWith('/');
    const reader = directory ? undefined : new Uint8ArrayReader(toBytes(symlinkTarget ?? content));
    // zip.js refuses duplicate names, so the real name replaces a unique one while it is encoded.
    await zipWriter.add(`é${index}`, reader, {
      encodeText: (_text, type) => (type === 'filename' ? (rawName ?? toBytes(name)) : undefined),
      useUnicodeFileNames: !rawName,
      directory,
      lastModDate: FIXTURE_DATE,
      unixMode: symlinkTarget === undefined ? undefined : SYMLINK_MODE,
      ...zipOptions,
    });
  }
  return zipWriter.close();
}

export function createTar(entries: FixtureEntry[]) {
  return packTar(
    entries.map((entry) => {
      const body = toBytes(entry.name.endsWith('/') ? '' : entry.content);
      const linkname = entry.symlinkTarget ?? entry.hardLinkTarget;
      const type = getTarType(entry);
      return { header: { name: entry.name, size: body.length, type, linkname, mtime: FIXTURE_DATE }, body };
    }),
  );
}

export async function createTarGz(entries: FixtureEntry[]) {
  return gzipBytes(await createTar(entries));
}

export function gzipBytes(content: string | Uint8Array): Uint8Array {
  return new Uint8Array(gzipSync(content));
}

/** `switches` can select another format, such as `-tzip`. */
export async function create7z(entries: FixtureEntry[], switches: string[] = []) {
  const { FS, runCommand } = await startSevenZip();
  const temporaryNames = entries.map((_entry, index) => String(index).padStart(6, '0'));
  for (const [index, { name, content, symlinkTarget }] of entries.entries()) {
    const path = temporaryNames[index];
    if (symlinkTarget !== undefined) FS.symlink(symlinkTarget, path);
    else if (name.endsWith('/')) FS.mkdir(path);
    else FS.writeFile(path, toBytes(content));
    if (symlinkTarget === undefined) FS.utime(path, FIXTURE_DATE.getTime(), FIXTURE_DATE.getTime());
  }
  runCommand(['a', '-snl', ...switches, 'output.7z', ...temporaryNames]);
  const renames = entries.flatMap(({ name }, index) => [temporaryNames[index], name.replace(/\/$/, '')]);
  runCommand(['rn', '-spd', ...switches, 'output.7z', '--', ...renames]);
  return FS.readFile('output.7z');
}

export async function compressWithSevenZip(content: string | Uint8Array, format: 'xz' | 'bzip2') {
  const { FS, runCommand } = await startSevenZip();
  FS.writeFile('input', toBytes(content));
  runCommand(['a', `-t${format}`, 'output.bin', 'input']);
  return FS.readFile('output.bin');
}

async function startSevenZip() {
  const logLines: string[] = [];
  const addLogLine = (line: string) => logLines.push(line);
  const { FS, callMain } = await createSevenZip({ print: addLogLine, printErr: addLogLine });
  FS.chdir('/home');
  function runCommand(commandArguments: string[]) {
    if (callMain(commandArguments) !== 0) throw new Error(`7-Zip failed: ${logLines.join('\n')}`);
  }
  return { FS, runCommand };
}

function getTarType({ name, symlinkTarget, hardLinkTarget }: FixtureEntry) {
  if (symlinkTarget !== undefined) return 'symlink';
  if (hardLinkTarget !== undefined) return 'link';
  return name.endsWith('/') ? 'directory' : 'file';
}

function toBytes(content: string | Uint8Array = ''): Uint8Array {
  return new Uint8Array(Buffer.from(content));
}
