import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LinearProgress } from '@/components/ui/LinearProgress';
import { getJobProgress } from '@/lib/jobs/jobStates';
import type { TransferJob } from '@/lib/jobs/TransferJob';
import { describeJobAmount, describeJobTitle } from '@/lib/text/jobText';

/** An active job's bar, current file and bytes. */
export function JobProgress({ job }: { job: TransferJob }): ReactElement {
  const isRunning = job.pauseReason === null && job.state !== 'queued';
  const progress = getJobProgress(job);
  return (
    <View style={styles.progress}>
      <LinearProgress
        label={describeJobTitle(job)}
        progress={isRunning ? progress : (progress ?? 0)}
        color={isRunning ? 'primary' : 'outline'}
      />
      <View style={styles.details}>
        <AppText variant="note" numberOfLines={1} ellipsizeMode="middle" style={styles.fileName}>
          {job.currentFileName}
        </AppText>
        <AppText variant="detail">{describeJobAmount(job)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 8, paddingHorizontal: 16 },
  details: { flexDirection: 'row', gap: 12 },
  fileName: { flex: 1 },
});
