import { type ArchiveEntry, computeTotals } from '@/lib/archives/ArchiveEntry';
import { ArchiveError } from '@/lib/archives/ArchiveError';
import { getArchiveStem, isArchiveName } from '@/lib/archives/archiveNames';
import { readPrefix } from '@/lib/archives/readPrefix';
import { collectBytes } from '@/lib/volumes/chunks';

import type { ArchiveReader, ReaderContext } from './ArchiveReader';
import { detectFormat } from './detectFormat';
import { type ByteSource, readChunks } from './io/ByteSource';
import { createCachedSource } from './io/createCachedSource';
import { createSevenZipReader } from './sevenZip/createSevenZipReader';
import { TrailingDataError } from './sevenZip/ExtractionLog';
import { openSevenZipArchive } from './sevenZip/openSevenZipArchive';
import { createTarReader } from './tar/createTarReader';
import { gunzipChunks } from './tar/gunzipChunks';
import { startsWithTarHeader, TAR_BLOCK_BYTE_COUNT } from './tar/tarHeader';
import { openZipReader } from './zip/openZipReader';

const COMPRESSED_TAR_EXTENSION = /\.(tar\.\w+|tgz|txz|tbz2?)$/i;

export async function openArchiveReader(
  uncachedSource: ByteSource,
  context: ReaderContext,
): Promise<ArchiveReader> {
  const format = detectFormat(await readFirstBlock(uncachedSource), context.name);
  const source = createCachedSource(uncachedSource);
  switch (format) {
    case 'zip':
      return openZipReader(source, context);
    case 'tar':
      return createTarReader(() => readChunks(source), context);
    case 'gzip':
      return openGzipReader(source, context);
    case 'xz':
    case 'bzip2':
      return openSpooledStreamReader(source, format, context);
    case '7z':
    case 'rar':
    case 'rar5':
      return createSevenZipReader(await openSevenZipArchive(source, format, context));
    case null: {
      const code = isArchiveName(context.name) ? 'damagedArchive' : 'unsupportedArchive';
      throw new ArchiveError(code, `No known signature in name=${context.name}`);
    }
  }
}

async function openGzipReader(source: ByteSource, context: ReaderContext): Promise<ArchiveReader> {
  const openChunks = (): AsyncIterable<Uint8Array> => gunzipChunks(readChunks(source));
  if (isTarContent(await readPrefix(openChunks(), TAR_BLOCK_BYTE_COUNT), context.name)) {
    return createTarReader(openChunks, context);
  }
  const spool = await context.createSpool();
  return createSingleFileReader(await spool.appendChunks(openChunks()), context);
}

/** 7-Zip cannot wait for a consumer, so the whole stream is decoded before it is read. */
async function openSpooledStreamReader(
  source: ByteSource,
  format: 'xz' | 'bzip2',
  context: ReaderContext,
): Promise<ArchiveReader> {
  const { decoder } = await openSevenZipArchive(source, format, context);
  const content = decoder.spool;
  try {
    await decoder.decodeAll();
  } catch (error) {
    // bsdtar pads what it writes to a pipe. If content is missing instead, the tar lacks its end marker.
    if (!(error instanceof TrailingDataError && startsWithTarHeader(await readFirstBlock(content))))
      throw error;
  }
  if (!isTarContent(await readFirstBlock(content), context.name)) {
    return createSingleFileReader(content, context);
  }

  const reader = createTarReader(() => readChunks(content), context);
  const entries: ArchiveEntry[] = [];
  for await (const entry of reader.listEntries()) entries.push(entry);
  return { ...reader, totals: computeTotals(entries), listEntries: () => entries };
}

/** For a compressed file that is not a tar, such as `dump.sql.gz`. */
function createSingleFileReader(content: ByteSource, context: ReaderContext): ArchiveReader {
  const name = getArchiveStem(context.name);
  const entry: ArchiveEntry = { index: 0, name, type: 'file', size: content.size, modifiedAt: null };
  return {
    totals: computeTotals([entry]),
    listEntries: () => [entry],
    async *readEntries() {
      yield { entry, chunks: readChunks(content) };
    },
    readEntry: (_index, range) => readChunks(content, range),
  };
}

function isTarContent(prefix: Uint8Array, archiveName: string): boolean {
  return startsWithTarHeader(prefix) || COMPRESSED_TAR_EXTENSION.test(archiveName);
}

function readFirstBlock(source: ByteSource): Promise<Uint8Array> {
  return collectBytes(readChunks(source, { start: 0, end: TAR_BLOCK_BYTE_COUNT }));
}
