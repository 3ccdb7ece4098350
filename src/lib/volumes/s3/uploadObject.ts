import { collectBytes, fillBuffers, verifyChunks } from '../chunks';
import { createContentHeaders } from '../http/createContentHeaders';
import { sendResumable } from '../http/sendResumable';
import { VolumeError } from '../VolumeError';
import type { FileContent } from '../VolumeProvider';
import { MAX_PART_COUNT, readRevision, runMultipartUpload, type WriteTarget } from './multipartUpload';
import type { ObjectRevision } from './remoteIds';
import { sendCreatingRequest } from './sendCreatingRequest';

/** The smallest part that S3 accepts. */
export const MIN_PART_BYTE_COUNT = 5 * 1024 * 1024;
/** A part is held in memory, which limits an upload to 312 GiB. */
const MAX_PART_BYTE_COUNT = 32 * 1024 * 1024;

/** One PUT for content that fits in a part, else a multipart upload. */
export async function uploadObject(target: WriteTarget, content: FileContent): Promise<ObjectRevision> {
  const { client, key, options } = target;
  const chunks = verifyChunks(key, content, options.signal);
  if (content.size !== null && content.size <= MIN_PART_BYTE_COUNT) {
    return putObject(target, await collectBytes(chunks));
  }

  const partByteCount = Math.max(MIN_PART_BYTE_COUNT, Math.ceil((content.size ?? 0) / MAX_PART_COUNT));
  if (partByteCount > MAX_PART_BYTE_COUNT) {
    throw new VolumeError(
      'fileTooLarge',
      `size=${content.size} exceeds ${MAX_PART_BYTE_COUNT * MAX_PART_COUNT} bytes`,
    );
  }
  // Buffers are reused, because the garbage collector would let many sent parts accumulate.
  const freeBuffers: Uint8Array[] = [];
  const parts = fillBuffers(chunks, () => freeBuffers.pop() ?? new Uint8Array(partByteCount));
  const { value: firstPart = new Uint8Array() } = await parts.next();
  if (firstPart.length < partByteCount) return putObject(target, firstPart);

  try {
    return await runMultipartUpload(target, {
      parts: prependPart(firstPart, parts),
      bufferedByteCount: partByteCount,
      headers: createContentHeaders(key),
      async sendPart(body, partOptions) {
        const { etag } = readRevision(await client.send('PUT', key, { ...partOptions, body }));
        freeBuffers.push(body);
        return { etag, byteCount: body.length };
      },
    });
  } finally {
    // Closes the source when the upload fails before it has read past the first part.
    await parts.return(undefined);
  }
}

async function putObject(target: WriteTarget, body: Uint8Array): Promise<ObjectRevision> {
  const { client, key, options } = target;
  const { signal, isInteractive } = options;
  const revision = await sendResumable(options, () =>
    sendCreatingRequest(target, async (conditionHeaders) => {
      const headers = { ...createContentHeaders(key), ...conditionHeaders };
      return readRevision(await client.send('PUT', key, { body, headers, signal, isInteractive }));
    }),
  );
  options.onProgress?.(body.length);
  return revision;
}

async function* prependPart(
  firstPart: Uint8Array,
  parts: AsyncIterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  yield firstPart;
  yield* parts;
}
