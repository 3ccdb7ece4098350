import type { ArchiveService } from '@/lib/archives/ArchiveService';
import type { TrashStore } from '@/lib/trash/Trash';
import type { ProviderResolver } from '@/lib/volumes/VolumeProvider';

import type { JobSecrets } from './JobRequest';
import type { Journal } from './journal/Journal';
import type { JobControl } from './runtime/JobControl';
import type { JobProgress } from './runtime/JobProgress';
import type { MediaScanQueue } from './runtime/MediaScanQueue';
import type { TaskGroup } from './runtime/TaskGroup';
import type { WriteLimiter } from './write/createWriteLimiter';
import type { PathReservations } from './write/PathReservations';

/**
 * What an operation works with. An operation runs again from its start on resume, on retry, and after a
 * connectivity error escapes it, so it consults the journal for what is already done.
 */
export interface OperationContext {
  signal: AbortSignal;
  control: JobControl;
  /** Returns providers wrapped by `createJobProvider`. */
  getProvider: ProviderResolver;
  journal: Journal;
  progress: JobProgress;
  tasks: TaskGroup;
  reservations: PathReservations;
  limitWrite: WriteLimiter;
  mediaScans: MediaScanQueue;
  trash: TrashStore;
  archives: ArchiveService;
  secrets: JobSecrets;
}
