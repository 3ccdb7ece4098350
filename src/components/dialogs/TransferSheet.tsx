import { type ReactElement, useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Group } from '@/components/ui/Group';
import { PillButton } from '@/components/ui/PillButton';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useServices } from '@/hooks/useServices';
import { measureItems } from '@/lib/details/measureItems';
import { type DirectoryLocation, type FileItem, isSameLocation } from '@/lib/files/FileItem';
import { getParentLocation } from '@/lib/files/locations';
import type { TransferRequest } from '@/lib/jobs/JobRequest';
import { type ConflictPreview, describeConflicts, previewConflicts } from '@/lib/text/describeConflicts';
import { formatCount } from '@/lib/text/quantities';
import type { OverlayProps } from '@/stores/overlayStore';

import { CONFLICT_POLICY_LABEL, ConflictPolicyControl } from './ConflictPolicyControl';
import { TransferRoute } from './TransferRoute';
import { useExposedVersions } from './useExposedVersions';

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
  const exposedVersions = useExposedVersions(selection, 'Move');
  const conflictPreview = useConflictPreview(items, destination);
  const olderVersionCount = useOlderVersionCount(items);

  const verb = operations.length > 1 ? 'Copy or move' : OPERATION_LABELS[operations[0] ?? 'copy'];
  const title = `${verb} ${formatCount(items.length, 'item')}?`;
  // A copy into its own directory never replaces its source.
  const isInPlace = isSameLocation(getParentLocation(items[0]), destination);
  const effectivePolicy = isInPlace && conflictPolicy === 'overwrite' ? 'keepBoth' : conflictPolicy;

  function startTransfer(op: TransferRequest['op']): void {
    const sources = op === 'move' ? exposedVersions.chosenItems : items;
    jobQueue.enqueue({
      op,
      sources,
      destination,
      conflictPolicy,
      excludesOlderVersions: !includesOlderVersions,
    });
    overlays.closeOverlay();
    onStarted();
  }

  return (
    <BottomSheet
      label={title}
      footer={
        <>
          <PillButton
            variant="text"
            label="Cancel"
            isLarge
            onPress={overlays.closeOverlay}
            style={styles.cancelButton}
          />
          {operations.map((op) => (
            <PillButton
              key={op}
              variant={op === operations.at(-1) ? 'filled' : 'tonal'}
              label={OPERATION_LABELS[op]}
              isLarge
              onPress={() => startTransfer(op)}
              style={styles.operationButton}
            />
          ))}
        </>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <TransferRoute items={items} destination={destination} />
        {operations.includes('move') && exposedVersions.checkbox}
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
          {describeConflicts(effectivePolicy, conflictPreview)}
        </AppText>
      </ScrollView>
    </BottomSheet>
  );
}

/** Undefined until the destination has been listed, and when it cannot be. The transfer does not need it. */
function useConflictPreview(
  items: FileItem[],
  { volumeId, path }: DirectoryLocation,
): ConflictPreview | undefined {
  const { getProvider } = useServices().volumes;
  const loadPreview = useCallback(
    async (signal: AbortSignal) => {
      const provider = getProvider(volumeId);
      return previewConflicts(
        items,
        await provider.list(path, { signal, isInteractive: true }),
        provider.traits,
      );
    },
    [getProvider, items, volumeId, path],
  );
  return useAsyncResult(loadPreview).value;
}

function useOlderVersionCount(items: [FileItem, ...FileItem[]]): number {
  const { findVolume } = useServices().volumes;
  const measureDirectories = useCallback(
    async (signal: AbortSignal) => {
      const volume = findVolume(items[0].volumeId);
      const directories = items.filter((item) => item.isDir);
      return volume?.kind === 'cloud' ? measureItems(volume.provider, directories, { signal }) : null;
    },
    [findVolume, items],
  );
  return useAsyncResult(measureDirectories).value?.olderVersionCount ?? 0;
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingHorizontal: 16 },
  policyTitle: { paddingTop: 12 },
  // Two lines are reserved, so that the control does not move when the hint changes.
  hint: { minHeight: 36, paddingHorizontal: 4 },
  cancelButton: { marginRight: 'auto' },
  operationButton: { minWidth: 112 },
});
