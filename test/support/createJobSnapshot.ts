import type { TransferJob } from '@/lib/jobs/TransferJob';

import { createItem } from './createItem';

/** A queued copy of `a.txt`, with `fields` applied. */
export function createJobSnapshot(fields: Partial<TransferJob> = {}): TransferJob {
  const sources = [createItem('a.txt')];
  return {
    id: 'job',
    op: 'copy',
    request: {
      op: 'copy',
      sources,
      destination: { volumeId: 'test', path: '/Target' },
      conflictPolicy: 'keepBoth',
    },
    sources,
    destVolumeId: 'test',
    destPath: '/Target',
    conflictPolicy: 'keepBoth',
    state: 'queued',
    pauseReason: null,
    isScanning: false,
    isUndoing: false,
    bytesTotal: 0,
    bytesDone: 0,
    filesTotal: 0,
    filesDone: 0,
    currentFileName: null,
    bytesPerSecond: null,
    createdPaths: [],
    outcomes: [],
    skippedUnsafe: 0,
    createdAt: 0,
    finishedAt: null,
    error: null,
    ...fields,
  };
}
