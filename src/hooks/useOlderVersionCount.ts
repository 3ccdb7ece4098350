import { useCallback } from 'react';

import { measureItems } from '@/lib/details/measureItems';
import type { FileItem } from '@/lib/files/FileItem';
import type { NonEmptyArray } from '@/lib/files/groupItems';

import { useAsyncResult } from './useAsyncResult';
import { useServices } from './useServices';

export function useOlderVersionCount(items: NonEmptyArray<FileItem>): number {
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
