import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { JobCard } from '@/components/jobs/JobCard';
import { PageTitle } from '@/components/ui/PageTitle';
import { PillButton } from '@/components/ui/PillButton';
import { Placeholder } from '@/components/ui/Placeholder';
import { Screen } from '@/components/ui/Screen';
import { SectionedList } from '@/components/ui/SectionedList';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useJobs } from '@/hooks/useJobs';
import { useServices } from '@/hooks/useServices';
import { isJobActive } from '@/lib/jobs/jobStates';

const CLOCK_INTERVAL_MS = 30_000;

export function JobsScreen(): ReactElement {
  const { jobQueue } = useServices();
  const jobs = useJobs();
  const now = useCurrentTime(CLOCK_INTERVAL_MS);
  const sections = [
    { title: 'In progress', items: jobs.filter(isJobActive) },
    {
      title: 'Finished',
      items: jobs
        .filter((job) => !isJobActive(job))
        .sort((first, second) => (second.finishedAt ?? 0) - (first.finishedAt ?? 0)),
      action: (
        <PillButton
          variant="text"
          label="Clear"
          accessibilityLabel="Clear finished jobs"
          onPress={jobQueue.clearFinished}
        />
      ),
    },
  ];

  return (
    <Screen>
      <PageTitle title="Jobs" />
      {jobs.length === 0 ? (
        <Placeholder
          icon="swap-vertical"
          title="No jobs yet"
          message="When you copy, move, zip or delete files, you can follow it here."
        />
      ) : (
        <View style={styles.list}>
          <SectionedList
            sections={sections}
            renderItem={(job) => <JobCard key={job.id} job={job} now={now} />}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: 4 },
});
