import { forEachConcurrently } from '@/lib/async/forEachConcurrently';
import type { FileItem } from '@/lib/files/FileItem';
import { groupByDepth } from '@/lib/files/groupItems';

import type { CallOptions, VolumeProvider } from './VolumeProvider';
import { walkTree } from './walkTree';

/** Permanently deletes a file, or a directory with everything below it. */
export async function deleteTree(
  provider: VolumeProvider,
  item: FileItem,
  options?: CallOptions,
): Promise<void> {
  if (!item.isDir) return provider.delete(item, options);
  if (provider.deleteRecursively) return provider.deleteRecursively(item, options);

  const pages = [[item]];
  for await (const step of walkTree(provider, item.path)) {
    if (step.kind === 'unreadable') throw step.error;
    pages.push(step.items);
  }
  for (const level of groupByDepth(pages.flat(), ({ path }) => path).reverse()) {
    await forEachConcurrently(level, provider.traits.maxConcurrency, (child) =>
      provider.delete(child, options),
    );
  }
}
