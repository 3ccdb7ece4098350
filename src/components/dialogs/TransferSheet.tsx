import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Group } from '@/components/ui/Group';
import { PillButton } from '@/components/ui/PillButton';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useConflictPreview } from '@/hooks/useConflictPreview';
import { useOlderVersionCount } from '@/hooks/useOlderVersionCount';
import { useServices } from '@/hooks/useServices';
import type { TransferRequest } from '@/lib/jobs/JobRequest';
import { describeConflicts } from '@/lib/text/describeConflicts';
import { formatCount } from '@/lib/text/quantities';
import { getAffectedItems } from '@/stores/ItemSelection';
import type { OverlayProps } from '@/stores/overlayStore';

import { AllVersionsCheckbox } from './AllVersionsCheckbox';
import { CONFLICT_POLICY_LABEL, ConflictPolicyControl } from './ConflictPolicyControl';
import { TransferRoute } from './TransferRoute';

const OPERATION_LABELS = { copy: 'Copy', move: 'Move' };

export function TransferSheet({
  selection,
  destination,
  operations,
  onStarted,
}: OverlayProps['transfer']): ReactElement {
  const { jobQueue, overlays, settings } = useServices();
  const { items } = selection;
  const [conflictPolicy, setConflictPolicy] = useState(settings.getState().defaultConflict);
  const [includesOlderVersions, setIncludesOlderVersions] = useState(true);
  const [movesAllVersions, setMovesAllVersions] = useState(false);
  const conflictPreview = useConflictPreview(items, destination);
  const olderVersionCount = useOlderVersionCount(items);

  const verb = operations.length > 1 ? 'Copy or move' : OPERATION_LABELS[operations[0] ?? 'copy'];
  const title = `${verb} ${formatCount(items.length, 'item')}?`;

  function startTransfer(op: TransferRequest['op']): void {
    const sources = getAffectedItems(selection, op === 'move' && movesAllVersions);
    jobQueue.enqueueJob({
      op,
      sources,
      destination,
      conflictPolicy,
      excludesOlderVersions: !includesOlderVersions,
    });
    onStarted();
  }

  return (
    <BottomSheet
      label={title}
      dismissLabel="Cancel"
      footer={operations.map((op) => (
        <PillButton
          key={op}
          variant={op === 'move' && operations.length > 1 ? 'tonal' : 'filled'}
          label={OPERATION_LABELS[op]}
          isLarge
          onPress={() => overlays.confirmOverlay(() => startTransfer(op))}
          style={styles.operationButton}
        />
      ))}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <TransferRoute items={items} destination={destination} />
        {operations.includes('move') && (
          <AllVersionsCheckbox
            selection={selection}
            verb="Move"
            isChecked={movesAllVersions}
            onChange={setMovesAllVersions}
          />
        )}
        {olderVersionCount > 0 && (
          <Group>
            <CheckboxRow
              title={`Include ${formatCount(olderVersionCount, 'older version')}`}
              isChecked={includesOlderVersions}
              onChange={setIncludesOlderVersions}
            />
          </Group>
        )}
        <View>
          <SectionTitle title={CONFLICT_POLICY_LABEL} style={styles.policyTitle} />
          <ConflictPolicyControl value={conflictPolicy} onChange={setConflictPolicy} />
        </View>
        <AppText variant="note" style={styles.hint}>
          {describeConflicts(conflictPolicy, conflictPreview)}
        </AppText>
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingHorizontal: 16 },
  policyTitle: { paddingTop: 12 },
  // Two lines are reserved, so that the control does not move when the hint changes.
  hint: { minHeight: 36, paddingHorizontal: 4 },
  operationButton: { minWidth: 112 },
});
