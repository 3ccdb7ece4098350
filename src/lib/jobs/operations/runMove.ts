import type { TransferRequest } from '../JobRequest';
import type { OperationContext } from '../OperationContext';
import { copyItems } from '../transfer/copyItems';
import { moveItems } from '../transfer/moveItems';
import { planTransfers } from '../transfer/planTransfers';

export async function runMove(context: OperationContext, request: TransferRequest): Promise<void> {
  const options = { deletesSources: true, excludesOlderVersions: request.excludesOlderVersions };
  await moveItems(context, await planTransfers(context, request), (transfersToCopy) =>
    copyItems(context, transfersToCopy, options),
  );
}
