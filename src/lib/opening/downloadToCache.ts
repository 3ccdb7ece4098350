import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { CodedError } from '@/lib/errors/CodedError';
import { type FileItem, getItemKey } from '@/lib/files/FileItem';
import { sanitizeName } from '@/lib/files/names';
import { joinPath } from '@/lib/files/paths';
import type { VolumeProvider, WriteOptions } from '@/lib/volumes/VolumeProvider';

import { evictCachedFiles } from './evictCachedFiles';

const MAX_CACHE_BYTE_COUNT = 1_000_000_000;

const CACHE_DIRECTORY_PATH = '/opened';

interface DownloadOptions extends Pick<WriteOptions, 'signal' | 'onProgress'> {
  provider: VolumeProvider;
  cacheVolume: VolumeProvider;
}

/**
 * Makes a file that has no local URI available to other apps, and returns its path in `cacheVolume`. Each
 * revision has its own directory, so the file keeps its name and two versions never share an entry.
 */
export async function downloadToCache(
  item: FileItem,
  { provider, cacheVolume, signal, onProgress }: DownloadOptions,
): Promise<string> {
  if (item.size > MAX_CACHE_BYTE_COUNT) {
    throw new CodedError(
      'tooLargeToOpen',
      `size=${item.size} exceeds the cache's ${MAX_CACHE_BYTE_COUNT} bytes`,
    );
  }

  const entryPath = joinPath(CACHE_DIRECTORY_PATH, hashRevision(item));
  const filePath = joinPath(entryPath, sanitizeName(item.name, false, cacheVolume.traits));
  const cachedFile = await cacheVolume.stat({ path: filePath });
  // Without a date or a remoteId, a changed file of the same size would have the same hash.
  const isRevisionKnown = item.modifiedAt !== null || item.remoteId !== undefined;
  if (cachedFile?.size === item.size && isRevisionKnown) return filePath;

  if (cachedFile) await cacheVolume.delete(cachedFile);
  await ensureDirectory(cacheVolume, CACHE_DIRECTORY_PATH);
  await evictCachedFiles(cacheVolume, CACHE_DIRECTORY_PATH, MAX_CACHE_BYTE_COUNT - item.size);
  await ensureDirectory(cacheVolume, entryPath);
  try {
    const chunks = provider.read(item, { signal, isInteractive: true });
    await cacheVolume.write(filePath, { chunks, size: item.size }, { signal, onProgress });
    return filePath;
  } catch (error) {
    const partialFile = await cacheVolume.stat({ path: filePath });
    if (partialFile) await cacheVolume.delete(partialFile);
    throw error;
  }
}

function hashRevision(item: FileItem): string {
  const revision = JSON.stringify([item.volumeId, getItemKey(item), item.size, item.modifiedAt]);
  return bytesToHex(sha256(utf8ToBytes(revision)));
}

async function ensureDirectory(provider: VolumeProvider, path: string): Promise<void> {
  if (!(await provider.stat({ path }))) await provider.createDirectory(path);
}
