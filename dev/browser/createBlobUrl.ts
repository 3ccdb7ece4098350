import { getMimeType } from '@/lib/files/fileTypes';

import type { LocalFile } from '../device/LocalMemoryProvider';

const urlByBytes = new WeakMap<Uint8Array, string>();

/** The same URL for as long as the file's content stays the same. */
export function createBlobUrl({ provider, path }: LocalFile): string {
  const bytes = provider.getBytes(path);
  const url =
    urlByBytes.get(bytes) ?? URL.createObjectURL(new Blob([bytes], { type: getMimeType(path) ?? '' }));
  urlByBytes.set(bytes, url);
  return url;
}
