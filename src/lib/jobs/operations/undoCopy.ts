import { isSameRevision } from '@/lib/files/Revision';

import { getSources } from '../describeRequest';
import type { OperationContext } from '../OperationContext';
import { removeCreatedItems } from '../write/removeCreatedItems';

/** Runs on the finished copy's journal. A copy whose source is missing or replaced may be the last, so it stays. */
export async function undoCopy(context: OperationContext): Promise<void> {
  const [firstSource] = getSources(context.journal.header.request);
  if (!firstSource) return;
  await removeCreatedItems(context, async ({ source, sourceRevision }) => {
    const reference = { path: source.path, remoteId: sourceRevision?.remoteId };
    const item = await context.getProvider(firstSource.volumeId).stat(reference);
    return item !== null && sourceRevision !== undefined && isSameRevision(item, sourceRevision);
  });
}
