import type { ReactElement } from 'react';
import { CircularProgress } from 'react-native-circular-progress';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import type { ColorRole } from '@/constants/colors';
import { useColors } from '@/hooks/useColors';
import { isJobActive } from '@/lib/jobs/jobStates';
import type { TransferJob } from '@/lib/jobs/TransferJob';
import { getJobProgress } from '@/lib/text/jobText';

const OPERATION_ICONS: Record<TransferJob['op'], IconName> = {
  copy: 'content-copy',
  move: 'file-move-outline',
  delete: 'trash-can-outline',
  restore: 'restore',
  rename: 'pencil-outline',
  zip: 'folder-zip-outline',
  extract: 'archive-arrow-up-outline',
};

/** A progress ring while the job is active, and its result afterwards. */
export function JobIndicator({ job }: { job: TransferJob }): ReactElement {
  const progress = getJobProgress(job) ?? 0;
  if (job.state === 'paused') return <ProgressRing progress={progress} icon="pause" color="outline" />;
  if (isJobActive(job)) return <ProgressRing progress={progress} icon={OPERATION_ICONS[job.op]} />;
  if (job.error) return <IconCircle icon="alert-circle-outline" tone="error" />;
  if (job.state === 'cancelled') return <IconCircle icon="close" tone="neutral" />;
  if (job.state === 'undone') return <IconCircle icon="undo" tone="neutral" />;
  if (job.skippedUnsafe > 0) return <IconCircle icon="shield-alert-outline" tone="warning" />;
  return <IconCircle icon="check" tone="success" />;
}

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  icon: IconName;
  color?: ColorRole;
}

export function ProgressRing({ progress, icon, color = 'primary' }: ProgressRingProps): ReactElement {
  const colors = useColors();
  return (
    <CircularProgress
      size={40}
      width={3.5}
      rotation={0}
      lineCap="round"
      fill={progress * 100}
      tintColor={colors[color]}
      backgroundColor={colors.surfaceDisabled}
    >
      {() => <Icon name={icon} size={18} color={color} />}
    </CircularProgress>
  );
}
