import type { FileItem } from '@/lib/files/FileItem';
import { haveEqualBytes } from '@/lib/volumes/haveEqualBytes';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';
import { isUnreadableItemError } from '@/lib/volumes/walkTree';

import { type BySide, type ComparisonEntry, type Side, SIDES } from './Comparison';

/** An entry for two files of equal size. */
export type SameSizeEntry = ComparisonEntry & { items: BySide<FileItem> };

export interface ContentOptions {
  providers: BySide<VolumeProvider>;
  signal: AbortSignal | undefined;
  yieldWhenDue: () => Promise<void>;
}

/** Returns `entry` with the status that the files' contents give it. Rejects when a whole volume fails. */
export async function compareContents(
  entry: SameSizeEntry,
  { providers, signal, yieldWhenDue }: ContentOptions,
): Promise<ComparisonEntry> {
  const canHashBothSides = SIDES.every((side) => providers[side].computeSha256);
  const sidesByError = new Map<unknown, Side>();

  async function* readContentOrDigest(side: Side): AsyncGenerator<Uint8Array> {
    const item = entry.items[side];
    try {
      const digest = canHashBothSides && (await providers[side].computeSha256?.(item, { signal }));
      yield* digest ? [new TextEncoder().encode(digest)] : providers[side].read(item, { signal });
    } catch (error) {
      sidesByError.set(error, side);
      throw error;
    }
  }

  try {
    const isSame = await haveEqualBytes(readContentOrDigest('A'), readContentOrDigest('B'), yieldWhenDue);
    return isSame ? entry : { ...entry, status: 'different', difference: 'contents' };
  } catch (error) {
    const side = sidesByError.get(error);
    if (!side || !isUnreadableItemError(error)) throw error;
    return { ...entry, status: 'unreadable', failure: { side, error: error.code } };
  }
}
