import { File, FileMode } from 'expo-file-system';

import { verifyChunks } from '@/lib/volumes/chunks';
import type { FileContent, WriteOptions } from '@/lib/volumes/VolumeProvider';

interface ChunkWriteOptions extends WriteOptions {
  /** Wraps each native call to translate its error. An error from `content.chunks` passes through unchanged. */
  callNative<Result>(call: () => Result | Promise<Result>): Promise<Result>;
}

/** Fills the empty file at `uri`. On shared storage, Expo can open only a file that exists. */
export async function writeFileChunks(
  uri: string,
  content: FileContent,
  { signal, onProgress, callNative }: ChunkWriteOptions,
): Promise<void> {
  const handle = await callNative(() => new File(uri).open(FileMode.Append));
  let byteCount = 0;
  try {
    for await (const chunk of verifyChunks(uri, content, signal)) {
      await callNative(() => handle.writeBytes(chunk));
      byteCount += chunk.length;
      onProgress?.(byteCount);
    }
  } finally {
    await callNative(() => handle.close());
  }
}
