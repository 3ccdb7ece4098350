import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { PillButton } from '@/components/ui/PillButton';
import { ValueRow } from '@/components/ui/ValueRow';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useJobs } from '@/hooks/useJobs';
import { useServices } from '@/hooks/useServices';
import { findJobOrigin, getJobDestination, isJobActive } from '@/lib/jobs/jobStates';
import type { TransferJob } from '@/lib/jobs/TransferJob';
import { formatFullDate } from '@/lib/text/dates';
import { describeJobStatus, describeJobTitle } from '@/lib/text/jobText';
import { formatLocationPath } from '@/lib/text/locationText';
import { formatCount, formatInteger } from '@/lib/text/quantities';
import { revealJobOutput } from '@/stores/commands/jobCommands';
import type { OverlayProps } from '@/stores/overlayStore';

import { getJobButtons } from './getJobButtons';
import { JobIndicator } from './JobIndicator';
import { JobProgress } from './JobProgress';
import { OutcomeList } from './OutcomeList';
import { UndoButton } from './UndoButton';

/** A virtualized list has no height of its own, so the sheet estimates one. */
const SUMMARY_HEIGHT = 300;
const OUTCOME_ROW_HEIGHT = 72;

export function JobDetailsSheet({ jobId }: OverlayProps['jobDetails']): ReactElement | null {
  const services = useServices();
  const navigation = useNavigation();
  const guardPress = useDoubleTapGuard();
  const job = useJobs().find(({ id }) => id === jobId);
  if (!job) return null;

  function showDestination(finishedJob: TransferJob): void {
    revealJobOutput(services, finishedJob);
    navigation.navigate('Tabs', { screen: 'Files' }, { pop: true });
  }

  const buttons = getJobButtons(services, job).allButtons.map((button) => (
    <PillButton key={button.label} variant="tonal" {...button} onPress={() => guardPress(button.onPress)} />
  ));
  return (
    <BottomSheet
      label="Job details"
      dismissLabel="Close"
      header={
        <ListRow
          title={describeJobTitle(job)}
          subtitle={job.error ? undefined : describeJobStatus(job)}
          leading={<JobIndicator job={job} />}
          style={styles.header}
        />
      }
      footer={
        <>
          {job.state === 'done' && job.op !== 'delete' && (
            <PillButton variant="tonal" label="Show in folder" onPress={() => showDestination(job)} />
          )}
          {buttons}
        </>
      }
    >
      {job.outcomes.length > 0 ? (
        <View
          style={[styles.outcomes, { height: SUMMARY_HEIGHT + job.outcomes.length * OUTCOME_ROW_HEIGHT }]}
        >
          <OutcomeList outcomes={job.outcomes} footer={<JobSummary job={job} />} />
        </View>
      ) : (
        <ScrollView>
          <JobSummary job={job} />
        </ScrollView>
      )}
    </BottomSheet>
  );
}

function JobSummary({ job }: { job: TransferJob }): ReactElement {
  const { getLabel } = useServices().volumes;
  const origin = findJobOrigin(job);

  return (
    <View>
      <UndoButton job={job} />
      {isJobActive(job) && <JobProgress job={job} />}
      <View style={styles.summary}>
        {job.error && <ErrorNotice errorCode={job.error} />}
        <Group>
          {origin && <ValueRow label="From" value={formatLocationPath(origin, getLabel)} />}
          <ValueRow
            label={origin ? 'To' : 'Where'}
            value={formatLocationPath(getJobDestination(job), getLabel)}
          />
          {job.filesTotal > 0 && (
            <ValueRow
              label="Progress"
              value={`${formatInteger(job.filesDone)} of ${formatCount(job.filesTotal, 'item')}`}
            />
          )}
          <ValueRow label="Started" value={formatFullDate(job.createdAt)} />
        </Group>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 0, paddingVertical: 0 },
  outcomes: { flexShrink: 1 },
  summary: { gap: 12, paddingHorizontal: 16, paddingTop: 8 },
});
