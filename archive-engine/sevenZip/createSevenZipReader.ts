import { computeTotals } from '@/lib/archives/ArchiveEntry';
import { DamagedEntryError } from '@/lib/archives/ArchiveError';
import type { ByteRange } from '@/lib/volumes/VolumeProvider';

import { type ArchiveReader, getByEntryIndex } from '../ArchiveReader';
import { readChunks } from '../io/ByteSource';
import type { SevenZipArchive } from './openSevenZipArchive';

export function createSevenZipReader({
  entries,
  firstEncryptedIndex,
  decoder,
}: SevenZipArchive): ArchiveReader {
  async function* readEntry(index: number, range?: ByteRange): AsyncGenerator<Uint8Array> {
    const { name, type, size } = getByEntryIndex(entries, index);
    const content = await decoder.decodeEntry(index);
    if (type === 'file' && content.size !== size) {
      throw new DamagedEntryError(`Entry name=${name} declares ${size} bytes and has ${content.size}`);
    }
    yield* readChunks(content, range);
  }

  return {
    totals: computeTotals(entries),
    async *listEntries() {
      if (firstEncryptedIndex !== -1) await decoder.decodeEntry(firstEncryptedIndex);
      yield* entries;
    },
    async *readEntries() {
      await decoder.decodeAll();
      for (const entry of entries) yield { entry, chunks: readEntry(entry.index) };
    },
    readEntry,
  };
}
