import { createTarDecoder, type TarHeader } from 'modern-tar';

import type { ArchiveEntry, EntryContent, EntryType } from '@/lib/archives/ArchiveEntry';
import { ArchiveError } from '@/lib/archives/ArchiveError';
import { assertEntryCount } from '@/lib/archives/archiveLimits';

import { createStream, iterateStream } from '../io/streams';
import { toArchiveError } from '../toArchiveError';
import { isGnuSparseHeaderAt, TAR_BLOCK_BYTE_COUNT } from './tarHeader';

const ENTRY_TYPES: Record<string, EntryType> = {
  file: 'file',
  directory: 'directory',
  symlink: 'symlink',
  link: 'hardLink',
};

export async function* readTarEntries(tarChunks: AsyncIterable<Uint8Array>): AsyncGenerator<EntryContent> {
  // Without `strict`, modern-tar accepts a truncated archive and a bad header checksum.
  const decoder = createTarDecoder({ strict: true });
  const tarEntries = createStream(rejectGnuSparseHeaders(tarChunks)).pipeThrough(decoder);
  let index = 0;
  for await (const { header, body } of iterateDecoderStream(tarEntries)) {
    assertEntryCount(index + 1);
    yield { entry: toArchiveEntry(header, index), chunks: iterateDecoderStream(body) };
    index += 1;
  }
}

async function* iterateDecoderStream<Value>(stream: ReadableStream<Value>): AsyncGenerator<Value> {
  try {
    yield* iterateStream(stream);
  } catch (error) {
    throw toArchiveError(error);
  }
}

function toArchiveEntry(header: TarHeader, index: number): ArchiveEntry {
  const { name, size, mtime, linkname, pax = {} } = header;
  if (Object.keys(pax).some((key) => key.startsWith('GNU.sparse.'))) throw createSparseError();
  const type = ENTRY_TYPES[header.type ?? 'file'] ?? 'special';
  const linkTarget = type === 'symlink' || type === 'hardLink' ? linkname : undefined;
  return { index, name, type, size, modifiedAt: mtime?.getTime() ?? null, linkTarget };
}

/** modern-tar reports this header type as a regular file, whose content would lack its holes. */
async function* rejectGnuSparseHeaders(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  let blockOffset = 0;
  for await (const chunk of chunks) {
    for (; blockOffset < chunk.length; blockOffset += TAR_BLOCK_BYTE_COUNT) {
      if (isGnuSparseHeaderAt(chunk, blockOffset)) throw createSparseError();
    }
    blockOffset -= chunk.length;
    yield chunk;
  }
}

function createSparseError(): ArchiveError {
  return new ArchiveError('unsupportedArchive', 'The tar has a sparse entry');
}
