import { getParentPath } from '@/lib/files/paths';

import { collectBytes, verifyChunks } from '../chunks';
import { createContentHeaders } from '../http/createContentHeaders';
import type { RequestOptions } from '../http/HttpMessage';
import { sendResumable } from '../http/sendResumable';
import { SpoolFile } from '../http/SpoolFile';
import { VolumeError } from '../VolumeError';
import type { FileContent, VolumeProvider, WriteOptions } from '../VolumeProvider';
import type { WebDavClient } from './WebDavClient';

/** A larger file is streamed from disk by the native upload task. */
export const MAX_BUFFERED_UPLOAD_BYTE_COUNT = 2 * 1024 * 1024;

export interface Upload {
  client: WebDavClient;
  path: string;
  options: WriteOptions;
}

/** Always one PUT of the whole file: some servers handle a PUT with Content-Range by replacing the file. */
export async function uploadFile(
  upload: Upload,
  content: FileContent,
  cacheVolume: VolumeProvider,
): Promise<void> {
  const { path, options } = upload;
  const { size, localUri } = content;
  if (size !== null && size <= MAX_BUFFERED_UPLOAD_BYTE_COUNT) {
    const body = await collectBytes(verifyChunks(path, content, options.signal));
    await sendResumable(options, () => sendPut(upload, { body }));
    options.onProgress?.(size);
  } else if (size !== null && localUri !== undefined) {
    await streamFromDisk(upload, localUri, size);
  } else {
    await streamFromSpoolFile(upload, content, new SpoolFile(cacheVolume));
  }
}

async function streamFromSpoolFile(
  upload: Upload,
  content: FileContent,
  spoolFile: SpoolFile,
): Promise<void> {
  try {
    await spoolFile.write(content, upload.options.signal);
    await streamFromDisk(upload, spoolFile.getUri(), (await spoolFile.getItem()).size);
  } finally {
    await spoolFile.delete();
  }
}

async function streamFromDisk(upload: Upload, uri: string, size: number): Promise<void> {
  const { client, path, options } = upload;
  await sendResumable(options, async () => {
    // Renews the authentication challenge too, so that the whole file is not sent for a 401.
    const parent = { path: getParentPath(path), isDir: true };
    if (!(await client.findProperties(parent, 0, { signal: options.signal }))) {
      throw new VolumeError('notFound', `No directory at path=${parent.path}`);
    }
    await sendPut(upload, { file: { uri, onProgress: options.onProgress }, serverCopyByteCount: size });
  });
  options.onProgress?.(size);
}

async function sendPut({ client, path, options }: Upload, payload: RequestOptions): Promise<void> {
  const { signal, isInteractive } = options;
  const headers = createContentHeaders(path);
  await client.sendOrThrow('PUT', { path, isDir: false }, { ...payload, headers, signal, isInteractive });
}
