import type { FileItem } from '@/lib/files/FileItem';
import { isAppInternalItem } from '@/lib/files/visibility';
import { runScan, type ScanOptions, type ScanProgress, type ScanStatus } from '@/lib/volumes/runScan';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';
import { walkTree } from '@/lib/volumes/walkTree';

/** An immutable snapshot. Hidden files and older versions count, because they take space and a copy takes them. */
export interface Measurement extends ScanStatus {
  byteCount: number;
  fileCount: number;
  /** The part of `fileCount` that is older versions. */
  olderVersionCount: number;
  /** The directories below the measured items, not those items themselves. */
  directoryCount: number;
  unreadableDirectoryCount: number;
}

/** Totals the files among `items` and everything below the directories among them. */
export function measureItems(
  provider: VolumeProvider,
  items: FileItem[],
  options: ScanOptions<Measurement> = {},
): Promise<Measurement> {
  const totals = {
    byteCount: 0,
    fileCount: 0,
    olderVersionCount: 0,
    directoryCount: 0,
    unreadableDirectoryCount: 0,
  };

  function countItem(item: FileItem): void {
    totals.byteCount += item.size;
    if (item.isDir) totals.directoryCount += 1;
    else totals.fileCount += 1;
    if (item.versionTag === 'older') totals.olderVersionCount += 1;
  }

  async function countTrees({ reportStep }: ScanProgress): Promise<void> {
    items.filter((item) => !item.isDir).forEach(countItem);
    const walkOptions = {
      signal: options.signal,
      shouldInclude: (item: FileItem) => !isAppInternalItem(item),
    };
    for (const directory of items.filter((item) => item.isDir)) {
      for await (const step of walkTree(provider, directory.path, walkOptions)) {
        if (step.kind === 'items') step.items.forEach(countItem);
        else totals.unreadableDirectoryCount += 1;
        await reportStep();
      }
    }
  }

  return runScan(countTrees, () => ({ ...totals }), options);
}
