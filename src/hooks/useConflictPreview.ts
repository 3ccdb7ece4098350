import { useCallback } from 'react';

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
