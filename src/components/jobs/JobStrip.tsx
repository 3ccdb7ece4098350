import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useJobs } from '@/hooks/useJobs';
import { isJobActive } from '@/lib/jobs/jobStates';
import type { TransferJob } from '@/lib/jobs/TransferJob';
import { getRemainingUndoMs } from '@/lib/jobs/undoWindow';

import { JobStripRow } from './JobStripRow';

const TICK_INTERVAL_MS = 250;
const PLAIN_RESULT_DURATION_MS = 5000;
/** A failure, or a result with skipped or renamed items, stays longer. */
const NOTABLE_RESULT_DURATION_MS = 20_000;
const MIN_WINDOW_HEIGHT_FOR_TWO_ROWS = 760;

/** The latest result while it is fresh, then the active jobs. The Jobs tab lists those that do not fit. */
export function JobStrip(): ReactElement | null {
  const jobs = useJobs();
  const maxRowCount = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_TWO_ROWS ? 2 : 1;
  const latestFinishedJob = findLatestFinishedJob(jobs.filter((job) => !isJobActive(job)));
  const resultDeadline = latestFinishedJob ? getResultDeadline(latestFinishedJob) : 0;
  const now = useCurrentTime(TICK_INTERVAL_MS, resultDeadline);

  const visibleJobs = jobs
    .filter(isJobActive)
    .sort((first, second) => Number(second.state === 'running') - Number(first.state === 'running'));
  if (latestFinishedJob && now < resultDeadline) visibleJobs.unshift(latestFinishedJob);
  if (visibleJobs.length === 0) return null;

  return (
    <View testID="job-strip" style={styles.strip}>
      {visibleJobs.slice(0, maxRowCount).map((job) => (
        <JobStripRow key={job.id} job={job} />
      ))}
    </View>
  );
}

function findLatestFinishedJob(jobs: TransferJob[]): TransferJob | undefined {
  const latestFinishedAt = Math.max(...jobs.map((job) => job.finishedAt ?? 0));
  return jobs.findLast((job) => job.finishedAt === latestFinishedAt);
}

function getResultDeadline(job: TransferJob): number {
  const { state, finishedAt, outcomes } = job;
  if (finishedAt === null || state === 'undone') return 0;
  const isNotable = state === 'failed' || outcomes.length > 0;
  const duration = isNotable ? NOTABLE_RESULT_DURATION_MS : PLAIN_RESULT_DURATION_MS;
  return finishedAt + Math.max(duration, getRemainingUndoMs(job, finishedAt));
}

const styles = StyleSheet.create({
  strip: { gap: 8, padding: 8, pointerEvents: 'box-none' },
});
