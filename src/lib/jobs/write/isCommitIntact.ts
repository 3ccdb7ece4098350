import { createTimeSlicer } from '@/lib/async/createTimeSlicer';
import { getBaseName } from '@/lib/files/paths';
import { isSameRevision } from '@/lib/files/Revision';
import { haveEqualBytes } from '@/lib/volumes/haveEqualBytes';

import type { WriteRecord } from '../journal/journalRecords';
import type { FileWrite } from './FileWrite';

/** True when the file that `record` committed still exists at the destination and matches its source. */
export async function isCommitIntact(file: FileWrite, record: WriteRecord): Promise<boolean> {
  const { state, path, committedRevision, sourceRevision } = record;
  if (state !== 'committed' || !committedRevision) return false;
  if (file.sourceItem && !(sourceRevision && isSameRevision(file.sourceItem, sourceRevision))) return false;

  const { provider, isListingStale } = file.directory;
  const listedItem = isListingStale ? undefined : file.directory.findChild(getBaseName(path));
  const isListed = listedItem?.path === path && isSameRevision(listedItem, committedRevision);
  const item = isListed ? listedItem : await provider.stat({ path, remoteId: committedRevision.remoteId });
  if (!item || !isSameRevision(item, committedRevision)) return false;

  // With no temporary file as evidence, an object of the right size could be another client's.
  const needsComparison = record.method === 'atomic' && record.isInferred && file.isRepeatable;
  return !needsComparison || haveEqualBytes(file.readChunks(), provider.read(item), createTimeSlicer());
}
