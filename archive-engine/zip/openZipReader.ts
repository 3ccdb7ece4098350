import type { Entry } from '@zip.js/zip.js';
import pLimit from 'p-limit';

import { type ArchiveEntry, computeTotals, type EntryType } from '@/lib/archives/ArchiveEntry';
import { ArchiveError, DamagedEntryError } from '@/lib/archives/ArchiveError';
import { MEBIBYTE } from '@/lib/archives/archiveLimits';
import { readPrefix } from '@/lib/archives/readPrefix';
import { readSmallEntriesAhead } from '@/lib/archives/readSmallEntriesAhead';

import { type ArchiveReader, getByEntryIndex, type ReaderContext } from '../ArchiveReader';
import { type ByteSource, readChunks } from '../io/ByteSource';
import { iterateStream } from '../io/streams';
import { createSevenZipReader } from '../sevenZip/createSevenZipReader';
import { openSevenZipArchive } from '../sevenZip/openSevenZipArchive';
import { listZipEntries } from './listZipEntries';
import { loadJsZipDecoder } from './loadJsZipDecoder';
import { translateZipError } from './translateZipError';

/** Store, Deflate and Deflate64. */
const ZIP_JS_METHODS = [0, 8, 9];

/** Both libraries wait for several turns of the event loop in each entry, so small ones overlap. */
const DECODE_AHEAD_ENTRY_COUNT = 32;

const PASSWORD_CHECK_BYTE_COUNT = MEBIBYTE;

export async function openZipReader(source: ByteSource, context: ReaderContext): Promise<ArchiveReader> {
  const zipEntries = await listZipEntries(source, context);
  const entries = zipEntries.map(toArchiveEntry);
  const encryptedEntries = zipEntries.filter((zipEntry) => zipEntry.encrypted);
  if (encryptedEntries.length > 0 && context.password === undefined) {
    throw new ArchiveError('passwordRequired', `${encryptedEntries.length} entries are encrypted`);
  }
  if (zipEntries.some(({ compressionMethod }) => !ZIP_JS_METHODS.includes(compressionMethod))) {
    return openWithSevenZip(source, entries, context);
  }
  await verifyPassword(encryptedEntries);

  const getSpooledContent = createContentSpooler(context);
  return {
    totals: computeTotals(entries),
    listEntries: () => entries,
    async *readEntries() {
      const decodeEntry = (await loadJsZipDecoder(source, zipEntries)) ?? decodeWithZipJs;
      yield* readSmallEntriesAhead(entries, DECODE_AHEAD_ENTRY_COUNT, (entry) => ({
        entry,
        chunks: decodeEntry(getByEntryIndex(zipEntries, entry.index)),
      }));
    },
    async *readEntry(index, range) {
      const zipEntry = getByEntryIndex(zipEntries, index);
      yield* range ? readChunks(await getSpooledContent(zipEntry), range) : decodeWithZipJs(zipEntry);
    },
  };
}

function toArchiveEntry(zipEntry: Entry, index: number): ArchiveEntry {
  const { filename, uncompressedSize, lastModDate, rawLastModDate } = zipEntry;
  const modifiedAt = rawLastModDate === 0 ? null : lastModDate.getTime();
  return { index, name: filename, type: getEntryType(zipEntry), size: uncompressedSize, modifiedAt };
}

function getEntryType({ filename, directory, symlink, uncompressedSize }: Entry): EntryType {
  // .NET Framework ends a directory's name with a backslash, and sets no attribute.
  if (directory || (filename.endsWith('\\') && uncompressedSize === 0)) return 'directory';
  return symlink ? 'symlink' : 'file';
}

async function* decodeWithZipJs(zipEntry: Entry): AsyncGenerator<Uint8Array> {
  if (zipEntry.directory) return;
  try {
    yield* iterateStream(zipEntry.createReadable());
  } catch (error) {
    throw translateZipError(error, zipEntry);
  }
}

/** The names still come from zip.js, because 7-Zip ignores legacy code pages. */
async function openWithSevenZip(
  source: ByteSource,
  entries: ArchiveEntry[],
  context: ReaderContext,
): Promise<ArchiveReader> {
  const archive = await openSevenZipArchive(source, 'zip', context);
  const isSameListing =
    archive.entries.length === entries.length &&
    archive.entries.every(({ index, size }) => entries[index]?.size === size);
  if (!isSameListing) throw new ArchiveError('damagedArchive', '7-Zip and zip.js list different entries');
  return createSevenZipReader({ ...archive, entries });
}

/** Decodes the start of the smallest entry that has content, so that nothing is written with a wrong key. */
async function verifyPassword(encryptedEntries: Entry[]): Promise<void> {
  const [smallestEntry = encryptedEntries[0]] = encryptedEntries
    .filter((zipEntry) => zipEntry.uncompressedSize > 0)
    .sort((first, second) => first.uncompressedSize - second.uncompressedSize);
  try {
    if (smallestEntry) await readPrefix(decodeWithZipJs(smallestEntry), PASSWORD_CHECK_BYTE_COUNT);
  } catch (error) {
    // The password was accepted. The damage is reported when that entry is read.
    if (!(error instanceof DamagedEntryError)) throw error;
  }
}

/** Deflate cannot seek, so an entry that is read by range, such as a nested archive, is decoded once. */
function createContentSpooler(context: ReaderContext): (zipEntry: Entry) => Promise<ByteSource> {
  const runExclusively = pLimit(1);
  const contents = new Map<Entry, ByteSource>();

  async function spoolContent(zipEntry: Entry): Promise<ByteSource> {
    const spooledContent = contents.get(zipEntry);
    if (spooledContent) return spooledContent;
    const spool = await context.createSpool();
    const content = await spool.appendChunks(decodeWithZipJs(zipEntry));
    contents.set(zipEntry, content);
    return content;
  }

  return (zipEntry) => runExclusively(spoolContent, zipEntry);
}
