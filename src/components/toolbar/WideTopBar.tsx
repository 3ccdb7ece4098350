import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET } from '@/constants/layout';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useActivePaneId, useSelectedItems } from '@/hooks/usePane';

import { barStyles } from './barStyles';
import { BarTitle } from './BarTitle';
import { fitWideToolbar } from './fitWideToolbar';
import { OverflowMenu } from './OverflowMenu';
import { ToolbarButton } from './ToolbarButton';
import { useItemActions } from './useItemActions';
import { usePaneActions } from './usePaneActions';
import { useSelectionMenuActions } from './useSelectionMenuActions';

export function WideTopBar(): ReactElement {
  const { hasFullTitle, hasLabels, hasPaneActions } = fitWideToolbar(useContentWidth());
  const isSelecting = useSelectedItems(useActivePaneId()).length > 0;
  const itemActions = useItemActions();
  const paneActions = usePaneActions();
  const { selectAllAction, detailsAction } = useSelectionMenuActions();

  const barActions = hasPaneActions ? [...itemActions, ...paneActions] : itemActions;
  const displacedActions = isSelecting ? [selectAllAction, detailsAction] : [];
  if (!hasPaneActions) displacedActions.push(...paneActions);

  return (
    <View role="toolbar" collapsable={false} style={barStyles.bar}>
      <BarTitle isCompact={!hasFullTitle} />
      {barActions.map((action) => (
        <ToolbarButton
          key={action.label}
          action={action}
          hasLabel={hasLabels}
          style={hasLabels ? styles.labeledButton : styles.iconButton}
        />
      ))}
      <OverflowMenu displacedActions={displacedActions} />
    </View>
  );
}

const styles = StyleSheet.create({
  labeledButton: { minWidth: 60, paddingHorizontal: 6 },
  iconButton: { minWidth: MIN_TOUCH_TARGET },
});
