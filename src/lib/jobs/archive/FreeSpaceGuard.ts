import { MEBIBYTE } from '@/lib/archives/archiveLimits';
import { hasVolumeErrorCode } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import type { TaskGroup } from '../runtime/TaskGroup';
import { assertFreeSpace } from '../write/assertFreeSpace';

/** How much is written between two queries. */
const CHECK_INTERVAL_BYTE_COUNT = 16 * MEBIBYTE;

/** One interval, and the files that background tasks have not yet written. */
const MARGIN_BYTE_COUNT = 2 * CHECK_INTERVAL_BYTE_COUNT;

/** Checks the free space while entries are written: rarely while there is plenty, else before each one. */
export class FreeSpaceGuard {
  private approvedByteCount = 0;

  constructor(
    private readonly provider: VolumeProvider,
    private readonly tasks: TaskGroup,
  ) {}

  /** Rejects with `diskFull` when a file of `byteCount` bytes does not fit. */
  async reserveBytes(byteCount: number): Promise<void> {
    this.approvedByteCount -= byteCount;
    if (this.approvedByteCount >= 0) return;
    try {
      await assertFreeSpace(this.provider, byteCount + MARGIN_BYTE_COUNT);
      this.approvedByteCount = CHECK_INTERVAL_BYTE_COUNT;
    } catch (error) {
      if (!hasVolumeErrorCode(error, 'diskFull')) throw error;
      await this.tasks.drain();
      await assertFreeSpace(this.provider, byteCount);
    }
  }
}
