import pLimit from 'p-limit';

import { isSameRevision } from '@/lib/files/Revision';
import { VolumeError } from '@/lib/volumes/VolumeError';

import type { ArchiveService, OpenedArchive, OpenVolumeOptions } from './ArchiveService';

/** Keeps an archive open for a pane. Android can kill the engine's process meanwhile, so it reopens on demand. */
export class BrowsedArchive {
  private readonly lifetime = new AbortController();
  private readonly runExclusively = pLimit(1);
  private openedArchive: OpenedArchive | null = null;

  constructor(
    private readonly service: ArchiveService,
    private readonly options: OpenVolumeOptions,
  ) {}

  ensureOpen(): Promise<OpenedArchive> {
    return this.runExclusively(async () => {
      if (this.openedArchive?.isOpen()) return this.openedArchive;

      const { provider, archive, password } = this.options;
      const { signal } = this.lifetime;
      signal.throwIfAborted();
      if (this.openedArchive) await this.assertUnchanged();
      this.openedArchive = await this.service.openArchive({
        archive,
        password,
        signal,
        readRange: (range) => provider.read(archive, { range, signal }),
      });
      return this.openedArchive;
    });
  }

  /** Pending and later calls reject with `reason`. */
  async close(reason: unknown): Promise<void> {
    this.lifetime.abort(reason);
    await this.runExclusively(() => this.openedArchive?.close());
  }

  /** Entry indexes from the first listing would address other entries in a changed archive. */
  private async assertUnchanged(): Promise<void> {
    const { provider, archive } = this.options;
    const currentItem = await provider.stat(archive, { signal: this.lifetime.signal });
    if (!currentItem || !isSameRevision(currentItem, archive)) {
      throw new VolumeError('sourceChanged', `Archive path=${archive.path} changed after it was listed`);
    }
  }
}
