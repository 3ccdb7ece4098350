import type { ArchiveEntry } from '@/lib/archives/ArchiveEntry';
import { ArchiveError } from '@/lib/archives/ArchiveError';
import { MAX_DICTIONARY_BYTE_COUNT, MAX_SEVEN_ZIP_ARCHIVE_BYTE_COUNT } from '@/lib/archives/archiveLimits';
import { getArchiveStem } from '@/lib/archives/archiveNames';

import type { ReaderContext } from '../ArchiveReader';
import type { ArchiveFormat } from '../detectFormat';
import { type ByteSource, readChunks } from '../io/ByteSource';
import { createLineDecoder } from '../io/createLineDecoder';
import { type ListedEntry, ListingParser } from './ListingParser';
import { runSevenZip, UNNAMED_ENTRY_NAME } from './runSevenZip';
import { type CommandRunner, SevenZipDecoder } from './SevenZipDecoder';

export interface SevenZipArchive {
  entries: ArchiveEntry[];
  /** The first entry whose content depends on the password, or -1. */
  firstEncryptedIndex: number;
  decoder: SevenZipDecoder;
}

/** Technical format, no header, no progress, dates in UTC. */
const LIST_COMMAND = ['l', '-slt', '-ba', '-bsp0', '-slmu'];

/** Copies the archive to a spool file, lists it and enforces the limits. */
export async function openSevenZipArchive(
  source: ByteSource,
  format: ArchiveFormat,
  context: ReaderContext,
): Promise<SevenZipArchive> {
  const runCommand = await createCommandRunner(source, format, context);
  const listedEntries = await listArchive(runCommand, context.password);
  for (const listedEntry of listedEntries) assertDecodable(listedEntry, context.password);

  const entries = listedEntries.map(({ entry }) => entry);
  return {
    entries: entries.map((entry) =>
      entry.name === UNNAMED_ENTRY_NAME ? { ...entry, name: getArchiveStem(context.name) } : entry,
    ),
    firstEncryptedIndex: listedEntries.findIndex(({ entry, isEncrypted }) => isEncrypted && entry.size > 0),
    decoder: new SevenZipDecoder(runCommand, entries, await context.createSpool(), context),
  };
}

async function createCommandRunner(
  source: ByteSource,
  format: ArchiveFormat,
  context: ReaderContext,
): Promise<CommandRunner> {
  if (source.size > MAX_SEVEN_ZIP_ARCHIVE_BYTE_COUNT) {
    throw new ArchiveError(
      'archiveTooLarge',
      `size=${source.size} exceeds ${MAX_SEVEN_ZIP_ARCHIVE_BYTE_COUNT}`,
    );
  }
  const archive = await context.createSpool();
  archive.assertCapacity(source.size);
  await archive.appendChunks(readChunks(source));
  const wasmBinary = context.loadSevenZipWasm();
  return (command, listeners) =>
    runSevenZip({ wasmBinary, archive, commandArguments: [...command, `-t${format}`], ...listeners });
}

/** A wrong password and a damaged header fail alike, so the first attempt tests for a password prompt. */
async function listArchive(runCommand: CommandRunner, password: string | undefined): Promise<ListedEntry[]> {
  async function runListing(switches: string[]) {
    const parser = new ListingParser();
    const onOutput = createLineDecoder((line) => parser.addLine(line));
    return { parser, ...(await runCommand([...LIST_COMMAND, ...switches], { onOutput })) };
  }

  const plainListing = await runListing([]);
  if (plainListing.exitCode === 0) return plainListing.parser.listedEntries;
  if (!plainListing.hasPrompted) throw new ArchiveError('damagedArchive', '7-Zip cannot list the archive');
  if (password === undefined) throw new ArchiveError('passwordRequired', 'The header is encrypted');

  const decryptedListing = await runListing([`-p${password}`]);
  if (decryptedListing.exitCode === 0) return decryptedListing.parser.listedEntries;
  throw new ArchiveError('wrongPassword', '7-Zip cannot decrypt the header');
}

function assertDecodable(
  { entry, isEncrypted, dictionaryByteCount }: ListedEntry,
  password: string | undefined,
): void {
  if (dictionaryByteCount > MAX_DICTIONARY_BYTE_COUNT) {
    const message = `Entry name=${entry.name} has a dictionary of ${dictionaryByteCount} bytes`;
    throw new ArchiveError('dictionaryTooLarge', message);
  }
  if (isEncrypted && password === undefined) {
    throw new ArchiveError('passwordRequired', `Entry name=${entry.name} is encrypted`);
  }
}
