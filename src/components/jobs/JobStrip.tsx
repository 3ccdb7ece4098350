import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useJobs } from '@/hooks/useJobs';
import { getResultDeadline, selectStripJobs } from '@/lib/jobs/selectStripJobs';

import { JobStripRow } from './JobStripRow';

const TICK_INTERVAL_MS = 250;
const MIN_WINDOW_HEIGHT_FOR_TWO_ROWS = 760;

/** The Jobs tab lists the jobs that do not fit here. */
export function JobStrip(): ReactElement | null {
  const jobs = useJobs();
  const maxRowCount = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_TWO_ROWS ? 2 : 1;
  const now = useCurrentTime(TICK_INTERVAL_MS, getResultDeadline(jobs));
  const guardPress = useDoubleTapGuard();
  const visibleJobs = selectStripJobs(jobs, now, maxRowCount);
  if (visibleJobs.length === 0) return null;

  return (
    <View testID="job-strip" style={styles.strip}>
      {visibleJobs.map((job) => (
        <JobStripRow key={job.id} job={job} guardPress={guardPress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 8, padding: 8, pointerEvents: 'box-none' },
});
