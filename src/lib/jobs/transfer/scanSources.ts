import { forEachConcurrently } from '@/lib/async/forEachConcurrently';
import type { FileItem } from '@/lib/files/FileItem';
import { getParentPath } from '@/lib/files/paths';
import { isAppInternalItem } from '@/lib/files/visibility';
import { walkTree } from '@/lib/volumes/walkTree';

import type { OperationContext } from '../OperationContext';
import { reportItemError } from '../runItem';

/** The children of each directory, by its path. A directory that could not be read has no entry. */
export type SourceTree = Map<string, FileItem[]>;

/** Lists everything below `sources`, adds it to the job's totals, and reports unreadable directories. */
export async function scanSources(
  context: OperationContext,
  sources: FileItem[],
  shouldInclude: (item: FileItem) => boolean = () => true,
): Promise<SourceTree> {
  const tree: SourceTree = new Map();
  const [firstSource] = sources;
  if (!firstSource) return tree;
  const provider = context.getProvider(firstSource.volumeId);
  const walkOptions = { shouldInclude: (item: FileItem) => !isAppInternalItem(item) && shouldInclude(item) };

  async function addItem(item: FileItem): Promise<void> {
    if (item.isDir) tree.set(item.path, []);
    else context.progress.addTotals(1, item.size);
    await context.control.waitUntilRunnable();
  }

  async function scanDirectory({ path }: FileItem): Promise<void> {
    for await (const step of walkTree(provider, path, walkOptions)) {
      if (step.kind === 'unreadable') {
        reportUnreadable(step.directoryPath, step.error);
        continue;
      }
      for (const item of step.items) {
        tree.get(getParentPath(item.path))?.push(item);
        await addItem(item);
      }
    }
  }

  function reportUnreadable(path: string, error: unknown): void {
    reportItemError(context, { path }, error);
    tree.delete(path);
  }

  context.progress.setScanning(true);
  await forEachConcurrently(sources, provider.traits.maxConcurrency, async (source) => {
    await addItem(source);
    if (source.isDir) {
      await scanDirectory(source).catch((error: unknown) => reportUnreadable(source.path, error));
    }
  });
  context.progress.setScanning(false);
  return tree;
}
