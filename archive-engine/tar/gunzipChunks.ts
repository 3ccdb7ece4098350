import { Inflate } from 'pako';

import { ArchiveError } from '@/lib/archives/ArchiveError';

/** pako emits all output of one push at once, and deflate expands up to 1,032 times. */
const INPUT_SLICE_BYTE_COUNT = 16 * 1024;

/** Decodes every member of a gzip stream, and verifies each one's checksum. */
export async function* gunzipChunks(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  let inflater = createInflater(outputChunks);

  for await (const chunk of chunks) {
    for (let byteOffset = 0; byteOffset < chunk.length; byteOffset += INPUT_SLICE_BYTE_COUNT) {
      const slice = chunk.subarray(byteOffset, byteOffset + INPUT_SLICE_BYTE_COUNT);
      // pako continues with the next member only within one push. Zeros after a member are padding.
      if (inflater.ended && slice[0] !== 0) inflater = createInflater(outputChunks);
      if (!inflater.push(slice))
        throw new ArchiveError('damagedArchive', `Invalid gzip data: ${inflater.msg}`);
      yield* outputChunks.splice(0);
    }
  }
  if (!inflater.ended) throw new ArchiveError('damagedArchive', 'The gzip stream ends inside a member');
}

function createInflater(outputChunks: Uint8Array[]): Inflate {
  const inflater = new Inflate();
  inflater.onData = (chunk) => outputChunks.push(chunk);
  return inflater;
}
