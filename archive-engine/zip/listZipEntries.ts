import { type Entry, Reader, ZipReader } from '@zip.js/zip.js';

import { assertEntryCount } from '@/lib/archives/archiveLimits';

import type { ReaderContext } from '../ArchiveReader';
import type { ByteSource } from '../io/ByteSource';
import { translateZipError } from './translateZipError';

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
    // zip.js selects CP437 for a name that is neither flagged as UTF-8 nor valid UTF-8.
    decodeText: (bytes, encoding) =>
      encoding === 'cp437' && legacyEncoding ? new TextDecoder(legacyEncoding).decode(bytes) : undefined,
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
