import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { TransferRoute } from '@/components/dialogs/TransferRoute';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { useServices } from '@/hooks/useServices';
import { getOtherSide } from '@/lib/compare/Comparison';
import { createCopyRequests } from '@/lib/compare/createCopyRequests';
import type { ConflictPolicy } from '@/lib/jobs/JobRequest';
import { formatCount } from '@/lib/text/quantities';
import type { OverlayProps } from '@/stores/overlayStore';

export function ComparisonCopySheet({
  comparison,
  entries,
  sourceSide,
  onStarted,
}: OverlayProps['compareCopy']): ReactElement {
  const { jobQueue, overlays } = useServices();
  const items = entries.map((entry) => entry.items[sourceSide]).filter((item) => item !== null);
  const differentCount = entries.filter((entry) => entry.status === 'different').length;

  function startCopy(conflictPolicy: ConflictPolicy): void {
    const requests = createCopyRequests(comparison, { entries, sourceSide, conflictPolicy });
    overlays.confirmOverlay(() => {
      for (const request of requests) jobQueue.enqueueJob(request);
      onStarted();
    });
  }

  return (
    <BottomSheet
      label={`Copy ${formatCount(items.length, 'item')}?`}
      dismissLabel="Cancel"
      footer={
        <>
          {differentCount > 0 && (
            <PillButton variant="tonal" label="Replace" isLarge onPress={() => startCopy('overwrite')} />
          )}
          <PillButton
            label={differentCount > 0 ? 'Keep both' : 'Copy'}
            isLarge
            onPress={() => startCopy('keepBoth')}
          />
        </>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <TransferRoute items={items} destination={comparison.roots[getOtherSide(sourceSide)]} />
        {differentCount > 0 && (
          <Notice
            tone="warning"
            icon="file-compare"
            title={`Replace ${formatCount(differentCount, 'different file')}?`}
            message="A replaced file can’t be brought back. Keep both adds a number to the new one."
          />
        )}
        <AppText variant="note" style={styles.note}>
          Each item goes to the matching subfolder.
        </AppText>
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: 16 },
  note: { paddingHorizontal: 4 },
});
