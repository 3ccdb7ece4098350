import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { JobStrip } from '@/components/jobs/JobStrip';
import { PANE_FOOTER_HEIGHT } from '@/components/pane/PaneFooter';
import { PaneView } from '@/components/pane/PaneView';
import { MiddleToolbar } from '@/components/toolbar/MiddleToolbar';
import { StackedTopBar } from '@/components/toolbar/StackedTopBar';
import { WideTopBar } from '@/components/toolbar/WideTopBar';
import { MessageSnackbar } from '@/components/ui/MessageSnackbar';
import { PANE_GAP } from '@/constants/layout';
import { useBackButton } from '@/hooks/useBackButton';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { usePaneMetrics } from '@/hooks/usePaneMetrics';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { useServices } from '@/hooks/useServices';
import { getPaneSelection } from '@/stores/commands/selectionCommands';

const WIDE_STRIP_WIDTH = 408;

export function FilesScreen(): ReactElement {
  const services = useServices();
  const isWide = useIsWideLayout();
  const { hasColumns, paneWidth } = usePaneMetrics();
  const [stripHeight, setStripHeight] = useState(0);
  const stripCoversBothPanes = isWide && paneWidth < WIDE_STRIP_WIDTH;

  useBackButton(useIsFocused(), () => {
    const { activePaneId } = services.panes.getState();
    if (!getPaneSelection(services, activePaneId)) return services.panes.navigateBack(activePaneId);
    services.panes.clearActiveSelection();
    return true;
  });

  return (
    <View style={[styles.screen, useScreenPadding()]}>
      {isWide ? <WideTopBar /> : <StackedTopBar />}
      <View testID="panes" style={isWide ? styles.sideBySide : styles.stacked}>
        <PaneView paneId="A" bottomInset={stripCoversBothPanes ? stripHeight : 0} />
        {!isWide && <MiddleToolbar />}
        <PaneView paneId="B" bottomInset={stripHeight} />
        <View style={[styles.floating, isWide && styles.wideFloating, hasColumns && styles.aboveFooter]}>
          <MessageSnackbar />
          <View
            style={styles.stripFrame}
            onLayout={(event) => setStripHeight(event.nativeEvent.layout.height)}
          >
            <JobStrip />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  stacked: { flex: 1, flexDirection: 'column', marginHorizontal: PANE_GAP },
  sideBySide: { flex: 1, flexDirection: 'row', gap: PANE_GAP, marginRight: PANE_GAP, marginBottom: PANE_GAP },
  floating: { position: 'absolute', right: 0, bottom: 0, width: '100%', pointerEvents: 'box-none' },
  wideFloating: { maxWidth: WIDE_STRIP_WIDTH },
  aboveFooter: { bottom: PANE_FOOTER_HEIGHT },
  stripFrame: { pointerEvents: 'box-none' },
});
