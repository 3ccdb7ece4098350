import type { FileItem } from '@/lib/files/FileItem';
import { downloadToCache } from '@/lib/opening/downloadToCache';
import { VolumeError } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

export interface ChecksumOptions {
  provider: VolumeProvider;
  cacheVolume: VolumeProvider;
  signal?: AbortSignal;
  /** Receives the bytes downloaded so far. Native hashing reports no progress. */
  onProgress?: (downloadedByteCount: number) => void;
}

/**
 * The SHA-256 of a file in lower-case hex. Hashing in JavaScript is slower than a download under Hermes, so a
 * file that `provider` cannot hash goes through the cache of opened files, whose size limit applies.
 */
export async function computeChecksum(item: FileItem, options: ChecksumOptions): Promise<string> {
  const { provider, cacheVolume, signal } = options;
  if (provider.computeSha256) return provider.computeSha256(item, { signal });
  if (!cacheVolume.computeSha256) {
    throw new VolumeError('unsupported', `volumeId=${cacheVolume.volumeId} has no computeSha256`);
  }

  const path = await downloadToCache(item, options);
  const cachedFile = await cacheVolume.stat({ path }, { signal });
  if (!cachedFile) throw new VolumeError('notFound', `The cached file at path=${path} was evicted`);
  return cacheVolume.computeSha256(cachedFile, { signal });
}
