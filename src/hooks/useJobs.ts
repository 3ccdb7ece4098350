import { useSyncExternalStore } from 'react';

import type { TransferJob } from '@/lib/jobs/TransferJob';

import { useServices } from './useServices';

/** Re-renders on each progress update, so only components that show jobs may call it. */
export function useJobs(): TransferJob[] {
  const { jobQueue } = useServices();
  return useSyncExternalStore(jobQueue.subscribe, jobQueue.getJobs);
}
