import { type FileItem, getItemKey } from '@/lib/files/FileItem';

import type { ConflictPolicy } from '../JobRequest';
import type { DestinationDirectory } from '../write/DestinationDirectory';
import type { TargetRequest } from '../write/reserveTarget';

/** One existing item that is to be copied or moved. */
export interface Transfer extends TargetRequest {
  source: FileItem;
  conflictPolicy: ConflictPolicy;
}

export interface CopyOptions {
  /** Deletes each source once its copy is committed. */
  deletesSources: boolean;
  excludesOlderVersions?: boolean;
}

export function createTransfer(
  source: FileItem,
  directory: DestinationDirectory,
  conflictPolicy: ConflictPolicy,
  name = source.name,
): Transfer {
  return { key: getItemKey(source), source, directory, name, isDir: source.isDir, conflictPolicy };
}
