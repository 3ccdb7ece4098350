import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PillButton } from '@/components/ui/PillButton';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useActivePaneId } from '@/hooks/usePane';
import { useServices } from '@/hooks/useServices';
import { type Comparison, getOtherSide } from '@/lib/compare/Comparison';
import { canCopyEntry } from '@/lib/compare/createCopyRequests';
import { formatCount } from '@/lib/text/quantities';

import type { EntrySelection } from './useEntrySelection';
import { useSideNames } from './useSideNames';

interface ComparisonCopyButtonsProps {
  comparison: Comparison;
  selection: EntrySelection;
}

/** One button for each direction in which something is selected. */
export function ComparisonCopyButtons({ comparison, selection }: ComparisonCopyButtonsProps): ReactElement {
  const { overlays } = useServices();
  const sideNames = useSideNames();
  const isShortWindow = useIsShortWindow();
  const activePaneId = useActivePaneId();
  const { onlyInA, onlyInB, different } = comparison.entries;
  const selectedEntries = [...onlyInA, ...different, ...onlyInB].filter(selection.isSelected);
  const directions = [activePaneId, getOtherSide(activePaneId)]
    .map((sourceSide) => ({
      sourceSide,
      entries: selectedEntries.filter((entry) => canCopyEntry(entry, sourceSide)),
    }))
    .filter(({ entries }) => entries.length > 0);

  return (
    <View style={styles.footer}>
      <AppText variant="note" style={isShortWindow ? styles.inlineNote : styles.note}>
        Nothing is deleted on either side.
      </AppText>
      {directions.map(({ sourceSide, entries }, index) => (
        <PillButton
          key={sourceSide}
          variant={index === 0 ? 'filled' : 'tonal'}
          isLarge
          label={`Copy ${formatCount(entries.length, 'item')} to ${sideNames[getOtherSide(sourceSide)]}`}
          onPress={() =>
            overlays.openOverlay({
              kind: 'compareCopy',
              comparison,
              entries,
              sourceSide,
              onStarted: () => selection.setSelected(entries, false),
            })
          }
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: 20, paddingBottom: 12 },
  note: { width: '100%', textAlign: 'center' },
  inlineNote: { alignSelf: 'center' },
  button: { flexGrow: 1, flexBasis: 180 },
});
