import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DropHighlight } from '@/components/drag/DropHighlight';
import { useViewDropZone } from '@/components/drag/useViewDropZone';
import { RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { useActivePaneId, usePaneLocation } from '@/hooks/usePane';
import { usePaneMetrics } from '@/hooks/usePaneMetrics';
import { usePaneNames } from '@/hooks/usePaneNames';
import { useServices } from '@/hooks/useServices';
import type { PaneId } from '@/stores/PaneState';

import { PaneContent } from './PaneContent';
import { PaneFooter } from './PaneFooter';
import { PaneHeader } from './PaneHeader';
import { ReadOnlyBanner } from './ReadOnlyBanner';

interface PaneViewProps {
  paneId: PaneId;
  /** The height of the pane's content that the jobs strip covers. */
  bottomInset: number;
}

export const PaneView = memo(function PaneView({ paneId, bottomInset }: PaneViewProps): ReactElement {
  const { panes } = useServices();
  const colors = useColors();
  const { hasColumns } = usePaneMetrics();
  const location = usePaneLocation(paneId);
  const paneName = usePaneNames()[paneId];
  const isActive = useActivePaneId() === paneId;
  const viewRef = useViewDropZone({ paneId, ...location }, { isFallback: true });

  /** Sees every touch inside the pane, and leaves it to the control under the finger. */
  function activateOnTouch(): boolean {
    panes.activatePane(paneId);
    return false;
  }

  return (
    <View
      ref={viewRef}
      testID={`pane-${paneId}`}
      role="region"
      aria-label={paneName}
      onStartShouldSetResponderCapture={activateOnTouch}
      style={[
        styles.pane,
        { backgroundColor: colors.surface, borderColor: isActive ? colors.primary : colors.surface },
      ]}
    >
      <PaneHeader paneId={paneId} isActive={isActive} />
      <ReadOnlyBanner paneId={paneId} />
      <View style={styles.content}>
        <PaneContent paneId={paneId} bottomInset={bottomInset} />
        <DropHighlight paneId={paneId} path={location.path} borderRadius={RADII.group} isFilled={false} />
      </View>
      {hasColumns && <PaneFooter paneId={paneId} />}
    </View>
  );
});

const styles = StyleSheet.create({
  pane: { flex: 1, overflow: 'hidden', borderWidth: 2, borderRadius: RADII.card },
  content: { flex: 1 },
});
