import type { JobRequest } from '../JobRequest';
import type { OperationContext } from '../OperationContext';
import { runCopy } from './runCopy';
import { runExtract } from './runExtract';
import { runMove } from './runMove';
import { runMoveToTrash } from './runMoveToTrash';
import { runPermanentDelete } from './runPermanentDelete';
import { runRename } from './runRename';
import { runRestore } from './runRestore';
import { runZip } from './runZip';

export function runOperation(context: OperationContext, request: JobRequest): Promise<void> {
  switch (request.op) {
    case 'copy':
      return runCopy(context, request);
    case 'move':
      return runMove(context, request);
    case 'delete':
      return request.isPermanent ? runPermanentDelete(context, request) : runMoveToTrash(context, request);
    case 'restore':
      return runRestore(context, request);
    case 'rename':
      return runRename(context, request);
    case 'zip':
      return runZip(context, request);
    case 'extract':
      return runExtract(context, request);
  }
}
