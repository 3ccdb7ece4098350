import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { getJobProgress, isJobActive } from '@/lib/jobs/jobStates';
import type { TransferJob } from '@/lib/jobs/TransferJob';

const OPERATION_ICONS: Record<TransferJob['op'], IconName> = {
  copy: 'content-copy',
  move: 'file-move-outline',
  delete: 'trash-can-outline',
  restore: 'restore',
  rename: 'pencil-outline',
  zip: 'folder-zip-outline',
  extract: 'archive-arrow-up-outline',
};

/** A progress ring while the job is active, and its result afterward. */
export function JobIndicator({ job }: { job: TransferJob }): ReactElement {
  const progress = getJobProgress(job) ?? 0;
  if (job.pauseReason) return <ProgressRing progress={progress} icon="pause" color="outline" />;
  if (isJobActive(job)) return <ProgressRing progress={progress} icon={OPERATION_ICONS[job.op]} />;
  if (job.error) return <IconCircle icon="alert-circle-outline" tone="error" />;
  if (job.state === 'cancelled') return <IconCircle icon="close" tone="neutral" />;
  if (job.state === 'undone') return <IconCircle icon="undo" tone="neutral" />;
  if (job.skippedUnsafe > 0) return <IconCircle icon="shield-alert-outline" tone="warning" />;
  return <IconCircle icon="check" tone="success" />;
}
