import { concatenateChunks, createByteContent } from '@/lib/volumes/chunks';
import { VolumeError } from '@/lib/volumes/VolumeError';

import type { OperationContext } from '../OperationContext';
import { reportItemError, runItem } from '../runItem';
import type { FileWrite } from './FileWrite';
import { writeFile } from './writeFile';

/** Smaller streams are held in memory, so that several are written at once and each can be repeated. */
const MAX_BUFFERED_BYTE_COUNT = 256 * 1024;

export interface StreamWrite extends Pick<
  FileWrite,
  'key' | 'source' | 'directory' | 'name' | 'size' | 'modifiedAt' | 'progress'
> {
  /** Iterated at most once. */
  chunks: AsyncIterable<Uint8Array>;
}

/**
 * Writes content that can be read only once, keeping both on a name conflict. Resolves as soon as `chunks` is
 * consumed or no longer needed; the rest runs in `context.tasks`. An item error is reported as an outcome.
 */
export async function writeStream(context: OperationContext, stream: StreamWrite): Promise<void> {
  await context.control.waitUntilRunnable();
  const { size } = stream;
  if (size === null || size > MAX_BUFFERED_BYTE_COUNT) return writeUnbuffered(context, stream);

  const bytes = await runItem(context, stream.source, () => bufferChunks(stream, size));
  if (!bytes) return;
  const readChunks = () => createByteContent(bytes).chunks;
  await context.tasks.startTask(() => writeContent(context, stream, { readChunks, isRepeatable: true }));
}

async function bufferChunks({ chunks, name }: StreamWrite, size: number): Promise<Uint8Array> {
  const bufferedChunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > size) throw new VolumeError('sizeMismatch', `name=${name} exceeds size=${size}`);
    bufferedChunks.push(chunk);
  }
  return concatenateChunks(bufferedChunks);
}

function writeUnbuffered(context: OperationContext, stream: StreamWrite): Promise<void> {
  return new Promise((resolve, reject) => {
    let isConsumed = false;

    async function* readChunks(): AsyncGenerator<Uint8Array> {
      yield* stream.chunks;
      isConsumed = true;
      resolve();
    }

    // A failure goes to the caller while it still waits, and to the task group afterward.
    function forwardError(error: unknown): void {
      if (isConsumed) throw error;
      reject(error);
    }

    const content = { readChunks, isRepeatable: false };
    context.tasks
      .startTask(() => writeContent(context, stream, content).then(resolve, forwardError))
      .catch(reject);
  });
}

async function writeContent(
  context: OperationContext,
  stream: StreamWrite,
  content: Pick<FileWrite, 'readChunks' | 'isRepeatable'>,
): Promise<void> {
  const file: FileWrite = { ...stream, ...content, conflictPolicy: 'keepBoth' };
  try {
    await writeFile(context, file);
    stream.progress?.finish();
  } catch (error) {
    stream.progress?.setByteCount(0);
    reportItemError(context, stream.source, error);
  }
}
