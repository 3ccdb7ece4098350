import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PillButton } from '@/components/ui/PillButton';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { FLOATING_SHADOW, RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import type { PressGuard } from '@/hooks/useDoubleTapGuard';
import { useServices } from '@/hooks/useServices';
import { useUndoCountdown } from '@/hooks/useUndoCountdown';
import type { TransferJob } from '@/lib/jobs/TransferJob';
import { UNDO_WINDOW_SECONDS } from '@/lib/jobs/undoWindow';
import { describeJobHeadline, describeJobStatus, getUndoLabel } from '@/lib/text/jobText';
import { summarizeOutcomes } from '@/lib/text/outcomeText';
import { undoJob } from '@/stores/commands/jobCommands';

import { getJobButtons } from './getJobButtons';
import { JobIndicator } from './JobIndicator';

const MIN_WINDOW_WIDTH_FOR_SPEED = 400;
const MIN_SUMMARY_WIDTH = 180;

export function JobStripRow({ job, guardPress }: { job: TransferJob; guardPress: PressGuard }): ReactElement {
  const services = useServices();
  const colors = useColors();
  const undoSecondCount = useUndoCountdown(job);
  const { width, fontScale } = useWindowDimensions();
  const includesSpeed = width / fontScale >= MIN_WINDOW_WIDTH_FOR_SPEED;
  const canUndo = undoSecondCount > 0;
  const headline = describeJobHeadline(job, services.volumes.getLabel);
  const status = canUndo
    ? summarizeOutcomes(job) || `You can undo this for ${undoSecondCount} s`
    : describeJobStatus(job, { includesSpeed });
  const button = canUndo
    ? { label: getUndoLabel(job), onPress: () => undoJob(services, job.id) }
    : getJobButtons(services, job).primaryButton;

  return (
    <View style={[styles.row, { backgroundColor: colors.floatingSurface }]}>
      <Pressable
        role="button"
        aria-label={`${headline}, ${status}`}
        accessibilityHint="Shows the job’s details"
        onPress={() => services.overlays.openOverlay({ kind: 'jobDetails', jobId: job.id })}
        style={({ pressed }) => [
          styles.summary,
          { flexBasis: MIN_SUMMARY_WIDTH * fontScale },
          pressed && styles.pressed,
        ]}
      >
        {canUndo ? (
          <ProgressRing progress={undoSecondCount / UNDO_WINDOW_SECONDS} icon="check" />
        ) : (
          <JobIndicator job={job} />
        )}
        <View style={styles.text}>
          <AppText variant="control" numberOfLines={1} ellipsizeMode="middle">
            {headline}
          </AppText>
          <AppText variant="note" numberOfLines={1}>
            {status}
          </AppText>
        </View>
      </Pressable>
      {button && <PillButton variant="text" {...button} onPress={() => guardPress(button.onPress)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // A long button label wraps onto its own line.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: 4,
    borderRadius: RADII.group,
    boxShadow: FLOATING_SHADOW,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 12,
    paddingVertical: 4,
  },
  text: { flex: 1 },
  pressed: { opacity: 0.7 },
});
