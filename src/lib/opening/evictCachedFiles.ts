import { sortItems } from '@/lib/files/sortItems';
import { sumSizes } from '@/lib/files/sumSizes';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

/** Deletes the oldest entry directories below `cacheDirectoryPath` until the rest fit `maxByteCount`. */
export async function evictCachedFiles(
  cacheVolume: VolumeProvider,
  cacheDirectoryPath: string,
  maxByteCount: number,
): Promise<void> {
  const entries = sortItems(await cacheVolume.list(cacheDirectoryPath), { sortKey: 'date', sortDir: 'desc' });
  let byteCount = 0;
  for (const entry of entries) {
    const files = await cacheVolume.list(entry.path);
    byteCount += sumSizes(files);
    if (byteCount <= maxByteCount && files.length > 0) continue;

    for (const file of files) await cacheVolume.delete(file);
    await cacheVolume.delete(entry);
  }
}
