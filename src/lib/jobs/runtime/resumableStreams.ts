import { type FileItem, getItemKey } from '@/lib/files/FileItem';
import { isSameRevision } from '@/lib/files/Revision';
import { VolumeError } from '@/lib/volumes/VolumeError';
import type { ReadOptions, VolumeProvider } from '@/lib/volumes/VolumeProvider';

import type { JobControl } from './JobControl';

/** After an outage, continues at the first byte not yet received, provided that the file is unchanged. */
export async function* readResumably(
  provider: VolumeProvider,
  control: JobControl,
  item: FileItem,
  options: ReadOptions,
): AsyncGenerator<Uint8Array> {
  const end = Math.min(options.range?.end ?? item.size, item.size);
  let byteOffset = options.range?.start ?? 0;
  let range = options.range;
  do {
    await control.waitUntilRunnable();
    try {
      for await (const chunk of provider.read(item, { ...options, range })) {
        byteOffset += chunk.length;
        yield chunk;
        await control.waitUntilRunnable();
      }
      return;
    } catch (error) {
      control.pauseOrRethrow(error, provider);
    }

    const currentItem = await control.runResumable(provider, () => provider.stat(item, options));
    if (!currentItem || !isSameRevision(currentItem, item)) {
      throw new VolumeError('sourceChanged', `path=${item.path} changed after byteOffset=${byteOffset}`);
    }
    if (byteOffset > 0) range = { start: byteOffset, end };
  } while (byteOffset < end);
}

/** After an outage, lists again and leaves out the items already yielded. */
export async function* listResumably(
  provider: VolumeProvider,
  control: JobControl,
  listPages: () => AsyncIterable<FileItem[]>,
): AsyncGenerator<FileItem[]> {
  const yieldedKeys = new Set<string>();
  for (;;) {
    await control.waitUntilRunnable();
    try {
      for await (const page of listPages()) {
        const newItems = page.filter((item) => !yieldedKeys.has(getItemKey(item)));
        for (const item of newItems) yieldedKeys.add(getItemKey(item));
        yield newItems;
        await control.waitUntilRunnable();
      }
      return;
    } catch (error) {
      control.pauseOrRethrow(error, provider);
    }
  }
}
