import dayjs from 'dayjs';
import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { getVolumeIcon } from '@/components/files/getVolumeIcon';
import { JobStrip } from '@/components/jobs/JobStrip';
import { TrashEntryRow } from '@/components/trash/TrashEntryRow';
import { Card } from '@/components/ui/Card';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { PillButton } from '@/components/ui/PillButton';
import { Placeholder } from '@/components/ui/Placeholder';
import { Screen } from '@/components/ui/Screen';
import { SectionedList } from '@/components/ui/SectionedList';
import { Tile } from '@/components/ui/Tile';
import { TopBar } from '@/components/ui/TopBar';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useServices } from '@/hooks/useServices';
import { useTrashActions } from '@/hooks/useTrashActions';
import { useTrashEntries } from '@/hooks/useTrashEntries';
import { describeErrorCode } from '@/lib/errors/describeError';
import { sumSizes } from '@/lib/files/sumSizes';
import { describeDeletion } from '@/lib/text/describeDeletion';
import { formatByteSize, formatCount, joinDetails } from '@/lib/text/quantities';

import type { ScreenProps } from './routes';

const CLOCK_INTERVAL_MS = 60_000;

export function TrashScreen({ route }: ScreenProps<'Trash'>): ReactElement {
  const { volumeId } = route.params;
  const { settings, trash, volumes } = useServices();
  const entries = useTrashEntries(volumeId);
  const retentionDays = useStore(settings, (state) => state.trashRetentionDays);
  const guardPress = useDoubleTapGuard();
  const now = useCurrentTime(CLOCK_INTERVAL_MS);
  const { isPending, errorCode } = useAsyncResult(
    useCallback(() => trash.synchronizeIndex(volumeId), [trash, volumeId]),
  );
  const { busyEntryIds, restoreEntry, requestDeleteForever, requestEmptyTrash } = useTrashActions();

  const sections = useMemo(() => {
    const startOfToday = dayjs(now).startOf('day').valueOf();
    return [
      { title: 'Today', items: entries.filter((entry) => entry.deletedAt >= startOfToday) },
      { title: 'Earlier', items: entries.filter((entry) => entry.deletedAt < startOfToday) },
    ];
  }, [entries, now]);

  const hasEntries = entries.length > 0;
  return (
    <Screen footer={<JobStrip />}>
      <TopBar title="Trash">
        <PillButton
          variant="destructiveText"
          label="Empty trash"
          isDisabled={!hasEntries}
          isLoading={busyEntryIds.size > 1}
          onPress={() => requestEmptyTrash(entries)}
        />
      </TopBar>
      <Tile
        accessible
        icon={getVolumeIcon(volumes.findVolume(volumeId)?.kind)}
        title={joinDetails(
          volumes.getLabel(volumeId),
          hasEntries && !isPending && formatByteSize(sumSizes(entries)),
        )}
        subtitle={
          errorCode
            ? describeErrorCode(errorCode).title
            : `Items are deleted forever after ${formatCount(retentionDays, 'day')}.`
        }
        style={styles.summary}
      />
      <Card>
        {!hasEntries && isPending && <ListSkeleton />}
        {!hasEntries && errorCode && (
          <Placeholder
            icon="alert-circle-outline"
            title="The trash couldn’t be read"
            message={describeErrorCode(errorCode).advice}
          />
        )}
        {!hasEntries && !isPending && !errorCode && (
          <Placeholder
            icon="trash-can-outline"
            title="The trash is empty"
            message="You can bring deleted items back from here."
          />
        )}
        {hasEntries && (
          <SectionedList
            sections={sections}
            renderItem={(entry) => (
              <TrashEntryRow
                entry={entry}
                deletionText={describeDeletion(entry.deletedAt, retentionDays, now)}
                isBusy={busyEntryIds.has(entry.id)}
                onRestore={() => guardPress(() => restoreEntry(entry))}
                onDelete={() => requestDeleteForever(entry)}
              />
            )}
          />
        )}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { marginHorizontal: 8, marginBottom: 8 },
});
