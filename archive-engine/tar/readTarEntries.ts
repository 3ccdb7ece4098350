import { createTarDecoder, type TarHeader } from 'modern-tar';

import type { ArchiveEntry, EntryContent, EntryType } from '@/lib/archives/ArchiveEntry';
import { ArchiveError } from '@/lib/archives/ArchiveError';
import { assertEntryCount } from '@/lib/archives/archiveLimits';

import { createStream, iterateStream } from '../io/streams';
import { toArchiveError } from '../toArchiveError';
import { isHeaderOfType, TAR_BLOCK_BYTE_COUNT } from './tarHeader';

const ENTRY_TYPES: Record<string, EntryType> = {
  file: 'file',
  directory: 'directory',
  symlink: 'symlink',
  link: 'hardLink',
};

/** modern-tar reports these header types as regular files. */
const GNU_TYPE_FLAGS = { sparse: 'S', volumeLabel: 'V', continuation: 'M' };

export async function* readTarEntries(tarChunks: AsyncIterable<Uint8Array>): AsyncGenerator<EntryContent> {
  // Without `strict`, modern-tar accepts a truncated archive and a bad header checksum.
  const decoder = createTarDecoder({ strict: true });
  const tarEntries = createStream(rejectGnuSparseHeaders(handleGnuVolumeHeaders(tarChunks))).pipeThrough(
    decoder,
  );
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

/** A volume can start with a label, which is dropped, and then the remainder of the previous volume's file. */
async function* handleGnuVolumeHeaders(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  let isFirstChunk = true;
  for await (const chunk of chunks) {
    const hasLabel = isFirstChunk && isHeaderOfType(chunk, 0, GNU_TYPE_FLAGS.volumeLabel);
    const byteOffset = hasLabel ? TAR_BLOCK_BYTE_COUNT : 0;
    if (isFirstChunk && isHeaderOfType(chunk, byteOffset, GNU_TYPE_FLAGS.continuation)) {
      throw new ArchiveError('splitArchive', 'The first entry starts in another volume');
    }
    isFirstChunk = false;
    yield chunk.subarray(byteOffset);
  }
}

/** The content of a sparse entry would lack its holes. */
async function* rejectGnuSparseHeaders(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  let blockOffset = 0;
  for await (const chunk of chunks) {
    for (; blockOffset < chunk.length; blockOffset += TAR_BLOCK_BYTE_COUNT) {
      if (isHeaderOfType(chunk, blockOffset, GNU_TYPE_FLAGS.sparse)) throw createSparseError();
    }
    blockOffset -= chunk.length;
    yield chunk;
  }
}

function createSparseError(): ArchiveError {
  return new ArchiveError('unsupportedArchive', 'The tar has a sparse entry');
}
