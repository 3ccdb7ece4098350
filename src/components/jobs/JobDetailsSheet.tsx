import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { ValueRow } from '@/components/ui/ValueRow';
import { useJobs } from '@/hooks/useJobs';
import { useServices } from '@/hooks/useServices';
import { describeErrorCode } from '@/lib/errors/describeError';
import { getParentLocation } from '@/lib/files/locations';
import { isJobActive } from '@/lib/jobs/jobStates';
import type { TransferJob } from '@/lib/jobs/TransferJob';
import { formatFullDate } from '@/lib/text/dates';
import { describeJobStatus, describeJobTitle, getJobDestination } from '@/lib/text/jobText';
import { formatLocationPath } from '@/lib/text/locationText';
import { formatCount, formatInteger } from '@/lib/text/quantities';
import type { OverlayProps } from '@/stores/overlayStore';

import { getJobButtons } from './getJobButtons';
import { JobIndicator } from './JobIndicator';
import { JobProgress } from './JobProgress';
import { OutcomeList } from './OutcomeList';
import { UndoButton } from './UndoButton';

/** A virtualised list has no height of its own, so the sheet estimates one. */
const SUMMARY_HEIGHT = 300;
const OUTCOME_ROW_HEIGHT = 72;

export function JobDetailsSheet({ jobId }: OverlayProps['jobDetails']): ReactElement | null {
  const services = useServices();
  const job = useJobs().find(({ id }) => id === jobId);
  if (!job) return null;

  const buttons = getJobButtons(services, job).map((button) => (
    <PillButton key={button.label} variant="tonal" {...button} />
  ));
  return (
    <BottomSheet
      label="Job details"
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
          <PillButton
            variant="text"
            label="Close"
            onPress={services.overlays.closeOverlay}
            style={styles.closeButton}
          />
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
  const [firstSource] = job.sources;
  const hasRoute = firstSource !== undefined && 'destination' in job.request;
  const errorText = job.error && describeErrorCode(job.error);

  return (
    <View>
      <UndoButton job={job} />
      {isJobActive(job) && <JobProgress job={job} />}
      <View style={styles.summary}>
        {errorText && (
          <Notice
            tone="error"
            icon="alert-circle-outline"
            title={errorText.title}
            message={errorText.advice}
          />
        )}
        <Group>
          {hasRoute && (
            <ValueRow label="From" value={formatLocationPath(getParentLocation(firstSource), getLabel)} />
          )}
          <ValueRow
            label={hasRoute ? 'To' : 'Where'}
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
  closeButton: { marginRight: 'auto' },
  outcomes: { flexShrink: 1 },
  summary: { gap: 12, paddingHorizontal: 16, paddingTop: 8 },
});
