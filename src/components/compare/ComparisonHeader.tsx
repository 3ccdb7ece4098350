import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getVolumeIcon } from '@/components/files/getVolumeIcon';
import { AppText } from '@/components/ui/AppText';
import { LinearProgress } from '@/components/ui/LinearProgress';
import { PillButton } from '@/components/ui/PillButton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Tile } from '@/components/ui/Tile';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useServices } from '@/hooks/useServices';
import { type Comparison, type ComparisonBasis, SIDES } from '@/lib/compare/Comparison';
import { BASIS_TEXT, describeComparisonStatus } from '@/lib/text/comparisonText';
import { formatLocationName } from '@/lib/text/locationText';

const PROGRESS_HEIGHT = 3;

interface ComparisonHeaderProps {
  comparison: Comparison;
  onBasisChange(basis: ComparisonBasis): void;
  onStart(): void;
  onStop(): void;
}

export function ComparisonHeader({
  comparison,
  onBasisChange,
  onStart,
  onStop,
}: ComparisonHeaderProps): ReactElement {
  const { findVolume, getLabel } = useServices().volumes;
  const { basis, roots, state } = comparison;
  const isShortWindow = useIsShortWindow();
  const status = describeComparisonStatus(comparison);

  return (
    <View>
      <View style={[styles.tiles, isShortWindow && styles.hidden]}>
        {SIDES.map((side) => (
          <Tile
            key={side}
            accessible
            icon={getVolumeIcon(findVolume(roots[side].volumeId)?.kind)}
            title={formatLocationName(roots[side], getLabel)}
            isTitleTruncated
            subtitle={getLabel(roots[side].volumeId)}
            style={styles.tile}
          />
        ))}
      </View>
      <SwitchRow
        title="Compare contents"
        subtitle={BASIS_TEXT[basis]}
        isOn={basis === 'contents'}
        onChange={(isOn) => onBasisChange(isOn ? 'contents' : 'size')}
      />
      {status && (
        <View style={styles.status}>
          <View style={styles.statusText}>
            <AppText variant="control">{status}</AppText>
            {state === 'running' && (
              <LinearProgress label="Comparing" progress={null} height={PROGRESS_HEIGHT} />
            )}
          </View>
          {state === 'running' ? (
            <PillButton variant="tonal" icon="stop" label="Stop" onPress={onStop} />
          ) : (
            <PillButton variant="tonal" icon="refresh" label="Retry" onPress={onStart} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 8, padding: 8 },
  hidden: { display: 'none' },
  tile: { flex: 1, paddingRight: 4 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingHorizontal: 16, paddingVertical: 4 },
  statusText: { flex: 1, gap: 8 },
});
