import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { LinearProgress } from '@/components/ui/LinearProgress';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { useServices } from '@/hooks/useServices';
import type { SearchRun } from '@/lib/search/SearchRun';
import { formatLocationName } from '@/lib/text/locationText';
import { CAP_NOTICE, describeSearchCounts, describeSearchState } from '@/lib/text/searchText';

const PROGRESS_HEIGHT = 3;

interface SearchStatusProps {
  run: SearchRun;
  onStop(): void;
  onRetry(): void;
}

export function SearchStatus({ run, onStop, onRetry }: SearchStatusProps): ReactElement {
  const rootName = formatLocationName(
    { volumeId: run.volumeId, path: run.rootPath },
    useServices().volumes.getLabel,
  );
  const isRunning = run.state === 'running';
  const retryButton = (run.state === 'stopped' || run.error) && (
    <PillButton variant="tonal" icon="refresh" label="Retry" onPress={onRetry} />
  );

  return (
    <View style={styles.status}>
      <ListRow
        title={describeSearchState(run, rootName)}
        isTitleTruncated
        subtitle={describeSearchCounts(run)}
        aria-live={isRunning ? 'off' : 'polite'}
        trailing={
          isRunning ? <PillButton variant="tonal" icon="stop" label="Stop" onPress={onStop} /> : retryButton
        }
        style={styles.row}
      />
      <View style={styles.progress}>
        {isRunning && <LinearProgress label="Searching" progress={null} height={PROGRESS_HEIGHT} />}
      </View>
      {run.isCapReached && <Notice tone="warning" icon="filter-outline" {...CAP_NOTICE} />}
      {run.error && <ErrorNotice errorCode={run.error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: 16, paddingBottom: 8 },
  row: { paddingLeft: 4, paddingRight: 0, paddingVertical: 4 },
  progress: { height: PROGRESS_HEIGHT, marginHorizontal: 4 },
});
