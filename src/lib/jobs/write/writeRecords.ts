import { joinPath } from '@/lib/files/paths';
import { getRevision } from '@/lib/files/Revision';
import { TEMPORARY_NAME_SUFFIX } from '@/lib/files/visibility';
import { createId } from '@/lib/storage/createId';

import type { WriteRecord } from '../journal/journalRecords';
import { getReference } from '../runItem';
import type { Target, TargetRequest } from './reserveTarget';

type TargetFields = Pick<WriteRecord, 'path' | 'isNew' | 'renameReason' | 'replacedRevision'>;
type ContentFields = Pick<WriteRecord, 'method' | 'stagedPath' | 'expectedSize' | 'sourceRevision'>;

export function createTemporaryPath(directoryPath: string): string {
  return joinPath(directoryPath, createId() + TEMPORARY_NAME_SUFFIX);
}

export function getTargetFields({ path, existingItem, renameReason }: Target): TargetFields {
  return {
    path,
    isNew: !existingItem,
    renameReason,
    replacedRevision: existingItem && getRevision(existingItem),
  };
}

/** The record counts as discarded, with nothing to clean up, until it is saved in another state. */
export function createWriteRecord(
  request: Pick<TargetRequest, 'key' | 'source'>,
  target: Target,
  fields: ContentFields & Partial<TargetFields>,
): WriteRecord {
  return {
    type: 'write',
    key: request.key,
    source: getReference(request.source),
    state: 'discarded',
    backupPath: null,
    ...getTargetFields(target),
    ...fields,
  };
}
