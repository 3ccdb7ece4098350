import { useCallback } from 'react';

import { measureItems } from '@/lib/details/measureItems';
import type { DirectoryLocation, FileItem } from '@/lib/files/FileItem';
import { type ConflictPreview, previewConflicts } from '@/lib/text/describeConflicts';

import { useAsyncResult } from './useAsyncResult';
import { useServices } from './useServices';

/** Undefined until the destination has been listed, and when it cannot be. The transfer does not need it. */
export function useConflictPreview(
  items: FileItem[],
  { volumeId, path }: DirectoryLocation,
): ConflictPreview | undefined {
  const { getProvider } = useServices().volumes;
  const loadPreview = useCallback(
    async (signal: AbortSignal) => {
      const provider = getProvider(volumeId);
      return previewConflicts(
        items,
        await provider.list(path, { signal, isInteractive: true }),
        provider.traits,
      );
    },
    [getProvider, items, volumeId, path],
  );
  return useAsyncResult(loadPreview).value;
}

export function useOlderVersionCount(items: [FileItem, ...FileItem[]]): number {
  const { findVolume } = useServices().volumes;
  const measureDirectories = useCallback(
    async (signal: AbortSignal) => {
      const volume = findVolume(items[0].volumeId);
      const directories = items.filter((item) => item.isDir);
      return volume?.kind === 'cloud' ? measureItems(volume.provider, directories, { signal }) : null;
    },
    [findVolume, items],
  );
  return useAsyncResult(measureDirectories).value?.olderVersionCount ?? 0;
}
