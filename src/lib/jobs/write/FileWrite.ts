import type { FileItem } from '@/lib/files/FileItem';

import type { WriteRecord } from '../journal/journalRecords';
import type { FileProgress } from '../runtime/JobProgress';
import type { TargetRequest } from './reserveTarget';

export interface FileWrite extends TargetRequest {
  /** Null when it is known only at the end. */
  size: number | null;
  modifiedAt: number | null;
  readChunks(): AsyncIterable<Uint8Array>;
  /** False when `readChunks` works only once, so that an outage must restart the operation. */
  isRepeatable: boolean;
  /** The file that is being copied. */
  sourceItem?: FileItem;
  localUri?: string;
  /** The file becomes the next version of this one, and the conflict policy does not apply. */
  previousVersion?: WriteRecord;
  progress?: FileProgress;
}
