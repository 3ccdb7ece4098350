import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PillButton } from '@/components/ui/PillButton';
import { RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { useServices } from '@/hooks/useServices';
import { isJobActive } from '@/lib/jobs/jobStates';
import type { TransferJob } from '@/lib/jobs/TransferJob';
import { formatElapsedTime } from '@/lib/text/dates';
import {
  describeJobRoute,
  describeJobSpeed,
  describeJobStatus,
  describeJobTitle,
  describeIdleReason,
  describeRemainingTime,
} from '@/lib/text/jobText';
import { joinDetails, preventLineBreaks } from '@/lib/text/quantities';

import { getJobButtons } from './getJobButtons';
import { JobIndicator } from './JobIndicator';
import { JobProgress } from './JobProgress';
import { UndoButton } from './UndoButton';

export function JobCard({ job, now }: { job: TransferJob; now: number }): ReactElement {
  const services = useServices();
  const colors = useColors();
  const isActive = isJobActive(job);
  const buttons = getJobButtons(services, job).allButtons.map((button) => (
    <PillButton key={button.label} variant="text" {...button} />
  ));
  const elapsedTime =
    job.state !== 'failed' &&
    job.finishedAt !== null &&
    preventLineBreaks(formatElapsedTime(job.finishedAt, now));

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <View style={styles.line}>
        <ListRow
          title={describeJobTitle(job)}
          subtitle={
            isActive
              ? describeJobRoute(job, services.volumes.getLabel)
              : joinDetails(describeJobStatus(job), elapsedTime)
          }
          leading={<JobIndicator job={job} />}
          trailing={buttons.length === 0 && <Icon name="chevron-right" size={20} />}
          accessibilityHint="Shows the job’s details"
          onPress={() => services.overlays.openOverlay({ kind: 'jobDetails', jobId: job.id })}
          style={styles.summary}
        />
        {!isActive && buttons}
      </View>
      {isActive && <JobProgress job={job} />}
      {isActive && (
        <View style={styles.line}>
          <AppText variant="detail" style={styles.status}>
            {describeIdleReason(job) ?? joinDetails(describeJobSpeed(job), describeRemainingTime(job))}
          </AppText>
          {buttons}
        </View>
      )}
      <UndoButton job={job} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', marginHorizontal: 12, marginBottom: 8, borderRadius: RADII.card },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: 4,
  },
  summary: { flexGrow: 1, flexBasis: 220, minWidth: 0, paddingVertical: 14, paddingRight: 8 },
  status: { flexGrow: 1, flexBasis: 140, paddingLeft: 16 },
});
