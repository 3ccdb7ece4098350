import { getSources } from '../describeRequest';
import type { OperationContext } from '../OperationContext';
import { removeCreatedItems } from '../write/removeCreatedItems';

/** Runs on the finished copy's journal. A copy whose source is gone may be the last one, so it stays. */
export async function undoCopy(context: OperationContext): Promise<void> {
  const [firstSource] = getSources(context.journal.header.request);
  if (!firstSource) return;
  await removeCreatedItems(context, async ({ source }) => {
    return (await context.getProvider(firstSource.volumeId).stat(source)) !== null;
  });
}
