import type { TransferRequest } from '../JobRequest';
import type { OperationContext } from '../OperationContext';
import { copyItems } from '../transfer/copyItems';
import { planTransfers } from '../transfer/planTransfers';

export async function runCopy(context: OperationContext, request: TransferRequest): Promise<void> {
  const options = { deletesSources: false, excludesOlderVersions: request.excludesOlderVersions };
  await copyItems(context, await planTransfers(context, request), options);
}
