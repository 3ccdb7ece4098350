import type { EntryContent } from '@/lib/archives/ArchiveEntry';
import { readSmallEntriesAhead } from '@/lib/archives/readSmallEntriesAhead';
import type { FileItem } from '@/lib/files/FileItem';
import { VolumeError } from '@/lib/volumes/VolumeError';

import type { OperationContext } from '../OperationContext';
import { reportItemError } from '../runItem';
import type { PlannedZipEntry } from './planZipEntries';

/** Small files are read ahead of the zip writer, which hides the latency of a server. */
const READ_AHEAD_ENTRY_COUNT = 5;

export function readZipEntries(
  context: OperationContext,
  plannedEntries: PlannedZipEntry[],
): AsyncIterable<EntryContent> {
  return readSmallEntriesAhead(
    plannedEntries.entries(),
    READ_AHEAD_ENTRY_COUNT,
    ([index, { entryName, item }]) => {
      const { isDir, size, modifiedAt } = item;
      return {
        entry: { index, name: entryName, type: isDir ? 'directory' : 'file', size, modifiedAt },
        chunks: readSourceChunks(context, item),
      };
    },
  );
}

/** A failure is reported under the source's path, and also fails the zip. */
async function* readSourceChunks(context: OperationContext, item: FileItem): AsyncGenerator<Uint8Array> {
  if (item.isDir) return;
  const progress = context.progress.trackFile(item.name, item.size);
  let byteCount = 0;
  try {
    for await (const chunk of context.getProvider(item.volumeId).read(item)) {
      byteCount += chunk.length;
      if (byteCount > item.size) break;
      progress.setByteCount(byteCount);
      yield chunk;
    }
    if (byteCount !== item.size) {
      throw new VolumeError('sourceChanged', `path=${item.path} no longer has size=${item.size}`);
    }
  } catch (error) {
    reportItemError(context, item, error);
    throw error;
  }
  progress.finish();
}
