import { formatRange, splitRange } from '../http/byteRanges';
import { type HttpHeaders, pickHeaders } from '../http/HttpMessage';
import { encodeComponent, encodePath } from '../http/percentEncoding';
import { sendResumable } from '../http/sendResumable';
import { MAX_PART_COUNT, readRevision, runMultipartUpload, type WriteTarget } from './multipartUpload';
import type { ObjectRevision } from './remoteIds';
import { sendCreatingRequest } from './sendCreatingRequest';

export interface CopySource extends ObjectRevision {
  key: string;
  size: number;
}

/** Far below CopyObject's limit of 5 GiB, so that a large copy reports progress and can be cancelled. */
export const COPY_PART_BYTE_COUNT = 256 * 1024 * 1024;

/** CopyObject keeps these by itself. A multipart copy has to send them. */
const STORED_HEADER_NAME = /^(content-(type|encoding|disposition|language)$|cache-control$|x-amz-meta-)/;

/** Copies one revision within the bucket, on the server. Rejects with `sourceChanged` when it was replaced. */
export async function copyObject(target: WriteTarget, source: CopySource): Promise<ObjectRevision> {
  if (source.size > COPY_PART_BYTE_COUNT) return copyInParts(target, source);

  const { client, key, options } = target;
  const request = { serverCopyByteCount: source.size, signal: options.signal };
  const revision = await sendResumable(options, () =>
    sendCreatingRequest(target, async (conditionHeaders) => {
      const headers = { ...createSourceHeaders(client.bucket, source), ...conditionHeaders };
      return readRevision(await client.send('PUT', key, { ...request, headers }), 'CopyObjectResult');
    }),
  );
  options.onProgress?.(source.size);
  return revision;
}

async function copyInParts(target: WriteTarget, source: CopySource): Promise<ObjectRevision> {
  const { client, key, options } = target;
  const sourceHead = await sendResumable(options, () =>
    client.send('HEAD', source.key, { query: { versionId: source.versionId }, signal: options.signal }),
  );
  const partByteCount = Math.max(COPY_PART_BYTE_COUNT, Math.ceil(source.size / MAX_PART_COUNT));
  return runMultipartUpload(target, {
    parts: splitRange({ start: 0, end: source.size }, partByteCount),
    bufferedByteCount: 0,
    headers: pickHeaders(sourceHead.headers, STORED_HEADER_NAME),
    async sendPart(range, partOptions) {
      const byteCount = range.end - range.start;
      const headers = {
        ...createSourceHeaders(client.bucket, source),
        'x-amz-copy-source-range': `bytes=${formatRange(range)}`,
      };
      const response = await client.send('PUT', key, {
        ...partOptions,
        headers,
        serverCopyByteCount: byteCount,
      });
      return { etag: readRevision(response, 'CopyPartResult').etag, byteCount };
    },
  });
}

function createSourceHeaders(bucket: string, { key, versionId, etag }: CopySource): HttpHeaders {
  const versionQuery = versionId === undefined ? '' : `?versionId=${encodeComponent(versionId)}`;
  const headers = { 'x-amz-copy-source': encodePath(`/${bucket}/${key}`) + versionQuery };
  return etag === undefined ? headers : { ...headers, 'x-amz-copy-source-if-match': etag };
}
