import { type Entry, Reader, ZipReader } from '@zip.js/zip.js';

import { assertEntryCount } from '@/lib/archives/archiveLimits';

import type { ReaderContext } from '../ArchiveReader';
import type { ByteSource } from '../io/ByteSource';
import { translateZipError } from './translateZipError';

const MAX_ASCII_BYTE = 0x7f;

class ByteSourceReader extends Reader<ByteSource> {
  constructor(private readonly source: ByteSource) {
    super(source);
    this.size = source.size;
  }

  override async readUint8Array(start: number, length: number): Promise<Uint8Array> {
    const end = Math.min(this.size, start + length);
    return start < end ? this.source.readRange({ start, end }) : new Uint8Array();
  }
}

/** Reads only the central directory, at the end of the archive. */
export async function listZipEntries(
  source: ByteSource,
  { password, legacyEncoding }: ReaderContext,
): Promise<Entry[]> {
  const zipReader = new ZipReader(new ByteSourceReader(source), {
    password,
    useWebWorkers: false,
    checkCrc32: true,
    // The app counts unsafe names. zip.js would reject the whole archive for one.
    filenameValidation: 'tolerant',
    // Like unzip, trust the central directory: some writers leave other values in the local headers.
    checkLocalDirectory: false,
    decodeText: (bytes, encoding) =>
      encoding === 'cp437' ? decodeUnflaggedText(bytes, legacyEncoding) : undefined,
  });
  try {
    const zipEntries: Entry[] = [];
    let declaredCount = 0;
    const onprogress = (_index: number, totalCount: number): undefined => void (declaredCount = totalCount);
    for await (const zipEntry of zipReader.getEntriesGenerator({ onprogress })) {
      zipEntries.push(zipEntry);
      assertEntryCount(Math.max(declaredCount, zipEntries.length));
    }
    return zipEntries;
  } catch (error) {
    throw translateZipError(error);
  }
}

/**
 * zip.js selects CP437 for unflagged text that is ASCII or invalid UTF-8. Its table has symbols for the control
 * characters, such as the carriage return that ends the name of a macOS `Icon` file. Undefined accepts CP437.
 */
function decodeUnflaggedText(bytes: Uint8Array, legacyEncoding: string | null): string | undefined {
  const encoding = bytes.every((byte) => byte <= MAX_ASCII_BYTE) ? 'utf-8' : legacyEncoding;
  return encoding ? new TextDecoder(encoding).decode(bytes) : undefined;
}
