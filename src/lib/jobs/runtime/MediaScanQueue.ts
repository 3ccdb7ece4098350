import { isSameOrDescendantPath } from '@/lib/files/paths';
import { TRASH_DIRECTORY_PATH } from '@/lib/files/visibility';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

const BATCH_PATH_COUNT = 200;

/** Collects the paths that a job created or removed, and reports them to the media index in batches. */
export class MediaScanQueue {
  private readonly pathsByProvider = new Map<VolumeProvider, string[]>();

  addPath(provider: VolumeProvider, path: string): void {
    if (!provider.scanMedia || isSameOrDescendantPath(path, TRASH_DIRECTORY_PATH)) return;

    const paths = this.pathsByProvider.get(provider) ?? [];
    paths.push(path);
    this.pathsByProvider.set(provider, paths);
    if (paths.length >= BATCH_PATH_COUNT) this.flush();
  }

  /** The job neither waits for the index nor fails with it. */
  flush(): void {
    for (const [provider, paths] of this.pathsByProvider) {
      provider.scanMedia?.(paths).catch((error: unknown) => {
        console.warn(`Cannot scan ${paths.length} paths on volumeId=${provider.volumeId}`, error);
      });
    }
    this.pathsByProvider.clear();
  }
}
