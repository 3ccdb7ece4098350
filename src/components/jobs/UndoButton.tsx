import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PillButton } from '@/components/ui/PillButton';
import { useServices } from '@/hooks/useServices';
import { useUndoCountdown } from '@/hooks/useUndoCountdown';
import type { TransferJob } from '@/lib/jobs/TransferJob';
import { getUndoLabel } from '@/lib/text/jobText';
import { undoJob } from '@/stores/commands/jobCommands';

export function UndoButton({ job }: { job: TransferJob }): ReactElement | null {
  const services = useServices();
  const undoSecondCount = useUndoCountdown(job);
  if (undoSecondCount === 0) return null;

  const label = getUndoLabel(job);
  return (
    <PillButton
      variant="tonal"
      icon={job.conflictPolicy === 'overwrite' ? undefined : 'undo'}
      label={`${label} · ${undoSecondCount} s`}
      accessibilityLabel={label}
      onPress={() => undoJob(services, job.id)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: 16, marginBottom: 14, paddingHorizontal: 12 },
});
