import { getDestination, getSources } from './describeRequest';
import type { JournalHeader } from './journal/JournalHeader';
import { INITIAL_COUNTERS } from './runtime/JobProgress';
import type { TransferJob } from './TransferJob';

export function createInitialSnapshot({ jobId, request, createdAt, progress }: JournalHeader): TransferJob {
  const destination = getDestination(request);
  return {
    ...INITIAL_COUNTERS,
    ...progress,
    id: jobId,
    op: request.op,
    request,
    sources: getSources(request),
    destVolumeId: destination.volumeId,
    destPath: destination.path,
    conflictPolicy: 'conflictPolicy' in request ? request.conflictPolicy : 'keepBoth',
    state: 'queued',
    pauseReason: null,
    isUndoing: false,
    bytesPerSecond: null,
    createdPaths: [],
    outcomes: [],
    skippedUnsafe: 0,
    createdAt,
    finishedAt: null,
    error: null,
  };
}
