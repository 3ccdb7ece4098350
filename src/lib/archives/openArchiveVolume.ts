import { createTimeSlicer } from '@/lib/async/createTimeSlicer';
import { VolumeError } from '@/lib/volumes/VolumeError';

import { ARCHIVE_NAME_RULES, ArchiveIndex } from './ArchiveIndex';
import type { ArchiveService, ArchiveVolume, OpenedArchive, OpenVolumeOptions } from './ArchiveService';
import { BrowsedArchive } from './BrowsedArchive';

const MAX_CONCURRENT_READ_COUNT = 4;

export async function openArchiveVolume(
  service: ArchiveService,
  options: OpenVolumeOptions,
): Promise<ArchiveVolume> {
  const { volumeId, provider, signal } = options;
  // The pane's item can be stale, and the engine locates a zip's index by the archive's size.
  const archive = await provider.stat(options.archive, { signal, isInteractive: true });
  if (!archive) throw new VolumeError('notFound', `No archive at path=${options.archive.path}`);
  signal?.throwIfAborted();

  const browsedArchive = new BrowsedArchive(service, { ...options, archive });
  const abortOpening = (): Promise<void> => browsedArchive.close(signal?.reason);
  signal?.addEventListener('abort', abortOpening);
  try {
    const index = await buildIndex(volumeId, await browsedArchive.ensureOpen());
    return createVolume(options, index, browsedArchive);
  } catch (error) {
    await browsedArchive.close(error);
    throw error;
  } finally {
    signal?.removeEventListener('abort', abortOpening);
  }
}

async function buildIndex(volumeId: string, openedArchive: OpenedArchive): Promise<ArchiveIndex> {
  const index = new ArchiveIndex(volumeId);
  const yieldWhenDue = createTimeSlicer();
  for await (const { entry } of openedArchive.listEntries()) {
    index.addEntry(entry);
    await yieldWhenDue();
  }
  return index;
}

function createVolume(
  { volumeId, provider }: OpenVolumeOptions,
  index: ArchiveIndex,
  browsedArchive: BrowsedArchive,
): ArchiveVolume {
  async function rejectChange(): Promise<never> {
    throw new VolumeError('readOnly', `volumeId=${volumeId} is an archive`);
  }

  return {
    volumeId,
    traits: {
      ...ARCHIVE_NAME_RULES,
      hasAtomicWrite: false,
      requiresNetwork: provider.traits.requiresNetwork,
      maxConcurrency: MAX_CONCURRENT_READ_COUNT,
    },
    test: (options) => provider.test(options),
    async list(path, options) {
      options?.signal?.throwIfAborted();
      const children = index.findNode(path)?.children;
      if (!children) throw new VolumeError('notFound', `No directory at path=${path}`);
      return [...children];
    },
    async stat({ path }, options) {
      options?.signal?.throwIfAborted();
      return index.findNode(path)?.item ?? null;
    },
    async *read({ path, size }, { range, signal } = {}) {
      signal?.throwIfAborted();
      const entryIndex = index.findNode(path)?.entryIndex;
      if (entryIndex === undefined) throw new VolumeError('notFound', `No file at path=${path}`);
      const isPartial = range && (range.start > 0 || range.end < size);
      const openedArchive = await browsedArchive.ensureOpen();
      yield* openedArchive.readEntry(entryIndex, { range: isPartial ? range : undefined, signal });
    },
    write: rejectChange,
    delete: rejectChange,
    rename: rejectChange,
    createDirectory: rejectChange,
    close: () => browsedArchive.close(new VolumeError('volumeUnavailable', `volumeId=${volumeId} is closed`)),
  };
}
